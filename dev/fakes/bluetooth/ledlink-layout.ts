const MAX_SEGMENTS = 16;
const MAX_LEDS = 1200;
const MAX_SEGMENT_TYPE = 4;
const SEGMENT_BYTES = 5;
const WRITE_HEADER_BYTES = 3;
const DATA_PIN = 16;
const CURRENT_LIMIT_MA = 2000;
const FLAG_SAVED = 1;
const FLAG_PANEL_NOT_WIRED = 2;

/** `type`: 0 sleeve, 1 front, 2 back, 3 panel, 4 dark. `side`: -1 left, 1 right. As on the wire. */
export type LedlinkSegment = { type: number; side: number; reversed: 0 | 1; count: number };

export const FACTORY_LAYOUT: readonly LedlinkSegment[] = [
  { type: 1, side: 1, reversed: 0, count: 78 },
  { type: 1, side: -1, reversed: 1, count: 77 },
  { type: 4, side: 0, reversed: 0, count: 5 },
  { type: 4, side: 0, reversed: 0, count: 3 },
  { type: 0, side: -1, reversed: 1, count: 113 },
  { type: 4, side: 0, reversed: 0, count: 44 },
  { type: 3, side: 0, reversed: 0, count: 64 },
  { type: 4, side: 0, reversed: 0, count: 25 },
  { type: 0, side: 1, reversed: 1, count: 113 },
  { type: 4, side: 0, reversed: 0, count: 22 },
];

const countLeds = (segments: readonly LedlinkSegment[]) =>
  segments.reduce((sum, { count }) => sum + count, 0);
const splitUint16 = (value: number) => [value & 0xff, value >> 8];

/** Returns null for a layout write that the firmware drops. */
export function decodeLayoutWrite(bytes: Uint8Array): LedlinkSegment[] | null {
  const [, version, segmentCount = 0] = bytes;
  if (version !== 1 || segmentCount < 1 || segmentCount > MAX_SEGMENTS) return null;
  if (bytes.length !== WRITE_HEADER_BYTES + segmentCount * SEGMENT_BYTES) return null;

  const view = new DataView(bytes.buffer, bytes.byteOffset + WRITE_HEADER_BYTES);
  const segments = Array.from({ length: segmentCount }, (_, index): LedlinkSegment => {
    const offset = index * SEGMENT_BYTES;
    return {
      type: view.getUint8(offset),
      side: view.getInt8(offset + 1),
      reversed: view.getUint8(offset + 2) === 0 ? 0 : 1,
      count: view.getUint16(offset + 3, true),
    };
  });
  const isValid = segments.every(({ type }) => type <= MAX_SEGMENT_TYPE) && countLeds(segments) <= MAX_LEDS;
  return isValid ? segments : null;
}

export function encodeLayoutRead(segments: readonly LedlinkSegment[]): Uint8Array {
  return Uint8Array.of(
    'L'.charCodeAt(0),
    1,
    FLAG_PANEL_NOT_WIRED | (segments === FACTORY_LAYOUT ? 0 : FLAG_SAVED),
    segments.length,
    ...splitUint16(countLeds(segments)),
    ...splitUint16(MAX_LEDS),
    DATA_PIN,
    ...splitUint16(CURRENT_LIMIT_MA),
    ...segments.flatMap(({ type, side, reversed, count }) => [type, side, reversed, ...splitUint16(count)]),
  );
}
