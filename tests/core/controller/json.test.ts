import { SAMPLE_LAYOUT, type TestOutput } from '@seamlight/core';
import { describe, expect, test } from 'vitest';
import { createFakeJsonController } from '../../../dev/fakes/bluetooth';
import {
  advanceTime,
  connectLink,
  createAudioFrame,
  expectControllerToShow,
  installFakeTimers,
  startLink,
  waitForResult,
} from './harness';

installFakeTimers();

const connectJson = (...options: Parameters<typeof createFakeJsonController>) =>
  connectLink(createFakeJsonController(...options));

describe('messages', () => {
  test('a connect states every setting, bike mode first', async () => {
    const controller = createFakeJsonController();
    startLink([controller]);
    await advanceTime(10_000);
    expect(controller.getWrites().map(({ text }) => text)).toEqual([
      '{"t":"bike","m":"off"}',
      '{"t":"fx","id":"theme.aurora","b":60,"s":40}',
      '{"t":"power","on":true}',
      '{"t":"test","p":"off"}',
    ]);
  });

  test('an audio frame is rounded to two decimals', async () => {
    const { link, getWriteTexts } = await connectJson();
    link.sendAudioFrame(createAudioFrame({ level: 0.61803, isBeat: true }));
    await advanceTime(50);
    expect(getWriteTexts()).toEqual(['{"t":"audio","lv":0.62,"bands":[0.8,0.4,0.2],"beat":true}']);
  });

  test('the steps of a chase are left to the controller', async () => {
    const { changeOutput, getWriteTexts } = await connectJson();
    for (let index = 0; index < 5; index++) {
      const step: TestOutput = { pattern: 'chase', range: { first: index, last: index } };
      changeOutput({ test: step });
      await advanceTime(250);
    }
    expect(getWriteTexts()).toEqual(['{"t":"test","p":"chase"}']);
  });

  test('a layout is a header and then its zones, with progress from 0 to 1', async () => {
    const { link, getWriteTexts } = await connectJson();
    const fractions: number[] = [];
    const layout = { ...SAMPLE_LAYOUT, zones: SAMPLE_LAYOUT.zones.slice(0, 1) };
    await waitForResult(link.sendLayout(layout, (fraction) => fractions.push(fraction)));
    expect(getWriteTexts()).toEqual([
      '{"t":"layout","i":0,"n":2,"leds":120,"strip":"WS2812B","order":"GRB"}',
      '{"t":"layout","i":1,"n":2,"z":[["leftSleeve",0,33,0,1]]}',
    ]);
    expect(fractions).toEqual([0, 0.5, 1]);
  });

  test('layout chunks shrink to fit the MTU', async () => {
    const { link, controller } = await connectJson({ maxMtu: 80 });
    expect(await waitForResult(link.sendLayout(SAMPLE_LAYOUT, () => {}))).toEqual({ isSent: true });
    expect(controller.getState().layout?.zones).toHaveLength(4);
  });

  test('an MTU too small for a message is reported once, and shorter messages still arrive', async () => {
    const { controller, changeOutput, failures } = await connectJson({ maxMtu: 30 });
    changeOutput({ isBraking: true });
    await advanceTime(30_000);
    expect(failures).toEqual(['mtuTooSmall']);
    expect(controller.getState().isBraking).toBe(true);
  });

  test('importing is unsupported', async () => {
    const { link } = await connectJson();
    expect(await link.importLayout()).toEqual({ layout: null, failure: 'unsupported' });
  });

  test.each([
    ['1.4.0', '1.4.0'],
    ['2.0\0\0', '2.0'],
    ['', null],
    [null, null],
  ])('firmware version %j is reported as %j', async (firmwareVersion, expected) => {
    const { getState } = await connectJson({ firmwareVersion });
    expect(getState()).toMatchObject({ controller: { protocol: 'json', firmwareVersion: expected } });
  });
});

