import { beforeEach, vi } from 'vitest';
import { resetNativeMocks } from './ble-native-mocks';

vi.mock('react-native', async () => (await import('./ble-native-mocks')).reactNative);
vi.mock('react-native-ble-plx', async () => (await import('./ble-native-mocks')).blePlx);
vi.mock('expo-location', async () => (await import('./ble-native-mocks')).expoLocation);

beforeEach(() => {
  vi.useFakeTimers();
  resetNativeMocks();
});

// Tests import the transport from here, because `vi.mock` applies only to modules that load after it.
export const { createBleTransport } = await import('~/devices/bluetooth/ble-transport');
