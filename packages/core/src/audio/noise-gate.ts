import { BAND_BIN_COUNTS } from './spectrum';

/** -90 dBFS. Variation below this amplitude does not count. */
const MIN_AMPLITUDE = 3e-5;
/** Variation this far below the frame's total amplitude may be spectral leakage. */
const LEAKAGE_RATIO = 0.02;
/** The variance of a noise band's log amplitude, times its bin count. */
const NOISE_VARIANCE = 0.34;
const MEAN_SMOOTHING = 0.25;
const ACTIVITY_SMOOTHING = 0.06;
/** Bounds one frame's variation, so that the gate closes soon after a single loud sound. */
const MAX_VARIATION = 20;
const OPEN_ACTIVITY = 2.2;
const CLOSE_ACTIVITY = 1.6;

/**
 * Tells sound from steady noise at any volume. In steady noise of any colour, each band varies from frame to
 * frame by an amount that depends only on its bin count. Variation is measured in multiples of that amount,
 * so its running mean, `activity`, is about 1 for noise and several times higher for music.
 */
export function createNoiseGate() {
  let meanLogAmplitudes: number[] | null = null;
  let activity = 1;
  let isOpen = false;

  return function updateGate(bandAmplitudes: readonly number[], totalAmplitude: number): boolean {
    const floor = MIN_AMPLITUDE + LEAKAGE_RATIO * totalAmplitude;
    const logAmplitudes = bandAmplitudes.map((amplitude) => Math.log(Math.hypot(amplitude, floor)));
    meanLogAmplitudes ??= logAmplitudes;

    let variation = 0;
    for (let band = 0; band < logAmplitudes.length; band++) {
      const deviation = logAmplitudes[band] - meanLogAmplitudes[band];
      variation += (deviation ** 2 * BAND_BIN_COUNTS[band]) / NOISE_VARIANCE / logAmplitudes.length;
      meanLogAmplitudes[band] += MEAN_SMOOTHING * deviation;
    }
    activity += ACTIVITY_SMOOTHING * (Math.min(variation, MAX_VARIATION) - activity);
    isOpen = activity > (isOpen ? CLOSE_ACTIVITY : OPEN_ACTIVITY);
    return isOpen;
  };
}
