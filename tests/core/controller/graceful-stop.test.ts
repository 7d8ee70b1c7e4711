import { SAMPLE_LAYOUT } from '@seamlight/core';
import { describe, expect, test } from 'vitest';
import {
  advanceTime,
  connectLink,
  expectControllerToShow,
  expectDisposeToReleaseEverything,
  installFakeTimers,
  PROTOCOL_CASES,
  STOP_TIMEOUT_MS,
} from './harness';

installFakeTimers();

const OUTPUT_CHANGES = [{ turnSignal: 'left' }, { isBraking: true }, { test: { pattern: 'white' } }] as const;

describe.each(PROTOCOL_CASES)('$protocol', ({ createController }) => {
  async function connectWithSignal() {
    const harness = await connectLink(createController());
    harness.changeOutput({ turnSignal: 'left' });
    await advanceTime(100);
    return harness;
  }

  describe.each(['disconnect', 'listControllers', 'dispose'] as const)('%s', (action) => {
    test.each(OUTPUT_CHANGES)('ends %j before closing', async (changes) => {
      const { link, controller, changeOutput } = await connectLink(createController());
      changeOutput(changes);
      await advanceTime(100);
      link[action]();
      await advanceTime(100);
      expect(controller.getState().shown).toBe('effect');
      expect(controller.isConnected()).toBe(false);
    });
  });

  test('with nothing to end, the link closes at once and without a write', async () => {
    const { link, controller, startedWrites } = await connectLink(createController());
    link.disconnect();
    await advanceTime(0);
    expect(controller.isConnected()).toBe(false);
    expect(startedWrites).toEqual([]);
  });

  test('a cancellation that is still queued is delivered', async () => {
    const { link, controller, changeOutput, changeSelection } = await connectWithSignal();
    changeSelection({ brightness: 90 });
    changeOutput({ turnSignal: 'off' });
    link.disconnect();
    await advanceTime(STOP_TIMEOUT_MS);
    expect(controller.getState().turn).toBe('off');
  });

  test('the state changes at once, and a silent controller is dropped after 1 s unreported', async () => {
    const { link, controller, states, failures } = await connectWithSignal();
    controller.setConditions({ isSilent: true });
    states.length = 0;
    link.disconnect();
    expect(states).toEqual([{ status: 'idle' }]);
    await advanceTime(STOP_TIMEOUT_MS);
    expect(controller.isConnected()).toBe(false);
    expect(states).toEqual([{ status: 'idle' }]);
    expect(failures).toEqual([]);
  });

  test('a layout transfer ends at once as disconnected', async () => {
    const { link } = await connectWithSignal();
    const result = link.sendLayout(SAMPLE_LAYOUT, () => {});
    link.disconnect();
    expect(await result).toEqual({ isSent: false, failure: 'disconnected' });
  });

  test('an immediate reconnect opens one connection, which lasts', async () => {
    const { link, controller, connectTimesMs, getOutput } = await connectWithSignal();
    controller.setConditions({ areWritesStalled: true });
    link.disconnect();
    controller.resetConditions();
    link.reconnect();
    await advanceTime(5000);
    expect(connectTimesMs).toHaveLength(2);
    expect(controller.isConnected()).toBe(true);
    expectControllerToShow(controller, getOutput());
  });

  test('dispose leaves nothing after 1 s although writes stall', async () => {
    const harness = await connectWithSignal();
    harness.controller.setConditions({ areWritesStalled: true });
    await expectDisposeToReleaseEverything(harness);
  });
});
