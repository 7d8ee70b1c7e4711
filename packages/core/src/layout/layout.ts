export const MAX_LED_COUNT = 1500;
export const MAX_ZONE_COUNT = 32;
export const MAX_LAYOUT_NAME_LENGTH = 40;

export const STRIP_TYPES = ['WS2812B', 'WS2811'] as const;
export const COLOR_ORDERS = ['GRB', 'RGB', 'BRG'] as const;
export const PARTS = [
  'leftFront',
  'rightFront',
  'leftSleeve',
  'rightSleeve',
  'back',
  'collar',
  'other',
] as const;

export type Part = (typeof PARTS)[number];
export type Side = 'left' | 'right';

export type Zone = {
  id: string;
  name: string;
  part: Part;
  start: number;
  count: number;
  /** `false`: the LED index grows from the shoulder down to the cuff or the hem. */
  reversed: boolean;
  lit: boolean;
};

export type Layout = {
  id: string;
  name: string;
  stripType: (typeof STRIP_TYPES)[number];
  colorOrder: (typeof COLOR_ORDERS)[number];
  totalLeds: number;
  zones: Zone[];
  isActive: boolean;
  updatedAt: string;
};

/** The members of a layout that determine which LED is where. */
export type Wiring = Pick<Layout, 'totalLeds' | 'zones'>;

/** LED indices; both ends are inclusive. */
export type LedRange = { first: number; last: number };

export const PART_NAMES: Record<Part, string> = {
  leftFront: 'Left front',
  rightFront: 'Right front',
  leftSleeve: 'Left sleeve',
  rightSleeve: 'Right sleeve',
  back: 'Back',
  collar: 'Collar',
  other: 'Other',
};

export function getPartSide(part: Part): Side | null {
  if (part === 'leftFront' || part === 'leftSleeve') return 'left';
  if (part === 'rightFront' || part === 'rightSleeve') return 'right';
  return null;
}

export function isSleeve(part: Part): boolean {
  return part === 'leftSleeve' || part === 'rightSleeve';
}

export function getZoneRange({ start, count }: Pick<Zone, 'start' | 'count'>): LedRange {
  return { first: start, last: start + count - 1 };
}

/** Returns the index of the LED that is `offset` LEDs from the shoulder end of `zone`. */
export function getLedIndex(zone: Zone, offset: number): number {
  return zone.start + (zone.reversed ? zone.count - 1 - offset : offset);
}

export function sortZonesByStart(zones: readonly Zone[]): Zone[] {
  return [...zones].sort((first, second) => first.start - second.start);
}
