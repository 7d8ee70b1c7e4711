import { EFFECTS, SAMPLE_LAYOUT } from '@seamlight/core';
import { describe, expect, test } from 'vitest';
import { createFakeLedlinkController } from '../../../dev/fakes/bluetooth';
import { advanceTime, connectLink, createAudioFrame, installFakeTimers, waitForResult } from './harness';

installFakeTimers();

const connectLedlink = () => connectLink(createFakeLedlinkController());

describe('commands', () => {
  test('a connect reports the stored LED count and the current limit', async () => {
    const { getState } = await connectLedlink();
    expect(getState()).toMatchObject({
      controller: { firmwareVersion: null, isLegacyBuild: false, storedLedCount: 480, currentLimitMa: 2000 },
    });
  });

  test('an effect chosen while the power is off is followed by power off', async () => {
    const { changeOutput, changeSelection, getWriteTexts } = await connectLedlink();
    changeOutput({ isPowerOn: false });
    changeSelection({ effectId: 'theme.fire' });
    await advanceTime(500);
    expect(getWriteTexts()).toEqual(['power off', 'effect 6', 'power off']);
  });

  test.each([
    [1, ['brightness 10', 'speed 10']],
    [33, ['brightness 33', 'speed 83']],
    [100, ['brightness 100', 'speed 250']],
  ])('slider value %i maps to the range of the firmware', async (value, expected) => {
    const { changeSelection, getWriteTexts } = await connectLedlink();
    changeSelection({ brightness: value, speed: value });
    await advanceTime(500);
    expect(getWriteTexts()).toEqual(expected);
  });

  test('a turn is sent once, also across a brake and the resends of another setting', async () => {
    const { controller, changeOutput, changeSelection, getWriteTexts } = await connectLedlink();
    changeOutput({ turnSignal: 'left', isBraking: true });
    await advanceTime(2000);
    changeOutput({ isBraking: false });
    await advanceTime(100);
    controller.setConditions({ isRejecting: true });
    changeSelection({ brightness: 90 });
    await advanceTime(5000);
    controller.resetConditions();
    await advanceTime(10_000);
    expect(controller.getState().brightness).toBe(90);
    expect(getWriteTexts().filter((text) => text.startsWith('turn'))).toEqual(['turn left']);
  });
});

describe('unlit sides', () => {
  test('they follow the layout that is sent', async () => {
    const { link, getState } = await connectLedlink();
    expect(getState()).toMatchObject({ controller: { unlitSides: [] } });
    const zones = SAMPLE_LAYOUT.zones.filter(({ part }) => part === 'leftSleeve');
    await waitForResult(link.sendLayout({ ...SAMPLE_LAYOUT, zones }, () => {}));
    expect(getState()).toMatchObject({ controller: { unlitSides: ['right'] } });
  });

  test('they are null on a build that reports no layout', async () => {
    const { getState } = await connectLink(createFakeLedlinkController({ isLegacyBuild: true }));
    expect(getState()).toMatchObject({ controller: { unlitSides: null } });
  });
});

describe('writes without response that hang', () => {
  async function connectAndHangWrites(writeCount: number) {
    const harness = await connectLedlink();
    harness.controller.setConditions({ areWritesStalled: true });
    for (let index = 0; index < writeCount; index++) {
      if (index > 0) await advanceTime(100);
      harness.link.sendAudioFrame(createAudioFrame());
    }
    harness.controller.resetConditions();
    return harness;
  }

  test('one holds the brake back for 100 ms only', async () => {
    const { controller, changeOutput } = await connectAndHangWrites(1);
    changeOutput({ isBraking: true });
    await advanceTime(120);
    expect(controller.getState().isBraking).toBe(true);
  });

  test('after three, no more are started and live data is written with response', async () => {
    const { link, controller, bluetooth, connectTimesMs } = await connectAndHangWrites(3);
    await advanceTime(100);
    controller.setConditions({ acknowledgementDelayMs: 200 });
    link.sendAudioFrame(createAudioFrame());
    await advanceTime(100);
    expect(controller.getState().audio).not.toBeNull();
    expect(bluetooth.getResourceCounts().pendingWrites).toBe(4);
    await advanceTime(5000);
    expect(bluetooth.getResourceCounts().pendingWrites).toBe(3);
    expect(connectTimesMs).toHaveLength(1);
  });
});

describe('test patterns', () => {
  test('each step is sent as a range', async () => {
    const { changeOutput, getWriteTexts } = await connectLedlink();
    changeOutput({ test: { pattern: 'zones', range: { first: 0, last: 299 } } });
    changeOutput({ test: { pattern: 'zones', range: { first: 300, last: 479 } } });
    await advanceTime(500);
    expect(getWriteTexts()).toEqual(['test range 0-299', 'test range 300-479']);
  });

  test.each([
    [{ isBraking: true }, 'brake on'],
    [{ turnSignal: 'left' }, 'turn left'],
  ] as const)('a test ends before %j', async (changes, expected) => {
    const { changeOutput, getWriteTexts } = await connectLedlink();
    changeOutput({ test: { pattern: 'white' } });
    changeOutput({ test: null, ...changes });
    await advanceTime(200);
    expect(getWriteTexts()).toEqual(['test white', 'test off', expected]);
  });
});

describe('legacy build', () => {
  const connectLegacy = () => connectLink(createFakeLedlinkController({ isLegacyBuild: true }));

  test('it connects and is marked as such', async () => {
    const { getState } = await connectLegacy();
    expect(getState()).toMatchObject({ controller: { isLegacyBuild: true, storedLedCount: null } });
  });

  test('arcade effects and tests are skipped, and other settings still arrive', async () => {
    const { changeOutput, changeSelection, getWriteTexts, failures } = await connectLegacy();
    for (const { id, category } of EFFECTS) {
      if (category.startsWith('arcade')) changeSelection({ effectId: id, brightness: 90 });
    }
    changeOutput({ test: { pattern: 'white' } });
    await advanceTime(5000);
    expect(getWriteTexts()).toEqual(['brightness 90']);
    expect(failures).toEqual([]);
  });

  test('layouts are unsupported in both directions', async () => {
    const { link } = await connectLegacy();
    expect(await waitForResult(link.sendLayout(SAMPLE_LAYOUT, () => {}))).toMatchObject({
      failure: 'unsupported',
    });
    expect(await waitForResult(link.importLayout())).toMatchObject({ failure: 'unsupported' });
  });
});
