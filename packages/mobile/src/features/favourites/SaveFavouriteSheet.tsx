import { getEffect } from '@seamlight/core';
import { useState } from 'react';
import { showToast } from '~/components/toast';
import { useDevices, useFavourites, useOutput } from '~/store/context';
import { FavouriteNameSheet } from './FavouriteNameSheet';

export function SaveFavouriteSheet({ onClose }: { onClose: () => void }) {
  const { haptics } = useDevices();
  const addFavourite = useFavourites((state) => state.addFavourite);
  // A playlist can move on while the user types; what they chose to save stays.
  const [selection] = useState(useOutput((state) => state.selection));

  function saveFavourite(name: string) {
    addFavourite(name, selection);
    haptics.play('success');
    showToast({ message: 'Added to Favourites' });
  }

  return (
    <FavouriteNameSheet
      title="Save as favourite"
      initialName={getEffect(selection.effectId).name}
      onSave={saveFavourite}
      onClose={onClose}
    />
  );
}
