import { findWiringErrors, layoutSchema, SAMPLE_LAYOUT, type Zone } from '@seamlight/core';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { validLayoutArbitrary } from '../support/arbitraries';
import { createZone } from './zones';

function getMessages(zones: Zone[]): string[] {
  return findWiringErrors({ totalLeds: 120, zones }).map(({ message }) => message);
}

function createSingleLedZones(zoneCount: number): Zone[] {
  return Array.from({ length: zoneCount }, (_, index) => createZone(`Zone ${index}`, index, index));
}

describe('findWiringErrors', () => {
  it('accepts adjacent zones that end on the last LED', () => {
    expect(getMessages([createZone('A', 0, 59), createZone('B', 60, 119)])).toEqual([]);
  });

  it('names both zones and the LEDs of an overlap, in strip order', () => {
    const zones = [createZone('B', 50, 99), createZone('A', 0, 59)];
    expect(findWiringErrors({ totalLeds: 120, zones })).toEqual([
      { message: 'A and B overlap at LEDs 50–59.', zoneIds: ['A', 'B'] },
    ]);
  });

  it('names a single shared LED in the singular', () => {
    expect(getMessages([createZone('A', 0, 60), createZone('B', 60, 119)])).toEqual([
      'A and B overlap at LED 60.',
    ]);
  });

  it('reports every zone inside a longer one', () => {
    expect(getMessages([createZone('A', 0, 99), createZone('B', 10, 19), createZone('C', 30, 39)])).toEqual([
      'A and B overlap at LEDs 10–19.',
      'A and C overlap at LEDs 30–39.',
    ]);
  });

  it('reports an overlap with a Dark zone', () => {
    const zones = [createZone('A', 0, 9), createZone('B', 5, 9, { lit: false })];
    expect(getMessages(zones)).toEqual(['A and B overlap at LEDs 5–9.']);
  });

  it('reports a zone that ends one LED past the strip', () => {
    expect(findWiringErrors({ totalLeds: 120, zones: [createZone('A', 60, 120)] })).toEqual([
      { message: 'A ends at LED 120, but the strip ends at LED 119.', zoneIds: ['A'] },
    ]);
  });

  it('requires a zone', () => {
    expect(getMessages([])).toEqual(['Add at least one zone.']);
  });

  it('requires a lit zone', () => {
    expect(getMessages([createZone('A', 0, 9, { lit: false })])).toEqual(['At least one zone must be lit.']);
  });

  it('allows at most 32 zones', () => {
    expect(getMessages(createSingleLedZones(32))).toEqual([]);
    expect(getMessages(createSingleLedZones(33))).toEqual(['Use 32 zones or fewer.']);
  });

  it('reports an overlap exactly when two zones share an LED', () => {
    const zoneArbitrary = fc
      .tuple(fc.nat(99), fc.nat(20))
      .map(([first, span]) => createZone('Z', first, first + span));
    fc.assert(
      fc.property(fc.array(zoneArbitrary, { minLength: 1, maxLength: 5 }), (zones) => {
        const indices = zones.flatMap(({ start, count }) =>
          Array.from({ length: count }, (_, offset) => start + offset),
        );
        expect(getMessages(zones).length > 0).toBe(new Set(indices).size < indices.length);
      }),
    );
  });
});

describe('layoutSchema', () => {
  it('accepts the sample jacket and any valid layout unchanged', () => {
    fc.assert(
      fc.property(validLayoutArbitrary, (layout) => {
        expect(layoutSchema.parse(layout)).toEqual(layout);
      }),
      { examples: [[SAMPLE_LAYOUT]] },
    );
  });

  it.each([
    ['1501 LEDs', { totalLeds: 1501 }],
    ['a fractional total', { totalLeds: 120.5 }],
    ['an empty name', { name: ' ' }],
    ['an unknown strip type', { stripType: 'SK6812' }],
    ['an unknown colour order', { colorOrder: 'BGR' }],
    ['an invalid date', { updatedAt: 'yesterday' }],
    ['a negative start', { zones: [createZone('A', -1, 9)] }],
    ['a zone of 0 LEDs', { zones: [createZone('A', 0, 9, { count: 0 })] }],
    ['an unknown part', { zones: [{ ...createZone('A', 0, 9), part: 'hood' }] }],
    ['a wiring error', { zones: [createZone('A', 0, 120)] }],
  ])('rejects %s', (_, changes) => {
    expect(layoutSchema.safeParse({ ...SAMPLE_LAYOUT, ...changes }).success).toBe(false);
  });
});
