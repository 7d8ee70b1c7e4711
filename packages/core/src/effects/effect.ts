export type EffectCategory =
  'arcade-console' | 'arcade-game' | 'theme' | 'holiday' | 'basic' | 'bike' | 'live';

export type EffectSelection = {
  effectId: string;
  /** `#RRGGBB`, or null for an effect that takes no color. */
  colorHex: string | null;
  /** 1-100. At 100, colors are unscaled. */
  brightness: number;
  /** 1-100. The playback rate is `speed / 40`. */
  speed: number;
};

export type FrameRenderer = {
  /** Returns 4 bytes (RGBA) per LED index. The next call may overwrite the buffer. */
  renderFrame(timeMs: number): Uint8Array;
};
