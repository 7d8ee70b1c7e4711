import { describe, expect, it, vi } from 'vitest';
import {
  BleError,
  CHARACTERISTIC,
  createDeferred,
  events,
  flushPromises,
  manager,
  setAndroidPlatform,
} from './ble-native-mocks';
import { createBleTransport } from './ble-setup';

const BYTES = Uint8Array.of(1, 2, 255);
const BASE64_BYTES = 'AQL/';

function startConnecting(transport = createBleTransport()) {
  const abortController = new AbortController();
  const onDisconnect = vi.fn();
  const { signal } = abortController;
  const attempt = transport.connect('device', { timeoutMs: 8000, mtu: 185, signal, onDisconnect });
  return { transport, attempt, abortController, onDisconnect };
}

async function openConnection() {
  const { attempt, ...context } = startConnecting();
  return { connection: await attempt, ...context };
}

describe('connecting', () => {
  it('passes a native timeout and leaves no timer', async () => {
    await openConnection();
    expect(manager.connectToDevice).toHaveBeenCalledExactlyOnceWith('device', { timeout: 8000 });
    expect(vi.getTimerCount()).toBe(0);
  });

  it('reads the MTU after discovery on iOS', async () => {
    expect((await openConnection()).connection.mtu).toBe(185);
    expect(manager.requestMTUForDevice).not.toHaveBeenCalled();
  });

  it('requests the MTU on Android, and connects even if that fails', async () => {
    setAndroidPlatform(34);
    manager.requestMTUForDevice.mockRejectedValue(new Error('Refused'));
    expect((await openConnection()).connection.name).toBe('Night Rider');
    expect(manager.requestMTUForDevice).toHaveBeenCalledExactlyOnceWith('device', 185);
  });

  it('ignores the disconnect event of an earlier link', async () => {
    const { attempt, onDisconnect } = startConnecting();
    events.disconnect.emit(null);
    await attempt;
    expect(onDisconnect).not.toHaveBeenCalled();
  });

  it('keeps the status code of a failed attempt', async () => {
    manager.connectToDevice.mockRejectedValue(new BleError('DeviceConnectionFailed', 133));
    await expect(openConnection()).rejects.toThrow(
      'DeviceConnectionFailed: Native failure; androidErrorCode: 133',
    );
  });

  it('releases the link when discovery fails', async () => {
    manager.discoverAllServicesAndCharacteristicsForDevice.mockRejectedValue(new Error('Discovery failed'));
    await expect(openConnection()).rejects.toThrow('Discovery failed');
    expect(manager.cancelDeviceConnection).toHaveBeenCalledOnce();
  });

  it('times out when discovery never ends', async () => {
    manager.discoverAllServicesAndCharacteristicsForDevice.mockReturnValue(new Promise(() => {}));
    await Promise.all([
      expect(openConnection()).rejects.toThrow('timed out'),
      vi.advanceTimersByTimeAsync(8000),
    ]);
    expect(manager.cancelDeviceConnection).toHaveBeenCalledOnce();
  });

  it('cancels again if an aborted attempt succeeds anyway', async () => {
    const nativeAttempt = createDeferred<object>();
    manager.connectToDevice.mockReturnValue(nativeAttempt.promise);
    const { attempt, abortController } = startConnecting();
    abortController.abort();
    await expect(attempt).rejects.toThrow('cancelled');
    nativeAttempt.resolve({});
    await flushPromises();
    expect(manager.cancelDeviceConnection).toHaveBeenCalledTimes(2);
  });

  it('waits until the previous link to the device is released', async () => {
    const { transport, connection } = await openConnection();
    const release = createDeferred<void>();
    manager.cancelDeviceConnection.mockReturnValue(release.promise);
    void connection.disconnect();
    const { attempt } = startConnecting(transport);
    await flushPromises();
    expect(manager.connectToDevice).toHaveBeenCalledTimes(1);
    release.resolve();
    await attempt;
    expect(manager.connectToDevice).toHaveBeenCalledTimes(2);
  });
});

describe('an open connection', () => {
  it('knows its characteristics', async () => {
    const { connection } = await openConnection();
    expect(connection.hasCharacteristic(CHARACTERISTIC)).toBe(true);
    expect(connection.hasCharacteristic({ ...CHARACTERISTIC, serviceUuid: 'other' })).toBe(false);
  });

  it('decodes what it reads', async () => {
    const { connection } = await openConnection();
    expect(await connection.read(CHARACTERISTIC)).toEqual(BYTES);
  });

  it('reads the signal strength', async () => {
    expect(await (await openConnection()).connection.readRssi()).toBe(-61);
  });

  it.each([
    ['write', manager.writeCharacteristicWithResponseForDevice],
    ['writeWithoutResponse', manager.writeCharacteristicWithoutResponseForDevice],
  ] as const)('encodes the bytes of %s', async (method, nativeWrite) => {
    const { connection } = await openConnection();
    await connection[method](CHARACTERISTIC, BYTES);
    const { serviceUuid, uuid } = CHARACTERISTIC;
    expect(nativeWrite).toHaveBeenCalledExactlyOnceWith('device', serviceUuid, uuid, BASE64_BYTES);
  });

  it('refuses a write longer than mtu - 3', async () => {
    const { connection } = await openConnection();
    await connection.write(CHARACTERISTIC, new Uint8Array(182));
    await expect(connection.write(CHARACTERISTIC, new Uint8Array(183))).rejects.toThrow(RangeError);
  });

  it('delivers notifications until unsubscribed, and stays open', async () => {
    const { connection, onDisconnect } = await openConnection();
    const onValue = vi.fn();
    const unsubscribe = connection.subscribe(CHARACTERISTIC, onValue);
    events.notification.emit(null, { value: BASE64_BYTES });
    unsubscribe();
    events.notification.emit(null, { value: BASE64_BYTES });
    expect(onValue).toHaveBeenCalledExactlyOnceWith(BYTES);
    expect(onDisconnect).not.toHaveBeenCalled();
  });

  it('disconnects when a subscription fails', async () => {
    const { connection, onDisconnect } = await openConnection();
    connection.subscribe(CHARACTERISTIC, vi.fn());
    events.notification.emit(new BleError('DeviceConnectionFailed'), null);
    expect(manager.cancelDeviceConnection).toHaveBeenCalledOnce();
    expect(onDisconnect).toHaveBeenCalledOnce();
  });

  it('rejects pending and later writes once the link is lost', async () => {
    manager.writeCharacteristicWithoutResponseForDevice.mockReturnValue(new Promise(() => {}));
    const { connection } = await openConnection();
    const pendingWrite = connection.writeWithoutResponse(CHARACTERISTIC, BYTES);
    events.disconnect.emit(null);
    await expect(pendingWrite).rejects.toThrow('disconnected');
    await expect(connection.write(CHARACTERISTIC, BYTES)).rejects.toThrow('disconnected');
  });

  it('reports one disconnect and removes its native listeners', async () => {
    const { connection, onDisconnect } = await openConnection();
    connection.subscribe(CHARACTERISTIC, vi.fn());
    manager.cancelDeviceConnection.mockRejectedValue(new BleError('OperationCancelled'));
    events.disconnect.emit(null);
    await connection.disconnect();
    expect(onDisconnect).toHaveBeenCalledOnce();
    expect(events.disconnect.getListenerCount() + events.notification.getListenerCount()).toBe(0);
  });

  it('ignores an abort', async () => {
    (await openConnection()).abortController.abort();
    expect(manager.cancelDeviceConnection).not.toHaveBeenCalled();
  });
});
