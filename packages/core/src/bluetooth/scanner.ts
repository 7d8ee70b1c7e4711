import type { Advertisement, BleTransport, Unsubscribe } from './transport';

/** Android silently ignores the sixth scan start in 30 s. The extra second covers clock differences. */
const MAX_STARTS_PER_WINDOW = 5;
const START_WINDOW_MS = 31_000;
const PUBLISH_INTERVAL_MS = 250;
/** Phones rotate their addresses, so without expiry a long scan in a crowd would grow without bound. */
const DEVICE_EXPIRY_MS = 15_000;

export type Scanner = {
  /**
   * `onDevices` receives every device in range, at most every 250 ms. Its first call, possibly with an empty
   * list, means that the scan is running: start a scan timeout there, since the start can be deferred by up
   * to 31 s. `onError` ends the subscription. Neither is called before `watchDevices` returns.
   */
  watchDevices(onDevices: (devices: Advertisement[]) => void, onError: (error: Error) => void): Unsubscribe;
};

type Watcher = { onDevices(devices: Advertisement[]): void; onError(error: Error): void };
type ScanRecord = { device: Advertisement; seenAtMs: number };

function mergeAdvertisements(previous: Advertisement, packet: Advertisement): Advertisement {
  const isKnownUuid = (uuid: string) => previous.serviceUuids.includes(uuid);
  return {
    id: packet.id,
    name: packet.name ?? previous.name,
    rssi: packet.rssi ?? previous.rssi,
    serviceUuids: packet.serviceUuids.every(isKnownUuid)
      ? previous.serviceUuids
      : [...new Set([...previous.serviceUuids, ...packet.serviceUuids])],
  };
}

/** The only caller of `transport.scan`: one scan runs while there is at least one watcher. */
export function createScanner(transport: Pick<BleTransport, 'scan'>): Scanner {
  const watchers = new Set<Watcher>();
  const records = new Map<string, ScanRecord>();
  let startTimesMs: number[] = [];
  let stopTransportScan: Unsubscribe | null = null;
  /** Holds the deferred start, or the next publication while the scan runs. */
  let timer: ReturnType<typeof setTimeout> | undefined;
  let scanError: Error | null = null;
  let hasChanges = false;

  function recordAdvertisement(packet: Advertisement) {
    const previous = records.get(packet.id);
    const device = previous ? mergeAdvertisements(previous.device, packet) : packet;
    records.set(packet.id, { device, seenAtMs: performance.now() });
    hasChanges = true;
  }

  function removeExpiredRecords() {
    const oldestAllowedMs = performance.now() - DEVICE_EXPIRY_MS;
    for (const [id, { seenAtMs }] of records) {
      if (seenAtMs >= oldestAllowedMs) continue;
      records.delete(id);
      hasChanges = true;
    }
  }

  function publishError(error: Error) {
    const failedWatchers = [...watchers];
    watchers.clear();
    stopScan();
    for (const watcher of failedWatchers) watcher.onError(error);
  }

  function publishDevices() {
    if (scanError) return publishError(scanError);
    timer = setTimeout(publishDevices, PUBLISH_INTERVAL_MS);
    removeExpiredRecords();
    if (!hasChanges) return;
    hasChanges = false;
    const devices = Array.from(records.values(), ({ device }) => device);
    for (const watcher of [...watchers]) {
      if (watchers.has(watcher)) watcher.onDevices(devices);
    }
  }

  function startScan() {
    const nowMs = performance.now();
    startTimesMs = startTimesMs.filter((startMs) => nowMs - startMs < START_WINDOW_MS);
    if (startTimesMs.length >= MAX_STARTS_PER_WINDOW) {
      timer = setTimeout(startScan, startTimesMs[0] + START_WINDOW_MS - nowMs);
      return;
    }
    startTimesMs.push(nowMs);
    timer = setTimeout(publishDevices, PUBLISH_INTERVAL_MS);
    stopTransportScan = transport.scan(recordAdvertisement, (error) => {
      scanError = error;
    });
  }

  function stopScan() {
    clearTimeout(timer);
    stopTransportScan?.();
    stopTransportScan = null;
    scanError = null;
    records.clear();
  }

  return {
    watchDevices(onDevices, onError) {
      const watcher = { onDevices, onError };
      watchers.add(watcher);
      hasChanges = true;
      if (watchers.size === 1) startScan();
      return () => {
        if (watchers.delete(watcher) && watchers.size === 0) stopScan();
      };
    },
  };
}
