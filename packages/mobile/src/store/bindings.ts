import type { ControllerLink } from '@seamlight/core';
import type { Stores } from './create-stores';
import type { Environment } from './environment';

/** Sends the output and the live data to the controller, and the live data to the preview. */
export function bindOutput({ output, music, testPattern, liveInput }: Stores, link: ControllerLink): void {
  link.setOutput(output.getState().output);
  output.subscribe((state) => {
    link.setOutput(state.output);
    liveInput.setHeartRate(state.output.heartRateBpm);
    const isTestOverridden = testPattern.getState().test && !state.output.test;
    if (isTestOverridden) testPattern.getState().stopTest();
  });
  music.getState().watchAudioFrames((frame) => {
    link.sendAudioFrame(frame);
    liveInput.addAudioFrame(frame, performance.now());
  });
}

function isRiding({ ride, settings, signals }: Stores): boolean {
  return (
    ride.getState().isBikeTabOpen || settings.getState().autoBrake || signals.getState().turnSignal !== 'off'
  );
}

/** A rider cannot see the jacket, so the phone vibrates when the jacket stops following it. */
export function bindLinkLossAlarm({ devices }: Environment, stores: Stores): void {
  stores.connection.subscribe(({ isJacketLost }, previous) => {
    if (isJacketLost && !previous.isJacketLost && isRiding(stores)) devices.haptics.play('alarm');
  });
}

/** The app has no background tasks, so the phone must not lock while anything depends on it. */
export function bindKeepAwake({ devices, addCleanup }: Environment, stores: Stores): void {
  const { settings, playback, testPattern, signals, ride } = stores;
  let isEnabled = false;

  function setKeepAwake(shouldEnable: boolean) {
    if (shouldEnable === isEnabled) return;
    isEnabled = shouldEnable;
    devices.system.setKeepAwake(isEnabled);
  }

  function syncKeepAwake() {
    const { liveEffectId, playlistStep } = playback.getState();
    setKeepAwake(isRiding(stores) || Boolean(liveEffectId ?? playlistStep ?? testPattern.getState().test));
  }

  for (const source of [settings, playback, testPattern, signals, ride]) source.subscribe(syncKeepAwake);
  syncKeepAwake();
  addCleanup(() => setKeepAwake(false));
}
