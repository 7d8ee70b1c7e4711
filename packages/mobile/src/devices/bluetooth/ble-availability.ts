import type { BleTransport, BluetoothAvailability, Unsubscribe } from '@seamlight/core';
import { AppState, Platform } from 'react-native';
import { State, type BleManager } from 'react-native-ble-plx';
import { checkAndroidAccess, requestAndroidPermissions, type AndroidAccess } from './android-access';

const AVAILABILITY_BY_ADAPTER_STATE: Record<State, BluetoothAvailability> = {
  [State.Unknown]: 'pending',
  [State.Resetting]: 'pending',
  [State.Unsupported]: 'unsupported',
  [State.Unauthorized]: 'permissionDenied',
  [State.PoweredOff]: 'off',
  [State.PoweredOn]: 'on',
};

function resolveAvailability(adapterState: State, access: AndroidAccess | 'pending'): BluetoothAvailability {
  const adapterAvailability = AVAILABILITY_BY_ADAPTER_STATE[adapterState];
  return access === 'granted' || adapterAvailability === 'unsupported' ? adapterAvailability : access;
}

type AvailabilityMonitor = Pick<BleTransport, 'watchAvailability'> & {
  /** Reads the adapter state and the permissions again. Asks for permission only on the first call. */
  refreshAvailability(): void;
};

export function createAvailabilityMonitor(getManager: () => BleManager): AvailabilityMonitor {
  const isAndroid = Platform.OS === 'android';
  const listeners = new Set<(availability: BluetoothAvailability) => void>();
  let adapterState = State.Unknown;
  // iOS asks when the manager is created, and reports a denial as the adapter state.
  let access: AndroidAccess | 'pending' = isAndroid ? 'pending' : 'granted';
  let availability: BluetoothAvailability = 'pending';
  /** Starts with the one permission request, so the foreground event that its dialog causes waits for it. */
  let accessQueue: Promise<void> | null = null;
  let stopWatchingSystem: Unsubscribe | null = null;

  function publishAvailability() {
    const nextAvailability = resolveAvailability(adapterState, access);
    if (nextAvailability === availability) return;
    availability = nextAvailability;
    for (const listener of [...listeners]) {
      if (listeners.has(listener)) listener(availability);
    }
  }

  function setAdapterState(state: State) {
    adapterState = state;
    publishAvailability();
  }

  function refreshAvailability() {
    getManager()
      .state()
      .then(setAdapterState, () => setAdapterState(State.Unknown));
    if (!isAndroid) return;

    accessQueue = (accessQueue ?? requestAndroidPermissions()).then(async () => {
      access = await checkAndroidAccess();
      publishAvailability();
    });
  }

  function watchSystem(): Unsubscribe {
    const subscriptions = [
      getManager().onStateChange(setAdapterState),
      AppState.addEventListener('change', (appState) => {
        if (appState === 'active') refreshAvailability();
      }),
    ];
    // Switching location on in Android's quick settings changes the window focus, not the app state.
    if (isAndroid) subscriptions.push(AppState.addEventListener('focus', refreshAvailability));
    refreshAvailability();
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }

  function watchAvailability(listener: (availability: BluetoothAvailability) => void): Unsubscribe {
    if (!stopWatchingSystem) {
      // The last value may have changed while nothing was watching.
      setAdapterState(State.Unknown);
      stopWatchingSystem = watchSystem();
    }
    listeners.add(listener);
    listener(availability);

    return () => {
      listeners.delete(listener);
      if (listeners.size > 0) return;
      stopWatchingSystem?.();
      stopWatchingSystem = null;
    };
  }

  return { watchAvailability, refreshAvailability };
}
