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

  function decodeEntries<Record>(schema: z.ZodType<Record>, keyPrefix: string): Record[] {
    return entries
      .filter(([key]) => key.startsWith(keyPrefix))
      .flatMap(([key, value]) => {
        const record = decodeRecord(schema, value);
        if (record === null) invalidKeys.push(key);
        return record ?? [];
      });
  }

  return {
    settings: decodeEntries(settingsSchema, SETTINGS_KEY).at(0) ?? null,
    layouts: decodeEntries(layoutSchema, getRecordKey('layout', '')),
    favourites: decodeEntries(favouriteSchema, getRecordKey('favourite', '')),
    invalidKeys,
  };
}
