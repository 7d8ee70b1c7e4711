import type { Scanner } from '../bluetooth/scanner';
import type { Advertisement, BleTransport, BluetoothAvailability, Unsubscribe } from '../bluetooth/transport';
import { summarizeSensors } from './monitor-state';
import type { HeartRateMonitor, HeartRateSource, HeartRateState } from './monitor-types';
import { createSensorLink, type SensorLink } from './sensor-link';
import { searchSensors } from './sensor-search';

type HeartRateMonitorOptions = {
  transport: BleTransport;
  scanner: Scanner;
  lastSensorId: string | null;
  /** Called only when the state differs from the previous one. `getState` gives the first. */
  onStateChange(state: HeartRateState): void;
};

export function createHeartRateMonitor(options: HeartRateMonitorOptions): HeartRateMonitor {
  const { transport, scanner, onStateChange } = options;
  const links = new Map<string, SensorLink>();
  const foundSensors = new Map<string, Advertisement>();
  let { lastSensorId } = options;
  let availability: BluetoothAvailability = 'pending';
  let search: HeartRateState['search'] = 'idle';
  let cancelSearch: Unsubscribe | null = null;
  let stopWatchingAvailability: Unsubscribe | null = null;
  let state = buildState();

  function buildState(): HeartRateState {
    return { availability, search, lastSensorId, ...summarizeSensors(foundSensors, links) };
  }

  function publishState() {
    const nextState = buildState();
    if (JSON.stringify(nextState) === JSON.stringify(state)) return;
    state = nextState;
    onStateChange(state);
  }

  function removeLinks(shouldRemove: (id: string, link: SensorLink) => boolean) {
    for (const [id, link] of links) {
      if (!shouldRemove(id, link)) continue;
      links.delete(id);
      link.dispose();
    }
  }

  function addLink(id: string) {
    function onFirstConnect(source: HeartRateSource) {
      lastSensorId = id;
      removeLinks((otherId, other) => otherId !== id && other.getState().source === source);
    }
    const advertisedName = foundSensors.get(id)?.name ?? null;
    const link = createSensorLink({ transport, id, advertisedName, onFirstConnect, onChange: publishState });
    links.set(id, link);
    if (availability === 'on') link.resume();
  }

  function setSearch(nextSearch: HeartRateState['search']) {
    cancelSearch?.();
    cancelSearch = null;
    const canSearch = availability === 'on' || availability === 'pending';
    search = nextSearch === 'searching' && !canSearch ? 'idle' : nextSearch;
    // While the availability is pending, the search waits for it.
    if (search === 'searching' && availability === 'on') {
      cancelSearch = searchSensors({ transport, scanner, onSensors: recordSensors, onEnd: handleSearchEnd });
    }
  }

  function recordSensors(sensors: Advertisement[]) {
    for (const sensor of sensors) foundSensors.set(sensor.id, sensor);
    publishState();
  }

  function handleSearchEnd(outcome: 'completed' | 'failed') {
    if (foundSensors.size > 0) setSearch('idle');
    else setSearch(outcome === 'failed' ? 'failed' : 'noneFound');
    publishState();
  }

  function handleAvailability(nextAvailability: BluetoothAvailability) {
    availability = nextAvailability;
    setSearch(search);
    for (const link of links.values()) {
      if (availability === 'on') link.resume();
      else link.suspend();
    }
    publishState();
  }

  function watchAvailability() {
    stopWatchingAvailability ??= transport.watchAvailability(handleAvailability);
  }

  return {
    getState: () => state,

    start() {
      if (links.size === 0 && lastSensorId !== null) addLink(lastSensorId);
      watchAvailability();
      publishState();
    },

    findSensors() {
      watchAvailability();
      if (search === 'searching') return;
      foundSensors.clear();
      setSearch('searching');
      publishState();
    },

    chooseSensor(id) {
      watchAvailability();
      setSearch('idle');
      // A device that never connected has no source, so no later connection would replace it.
      removeLinks((otherId, other) => otherId !== id && other.getState().source === null);
      const link = links.get(id);
      if (!link) addLink(id);
      else if (link.getState().status === 'reconnecting' && availability === 'on') link.resume();
      publishState();
    },

    forgetSensors() {
      removeLinks(() => true);
      lastSensorId = null;
      publishState();
    },

    stop() {
      stopWatchingAvailability?.();
      stopWatchingAvailability = null;
      availability = 'pending';
      setSearch('idle');
      removeLinks(() => true);
      foundSensors.clear();
      publishState();
    },
  };
}
