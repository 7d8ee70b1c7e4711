import { parseColors } from '../color';
import { wrapValue } from '../math';
import { getRandom } from '../noise';
import type { Painter } from '../span';
import { getTrack, type Path } from './path';
import { drawSprite, type SpriteColors } from './sprite';

const RANDOM_STEP_MS = 40;

/** A sprite that shows for the first `onMs` of every `periodMs`, at a new position each time. */
export type HopLayer = Path & {
  type: 'hop';
  colors: SpriteColors;
  onMs: number;
  periodMs: number;
  /** LEDs toward the cuff per period. `random` moves every `RANDOM_STEP_MS` instead. */
  step: number | 'random';
};

export function createHopPainter(layer: HopLayer, salt: number): Painter {
  const { onMs, periodMs, step } = layer;
  const colors = parseColors(layer.colors);
  return (span, timeMs) => {
    if (wrapValue(timeMs, periodMs) >= onMs) return;
    const track = getTrack(layer, span);
    const distance =
      step === 'random'
        ? getRandom(Math.floor(timeMs / RANDOM_STEP_MS), salt) * track.lapLength
        : Math.floor(timeMs / periodMs) * step;
    drawSprite(span, track, distance, colors);
  };
}
