import type { BleConnection, Characteristic, ConnectOptions } from '@seamlight/core';
import type { FakePeripheral } from './peripheral';
import { createTimerGroup } from './timer-group';

const DEFAULT_MTU = 23;
const ATT_HEADER_BYTES = 3;
const READ_LATENCY_MS = 15;

type Subscription = { uuid: string; onValue(bytes: Uint8Array): void };
type PendingOperation = { isWrite: boolean; reject(error: Error): void };

export type OpenConnection = {
  connection: BleConnection;
  close(): void;
  getSubscriptionCount(): number;
  getPendingWriteCount(): number;
};

export function openConnection(
  peripheral: FakePeripheral,
  options: ConnectOptions,
  onClose: () => void,
): OpenConnection {
  const mtu = Math.min(options.mtu ?? DEFAULT_MTU, peripheral.getConditions().maxMtu);
  const maxPayloadBytes = mtu - ATT_HEADER_BYTES;
  const timers = createTimerGroup();
  const subscriptions = new Set<Subscription>();
  const pendingOperations = new Set<PendingOperation>();
  let lastDeliveryAtMs = 0;
  let isOpen = true;

  function findCharacteristic({ serviceUuid, uuid }: Characteristic) {
    return peripheral.radio.profile.characteristics.find(
      (candidate) => candidate.serviceUuid === serviceUuid && candidate.uuid === uuid,
    );
  }

  /** Returns a promise that `start` settles, or that rejects when the link closes. */
  function runOperation<Result>(
    isWrite: boolean,
    start: (resolve: (result: Result) => void, reject: (error: Error) => void) => void,
  ): Promise<Result> {
    if (!isOpen) return Promise.reject(new Error(`Device ${peripheral.id} is not connected`));
    return new Promise((resolve, reject) => {
      const operation = { isWrite, reject };
      pendingOperations.add(operation);
      start(
        (result) => {
          pendingOperations.delete(operation);
          resolve(result);
        },
        (error) => {
          pendingOperations.delete(operation);
          reject(error);
        },
      );
    });
  }

  function readValue<Value>(getValue: () => Value): Promise<Value> {
    return runOperation(false, (resolve) => timers.startTimeout(() => resolve(getValue()), READ_LATENCY_MS));
  }

  /** Writes arrive in order, also if `writeLatencyMs` falls between two of them. */
  function scheduleDelivery(deliver: () => void) {
    const { writeLatencyMs, areWritesStalled } = peripheral.getConditions();
    if (areWritesStalled) return;
    const nowMs = performance.now();
    lastDeliveryAtMs = Math.max(lastDeliveryAtMs, nowMs + writeLatencyMs);
    timers.startTimeout(deliver, lastDeliveryAtMs - nowMs);
  }

  async function writeValue(characteristic: Characteristic, bytes: Uint8Array, hasResponse: boolean) {
    const { write, requiresWriteResponse } = findCharacteristic(characteristic) ?? {};
    if (!write || (requiresWriteResponse && !hasResponse)) {
      throw new Error(`Characteristic ${characteristic.uuid} does not support this write type`);
    }
    if (bytes.length > maxPayloadBytes) {
      throw new Error(`Write of ${bytes.length} bytes exceeds the payload limit of ${maxPayloadBytes}`);
    }
    const sentBytes = bytes.slice();
    return runOperation<void>(true, (resolve, reject) =>
      scheduleDelivery(() => {
        const response = write(sentBytes);
        if (!hasResponse) resolve();
        else if (response.type === 'error') {
          timers.startTimeout(() => reject(new Error('GATT write failed')), response.delayMs);
        } else if (response.type === 'success') {
          if (response.delayMs === 0) resolve();
          else timers.startTimeout(resolve, response.delayMs);
        }
      }),
    );
  }

  function notify({ uuid }: Characteristic, bytes: Uint8Array) {
    for (const subscription of [...subscriptions]) {
      if (subscription.uuid === uuid) subscription.onValue(bytes.slice(0, maxPayloadBytes));
    }
  }

  function close() {
    if (!isOpen) return;
    isOpen = false;
    timers.clear();
    peripheral.radio.setLink(null);
    pendingOperations.forEach(({ reject }) => reject(new Error(`Device ${peripheral.id} disconnected`)));
    pendingOperations.clear();
    subscriptions.clear();
    onClose();
    options.onDisconnect();
  }

  const connection: BleConnection = {
    name: peripheral.name,
    mtu,
    hasCharacteristic: (characteristic) => findCharacteristic(characteristic) !== undefined,
    async read(characteristic) {
      const read = findCharacteristic(characteristic)?.read;
      if (!read) throw new Error(`Characteristic ${characteristic.uuid} is not readable`);
      return readValue(read);
    },
    write: (characteristic, bytes) => writeValue(characteristic, bytes, true),
    writeWithoutResponse: (characteristic, bytes) => writeValue(characteristic, bytes, false),
    subscribe({ uuid }, onValue) {
      const subscription = { uuid, onValue };
      if (isOpen) subscriptions.add(subscription);
      return () => void subscriptions.delete(subscription);
    },
    readRssi: () => readValue(() => peripheral.getConditions().rssi),
    // The disconnect event is asynchronous on both platforms.
    disconnect: () => Promise.resolve().then(close),
  };

  peripheral.radio.setLink({ timers, notify, close });

  return {
    connection,
    close,
    getSubscriptionCount: () => subscriptions.size,
    getPendingWriteCount: () => [...pendingOperations].filter(({ isWrite }) => isWrite).length,
  };
}
