import { getZoneRange, MAX_ZONE_COUNT, sortZonesByStart, type Wiring, type Zone } from './layout';
import { describeRange } from './range-text';

export type WiringError = { message: string; zoneIds: string[] };

/** Compares each zone with the earlier zone that reaches furthest: at most one error per zone. */
function findOverlaps(zones: Zone[]): WiringError[] {
  const errors: WiringError[] = [];
  const [firstZone, ...laterZones] = sortZonesByStart(zones);
  let furthestZone = firstZone;
  for (const zone of laterZones) {
    const furthestIndex = getZoneRange(furthestZone).last;
    const { first, last } = getZoneRange(zone);
    if (first <= furthestIndex) {
      const overlap = describeRange({ first, last: Math.min(last, furthestIndex) });
      errors.push({
        message: `${furthestZone.name} and ${zone.name} overlap at ${overlap}.`,
        zoneIds: [furthestZone.id, zone.id],
      });
    }
    if (last > furthestIndex) furthestZone = zone;
  }
  return errors;
}

function findOverflows(zones: Zone[], totalLeds: number): WiringError[] {
  return zones
    .filter((zone) => getZoneRange(zone).last >= totalLeds)
    .map((zone) => ({
      message: `${zone.name} ends at LED ${getZoneRange(zone).last}, but the strip ends at LED ${totalLeds - 1}.`,
      zoneIds: [zone.id],
    }));
}

function getZoneListMessage(zones: Zone[]): string | null {
  if (zones.length === 0) return 'Add at least one zone.';
  if (zones.length > MAX_ZONE_COUNT) return `Use ${MAX_ZONE_COUNT} zones or fewer.`;
  return zones.some(({ lit }) => lit) ? null : 'At least one zone must be lit.';
}

/** Checks the rules that span several fields. Zones with a `count` of 0 have no range to check. */
export function findWiringErrors({ totalLeds, zones }: Wiring): WiringError[] {
  const zonesWithRange = zones.filter(({ count }) => count > 0);
  const errors = [...findOverlaps(zonesWithRange), ...findOverflows(zonesWithRange, totalLeds)];
  const message = getZoneListMessage(zones);
  return message ? [...errors, { message, zoneIds: [] }] : errors;
}
