import type { BluetoothAvailability } from '@seamlight/core';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import {
  BleError,
  blePlx,
  createDeferred,
  events,
  expoLocation,
  flushPromises,
  manager,
  reactNative,
  setAndroidPlatform,
} from './ble-native-mocks';
import { createBleTransport } from './ble-setup';

const { requestMultiple, check } = reactNative.PermissionsAndroid;

async function recordAvailability(transport = createBleTransport()) {
  const history: BluetoothAvailability[] = [];
  const unsubscribe = transport.watchAvailability((availability) => history.push(availability));
  await flushPromises();
  return { transport, history, unsubscribe };
}

async function returnToForeground() {
  events.appStateChange.emit('background');
  events.appStateChange.emit('active');
  await flushPromises();
}

describe('on iOS', () => {
  it('creates the manager, which opens the permission dialog, only on first use', async () => {
    const transport = createBleTransport();
    expect(blePlx.BleManager).not.toHaveBeenCalled();
    await recordAvailability(transport);
    expect(blePlx.BleManager).toHaveBeenCalledOnce();
  });

  it.each([
    ['Unknown', 'pending'],
    ['Resetting', 'pending'],
    ['Unsupported', 'unsupported'],
    ['Unauthorized', 'permissionDenied'],
    ['PoweredOff', 'off'],
  ])('reports the adapter state %s as %s', async (adapterState, expected) => {
    const { history } = await recordAvailability();
    events.adapterState.emit(adapterState);
    expect(history).toEqual(['pending', 'on', expected]);
  });

  it('gives a second listener the current availability', async () => {
    const { transport } = await recordAvailability();
    expect((await recordAvailability(transport)).history).toEqual(['on']);
  });

  it('removes its native listeners with the last of its own', async () => {
    const first = await recordAvailability();
    const second = await recordAvailability(first.transport);
    first.unsubscribe();
    expect(events.adapterState.getListenerCount()).toBe(1);
    second.unsubscribe();
    expect(events.adapterState.getListenerCount()).toBe(0);
    expect(events.appStateChange.getListenerCount()).toBe(0);
  });
});

describe('on Android 12', () => {
  beforeEach(() => setAndroidPlatform(31));

  it('asks once, for SCAN and CONNECT together', async () => {
    const { transport } = await recordAvailability();
    await recordAvailability(transport);
    await returnToForeground();
    expect(requestMultiple).toHaveBeenCalledExactlyOnceWith(['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']);
  });

  it('stays pending while the dialog is open, whatever the app state', async () => {
    const dialog = createDeferred<object>();
    requestMultiple.mockReturnValue(dialog.promise);
    check.mockResolvedValue(false);
    const { history } = await recordAvailability();
    await returnToForeground();
    check.mockResolvedValue(true);
    dialog.resolve({});
    await flushPromises();
    expect(history).toEqual(['pending', 'on']);
  });

  it('reports a denial if one permission is missing', async () => {
    check.mockImplementation(async (permission) => permission === 'BLUETOOTH_SCAN');
    expect((await recordAvailability()).history).toEqual(['pending', 'permissionDenied']);
  });

  it('notices a permission granted in the system settings', async () => {
    check.mockResolvedValue(false);
    const { history } = await recordAvailability();
    check.mockResolvedValue(true);
    await returnToForeground();
    expect(history).toEqual(['pending', 'permissionDenied', 'on']);
  });

  it('checks the permissions even if the request fails', async () => {
    requestMultiple.mockRejectedValue(new Error('Not attached to an Activity'));
    expect((await recordAvailability()).history).toEqual(['pending', 'on']);
  });

  it('does not need location services', async () => {
    expoLocation.hasServicesEnabledAsync.mockResolvedValue(false);
    expect((await recordAvailability()).history).toEqual(['pending', 'on']);
  });

  it('reports missing hardware rather than a denial', async () => {
    manager.state.mockResolvedValue('Unsupported');
    check.mockResolvedValue(false);
    expect((await recordAvailability()).history).toEqual(['pending', 'unsupported']);
  });
});

describe('on Android 11', () => {
  beforeEach(() => setAndroidPlatform(30));

  it('asks for fine location', async () => {
    await recordAvailability();
    expect(requestMultiple).toHaveBeenCalledExactlyOnceWith(['ACCESS_FINE_LOCATION']);
  });

  it('notices location services switched on in the quick settings', async () => {
    expoLocation.hasServicesEnabledAsync.mockResolvedValueOnce(false);
    const { history } = await recordAvailability();
    events.appFocus.emit();
    await flushPromises();
    expect(history).toEqual(['pending', 'locationOff', 'on']);
  });

  it('checks location services again after a failed scan', async () => {
    const { transport, history } = await recordAvailability();
    transport.scan(vi.fn(), vi.fn());
    expoLocation.hasServicesEnabledAsync.mockResolvedValue(false);
    events.scanResult.emit(new BleError('ScanStartFailed'), null);
    await flushPromises();
    expect(history).toEqual(['pending', 'on', 'locationOff']);
  });
});
