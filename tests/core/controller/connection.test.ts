import { getReconnectDelayMs } from '@seamlight/core';
import { describe, expect, test, vi } from 'vitest';
import { createFakeJsonController } from '../../../dev/fakes/bluetooth';
import {
  advanceTime,
  connectLink,
  expectDisposeToReleaseEverything,
  installFakeTimers,
  startLink,
} from './harness';

installFakeTimers();

describe('availability', () => {
  test.each([
    ['off', 'btOff'],
    ['permissionDenied', 'permissionDenied'],
    ['locationOff', 'locationOff'],
    ['unsupported', 'unsupported'],
    ['pending', 'scanning'],
  ] as const)('%s gives the state %s and starts no scan', async (availability, status) => {
    const { bluetooth, getState } = startLink([], { availability });
    await advanceTime(20_000);
    expect(getState()).toEqual({ status });
    expect(bluetooth.getResourceCounts().scans).toBe(0);
  });

  test('switching Bluetooth off and on reconnects', async () => {
    const { bluetooth, getState } = await connectLink(createFakeJsonController());
    bluetooth.setAvailability('off');
    await advanceTime(20_000);
    expect(getState().status).toBe('btOff');
    bluetooth.setAvailability('on');
    await advanceTime(500);
    expect(getState().status).toBe('connected');
  });
});

describe('reconnection', () => {
  test('the delays are 1, 2, 4, then 8 s repeating', () => {
    expect([0, 1, 2, 3, 4, 5000].map(getReconnectDelayMs)).toEqual([1000, 2000, 4000, 8000, 8000, 8000]);
  });

  test('each attempt times out after 8 s and is followed by the next delay', async () => {
    const { controller, connectTimesMs } = await connectLink(createFakeJsonController());
    const droppedAtMs = performance.now();
    controller.powerOff();
    await advanceTime(60_000);
    const offsetsMs = connectTimesMs.slice(1).map((timeMs) => timeMs - droppedAtMs);
    expect(offsetsMs).toEqual([1000, 11_000, 23_000, 39_000, 55_000]);
  });

  test('it shows one reconnecting state and needs no scan', async () => {
    const { bluetooth, controller, states } = await connectLink(createFakeJsonController({ name: 'Mine' }));
    states.length = 0;
    controller.powerOff();
    await advanceTime(60_000);
    expect(states).toEqual([{ status: 'reconnecting', name: 'Mine' }]);
    expect(bluetooth.getResourceCounts().scans).toBe(0);
  });

  test('a success resets the backoff', async () => {
    const { controller, getState } = await connectLink(createFakeJsonController());
    controller.powerOff();
    await advanceTime(30_000);
    controller.powerOn();
    await advanceTime(10_000);
    controller.dropLink();
    await advanceTime(1200);
    expect(getState().status).toBe('connected');
  });

  test('returning to the foreground skips the remaining delay', async () => {
    const { link, controller, getState } = await connectLink(createFakeJsonController());
    controller.powerOff();
    await advanceTime(32_000);
    controller.powerOn();
    link.handleForeground();
    await advanceTime(200);
    expect(getState().status).toBe('connected');
  });

  test('returning to the foreground leaves an open connection alone', async () => {
    const { link, connectTimesMs } = await connectLink(createFakeJsonController());
    link.handleForeground();
    await advanceTime(1000);
    expect(connectTimesMs).toHaveLength(1);
  });

  test('a connect call that never settles is abandoned after 8 s', async () => {
    const { bluetooth, controller, getState } = await connectLink(createFakeJsonController());
    vi.spyOn(bluetooth, 'connect').mockReturnValueOnce(new Promise(() => {}));
    controller.dropLink();
    await advanceTime(10_000);
    expect(getState().status).toBe('reconnecting');
    await advanceTime(1200);
    expect(getState().status).toBe('connected');
  });
});

describe('disconnect', () => {
  test('it lasts through the foreground and a Bluetooth restart', async () => {
    const { link, bluetooth, controller, getState } = await connectLink(createFakeJsonController());
    link.disconnect();
    link.handleForeground();
    bluetooth.setAvailability('off');
    bluetooth.setAvailability('on');
    await advanceTime(60_000);
    expect(getState().status).toBe('idle');
    expect(controller.isConnected()).toBe(false);
  });

  test('reconnect ends it', async () => {
    const { link, getState } = await connectLink(createFakeJsonController());
    link.disconnect();
    link.reconnect();
    await advanceTime(500);
    expect(getState().status).toBe('connected');
  });
});

test.each([
  ['scanning', 100],
  ['connecting', 300],
  ['the handshake', 355],
  ['the first writes', 380],
])('dispose during %s releases everything', async (_phase, elapsedMs) => {
  const harness = startLink([createFakeJsonController({ id: 'own' })], { lastControllerId: 'own' });
  await advanceTime(elapsedMs);
  await expectDisposeToReleaseEverything(harness);
});
