import { DEFAULT_SETTINGS, encodeRecord, loadRecords, SAMPLE_LAYOUT } from '@seamlight/core';
import { describe, expect, it } from 'vitest';
import { createFakeStorage } from '../../../dev/fakes/storage';
import { createFavourites } from '../../../dev/sample-records';

const [FAVOURITE] = createFavourites([['Fire', 'theme.fire']]);
const BAD_FAVOURITE = { ...FAVOURITE, id: 'bad' };
const BAD_LAYOUT = { ...SAMPLE_LAYOUT, id: 'bad' };
const NO_RECORDS = { settings: null, layouts: [], favourites: [], invalidKeys: [] };

function loadEntries(entries: Record<string, string | null>) {
  return loadRecords({ ...createFakeStorage(), readAll: async () => Object.entries(entries) });
}

describe('loadRecords', () => {
  it('returns nothing from empty storage', async () => {
    expect(await loadEntries({})).toEqual(NO_RECORDS);
  });

  it.each([
    ['truncated JSON', 'layout/bad', encodeRecord(BAD_LAYOUT).slice(0, 50)],
    ['an empty string', 'layout/bad', ''],
    ['a missing value', 'layout/bad', null],
    ['JSON null', 'layout/bad', 'null'],
    ['a record without an envelope', 'layout/bad', JSON.stringify(BAD_LAYOUT)],
    ['a newer version', 'layout/bad', JSON.stringify({ version: 2, record: BAD_LAYOUT })],
    ['a layout that breaks a wiring rule', 'layout/bad', encodeRecord({ ...BAD_LAYOUT, totalLeds: 10 })],
    ['a layout with a blank name', 'layout/bad', encodeRecord({ ...BAD_LAYOUT, name: ' ' })],
    ['a record under the key of another id', 'layout/other', encodeRecord(BAD_LAYOUT)],
    ['an unknown effect', 'favourite/bad', encodeRecord({ ...BAD_FAVOURITE, effectId: 'theme.unknown' })],
    ['a brightness of 0', 'favourite/bad', encodeRecord({ ...BAD_FAVOURITE, brightness: 0 })],
    ['an invalid colour', 'favourite/bad', encodeRecord({ ...BAD_FAVOURITE, colorHex: 'red' })],
    ['settings out of range', 'settings', encodeRecord({ ...DEFAULT_SETTINGS, micSensitivity: 11 })],
  ])('reports %s and loads the other records', async (_, key, value) => {
    const records = await loadEntries({
      [key]: value,
      'layout/sample': encodeRecord(SAMPLE_LAYOUT),
      [`favourite/${FAVOURITE.id}`]: encodeRecord(FAVOURITE),
    });
    expect(records).toEqual({
      settings: null,
      layouts: [SAMPLE_LAYOUT],
      favourites: [FAVOURITE],
      invalidKeys: [key],
    });
  });

  it.each(['other-library', 'settings-backup', 'layouts'])('ignores the foreign key %s', async (key) => {
    expect(await loadEntries({ [key]: 'text' })).toEqual(NO_RECORDS);
  });

  it('rejects when storage cannot be read', async () => {
    const storage = createFakeStorage();
    storage.faults.isReadFailing = true;
    await expect(loadRecords(storage)).rejects.toThrow('Cannot read');
  });
});
