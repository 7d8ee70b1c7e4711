export type Units = 'metric' | 'imperial';

const SECONDS_PER_HOUR = 3600;
const METRES_PER_DISTANCE_UNIT: Record<Units, number> = { metric: 1000, imperial: 1609.344 };
const MPH_REGION_CODES: readonly (string | null)[] = ['US', 'GB'];

/** Returns whole km/h or mph. */
export function convertSpeed(speedMps: number, units: Units): number {
  return Math.round((speedMps * SECONDS_PER_HOUR) / METRES_PER_DISTANCE_UNIT[units]);
}

/** `regionCode` is an ISO 3166-1 alpha-2 code. */
export function getDefaultUnits(regionCode: string | null): Units {
  return MPH_REGION_CODES.includes(regionCode) ? 'imperial' : 'metric';
}
