import type { HexColor } from '../color';
import type { LiveSource } from '../live-input';
import type { Painter } from '../span';
import { createSparklePainter } from './sparkle';

/** A sparkle on `maxFraction` of the LEDs at full treble, and on none without treble. */
export type TrebleSparkleLayer = {
  type: 'trebleSparkle';
  color: HexColor;
  maxFraction: number;
  cycleMs: number;
};

export function createTrebleSparklePainter(
  { color, maxFraction, cycleMs }: TrebleSparkleLayer,
  salt: number,
  live: LiveSource,
): Painter {
  return (span, timeMs) => {
    const fraction = maxFraction * (live.getMusicState(timeMs)?.treble ?? 0);
    if (fraction === 0) return;
    createSparklePainter({ type: 'sparkle', color, fraction, cycleMs, blend: 'add' }, salt)(span, timeMs);
  };
}
