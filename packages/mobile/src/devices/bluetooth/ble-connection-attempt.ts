import type { BleTransport } from '@seamlight/core';
import type { BleManager } from 'react-native-ble-plx';
import { prepareConnection } from './ble-gatt-operations';
import { createBleLink } from './ble-link-lifetime';

export function createConnect(getManager: () => BleManager): BleTransport['connect'] {
  /** The library addresses links by device id, so a late cancellation would end that device's next link. */
  const pendingReleases = new Map<string, Promise<void>>();

  return async (deviceId, { timeoutMs, mtu, signal, onDisconnect }) => {
    const cancellation = new Error(`Connection to ${deviceId} was cancelled`);
    if (signal.aborted) throw cancellation;

    // Removed when taken, so that a release that never settles blocks only one attempt.
    const previousRelease = pendingReleases.get(deviceId);
    pendingReleases.delete(deviceId);

    let isReady = false;
    const link = createBleLink(getManager(), deviceId, (released) => {
      pendingReleases.set(deviceId, released);
      if (isReady) onDisconnect();
    });

    const cancelAttempt = () => void link.close(cancellation);
    signal.addEventListener('abort', cancelAttempt);
    // The native timeout does not cover MTU negotiation or service discovery.
    const timeoutTimer = setTimeout(() => {
      void link.close(new Error(`Connection to ${deviceId} timed out after ${timeoutMs} ms`));
    }, timeoutMs);

    try {
      if (previousRelease) await link.runOperation(() => previousRelease);
      await link.open(timeoutMs);
      const connection = await prepareConnection(link, mtu);
      if (link.isClosed()) throw cancellation;
      isReady = true;
      return connection;
    } catch (error) {
      void link.close();
      throw error;
    } finally {
      clearTimeout(timeoutTimer);
      signal.removeEventListener('abort', cancelAttempt);
    }
  };
}
