import type { BleManager, Subscription } from 'react-native-ble-plx';
import { ignoreBleError, translateBleError } from './ble-errors';

/** The lifetime of one native link, from the start of the connection attempt until it is closed or lost. */
export type BleLink = {
  manager: BleManager;
  deviceId: string;
  /** Call once. Resolves when the link is up; its services are not discovered yet. */
  open(timeoutMs: number): Promise<void>;
  /** Rejects as soon as the link closes, even if the native promise never settles. */
  runOperation<Result>(startOperation: () => Promise<Result>): Promise<Result>;
  /** Returns a function that removes `subscription`. Closing the link removes it too. */
  trackSubscription(subscription: Subscription): () => void;
  isClosed(): boolean;
  /** Pending operations reject with `reason`. Resolves once the native link is released. Never rejects. */
  close(reason?: Error): Promise<void>;
};

export function createBleLink(
  manager: BleManager,
  deviceId: string,
  onClose: (released: Promise<void>) => void,
): BleLink {
  const pendingRejections = new Set<(reason: Error) => void>();
  const subscriptions = new Set<Subscription>();
  let nativeAttempt: Promise<unknown> | null = null;
  let isEstablished = false;
  let closure: { reason: Error; released: Promise<void> } | null = null;

  function runOperation<Result>(startOperation: () => Promise<Result>): Promise<Result> {
    if (closure) return Promise.reject(closure.reason);
    return new Promise((resolve, reject) => {
      pendingRejections.add(reject);
      startOperation()
        .then(resolve, (error) => reject(translateBleError(error)))
        .finally(() => pendingRejections.delete(reject));
    });
  }

  function trackSubscription(subscription: Subscription) {
    subscriptions.add(subscription);
    return () => {
      if (subscriptions.delete(subscription)) subscription.remove();
    };
  }

  async function open(timeoutMs: number) {
    await runOperation(() => {
      // The native timeout also runs while Android suspends JavaScript timers.
      nativeAttempt = manager.connectToDevice(deviceId, { timeout: timeoutMs });
      return nativeAttempt;
    });
    if (closure) throw closure.reason;
    isEstablished = true;
    // Not earlier: Android first disconnects a device that is still connected, which fires this event too.
    trackSubscription(manager.onDeviceDisconnected(deviceId, () => void close()));
  }

  async function releaseNativeLink() {
    if (!nativeAttempt) return;
    const cancelConnection = () => manager.cancelDeviceConnection(deviceId).catch(ignoreBleError);
    await cancelConnection();
    // On Android a cancellation can overtake the attempt, which then succeeds with no owner.
    if (!isEstablished) await nativeAttempt.then(cancelConnection, ignoreBleError);
  }

  function close(reason = new Error(`Device ${deviceId} disconnected`)): Promise<void> {
    if (closure) return closure.released;
    subscriptions.forEach((subscription) => subscription.remove());
    subscriptions.clear();
    pendingRejections.forEach((reject) => reject(reason));
    pendingRejections.clear();
    const released = releaseNativeLink();
    closure = { reason, released };
    onClose(released);
    return released;
  }

  return {
    manager,
    deviceId,
    open,
    runOperation,
    trackSubscription,
    isClosed: () => closure !== null,
    close,
  };
}
