import {
  createRideMonitor,
  INITIAL_RIDE_STATE,
  type LocationPermission,
  type RideMonitor,
  type RideState,
} from '@seamlight/core';
import { createStore } from 'zustand/vanilla';
import type { Environment } from './environment';
import { onAppState, type LifecycleStore } from './lifecycle-store';
import { mergePermission } from './permissions';
import type { SettingsStore } from './settings-store';

type State = RideState & {
  permission: LocationPermission;
  isBikeTabOpen: boolean;
  setBikeTabOpen(isBikeTabOpen: boolean): void;
  /** Switching on asks for the permission if needed; without it the switch stays off. */
  setAutoBrake(isOn: boolean): Promise<void>;
};

type Sources = { settings: SettingsStore; lifecycle: LifecycleStore };

/** The speed and the auto-brake. Location runs only while auto-brake is on or the Bike tab is open. */
export function createRideStore({ devices, addCleanup }: Environment, { settings, lifecycle }: Sources) {
  const { location } = devices;
  const { updateSettings } = settings.getState();
  let monitor: RideMonitor | null = null;

  const store = createStore<State>((set, get) => ({
    ...INITIAL_RIDE_STATE,
    permission: 'undetermined',
    isBikeTabOpen: false,
    setBikeTabOpen(isBikeTabOpen) {
      set({ isBikeTabOpen });
      syncMonitor();
    },
    async setAutoBrake(isOn) {
      if (isOn && get().permission !== 'granted') set({ permission: await location.requestPermission() });
      updateSettings({ autoBrake: isOn && get().permission === 'granted' });
      if (!isOn) set({ isAutoBraking: false });
    },
  }));

  function handleRideChange(ride: RideState) {
    const canBrake = settings.getState().autoBrake && lifecycle.getState().appState !== 'background';
    store.setState({ ...ride, isAutoBraking: ride.isAutoBraking && canBrake });
  }

  function stopMonitor() {
    if (!monitor) return;
    monitor.stop();
    monitor = null;
    store.setState(INITIAL_RIDE_STATE);
  }

  function syncMonitor() {
    const { permission, isBikeTabOpen } = store.getState();
    const { autoBrake, brakeDecel } = settings.getState();
    if (permission !== 'granted' || !(autoBrake || isBikeTabOpen)) stopMonitor();
    else if (monitor) monitor.setBrakeDecel(brakeDecel);
    else monitor = createRideMonitor({ location, brakeDecel, onChange: handleRideChange });
  }

  async function refreshPermission() {
    const readPermission = await location.getPermission();
    const permission = mergePermission(store.getState().permission, readPermission);
    store.setState({ permission });
    if (permission !== 'granted' && settings.getState().autoBrake) updateSettings({ autoBrake: false });
    syncMonitor();
  }

  settings.subscribe(syncMonitor);
  onAppState(lifecycle, 'background', () => monitor?.reset());
  onAppState(lifecycle, 'active', refreshPermission);
  addCleanup(stopMonitor);
  void refreshPermission();
  return store;
}

export type RideStore = ReturnType<typeof createRideStore>;
