import { startReconnectLoop, type ReconnectLoop } from '../bluetooth/reconnect-loop';
import type { BleConnection, BleTransport } from '../bluetooth/transport';
import { MEASUREMENT } from './gatt';
import { parseHeartRateMeasurement } from './measurement';
import type { HeartRateSensor, HeartRateSource } from './monitor-types';
import { identifySource } from './source';

const STALE_TIMEOUT_MS = 5000;

type SensorLinkState = {
  name: string | null;
  status: Exclude<HeartRateSensor['status'], 'available'>;
  source: HeartRateSource | null;
  bpm: number | null;
  isStale: boolean;
};

type SensorLinkOptions = {
  transport: BleTransport;
  id: string;
  advertisedName: string | null;
  onFirstConnect(source: HeartRateSource): void;
  onChange(): void;
};

export type SensorLink = {
  getState(): SensorLinkState;
  /** Connects now, and reconnects with backoff until `suspend` or `dispose`. */
  resume(): void;
  /** The last reading still expires. */
  suspend(): void;
  dispose(): void;
};

/** The connection to one heart-rate device. It starts suspended. */
export function createSensorLink(options: SensorLinkOptions): SensorLink {
  const { transport, id, advertisedName, onFirstConnect, onChange } = options;
  let state: SensorLinkState = {
    name: advertisedName,
    status: 'connecting',
    source: null,
    bpm: null,
    isStale: false,
  };
  let reconnectLoop: ReconnectLoop | null = null;
  let staleTimer: ReturnType<typeof setTimeout> | undefined;

  function updateState(changes: Partial<SensorLinkState>) {
    state = { ...state, ...changes };
    onChange();
  }

  function restartStaleTimer() {
    clearTimeout(staleTimer);
    staleTimer = setTimeout(() => updateState({ bpm: null, isStale: true }), STALE_TIMEOUT_MS);
    state = { ...state, isStale: false };
  }

  function handleMeasurement(bytes: Uint8Array) {
    reconnectLoop?.resetBackoff();
    const bpm = parseHeartRateMeasurement(bytes);
    if (bpm === null) return;
    restartStaleTimer();
    updateState({ bpm });
  }

  async function subscribeToMeasurements(connection: BleConnection, signal: AbortSignal) {
    // A watch can offer the service only while its broadcast mode is on.
    if (!connection.hasCharacteristic(MEASUREMENT)) return reconnectLoop?.dropConnection();

    const name = advertisedName ?? connection.name;
    const source = await identifySource(connection, name ?? '');
    if (signal.aborted) return;
    signal.addEventListener('abort', connection.subscribe(MEASUREMENT, handleMeasurement));
    if (state.source === null) {
      restartStaleTimer();
      onFirstConnect(source);
    }
    updateState({ name, source, status: 'connected' });
  }

  restartStaleTimer();

  return {
    getState: () => state,
    resume() {
      reconnectLoop?.stop();
      reconnectLoop = startReconnectLoop({
        transport,
        deviceId: id,
        onConnect: subscribeToMeasurements,
        onClose: () => updateState({ status: 'reconnecting' }),
      });
    },
    suspend() {
      reconnectLoop?.stop();
      if (state.status === 'connected') updateState({ status: 'reconnecting' });
    },
    dispose() {
      reconnectLoop?.stop();
      clearTimeout(staleTimer);
    },
  };
}
