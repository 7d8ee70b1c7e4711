import {
  createRideMonitor,
  INITIAL_RIDE_STATE,
  type LocationPermission,
  type RideMonitor,
  type RideState,
} from '@seamlight/core';
import { createStore } from 'zustand/vanilla';
import type { Environment } from './environment';
import { subscribeToAppState, type LifecycleStore } from './lifecycle-store';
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
export function createRideStore(
  { devices, showToast, addCleanup }: Environment,
  { settings, lifecycle }: Sources,
) {
  const { location } = devices;
  const { updateSettings } = settings.getState();
  let wasPausedInBackground = false;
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
    },
  }));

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
    else monitor = createRideMonitor({ location, brakeDecel, onChange: (ride) => store.setState(ride) });
  }

  async function refreshPermission() {
    const readPermission = await location.getPermission();
    const permission = mergePermission(store.getState().permission, readPermission);
    store.setState({ permission });
    if (permission !== 'granted' && settings.getState().autoBrake) updateSettings({ autoBrake: false });
    syncMonitor();
  }

  settings.subscribe(({ autoBrake }, previous) => {
    syncMonitor();
    // Settings that are read late can switch auto-brake on without the permission.
    if (autoBrake && !previous.autoBrake && !monitor) void refreshPermission();
  });
  subscribeToAppState(lifecycle, 'background', () => {
    wasPausedInBackground = settings.getState().autoBrake;
    monitor?.reset();
  });
  subscribeToAppState(lifecycle, 'active', () => {
    if (wasPausedInBackground) showToast({ message: 'Auto-brake was paused while you were out of the app.' });
    wasPausedInBackground = false;
    void refreshPermission();
  });
  addCleanup(stopMonitor);
  void refreshPermission();
  return store;
}

export type RideStore = ReturnType<typeof createRideStore>;
