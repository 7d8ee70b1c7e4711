/** Per frame. The peak falls by 5 dB a second. */
const PEAK_DECAY = 0.97;
const FLOOR_RISE = 0.02;
/** A signal that varies by less than this share of its peak is not stretched to the full range. */
const MIN_RELATIVE_RANGE = 0.4;

/**
 * Returns a function that maps one amplitude a frame to 0-1, between the recent floor and the recent peak.
 * `minRange`, a positive amplitude, limits the gain.
 */
export function createAutomaticGain() {
  let peak = 0;
  let floor = Infinity;

  return function normalizeAmplitude(amplitude: number, minRange: number): number {
    peak = Math.max(amplitude, peak * PEAK_DECAY);
    floor = amplitude < floor ? amplitude : floor + FLOOR_RISE * (amplitude - floor);
    return (amplitude - floor) / Math.max(peak - floor, MIN_RELATIVE_RANGE * peak, minRange);
  };
}
