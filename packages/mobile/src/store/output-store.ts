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
import type { LifecycleStore } from './lifecycle-store';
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
  lifecycle: LifecycleStore;
};

function readInputs({
  settings,
  playback,
  heartRate,
  testPattern,
  signals,
  ride,
  lifecycle,
}: Sources): OutputInputs {
  const { effectId, colorHex, brightness, speed, autoBrake } = settings.getState();
  const isInForeground = lifecycle.getState().appState !== 'background';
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
    isAutoBraking: autoBrake && isInForeground && ride.getState().isAutoBraking,
    heartRateBpm: heartRate.getState().reading?.bpm ?? null,
    test: testPattern.getState().test,
  };
}

/** Keeps the identity of an unchanged selection, so that its subscribers do not render. */
function reuseIfEqual(next: EffectSelection, previous: EffectSelection): EffectSelection {
  return shallow(next, previous) ? previous : next;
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
    const output = resolveOutput(inputs);
    store.setState((previous) => ({
      output: { ...output, selection: reuseIfEqual(output.selection, previous.output.selection) },
      selection: reuseIfEqual(resolveSelection(inputs), previous.selection),
    }));
  }

  for (const source of Object.values(sources)) source.subscribe(updateOutput);
  return store;
}
