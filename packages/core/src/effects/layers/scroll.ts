import { wrapValue } from '../math';
import type { Unit } from '../span';

/** The motion of a repeating pattern. Distances are in `unit`, which defaults to `led`. */
export type Scroll = {
  unit?: Unit;
  /** Distance per second. Positive is toward the cuff. */
  velocity?: number;
  /** The displacement at time 0. */
  offset?: number;
  /** A sinusoidal displacement that is added to the travel. */
  sway?: { amplitude: number; periodMs: number };
  /** The motion starts again from time 0 after this interval. */
  restartMs?: number;
};

export function getScrollDisplacement(
  { velocity = 0, offset = 0, sway, restartMs }: Scroll,
  timeMs: number,
): number {
  const elapsedMs = restartMs === undefined ? timeMs : wrapValue(timeMs, restartMs);
  const swayOffset = sway ? sway.amplitude * Math.sin((2 * Math.PI * elapsedMs) / sway.periodMs) : 0;
  return offset + (velocity * elapsedMs) / 1000 + swayOffset;
}
