import type { Advertisement } from '../bluetooth/transport';
import type { HeartRateReading, HeartRateSensor, HeartRateState } from './monitor-types';
import type { SensorLink } from './sensor-link';

const UNNAMED_SENSOR = 'Heart-rate sensor';

function selectReading(links: SensorLink[]): HeartRateReading | null {
  const readings = links.flatMap((link) => {
    const { bpm, source, name } = link.getState();
    return bpm !== null && source !== null ? [{ bpm, source, name: name ?? UNNAMED_SENSOR }] : [];
  });
  return readings.find(({ source }) => source === 'sensor') ?? readings[0] ?? null;
}

function describeSensor(id: string, found?: Advertisement, link?: SensorLink): HeartRateSensor {
  const linkState = link?.getState();
  return {
    id,
    name: linkState?.name ?? found?.name ?? UNNAMED_SENSOR,
    rssi: found?.rssi ?? null,
    status: linkState?.status ?? 'available',
    source: linkState?.source ?? null,
  };
}

/** Both maps are keyed by device id. */
export function summarizeSensors(
  foundSensors: ReadonlyMap<string, Advertisement>,
  links: ReadonlyMap<string, SensorLink>,
): Pick<HeartRateState, 'sensors' | 'reading' | 'isStale'> {
  const ids = [...[...links.keys()].filter((id) => !foundSensors.has(id)), ...foundSensors.keys()];
  return {
    sensors: ids.map((id) => describeSensor(id, foundSensors.get(id), links.get(id))),
    reading: selectReading([...links.values()]),
    isStale: links.size > 0 && [...links.values()].every((link) => link.getState().isStale),
  };
}
