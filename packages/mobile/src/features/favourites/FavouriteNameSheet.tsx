import { favouriteNameSchema, getNameError } from '@seamlight/core';
import { useState } from 'react';
import { Button } from '~/components/Button';
import { Sheet, type DismissSheet } from '~/components/Sheet';
import { TextField } from '~/components/TextField';

type Props = { title: string; initialName: string; onSave: (name: string) => void; onClose: () => void };

export function FavouriteNameSheet({ title, initialName, onSave, onClose }: Props) {
  const [name, setName] = useState(initialName);
  const error = getNameError(favouriteNameSchema, name);

  function saveName(dismiss: DismissSheet) {
    if (!error) dismiss(() => onSave(name));
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {(dismiss) => (
        <>
          <TextField
            label="Name"
            value={name}
            error={error}
            selectTextOnFocus
            onChangeText={setName}
            onSubmitEditing={() => saveName(dismiss)}
          />
          <Button label="Save" onPress={() => saveName(dismiss)} />
        </>
      )}
    </Sheet>
  );
}
