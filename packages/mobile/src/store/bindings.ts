import type { ControllerLink } from '@seamlight/core';
import type { Stores } from './create-stores';
import type { Environment } from './environment';

type Subscribable = { subscribe(listener: () => void): () => void };

/** Calls `listener` now, and after each change of any of `sources` until the stores are disposed. */
function watchStores({ addCleanup }: Environment, sources: Subscribable[], listener: () => void) {
  for (const source of sources) addCleanup(source.subscribe(listener));
  listener();
}

function isRiding({ ride, settings, signals }: Stores): boolean {
  return (
    ride.getState().isBikeTabOpen || settings.getState().autoBrake || signals.getState().turnSignal !== 'off'
  );
}

/** Sends the output and the live data to the controller, and the live data to the preview. */
export function bindOutput({ output, music, liveInput }: Stores, link: ControllerLink): void {
  link.setOutput(output.getState().output);
  output.subscribe((state) => {
    link.setOutput(state.output);
    liveInput.setHeartRate(state.output.heartRateBpm);
  });
  music.getState().watchAudioFrames((frame) => {
    link.sendAudioFrame(frame);
    liveInput.addAudioFrame(frame, performance.now());
  });
}

/** Stops a test that the brake or a signal overrides, so that it does not resume afterwards. */
export function bindTestOverride({ showToast }: Environment, { output, testPattern }: Stores): void {
  output.subscribe((state) => {
    const { test, stopTest } = testPattern.getState();
    if (!test || state.output.test) return;
    stopTest();
    showToast({ message: 'Test stopped. Signals and the brake come first.' });
  });
}

/** A rider cannot see the jacket, so the link is probed during a ride and the phone vibrates when it fails. */
export function bindLinkMonitoring(environment: Environment, stores: Stores, link: ControllerLink): void {
  const { settings, signals, ride, connection } = stores;
  watchStores(environment, [settings, signals, ride], () => link.setLivenessProbeEnabled(isRiding(stores)));
  connection.subscribe(({ isLinkInterrupted }, previous) => {
    if (isLinkInterrupted && !previous.isLinkInterrupted && isRiding(stores))
      environment.devices.haptics.play('alarm');
  });
}

/** The app has no background tasks, so the phone must not lock while anything depends on it. */
export function bindKeepAwake(environment: Environment, stores: Stores): void {
  const { settings, playback, testPattern, signals, ride } = stores;
  let isEnabled = false;

  function setKeepAwake(shouldEnable: boolean) {
    if (shouldEnable === isEnabled) return;
    isEnabled = shouldEnable;
    environment.devices.system.setKeepAwake(isEnabled);
  }

  watchStores(environment, [settings, playback, testPattern, signals, ride], () => {
    const { liveEffectId, playlistStep } = playback.getState();
    setKeepAwake(isRiding(stores) || Boolean(liveEffectId ?? playlistStep ?? testPattern.getState().test));
  });
  environment.addCleanup(() => setKeepAwake(false));
}
