import { EFFECTS, getEffectsInCategory, searchEffects } from '@seamlight/core';
import { describe, expect, it } from 'vitest';

function searchNames(query: string): string[] {
  return searchEffects(EFFECTS, query).map(({ name }) => name);
}

describe('searchEffects', () => {
  it.each([
    ['case', 'dREAMcast'],
    ['accents', 'Dréamcäst'],
    ['spaces', ' dream cast '],
    ['punctuation', 'dream-cast’!'],
  ])('ignores %s in the query', (_, query) => {
    expect(searchNames(query)).toEqual(['Dreamcast']);
  });

  it('ignores punctuation in the name', () => {
    expect(searchNames('sg1000')).toEqual(['SG-1000']);
  });

  it('matches search terms', () => {
    expect(searchNames('pacman')).toEqual(['Yellow Dot Eater', 'Pink Dot Eater']);
  });

  it('matches the American spelling of a British name', () => {
    expect(searchNames('center defense')).toEqual(['Centre Defence']);
  });

  it('keeps the given order', () => {
    const consoles = getEffectsInCategory('arcade-console').reverse();
    expect(searchEffects(consoles, 'wii').map(({ name }) => name)).toEqual(['Wii U', 'Wii']);
  });

  it.each(['', '   '])('returns every effect for the blank query "%s"', (query) => {
    expect(searchEffects(EFFECTS, query)).toEqual(EFFECTS);
  });

  it.each(['zzzz', '任天堂', '🎮'])('returns nothing for "%s"', (query) => {
    expect(searchNames(query)).toEqual([]);
  });
});
