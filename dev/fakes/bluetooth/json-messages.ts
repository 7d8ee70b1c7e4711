import { TURNS, type FakeTest } from './controller';

const MAX_MESSAGE_BYTES = 180;
const MAX_LEDS = 1500;
const PARTS = ['leftFront', 'rightFront', 'leftSleeve', 'rightSleeve', 'back', 'collar', 'other'];

/** part, start, count, reversed, lit */
type ZoneTuple = [string, number, number, 0 | 1, 0 | 1];

export type LayoutChunk = { t: 'layout'; i: number; n: number } & (
  { leds: number; strip: string; order: string } | { z: ZoneTuple[] }
);

export type JsonMessage =
  | { t: 'fx'; id: string; c?: string | null; b: number; s: number }
  | { t: 'bike'; m: (typeof TURNS)[number] | 'brake' }
  | LayoutChunk
  | { t: 'test'; p: Exclude<FakeTest['pattern'], 'range'> | 'off' }
  | { t: 'test'; p: 'range'; first: number; last: number }
  | { t: 'hr'; bpm: number }
  | { t: 'audio'; lv: number; bands?: number[]; beat?: boolean }
  | { t: 'power'; on: boolean };

type Fields = Record<string, unknown>;

const isOneOf = (value: unknown, options: readonly unknown[]) => options.includes(value);
const isFraction = (value: unknown) => typeof value === 'number' && value >= 0 && value <= 1;
const isColor = (value: unknown) => typeof value === 'string' && /^#[0-9a-f]{6}$/i.test(value);

function isIntegerIn(value: unknown, min: number, max: number): value is number {
  return typeof value === 'number' && Number.isInteger(value) && value >= min && value <= max;
}

function isZoneTuple(value: unknown) {
  if (!Array.isArray(value) || value.length !== 5) return false;
  const [part, start, count, reversed, lit] = value;
  return (
    isOneOf(part, PARTS) &&
    isIntegerIn(start, 0, MAX_LEDS - 1) &&
    isIntegerIn(count, 1, MAX_LEDS) &&
    isOneOf(reversed, [0, 1]) &&
    isOneOf(lit, [0, 1])
  );
}

function isLayoutChunk({ i, n, leds, strip, order, z }: Fields) {
  if (!isIntegerIn(n, 1, Infinity) || !isIntegerIn(i, 0, n - 1)) return false;
  if (i > 0) return Array.isArray(z) && z.every(isZoneTuple);
  return (
    isIntegerIn(leds, 1, MAX_LEDS) &&
    isOneOf(strip, ['WS2811', 'WS2812B']) &&
    isOneOf(order, ['GRB', 'RGB', 'BRG'])
  );
}

function isValidMessage(fields: Fields): boolean {
  switch (fields.t) {
    case 'fx':
      return (
        typeof fields.id === 'string' &&
        (fields.c === undefined || fields.c === null || isColor(fields.c)) &&
        isIntegerIn(fields.b, 1, 100) &&
        isIntegerIn(fields.s, 1, 100)
      );
    case 'bike':
      return isOneOf(fields.m, [...TURNS, 'brake']);
    case 'layout':
      return isLayoutChunk(fields);
    case 'test':
      if (fields.p !== 'range') return isOneOf(fields.p, ['white', 'zones', 'chase', 'off']);
      return (
        isIntegerIn(fields.first, 0, MAX_LEDS - 1) && isIntegerIn(fields.last, fields.first, MAX_LEDS - 1)
      );
    case 'hr':
      return isIntegerIn(fields.bpm, 30, 220);
    case 'audio': {
      const { lv, bands = [0, 0, 0], beat = false } = fields;
      const areBandsValid = Array.isArray(bands) && bands.length === 3 && bands.every(isFraction);
      return isFraction(lv) && areBandsValid && typeof beat === 'boolean';
    }
    case 'power':
      return typeof fields.on === 'boolean';
    default:
      return false;
  }
}

/** Returns null for a message that the protocol does not allow. */
export function decodeJsonMessage(bytes: Uint8Array): JsonMessage | null {
  if (bytes.length > MAX_MESSAGE_BYTES) return null;
  let parsed: unknown;
  try {
    parsed = JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return null;
  }
  const isValid = typeof parsed === 'object' && parsed !== null && isValidMessage(parsed as Fields);
  return isValid ? (parsed as JsonMessage) : null;
}
