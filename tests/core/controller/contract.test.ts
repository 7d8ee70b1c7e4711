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

describe.each(PROTOCOL_CASES)('$protocol output', ({ createController }) => {
  test('an effect arrives with its color, brightness and speed', async () => {
    const { controller, changeSelection, getOutput } = await connectLink(createController());
    changeSelection({ effectId: 'basic.comet', colorHex: '#00FF88', brightness: 80, speed: 20 });
    await advanceTime(500);
    expectControllerToShow(controller, getOutput());
  });

  test('an unchanged output causes no write', async () => {
    const { changeOutput, startedWrites } = await connectLink(createController());
    changeOutput({});
    await advanceTime(60_000);
    expect(startedWrites).toEqual([]);
  });

  test('a reboot is followed by the whole current state and no backlog', async () => {
    const harness = await connectLink(createController());
    harness.controller.reboot();
    harness.changeOutput({ turnSignal: 'left' });
    harness.changeOutput({ turnSignal: 'right', isPowerOn: false });
    await advanceTime(3000);
    expectControllerToShow(harness.controller, harness.getOutput());
    expect(harness.getWriteTexts().join()).not.toContain('left');
  });

  test('a signal cancelled while the link is down is off after reconnecting', async () => {
    const { controller, changeOutput } = await connectLink(createController());
    changeOutput({ turnSignal: 'left' });
    await advanceTime(100);
    controller.dropLink();
    changeOutput({ turnSignal: 'off' });
    await advanceTime(1500);
    expect(controller.getState().turn).toBe('off');
  });

  test('the signal resumes after the brake', async () => {
    const { controller, changeOutput } = await connectLink(createController());
    changeOutput({ turnSignal: 'left', isBraking: true });
    await advanceTime(100);
    expect(controller.getState().shown).toBe('brake');
    changeOutput({ isBraking: false });
    await advanceTime(100);
    expect(controller.getState()).toMatchObject({ shown: 'turn', turn: 'left' });
  });

  test.each([15, 600])('a brake held for 10 s has no gap with a %i ms acknowledgement', async (delayMs) => {
    const { controller, changeOutput, failures } = await connectLink(createController());
    controller.setConditions({ acknowledgementDelayMs: delayMs });
    changeOutput({ isBraking: true });
    for (let elapsedMs = 0; elapsedMs < 10_000; elapsedMs += 20) {
      await advanceTime(20);
      expect(controller.getState().shown).toBe('brake');
    }
    expect(failures).toEqual([]);
  });

  test('only the write in progress precedes a brake during a layout transfer', async () => {
    const { link, changeOutput, changeSelection, getWriteTexts } = await connectLink(createController());
    const result = link.sendLayout(SAMPLE_LAYOUT, () => {});
    await advanceTime(5);
    changeSelection({ effectId: 'theme.fire', brightness: 90 });
    changeOutput({ turnSignal: 'left', isBraking: true });
    expect(await waitForResult(result)).toEqual({ isSent: true });
    expect(getWriteTexts()[1]).toContain('brake');
  });

  test('one write is in progress at a time', async () => {
    const { link, bluetooth, changeOutput, changeSelection } = await connectLink(createController());
    changeSelection({ effectId: 'theme.fire', brightness: 90 });
    changeOutput({ turnSignal: 'left', isBraking: true, heartRateBpm: 72 });
    void link.sendLayout(SAMPLE_LAYOUT, () => {});
    for (let elapsedMs = 0; elapsedMs < 1000; elapsedMs += 5) {
      expect(bluetooth.getResourceCounts().pendingWrites).toBeLessThanOrEqual(1);
      await advanceTime(5);
    }
  });

  test('a 5 s slider drag leaves at most one write pending', async () => {
    const harness = await connectLink(createController());
    harness.controller.setConditions({ writeLatencyMs: 60, acknowledgementDelayMs: 60 });
    for (let step = 0; step < 312; step++) {
      await advanceTime(16);
      harness.changeSelection({ brightness: 10 + (step % 90) });
    }
    const writeCountAtLift = harness.startedWrites.length;
    await advanceTime(5000);
    expect(harness.startedWrites.length - writeCountAtLift).toBeLessThanOrEqual(1);
    expectControllerToShow(harness.controller, harness.getOutput());
  });
});

describe.each(PROTOCOL_CASES)('$protocol live data', ({ createController }) => {
  test('an unchanged heart rate never goes stale on the controller', async () => {
    const { controller, changeOutput } = await connectLink(createController());
    changeOutput({ heartRateBpm: 72 });
    await advanceTime(20_000);
    expect(controller.getState().bpm).toBe(72);
  });

  test('a heart rate that ends is no longer sent', async () => {
    const { changeOutput, startedWrites } = await connectLink(createController());
    changeOutput({ heartRateBpm: 72 });
    changeOutput({ heartRateBpm: null });
    await advanceTime(5000);
    expect(startedWrites).toHaveLength(1);
  });

  test('20 audio frames a second arrive although an acknowledgement takes 80 ms', async () => {
    const { link, controller } = await connectLink(createController({ acknowledgementDelayMs: 80 }));
    for (let index = 0; index < 100; index++) {
      link.sendAudioFrame(createAudioFrame());
      await advanceTime(50);
    }
    expect(controller.getWrites()).toHaveLength(100);
  });

  test('a frame that replaces a pending one keeps its beat', async () => {
    const { link, controller } = await connectLink(createController());
    link.sendAudioFrame(createAudioFrame());
    link.sendAudioFrame(createAudioFrame({ isBeat: true }));
    link.sendAudioFrame(createAudioFrame({ level: 1 }));
    await advanceTime(100);
    expect(controller.getWrites()).toHaveLength(2);
    expect(controller.getState().audio).toMatchObject({ level: 1, isBeat: true });
  });

  test('a frame that waited behind a slow write is dropped', async () => {
    const { link, controller, changeSelection } = await connectLink(createController());
    controller.setConditions({ writeLatencyMs: 500 });
    changeSelection({ brightness: 90 });
    link.sendAudioFrame(createAudioFrame());
    await advanceTime(2000);
    expect(controller.getWrites()).toHaveLength(1);
  });

  test('the signal strength is read from the connection', async () => {
    const { link } = await connectLink(createController({ rssi: -63 }));
    expect(await waitForResult(link.readRssi())).toBe(-63);
  });

  test('a signal strength read interrupted by a disconnect gives null', async () => {
    const { link } = await connectLink(createController());
    const rssi = link.readRssi();
    link.disconnect();
    expect(await rssi).toBeNull();
  });
});
