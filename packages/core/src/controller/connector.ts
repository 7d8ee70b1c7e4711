import { startReconnectLoop } from '../bluetooth/reconnect-loop';
import type { BleConnection, BleTransport } from '../bluetooth/transport';
import { openSession, type ConnectedState, type Session, type SessionListeners } from './session';
import { SUPPORTED_PROTOCOLS } from './supported-protocols';

/** Fits a 180-byte JSON message and the longest LEDLINK layout. */
const REQUESTED_MTU = 185;
const STOP_TIMEOUT_MS = 1000;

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

export type Connector = {
  skipBackoffDelay(): void;
  /** Ends the brake, the signal and the test, and disconnects within `STOP_TIMEOUT_MS`. No listener is called. */
  stopGracefully(): void;
  stopImmediately(): void;
};

/** Opens a session on each connection to one controller, until stopped. */
export function startConnector(options: ConnectorOptions): Connector {
  const { transport, target, onDeliveryFailure } = options;
  let name = target.name;
  let session: Session | null = null;
  let wasResponding = true;
  let stopTimer: ReturnType<typeof setTimeout> | undefined;

  const reconnectLoop = startReconnectLoop({
    transport,
    deviceId: target.id,
    mtu: REQUESTED_MTU,
    onConnect: startSession,
    onClose() {
      session = null;
      if (stopTimer === undefined) options.onClose(name);
      else stopImmediately();
    },
  });

  function stopImmediately() {
    clearTimeout(stopTimer);
    session = null;
    reconnectLoop.stop();
  }

  function handleStateChange(state: ConnectedState) {
    wasResponding = state.isResponding;
    if (state.isResponding) reconnectLoop.resetBackoff();
    options.onStateChange(state);
  }

  async function startSession(connection: BleConnection, signal: AbortSignal) {
    name = connection.name ?? name;
    const protocol = SUPPORTED_PROTOCOLS.find(({ commandCharacteristic }) =>
      connection.hasCharacteristic(commandCharacteristic),
    );
    if (!protocol) {
      stopImmediately();
      return options.onIncompatible(name);
    }
    const openedSession = await openSession({
      id: target.id,
      name,
      protocol,
      connection,
      signal,
      wasResponding,
      onStateChange: handleStateChange,
      onDeliveryFailure,
      onStall: reconnectLoop.dropConnection,
    });
    if (signal.aborted) return;
    session = openedSession;
    if (wasResponding) reconnectLoop.resetBackoff();
    options.onOpen(session);
  }

  return {
    skipBackoffDelay: reconnectLoop.skipBackoffDelay,
    stopGracefully() {
      if (!session) return stopImmediately();
      stopTimer = setTimeout(stopImmediately, STOP_TIMEOUT_MS);
      void session.close().then(stopImmediately);
    },
    stopImmediately,
  };
}
