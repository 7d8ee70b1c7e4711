import { convertSpeed, getDefaultUnits } from '@seamlight/core';
import { expect, it } from 'vitest';

it.each([
  [8, 'metric', 29],
  [8, 'imperial', 18],
  [0, 'metric', 0],
] as const)('converts %d m/s in %s units to %i', (speedMps, units, expected) => {
  expect(convertSpeed(speedMps, units)).toBe(expected);
});

it.each([
  ['US', 'imperial'],
  ['GB', 'imperial'],
  ['DE', 'metric'],
  [null, 'metric'],
])('defaults region %s to %s units', (regionCode, expected) => {
  expect(getDefaultUnits(regionCode)).toBe(expected);
});
