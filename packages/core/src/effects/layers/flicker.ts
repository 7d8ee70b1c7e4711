import { createRamp, multiplyColors, RAMP_SIZE, type HexColor } from '../color';
import { getNoiseOffset, NOISE, NOISE_MASK } from '../noise';
import type { Painter } from '../span';

/** Every LED takes a random color from a ramp through `colors`, chosen again every `cycleMs`. */
export type FlickerLayer = {
  type: 'flicker';
  colors: readonly HexColor[];
  cycleMs: number;
  /** The number of adjacent LEDs that share a color. Defaults to 1. */
  groupSize?: number;
  /** Defaults to `replace`. */
  blend?: 'replace' | 'multiply';
};

export function createFlickerPainter(
  { colors, cycleMs, groupSize = 1, blend }: FlickerLayer,
  salt: number,
): Painter {
  const ramp = createRamp(colors);
  const isMultiplying = blend === 'multiply';
  return ({ pixels, noiseSeed }, timeMs) => {
    const noiseOffset = noiseSeed + getNoiseOffset(timeMs, cycleMs, salt);
    for (let index = 0; index < pixels.length; index++) {
      const color = ramp[(NOISE[(noiseOffset + index / groupSize) & NOISE_MASK] * RAMP_SIZE) | 0];
      pixels[index] = isMultiplying ? multiplyColors(pixels[index], color) : color;
    }
  };
}
