import { parseColor, type HexColor } from '../color';
import { wrapValue } from '../math';
import type { Painter } from '../span';
import { addGlow } from './glow';

const CUFF_POSITION = 2;

/** A moving point with a fading tail, added to the layers beneath. Distances are in parts. */
export type CometLayer = {
  type: 'comet';
  /** `falloff` is the exponent of the fade: 1 is linear. */
  tail: { color: HexColor; length: number; falloff: number };
  /** A solid segment ahead of the tail. */
  head?: { color: HexColor; length: number };
  /** Positive enters at the hem, and negative at the cuff. */
  velocity: number;
  periodMs: number;
  /** The distance already traveled at time 0. */
  offset?: number;
};

export function createCometPainter({ tail, head, velocity, periodMs, offset = 0 }: CometLayer): Painter {
  const partsPerMs = Math.abs(velocity) / 1000;
  const segments = [{ ...tail, color: parseColor(tail.color), lag: head?.length ?? 0 }];
  if (head) segments.push({ color: parseColor(head.color), length: head.length, falloff: 0, lag: 0 });
  return (span, timeMs) => {
    const distance = wrapValue(offset + partsPerMs * timeMs, partsPerMs * periodMs);
    for (const { color, length, falloff, lag } of segments) {
      const placement =
        velocity > 0
          ? { center: distance - lag, hemwardLength: length, cuffwardLength: 0 }
          : { center: CUFF_POSITION - distance + lag, hemwardLength: 0, cuffwardLength: length };
      addGlow(span, { color, falloff, ...placement });
    }
  };
}
