import type { KeyValueStorage } from './key-value-storage';

type WriteQueue = {
  /** A `value` of null removes `key`. A newer value replaces a pending one. */
  enqueue(key: string, value: string | null): void;
  /** Attempts every pending write, failed ones included. */
  flush(): Promise<void>;
};

/** Writes one key at a time. A failed write stays pending and is attempted again with the next flush. */
export function createWriteQueue(
  storage: KeyValueStorage,
  onFlushed: (hasFailure: boolean) => void,
): WriteQueue {
  const pendingValues = new Map<string, string | null>();
  const failedValues = new Map<string, string | null>();
  let isFlushing = false;

  async function flush() {
    if (isFlushing) return;
    isFlushing = true;
    for (const [key, value] of failedValues) {
      if (!pendingValues.has(key)) pendingValues.set(key, value);
    }
    // A Map iterator also visits the entries that are added while a write is awaited.
    for (const [key, value] of pendingValues) {
      pendingValues.delete(key);
      try {
        await (value === null ? storage.remove(key) : storage.write(key, value));
        failedValues.delete(key);
      } catch {
        failedValues.set(key, value);
      }
    }
    isFlushing = false;
    onFlushed(failedValues.size > 0);
  }

  return {
    enqueue(key, value) {
      pendingValues.set(key, value);
      void flush();
    },
    flush,
  };
}
