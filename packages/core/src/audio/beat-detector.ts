import { AUDIO_FRAME_INTERVAL_MS, SILENT_AUDIO_FRAME } from './audio-frame';
import { createBeatLimiter } from './beat-limiter';
import { createOnsetPredictor } from './onset-predictor';

/** Drums dominate the lowest and the highest bands. Melody, often off the beat, dominates the middle. */
const BAND_WEIGHTS = [2, 1, 0.5, 0.5, 1, 1, 2, 3];
const TOTAL_WEIGHT = BAND_WEIGHTS.reduce((sum, weight) => sum + weight);
const MIN_BEAT_INTERVAL_MS = 250;
const MIN_ONSET = 0.1;
/** Keeps hi-hats between louder drums from counting as beats. */
const MIN_LEVEL = 0.3;
/** Lets an onset that was not predicted, such as a song's first, count where no rhythm outweighs it. */
const UNPREDICTED_WEIGHT = 0.1;
const MEAN_SMOOTHING = 0.05;
const PEAK_DECAY = 0.98;
/** Where the threshold lies between the recent mean (0) and the recent peak (1) of the score. */
const THRESHOLD_POSITION = 0.45;
/** Caps the threshold as a multiple of the mean, so that in sparse music a loud snare does not mask the kick. */
const MAX_THRESHOLD_RATIO = 4;

/**
 * Returns a function that takes each frame's normalized bands and level and tells whether a beat starts in
 * it. A beat is an onset that is strong and that falls where the rhythm predicts one.
 */
export function createBeatDetector() {
  const predictOnset = createOnsetPredictor();
  const tryRecordBeat = createBeatLimiter();
  let recentBands = [SILENT_AUDIO_FRAME.bands, SILENT_AUDIO_FRAME.bands];
  let meanScore = 0;
  let peakScore = 0;
  let timeMs = 0;
  let lastBeatTimeMs = -Infinity;

  /** Returns the weighted mean rise of the bands above both previous frames. */
  function measureOnset(bands: readonly number[]): number {
    const [previous, beforePrevious] = recentBands;
    recentBands = [bands, previous];
    const rises = bands.map((value, band) =>
      Math.max(0, value - Math.max(previous[band], beforePrevious[band])),
    );
    return rises.reduce((sum, rise, band) => sum + BAND_WEIGHTS[band] * rise, 0) / TOTAL_WEIGHT;
  }

  return function detectBeat(bands: readonly number[], level: number): boolean {
    timeMs += AUDIO_FRAME_INTERVAL_MS;
    const onset = measureOnset(bands);
    const predictedOnset = predictOnset(onset);
    const isCandidate = onset >= MIN_ONSET && level >= MIN_LEVEL;
    const score = isCandidate ? onset * (predictedOnset + UNPREDICTED_WEIGHT * onset) : 0;
    meanScore += MEAN_SMOOTHING * (score - meanScore);
    peakScore = Math.max(score, peakScore * PEAK_DECAY);

    const threshold = Math.min(
      meanScore + THRESHOLD_POSITION * (peakScore - meanScore),
      MAX_THRESHOLD_RATIO * meanScore,
    );
    const isBeat =
      score > threshold && timeMs - lastBeatTimeMs >= MIN_BEAT_INTERVAL_MS && tryRecordBeat(timeMs);
    if (isBeat) lastBeatTimeMs = timeMs;
    return isBeat;
  };
}
