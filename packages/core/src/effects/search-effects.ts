import type { Effect } from './effect';

/** Combining accents, white space, ASCII punctuation, and typographic dashes and quotes. */
const IGNORED_CHARACTERS = /[\u0300-\u036f\s!-/:-@[-`{-~\u2010-\u2027]/g;

function normalizeText(text: string): string {
  return text.toLowerCase().normalize('NFD').replace(IGNORED_CHARACTERS, '');
}

/** Returns the effects whose name or one of whose search terms contains `query`, in their given order. */
export function searchEffects(effects: readonly Effect[], query: string): Effect[] {
  const normalizedQuery = normalizeText(query);
  return effects.filter(({ name, searchTerms }) =>
    [name, ...searchTerms].some((text) => normalizeText(text).includes(normalizedQuery)),
  );
}
