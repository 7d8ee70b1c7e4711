import { CONNECT_TIMEOUT_MS, getReconnectDelayMs } from '../bluetooth/backoff';
import type { BleConnection, BleTransport, Unsubscribe } from '../bluetooth/transport';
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
  let attempt: AbortController | null = null;
  let connection: BleConnection | null = null;
  let unsubscribe: Unsubscribe | null = null;
  let reconnectAttemptIndex = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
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
    // Not on connect: a device that drops every link at once must still back off.
    reconnectAttemptIndex = 0;
    const bpm = parseHeartRateMeasurement(bytes);
    if (bpm === null) return;
    restartStaleTimer();
    updateState({ bpm });
  }

  function releaseConnection() {
    clearTimeout(reconnectTimer);
    attempt?.abort();
    unsubscribe?.();
    void connection?.disconnect();
    attempt = unsubscribe = connection = null;
  }

  /** A failed attempt reports both a rejection and a disconnect event; only the first counts. */
  function handleLinkLoss(signal: AbortSignal) {
    if (signal.aborted) return;
    releaseConnection();
    reconnectTimer = setTimeout(connect, getReconnectDelayMs(reconnectAttemptIndex++));
    updateState({ status: 'reconnecting' });
  }

  async function openConnection(signal: AbortSignal) {
    const onDisconnect = () => handleLinkLoss(signal);
    const opened = await transport.connect(id, { timeoutMs: CONNECT_TIMEOUT_MS, signal, onDisconnect });
    if (signal.aborted) return opened.disconnect();
    connection = opened;
    // A watch can offer the service only while its broadcast mode is on.
    if (!opened.hasCharacteristic(MEASUREMENT)) return handleLinkLoss(signal);

    const name = advertisedName ?? opened.name;
    const source = await identifySource(opened, name ?? '');
    if (signal.aborted) return;
    unsubscribe = opened.subscribe(MEASUREMENT, handleMeasurement);
    if (state.source === null) {
      restartStaleTimer();
      onFirstConnect(source);
    }
    updateState({ name, source, status: 'connected' });
  }

  function connect() {
    attempt = new AbortController();
    const { signal } = attempt;
    openConnection(signal).catch(() => handleLinkLoss(signal));
  }

  restartStaleTimer();

  return {
    getState: () => state,
    resume() {
      releaseConnection();
      reconnectAttemptIndex = 0;
      connect();
    },
    suspend() {
      releaseConnection();
      if (state.status === 'connected') updateState({ status: 'reconnecting' });
    },
    dispose() {
      releaseConnection();
      clearTimeout(staleTimer);
    },
  };
}
