import { getEffectsInCategory, getSectionLetter, searchEffects, type Effect } from '@seamlight/core';

const ARCADE_GROUPS = [
  { name: 'Consoles', effects: getEffectsInCategory('arcade-console') },
  { name: 'Games', effects: getEffectsInCategory('arcade-game') },
];

export const ARCADE_EFFECT_COUNT = ARCADE_GROUPS.flatMap(({ effects }) => effects).length;

export type SectionItem = {
  type: 'section';
  id: string;
  groupName: string;
  groupSize: number;
  letter: string;
  isFirstInGroup: boolean;
};

export type ArcadeItem = SectionItem | { type: 'effect'; id: string; effect: Effect };

/** Returns the effects that match `query`, with a section before each new letter. */
export function getArcadeItems(query: string): ArcadeItem[] {
  return ARCADE_GROUPS.flatMap(({ name, effects }) => {
    const matches = searchEffects(effects, query);
    return matches.flatMap((effect, index): ArcadeItem[] => {
      const item = { type: 'effect', id: effect.id, effect } as const;
      const letter = getSectionLetter(effect);
      if (index > 0 && getSectionLetter(matches[index - 1]) === letter) return [item];
      const section = { groupName: name, groupSize: matches.length, letter, isFirstInGroup: index === 0 };
      return [{ type: 'section', id: `${name}-${letter}`, ...section }, item];
    });
  });
}
