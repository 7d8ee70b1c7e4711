import { EFFECTS, SAMPLE_LAYOUT } from '@seamlight/core';
import { describe, expect, test } from 'vitest';
import { createFakeLedlinkController } from '../../../dev/fakes/bluetooth';
import { advanceTime, connectLink, installFakeTimers, waitForResult } from './harness';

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

  test('a turn is sent once, also across a brake and a resync', async () => {
    const { controller, changeOutput, getWriteTexts } = await connectLedlink();
    changeOutput({ turnSignal: 'left', isBraking: true });
    await advanceTime(2000);
    changeOutput({ isBraking: false });
    await advanceTime(100);
    controller.setConditions({ isSilent: true });
    await advanceTime(15_000);
    controller.resetConditions();
    await advanceTime(10_000);
    expect(getWriteTexts()).toContain('effect 7');
    expect(getWriteTexts().filter((text) => text.startsWith('turn'))).toEqual(['turn left']);
  });

  test('a controller that stops notifying its status is reported with no user action', async () => {
    const { controller, getState } = await connectLedlink();
    controller.setConditions({ isSilent: true });
    await advanceTime(17_000);
    expect(getState()).toMatchObject({ status: 'connected', isResponding: false });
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
