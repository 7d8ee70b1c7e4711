import { useEffect } from 'react';
import { showToast } from '~/components/toast';
import { useStorage } from '~/store/context';

/** Reports data that could not be loaded. `StorageNotices` has the details. */
export function useStorageErrorToast(): void {
  const hasProblem = useStorage(
    ({ hasReadFailure, invalidKeys }) => hasReadFailure || invalidKeys.length > 0,
  );
  useEffect(() => {
    if (hasProblem) showToast({ message: 'Some saved data couldn’t be opened. See Settings.' });
  }, [hasProblem]);
}
