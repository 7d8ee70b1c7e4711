import { getValidSpeed, SAMPLE_TIMEOUT_MS, type LocationSample } from './location';

const MIN_SAMPLE_INTERVAL_MS = 500;
const MIN_BRAKE_DURATION_MS = 1000;
const MIN_ACTIVATION_SPEED_MPS = 2;
const RELEASE_SPEED_MPS = 0.5;
const RELEASE_DECEL_MPS2 = 0.5;

/** The last three speeds in m/s, newest first. */
type SpeedHistory = readonly [number, number, number];

type AutoBrakeDetector = {
  /**
   * Deceleration uses the sample's own timestamp. The brake's timing uses `receivedAtMs`, which must be on
   * the clock that is passed to `isBraking`.
   */
  addSample(sample: LocationSample, receivedAtMs?: number): void;
  isBraking(nowMs: number): boolean;
  /** Returns when the brake releases unless another sample arrives. */
  getReleaseTimeMs(): number;
  setBrakeDecel(brakeDecel: number): void;
  /** Releases the brake, without the minimum duration, and clears the history. */
  reset(): void;
};

function getWeightedMean([newest, middle, oldest]: SpeedHistory): number {
  return 0.7 * newest + 0.2 * middle + 0.1 * oldest;
}

function getMedian([newest, middle, oldest]: SpeedHistory): number {
  return Math.max(Math.min(newest, middle), Math.min(Math.max(newest, middle), oldest));
}

/**
 * Smooths the speed in two ways and returns the one that fell further. The weighted mean reacts to the first
 * slower sample; the median follows one sample later with the undiminished drop.
 */
function getSpeedDrop(previous: SpeedHistory, current: SpeedHistory): { fromMps: number; dropMps: number } {
  const [byMean, byMedian] = [getWeightedMean, getMedian].map((smoothSpeed) => ({
    fromMps: smoothSpeed(previous),
    dropMps: smoothSpeed(previous) - smoothSpeed(current),
  }));
  return byMean.dropMps >= byMedian.dropMps ? byMean : byMedian;
}

/** `initialBrakeDecel` is the deceleration, in m/s², that activates the brake. */
export function createAutoBrakeDetector(initialBrakeDecel: number): AutoBrakeDetector {
  let brakeDecel = initialBrakeDecel;
  let history: SpeedHistory | null = null;
  let lastTimestampMs = -Infinity;
  let lastReceivedAtMs = -Infinity;
  let activationTimeMs = -Infinity;
  let releaseTimeMs = -Infinity;

  function isBraking(nowMs: number): boolean {
    return nowMs < releaseTimeMs;
  }

  function releaseBrake() {
    releaseTimeMs = Math.min(releaseTimeMs, activationTimeMs + MIN_BRAKE_DURATION_MS);
  }

  function updateBrake(previous: SpeedHistory, current: SpeedHistory, intervalMs: number, nowMs: number) {
    const { fromMps, dropMps } = getSpeedDrop(previous, current);
    const decelMps2 = (dropMps * 1000) / intervalMs;
    if (isBraking(nowMs)) {
      if (decelMps2 < RELEASE_DECEL_MPS2 || current[0] < RELEASE_SPEED_MPS) releaseBrake();
      else releaseTimeMs = nowMs + SAMPLE_TIMEOUT_MS;
    } else if (decelMps2 >= brakeDecel && fromMps > MIN_ACTIVATION_SPEED_MPS) {
      activationTimeMs = nowMs;
      releaseTimeMs = nowMs + SAMPLE_TIMEOUT_MS;
    }
  }

  function addSample(sample: LocationSample, receivedAtMs = sample.timestampMs) {
    const intervalMs = sample.timestampMs - lastTimestampMs;
    if (Math.abs(intervalMs) < MIN_SAMPLE_INTERVAL_MS) return;
    // A negative interval is a clock change, across which no deceleration can be measured.
    const isConsecutive =
      intervalMs > 0 && Math.max(intervalMs, receivedAtMs - lastReceivedAtMs) < SAMPLE_TIMEOUT_MS;
    lastTimestampMs = sample.timestampMs;
    lastReceivedAtMs = receivedAtMs;

    const speedMps = getValidSpeed(sample);
    if (speedMps !== null && history !== null && isConsecutive) {
      const previous = history;
      history = [speedMps, previous[0], previous[1]];
      updateBrake(previous, history, intervalMs, receivedAtMs);
    } else {
      history = speedMps === null ? null : [speedMps, speedMps, speedMps];
      releaseBrake();
    }
  }

  return {
    addSample,
    isBraking,
    getReleaseTimeMs: () => releaseTimeMs,
    setBrakeDecel(nextBrakeDecel) {
      brakeDecel = nextBrakeDecel;
    },
    reset() {
      history = null;
      lastTimestampMs = -Infinity;
      releaseTimeMs = -Infinity;
    },
  };
}
