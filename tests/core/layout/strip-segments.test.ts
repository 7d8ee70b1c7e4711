import { formatRange, getStripSegments, type Zone } from '@seamlight/core';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { validLayoutArbitrary } from '../support/arbitraries';
import { createZone } from './zones';

function describeSegments(zones: Zone[]): string[] {
  return getStripSegments({ totalLeds: 100, zones }).map((segment) => {
    const label = segment.kind === 'zone' ? zones[segment.zoneIndex].name : segment.kind;
    return `${label} ${formatRange(segment.range)}`;
  });
}

describe('getStripSegments', () => {
  it('shows a strip without zones as one gap', () => {
    expect(describeSegments([])).toEqual(['gap 0–99']);
  });

  it('lists zones in strip order with the gaps around them', () => {
    expect(describeSegments([createZone('B', 50, 89), createZone('A', 10, 48)])).toEqual([
      'gap 0–9',
      'A 10–48',
      'gap 49',
      'B 50–89',
      'gap 90–99',
    ]);
  });

  it('marks the LEDs that two zones share', () => {
    expect(describeSegments([createZone('A', 0, 59), createZone('B', 50, 99)])).toEqual([
      'A 0–49',
      'overlap 50–59',
      'B 60–99',
    ]);
  });

  it('marks the LEDs past the end of the strip', () => {
    expect(describeSegments([createZone('A', 0, 109)])).toEqual(['A 0–99', 'overflow 100–109']);
  });

  it.each([50, 500])('ignores a zone at LED %i whose count is invalid', (start) => {
    expect(describeSegments([createZone('A', start, start, { count: 0 })])).toEqual(['gap 0–99']);
  });

  it('covers every LED of any valid layout once', () => {
    fc.assert(
      fc.property(validLayoutArbitrary, (layout) => {
        const ranges = getStripSegments(layout).map(({ range }) => range);
        expect([...ranges.map(({ first }) => first), layout.totalLeds]).toEqual([
          0,
          ...ranges.map(({ last }) => last + 1),
        ]);
      }),
    );
  });
});
