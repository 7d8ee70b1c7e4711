import { getTestStep } from '@seamlight/core';
import { describe, expect, it } from 'vitest';
import { createZone } from '../layout/zones';

const WIRING = {
  totalLeds: 40,
  zones: [createZone('Last', 20, 29), createZone('Dark', 10, 19, { lit: false }), createZone('First', 0, 9)],
};

describe('getTestStep', () => {
  it('holds All white with no next step', () => {
    expect(getTestStep('white', WIRING, 60_000)).toEqual({
      test: { pattern: 'white' },
      nextStepDelayMs: null,
    });
  });

  it.each([
    { elapsedMs: 0, first: 0, last: 9 },
    { elapsedMs: 1499, first: 0, last: 9 },
    { elapsedMs: 1500, first: 20, last: 29 },
    { elapsedMs: 3000, first: 0, last: 9 },
  ])(
    'cycles the lit zones in strip order: LEDs $first–$last at $elapsedMs ms',
    ({ elapsedMs, first, last }) => {
      expect(getTestStep('zones', WIRING, elapsedMs).test).toEqual({
        pattern: 'zones',
        range: { first, last },
      });
    },
  );

  it.each([
    { elapsedMs: 249, ledIndex: 0 },
    { elapsedMs: 250, ledIndex: 1 },
    { elapsedMs: 2500, ledIndex: 10 },
    { elapsedMs: 9750, ledIndex: 39 },
    { elapsedMs: 10_000, ledIndex: 0 },
  ])('chases along the whole strip: LED $ledIndex at $elapsedMs ms', ({ elapsedMs, ledIndex }) => {
    expect(getTestStep('chase', WIRING, elapsedMs).test).toEqual({
      pattern: 'chase',
      range: { first: ledIndex, last: ledIndex },
    });
  });

  it('shortens the next delay after a late timer, so that steps do not drift', () => {
    expect(getTestStep('chase', WIRING, 290).nextStepDelayMs).toBe(210);
  });
});
