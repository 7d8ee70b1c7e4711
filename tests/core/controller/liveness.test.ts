import { describe, expect, test } from 'vitest';
import { createFakeJsonController, createFakeLedlinkController } from '../../../dev/fakes/bluetooth';
import { advanceTime, connectLink, installFakeTimers, PROTOCOL_CASES, type Harness } from './harness';

installFakeTimers();

/** Returns `isResponding` of each connected state after the first, without consecutive duplicates. */
function listRespondingChanges({ states }: Harness): boolean[] {
  const values = states.flatMap((state) => (state.status === 'connected' ? [state.isResponding] : []));
  return values.filter((value, index) => index > 0 && value !== values[index - 1]);
}

describe.each(PROTOCOL_CASES)('$protocol liveness probe', ({ createController }) => {
  async function connectWithProbe() {
    const harness = await connectLink(createController());
    harness.link.setLivenessProbeEnabled(true);
    return harness;
  }

  test('it exposes a silent controller with no user action', async () => {
    const { controller, getState } = await connectWithProbe();
    controller.setConditions({ isSilent: true });
    await advanceTime(4100);
    expect(getState()).toMatchObject({ status: 'connected', isResponding: false });
  });

  test('it writes once every 2 s until disabled', async () => {
    const { link, startedWrites } = await connectWithProbe();
    link.setLivenessProbeEnabled(true);
    await advanceTime(10_100);
    link.setLivenessProbeEnabled(false);
    await advanceTime(10_000);
    expect(startedWrites).toHaveLength(5);
  });

  test('it continues after a reconnect', async () => {
    const { controller, getState } = await connectWithProbe();
    controller.dropLink();
    await advanceTime(1500);
    controller.setConditions({ isSilent: true });
    await advanceTime(4000);
    expect(getState()).toMatchObject({ status: 'connected', isResponding: false });
  });

  test.each([
    { turnSignal: 'left' },
    { isBraking: true },
    { isPowerOn: false },
    { test: { pattern: 'white' } },
  ] as const)('it does not disturb %j', async (changes) => {
    const { controller, changeOutput } = await connectWithProbe();
    changeOutput(changes);
    await advanceTime(100);
    const expectedState = controller.getState();
    for (let elapsedMs = 0; elapsedMs < 5000; elapsedMs += 10) {
      await advanceTime(10);
      expect(controller.getState()).toEqual(expectedState);
    }
  });

  test('it does not renew the timeout of a signal', async () => {
    const { controller, changeOutput } = await connectWithProbe();
    changeOutput({ turnSignal: 'left' });
    await advanceTime(30_100);
    expect(controller.getState().turn).toBe('off');
  });
});

describe.each(PROTOCOL_CASES)('$protocol stalled link', ({ createController }) => {
  async function connectAndStall() {
    const harness = await connectLink(createController());
    harness.controller.setConditions({ areWritesStalled: true });
    harness.changeOutput({ isBraking: true });
    return harness;
  }

  test('the third timeout ends the connection and its pending writes', async () => {
    const { bluetooth, getState } = await connectAndStall();
    await advanceTime(2900);
    expect(getState().status).toBe('connected');
    await advanceTime(200);
    expect(getState().status).toBe('reconnecting');
    expect(bluetooth.getResourceCounts().pendingWrites).toBe(0);
  });

  test('a new connection that works restores the brake', async () => {
    const { controller, getState } = await connectAndStall();
    await advanceTime(3100);
    controller.resetConditions();
    await advanceTime(1200);
    expect(controller.getState().isBraking).toBe(true);
    expect(getState()).toMatchObject({ status: 'connected', isResponding: true });
  });

  test('connections that stall again back off', async () => {
    const { connectTimesMs } = await connectAndStall();
    await advanceTime(40_000);
    const cycleDurationsS = connectTimesMs
      .slice(2)
      .map((timeMs, index) => Math.floor((timeMs - connectTimesMs[index + 1]) / 1000));
    // Three timeouts of 1 s, then the delay.
    expect(cycleDurationsS).toEqual([3 + 2, 3 + 4, 3 + 8, 3 + 8]);
  });

  test('connections that stall again are reported once and never count as responding', async () => {
    const harness = await connectAndStall();
    await advanceTime(60_000);
    expect(harness.failures).toEqual(['noReply']);
    expect(listRespondingChanges(harness)).toEqual([false]);
  });

  test('timeouts with a success between them keep the connection', async () => {
    const { controller, changeSelection, connectTimesMs } = await connectLink(createController());
    for (const brightness of [20, 30, 40, 50]) {
      controller.setConditions({ areWritesStalled: true });
      changeSelection({ brightness });
      controller.resetConditions();
      await advanceTime(5000);
    }
    expect(connectTimesMs).toHaveLength(1);
  });
});

describe('isResponding', () => {
  test('it stays false while a signal is undelivered, although the brake is acknowledged', async () => {
    const controller = createFakeLedlinkController();
    const [command] = controller.radio.profile.characteristics;
    const harness = await connectLink(controller);
    const turnOpcode = 5;
    command.write = ([opcode]) => ({ type: opcode === turnOpcode ? 'error' : 'success', delayMs: 0 });
    harness.changeOutput({ turnSignal: 'left', isBraking: true });
    await advanceTime(10_000);
    expect(listRespondingChanges(harness)).toEqual([false]);
  });

  test.each(PROTOCOL_CASES)('$protocol: a refused setting leaves it true', async ({ createController }) => {
    const harness = await connectLink(createController());
    harness.controller.setConditions({ isRejecting: true });
    harness.changeSelection({ brightness: 90 });
    await advanceTime(10_000);
    expect(harness.failures).toEqual(['rejected']);
    expect(listRespondingChanges(harness)).toEqual([]);
  });

  test('an effect too large for the MTU leaves it true', async () => {
    const harness = await connectLink(createFakeJsonController({ maxMtu: 40 }));
    await advanceTime(10_000);
    expect(harness.failures).toEqual(['mtuTooSmall']);
    expect(listRespondingChanges(harness)).toEqual([]);
  });
});
