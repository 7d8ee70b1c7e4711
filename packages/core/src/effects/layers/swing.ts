import { parseColor, type HexColor } from '../color';
import type { Painter } from '../span';
import { addGlow } from './glow';

const FALLOFF = 1.5;

/** A spot that swings sinusoidally from the shoulder to the cuff and the hem. `radius` is in parts. */
export type SwingLayer = { type: 'swing'; color: HexColor; radius: number; periodMs: number };

export function createSwingPainter({ color: hexColor, radius, periodMs }: SwingLayer): Painter {
  const color = parseColor(hexColor);
  return (span, timeMs) => {
    const center = 1 + Math.sin((2 * Math.PI * timeMs) / periodMs);
    addGlow(span, { color, center, hemwardLength: radius, cuffwardLength: radius, falloff: FALLOFF });
  };
}
