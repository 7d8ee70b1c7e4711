import type { BluetoothAvailability } from '../bluetooth/transport';

export type HeartRateSource = 'sensor' | 'watch';

export type HeartRateReading = { bpm: number; source: HeartRateSource; name: string };

export type HeartRateSensor = {
  id: string;
  name: string;
  /** Null for a sensor that was not seen advertising. */
  rssi: number | null;
  /** `available`: found, but not chosen. `reconnecting`: the link was lost, or an attempt failed. */
  status: 'available' | 'connecting' | 'connected' | 'reconnecting';
  /** Null until the first connection. */
  source: HeartRateSource | null;
};

export type HeartRateState = {
  /** Searching and connecting need `on`. */
  availability: BluetoothAvailability;
  /** `idle` also follows a search that found a sensor. */
  search: 'idle' | 'searching' | 'noneFound' | 'failed';
  /** Chosen sensors and those of the last search. The order is stable, so rows do not move under a finger. */
  sensors: HeartRateSensor[];
  /** The id to store and pass as `lastSensorId` at the next launch. */
  lastSensorId: string | null;
  /** Null after 5 s without data. */
  reading: HeartRateReading | null;
  /** A sensor is chosen, but none has delivered data for 5 s. A new sensor starts with 5 s of its own. */
  isStale: boolean;
};

export type HeartRateMonitor = {
  getState(): HeartRateState;
  /** Connects to the remembered sensor, unless a sensor is already connected or connecting. */
  start(): void;
  /** Searches for 10 s. Connects to nothing. */
  findSensors(): void;
  /** Ends the search and connects. Once connected, `id` replaces a device with the same source. */
  chooseSensor(id: string): void;
  /** Disconnects and forgets every sensor. */
  forgetSensors(): void;
  /** Releases every connection, scan and timer. The sensor stays remembered, and `start` may follow. */
  stop(): void;
};
