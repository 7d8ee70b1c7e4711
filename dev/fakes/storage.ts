import type { KeyValueStorage } from '@seamlight/core';

export type FakeStorage = KeyValueStorage & {
  entries: Map<string, string>;
  faults: { isReadFailing: boolean; isWriteFailing: boolean };
};

export function createFakeStorage(): FakeStorage {
  const entries = new Map<string, string>();
  const faults = { isReadFailing: false, isWriteFailing: false };

  function assertWritable(key: string) {
    if (faults.isWriteFailing) throw new Error(`Cannot write key=${key}: isWriteFailing is set`);
  }

  return {
    entries,
    faults,
    async readAll() {
      if (faults.isReadFailing) throw new Error('Cannot read: isReadFailing is set');
      return [...entries];
    },
    async write(key, value) {
      assertWritable(key);
      entries.set(key, value);
    },
    async remove(key) {
      assertWritable(key);
      entries.delete(key);
    },
  };
}
