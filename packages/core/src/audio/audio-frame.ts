export const AUDIO_FRAME_INTERVAL_MS = 50;
export const AUDIO_BAND_COUNT = 8;

/** The analysis of 50 ms of sound. Every magnitude is 0-1, after automatic gain. */
export type AudioFrame = {
  level: number;
  bass: number;
  mid: number;
  treble: number;
  /** `AUDIO_BAND_COUNT` magnitudes, lowest frequency first. */
  bands: readonly number[];
  isBeat: boolean;
};

export const SILENT_AUDIO_FRAME: AudioFrame = {
  level: 0,
  bass: 0,
  mid: 0,
  treble: 0,
  bands: Array<number>(AUDIO_BAND_COUNT).fill(0),
  isBeat: false,
};
