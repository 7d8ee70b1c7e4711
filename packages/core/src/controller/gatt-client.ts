import type { BleConnection, Characteristic } from '../bluetooth/transport';
import type { DeliveryFailure } from './link-types';
import type { Timers } from './timers';

export const REPLY_TIMEOUT_MS = 1000;
const ATT_HEADER_BYTES = 3;

/** null means delivered. */
export type WriteResult = DeliveryFailure | null;

/** GATT operations that never reject and always settle within `REPLY_TIMEOUT_MS`. */
export type GattClient = {
  maxWriteBytes: number;
  write(characteristic: Characteristic, bytes: Uint8Array): Promise<WriteResult>;
  writeWithoutResponse(characteristic: Characteristic, bytes: Uint8Array): Promise<WriteResult>;
  /** Resolves to null on an error or a timeout. */
  read(characteristic: Characteristic): Promise<Uint8Array | null>;
  /** Resolves to dBm, or to null on an error or a timeout. */
  readRssi(): Promise<number | null>;
};

export function createGattClient(connection: BleConnection, timers: Timers): GattClient {
  const maxWriteBytes = connection.mtu - ATT_HEADER_BYTES;

  function resolveBeforeTimeout<Value>(promise: Promise<Value>, timeoutValue: Value): Promise<Value> {
    return new Promise((resolve) => {
      const cancelTimeout = timers.setTimeout(() => resolve(timeoutValue), REPLY_TIMEOUT_MS);
      void promise.then(resolve).finally(cancelTimeout);
    });
  }

  function runWrite(bytes: Uint8Array, startWrite: () => Promise<void>): Promise<WriteResult> {
    if (bytes.length > maxWriteBytes) return Promise.resolve('mtuTooSmall');
    const result = startWrite().then<WriteResult, WriteResult>(
      () => null,
      () => 'rejected',
    );
    return resolveBeforeTimeout(result, 'noReply');
  }

  function runRead<Value>(read: Promise<Value>): Promise<Value | null> {
    const result = read.catch(() => null);
    return resolveBeforeTimeout(result, null);
  }

  return {
    maxWriteBytes,
    write: (characteristic, bytes) => runWrite(bytes, () => connection.write(characteristic, bytes)),
    writeWithoutResponse: (characteristic, bytes) =>
      runWrite(bytes, () => connection.writeWithoutResponse(characteristic, bytes)),
    read: (characteristic) => runRead(connection.read(characteristic)),
    readRssi: () => runRead(connection.readRssi()),
  };
}
