import { SETTINGS_KEY } from '@seamlight/core';
import { useState } from 'react';
import { Button } from '~/components/Button';
import { ConfirmSheet } from '~/components/ConfirmSheet';
import { formatCount } from '~/components/format';
import { Notice } from '~/components/Notice';
import { useStorage } from '~/store/context';

function describeInvalidRecords(invalidKeys: string[]): string {
  const summary = `${formatCount(invalidKeys.length, 'saved item')} couldn’t be opened. Nothing was changed or deleted.`;
  return invalidKeys.includes(SETTINGS_KEY)
    ? `${summary} Your preferences are affected, so changes to them aren’t being saved.`
    : summary;
}

export function StorageNotices() {
  const { hasReadFailure, hasWriteFailure, invalidKeys, load, retryWrites, deleteInvalidRecords } =
    useStorage((state) => state);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      {hasReadFailure && (
        <Notice
          kind="error"
          message="Your saved layouts, favourites and preferences couldn’t be read. Nothing was changed or deleted."
        >
          <Button label="Read them again" isSmall onPress={load} />
        </Notice>
      )}
      {hasWriteFailure && (
        <Notice
          kind="error"
          message="Your latest changes aren’t saved and will be lost if the app closes. Check that the phone has free space."
        >
          <Button label="Save again" isSmall onPress={retryWrites} />
        </Notice>
      )}
      {invalidKeys.length > 0 && (
        <Notice kind="warning" message={describeInvalidRecords(invalidKeys)}>
          <Button label="Delete unreadable data" isSmall onPress={() => setIsConfirming(true)} />
        </Notice>
      )}
      {isConfirming && (
        <ConfirmSheet
          title="Delete unreadable data?"
          message="It is damaged, or it was saved by a newer version of Seamlight. Deleting it can’t be undone."
          confirmLabel="Delete"
          cancelLabel="Keep it"
          onConfirm={deleteInvalidRecords}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
