/** Returns `value` modulo `period`, which is non-negative for a negative `value` too. */
export function wrapValue(value: number, period: number): number {
  return ((value % period) + period) % period;
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}
