import type { HexColor } from '../color';
import type { MotionFamily } from '../effect';
import type { Layer } from '../layers';

export type EffectDefinition = {
  id: string;
  /** The number that selects this effect in the LEDLINK protocol. */
  ledlinkNumber: number;
  name: string;
  searchTerms?: readonly string[];
  pattern: MotionFamily;
  /** Replaces the default description of `pattern`. */
  motionLabel?: string;
  /** The most characteristic bright color is first. */
  paletteHex: readonly HexColor[];
  ignoresSpeed?: boolean;
  /** Bottom layer first. A function makes this an effect that takes the user's color. */
  layers: readonly Layer[] | ((color: HexColor) => readonly Layer[]);
};
