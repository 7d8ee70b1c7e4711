import {
  createWriteQueue,
  encodeRecord,
  ensureOneActiveLayout,
  getRecordKey,
  loadRecords,
  SETTINGS_KEY,
  sortFavourites,
  sortLayoutsByNewest,
  type CollectionName,
  type Favourite,
  type Layout,
  type StoredRecords,
} from '@seamlight/core';
import { createStore } from 'zustand/vanilla';
import type { Environment } from './environment';
import type { FavouritesStore } from './favourites-store';
import type { LayoutsStore } from './layouts-store';
import type { SettingsStore } from './settings-store';

type StorageState = {
  hasReadFailure: boolean;
  hasWriteFailure: boolean;
  invalidKeys: string[];
  /** Adds the stored records to the stores. Never rejects. */
  load(): Promise<void>;
  retryWrites(): void;
  deleteInvalidRecords(): void;
};

type Sources = { settings: SettingsStore; layouts: LayoutsStore; favourites: FavouritesStore };

function mergeById<Record extends { id: string }>(stored: Record[], current: Record[]): Record[] {
  return [...new Map([...stored, ...current].map((record) => [record.id, record])).values()];
}

/** Loads the records of `Sources` and writes each change to them. */
export function createStorageStore(
  { devices, showToast }: Environment,
  { settings, layouts, favourites }: Sources,
) {
  let isApplyingRecords = false;

  const writeQueue = createWriteQueue(devices.storage, (hasWriteFailure) => {
    if (hasWriteFailure && !store.getState().hasWriteFailure) {
      showToast({
        message: 'Couldn’t save your changes.',
        action: { label: 'Try again', onPress: store.getState().retryWrites },
      });
    }
    store.setState({ hasWriteFailure });
  });

  function applyRecords(records: StoredRecords) {
    const mergedLayouts = sortLayoutsByNewest(mergeById(records.layouts, layouts.getState().layouts));
    isApplyingRecords = true;
    if (records.settings) settings.setState(records.settings);
    layouts.setState({ layouts: mergedLayouts });
    favourites.setState({
      favourites: sortFavourites(mergeById(records.favourites, favourites.getState().favourites)),
    });
    isApplyingRecords = false;
    // Switching the active layout takes two writes, and the app can be closed between them.
    layouts.setState({ layouts: ensureOneActiveLayout(mergedLayouts) });
  }

  function writeSettings() {
    if (isApplyingRecords || !selectAreSettingsReadable(store.getState())) return;
    writeQueue.enqueue(SETTINGS_KEY, encodeRecord(settings.getState()));
  }

  function writeCollection(
    name: CollectionName,
    records: (Layout | Favourite)[],
    previous: (Layout | Favourite)[],
  ) {
    if (isApplyingRecords) return;
    const removedRecords = new Map(previous.map((record) => [record.id, record]));
    for (const record of records) {
      if (removedRecords.get(record.id) !== record)
        writeQueue.enqueue(getRecordKey(name, record.id), encodeRecord(record));
      removedRecords.delete(record.id);
    }
    for (const id of removedRecords.keys()) writeQueue.enqueue(getRecordKey(name, id), null);
  }

  const store = createStore<StorageState>((set, get) => ({
    hasReadFailure: false,
    hasWriteFailure: false,
    invalidKeys: [],
    async load() {
      const records = await loadRecords(devices.storage).catch(() => null);
      const hadReadFailure = get().hasReadFailure;
      if (records) applyRecords(records);
      set({ hasReadFailure: records === null, invalidKeys: records?.invalidKeys ?? [] });
      if (hadReadFailure) writeSettings();
    },
    retryWrites() {
      set({ hasWriteFailure: false });
      void writeQueue.flush();
    },
    deleteInvalidRecords() {
      for (const key of get().invalidKeys) writeQueue.enqueue(key, null);
      set({ invalidKeys: [] });
      writeSettings();
    },
  }));

  settings.subscribe(writeSettings);
  layouts.subscribe((state, previous) => writeCollection('layout', state.layouts, previous.layouts));
  favourites.subscribe((state, previous) =>
    writeCollection('favourite', state.favourites, previous.favourites),
  );
  return store;
}

export type StorageStore = ReturnType<typeof createStorageStore>;

export function selectAreSettingsReadable({ hasReadFailure, invalidKeys }: StorageState): boolean {
  return !hasReadFailure && !invalidKeys.includes(SETTINGS_KEY);
}
