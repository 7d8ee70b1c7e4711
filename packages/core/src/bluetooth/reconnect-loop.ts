import { getReconnectDelayMs } from './backoff';
import type { BleConnection, BleTransport } from './transport';

const CONNECT_TIMEOUT_MS = 8000;

type ReconnectLoopOptions = {
  transport: BleTransport;
  deviceId: string;
  mtu?: number;
  /** `signal` aborts when the connection ends, for any reason. A rejection ends the connection. */
  onConnect(connection: BleConnection, signal: AbortSignal): Promise<void>;
  /** An attempt failed or the connection ended, and the next attempt is scheduled. */
  onClose(): void;
};

export type ReconnectLoop = {
  /** Call it once the device has proved usable, so that one that fails after every connect still backs off. */
  resetBackoff(): void;
  skipBackoffDelay(): void;
  /** Ends the connection as if the link had been lost. */
  dropConnection(): void;
  /** Disconnects and makes no further attempt. Does not call `onClose`. */
  stop(): void;
};

/** Connects to one device by id, without a scan, and reconnects with backoff until stopped. */
export function startReconnectLoop(options: ReconnectLoopOptions): ReconnectLoop {
  const { transport, deviceId, mtu } = options;
  let currentAttempt: AbortController;
  let attemptIndex = 0;
  let backoffTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelBackoffDelay() {
    clearTimeout(backoffTimer);
    backoffTimer = undefined;
  }

  /** A failed attempt reports both a rejection and a disconnect event; only the first counts. */
  function endAttempt(attempt: AbortController) {
    if (attempt.signal.aborted) return;
    attempt.abort();
    backoffTimer = setTimeout(startAttempt, getReconnectDelayMs(attemptIndex++));
    options.onClose();
  }

  async function openConnection(attempt: AbortController) {
    const { signal } = attempt;
    // The transport's own timeout covers the link only; service discovery can hang after it.
    const timeoutTimer = setTimeout(() => endAttempt(attempt), CONNECT_TIMEOUT_MS);
    signal.addEventListener('abort', () => clearTimeout(timeoutTimer));
    const connection = await transport.connect(deviceId, {
      timeoutMs: CONNECT_TIMEOUT_MS,
      mtu,
      signal,
      onDisconnect: () => endAttempt(attempt),
    });
    clearTimeout(timeoutTimer);
    if (signal.aborted) return connection.disconnect();
    signal.addEventListener('abort', () => void connection.disconnect());
    await options.onConnect(connection, signal);
  }

  function startAttempt() {
    cancelBackoffDelay();
    const attempt = new AbortController();
    currentAttempt = attempt;
    openConnection(attempt).catch(() => endAttempt(attempt));
  }

  startAttempt();

  return {
    resetBackoff() {
      attemptIndex = 0;
    },
    skipBackoffDelay() {
      if (backoffTimer !== undefined) startAttempt();
    },
    dropConnection: () => endAttempt(currentAttempt),
    stop() {
      cancelBackoffDelay();
      currentAttempt.abort();
    },
  };
}
