import type { Advertisement, BleTransport } from '@seamlight/core';
import type { FakePeripheral } from './peripheral';
import { createTimerGroup } from './timer-group';

const ADVERTISING_INTERVAL_MS = 100;
/** Android allows five scan starts in any 30 s. */
const MAX_SCAN_STARTS = 5;
const SCAN_LIMIT_WINDOW_MS = 30_000;

export function describePeripheral(peripheral: FakePeripheral): Advertisement {
  const { advertisedServiceUuid } = peripheral.radio.profile;
  return {
    id: peripheral.id,
    name: peripheral.name,
    serviceUuids: advertisedServiceUuid ? [advertisedServiceUuid] : [],
    rssi: peripheral.getConditions().rssi,
  };
}

function createPackets(peripheral: FakePeripheral, scanElapsedMs: number): Advertisement[] {
  const { profile, isReachable } = peripheral.radio;
  const { isHeldBySystem, serviceUuidDelayMs } = peripheral.getConditions();
  const isBusy = isHeldBySystem || (peripheral.isConnected() && !profile.advertisesWhileConnected);
  if (!isReachable() || isBusy) return [];

  const packet = describePeripheral(peripheral);
  if (scanElapsedMs < serviceUuidDelayMs) packet.serviceUuids = [];
  return profile.usesScanResponse ? [{ ...packet, name: null, serviceUuids: [] }, packet] : [packet];
}

export function createScanning(getPeripherals: () => FakePeripheral[], isBluetoothOn: () => boolean) {
  let startTimesMs: number[] = [];
  let failActiveScan: ((error: Error) => void) | null = null;

  function findStartError(): Error | null {
    if (!isBluetoothOn()) return new Error('Bluetooth is unavailable');
    if (failActiveScan) return new Error('A scan is already running');
    startTimesMs = startTimesMs.filter((timeMs) => performance.now() - timeMs < SCAN_LIMIT_WINDOW_MS);
    if (startTimesMs.length >= MAX_SCAN_STARTS) return new Error('Scanning too frequently');
    return null;
  }

  const scan: BleTransport['scan'] = (onAdvertisement, onError) => {
    const timers = createTimerGroup();
    const startError = findStartError();
    if (startError) {
      timers.startTimeout(() => onError(startError), 0);
      return timers.clear;
    }

    function stopScan() {
      timers.clear();
      if (failActiveScan === endScanWithError) failActiveScan = null;
    }

    function endScanWithError(error: Error) {
      stopScan();
      onError(error);
    }

    const startedAtMs = performance.now();
    startTimesMs.push(startedAtMs);
    failActiveScan = endScanWithError;
    timers.startInterval(() => {
      const elapsedMs = performance.now() - startedAtMs;
      for (const packet of getPeripherals().flatMap((peripheral) => createPackets(peripheral, elapsedMs))) {
        if (failActiveScan === endScanWithError) onAdvertisement(packet);
      }
    }, ADVERTISING_INTERVAL_MS);
    return stopScan;
  };

  return {
    scan,
    failScan: (error: Error) => failActiveScan?.(error),
    isScanning: () => failActiveScan !== null,
  };
}
