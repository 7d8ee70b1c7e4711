import { getEffect } from '../effects';
import type { Favourite } from './favourite';

export type PlaylistStep = {
  favourite: Favourite;
  /** The favourites played in this round, `favourite` last. */
  playedIds: string[];
};

/** Live modes are left out: they need a permission or a sensor, which a timer must not ask for. */
export function getPlayableFavourites(favourites: Favourite[]): Favourite[] {
  return favourites.filter(({ effectId }) => getEffect(effectId).category !== 'live');
}

/**
 * Plays each favourite once a round, and never the same one twice in a row unless it is the only one.
 * `pickIndex` chooses among the candidates: always 0 plays them in order.
 */
export function getNextPlaylistStep(
  favourites: Favourite[],
  playedIds: string[],
  pickIndex: (candidateCount: number) => number,
): PlaylistStep | null {
  const playable = getPlayableFavourites(favourites);
  if (playable.length === 0) return null;

  const played = new Set(playedIds);
  const remaining = playable.filter(({ id }) => !played.has(id));
  if (remaining.length > 0) {
    const favourite = remaining[pickIndex(remaining.length)];
    return { favourite, playedIds: [...playedIds, favourite.id] };
  }

  const candidates = playable.filter(({ id }) => playable.length === 1 || id !== playedIds.at(-1));
  const favourite = candidates[pickIndex(candidates.length)];
  return { favourite, playedIds: [favourite.id] };
}
