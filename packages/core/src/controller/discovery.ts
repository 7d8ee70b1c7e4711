import type { Scanner } from '../bluetooth/scanner';
import type { Advertisement, Unsubscribe } from '../bluetooth/transport';
import { createNearbyController, findOtherFirmwareName, listCompatibleControllers } from './advertisements';
import type { ConnectionState, NearbyController } from './link-types';
import { createTimers } from './timers';

const SCAN_DURATION_MS = 10_000;
/** How long after the first controller is seen a second one still prevents an automatic connection. */
const COLLECTION_DURATION_MS = 1500;

type DiscoveryOptions = {
  scanner: Scanner;
  rememberedId: string | null;
  /** Whether a lone controller is selected when `rememberedId` is null. */
  canConnectUnasked: boolean;
  /** The user asked for the list, so no controller is selected automatically. */
  isManual: boolean;
  onListChange(state: ConnectionState): void;
  /** Ends the discovery. */
  onSelect(controller: NearbyController): void;
  /** Ends the discovery with nothing selected. */
  onEnd(state: ConnectionState): void;
};

/** Updates the `listed` rows in place and appends new ones, so that no row moves under a finger. */
function mergeControllers(listed: NearbyController[], found: NearbyController[]): NearbyController[] {
  const controllersById = new Map([...listed, ...found].map((controller) => [controller.id, controller]));
  return [...controllersById.values()];
}

/** Runs one scan and decides which controller to use. No callback runs before it returns. */
export function startDiscovery(options: DiscoveryOptions): Unsubscribe {
  const { scanner, rememberedId, canConnectUnasked, isManual } = options;
  const timers = createTimers();
  let devices: Advertisement[] = [];
  let controllers: NearbyController[] = [];
  let phase: 'starting' | 'searching' | 'collecting' | 'listing' = 'starting';

  function stopDiscovery() {
    timers.dispose();
    stopWatching();
  }

  function selectController(controller: NearbyController) {
    stopDiscovery();
    options.onSelect(controller);
  }

  /** With a remembered controller absent, the only one in range is probably a stranger's. */
  function canSelectOnlyController(): boolean {
    return phase === 'collecting' && controllers.length === 1 && rememberedId === null && canConnectUnasked;
  }

  function publishList() {
    options.onListChange({ status: 'choosing', controllers, isScanning: true, isManual });
  }

  function endCollection() {
    if (canSelectOnlyController()) return selectController(controllers[0]);
    phase = 'listing';
    publishList();
  }

  function getFinalState(): ConnectionState {
    if (isManual || controllers.length > 0) {
      return { status: 'choosing', controllers, isScanning: false, isManual };
    }
    const name = findOtherFirmwareName(devices);
    return name ? { status: 'incompatible', name } : { status: 'notFound' };
  }

  function endScan() {
    if (canSelectOnlyController()) return selectController(controllers[0]);
    stopDiscovery();
    options.onEnd(getFinalState());
  }

  function handleDevices(newDevices: Advertisement[]) {
    const remembered = isManual ? undefined : newDevices.find(({ id }) => id === rememberedId);
    if (remembered) return selectController(createNearbyController(remembered));

    devices = newDevices;
    const found = listCompatibleControllers(devices);
    controllers = phase === 'listing' ? mergeControllers(controllers, found) : found;
    if (phase === 'starting') {
      phase = isManual ? 'listing' : 'searching';
      timers.setTimeout(endScan, SCAN_DURATION_MS);
    }
    if (phase === 'searching' && controllers.length > 0) {
      phase = 'collecting';
      timers.setTimeout(endCollection, COLLECTION_DURATION_MS);
    }
    if (phase === 'listing') publishList();
  }

  const stopWatching = scanner.watchDevices(handleDevices, endScan);
  return stopDiscovery;
}
