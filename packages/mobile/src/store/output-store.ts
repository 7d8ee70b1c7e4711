import {
  resolveOutput,
  resolveSelection,
  type EffectSelection,
  type Output,
  type OutputInputs,
} from '@seamlight/core';
import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';
import type { HeartRateStore } from './heart-rate-store';
import type { PlaybackStore } from './playback-store';
import type { RideStore } from './ride-store';
import type { SettingsStore } from './settings-store';
import type { SignalsStore } from './signals-store';
import type { TestPatternStore } from './test-pattern-store';

type OutputState = {
  output: Output;
  /** What the user picked. It differs from `output.selection` while the heart rate is stale. */
  selection: EffectSelection;
};

type Sources = {
  settings: SettingsStore;
  playback: PlaybackStore;
  heartRate: HeartRateStore;
  testPattern: TestPatternStore;
  signals: SignalsStore;
  ride: RideStore;
};

function readInputs({ settings, playback, heartRate, testPattern, signals, ride }: Sources): OutputInputs {
  const { effectId, colorHex, brightness, speed } = settings.getState();
  const { liveEffectId, isPowerOn } = playback.getState();
  const { turnSignal, isBrakeHeld } = signals.getState();
  return {
    effectId,
    colorHex,
    brightness,
    speed,
    liveEffectId,
    isPowerOn,
    turnSignal,
    isBrakeHeld,
    isAutoBraking: ride.getState().isAutoBraking,
    heartRateBpm: heartRate.getState().reading?.bpm ?? null,
    test: testPattern.getState().test,
  };
}

/** Derives the one output that the preview and the controller follow. */
export function createOutputStore(sources: Sources) {
  let inputs = readInputs(sources);
  const store = createStore<OutputState>(() => ({
    output: resolveOutput(inputs),
    selection: resolveSelection(inputs),
  }));

  function updateOutput() {
    const nextInputs = readInputs(sources);
    if (shallow(nextInputs, inputs)) return;
    inputs = nextInputs;
    const selection = resolveSelection(inputs);
    const previousSelection = store.getState().selection;
    store.setState({
      output: resolveOutput(inputs),
      selection: shallow(selection, previousSelection) ? previousSelection : selection,
    });
  }

  for (const source of Object.values(sources)) source.subscribe(updateOutput);
  return store;
}
