import {
  createControllerLink,
  type ConnectionState,
  type ControllerInfo,
  type ControllerLink,
  type Scanner,
} from '@seamlight/core';
import { createStore } from 'zustand/vanilla';
import type { Environment } from './environment';
import { DELIVERY_FAILURE_MESSAGES } from './failure-messages';
import { subscribeToAppState, type LifecycleStore } from './lifecycle-store';
import type { SettingsStore } from './settings-store';
import { selectAreSettingsReadable, type StorageStore } from './storage-store';

type State = {
  connection: ConnectionState;
  /** The jacket has responded, and then stopped without the user asking for it. */
  isLinkInterrupted: boolean;
  /** Returns to the remembered controller if the user asked for the list and chose none. */
  cancelControllerList(): void;
} & Pick<
  ControllerLink,
  | 'reconnect'
  | 'disconnect'
  | 'listControllers'
  | 'chooseController'
  | 'readRssi'
  | 'sendLayout'
  | 'importLayout'
>;

type Sources = {
  settings: SettingsStore;
  storage: StorageStore;
  lifecycle: LifecycleStore;
  scanner: Scanner;
};

export function isResponding(connection: ConnectionState): boolean {
  return connection.status === 'connected' && connection.isResponding;
}

function getIsLinkInterrupted(connection: ConnectionState, previous: State): boolean {
  if (isResponding(connection) || connection.status === 'idle') return false;
  if (previous.isLinkInterrupted) return true;
  return isResponding(previous.connection) && connection.status !== 'choosing';
}

/** Also returns the link, whose output and audio methods are for other stores and not for screens. */
export function createConnectionStore({ devices, showToast, addCleanup }: Environment, sources: Sources) {
  const { settings, storage, lifecycle, scanner } = sources;

  const store = createStore<State>((_, get) => ({
    connection: { status: 'scanning' },
    isLinkInterrupted: false,
    reconnect: () => link.reconnect(),
    disconnect: () => link.disconnect(),
    listControllers: () => link.listControllers(),
    cancelControllerList() {
      const { connection } = get();
      if (connection.status === 'choosing' && connection.isManual) link.reconnect();
    },
    chooseController: (id) => link.chooseController(id),
    readRssi: () => link.readRssi(),
    sendLayout: (layout, onProgress) => link.sendLayout(layout, onProgress),
    importLayout: () => link.importLayout(),
  }));

  const link: ControllerLink = createControllerLink({
    transport: devices.bluetooth,
    scanner,
    lastControllerId: settings.getState().lastControllerId,
    canConnectUnasked: selectAreSettingsReadable(storage.getState()),
    onStateChange(connection) {
      store.setState((previous) => ({
        connection,
        isLinkInterrupted: getIsLinkInterrupted(connection, previous),
      }));
      if (
        connection.status === 'connected' &&
        connection.controller.id !== settings.getState().lastControllerId
      ) {
        settings.getState().updateSettings({ lastControllerId: connection.controller.id });
      }
    },
    onDeliveryFailure: (failure) => showToast({ message: DELIVERY_FAILURE_MESSAGES[failure] }),
  });

  subscribeToAppState(lifecycle, 'active', () => link.handleForeground());
  addCleanup(() => link.dispose());
  return { store, link };
}

export type ConnectionStore = ReturnType<typeof createConnectionStore>['store'];

export function selectController({ connection }: State): ControllerInfo | null {
  return connection.status === 'connected' ? connection.controller : null;
}
