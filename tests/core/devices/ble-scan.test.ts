import { expect, it, vi } from 'vitest';
import { BleError, events, flushPromises, manager } from './ble-native-mocks';
import { createBleTransport } from './ble-setup';

const DEVICE = { id: 'device', name: 'Cached name', localName: null, serviceUUIDs: null, rssi: -60 };

it('scans unfiltered, with duplicates, at low latency', () => {
  createBleTransport().scan(vi.fn(), vi.fn());
  const expectedOptions = { allowDuplicates: true, scanMode: 2 };
  expect(manager.startDeviceScan).toHaveBeenCalledExactlyOnceWith(
    null,
    expectedOptions,
    expect.any(Function),
  );
});

it.each([
  [{}, { id: 'device', name: 'Cached name', serviceUuids: [], rssi: -60 }],
  [{ localName: 'ROGUE-LEDS' }, { name: 'ROGUE-LEDS' }],
  [{ serviceUUIDs: ['524A4B31'] }, { serviceUuids: ['524a4b31'] }],
  [{ rssi: 127 }, { rssi: null }],
])('converts a scan result with %j', (fields, expected) => {
  const onAdvertisement = vi.fn();
  createBleTransport().scan(onAdvertisement, vi.fn());
  events.scanResult.emit(null, { ...DEVICE, ...fields });
  expect(onAdvertisement).toHaveBeenCalledExactlyOnceWith(expect.objectContaining(expected));
});

it('ends the scan and translates an error from the listener', () => {
  const onError = vi.fn<(error: Error) => void>();
  createBleTransport().scan(vi.fn(), onError);
  events.scanResult.emit(new BleError('ScanStartFailed'), null);
  expect(onError.mock.calls.map(([error]) => error.message)).toEqual(['ScanStartFailed: Native failure']);
  expect(events.scanResult.getListenerCount()).toBe(0);
});

it('reports a rejected start', async () => {
  manager.startDeviceScan.mockRejectedValue(new BleError('ScanStartFailed'));
  const onError = vi.fn();
  createBleTransport().scan(vi.fn(), onError);
  await flushPromises();
  expect(onError).toHaveBeenCalledOnce();
});

it('refuses a second concurrent scan', () => {
  const transport = createBleTransport();
  transport.scan(vi.fn(), vi.fn());
  expect(() => transport.scan(vi.fn(), vi.fn())).toThrow('another scan is running');
});

it('does not stop a newer scan when an older one is stopped again', () => {
  const transport = createBleTransport();
  const stopOlderScan = transport.scan(vi.fn(), vi.fn());
  stopOlderScan();
  transport.scan(vi.fn(), vi.fn());
  stopOlderScan();
  expect(events.scanResult.getListenerCount()).toBe(1);
});

it('lists connected devices with the service that was asked for', async () => {
  manager.connectedDevices.mockResolvedValue([{ ...DEVICE, rssi: null }]);
  expect(await createBleTransport().listConnectedDevices('service-uuid')).toEqual([
    { id: 'device', name: 'Cached name', serviceUuids: ['service-uuid'], rssi: null },
  ]);
});
