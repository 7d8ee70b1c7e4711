import { expect, it, vi } from 'vitest';
import { createFakeHeartRateSensor, createFakeJsonController } from '../../../dev/fakes/bluetooth';
import { advanceTime, connectSensors, FIRST_READING_MS, startMonitor } from './monitor-setup';

it('lists only heart-rate devices', async () => {
  const strap = createFakeHeartRateSensor({ rssi: -70 });
  const { monitor, getState } = startMonitor([strap, createFakeJsonController()]);
  monitor.findSensors();
  await advanceTime(1000);
  expect(getState()).toMatchObject({
    search: 'searching',
    sensors: [{ id: strap.id, name: strap.name, rssi: -70, status: 'available' }],
  });
});

it('lists a sensor that the system holds', async () => {
  const strap = createFakeHeartRateSensor({ isHeldBySystem: true });
  const { monitor, getState } = startMonitor([strap]);
  monitor.findSensors();
  await advanceTime(11_000);
  expect(getState()).toMatchObject({ search: 'idle', sensors: [{ id: strap.id, rssi: null }] });
});

it('ends after 10 s with none found', async () => {
  const { bluetooth, monitor, getState } = startMonitor([]);
  monitor.findSensors();
  await advanceTime(10_000);
  expect(getState().search).toBe('searching');
  await advanceTime(500);
  expect(getState().search).toBe('noneFound');
  expect(bluetooth.getResourceCounts().scans).toBe(0);
});

it('reports a scan error', async () => {
  const { bluetooth, monitor, getState } = startMonitor([]);
  vi.spyOn(bluetooth, 'scan').mockImplementation((_onAdvertisement, onError) => {
    onError(new Error('Scan failed'));
    return () => {};
  });
  monitor.findSensors();
  await advanceTime(500);
  expect(getState().search).toBe('failed');
});

it('waits while the permission dialog is open', async () => {
  const { bluetooth, monitor, getState } = startMonitor([createFakeHeartRateSensor()]);
  bluetooth.setAvailability('pending');
  monitor.findSensors();
  await advanceTime(20_000);
  bluetooth.setAvailability('on');
  await advanceTime(1000);
  expect(getState().sensors).toHaveLength(1);
});

it('ends without a result when Bluetooth goes off', async () => {
  const { bluetooth, monitor, getState } = startMonitor([]);
  monitor.findSensors();
  await advanceTime(1000);
  bluetooth.setAvailability('off');
  await advanceTime(11_000);
  expect(getState()).toMatchObject({ availability: 'off', search: 'idle' });
});

it('ends when a sensor is chosen, and keeps the list in order', async () => {
  const watch = createFakeHeartRateSensor({ kind: 'watch' });
  const { bluetooth, monitor, getState } = startMonitor([createFakeHeartRateSensor(), watch]);
  monitor.findSensors();
  await advanceTime(1000);
  monitor.chooseSensor(watch.id);
  expect(getState().sensors.map(({ status }) => status)).toEqual(['available', 'connecting']);
  await advanceTime(FIRST_READING_MS);
  expect(getState().sensors.map(({ status }) => status)).toEqual(['available', 'connected']);
  expect(bluetooth.getResourceCounts().scans).toBe(0);
});

it('does not connect to the remembered sensor', async () => {
  const strap = createFakeHeartRateSensor();
  const { monitor, getState } = await connectSensors(strap);
  monitor.stop();
  monitor.findSensors();
  await advanceTime(11_000);
  expect(getState().sensors).toMatchObject([{ id: strap.id, status: 'available' }]);
  expect(strap.isConnected()).toBe(false);
});

it('does not keep a later start from connecting to the remembered sensor', async () => {
  const { monitor, getState } = await connectSensors(createFakeHeartRateSensor());
  monitor.stop();
  monitor.findSensors();
  monitor.start();
  await advanceTime(FIRST_READING_MS);
  expect(getState().reading?.bpm).toBe(72);
});
