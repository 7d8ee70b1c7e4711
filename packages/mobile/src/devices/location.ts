import type { LocationPermission, LocationProvider, LocationSample } from '@seamlight/core';
import * as Location from 'expo-location';

const SERVICES_POLL_INTERVAL_MS = 2000;

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
  // Android would otherwise ask for network location, which GPS speed does not need, on every retry.
  mayShowUserSettingsDialog: false,
};

function getGrantedPermission({ ios, android }: Location.LocationPermissionResponse): LocationPermission {
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'granted';
}

/** An unknown speed is negative on iOS. An unknown accuracy is negative on iOS and 0 on Android. */
function convertFix({ timestamp, coords: { speed, accuracy } }: Location.LocationObject): LocationSample {
  return {
    timestampMs: timestamp,
    speedMps: speed !== null && speed >= 0 ? speed : null,
    accuracyM: accuracy !== null && accuracy > 0 ? accuracy : null,
  };
}

export function createLocationProvider(): LocationProvider {
  // Serializes every start and stop, so that a stop cannot overtake a pending start.
  let operationQueue = Promise.resolve();

  function watchLocation(onSample: (sample: LocationSample) => void, onUnavailable: () => void) {
    let isActive = true;
    let hasStreamEnded = false;
    let subscription: Location.LocationSubscription | null = null;
    let pollTimer: ReturnType<typeof setTimeout> | undefined;

    function handleFix(fix: Location.LocationObject) {
      if (isActive) onSample(convertFix(fix));
    }

    function reportUnavailable() {
      if (isActive) onUnavailable();
    }

    /** Only iOS reports errors, and each one ends the native stream. Android's stream resumes by itself. */
    function handleStreamError() {
      hasStreamEnded = true;
      reportUnavailable();
    }

    async function syncSubscription() {
      if (!isActive || hasStreamEnded) {
        subscription?.remove();
        subscription = null;
        hasStreamEnded = false;
      }
      if (!isActive) return;
      if (!(await Location.hasServicesEnabledAsync())) reportUnavailable();
      else if (isActive) {
        subscription ??= await Location.watchPositionAsync(WATCH_OPTIONS, handleFix, handleStreamError);
      }
    }

    function enqueueSync() {
      operationQueue = operationQueue
        .then(syncSubscription)
        .catch(reportUnavailable)
        .then(() => {
          if (isActive) pollTimer = setTimeout(enqueueSync, SERVICES_POLL_INTERVAL_MS);
        });
    }

    enqueueSync();
    return () => {
      isActive = false;
      clearTimeout(pollTimer);
      enqueueSync();
    };
  }

  return {
    async getPermission() {
      const response = await Location.getForegroundPermissionsAsync();
      if (response.granted) return getGrantedPermission(response);
      return response.canAskAgain ? 'undetermined' : 'denied';
    },
    async requestPermission() {
      const response = await Location.requestForegroundPermissionsAsync();
      return response.granted ? getGrantedPermission(response) : 'denied';
    },
    watchLocation,
  };
}
