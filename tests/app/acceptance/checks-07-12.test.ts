import { describe, expect, test } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { chooseOptions, pressButtons } from '../support/actions';
import { launchApp, SCAN_DURATION_MS } from '../support/app';
import { expectNoText, expectText } from '../support/assertions';
import {
  enableAutoBrake,
  holdBikeButton,
  launchOnBikeTab,
  releaseBikeButton,
  replaySpeeds,
  tapBikeButton,
} from '../support/bike';
import { expectEffect, getWriteTexts, PROTOCOLS } from '../support/controller';
import { startHeartbeat, startMusic, STRAP_NAME } from '../support/flows';
import { getDistinctColors, recordFrames, recordSweptRange, RED } from '../support/preview';
import { advanceTime, collectSamples } from '../support/time';

const FRAME_INTERVAL_MS = 1000 / 30;

/** Returns the time of the main pulse of each heartbeat, taken from the first dot. */
async function recordPulseTimes(durationMs: number): Promise<number[]> {
  const levels = (await recordFrames(durationMs)).map(({ timeMs, dots }) => ({
    timeMs,
    green: dots[0].green,
  }));
  // The second, weaker pulse of a beat stays below this level.
  const threshold = 0.85 * Math.max(...levels.map(({ green }) => green));
  return levels
    .filter(({ green }, index) => index > 0 && green >= threshold && levels[index - 1].green < threshold)
    .map(({ timeMs }) => timeMs);
}

test.each(PROTOCOLS)('7. Connect (%s)', async (protocol) => {
  const { controller } = await launchApp(protocol);
  expectText(`Connected: ${controller.name}`);
  controller.clearWrites();

  await chooseOptions('Aurora');
  expectEffect(controller, 'theme.aurora');

  // Without an acknowledgement in 1 s the app writes again, then reports the controller.
  await advanceTime(3000);
  expect(getWriteTexts(controller, /"fx"|^effect/)).toHaveLength(1);
  expectText(`Connected: ${controller.name}`);
});

test('8. Incompatible controller', async () => {
  const { bluetooth } = await launchApp('other-firmware');

  await advanceTime(SCAN_DURATION_MS);

  expectText("This controller runs different firmware and can't connect");
  expect(bluetooth.getResourceCounts()).toMatchObject({ connections: 0, connectAttempts: 0 });
});

test.each(PROTOCOLS)('9. Brake override (%s)', async (protocol) => {
  const { controller } = await launchOnBikeTab(protocol);
  await tapBikeButton('Left');

  await holdBikeButton('Brake');
  expect(controller.getState().shown).toBe('brake');
  expect(getDistinctColors()).toEqual([RED]);

  await releaseBikeButton('Brake');
  await advanceTime(299);
  expect(controller.getState().shown).toBe('brake');
  expect(getDistinctColors()).toEqual([RED]);

  await advanceTime(1);
  await advanceTime(50);
  expect(controller.getState()).toMatchObject({ shown: 'turn', turn: 'left' });
  expect(await recordSweptRange()).toEqual({ first: 0, last: 59 });
});

describe.each([
  { history: 'from the first sample', steadySampleCount: 1 },
  { history: 'after a minute at 8 m/s', steadySampleCount: 60 },
])('$history', ({ steadySampleCount }) => {
  test.each(PROTOCOLS)('10. Auto-brake (%s)', async (protocol) => {
    const app = await launchOnBikeTab(protocol);
    const getShown = () => app.controller.getState().shown;
    await enableAutoBrake();
    await replaySpeeds(app, Array(steadySampleCount).fill(8));
    expect(getShown()).toBe('effect');

    await replaySpeeds(app, [5]);

    expect(await collectSamples(20, 50, getShown)).toEqual(Array(20).fill('brake'));
    expect(getDistinctColors()).toEqual([RED]);
    await replaySpeeds(app, [5, 5, 5, 5]);
    expect(getShown()).toBe('effect');
  });
});

test('11. Mic denied', async () => {
  const { microphone, system } = await launchApp('json');
  microphone.setPermissionAnswer('denied');

  await startMusic();
  expectText('Music needs the microphone');
  expect(microphone.isListening()).toBe(false);

  await pressButtons('Open Settings');
  expect(system.state.settingsOpenCount).toBe(1);
});

test('12. Heartbeat stale', async () => {
  const [strap] = (await launchApp('json')).getHeartRateSensors();
  await startHeartbeat(STRAP_NAME);
  expectText('72');

  const pulseTimes = await recordPulseTimes(10_000);
  expect(pulseTimes.length).toBeGreaterThanOrEqual(11);
  pulseTimes.forEach((timeMs, index) => {
    expect(Math.abs(timeMs - pulseTimes[0] - index * 833.3)).toBeLessThan(1.5 * FRAME_INTERVAL_MS);
  });

  strap.stopSending();
  await act(async () => strap.sendRawPacket(Uint8Array.of(0, 72)));
  await advanceTime(4999);
  expectNoText('No heart rate');
  await advanceTime(2);
  expectText('No heart rate');
});
