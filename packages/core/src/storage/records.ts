import { z } from 'zod';
import { favouriteSchema, type Favourite } from '../favourites';
import { layoutSchema, type Layout } from '../layout';
import { settingsSchema, type Settings } from '../settings';
import type { KeyValueStorage } from './key-value-storage';

const FORMAT_VERSION = 1;

export const SETTINGS_KEY = 'settings';

export type CollectionName = 'layout' | 'favourite';

export type StoredRecords = {
  settings: Settings | null;
  layouts: Layout[];
  favourites: Favourite[];
  /** The keys of records that failed validation. They stay in storage as they are. */
  invalidKeys: string[];
};

/** Each record has its own key, so that an invalid one never blocks or endangers another. */
export function getRecordKey(collectionName: CollectionName, id: string): string {
  return `${collectionName}/${id}`;
}

export function encodeRecord(record: Settings | Layout | Favourite): string {
  return JSON.stringify({ version: FORMAT_VERSION, record });
}

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), record: z.unknown() });

function decodeRecord<Record>(schema: z.ZodType<Record>, value: string | null): Record | null {
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(value ?? '')).record);
  } catch {
    return null;
  }
}

/** Rejects only if `storage` cannot be read at all. */
export async function loadRecords(storage: KeyValueStorage): Promise<StoredRecords> {
  const entries = await storage.readAll();
  const invalidKeys: string[] = [];

  function decodeSettings(): Settings | null {
    const entry = entries.find(([key]) => key === SETTINGS_KEY);
    if (!entry) return null;
    const settings = decodeRecord(settingsSchema, entry[1]);
    if (!settings) invalidKeys.push(SETTINGS_KEY);
    return settings;
  }

  function decodeCollection<Record extends { id: string }>(
    name: CollectionName,
    schema: z.ZodType<Record>,
  ): Record[] {
    const keyPrefix = getRecordKey(name, '');
    const collectionEntries = entries.filter(([key]) => key.startsWith(keyPrefix));
    if (collectionEntries.length === 0) return [];
    // Validation dominates start-up with many records, and a compiled schema is several times faster.
    const compiledSchema = z.compile(schema);
    return collectionEntries.flatMap(([key, value]) => {
      const record = decodeRecord(compiledSchema, value);
      // Writes address a record by its id, so one under another key could never be changed or deleted.
      if (record && getRecordKey(name, record.id) === key) return [record];
      invalidKeys.push(key);
      return [];
    });
  }

  return {
    settings: decodeSettings(),
    layouts: decodeCollection('layout', layoutSchema),
    favourites: decodeCollection('favourite', favouriteSchema),
    invalidKeys,
  };
}
