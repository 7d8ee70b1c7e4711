import { parseColor, type HexColor } from '../color';
import type { Painter } from '../span';
import { getLapDistance, getTrack, type Path } from './path';

/**
 * Covers the LEDs that an edge has passed since its lap began: at the hem, or with `bounces` at the cuff.
 * A sprite with the same path and `velocity` is at the edge.
 */
export type WipeLayer = Path & { type: 'wipe'; color: HexColor; velocity: number };

export function createWipePainter(layer: WipeLayer): Painter {
  const color = parseColor(layer.color);
  return (span, timeMs) => {
    const track = getTrack(layer, span);
    const { firstPixelIndex, length, lapLength, bounces } = track;
    const lapDistance = getLapDistance(track, (layer.velocity * timeMs) / 1000);
    const from = bounces && lapDistance >= length ? lapLength - lapDistance : 0;
    const to = bounces ? length : Math.min(lapDistance, length);
    span.pixels.fill(color, Math.max(firstPixelIndex + from, 0), Math.max(firstPixelIndex + to, 0));
  };
}
