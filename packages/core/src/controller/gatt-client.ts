import { ATT_HEADER_BYTES, type BleConnection, type Characteristic } from '../bluetooth/transport';
import type { DeliveryFailure } from './link-types';
import type { Timers } from './timers';

export const REPLY_TIMEOUT_MS = 1000;
/** A write without response only enters the platform's buffer, and the brake may be waiting behind it. */
const WRITE_WITHOUT_RESPONSE_TIMEOUT_MS = 100;
/** A native operation cannot be cancelled, so each one that times out may stay pending until the link closes. */
const MAX_CONSECUTIVE_TIMEOUT_COUNT = 3;

/** null means delivered. */
export type WriteResult = DeliveryFailure | null;

/** GATT operations that never reject and always settle within `REPLY_TIMEOUT_MS`. */
export type GattClient = {
  maxWriteBytes: number;
  write(characteristic: Characteristic, bytes: Uint8Array): Promise<WriteResult>;
  /** Falls back to `write` while the last `MAX_CONSECUTIVE_TIMEOUT_COUNT` such writes all hang. */
  writeWithoutResponse(characteristic: Characteristic, bytes: Uint8Array): Promise<WriteResult>;
  /** Resolves to null on an error or a timeout. */
  read(characteristic: Characteristic): Promise<Uint8Array | null>;
  /** Resolves to dBm, or to null on an error or a timeout. */
  readRssi(): Promise<number | null>;
};

function getWriteResult(write: Promise<void>): Promise<WriteResult> {
  return write.then(
    () => null,
    () => 'rejected',
  );
}

/** Calls `onStall` after `MAX_CONSECUTIVE_TIMEOUT_COUNT` reads or writes with response time out in a row. */
export function createGattClient(connection: BleConnection, timers: Timers, onStall: () => void): GattClient {
  const maxWriteBytes = connection.mtu - ATT_HEADER_BYTES;
  let requestTimeoutCount = 0;
  let hungWriteCount = 0;

  function resolveBeforeTimeout<Value>(
    promise: Promise<Value>,
    timeoutMs: number,
  ): Promise<Value | 'noReply'> {
    return new Promise((resolve) => {
      const cancelTimeout = timers.setTimeout(() => resolve('noReply'), timeoutMs);
      void promise.then(resolve).finally(cancelTimeout);
    });
  }

  /** For operations that the controller itself answers; no other says whether the link still carries data. */
  async function runRequest<Value>(request: Promise<Value>): Promise<Value | 'noReply'> {
    const result = await resolveBeforeTimeout(request, REPLY_TIMEOUT_MS);
    requestTimeoutCount = result === 'noReply' ? requestTimeoutCount + 1 : 0;
    if (requestTimeoutCount === MAX_CONSECUTIVE_TIMEOUT_COUNT) onStall();
    return result;
  }

  async function write(characteristic: Characteristic, bytes: Uint8Array): Promise<WriteResult> {
    if (bytes.length > maxWriteBytes) return 'mtuTooSmall';
    return runRequest(getWriteResult(connection.write(characteristic, bytes)));
  }

  return {
    maxWriteBytes,
    write,
    async writeWithoutResponse(characteristic, bytes) {
      if (bytes.length > maxWriteBytes) return 'mtuTooSmall';
      if (hungWriteCount === MAX_CONSECUTIVE_TIMEOUT_COUNT) return write(characteristic, bytes);
      hungWriteCount += 1;
      const result = getWriteResult(connection.writeWithoutResponse(characteristic, bytes));
      void result.then(() => (hungWriteCount = 0));
      return resolveBeforeTimeout(result, WRITE_WITHOUT_RESPONSE_TIMEOUT_MS);
    },
    async read(characteristic) {
      const bytes = await runRequest(connection.read(characteristic).catch(() => null));
      return bytes === 'noReply' ? null : bytes;
    },
    async readRssi() {
      const read = connection.readRssi().catch(() => null);
      const rssi = await resolveBeforeTimeout(read, REPLY_TIMEOUT_MS);
      return rssi === 'noReply' ? null : rssi;
    },
  };
}
