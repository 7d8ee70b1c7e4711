import { countLitLeds, describeDirection, getUnlitSides, SAMPLE_LAYOUT } from '@seamlight/core';
import { describe, expect, it } from 'vitest';
import { createZone } from './zones';

const DARK_RIGHT_WIRING = {
  totalLeds: 100,
  zones: [createZone('A', 0, 29), createZone('B', 30, 49, { part: 'rightSleeve', lit: false })],
};

describe('layout summary', () => {
  it('counts neither Dark nor unused LEDs as lit', () => {
    expect(countLitLeds(DARK_RIGHT_WIRING)).toBe(30);
  });

  it('reports a side that has only Dark zones', () => {
    expect(getUnlitSides(DARK_RIGHT_WIRING)).toEqual(['right']);
  });

  it('reports no side when both are lit', () => {
    expect(getUnlitSides(SAMPLE_LAYOUT)).toEqual([]);
  });

  it.each([
    ['leftSleeve', 'Shoulder to cuff', 'Cuff to shoulder'],
    ['rightFront', 'Shoulder to hem', 'Hem to shoulder'],
    ['collar', 'Left to right', 'Right to left'],
  ] as const)('names both directions of %s', (part, forward, backward) => {
    expect([false, true].map((reversed) => describeDirection({ part, reversed }))).toEqual([
      forward,
      backward,
    ]);
  });
});
