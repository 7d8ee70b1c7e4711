import type { AppState, System } from '~/devices/devices';

type FakeSystem = System & {
  state: { regionCode: string | null; isKeptAwake: boolean; settingsOpenCount: number };
  setAppState(appState: AppState): void;
};

export function createFakeSystem(): FakeSystem {
  const listeners = new Set<(appState: AppState) => void>();
  const state: FakeSystem['state'] = { regionCode: 'DE', isKeptAwake: false, settingsOpenCount: 0 };
  let appState: AppState = 'active';

  return {
    state,
    setAppState(nextAppState) {
      appState = nextAppState;
      listeners.forEach((listener) => listener(appState));
    },
    watchAppState(listener) {
      listeners.add(listener);
      listener(appState);
      return () => listeners.delete(listener);
    },
    setKeepAwake(isEnabled) {
      state.isKeptAwake = isEnabled;
    },
    openSettings() {
      state.settingsOpenCount++;
    },
    getRegionCode: () => state.regionCode,
  };
}
