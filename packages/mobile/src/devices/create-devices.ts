import { createBleTransport } from './bluetooth/ble-transport';
import type { Devices } from './devices';
import { createHaptics } from './haptics';
import { createLocationProvider } from './location';
import { createMicrophone } from './microphone';
import { createStorage } from './storage';
import { createSystem } from './system';

export function createDevices(): Devices {
  return {
    bluetooth: createBleTransport(),
    location: createLocationProvider(),
    microphone: createMicrophone(),
    storage: createStorage(),
    haptics: createHaptics(),
    system: createSystem(),
  };
}
