import { encodeUint16 } from '../bytes';
import { countLeds, MAX_SEGMENT_COUNT, MAX_STORED_LED_COUNT, SEGMENT_TYPES, type Segment } from './segments';

const LAYOUT_TAG = 'L'.charCodeAt(0);
const FORMAT_VERSION = 1;
const HEADER_OFFSETS = { flags: 2, segmentCount: 3, totalLeds: 4, currentLimitMa: 9 };
const HEADER_BYTES = 11;
const SEGMENT_BYTES = 5;
const PANEL_NOT_WIRED_FLAG = 2;

export type StoredLayout = {
  /** Only the segments that take LED indices. */
  segments: Segment[];
  currentLimitMa: number;
};

export function encodeLayoutWrite(segments: Segment[]): Uint8Array {
  const segmentBytes = segments.flatMap(({ type, side, startsAtShoulder, count }) => [
    type,
    side & 0xff,
    Number(startsAtShoulder),
    ...encodeUint16(count),
  ]);
  return Uint8Array.of(LAYOUT_TAG, FORMAT_VERSION, segments.length, ...segmentBytes);
}

function decodeSegment(view: DataView, offset: number): Segment {
  return {
    type: view.getUint8(offset),
    side: view.getInt8(offset + 1),
    startsAtShoulder: view.getUint8(offset + 2) !== 0,
    count: view.getUint16(offset + 3, true),
  };
}

/** Returns null if `bytes` is not a consistent layout with at least one wired LED. */
export function decodeLayoutRead(bytes: Uint8Array): StoredLayout | null {
  if (bytes.length < HEADER_BYTES || bytes[0] !== LAYOUT_TAG || bytes[1] !== FORMAT_VERSION) return null;
  const segmentCount = bytes[HEADER_OFFSETS.segmentCount];
  if (segmentCount > MAX_SEGMENT_COUNT || bytes.length < HEADER_BYTES + segmentCount * SEGMENT_BYTES)
    return null;

  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const allSegments = Array.from({ length: segmentCount }, (_, index) =>
    decodeSegment(view, HEADER_BYTES + index * SEGMENT_BYTES),
  );
  const totalLeds = view.getUint16(HEADER_OFFSETS.totalLeds, true);
  if (totalLeds !== countLeds(allSegments) || totalLeds > MAX_STORED_LED_COUNT) return null;
  if (allSegments.some(({ type }) => type > SEGMENT_TYPES.dark)) return null;

  const isPanelWired = (bytes[HEADER_OFFSETS.flags] & PANEL_NOT_WIRED_FLAG) === 0;
  const segments = allSegments.filter(
    ({ type, count }) => count > 0 && (isPanelWired || type !== SEGMENT_TYPES.panel),
  );
  if (segments.length === 0) return null;
  return { segments, currentLimitMa: view.getUint16(HEADER_OFFSETS.currentLimitMa, true) };
}
