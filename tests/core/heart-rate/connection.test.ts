import * as fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { createFakeHeartRateSensor, createFakeOtherController } from '../../../dev/fakes/bluetooth';
import { advanceTime, connectSensors, FIRST_READING_MS, startMonitor } from './monitor-setup';

it('connects to the remembered sensor without a scan', async () => {
  const strap = createFakeHeartRateSensor();
  const { bluetooth, getState } = startMonitor([strap], strap.id);
  const scan = vi.spyOn(bluetooth, 'scan');
  await advanceTime(FIRST_READING_MS);
  expect(getState().reading).toEqual({ bpm: 72, source: 'sensor', name: strap.name });
  expect(scan).not.toHaveBeenCalled();
});

it('remembers a sensor once it has connected', async () => {
  const strap = createFakeHeartRateSensor();
  const { monitor, getState } = startMonitor([strap]);
  monitor.chooseSensor(strap.id);
  expect(getState().lastSensorId).toBeNull();
  await advanceTime(FIRST_READING_MS);
  expect(getState().lastSensorId).toBe(strap.id);
});

it('replaces a sensor with another of the same source', async () => {
  const firstStrap = createFakeHeartRateSensor();
  const { getState } = await connectSensors(
    firstStrap,
    createFakeHeartRateSensor({ id: 'second', bpm: 100 }),
  );
  expect(getState()).toMatchObject({ lastSensorId: 'second', reading: { bpm: 100 } });
  expect(firstStrap.isConnected()).toBe(false);
});

it('gives up an absent remembered sensor when another is chosen', async () => {
  const watch = createFakeHeartRateSensor({ kind: 'watch' });
  const { monitor, getState } = startMonitor([watch], 'absent');
  monitor.chooseSensor(watch.id);
  await advanceTime(FIRST_READING_MS);
  expect(getState().sensors).toMatchObject([{ id: watch.id, status: 'connected' }]);
});

it('forgets every sensor', async () => {
  const strap = createFakeHeartRateSensor();
  const { monitor, getState } = await connectSensors(strap);
  monitor.forgetSensors();
  await advanceTime(10_000);
  expect(getState()).toMatchObject({ lastSensorId: null, sensors: [], reading: null, isStale: false });
  expect(strap.isConnected()).toBe(false);
});

it('reconnects after 1, 2, 4, then 8 s repeating', async () => {
  const strap = createFakeHeartRateSensor();
  const { bluetooth, getState } = await connectSensors(strap);
  const timesMs = [performance.now()];
  vi.spyOn(bluetooth, 'connect').mockImplementation(async (_id, { onDisconnect }) => {
    timesMs.push(performance.now());
    onDisconnect();
    throw new Error('Connection failed');
  });
  strap.dropLink();
  await advanceTime(23_000);
  expect(timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index])).toEqual([
    1000, 2000, 4000, 8000, 8000,
  ]);
  expect(getState().sensors).toMatchObject([{ status: 'reconnecting' }]);
});

it('does not stay connected to a device without the heart-rate service', async () => {
  const device = createFakeOtherController();
  const { getState } = startMonitor([device], device.id);
  await advanceTime(500);
  expect(getState().sensors).toMatchObject([{ status: 'reconnecting' }]);
  expect(device.isConnected()).toBe(false);
});

it('makes no attempt while Bluetooth is off, and connects when it returns', async () => {
  const { bluetooth, getState } = await connectSensors(createFakeHeartRateSensor());
  const connect = vi.spyOn(bluetooth, 'connect');
  bluetooth.setAvailability('off');
  await advanceTime(60_000);
  expect(connect).not.toHaveBeenCalled();
  bluetooth.setAvailability('on');
  await advanceTime(FIRST_READING_MS);
  expect(getState().reading?.bpm).toBe(72);
});

it('connects to the same sensor when started again', async () => {
  const { monitor, getState } = await connectSensors(createFakeHeartRateSensor());
  monitor.stop();
  expect(getState().reading).toBeNull();
  monitor.start();
  await advanceTime(FIRST_READING_MS);
  expect(getState().reading?.bpm).toBe(72);
});

type Scenario = ReturnType<typeof startScenario>;

function startScenario() {
  const strap = createFakeHeartRateSensor();
  const watch = createFakeHeartRateSensor({ kind: 'watch' });
  return { strap, watch, ...startMonitor([strap, watch], strap.id) };
}

const ACTIONS = {
  start: ({ monitor }) => monitor.start(),
  stop: ({ monitor }) => monitor.stop(),
  find: ({ monitor }) => monitor.findSensors(),
  forget: ({ monitor }) => monitor.forgetSensors(),
  chooseStrap: ({ monitor, strap }) => monitor.chooseSensor(strap.id),
  chooseWatch: ({ monitor, watch }) => monitor.chooseSensor(watch.id),
  dropStrap: ({ strap }) => strap.dropLink(),
  rebootWatch: ({ watch }) => watch.reboot(),
  switchOff: ({ bluetooth }) => bluetooth.setAvailability('off'),
  switchOn: ({ bluetooth }) => bluetooth.setAvailability('on'),
} satisfies Record<string, (scenario: Scenario) => void>;

it('leaves nothing behind after any sequence of actions and faults', async () => {
  const actionName = fc.constantFrom(...(Object.keys(ACTIONS) as (keyof typeof ACTIONS)[]));
  const steps = fc.array(fc.tuple(actionName, fc.constantFrom(0, 100, 110, 1000, 6000)), { maxLength: 15 });
  await fc.assert(
    fc.asyncProperty(steps, async (sequence) => {
      const scenario = startScenario();
      for (const [name, delayMs] of sequence) {
        ACTIONS[name](scenario);
        await advanceTime(delayMs);
      }
      scenario.monitor.stop();
      await advanceTime(0);
      expect(vi.getTimerCount()).toBe(0);
      expect(new Set(Object.values(scenario.bluetooth.getResourceCounts()))).toEqual(new Set([0]));
    }),
    { numRuns: 300 },
  );
});
