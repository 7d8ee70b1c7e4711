import { useCallback, useState, type ReactNode } from 'react';
import { useConnection, useTouchLock, useRide } from '~/store/context';
import { OpenConnectionSheetContext } from './connection-sheet-context';
import { ConnectionSheet } from './ConnectionSheet';

/** Hosts the one connection sheet, which every tab's bar opens. It opens by itself when there is a choice. */
export function ConnectionSheetProvider({ children }: { children: ReactNode }) {
  const isChoosing = useConnection(({ connection }) => connection.status === 'choosing');
  const cancelControllerList = useConnection((state) => state.cancelControllerList);
  const isBikeTabOpen = useRide((state) => state.isBikeTabOpen);
  const isTouchLocked = useTouchLock((state) => state.isTouchLocked);
  const [isOpen, setIsOpen] = useState(false);
  const [wasChoosing, setWasChoosing] = useState(false);
  const openSheet = useCallback(() => setIsOpen(true), []);

  function closeSheet() {
    setIsOpen(false);
    cancelControllerList();
  }

  if (isChoosing !== wasChoosing) {
    setWasChoosing(isChoosing);
    // A sheet that opens by itself must not cover the brake button or the touch lock.
    if (isChoosing && !isBikeTabOpen && !isTouchLocked) setIsOpen(true);
  }

  return (
    <OpenConnectionSheetContext value={openSheet}>
      {children}
      {isOpen && <ConnectionSheet onClose={closeSheet} />}
    </OpenConnectionSheetContext>
  );
}
