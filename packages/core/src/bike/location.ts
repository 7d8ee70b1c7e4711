const MAX_ACCURACY_M = 20;

/** A location sample is stale after this time. */
export const SAMPLE_TIMEOUT_MS = 2500;

/** `approximate` is a grant without precise location, which is too coarse for auto-brake. */
export type LocationPermission = 'granted' | 'approximate' | 'undetermined' | 'denied';

export type LocationSample = {
  /** Unix time of the fix. It can be skewed from the phone's clock. */
  timestampMs: number;
  speedMps: number | null;
  accuracyM: number | null;
};

export interface LocationProvider {
  /** Resolves to `undetermined` whenever a request would show the system prompt. */
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /**
   * Delivers about one sample a second until the returned function is called. `onUnavailable` is called,
   * possibly repeatedly, while location services are off; samples resume when they are back on.
   */
  watchLocation(onSample: (sample: LocationSample) => void, onUnavailable: () => void): () => void;
}

export function isAccurate({ accuracyM }: LocationSample): boolean {
  return accuracyM !== null && accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M;
}

/** Returns null if the speed is unknown or the fix is not accurate enough to trust it. */
export function getValidSpeed(sample: LocationSample): number | null {
  const { speedMps } = sample;
  const isKnown = speedMps !== null && Number.isFinite(speedMps) && speedMps >= 0;
  return isKnown && isAccurate(sample) ? speedMps : null;
}
