import {
  createFavourite,
  favouriteNameSchema,
  sortFavourites,
  type EffectSelection,
  type Favourite,
} from '@seamlight/core';
import { createStore } from 'zustand/vanilla';
import type { Environment } from './environment';

type FavouritesState = {
  favourites: Favourite[];
  addFavourite(name: string, selection: EffectSelection): void;
  renameFavourite(id: string, name: string): void;
  /** Offers to undo in a toast. */
  deleteFavourite(favourite: Favourite): void;
};

export function createFavouritesStore({ showToast }: Environment) {
  return createStore<FavouritesState>((set, get) => {
    function insertFavourite(favourite: Favourite) {
      const others = get().favourites.filter(({ id }) => id !== favourite.id);
      set({ favourites: sortFavourites([...others, favourite]) });
    }

    return {
      favourites: [],
      addFavourite: (name, selection) => insertFavourite(createFavourite(name, selection, new Date())),
      renameFavourite(id, text) {
        const name = favouriteNameSchema.parse(text);
        set({ favourites: get().favourites.map((other) => (other.id === id ? { ...other, name } : other)) });
      },
      deleteFavourite(favourite) {
        set({ favourites: get().favourites.filter(({ id }) => id !== favourite.id) });
        showToast({
          message: `Deleted “${favourite.name}”`,
          action: { label: 'Undo', onPress: () => insertFavourite(favourite) },
        });
      },
    };
  });
}

export type FavouritesStore = ReturnType<typeof createFavouritesStore>;
