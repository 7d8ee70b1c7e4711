import { getNextPlaylistStep, type Favourite } from '@seamlight/core';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createFavourites } from '../../../dev/sample-records';

const [A, B, C, MUSIC] = createFavourites([
  ['A', 'theme.fire'],
  ['B', 'theme.ocean'],
  ['C', 'theme.aurora'],
  ['Music', 'live.music'],
]);

const pickFirst = () => 0;

/** Returns the names played, one step for each of `picks`. A pick wraps around the candidates. */
function playSteps(favourites: Favourite[], picks: number[]): (string | undefined)[] {
  let playedIds: string[] = [];
  return picks.map((pick) => {
    const step = getNextPlaylistStep(favourites, playedIds, (candidateCount) => pick % candidateCount);
    playedIds = step?.playedIds ?? [];
    return step?.favourite.name;
  });
}

function playInOrder(favourites: Favourite[], stepCount: number): string {
  return playSteps(favourites, Array(stepCount).fill(0)).join('');
}

describe('getNextPlaylistStep', () => {
  const picksArbitrary = fc.array(fc.nat(), { minLength: 9, maxLength: 9 });

  it('plays in order and starts again', () => {
    expect(playInOrder([A, B, C], 7)).toBe('ABCABCA');
  });

  it('repeats a single favourite', () => {
    expect(playInOrder([A], 3)).toBe('AAA');
  });

  it('skips Live modes', () => {
    expect(playInOrder([A, MUSIC, B], 4)).toBe('ABAB');
  });

  it('has no step without a playable favourite', () => {
    expect(getNextPlaylistStep([MUSIC], [], pickFirst)).toBeNull();
  });

  it('continues after the current favourite is deleted', () => {
    expect(getNextPlaylistStep([A, C], [A.id, B.id], pickFirst)?.favourite).toBe(C);
  });

  it('plays each favourite once a round when shuffled', () => {
    fc.assert(
      fc.property(picksArbitrary, (picks) => {
        const names = playSteps([A, B, C], picks);
        const rounds = [0, 3, 6].map((start) => names.slice(start, start + 3).sort());
        expect(rounds).toEqual(Array(3).fill(['A', 'B', 'C']));
      }),
    );
  });

  it('never plays a favourite twice in a row when shuffled', () => {
    fc.assert(
      fc.property(picksArbitrary, (picks) => {
        expect(playSteps([A, B, C], picks).join('')).not.toMatch(/(.)\1/);
      }),
    );
  });
});
