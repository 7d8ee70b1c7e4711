import { setImmediate as waitForWrites } from 'node:timers/promises';
import { createWriteQueue } from '@seamlight/core';
import { describe, expect, it, vi } from 'vitest';
import { createFakeStorage } from '../../../dev/fakes/storage';

function setUpQueue() {
  const storage = createFakeStorage();
  const onFlushed = vi.fn();
  const getEntries = () => Object.fromEntries(storage.entries);
  return { queue: createWriteQueue(storage, onFlushed), storage, onFlushed, getEntries };
}

/** Returns a queue whose write of `a` has failed, on storage that works again. */
async function setUpFailedWrite() {
  const context = setUpQueue();
  context.storage.faults.isWriteFailing = true;
  context.queue.enqueue('a', 'failed');
  await waitForWrites();
  context.storage.faults.isWriteFailing = false;
  return context;
}

describe('createWriteQueue', () => {
  it('removes a key for a null value', async () => {
    const { queue, getEntries } = setUpQueue();
    queue.enqueue('a', '1');
    queue.enqueue('b', '2');
    queue.enqueue('a', null);
    await waitForWrites();
    expect(getEntries()).toEqual({ b: '2' });
  });

  it('starts no write while another is in flight', async () => {
    const { queue, storage } = setUpQueue();
    const write = vi.spyOn(storage, 'write').mockReturnValue(new Promise(() => {}));
    queue.enqueue('a', '1');
    queue.enqueue('b', '2');
    await waitForWrites();
    expect(write).toHaveBeenCalledOnce();
  });

  it('writes only the newest of the values that arrive during a write', async () => {
    const { queue, storage } = setUpQueue();
    const write = vi.spyOn(storage, 'write');
    for (const value of ['1', '2', '3', '4']) queue.enqueue('a', value);
    await waitForWrites();
    expect(write.mock.calls.map(([, value]) => value)).toEqual(['1', '4']);
  });

  it('continues with the next key after a failure', async () => {
    const { queue, storage, getEntries } = setUpQueue();
    vi.spyOn(storage, 'write').mockRejectedValueOnce(new Error('Disk full'));
    queue.enqueue('a', '1');
    queue.enqueue('b', '2');
    await waitForWrites();
    expect(getEntries()).toEqual({ b: '2' });
  });

  it('reports a failure, and then the recovery', async () => {
    const { queue, onFlushed } = await setUpFailedWrite();
    await queue.flush();
    expect(onFlushed.mock.calls).toEqual([[true], [false]]);
  });

  it('retries a failed write on flush', async () => {
    const { queue, getEntries } = await setUpFailedWrite();
    await queue.flush();
    expect(getEntries()).toEqual({ a: 'failed' });
  });

  it('retries a failed write with the next write', async () => {
    const { queue, getEntries } = await setUpFailedWrite();
    queue.enqueue('b', '2');
    await waitForWrites();
    expect(getEntries()).toEqual({ a: 'failed', b: '2' });
  });

  it.each(['newer', null])('never retries a failed value over the later value %j', async (value) => {
    const { queue, storage } = await setUpFailedWrite();
    queue.enqueue('a', value);
    await waitForWrites();
    await queue.flush();
    expect(storage.entries.get('a') ?? null).toBe(value);
  });
});
