import {
  activateLayout,
  addLayout,
  deleteLayout,
  duplicateLayout,
  updateLayout,
  type Layout,
  type LayoutContent,
} from '@seamlight/core';
import { createStore } from 'zustand/vanilla';
import type { SettingsStore } from './settings-store';

type LayoutsState = {
  layouts: Layout[];
  addLayout(content: LayoutContent): void;
  updateLayout(id: string, content: LayoutContent): void;
  duplicateLayout(layout: Layout): void;
  activateLayout(id: string): void;
  deleteLayout(id: string): void;
};

export function createLayoutsStore(settings: SettingsStore) {
  return createStore<LayoutsState>((set, get) => ({
    layouts: [],
    addLayout: (content) => set({ layouts: addLayout(get().layouts, content, new Date()) }),
    updateLayout: (id, content) => set({ layouts: updateLayout(get().layouts, id, content, new Date()) }),
    duplicateLayout: (layout) => set({ layouts: duplicateLayout(get().layouts, layout, new Date()) }),
    activateLayout: (id) => set({ layouts: activateLayout(get().layouts, id) }),
    deleteLayout(id) {
      set({ layouts: deleteLayout(get().layouts, id) });
      if (get().layouts.length === 0) settings.getState().updateSettings({ isSampleJacketShown: false });
    },
  }));
}

export type LayoutsStore = ReturnType<typeof createLayoutsStore>;

export function selectActiveLayout({ layouts }: LayoutsState): Layout | undefined {
  return layouts.find(({ isActive }) => isActive);
}
