import type { LedRange } from './layout';

export function formatRange({ first, last }: LedRange): string {
  return first === last ? `${first}` : `${first}–${last}`;
}

/** Returns "LED 7" or "LEDs 7–12". */
export function describeRange(range: LedRange): string {
  return `${range.first === range.last ? 'LED' : 'LEDs'} ${formatRange(range)}`;
}
