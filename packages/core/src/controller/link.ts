import type { Scanner } from '../bluetooth/scanner';
import type { BleTransport, BluetoothAvailability, Unsubscribe } from '../bluetooth/transport';
import type { Output } from '../output/output';
import { UNNAMED_CONTROLLER } from './advertisements';
import { startConnector, type ConnectionTarget, type Connector } from './connector';
import { startDiscovery } from './discovery';
import type { ConnectionState, ControllerLink, DeliveryFailure } from './link-types';
import { IMPORT_DISCONNECTED, SEND_DISCONNECTED, type Session } from './session';

type ControllerLinkOptions = {
  transport: BleTransport;
  scanner: Scanner;
  lastControllerId: string | null;
  /** False if `lastControllerId` could not be read: a lone controller is then offered, not connected. */
  canConnectUnasked: boolean;
  /** The state before the first call is `scanning`. */
  onStateChange(state: ConnectionState): void;
  onDeliveryFailure(failure: DeliveryFailure): void;
};

const UNAVAILABLE_STATES: Record<Exclude<BluetoothAvailability, 'on'>, ConnectionState> = {
  pending: { status: 'scanning' },
  off: { status: 'btOff' },
  permissionDenied: { status: 'permissionDenied' },
  locationOff: { status: 'locationOff' },
  unsupported: { status: 'unsupported' },
};

/** Finds a controller, stays connected to it, and keeps it showing the last output. */
export function createControllerLink(options: ControllerLinkOptions): ControllerLink {
  const { transport, scanner, canConnectUnasked, onDeliveryFailure } = options;
  let state: ConnectionState = { status: 'scanning' };
  let availability: BluetoothAvailability = 'pending';
  let rememberedId = options.lastControllerId;
  let output: Output | null = null;
  let isDisconnectedByUser = false;
  let isProbeEnabled = false;
  let isDisposed = false;
  let stopDiscovery: Unsubscribe | null = null;
  let connector: Connector | null = null;
  /** The previous connector, which may still be ending a brake, a signal or a test. */
  let stoppingConnector: Connector | null = null;
  let session: Session | null = null;

  /** Call it last in a transition: the listener may call back into the link. */
  function setState(newState: ConnectionState) {
    if (isDisposed || JSON.stringify(newState) === JSON.stringify(state)) return;
    state = newState;
    options.onStateChange(state);
  }

  function stopBluetoothActivity() {
    stopDiscovery?.();
    connector?.stopImmediately();
    stopDiscovery = connector = session = null;
  }

  /** For a user action after which nothing could end a brake, a signal or a test on the jacket. */
  function releaseController() {
    if (!connector) return;
    connector.stopGracefully();
    stoppingConnector = connector;
    connector = session = null;
  }

  /** With `isBackgroundAttempt`, failed attempts leave the state as it is. */
  function connectToTarget(
    target: ConnectionTarget,
    { isBackgroundAttempt }: { isBackgroundAttempt: boolean },
  ) {
    stopBluetoothActivity();
    // Links are addressed by device id, so a late disconnect would end the new connection.
    stoppingConnector?.stopImmediately();
    connector = startConnector({
      transport,
      target,
      onDeliveryFailure,
      onStateChange: setState,
      onOpen(openedSession) {
        session = openedSession;
        rememberedId = target.id;
        session.setLivenessProbeEnabled(isProbeEnabled);
        if (output) session.setOutput(output);
        setState(session.getState());
      },
      onClose(name) {
        const wasConnected = session !== null;
        session = null;
        if (availability !== 'on') restartLink();
        else if (wasConnected || !isBackgroundAttempt) setState({ status: 'reconnecting', name });
      },
      onIncompatible: (name) => setState({ status: 'incompatible', name }),
    });
  }

  function selectController(target: ConnectionTarget) {
    connectToTarget(target, { isBackgroundAttempt: false });
    setState({ status: 'connecting', name: target.name });
  }

  function restartLink({ isManual } = { isManual: false }) {
    stopBluetoothActivity();
    if (isDisposed) return;
    if (availability !== 'on') return setState(UNAVAILABLE_STATES[availability]);
    if (isDisconnectedByUser) return setState({ status: 'idle' });
    stopDiscovery = startDiscovery({
      scanner,
      rememberedId,
      canConnectUnasked,
      isManual,
      onListChange: setState,
      onSelect: selectController,
      onEnd(finalState) {
        if (rememberedId !== null && !isManual) {
          connectToTarget({ id: rememberedId, name: UNNAMED_CONTROLLER }, { isBackgroundAttempt: true });
        }
        setState(finalState);
      },
    });
    setState(
      isManual ? { status: 'choosing', controllers: [], isScanning: true, isManual } : { status: 'scanning' },
    );
  }

  const stopWatchingAvailability = transport.watchAvailability((newAvailability) => {
    if (newAvailability === availability) return;
    availability = newAvailability;
    // Only a scan needs location services, and an adapter reset ends the connection by itself.
    const keepsConnection = ['on', 'pending', 'locationOff'].includes(availability);
    if (!session || !keepsConnection) restartLink();
  });

  return {
    setOutput(newOutput) {
      output = newOutput;
      session?.setOutput(output);
    },
    sendAudioFrame: (frame) => session?.sendAudioFrame(frame),
    setLivenessProbeEnabled(isEnabled) {
      isProbeEnabled = isEnabled;
      session?.setLivenessProbeEnabled(isEnabled);
    },
    sendLayout: async (layout, onProgress) => session?.sendLayout(layout, onProgress) ?? SEND_DISCONNECTED,
    importLayout: async () => session?.importLayout() ?? IMPORT_DISCONNECTED,
    readRssi: async () => session?.readRssi() ?? null,
    reconnect() {
      isDisconnectedByUser = false;
      restartLink();
    },
    disconnect() {
      isDisconnectedByUser = true;
      releaseController();
      restartLink();
    },
    listControllers() {
      isDisconnectedByUser = false;
      releaseController();
      restartLink({ isManual: true });
    },
    chooseController(id) {
      if (isDisposed || state.status !== 'choosing') return;
      const controller = state.controllers.find((candidate) => candidate.id === id);
      if (controller) selectController(controller);
    },
    handleForeground() {
      if (connector) connector.skipBackoffDelay();
      else if (state.status === 'notFound') restartLink();
    },
    dispose() {
      isDisposed = true;
      stopWatchingAvailability();
      releaseController();
      stopBluetoothActivity();
    },
  };
}
