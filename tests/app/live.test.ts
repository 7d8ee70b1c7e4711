import { describe, expect, jest, test } from '@jest/globals';
import { act, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { chooseOptions, getControl, openTab, pressButtons } from './support/actions';
import { launchApp, type LaunchedApp, SCAN_DURATION_MS } from './support/app';
import { expectNoText, expectText } from './support/assertions';
import { expectEffect, getWriteTexts, PROTOCOLS } from './support/controller';
import { findSensors, startHeartbeat, startMusic, STRAP_NAME, WATCH_NAME } from './support/flows';
import { recordFrames, RED } from './support/preview';
import { actAndSettle, advanceTime } from './support/time';

async function launchWithMusic(protocol: 'json' | 'ledlink' = 'json'): Promise<LaunchedApp> {
  const app = await launchApp(protocol);
  await startMusic();
  return app;
}

describe('Music', () => {
  test.each(PROTOCOLS)('sends 20 levels a second to a %s controller', async (protocol) => {
    const { controller } = await launchWithMusic(protocol);
    controller.clearWrites();

    await advanceTime(4000);

    expectEffect(controller, 'live.music');
    expect(getWriteTexts(controller, /"audio"|^music/).length / 4).toBeCloseTo(20, 0);
  });

  test('lights the preview with sound, and dims it in silence', async () => {
    const { microphone } = await launchWithMusic();
    const recordPeak = async () =>
      Math.max(...(await recordFrames(1000)).flatMap(({ dots }) => dots.map(({ green }) => green)));
    const musicPeak = await recordPeak();

    microphone.setVolume(0);
    await advanceTime(3000);

    expect(await recordPeak()).toBeLessThan(musicPeak / 4);
  });

  test('writes nothing to storage', async () => {
    const { storage } = await launchApp('json');
    const initialEntries = new Map(storage.entries);

    await startMusic();

    expectText('Listening');
    expect(storage.entries).toEqual(initialEntries);
  });

  test('Stop releases the microphone and restores the effect', async () => {
    const { controller, microphone } = await launchWithMusic('ledlink');

    await pressButtons('Stop');

    expect(microphone.isListening()).toBe(false);
    expectEffect(controller, 'theme.synthwave');
  });

  test('ends when an effect is chosen', async () => {
    const { controller, microphone } = await launchWithMusic();

    await openTab('Effects');
    await chooseOptions('Aurora');

    expect(microphone.isListening()).toBe(false);
    expectEffect(controller, 'theme.aurora');
  });

  test('releases the microphone while the app is in the background', async () => {
    const { microphone, system } = await launchWithMusic();

    await actAndSettle(() => system.setAppState('background'));
    expect(microphone.isListening()).toBe(false);

    await actAndSettle(() => system.setAppState('active'));
    expect(microphone.isListening()).toBe(true);
  });

  test('recovers after an interruption', async () => {
    const { microphone } = await launchWithMusic();

    microphone.setInterrupted(true);
    await advanceTime(2000);
    expectText(/^Microphone busy/);

    microphone.setInterrupted(false);
    await advanceTime(2000);
    expectText('Listening');
  });

  test('warns on iOS alone that listening stops playback', async () => {
    await launchWithMusic();

    expect(screen.queryAllByText(/^Listening stops/)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  });
});

describe('Heartbeat', () => {
  test.each([
    { protocol: 'json', source: 'sensor', name: STRAP_NAME, bpm: 72 },
    { protocol: 'ledlink', source: 'watch', name: WATCH_NAME, bpm: 128 },
  ] as const)(
    'sends the rate of a $source to a $protocol controller',
    async ({ protocol, source, name, bpm }) => {
      const { controller } = await launchApp(protocol);

      await startHeartbeat(name);

      expectText(String(bpm));
      expectText(`From ${source} · ${name}`);
      expectEffect(controller, 'live.heartbeat');
      expect(controller.getState().bpm).toBe(bpm);
    },
  );

  test('dims to a red Breathe while there is no reading', async () => {
    const { controller, getHeartRateSensors } = await launchApp('json');
    const [strap] = getHeartRateSensors();
    await startHeartbeat(STRAP_NAME);

    strap.setContact(false);
    await advanceTime(5500);
    expect(controller.getState()).toMatchObject({ effect: 'basic.breathe', colorHex: RED, brightness: 18 });

    strap.setContact(true);
    await advanceTime(1500);
    expect(controller.getState()).toMatchObject({ effect: 'live.heartbeat', brightness: 60 });
  });

  test('uses the remembered sensor after a restart, with no search', async () => {
    const { restart } = await launchApp('json');
    await startHeartbeat(WATCH_NAME);

    await restart();
    await openTab('Live');
    await chooseOptions('Heartbeat');
    await pressButtons('Start heartbeat');
    await advanceTime(1500);

    expectText('128');
  });

  test('says when no sensor is found', async () => {
    await launchApp('nothing-nearby');

    await findSensors();
    await advanceTime(2 * SCAN_DURATION_MS);

    expectText(/^No sensors found/);
  });
});

describe('the touch lock', () => {
  async function holdUnlockButton(duration: number): Promise<void> {
    const user = userEvent.setup({ advanceTimers: (ms) => act(() => jest.advanceTimersByTimeAsync(ms)) });
    await user.longPress(getControl('button', 'Unlock'), { duration });
  }

  test('keeps Music running', async () => {
    const { controller } = await launchWithMusic();

    await pressButtons('Touch lock');
    await advanceTime(3000);

    expect(controller.getState().audio).not.toBeNull();
  });

  test('opens only after a hold of 2 s', async () => {
    await launchWithMusic();
    await pressButtons('Touch lock');

    await holdUnlockButton(1900);
    expectText(/to unlock$/);

    await holdUnlockButton(2100);
    expectNoText(/to unlock$/);
  });

  test('is not offered on the Bike tab', async () => {
    await launchWithMusic();

    await openTab('Bike');

    expect(screen.queryByRole('button', { name: 'Touch lock' })).toBeNull();
  });
});
