import FFT from 'fft.js';
import { AUDIO_FRAME_INTERVAL_MS } from './audio-frame';
import { FRAME_LENGTH } from './frame-resampler';

const BIN_WIDTH_HZ = 1000 / AUDIO_FRAME_INTERVAL_MS;
const BAND_EDGES_HZ = [40, 120, 240, 440, 760, 1240, 2000, 3200, 5120];
const BAND_EDGE_BINS = BAND_EDGES_HZ.map((frequencyHz) => frequencyHz / BIN_WIDTH_HZ);
const TAPER_LENGTH = FRAME_LENGTH / 4;

export const BAND_BIN_COUNTS = BAND_EDGE_BINS.slice(1).map((endBin, band) => endBin - BAND_EDGE_BINS[band]);

/** A Tukey window. Frames do not overlap, so a Hann window would hide drum hits near their edges. */
const WINDOW = Float64Array.from({ length: FRAME_LENGTH }, (_, index) => {
  const edgeDistance = Math.min(index + 0.5, FRAME_LENGTH - index - 0.5, TAPER_LENGTH);
  return Math.sin((Math.PI / 2) * (edgeDistance / TAPER_LENGTH)) ** 2;
});

/** Scales a bin's squared magnitude to its share of the frame's mean square. */
const POWER_SCALE = 2 / (FRAME_LENGTH * WINDOW.reduce((sum, weight) => sum + weight * weight, 0));

/** Returns a function that measures a frame's RMS amplitude in each band, where 1 is full scale. */
export function createSpectrumMeter() {
  const fft = new FFT(FRAME_LENGTH);
  const windowed = Array<number>(FRAME_LENGTH).fill(0);
  const spectrum: number[] = fft.createComplexArray();

  return function measureBands(frame: Float64Array): number[] {
    // A microphone's DC offset would leak into the bass band.
    let sum = 0;
    for (let index = 0; index < FRAME_LENGTH; index++) sum += frame[index];
    const offset = sum / FRAME_LENGTH;
    for (let index = 0; index < FRAME_LENGTH; index++)
      windowed[index] = (frame[index] - offset) * WINDOW[index];
    fft.realTransform(spectrum, windowed);

    return BAND_BIN_COUNTS.map((_, band) => {
      let power = 0;
      // Real and imaginary parts alternate.
      for (let index = 2 * BAND_EDGE_BINS[band], end = 2 * BAND_EDGE_BINS[band + 1]; index < end; index++) {
        power += spectrum[index] * spectrum[index];
      }
      return Math.sqrt(power * POWER_SCALE);
    });
  };
}
