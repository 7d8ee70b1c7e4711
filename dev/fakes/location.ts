import type { LocationPermission, LocationProvider, LocationSample } from '@seamlight/core';

const STEP_INTERVAL_MS = 1000;
const OPEN_SKY_ACCURACY_M = 5;
const APPROXIMATE_ACCURACY_M = 2000;

/** `accuracyM` defaults to `OPEN_SKY_ACCURACY_M`, and `timestampMs` to the time of delivery. */
type LocationStep = Pick<LocationSample, 'speedMps'> & Partial<LocationSample>;

type FakeLocation = LocationProvider & {
  setPermission(permission: LocationPermission): void;
  /** Sets what the user chooses in the system prompt, which appears while the permission is undetermined. */
  setPermissionAnswer(answer: LocationPermission): void;
  setServicesEnabled(isEnabled: boolean): void;
  /** Delivers one sample, provided that the permission is given and location services are on. */
  emitSample(step: LocationStep): void;
  /** Emits the first step at once, then one a second. Replaces a running replay. */
  replay(steps: readonly LocationStep[], options?: { isLooping?: boolean }): void;
  stopReplay(): void;
  isWatching(): boolean;
};

type Watcher = { onSample(sample: LocationSample): void; onUnavailable(): void };

export function createFakeLocation(): FakeLocation {
  const watchers = new Set<Watcher>();
  let permission: LocationPermission = 'undetermined';
  let permissionAnswer: LocationPermission = 'granted';
  let areServicesEnabled = true;
  let replayTimer: ReturnType<typeof setTimeout> | undefined;

  function isAvailable(): boolean {
    return areServicesEnabled && (permission === 'granted' || permission === 'approximate');
  }

  function reportIfUnavailable() {
    if (!isAvailable()) watchers.forEach((watcher) => watcher.onUnavailable());
  }

  function emitSample(step: LocationStep) {
    if (!isAvailable()) return;
    const sample = { timestampMs: Date.now(), accuracyM: OPEN_SKY_ACCURACY_M, ...step };
    if (permission === 'approximate') sample.accuracyM = APPROXIMATE_ACCURACY_M;
    watchers.forEach((watcher) => watcher.onSample(sample));
  }

  function stopReplay() {
    clearTimeout(replayTimer);
  }

  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') permission = permissionAnswer;
      return permission;
    },
    watchLocation(onSample, onUnavailable) {
      const watcher = { onSample, onUnavailable };
      watchers.add(watcher);
      // The real provider never calls back before it has returned.
      void Promise.resolve().then(reportIfUnavailable);
      return () => watchers.delete(watcher);
    },
    setPermission(nextPermission) {
      permission = nextPermission;
      reportIfUnavailable();
    },
    setPermissionAnswer(answer) {
      permissionAnswer = answer;
    },
    setServicesEnabled(isEnabled) {
      areServicesEnabled = isEnabled;
      reportIfUnavailable();
    },
    emitSample,
    replay(steps, { isLooping = false } = {}) {
      function emitStep(stepIndex: number) {
        const nextIndex = (stepIndex + 1) % steps.length;
        if (nextIndex > 0 || isLooping) replayTimer = setTimeout(() => emitStep(nextIndex), STEP_INTERVAL_MS);
        emitSample(steps[stepIndex]);
      }
      stopReplay();
      if (steps.length > 0) emitStep(0);
    },
    stopReplay,
    isWatching: () => watchers.size > 0,
  };
}
