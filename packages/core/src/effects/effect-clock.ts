import { getEffectDefinition } from './catalogue';
import type { EffectSelection } from './effect';

/**
 * Returns a function that maps the current time to the `timeMs` to render `selection` at. An effect's
 * phase is `timeMs * speed`, so without the offset kept here every step of the speed slider would be a jump.
 */
export function createEffectClock() {
  let offsetMs = 0;
  let lastSpeed: number | null = null;

  return function getEffectTime(nowMs: number, { effectId, speed }: EffectSelection): number {
    offsetMs = ((nowMs + offsetMs) * (lastSpeed ?? speed)) / speed - nowMs;
    lastSpeed = speed;
    // For these the offset would itself be a jump, and live effects compare `timeMs` with their input's time.
    return getEffectDefinition(effectId).ignoresSpeed ? nowMs : nowMs + offsetMs;
  };
}
