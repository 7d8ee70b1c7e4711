/** Lags in frames: from a beat at 200 bpm to a bar at 80 bpm. */
const MIN_LAG = 6;
const MAX_LAG = 60;
const MEAN_SMOOTHING = 0.05;
const CORRELATION_SMOOTHING = 0.01;

/**
 * Returns a function that takes each frame's onset strength and returns the strength that the rhythm so far
 * predicts for that frame: the mean of earlier onsets, weighted by the autocorrelation at their lag. It picks
 * no single tempo, so it has no wrong one to lock on to.
 */
export function createOnsetPredictor() {
  // Both are indexed by lag.
  const onsets = new Float64Array(MAX_LAG + 1);
  const correlations = new Float64Array(MAX_LAG + 1);
  let meanOnset = 0;

  return function predictOnset(onset: number): number {
    onsets.copyWithin(1, 0);
    onsets[0] = onset;
    meanOnset += MEAN_SMOOTHING * (onset - meanOnset);

    let weightedSum = 0;
    let totalWeight = 0;
    for (let lag = MIN_LAG; lag <= MAX_LAG; lag++) {
      const product = (onset - meanOnset) * (onsets[lag] - meanOnset);
      correlations[lag] += CORRELATION_SMOOTHING * (product - correlations[lag]);
      const weight = correlations[lag] > 0 ? correlations[lag] ** 2 : 0;
      weightedSum += weight * onsets[lag];
      totalWeight += weight;
    }
    return totalWeight > 0 ? weightedSum / totalWeight : 0;
  };
}
