import {
  describeMotion,
  EFFECTS,
  getEffect,
  getEffectsInCategory,
  getLedlinkEffectNumber,
  getSectionLetter,
  isEffectId,
  type EffectCategory,
} from '@seamlight/core';
import { describe, expect, it } from 'vitest';
import { getLevel } from './frames';

function getNames(category: EffectCategory): string[] {
  return getEffectsInCategory(category).map(({ name }) => name);
}

describe('the catalogue', () => {
  it.each([
    ['arcade-console', 45],
    ['arcade-game', 44],
    ['theme', 9],
    ['holiday', 12],
    ['basic', 4],
    ['bike', 2],
    ['live', 3],
  ] as const)('has the %s category with %i effects', (category, expectedCount) => {
    expect(getEffectsInCategory(category)).toHaveLength(expectedCount);
  });

  it('assigns each LEDLINK number from 1 to 119 to one effect', () => {
    const numbers = EFFECTS.map(({ id }) => getLedlinkEffectNumber(id)).sort(
      (first, second) => first - second,
    );
    expect(numbers).toEqual(Array.from({ length: 119 }, (_, index) => index + 1));
  });

  it('has no two effects with the same name', () => {
    expect(new Set(EFFECTS.map(({ name }) => name)).size).toBe(EFFECTS.length);
  });

  it('lets the four basic effects, and no others, take a color', () => {
    const names = EFFECTS.filter(({ takesColor }) => takesColor).map(({ name }) => name);
    expect(names).toEqual(['Solid', 'Breathe', 'Sparkle', 'Comet']);
  });

  it('has an empty palette exactly for the effects that take a color', () => {
    expect(EFFECTS.filter(({ paletteHex }) => paletteHex.length === 0)).toEqual(
      getEffectsInCategory('basic'),
    );
  });

  it('starts every palette with a bright color', () => {
    const dimEffects = EFFECTS.filter(
      ({ paletteHex }) => paletteHex.length > 0 && getLevel(paletteHex[0]) < 120,
    );
    expect(dimEffects).toEqual([]);
  });
});

describe('lookup by id', () => {
  it('returns the effect', () => {
    expect(getEffect('theme.aurora')).toMatchObject({
      name: 'Aurora',
      category: 'theme',
      pattern: 'gradientScroll',
    });
  });

  it('throws for an unknown id', () => {
    expect(() => getEffect('theme.unknown')).toThrow('"theme.unknown" is not in the catalogue');
  });

  it.each([
    ['theme.aurora', true],
    ['theme.unknown', false],
    ['constructor', false],
  ])('isEffectId(%s) is %s', (id, expected) => {
    expect(isEffectId(id)).toBe(expected);
  });
});

describe('list order', () => {
  it.each(['arcade-console', 'arcade-game'] as const)('sorts %s in natural A-Z order', (category) => {
    const { compare } = new Intl.Collator('en', { numeric: true });
    expect(getNames(category)).toEqual(getNames(category).sort(compare));
  });

  it('puts names that start with a digit first, by numeric value', () => {
    expect(getNames('arcade-console').slice(0, 4)).toEqual(['3DO', '3DS', '32X', 'Amiga CD32']);
  });

  it('keeps holidays in catalogue order', () => {
    expect(getNames('holiday').slice(0, 3)).toEqual(['Christmas', 'Candy Cane', 'Winter']);
  });

  it.each([
    ['console.32x', '#'],
    ['console.nes', 'N'],
  ])('puts %s in section %s', (id, expectedLetter) => {
    expect(getSectionLetter(getEffect(id))).toBe(expectedLetter);
  });
});

describe('describeMotion', () => {
  it('describes the motion family by default', () => {
    expect(describeMotion(getEffect('console.nes'))).toBe('Marching blocks');
  });

  it("prefers an effect's own label", () => {
    expect(describeMotion(getEffect('holiday.winter'))).toBe('Falling snow');
  });

  it('uses two or three words for every effect', () => {
    expect(new Set(EFFECTS.map((effect) => describeMotion(effect).split(' ').length))).toEqual(
      new Set([2, 3]),
    );
  });
});
