import type { Scanner } from '../bluetooth/scanner';
import type { Advertisement, BleTransport, Unsubscribe } from '../bluetooth/transport';
import { HEART_RATE_SERVICE_UUID } from './gatt';

const SEARCH_DURATION_MS = 10_000;

type SearchOptions = {
  transport: BleTransport;
  scanner: Scanner;
  onSensors(sensors: Advertisement[]): void;
  onEnd(outcome: 'completed' | 'failed'): void;
};

/** Reports advertising sensors and those that the system holds. Cancelling does not call `onEnd`. */
export function searchSensors({ transport, scanner, onSensors, onEnd }: SearchOptions): Unsubscribe {
  let isActive = true;
  let endTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelSearch() {
    isActive = false;
    clearTimeout(endTimer);
    stopWatching();
  }

  function endSearch(outcome: 'completed' | 'failed') {
    cancelSearch();
    onEnd(outcome);
  }

  const stopWatching = scanner.watchDevices(
    (devices) => {
      // The scanner can defer its start; its first call means that the scan is running.
      endTimer ??= setTimeout(() => endSearch('completed'), SEARCH_DURATION_MS);
      onSensors(devices.filter(({ serviceUuids }) => serviceUuids.includes(HEART_RATE_SERVICE_UUID)));
    },
    () => endSearch('failed'),
  );

  void transport
    .listConnectedDevices(HEART_RATE_SERVICE_UUID)
    .catch(() => [])
    .then((sensors) => {
      if (isActive) onSensors(sensors);
    });

  return cancelSearch;
}
