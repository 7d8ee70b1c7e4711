import type { AudioFrame } from '../audio/audio-frame';
import { clampBpm } from '../heart-rate/bpm-range';
import { wrapValue } from './math';

const AUDIO_TIMEOUT_MS = 2000;
/** Fractions of full scale per second. */
const LEVEL_FALL_RATE = 2.5;
const PEAK_FALL_RATE = 0.35;

/** Magnitudes are 0-1. Each rises at once and falls gradually. */
export type MusicState = {
  level: number;
  bass: number;
  mid: number;
  treble: number;
  bassPeak: number;
  midPeak: number;
  beatCount: number;
  /** `Infinity` before the first beat. */
  msSinceBeat: number;
};

type HeartbeatState = { bpm: number; msSinceBeat: number };

/** What the live effects read. `timeMs` is on the same clock as in `renderFrame`. */
export type LiveSource = {
  /** Returns null if no audio is arriving. */
  getMusicState(timeMs: number): MusicState | null;
  /** Returns null if there is no heart rate. */
  getHeartbeatState(timeMs: number): HeartbeatState | null;
};

/** Outlives the renderers that read it, so that re-creating a renderer does not restart a beat. */
export type LiveInput = LiveSource & {
  addAudioFrame(frame: AudioFrame, timeMs: number): void;
  setHeartRate(bpm: number | null): void;
};

const SILENCE: MusicState = {
  level: 0,
  bass: 0,
  mid: 0,
  treble: 0,
  bassPeak: 0,
  midPeak: 0,
  beatCount: 0,
  msSinceBeat: Infinity,
};

export function getPulseIntervalMs(bpm: number): number {
  return 60_000 / clampBpm(bpm);
}

function decayMusicState(state: MusicState, elapsedMs: number): MusicState {
  const decayValue = (value: number, rate: number) => Math.max(value - (rate * elapsedMs) / 1000, 0);
  return {
    level: decayValue(state.level, LEVEL_FALL_RATE),
    bass: decayValue(state.bass, LEVEL_FALL_RATE),
    mid: decayValue(state.mid, LEVEL_FALL_RATE),
    treble: decayValue(state.treble, LEVEL_FALL_RATE),
    bassPeak: decayValue(state.bassPeak, PEAK_FALL_RATE),
    midPeak: decayValue(state.midPeak, PEAK_FALL_RATE),
    beatCount: state.beatCount,
    msSinceBeat: state.msSinceBeat + elapsedMs,
  };
}

function applyAudioFrame(state: MusicState, frame: AudioFrame): MusicState {
  return {
    level: Math.max(state.level, frame.level),
    bass: Math.max(state.bass, frame.bass),
    mid: Math.max(state.mid, frame.mid),
    treble: Math.max(state.treble, frame.treble),
    bassPeak: Math.max(state.bassPeak, frame.bass),
    midPeak: Math.max(state.midPeak, frame.mid),
    beatCount: state.beatCount + (frame.isBeat ? 1 : 0),
    msSinceBeat: frame.isBeat ? 0 : state.msSinceBeat,
  };
}

export function createLiveInput(): LiveInput {
  let music: { state: MusicState; timeMs: number } | null = null;
  let heartRateBpm: number | null = null;
  let lastBeatMs: number | null = null;
  let beatIntervalMs = 0;

  function getMusicState(timeMs: number): MusicState | null {
    if (music === null || timeMs - music.timeMs > AUDIO_TIMEOUT_MS) return null;
    return decayMusicState(music.state, Math.max(timeMs - music.timeMs, 0));
  }

  function getHeartbeatState(timeMs: number): HeartbeatState | null {
    if (heartRateBpm === null) return null;
    if (lastBeatMs === null || timeMs >= lastBeatMs + beatIntervalMs) {
      // A new bpm applies from the next beat, so the phase of the current beat never jumps.
      const dueMs = lastBeatMs === null ? timeMs : lastBeatMs + beatIntervalMs;
      beatIntervalMs = getPulseIntervalMs(heartRateBpm);
      lastBeatMs = timeMs - wrapValue(timeMs - dueMs, beatIntervalMs);
    }
    return { bpm: heartRateBpm, msSinceBeat: timeMs - lastBeatMs };
  }

  return {
    getMusicState,
    getHeartbeatState,
    addAudioFrame(frame, timeMs) {
      music = { state: applyAudioFrame(getMusicState(timeMs) ?? SILENCE, frame), timeMs };
    },
    setHeartRate(bpm) {
      heartRateBpm = bpm;
      if (bpm === null) lastBeatMs = null;
    },
  };
}
