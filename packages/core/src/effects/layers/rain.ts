import { addColors, parseColor, parseColors, type HexColor } from '../color';
import { wrapValue } from '../math';
import { getNoiseOffset, NOISE, NOISE_MASK } from '../noise';
import { getAxis, type Painter } from '../span';

const HEAD_CYCLE_MS = 167;
/** Separates a group's phase from its velocity in `NOISE`. */
const PHASE_NOISE_OFFSET = 2048;

/**
 * Drops that fall from the shoulder to the hem and the cuff. Each group of LEDs has its own velocity and
 * phase, so drops appear as short streaks. Distances are in parts.
 */
export type RainLayer = {
  type: 'rain';
  /** Each LED of a head takes one of these at random. */
  headColors: readonly HexColor[];
  headLength: number;
  tail?: { color: HexColor; length: number };
  groupSize: number;
  velocityRange: readonly [min: number, max: number];
  /** The distance that a drop falls before it starts again. */
  pathLength: number;
};

export function createRainPainter(layer: RainLayer, salt: number): Painter {
  const { headLength, tail, groupSize, velocityRange, pathLength } = layer;
  const [minVelocity, maxVelocity] = velocityRange;
  const headColors = parseColors(layer.headColors);
  const tailColor = parseColor(tail?.color ?? '#000000');
  const tailLength = tail?.length ?? 0;
  return (span, timeMs) => {
    const { pixels, noiseSeed } = span;
    const { origin, step } = getAxis(span, 'part');
    const headNoiseOffset = noiseSeed + getNoiseOffset(timeMs, HEAD_CYCLE_MS, salt);
    for (let groupStart = 0; groupStart < pixels.length; groupStart += groupSize) {
      const noiseIndex = noiseSeed + groupStart;
      const velocity = minVelocity + (maxVelocity - minVelocity) * NOISE[noiseIndex & NOISE_MASK];
      const phase = NOISE[(noiseIndex + PHASE_NOISE_OFFSET) & NOISE_MASK];
      const dropDepth = wrapValue(phase * pathLength + (velocity * timeMs) / 1000, pathLength);
      const groupEnd = Math.min(groupStart + groupSize, pixels.length);
      for (let index = groupStart; index < groupEnd; index++) {
        const distanceBehind = dropDepth - Math.abs(origin + index * step - 1);
        if (distanceBehind < 0) continue;
        if (distanceBehind < headLength) {
          pixels[index] = headColors[(NOISE[(headNoiseOffset + index) & NOISE_MASK] * headColors.length) | 0];
        } else if (distanceBehind < tailLength) {
          const closeness = 1 - distanceBehind / tailLength;
          pixels[index] = addColors(pixels[index], tailColor, closeness * closeness);
        }
      }
    }
  };
}
