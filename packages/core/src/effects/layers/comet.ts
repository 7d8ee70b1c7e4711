import { parseColor, type HexColor } from '../color';
import { wrapValue } from '../math';
import type { Painter } from '../span';
import { addGlow } from './glow';

const CUFF_POSITION = 2;

/** A moving point with a fading tail, added to the layers beneath. Distances are in parts. */
export type CometLayer = {
  type: 'comet';
  color: HexColor;
  /** Positive enters at the hem, and negative at the cuff. */
  velocity: number;
  periodMs: number;
  /** The distance already traveled at time 0. */
  offset?: number;
  tailLength: number;
  /** The exponent of the fade: 0 is no fade, and 1 is linear. */
  falloff: number;
};

export function createCometPainter(layer: CometLayer): Painter {
  const { velocity, periodMs, offset = 0, tailLength, falloff } = layer;
  const color = parseColor(layer.color);
  const partsPerMs = Math.abs(velocity) / 1000;
  return (span, timeMs) => {
    const distance = wrapValue(offset + partsPerMs * timeMs, partsPerMs * periodMs);
    const placement =
      velocity > 0
        ? { center: distance, hemwardLength: tailLength, cuffwardLength: 0 }
        : { center: CUFF_POSITION - distance, hemwardLength: 0, cuffwardLength: tailLength };
    addGlow(span, { color, falloff, ...placement });
  };
}
