import { createFavourite, isSameSelection, sortFavourites } from '@seamlight/core';
import { describe, expect, it } from 'vitest';

const NOW = new Date('2027-06-01T12:00:00.000Z');
const SELECTION = { effectId: 'basic.comet', colorHex: '#00FF88', brightness: 60, speed: 40 };

describe('favourites', () => {
  it('holds the selection under a trimmed name', () => {
    expect(createFavourite(' Green comet ', SELECTION, NOW)).toEqual({
      ...SELECTION,
      id: expect.any(String),
      name: 'Green comet',
      createdAt: NOW.toISOString(),
    });
  });

  it('gives two favourites of one name different ids', () => {
    expect(createFavourite('A', SELECTION, NOW).id).not.toBe(createFavourite('A', SELECTION, NOW).id);
  });

  it('throws for an invalid name', () => {
    expect(() => createFavourite(' ', SELECTION, NOW)).toThrow('Enter a name.');
  });

  it('sorts the oldest first', () => {
    const older = createFavourite('B', SELECTION, new Date(0));
    const newer = createFavourite('A', SELECTION, NOW);
    expect(sortFavourites([newer, older])).toEqual([older, newer]);
  });

  it('matches the selection that it was saved from', () => {
    expect(isSameSelection(createFavourite('A', SELECTION, NOW), SELECTION)).toBe(true);
  });

  it.each([{ effectId: 'basic.solid' }, { colorHex: null }, { brightness: 61 }, { speed: 41 }])(
    'does not match a selection with %j',
    (changes) => {
      expect(isSameSelection(SELECTION, { ...SELECTION, ...changes })).toBe(false);
    },
  );
});
