import type { Effect, EffectCategory, EffectSelection } from '../effect';
import type { Layer } from '../layers';
import { ACTION_GAMES } from './action-games';
import { BASICS } from './basics';
import { BIKE_EFFECTS } from './bike';
import { CONSOLES } from './consoles';
import type { EffectDefinition } from './effect-definition';
import { HOLIDAYS } from './holidays';
import { LIVE_EFFECTS } from './live';
import { MAZE_AND_DRIVING_GAMES } from './maze-and-driving-games';
import { SHOOTER_GAMES } from './shooter-games';
import { THEMES } from './themes';

/** Shown by an effect that takes a color when the selection has none. */
const FALLBACK_COLOR_HEX = '#FFFFFF';
const SORT_NUMBER_WIDTH = 4;

type CategorizedDefinition = EffectDefinition & { category: EffectCategory };

function assignCategory(
  category: EffectCategory,
  definitions: readonly EffectDefinition[],
): CategorizedDefinition[] {
  return definitions.map((definition) => ({ ...definition, category }));
}

function createEffect({
  id,
  category,
  name,
  paletteHex,
  pattern,
  searchTerms = [],
  layers,
}: CategorizedDefinition): Effect {
  const sortName = name.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(SORT_NUMBER_WIDTH, '0'));
  return {
    id,
    category,
    name,
    sortName,
    paletteHex,
    takesColor: typeof layers === 'function',
    pattern,
    searchTerms,
  };
}

const ENTRIES = [
  ...assignCategory('theme', THEMES),
  ...assignCategory('basic', BASICS),
  ...assignCategory('holiday', HOLIDAYS),
  ...assignCategory('bike', BIKE_EFFECTS),
  ...assignCategory('live', LIVE_EFFECTS),
  ...assignCategory('arcade-console', CONSOLES),
  ...assignCategory('arcade-game', [...MAZE_AND_DRIVING_GAMES, ...ACTION_GAMES, ...SHOOTER_GAMES]),
].map((definition) => ({ definition, effect: createEffect(definition) }));

const ENTRIES_BY_ID = new Map(ENTRIES.map((entry) => [entry.effect.id, entry]));

export const EFFECTS: readonly Effect[] = ENTRIES.map(({ effect }) => effect);

function getEntry(effectId: string) {
  const entry = ENTRIES_BY_ID.get(effectId);
  if (entry === undefined) throw new RangeError(`effectId "${effectId}" is not in the catalogue`);
  return entry;
}

export function isEffectId(effectId: string): boolean {
  return ENTRIES_BY_ID.has(effectId);
}

/** Throws a RangeError for an unknown `effectId`. */
export function getEffect(effectId: string): Effect {
  return getEntry(effectId).effect;
}

export function getEffectDefinition(effectId: string): CategorizedDefinition {
  return getEntry(effectId).definition;
}

export function getLedlinkEffectNumber(effectId: string): number {
  return getEffectDefinition(effectId).ledlinkNumber;
}

export function getEffectLayers({ effectId, colorHex }: EffectSelection): readonly Layer[] {
  const { layers } = getEffectDefinition(effectId);
  return typeof layers === 'function' ? layers(colorHex ?? FALLBACK_COLOR_HEX) : layers;
}
