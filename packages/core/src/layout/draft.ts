import { nanoid } from 'nanoid/non-secure';
import { getNameError, parseWholeNumber } from '../input';
import { MAX_LED_COUNT, PART_NAMES, type Layout, type Part, type Wiring, type Zone } from './layout';
import { layoutNameSchema, LED_COUNT_LIMITS, LED_INDEX_LIMITS } from './schema';
import { findWiringErrors, type WiringError } from './validation';

/** The members of a layout that the editor sets. */
export type LayoutContent = Omit<Layout, 'id' | 'isActive' | 'updatedAt'>;

/** Numbers are held as typed, so that invalid text is never lost. */
export type ZoneDraft = Omit<Zone, 'start' | 'count'> & { start: string; count: string };
export type LayoutDraft = Omit<LayoutContent, 'totalLeds' | 'zones'> & {
  totalLeds: string;
  zones: ZoneDraft[];
};

export type ZoneFieldErrors = { name?: string; start?: string; count?: string };

export type ParsedDraft = {
  /** For drawing, also while there are errors. A zone with an invalid number has a `count` of 0. */
  wiring: Wiring;
  nameError?: string;
  totalLedsError?: string;
  /** Indexed like `zones`. */
  zoneFieldErrors: ZoneFieldErrors[];
  wiringErrors: WiringError[];
  /** Null while there is any error. */
  content: LayoutContent | null;
};

const DEFAULT_ZONE_LED_COUNT = 30;
const SUGGESTED_PARTS: Part[] = ['leftSleeve', 'leftFront', 'rightFront', 'rightSleeve'];

export const EMPTY_LAYOUT_CONTENT: LayoutContent = {
  name: 'My jacket',
  stripType: 'WS2812B',
  colorOrder: 'GRB',
  totalLeds: 120,
  zones: [],
};

export function createLayoutDraft({
  name,
  stripType,
  colorOrder,
  totalLeds,
  zones,
}: LayoutContent): LayoutDraft {
  return {
    name,
    stripType,
    colorOrder,
    totalLeds: String(totalLeds),
    zones: zones.map((zone) => ({ ...zone, start: String(zone.start), count: String(zone.count) })),
  };
}

function parseZoneDraft(draft: ZoneDraft): { zone: Zone; errors: ZoneFieldErrors } {
  const start = parseWholeNumber(draft.start, LED_INDEX_LIMITS);
  const count = parseWholeNumber(draft.count, LED_COUNT_LIMITS);
  const nameError = getNameError(layoutNameSchema, draft.name);
  return {
    zone: {
      ...draft,
      name: nameError ? PART_NAMES[draft.part] : draft.name.trim(),
      start: start.value ?? 0,
      count: start.error ? 0 : (count.value ?? 0),
    },
    errors: { name: nameError, start: start.error, count: count.error },
  };
}

/** Returns the index after the last LED of any zone. */
function getZonesEnd(zones: Zone[]): number {
  return Math.max(0, ...zones.map(({ start, count }) => start + count));
}

export function getFirstZoneError({ name, start, count }: ZoneFieldErrors): string | undefined {
  return name ?? start ?? count;
}

export function parseLayoutDraft(draft: LayoutDraft): ParsedDraft {
  const parsedZones = draft.zones.map(parseZoneDraft);
  const zones = parsedZones.map(({ zone }) => zone);
  const zoneFieldErrors = parsedZones.map(({ errors }) => errors);
  const nameError = getNameError(layoutNameSchema, draft.name);
  const totalLeds = parseWholeNumber(draft.totalLeds, LED_COUNT_LIMITS);
  const wiring = { totalLeds: totalLeds.value ?? Math.min(MAX_LED_COUNT, getZonesEnd(zones)), zones };
  const wiringErrors = findWiringErrors(wiring);
  const hasError =
    nameError || totalLeds.error || wiringErrors.length > 0 || zoneFieldErrors.some(getFirstZoneError);
  return {
    wiring,
    nameError,
    totalLedsError: totalLeds.error,
    zoneFieldErrors,
    wiringErrors,
    content: hasError ? null : { ...draft, ...wiring, name: draft.name.trim() },
  };
}

/** Returns a zone that starts where the last one ends, on the first part that has none. */
export function createNextZoneDraft({ totalLeds, zones }: Wiring): ZoneDraft {
  const start = getZonesEnd(zones);
  const freeLedCount = totalLeds - start;
  const count = freeLedCount > 0 ? Math.min(freeLedCount, DEFAULT_ZONE_LED_COUNT) : DEFAULT_ZONE_LED_COUNT;
  const part = SUGGESTED_PARTS.find((candidate) => zones.every((zone) => zone.part !== candidate)) ?? 'other';
  return {
    id: nanoid(),
    name: PART_NAMES[part],
    part,
    start: String(start),
    count: String(count),
    reversed: false,
    lit: true,
  };
}

/** A name that the user has not changed follows the part. */
export function setZonePart(zone: ZoneDraft, part: Part): ZoneDraft {
  return { ...zone, part, name: zone.name === PART_NAMES[zone.part] ? PART_NAMES[part] : zone.name };
}
