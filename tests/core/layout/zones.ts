import type { Zone } from '@seamlight/core';

/** Returns a lit zone on the left sleeve, whose id is its `name`. `first` and `last` are inclusive. */
export function createZone(name: string, first: number, last: number, changes: Partial<Zone> = {}): Zone {
  const count = last - first + 1;
  return { id: name, name, part: 'leftSleeve', start: first, count, reversed: false, lit: true, ...changes };
}