describe('replies without an id', () => {
  /** Loses the one write that `startWrite` causes. */
  async function loseWrite({ controller }: Awaited<ReturnType<typeof connectJson>>, startWrite: () => void) {
    controller.setConditions({ isSilent: true });
    startWrite();
    await advanceTime(20);
    controller.resetConditions();
  }

  test('a brake does not wait for a missing reply', async () => {
    const harness = await connectJson();
    await loseWrite(harness, () => harness.changeSelection({ brightness: 90 }));
    harness.changeOutput({ isBraking: true });
    await advanceTime(20);
    expect(harness.controller.getState().isBraking).toBe(true);
  });

  test('live data is held back while a command is unanswered', async () => {
    const harness = await connectJson();
    await loseWrite(harness, () => harness.changeSelection({ brightness: 90 }));
    harness.link.sendAudioFrame(createAudioFrame());
    harness.changeOutput({ heartRateBpm: 72 });
    await advanceTime(900);
    expect(harness.startedWrites).toHaveLength(1);
  });

  test('a lost command arrives although the replies to a held brake stood in for it', async () => {
    const harness = await connectJson();
    await loseWrite(harness, () => harness.changeSelection({ brightness: 90 }));
    harness.changeOutput({ isBraking: true });
    await advanceTime(5000);
    expectControllerToShow(harness.controller, harness.getOutput());
  });

  test('a brake whose reply is missing is sent again at once, not taken as acknowledged', async () => {
    const harness = await connectJson();
    await loseWrite(harness, () => harness.changeOutput({ isBraking: true }));
    await advanceTime(2080);
    // Five writes at 500 ms intervals, and the retry.
    expect(harness.getWriteTexts()).toEqual(Array(6).fill('{"t":"bike","m":"brake"}'));
  });

  test('a lost last chunk is sent again although the reply to a signal stood in for it', async () => {
    const harness = await connectJson();
    const result = harness.link.sendLayout(SAMPLE_LAYOUT, () => {});
    await advanceTime(35);
    await loseWrite(harness, () => {});
    harness.changeOutput({ turnSignal: 'left' });
    expect(await waitForResult(result)).toEqual({ isSent: true });
    expect(harness.controller.getState().layout?.zones).toHaveLength(4);
  });

  test('a lost resync is repeated although a late reply stood in for it', async () => {
    const { controller, changeOutput, changeSelection } = await connectJson();
    controller.setConditions({ acknowledgementDelayMs: 2500 });
    changeOutput({ turnSignal: 'left' });
    await advanceTime(1100);
    changeSelection({ speed: 10 });
    await advanceTime(20);
    controller.setConditions({ isSilent: true });
    changeSelection({ speed: 90 });
    await advanceTime(2100);
    controller.resetConditions();
    await advanceTime(10_000);
    expect(controller.getState().speed).toBe(90);
  });

  test('an unsolicited reply does not acknowledge a later command', async () => {
    const harness = await connectJson();
    harness.controller.sendRawReply(new TextEncoder().encode('{"ok":true}'));
    await loseWrite(harness, () => harness.changeSelection({ brightness: 90 }));
    await advanceTime(1100);
    expect(harness.controller.getState().brightness).toBe(90);
  });

  test('a write that never completes is sent again although a stray reply acknowledged it', async () => {
    const { controller, changeSelection } = await connectJson();
    controller.setConditions({ areWritesStalled: true });
    changeSelection({ brightness: 90 });
    controller.resetConditions();
    controller.sendRawReply(new TextEncoder().encode('{"ok":true}'));
    await advanceTime(4000);
    expect(controller.getState().brightness).toBe(90);
  });

  test('a controller that falls silent during music is reported', async () => {
    const { link, controller, failures } = await connectJson();
    controller.setConditions({ isSilent: true });
    for (let index = 0; index < 160; index++) {
      link.sendAudioFrame(createAudioFrame());
      await advanceTime(50);
    }
    expect(failures).toEqual(['noReply']);
  });
});
