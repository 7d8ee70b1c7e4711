import { createStore } from 'zustand/vanilla';
import type { AppState } from '~/devices/devices';
import type { Environment } from './environment';

export function createLifecycleStore({ devices, addCleanup }: Environment) {
  const store = createStore<{ appState: AppState }>(() => ({ appState: 'active' }));
  addCleanup(devices.system.watchAppState((appState) => store.setState({ appState })));
  return store;
}

export type LifecycleStore = ReturnType<typeof createLifecycleStore>;

/** Calls `listener` each time the app enters `appState`. */
export function subscribeToAppState(
  lifecycle: LifecycleStore,
  appState: AppState,
  listener: () => void,
): void {
  lifecycle.subscribe((state, previous) => {
    if (state.appState === appState && previous.appState !== appState) listener();
  });
}
