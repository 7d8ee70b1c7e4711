import { ATT_HEADER_BYTES, type BleConnection, type Characteristic } from '@seamlight/core';
import { fromByteArray, toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import { translateBleError } from './ble-errors';
import type { BleLink } from './ble-link-lifetime';

function getCharacteristicKey({ serviceUuid, uuid }: Characteristic): string {
  return `${serviceUuid}/${uuid}`.toLowerCase();
}

async function listCharacteristicKeys({ manager, deviceId }: BleLink): Promise<Set<string>> {
  const services = await manager.servicesForDevice(deviceId);
  const characteristics = await Promise.all(services.map((service) => service.characteristics()));
  return new Set(
    characteristics
      .flat()
      .map(({ serviceUUID, uuid }) => getCharacteristicKey({ serviceUuid: serviceUUID, uuid })),
  );
}

/** Negotiates the MTU and discovers the services of an open `link`. */
export async function prepareConnection(link: BleLink, requestedMtu?: number): Promise<BleConnection> {
  const { manager, deviceId, runOperation } = link;

  // iOS negotiates by itself. After a refusal the default MTU applies, which is enough for short messages.
  if (Platform.OS === 'android' && requestedMtu !== undefined) {
    await runOperation(() => manager.requestMTUForDevice(deviceId, requestedMtu).catch(() => null));
  }
  // iOS reports an MTU of 23 just after connecting, so it is read after discovery.
  const { name, mtu } = await runOperation(() =>
    manager.discoverAllServicesAndCharacteristicsForDevice(deviceId),
  );
  const characteristicKeys = await runOperation(() => listCharacteristicKeys(link));

  /** The library never splits a value, and a platform may truncate it without an error. */
  function encodePayload(bytes: Uint8Array): string {
    if (bytes.length > mtu - ATT_HEADER_BYTES) {
      throw new RangeError(`Write of ${bytes.length} bytes does not fit an MTU of ${mtu}`);
    }
    return fromByteArray(bytes);
  }

  return {
    name,
    mtu,
    hasCharacteristic: (characteristic) => characteristicKeys.has(getCharacteristicKey(characteristic)),

    async read({ serviceUuid, uuid }) {
      const { value } = await runOperation(() =>
        manager.readCharacteristicForDevice(deviceId, serviceUuid, uuid),
      );
      return toByteArray(value ?? '');
    },

    async write({ serviceUuid, uuid }, bytes) {
      const value = encodePayload(bytes);
      await runOperation(() =>
        manager.writeCharacteristicWithResponseForDevice(deviceId, serviceUuid, uuid, value),
      );
    },

    async writeWithoutResponse({ serviceUuid, uuid }, bytes) {
      const value = encodePayload(bytes);
      await runOperation(() =>
        manager.writeCharacteristicWithoutResponseForDevice(deviceId, serviceUuid, uuid, value),
      );
    },

    subscribe({ serviceUuid, uuid }, onValue) {
      if (link.isClosed()) return () => {};
      let isSubscribed = true;
      const monitor = manager.monitorCharacteristicForDevice(
        deviceId,
        serviceUuid,
        uuid,
        (error, characteristic) => {
          // Removing a monitor reports OperationCancelled.
          if (!isSubscribed) return;
          // Any other error ends the notifications for good. Closing the link makes its owner reconnect.
          if (error) void link.close(translateBleError(error));
          else onValue(toByteArray(characteristic?.value ?? ''));
        },
      );
      return link.trackSubscription({
        remove() {
          isSubscribed = false;
          monitor.remove();
        },
      });
    },

    async readRssi() {
      const { rssi } = await runOperation(() => manager.readRSSIForDevice(deviceId));
      if (rssi === null) throw new Error(`Device ${deviceId} reported no RSSI`);
      return rssi;
    },

    disconnect: () => link.close(),
  };
}
