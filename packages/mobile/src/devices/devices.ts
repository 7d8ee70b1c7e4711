import type {
  BleTransport,
  KeyValueStorage,
  LocationProvider,
  Microphone,
  Unsubscribe,
} from '@seamlight/core';

export type Haptic = 'selection' | 'success' | 'warning' | 'left' | 'right' | 'hazard' | 'brake' | 'alarm';

export type Haptics = { play(haptic: Haptic): void };

/** `inactive`: on screen but under a system dialog or the app switcher. */
export type AppState = 'active' | 'inactive' | 'background';

export type System = {
  /** Calls `listener` with the current state, then on each change. */
  watchAppState(listener: (appState: AppState) => void): Unsubscribe;
  setKeepAwake(isEnabled: boolean): void;
  /** Opens this app's page in the system settings. */
  openSettings(): void;
  getRegionCode(): string | null;
};

/** Everything that the app needs from the phone. The entry point supplies it. */
export type Devices = {
  bluetooth: BleTransport;
  location: LocationProvider;
  microphone: Microphone;
  storage: KeyValueStorage;
  haptics: Haptics;
  system: System;
};
