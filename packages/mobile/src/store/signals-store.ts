import {
  createBikeControls,
  INITIAL_BIKE_CONTROLS_STATE,
  SIGNAL_TIMEOUT_MS,
  type BikeControls,
  type BikeControlsState,
} from '@seamlight/core';
import { createStore } from 'zustand/vanilla';
import type { Environment } from './environment';
import { onAppState, type LifecycleStore } from './lifecycle-store';

type SignalsState = BikeControlsState & Omit<BikeControls, 'releaseAll'>;

/** The turn signals and the held brake. */
export function createSignalsStore(
  { devices, showToast, addCleanup }: Environment,
  lifecycle: LifecycleStore,
) {
  const { haptics } = devices;
  let wasReleasedInBackground = false;

  const controls = createBikeControls({
    onChange: (state) => store.setState(state),
    onSignalTimeout() {
      haptics.play('warning');
      showToast({ message: `Signal switched off after ${SIGNAL_TIMEOUT_MS / 1000} seconds.` });
    },
  });

  const store = createStore<SignalsState>((_, get) => ({
    ...INITIAL_BIKE_CONTROLS_STATE,
    toggleSignal(signal) {
      controls.toggleSignal(signal);
      haptics.play(get().turnSignal === 'off' ? 'selection' : signal);
    },
    pressBrake() {
      controls.pressBrake();
      haptics.play('brake');
    },
    releaseBrake: controls.releaseBrake,
  }));

  onAppState(lifecycle, 'background', () => {
    const { turnSignal, isBrakeHeld } = store.getState();
    wasReleasedInBackground = turnSignal !== 'off' || isBrakeHeld;
    controls.releaseAll();
  });
  onAppState(lifecycle, 'active', () => {
    if (wasReleasedInBackground)
      showToast({ message: 'Signals and brake were switched off when you left the app.' });
    wasReleasedInBackground = false;
  });
  addCleanup(controls.releaseAll);
  return store;
}

export type SignalsStore = ReturnType<typeof createSignalsStore>;
