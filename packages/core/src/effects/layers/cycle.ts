import { createCyclicRamp, RAMP_SIZE, type Easing, type HexColor } from '../color';
import { wrapValue } from '../math';
import type { Painter } from '../span';

/** One color on every LED, which blends through `colors` once per `periodMs`. */
export type CycleLayer = { type: 'cycle'; colors: readonly HexColor[]; periodMs: number; easing?: Easing };

export function createCyclePainter({ colors, periodMs, easing }: CycleLayer): Painter {
  const ramp = createCyclicRamp(colors, easing);
  return ({ pixels }, timeMs) => {
    pixels.fill(ramp[Math.floor(wrapValue(timeMs / periodMs, 1) * RAMP_SIZE)]);
  };
}
