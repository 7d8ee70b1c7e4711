import { CONNECT_TIMEOUT_MS, getReconnectDelayMs } from '../bluetooth/backoff';
import type { BleConnection, BleTransport } from '../bluetooth/transport';
import { openSession, type Session, type SessionListeners } from './session';
import { SUPPORTED_PROTOCOLS } from './supported-protocols';
import { createTimers, type CancelTimer } from './timers';

/** Fits a 180-byte JSON message and the longest LEDLINK layout. */
const REQUESTED_MTU = 185;

export type ConnectionTarget = { id: string; name: string };

type ConnectorOptions = SessionListeners & {
  transport: BleTransport;
  target: ConnectionTarget;
  onOpen(session: Session): void;
  /** An attempt failed or the session ended; the next attempt is scheduled. */
  onClose(name: string): void;
  /** The device has no supported service. No further attempt is made. */
  onIncompatible(name: string): void;
};

export type Connector = { skipBackoffDelay(): void; stop(): void };

/** Connects to one controller by id, without a scan, and reconnects with backoff until stopped. */
export function startConnector(options: ConnectorOptions): Connector {
  const { transport, target, onStateChange, onDeliveryFailure } = options;
  const timers = createTimers();
  let name = target.name;
  let attemptIndex = 0;
  let attempt: AbortController;
  let cancelBackoffDelay: CancelTimer | null = null;

  function stop() {
    timers.dispose();
    cancelBackoffDelay = null;
    attempt.abort();
  }

  function endAttempt(endedAttempt: AbortController) {
    if (endedAttempt.signal.aborted) return;
    endedAttempt.abort();
    cancelBackoffDelay = timers.setTimeout(startAttempt, getReconnectDelayMs(attemptIndex++));
    options.onClose(name);
  }

  async function adoptConnection(connection: BleConnection, signal: AbortSignal) {
    if (signal.aborted) return connection.disconnect();
    signal.addEventListener('abort', () => void connection.disconnect());
    name = connection.name ?? name;
    const protocol = SUPPORTED_PROTOCOLS.find(({ commandCharacteristic }) =>
      connection.hasCharacteristic(commandCharacteristic),
    );
    if (!protocol) {
      stop();
      return options.onIncompatible(name);
    }
    const listeners = { onStateChange, onDeliveryFailure };
    const session = await openSession({ id: target.id, name, protocol, connection, signal, ...listeners });
    if (signal.aborted) return;
    attemptIndex = 0;
    options.onOpen(session);
  }

  function startAttempt() {
    const newAttempt = new AbortController();
    const { signal } = newAttempt;
    const endNewAttempt = () => endAttempt(newAttempt);
    attempt = newAttempt;
    cancelBackoffDelay = null;
    // The transport's own timeout covers the link only; service discovery can hang after it.
    const cancelTimeout = timers.setTimeout(endNewAttempt, CONNECT_TIMEOUT_MS);
    transport
      .connect(target.id, {
        timeoutMs: CONNECT_TIMEOUT_MS,
        mtu: REQUESTED_MTU,
        signal,
        onDisconnect: endNewAttempt,
      })
      .finally(cancelTimeout)
      .then((connection) => adoptConnection(connection, signal))
      .catch(endNewAttempt);
  }

  startAttempt();

  return {
    skipBackoffDelay() {
      if (!cancelBackoffDelay) return;
      cancelBackoffDelay();
      startAttempt();
    },
    stop,
  };
}
