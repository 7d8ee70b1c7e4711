import {
  COLOR_ORDERS,
  MAX_LED_COUNT,
  MAX_ZONE_COUNT,
  PARTS,
  STRIP_TYPES,
  type Layout,
} from '@seamlight/core';
import * as fc from 'fast-check';

function createLayoutArbitrary(maxZoneCount: number): fc.Arbitrary<Layout> {
  const maxGap = 5;
  const maxCount = Math.floor((MAX_LED_COUNT - maxGap) / maxZoneCount) - maxGap;
  const gap = fc.oneof(fc.constant(0), fc.integer({ min: 0, max: maxGap }));
  const zoneShape = fc.record({
    gap,
    count: fc.integer({ min: 1, max: maxCount }),
    part: fc.constantFrom(...PARTS),
    reversed: fc.boolean(),
    lit: fc.boolean(),
  });
  return fc
    .record({
      shapes: fc.array(zoneShape, { minLength: 1, maxLength: maxZoneCount, size: 'max' }),
      unusedCount: gap,
      stripType: fc.constantFrom(...STRIP_TYPES),
      colorOrder: fc.constantFrom(...COLOR_ORDERS),
      isListedBackwards: fc.boolean(),
    })
    .map(({ shapes, unusedCount, stripType, colorOrder, isListedBackwards }) => {
      let nextIndex = 0;
      const zones = shapes.map(({ gap, count, part, reversed, lit }, index) => {
        const start = nextIndex + gap;
        nextIndex = start + count;
        return {
          id: `zone-${index}`,
          name: `Zone ${index}`,
          part,
          start,
          count,
          reversed,
          lit: lit || index === 0,
        };
      });
      return {
        id: 'layout',
        name: 'Generated',
        stripType,
        colorOrder,
        totalLeds: nextIndex + unusedCount,
        zones: isListedBackwards ? zones.reverse() : zones,
        isActive: true,
        updatedAt: '2027-01-01T00:00:00.000Z',
      };
    });
}

/** Any valid layout: a few long zones or many short ones, with gaps, Dark zones and an unused tail. */
export const validLayoutArbitrary = fc.oneof(createLayoutArbitrary(6), createLayoutArbitrary(MAX_ZONE_COUNT));
