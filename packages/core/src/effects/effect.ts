export type EffectCategory =
  'arcade-console' | 'arcade-game' | 'theme' | 'holiday' | 'basic' | 'bike' | 'live';

/** The dominant motion of an effect. */
export type MotionFamily =
  | 'fill'
  | 'blockScroll'
  | 'gradientScroll'
  | 'sprite'
  | 'bounce'
  | 'wipe'
  | 'blink'
  | 'colorCycle'
  | 'sparkle'
  | 'flicker'
  | 'rain'
  | 'pulse'
  | 'meter';

export type Effect = {
  id: string;
  category: EffectCategory;
  name: string;
  /** `name` in lower case with zero-padded numbers, so that string order is natural order. */
  sortName: string;
  /** The most characteristic bright color is first. Empty if `takesColor`. */
  paletteHex: readonly string[];
  takesColor: boolean;
  pattern: MotionFamily;
  /** Further text that a search matches, such as the game that inspired the effect. */
  searchTerms: readonly string[];
};

/** The `speed` at which the playback rate is 1. */
export const NORMAL_SPEED = 40;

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
