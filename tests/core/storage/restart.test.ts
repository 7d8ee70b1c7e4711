import { setImmediate as waitForWrites } from 'node:timers/promises';
import {
  createLayoutDraft,
  getNameError,
  layoutNameSchema,
  parseLayoutDraft,
  SAMPLE_LAYOUT,
} from '@seamlight/core';
import * as fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { createStores, type Stores } from '~/store/create-stores';
import { createFakeDevices } from '../../../dev/fakes/fake-devices';
import { createFakeStorage, type FakeStorage } from '../../../dev/fakes/storage';
import { storeRecords } from '../../../dev/sample-records';
import { validLayoutArbitrary } from '../support/arbitraries';

const SELECTION = { effectId: 'basic.comet', colorHex: '#00FF88', brightness: 60, speed: 40 };

/** Launches the app on `storage`, runs `act`, lets the writes finish and closes the app. */
async function runApp(storage: FakeStorage, act?: (stores: Stores) => unknown) {
  const showToast = vi.fn();
  const { stores, dispose } = await createStores({ devices: { ...createFakeDevices(), storage }, showToast });
  await act?.(stores);
  await waitForWrites();
  dispose();
  return {
    ...stores.layouts.getState(),
    ...stores.favourites.getState(),
    ...stores.storage.getState(),
    settings: stores.settings.getState(),
    showToast,
  };
}

function changeBrightness({ settings }: Stores) {
  settings.getState().updateSettings({ brightness: 5 });
}

describe('after a restart', () => {
  it('has any valid layout as it was saved', async () => {
    const nameArbitrary = fc
      .string({ unit: 'grapheme', minLength: 1, maxLength: 40 })
      .filter((name) => !getNameError(layoutNameSchema, name));
    await fc.assert(
      fc.asyncProperty(validLayoutArbitrary, nameArbitrary, async ({ id, updatedAt, ...layout }, name) => {
        const storage = createFakeStorage();
        const { content } = parseLayoutDraft(createLayoutDraft({ ...layout, name }));
        const saved = await runApp(storage, ({ layouts }) => layouts.getState().addLayout(content!));
        const { layouts } = await runApp(storage);
        expect(layouts).toEqual(saved.layouts);
        expect(layouts).toMatchObject([{ ...layout, name: name.trim() }]);
      }),
    );
  });

  it('has the changed settings', async () => {
    const storage = createFakeStorage();
    await runApp(storage, changeBrightness);
    expect((await runApp(storage)).settings.brightness).toBe(5);
  });

  it('has a saved favourite', async () => {
    const storage = createFakeStorage();
    await runApp(storage, ({ favourites }) => favourites.getState().addFavourite('Green comet', SELECTION));
    expect((await runApp(storage)).favourites).toMatchObject([{ ...SELECTION, name: 'Green comet' }]);
  });

  it('does not have a deleted layout', async () => {
    const storage = createFakeStorage();
    storeRecords(storage, { layouts: [SAMPLE_LAYOUT] });
    await runApp(storage, ({ layouts }) => layouts.getState().deleteLayout(SAMPLE_LAYOUT.id));
    expect((await runApp(storage)).layouts).toEqual([]);
  });

  it('has one active layout when the app closed between the two writes of a switch', async () => {
    const storage = createFakeStorage();
    storeRecords(storage, { layouts: ['a', 'b'].map((id) => ({ ...SAMPLE_LAYOUT, id, isActive: true })) });
    expect((await runApp(storage)).layouts.filter(({ isActive }) => isActive)).toHaveLength(1);
  });
});

describe('with invalid settings', () => {
  function createDamagedStorage() {
    const storage = createFakeStorage();
    storage.entries.set('settings', '{damaged');
    return storage;
  }

  it('does not write over them', async () => {
    const storage = createDamagedStorage();
    await runApp(storage, changeBrightness);
    expect(storage.entries.get('settings')).toBe('{damaged');
  });

  it('saves the current settings once the user deletes the unreadable data', async () => {
    const storage = createDamagedStorage();
    await runApp(storage, (stores) => {
      changeBrightness(stores);
      stores.storage.getState().deleteInvalidRecords();
    });
    expect(await runApp(storage)).toMatchObject({ settings: { brightness: 5 }, invalidKeys: [] });
  });
});

describe('after a failed read', () => {
  function createUnreadableStorage(records: Parameters<typeof storeRecords>[1]) {
    const storage = createFakeStorage();
    storeRecords(storage, records);
    storage.faults.isReadFailing = true;
    return storage;
  }

  function readAgain(storage: FakeStorage, stores: Stores) {
    storage.faults.isReadFailing = false;
    return stores.storage.getState().load();
  }

  it('does not write over the stored settings', async () => {
    const storage = createUnreadableStorage({ settings: { brightness: 90 } });
    const entries = [...storage.entries];
    expect((await runApp(storage, changeBrightness)).hasReadFailure).toBe(true);
    expect([...storage.entries]).toEqual(entries);
  });

  it('merges the stored layouts with a new one when the next read succeeds', async () => {
    const storage = createUnreadableStorage({
      layouts: [{ ...SAMPLE_LAYOUT, isActive: true, updatedAt: new Date(0).toISOString() }],
    });
    const { layouts } = await runApp(storage, (stores) => {
      stores.layouts.getState().addLayout({ ...SAMPLE_LAYOUT, name: 'New' });
      return readAgain(storage, stores);
    });
    expect(layouts).toMatchObject([
      { name: 'New', isActive: true },
      { name: SAMPLE_LAYOUT.name, isActive: false },
    ]);
  });

  it('saves the withheld settings when the next read finds none', async () => {
    const storage = createUnreadableStorage({});
    await runApp(storage, (stores) => {
      changeBrightness(stores);
      return readAgain(storage, stores);
    });
    expect((await runApp(storage)).settings.brightness).toBe(5);
  });
});

describe('after a failed write', () => {
  it('keeps the change in memory and tells the user once', async () => {
    const storage = createFakeStorage();
    storage.faults.isWriteFailing = true;
    const app = await runApp(storage, async (stores) => {
      stores.favourites.getState().addFavourite('Green comet', SELECTION);
      await waitForWrites();
      changeBrightness(stores);
    });
    expect(app).toMatchObject({ hasWriteFailure: true, favourites: [{ name: 'Green comet' }] });
    expect(app.showToast).toHaveBeenCalledOnce();
  });
});
