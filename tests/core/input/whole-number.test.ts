import { parseWholeNumber } from '@seamlight/core';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

const LIMITS = { min: 1, max: 1500 };

describe('parseWholeNumber', () => {
  it.each([
    ['1', 1],
    ['1500', 1500],
    [' 60\n', 60],
    ['007', 7],
    ['+60', 60],
    ['1,200', 1200],
    ['1 200', 1200],
    ['1\u202f200', 1200],
    ['１２０', 120],
    ['١٢٠', 120],
    ['۱۲۹', 129],
  ])('reads %j as %i', (text, value) => {
    expect(parseWholeNumber(text, LIMITS)).toEqual({ value });
  });

  it.each(['', '  '])('asks for a number when given %j', (text) => {
    expect(parseWholeNumber(text, LIMITS)).toEqual({ error: 'Enter a number.' });
  });

  it.each(['1.5', '1,5', '.5', '-2.5', '1.200', '0,500'])('rejects the fraction %j', (text) => {
    expect(parseWholeNumber(text, LIMITS)).toEqual({ error: 'Use a whole number.' });
  });

  it.each(['abc', '60 LEDs', '0-59', '1e3', '0x10', 'Infinity', '6 0', '-', '10²'])(
    'rejects the text %j',
    (text) => {
      expect(parseWholeNumber(text, LIMITS)).toEqual({ error: 'Use digits only.' });
    },
  );

  it.each(['0', '-1'])('names the minimum for %j', (text) => {
    expect(parseWholeNumber(text, LIMITS)).toEqual({ error: 'Use 1 or more.' });
  });

  it.each(['1501', '1,000,000'])('names the maximum for %j', (text) => {
    expect(parseWholeNumber(text, LIMITS)).toEqual({ error: 'Use 1500 or less.' });
  });

  it('names the maximum for more digits than a number can hold', () => {
    expect(parseWholeNumber('9'.repeat(100_000), LIMITS)).toEqual({ error: 'Use 1500 or less.' });
  });

  it('never returns negative zero', () => {
    expect(parseWholeNumber('-0', { min: 0, max: 9 })).toEqual({ error: 'Use 0 or more.' });
  });

  it('returns an error or an integer within the limits for any text', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(...'0123456789+-., e'), maxLength: 6 });
    fc.assert(
      fc.property(textArbitrary, (text) => {
        const { value, error } = parseWholeNumber(text, LIMITS);
        const isValid = value !== undefined && Number.isInteger(value) && value >= 1 && value <= 1500;
        expect(isValid).toBe(error === undefined);
      }),
    );
  });
});
