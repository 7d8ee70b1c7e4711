/** The photosensitivity limit of WCAG 2.3.1. */
const MAX_BEATS_PER_SECOND = 3;

/** Returns a function that records a beat at `timeMs`, or returns false if it would exceed the limit. */
export function createBeatLimiter() {
  const beatTimesMs = Array<number>(MAX_BEATS_PER_SECOND).fill(-Infinity);

  return function tryRecordBeat(timeMs: number): boolean {
    if (timeMs - beatTimesMs[0] < 1000) return false;
    beatTimesMs.shift();
    beatTimesMs.push(timeMs);
    return true;
  };
}
