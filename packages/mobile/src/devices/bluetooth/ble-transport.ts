import type { BleTransport } from '@seamlight/core';
import { BleManager } from 'react-native-ble-plx';
import { createAvailabilityMonitor } from './ble-availability';
import { createConnect } from './ble-connection-attempt';
import { translateBleError } from './ble-errors';
import { createAdvertisement, createScan } from './ble-scan';

export function createBleTransport(): BleTransport {
  let manager: BleManager | undefined;
  // Created on first use, because creating it opens the permission dialog on iOS.
  const getManager = () => (manager ??= new BleManager());
  const { watchAvailability, refreshAvailability } = createAvailabilityMonitor(getManager);

  async function listConnectedDevices(serviceUuid: string) {
    try {
      const devices = await getManager().connectedDevices([serviceUuid]);
      // Service UUIDs come from advertisements, which a connected device does not send.
      return devices.map((device) => ({ ...createAdvertisement(device), serviceUuids: [serviceUuid] }));
    } catch (error) {
      throw translateBleError(error);
    }
  }

  return {
    watchAvailability,
    // On Android, a failed scan can be the first sign that location services were switched off.
    scan: createScan(getManager, refreshAvailability),
    listConnectedDevices,
    connect: createConnect(getManager),
  };
}
