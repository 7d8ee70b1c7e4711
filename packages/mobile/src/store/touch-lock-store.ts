import { createStore } from 'zustand/vanilla';

type TouchLockState = { isTouchLocked: boolean; setTouchLocked(isTouchLocked: boolean): void };

export function createTouchLockStore() {
  return createStore<TouchLockState>((set) => ({
    isTouchLocked: false,
    setTouchLocked: (isTouchLocked) => set({ isTouchLocked }),
  }));
}
