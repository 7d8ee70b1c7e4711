import { useCallback, useState, type ReactNode } from 'react';
import { useConnection, useLifecycle, useRide } from '~/store/context';
import { OpenConnectionSheetContext } from './connection-sheet-context';
import { ConnectionSheet } from './ConnectionSheet';

/** Hosts the one connection sheet, which every tab's bar opens. It opens by itself when there is a choice. */
export function ConnectionSheetProvider({ children }: { children: ReactNode }) {
  const isChoosing = useConnection(({ connection }) => connection.status === 'choosing');
  const isBikeTabOpen = useRide((state) => state.isBikeTabOpen);
  const isTouchLocked = useLifecycle((state) => state.isTouchLocked);
  const [isOpen, setIsOpen] = useState(false);
  const [wasChoosing, setWasChoosing] = useState(false);
  const openSheet = useCallback(() => setIsOpen(true), []);

  if (isChoosing !== wasChoosing) {
    setWasChoosing(isChoosing);
    // An unasked sheet must never cover the brake, or take touches in a pocket.
    if (isChoosing && !isBikeTabOpen && !isTouchLocked) setIsOpen(true);
  }

  return (
    <OpenConnectionSheetContext value={openSheet}>
      {children}
      {isOpen && <ConnectionSheet onClose={() => setIsOpen(false)} />}
    </OpenConnectionSheetContext>
  );
}
