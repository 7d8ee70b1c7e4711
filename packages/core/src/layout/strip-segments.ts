import type { LedRange, Wiring } from './layout';

export type StripSegment =
  | { kind: 'zone'; range: LedRange; zoneIndex: number }
  /** `overflow` lies past `totalLeds`. */
  | { kind: 'gap' | 'overlap' | 'overflow'; range: LedRange };

/** Divides the strip, and any zone past its end, into ranges of LEDs that belong to the same zones. */
export function getStripSegments({ totalLeds, zones }: Wiring): StripSegment[] {
  const zoneBoundaries = zones
    .filter(({ count }) => count > 0)
    .flatMap(({ start, count }) => [start, start + count]);
  const boundaries = [...new Set([0, totalLeds, ...zoneBoundaries])].sort((first, second) => first - second);
  return boundaries.slice(1).map((end, index): StripSegment => {
    const range = { first: boundaries[index], last: end - 1 };
    if (range.first >= totalLeds) return { kind: 'overflow', range };
    const owners = zones.filter(({ start, count }) => start <= range.first && end <= start + count);
    if (owners.length === 1) return { kind: 'zone', range, zoneIndex: zones.indexOf(owners[0]) };
    return { kind: owners.length === 0 ? 'gap' : 'overlap', range };
  });
}
