import { DEFAULT_SETTINGS, type Settings } from '@seamlight/core';
import { createStore } from 'zustand/vanilla';

type SettingsState = Settings & { updateSettings(changes: Partial<Settings>): void };

export function createSettingsStore() {
  return createStore<SettingsState>((set) => ({
    ...DEFAULT_SETTINGS,
    updateSettings: (changes) => set(changes),
  }));
}

export type SettingsStore = ReturnType<typeof createSettingsStore>;
