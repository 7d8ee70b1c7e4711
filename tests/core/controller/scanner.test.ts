import { createScanner, getBluetoothSigUuid, type Advertisement, type BleTransport } from '@seamlight/core';
import { expect, test, vi } from 'vitest';
import { advanceTime, installFakeTimers } from './harness';

installFakeTimers();

function createScannerWithStub() {
  const stopScan = vi.fn();
  const scan = vi.fn<BleTransport['scan']>(() => stopScan);
  const emitPacket = (packet: Partial<Advertisement>) =>
    scan.mock.lastCall?.[0]({ id: 'a', name: null, serviceUuids: [], rssi: null, ...packet });
  return { scanner: createScanner({ scan }), scan, stopScan, emitPacket };
}

test('watchers share one scan, which stops with the last of them', () => {
  const { scanner, scan, stopScan } = createScannerWithStub();
  const stopFirst = scanner.watchDevices(vi.fn(), vi.fn());
  const stopSecond = scanner.watchDevices(vi.fn(), vi.fn());
  stopFirst();
  expect(stopScan).not.toHaveBeenCalled();
  stopSecond();
  expect(scan).toHaveBeenCalledOnce();
  expect(stopScan).toHaveBeenCalledOnce();
});

test('packets of one device are merged', async () => {
  const { scanner, emitPacket } = createScannerWithStub();
  const onDevices = vi.fn();
  scanner.watchDevices(onDevices, vi.fn());
  emitPacket({ name: 'Jacket', rssi: -70 });
  emitPacket({ serviceUuids: ['service'] });
  emitPacket({ rssi: -50 });
  await advanceTime(250);
  expect(onDevices).toHaveBeenLastCalledWith([
    { id: 'a', name: 'Jacket', serviceUuids: ['service'], rssi: -50 },
  ]);
});

test('a thousand packets in a second cause four updates', async () => {
  const { scanner, emitPacket } = createScannerWithStub();
  const onDevices = vi.fn();
  scanner.watchDevices(onDevices, vi.fn());
  for (let index = 0; index < 1000; index++) {
    emitPacket({ id: `device-${index % 300}` });
    await advanceTime(1);
  }
  expect(onDevices).toHaveBeenCalledTimes(4);
});

test('a device that stops advertising leaves the list', async () => {
  const { scanner, emitPacket } = createScannerWithStub();
  const onDevices = vi.fn();
  scanner.watchDevices(onDevices, vi.fn());
  emitPacket({});
  await advanceTime(16_000);
  expect(onDevices).toHaveBeenLastCalledWith([]);
});

test('the sixth start in 30 s is deferred, and reports nothing until it runs', async () => {
  const { scanner, scan } = createScannerWithStub();
  for (let index = 0; index < 5; index++) scanner.watchDevices(vi.fn(), vi.fn())();
  const onDevices = vi.fn();
  scanner.watchDevices(onDevices, vi.fn());
  await advanceTime(30_000);
  expect(scan).toHaveBeenCalledTimes(5);
  expect(onDevices).not.toHaveBeenCalled();
  await advanceTime(1250);
  expect(onDevices).toHaveBeenCalledWith([]);
});

test('a scan error reaches the watcher and ends the scan', async () => {
  const { scanner, scan } = createScannerWithStub();
  const onError = vi.fn();
  const error = new Error('Scan failed');
  scanner.watchDevices(vi.fn(), onError);
  scan.mock.lastCall?.[1](error);
  await advanceTime(250);
  expect(onError).toHaveBeenCalledExactlyOnceWith(error);
  expect(vi.getTimerCount()).toBe(0);
});

test('an assigned number expands to the Bluetooth base UUID', () => {
  expect(getBluetoothSigUuid(0x180d)).toBe('0000180d-0000-1000-8000-00805f9b34fb');
});
