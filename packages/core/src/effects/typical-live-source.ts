import { getPulseIntervalMs, type LiveSource } from './live-input';
import { wrapValue } from './math';

const MUSIC_BEAT_INTERVAL_MS = 600;
const HEART_RATE_BPM = 72;

/** A steady beat and a resting heart rate, for thumbnails and current estimates of the live effects. */
export const TYPICAL_LIVE_SOURCE: LiveSource = {
  getMusicState(timeMs) {
    const msSinceBeat = wrapValue(timeMs, MUSIC_BEAT_INTERVAL_MS);
    const level = 1 - (0.8 * msSinceBeat) / MUSIC_BEAT_INTERVAL_MS;
    const beatCount = Math.floor(timeMs / MUSIC_BEAT_INTERVAL_MS);
    return {
      level,
      bass: level,
      mid: level,
      treble: 0,
      bassPeak: level,
      midPeak: level,
      beatCount,
      msSinceBeat,
    };
  },
  getHeartbeatState(timeMs) {
    return { bpm: HEART_RATE_BPM, msSinceBeat: wrapValue(timeMs, getPulseIntervalMs(HEART_RATE_BPM)) };
  },
};
