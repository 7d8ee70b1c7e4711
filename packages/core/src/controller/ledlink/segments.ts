import { nanoid } from 'nanoid/non-secure';
import {
  getPartSide,
  isSleeve,
  PART_NAMES,
  sortZonesByStart,
  type Part,
  type Wiring,
  type Zone,
} from '../../layout/layout';
import type { ImportedLayout } from '../link-types';

export const MAX_SEGMENT_COUNT = 16;
export const MAX_STORED_LED_COUNT = 1200;
export const LEDLINK_COLOR_ORDER = 'GRB';

export const SEGMENT_TYPES = { sleeve: 0, front: 1, back: 2, panel: 3, dark: 4 };
const SIDE_VALUES = { left: -1, right: 1 };

/** A run of LEDs. Segments are contiguous, in wiring order. */
export type Segment = {
  type: number;
  /** Negative is left, positive is right. */
  side: number;
  /** The firmware's `reversed` flag, which is the opposite of `Zone.reversed`. */
  startsAtShoulder: boolean;
  count: number;
};

function getSegmentType(part: Part): number {
  if (isSleeve(part)) return SEGMENT_TYPES.sleeve;
  return part === 'back' ? SEGMENT_TYPES.back : SEGMENT_TYPES.front;
}

/** Adjacent Dark zones, gaps and the unused tail share one segment, since only 16 fit. */
export function createSegments({ totalLeds, zones }: Wiring): Segment[] {
  const segments: Segment[] = [];
  let nextIndex = 0;

  function fillWithDarkSegment(endIndex: number) {
    const count = endIndex - nextIndex;
    if (count > 0) segments.push({ type: SEGMENT_TYPES.dark, side: 0, startsAtShoulder: false, count });
  }

  for (const { part, start, count, reversed } of sortZonesByStart(zones).filter(({ lit }) => lit)) {
    fillWithDarkSegment(start);
    const side = getPartSide(part);
    const type = getSegmentType(part);
    segments.push({ type, side: side ? SIDE_VALUES[side] : 0, startsAtShoulder: !reversed, count });
    nextIndex = start + count;
  }
  fillWithDarkSegment(totalLeds);
  return segments;
}

export function countLeds(segments: Segment[]): number {
  return segments.reduce((total, { count }) => total + count, 0);
}

function getSegmentPart({ type, side }: Segment): Part {
  if (type === SEGMENT_TYPES.back) return 'back';
  if (type === SEGMENT_TYPES.sleeve && side !== 0) return side < 0 ? 'leftSleeve' : 'rightSleeve';
  if (type === SEGMENT_TYPES.front && side !== 0) return side < 0 ? 'leftFront' : 'rightFront';
  return 'other';
}

function createZoneName(parts: Part[], index: number): string {
  const part = parts[index];
  if (parts.indexOf(part) === parts.lastIndexOf(part)) return PART_NAMES[part];
  const ordinal = parts.slice(0, index + 1).filter((other) => other === part).length;
  return `${PART_NAMES[part]} ${ordinal}`;
}

/** The controller does not report a strip type; it drives both alike. */
export function createImportedLayout(segments: Segment[]): ImportedLayout {
  const parts = segments.map(getSegmentPart);
  const zones = segments.map(({ type, startsAtShoulder, count }, index): Zone => {
    const lit = type !== SEGMENT_TYPES.panel && type !== SEGMENT_TYPES.dark;
    return {
      id: nanoid(),
      name: createZoneName(parts, index),
      part: parts[index],
      start: countLeds(segments.slice(0, index)),
      count,
      reversed: lit && !startsAtShoulder,
      lit,
    };
  });
  return { stripType: 'WS2812B', colorOrder: LEDLINK_COLOR_ORDER, totalLeds: countLeds(segments), zones };
}
