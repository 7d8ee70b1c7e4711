import { expect, it } from 'vitest';
import { createFakeHeartRateSensor, type FakeHeartRateSensor } from '../../../dev/fakes/bluetooth';
import { advanceTime, connectSensors, FIRST_READING_MS, startMonitor } from './monitor-setup';

it('publishes no new state while the rate is steady', async () => {
  const { states } = await connectSensors(createFakeHeartRateSensor());
  const stateCount = states.length;
  await advanceTime(10_000);
  expect(states).toHaveLength(stateCount);
});

it('goes stale 5 s after the last measurement', async () => {
  const strap = createFakeHeartRateSensor();
  const { getState } = await connectSensors(strap);
  strap.stopSending();
  strap.sendRawPacket(Uint8Array.of(0, 80));
  await advanceTime(4999);
  expect(getState()).toMatchObject({ reading: { bpm: 80 }, isStale: false });
  await advanceTime(1);
  expect(getState()).toMatchObject({ reading: null, isStale: true });
});

it('recovers when data returns', async () => {
  const strap = createFakeHeartRateSensor();
  const { getState } = await connectSensors(strap);
  strap.stopSending();
  await advanceTime(6000);
  strap.resumeSending();
  await advanceTime(1000);
  expect(getState()).toMatchObject({ reading: { bpm: 72 }, isStale: false });
});

it.each([
  ['no contact', (strap: FakeHeartRateSensor) => strap.setContact(false)],
  ['0 bpm', (strap: FakeHeartRateSensor) => strap.setBpm(0)],
])('does not count %s as data', async (_description, applyFault) => {
  const strap = createFakeHeartRateSensor();
  const { getState } = await connectSensors(strap);
  applyFault(strap);
  await advanceTime(5000);
  expect(getState()).toMatchObject({ reading: null, isStale: true });
});

it('gives a newly connected sensor 5 s', async () => {
  const strap = createFakeHeartRateSensor();
  strap.stopSending();
  strap.powerOff();
  const { getState } = startMonitor([strap], strap.id);
  await advanceTime(4000);
  strap.powerOn();
  await advanceTime(5000);
  expect(getState()).toMatchObject({ reading: null, isStale: false });
  await advanceTime(500);
  expect(getState().isStale).toBe(true);
});

it.each([
  [{ kind: 'chestStrap' }, 'sensor'],
  [{ kind: 'watch', name: 'Unknown model' }, 'watch'],
  [{ hasBodySensorLocation: false, name: 'fenix 7' }, 'watch'],
  [{ hasBodySensorLocation: false, name: 'Polar Vantage V3' }, 'watch'],
  [{ hasBodySensorLocation: false, name: 'Pixel Watch 3' }, 'watch'],
  [{ hasBodySensorLocation: false, name: 'HRM-Pro:123456' }, 'sensor'],
] as const)('identifies %j as a %s', async (options, source) => {
  const device = createFakeHeartRateSensor(options);
  const { getState } = await connectSensors(device);
  expect(getState().reading).toEqual({ bpm: 72, source, name: device.name });
});

it('prefers a fresh sensor to a watch', async () => {
  const watch = createFakeHeartRateSensor({ kind: 'watch', bpm: 90 });
  const { getState } = await connectSensors(watch, createFakeHeartRateSensor());
  await advanceTime(FIRST_READING_MS);
  expect(getState().reading).toMatchObject({ bpm: 72, source: 'sensor' });
});

it('falls back to the watch when the sensor goes stale', async () => {
  const strap = createFakeHeartRateSensor();
  const { getState } = await connectSensors(strap, createFakeHeartRateSensor({ kind: 'watch', bpm: 90 }));
  strap.stopSending();
  await advanceTime(5000);
  expect(getState()).toMatchObject({ reading: { bpm: 90, source: 'watch' }, isStale: false });
});
