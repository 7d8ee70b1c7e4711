import {
  createControllerLink,
  type ConnectionState,
  type ControllerInfo,
  type ControllerLink,
  type DeliveryFailure,
  type Scanner,
} from '@seamlight/core';
import { createStore } from 'zustand/vanilla';
import type { Environment } from './environment';
import { onAppState, type LifecycleStore } from './lifecycle-store';
import type { SettingsStore } from './settings-store';

export const DELIVERY_FAILURE_MESSAGES: Record<DeliveryFailure, string> = {
  noReply: 'The jacket didn’t answer. Move closer and check its power.',
  rejected: 'The jacket didn’t accept that. Its firmware may not support it.',
  mtuTooSmall: 'The Bluetooth link can’t carry that. Disconnect, then reconnect.',
};

type State = {
  connection: ConnectionState;
  /** The jacket has responded, and then stopped without the user asking for it. */
  isJacketLost: boolean;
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

type Sources = { settings: SettingsStore; lifecycle: LifecycleStore; scanner: Scanner };

function isResponding(connection: ConnectionState): boolean {
  return connection.status === 'connected' && connection.isResponding;
}

function getIsJacketLost(connection: ConnectionState, previous: State): boolean {
  if (isResponding(connection) || connection.status === 'idle') return false;
  if (previous.isJacketLost) return true;
  return isResponding(previous.connection) && connection.status !== 'choosing';
}

/** Also returns the link, whose output and audio methods are for other stores and not for screens. */
export function createConnectionStore({ devices, showToast, addCleanup }: Environment, sources: Sources) {
  const { settings, lifecycle, scanner } = sources;

  const store = createStore<State>(() => ({
    connection: { status: 'scanning' },
    isJacketLost: false,
    reconnect: () => link.reconnect(),
    disconnect: () => link.disconnect(),
    listControllers: () => link.listControllers(),
    chooseController: (id) => link.chooseController(id),
    readRssi: () => link.readRssi(),
    sendLayout: (layout, onProgress) => link.sendLayout(layout, onProgress),
    importLayout: () => link.importLayout(),
  }));

  const link: ControllerLink = createControllerLink({
    transport: devices.bluetooth,
    scanner,
    lastControllerId: settings.getState().lastControllerId,
    onStateChange(connection) {
      store.setState((previous) => ({ connection, isJacketLost: getIsJacketLost(connection, previous) }));
      if (
        connection.status === 'connected' &&
        connection.controller.id !== settings.getState().lastControllerId
      ) {
        settings.getState().updateSettings({ lastControllerId: connection.controller.id });
      }
    },
    onDeliveryFailure: (failure) => showToast({ message: DELIVERY_FAILURE_MESSAGES[failure] }),
  });

  onAppState(lifecycle, 'active', () => link.handleForeground());
  addCleanup(() => link.dispose());
  return { store, link };
}

export type ConnectionStore = ReturnType<typeof createConnectionStore>['store'];

export function selectController({ connection }: State): ControllerInfo | null {
  return connection.status === 'connected' ? connection.controller : null;
}
