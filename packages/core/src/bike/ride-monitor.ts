import { createAutoBrakeDetector } from './auto-brake';
import {
  getValidSpeed,
  isAccurate,
  SAMPLE_TIMEOUT_MS,
  type LocationProvider,
  type LocationSample,
} from './location';

export type RideState = {
  /** Null unless a recent, accurate fix has a speed. */
  speedMps: number | null;
  /** `off`: location services are off. */
  gps: 'searching' | 'good' | 'weak' | 'off';
  isAutoBraking: boolean;
};

export const INITIAL_RIDE_STATE: RideState = { speedMps: null, gps: 'searching', isAutoBraking: false };

export type RideMonitor = {
  setBrakeDecel(brakeDecel: number): void;
  /** Releases the brake synchronously and clears the speed and its history. The watch continues. */
  reset(): void;
  /** Resets and ends the watch. */
  stop(): void;
};

type RideMonitorOptions = {
  location: LocationProvider;
  /** In m/s². */
  brakeDecel: number;
  onChange(state: RideState): void;
};

/** An accurate fix without a speed is of no use to the detector, so it does not count as `good`. */
function getGpsQuality(sample: LocationSample): RideState['gps'] {
  if (!isAccurate(sample)) return 'weak';
  return getValidSpeed(sample) === null ? 'searching' : 'good';
}

/** Starts watching at once, in `INITIAL_RIDE_STATE`. The caller obtains the permission first. */
export function createRideMonitor({ location, brakeDecel, onChange }: RideMonitorOptions): RideMonitor {
  const detector = createAutoBrakeDetector(brakeDecel);
  let state = INITIAL_RIDE_STATE;
  let isFirstSample = true;
  let staleTimer: ReturnType<typeof setTimeout> | undefined;
  let brakeTimer: ReturnType<typeof setTimeout> | undefined;

  function updateState(changes: Partial<RideState>) {
    const previous = state;
    state = { ...state, ...changes };
    const isChanged =
      state.speedMps !== previous.speedMps ||
      state.gps !== previous.gps ||
      state.isAutoBraking !== previous.isAutoBraking;
    if (isChanged) onChange(state);
  }

  /** Only `good` expires: weak fixes are often seconds apart, and the label must not alternate between them. */
  function getExpiredReading(): Partial<RideState> {
    return { speedMps: null, gps: state.gps === 'good' ? 'searching' : state.gps };
  }

  function handleSample(sample: LocationSample) {
    const nowMs = performance.now();
    detector.addSample(sample, nowMs);

    // An old timestamp on the first fix may mean that it is cached; on later ones it means clock skew.
    const isPossiblyCached = isFirstSample && Date.now() - sample.timestampMs >= SAMPLE_TIMEOUT_MS;
    isFirstSample = false;
    if (isPossiblyCached) return;

    clearTimeout(staleTimer);
    staleTimer = setTimeout(() => updateState(getExpiredReading()), SAMPLE_TIMEOUT_MS);

    const isAutoBraking = detector.isBraking(nowMs);
    clearTimeout(brakeTimer);
    if (isAutoBraking) {
      const delayMs = Math.ceil(detector.getReleaseTimeMs() - nowMs);
      brakeTimer = setTimeout(() => updateState({ isAutoBraking: false }), delayMs);
    }
    updateState({
      speedMps: getValidSpeed(sample),
      gps: getGpsQuality(sample),
      isAutoBraking,
    });
  }

  function handleUnavailable() {
    isFirstSample = true;
    updateState({ speedMps: null, gps: 'off' });
  }

  function reset() {
    clearTimeout(staleTimer);
    clearTimeout(brakeTimer);
    detector.reset();
    isFirstSample = true;
    updateState({ ...getExpiredReading(), isAutoBraking: false });
  }

  const stopWatching = location.watchLocation(handleSample, handleUnavailable);

  return {
    setBrakeDecel: detector.setBrakeDecel,
    reset,
    stop() {
      stopWatching();
      reset();
    },
  };
}
