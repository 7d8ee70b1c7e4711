import {
  createBikeControls,
  INITIAL_BIKE_CONTROLS_STATE,
  SIGNAL_TIMEOUT_MS,
  type BikeControls,
  type BikeControlsState,
} from '@seamlight/core';
import { createStore } from 'zustand/vanilla';
import type { Haptic } from '~/devices/devices';
import type { ConnectionStore } from './connection-store';
import type { Environment } from './environment';
import { subscribeToAppState, type LifecycleStore } from './lifecycle-store';

type SignalsState = BikeControlsState & Omit<BikeControls, 'releaseAll'>;

type Sources = { lifecycle: LifecycleStore; connection: ConnectionStore };

/** The turn signals and the held brake. */
export function createSignalsStore(
  { devices, showToast, addCleanup }: Environment,
  { lifecycle, connection }: Sources,
) {
  const { haptics } = devices;
  let wasReleasedInBackground = false;

  /** The usual haptic would tell a rider that a press has reached the jacket when it has not. */
  function confirmPress(haptic: Haptic) {
    haptics.play(connection.getState().isLinkInterrupted ? 'alarm' : haptic);
  }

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
      confirmPress(get().turnSignal === 'off' ? 'selection' : signal);
    },
    pressBrake() {
      controls.pressBrake();
      confirmPress('brake');
    },
    releaseBrake: controls.releaseBrake,
  }));

  subscribeToAppState(lifecycle, 'background', () => {
    const { turnSignal, isBrakeHeld } = store.getState();
    wasReleasedInBackground = turnSignal !== 'off' || isBrakeHeld;
    controls.releaseAll();
  });
  subscribeToAppState(lifecycle, 'active', () => {
    if (wasReleasedInBackground)
      showToast({ message: 'Signals and brake were switched off when you left the app.' });
    wasReleasedInBackground = false;
  });
  addCleanup(controls.releaseAll);
  return store;
}

export type SignalsStore = ReturnType<typeof createSignalsStore>;
