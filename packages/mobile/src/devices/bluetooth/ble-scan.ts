import type { Advertisement, BleTransport } from '@seamlight/core';
import { ScanMode, type BleManager, type Device } from 'react-native-ble-plx';
import { ignoreBleError, translateBleError } from './ble-errors';

/** iOS and Android both report this when no signal strength is available. */
const RSSI_UNAVAILABLE = 127;

export function createAdvertisement(device: Device): Advertisement {
  return {
    id: device.id,
    // `name` is cached by the system, so it can be out of date.
    name: device.localName ?? device.name,
    serviceUuids: device.serviceUUIDs?.map((uuid) => uuid.toLowerCase()) ?? [],
    rssi: device.rssi === RSSI_UNAVAILABLE ? null : device.rssi,
  };
}

export function createScan(getManager: () => BleManager, onScanFailure: () => void): BleTransport['scan'] {
  let activeScan: symbol | null = null;

  return (onAdvertisement, onError) => {
    // A second `startDeviceScan` would leak the first scan and its listener.
    if (activeScan) throw new Error('scan() was called while another scan is running');
    const scan = Symbol('scan');
    activeScan = scan;

    function stopScan() {
      if (activeScan !== scan) return;
      activeScan = null;
      getManager().stopDeviceScan().catch(ignoreBleError);
    }

    function failScan(error: unknown) {
      if (activeScan !== scan) return;
      // The native scan has ended, but only `stopDeviceScan` removes the library's listener.
      stopScan();
      onScanFailure();
      onError(translateBleError(error));
    }

    getManager()
      .startDeviceScan(null, { allowDuplicates: true, scanMode: ScanMode.LowLatency }, (error, device) => {
        if (error) failScan(error);
        else if (device && activeScan === scan) onAdvertisement(createAdvertisement(device));
      })
      .catch(failScan);

    return stopScan;
  };
}
