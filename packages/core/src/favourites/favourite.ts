import { nanoid } from 'nanoid/non-secure';
import { z } from 'zod';
import type { EffectSelection } from '../effects';
import { colorHexSchema, createNameSchema } from '../input';
import { effectIdSchema, percentSchema } from '../settings';

export const favouriteNameSchema = createNameSchema(30);

export const favouriteSchema = z.object({
  id: z.string(),
  name: favouriteNameSchema,
  effectId: effectIdSchema,
  colorHex: colorHexSchema.nullable(),
  brightness: percentSchema,
  speed: percentSchema,
  createdAt: z.iso.datetime(),
});

export type Favourite = z.infer<typeof favouriteSchema>;

/** Throws if `name` fails `favouriteNameSchema`. */
export function createFavourite(name: string, selection: EffectSelection, now: Date): Favourite {
  return favouriteSchema.parse({ ...selection, id: nanoid(), name, createdAt: now.toISOString() });
}

/** Oldest first, which is also the order of the playlist. */
export function sortFavourites(favourites: Favourite[]): Favourite[] {
  return [...favourites].sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
}

export function isSameSelection(first: EffectSelection, second: EffectSelection): boolean {
  return (
    first.effectId === second.effectId &&
    first.colorHex === second.colorHex &&
    first.brightness === second.brightness &&
    first.speed === second.speed
  );
}
