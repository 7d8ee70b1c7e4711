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
  /** Connects to the remembered sensor, if there is one. Does nothing if already started. */
  start(): void;
  /** Starts the monitor, and searches for 10 s. */
  findSensors(): void;
  /** Starts the monitor and ends the search. Once connected, `id` replaces a device with the same source. */
  chooseSensor(id: string): void;
  /** Disconnects and forgets `id`, or every sensor if it is omitted. */
  forgetSensor(id?: string): void;
  /** Releases every connection, scan and timer. The sensor stays remembered, and `start` may follow. */
  stop(): void;
};
