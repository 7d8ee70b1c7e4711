import { SAMPLE_LAYOUT } from '@seamlight/core';
import { describe, expect, test } from 'vitest';
import {
  advanceTime,
  connectLink,
  createAudioFrame,
  expectControllerToShow,
  installFakeTimers,
  PROTOCOL_CASES,
  waitForResult,
} from './harness';

installFakeTimers();

const FAULT_CASES = [
  { fault: 'silence', conditions: { isSilent: true }, failure: 'noReply' },
  { fault: 'stalled writes', conditions: { areWritesStalled: true }, failure: 'noReply' },
  { fault: 'refusal', conditions: { isRejecting: true }, failure: 'rejected' },
];

const MAX_RECONNECT_DELAY_MS = 8000;

const MALFORMED_REPLIES = ['', '{', 'null', '[]', '{"ok":"yes"}', '\u0000\u00ff', 'x'.repeat(500)];

describe.each(PROTOCOL_CASES)('$protocol', ({ createController }) => {
  describe.each(FAULT_CASES)('under $fault', ({ conditions, failure }) => {
    async function connectAndStartFault() {
      const harness = await connectLink(createController());
      harness.controller.setConditions(conditions);
      return harness;
    }

    test('a command is retried once, then reported', async () => {
      const { changeOutput, startedWrites, failures, getState } = await connectAndStartFault();
      changeOutput({ turnSignal: 'left' });
      await advanceTime(2010);
      expect(startedWrites).toHaveLength(2);
      expect(failures).toEqual([failure]);
      expect(getState()).toMatchObject({ status: 'connected', isResponding: false });
    });

    test('brake repeats neither hide the fault nor repeat the report', async () => {
      const { changeOutput, failures } = await connectAndStartFault();
      changeOutput({ isBraking: true });
      await advanceTime(2010);
      expect(failures).toEqual([failure]);
      await advanceTime(60_000);
      expect(failures).toEqual([failure]);
    });

    test('the controller converges with no user action once the fault ends', async () => {
      const { controller, changeSelection, getOutput, getState } = await connectAndStartFault();
      changeSelection({ effectId: 'basic.solid', colorHex: '#FF0000' });
      await advanceTime(30_000);
      controller.resetConditions();
      await advanceTime(MAX_RECONNECT_DELAY_MS + 1000);
      expectControllerToShow(controller, getOutput());
      expect(getState()).toMatchObject({ isResponding: true });
    });

    test('a second fault after recovery is reported again', async () => {
      const { controller, changeSelection, failures } = await connectAndStartFault();
      changeSelection({ brightness: 90 });
      await advanceTime(2500);
      controller.resetConditions();
      await advanceTime(10_000);
      controller.setConditions(conditions);
      changeSelection({ brightness: 30 });
      await advanceTime(2500);
      expect(failures).toEqual([failure, failure]);
    });

    test('a layout transfer fails with the reason', async () => {
      const { link } = await connectAndStartFault();
      expect(await waitForResult(link.sendLayout(SAMPLE_LAYOUT, () => {}))).toEqual({
        isSent: false,
        failure,
      });
    });
  });

  test('a successful retry reports nothing', async () => {
    const { controller, changeSelection, failures } = await connectLink(createController());
    controller.setConditions({ isSilent: true });
    changeSelection({ brightness: 90 });
    await advanceTime(500);
    controller.resetConditions();
    await advanceTime(600);
    expect(controller.getState().brightness).toBe(90);
    expect(failures).toEqual([]);
  });

  test('a retry never undoes a newer command', async () => {
    const { controller, changeOutput, getWriteTexts } = await connectLink(createController());
    controller.setConditions({ isSilent: true });
    changeOutput({ turnSignal: 'left' });
    await advanceTime(500);
    controller.resetConditions();
    changeOutput({ turnSignal: 'right' });
    await advanceTime(10_000);
    expect(getWriteTexts().filter((text) => text.includes('left'))).toHaveLength(1);
    expect(controller.getState().turn).toBe('right');
  });

  test('an audio write that never settles is not retried and does not stall the brake', async () => {
    const { link, controller, changeOutput } = await connectLink(createController());
    controller.setConditions({ areWritesStalled: true });
    link.sendAudioFrame(createAudioFrame());
    controller.resetConditions();
    changeOutput({ isBraking: true });
    await advanceTime(1100);
    expect(controller.getState()).toMatchObject({ isBraking: true, audio: null });
  });

  test.each(MALFORMED_REPLIES)('malformed reply %# is ignored', async (reply) => {
    const { controller, changeSelection, getOutput, failures } = await connectLink(createController());
    changeSelection({ brightness: 90 });
    controller.sendRawReply(new TextEncoder().encode(reply));
    changeSelection({ speed: 80 });
    await advanceTime(200);
    expectControllerToShow(controller, getOutput());
    expect(failures).toEqual([]);
  });

  test('a layout too long for the MTU is refused', async () => {
    const { link } = await connectLink(createController({ maxMtu: 23 }));
    const result = await waitForResult(link.sendLayout(SAMPLE_LAYOUT, () => {}));
    expect(result).toEqual({ isSent: false, failure: 'mtuTooSmall' });
  });

  test('a link lost during a layout transfer ends it as disconnected', async () => {
    const { link, controller } = await connectLink(createController());
    const result = link.sendLayout(SAMPLE_LAYOUT, () => {});
    await advanceTime(5);
    controller.dropLink();
    expect(await result).toEqual({ isSent: false, failure: 'disconnected' });
  });

  test('a link lost during a write reports no delivery failure', async () => {
    const { controller, changeSelection, failures } = await connectLink(createController());
    changeSelection({ brightness: 90 });
    controller.dropLink();
    await advanceTime(5000);
    expect(failures).toEqual([]);
  });
});
