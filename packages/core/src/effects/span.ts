import {
  getLedIndex,
  getPartSide,
  isSleeve,
  type Part,
  type Side,
  type Wiring,
  type Zone,
} from '../layout/layout';
import { clampValue } from './math';

/**
 * One lit zone as the layers see it. A run is one side of the jacket, from the hem over the shoulder
 * to the cuff; a span is the front or the sleeve of a run.
 */
export type Span = {
  /** One `Color` per LED, ordered from the hem end to the cuff end. */
  pixels: Int32Array;
  /** Collar and other zones count as `front`. A `back` has the position of a front on the run. */
  part: 'front' | 'back' | 'sleeve';
  side: Side | null;
  /** The number of LEDs on the run before `pixels[0]`. */
  runOffset: number;
  runLedCount: number;
  /** Added to a pixel index to select its random values. */
  noiseSeed: number;
  /** `pixels[index]` is LED `firstLedIndex + index * ledIndexStep` of the strip. */
  firstLedIndex: number;
  ledIndexStep: 1 | -1;
};

/** `part`: the hem is 0, the shoulder 1 and the cuff 2. `run`: the hem is 0 and the cuff 1. */
export type Unit = 'led' | 'part' | 'run';

/** `pixels[index]` is at position `origin + index * step`. */
type Axis = { origin: number; step: number };

/** An interval of the run, in fractions of its length from the hem. */
export type RunRange = readonly [from: number, to: number];

export const WHOLE_RUN: RunRange = [0, 1];

function getSpanPart(part: Part): Span['part'] {
  if (isSleeve(part)) return 'sleeve';
  return part === 'back' ? 'back' : 'front';
}

/** Returns the LED count of the longest zone that completes the run of `zone`, or 0 if none does. */
function getAdjoiningLedCount(zone: Zone, litZones: readonly Zone[]): number {
  const side = getPartSide(zone.part);
  const adjoiningZones = litZones.filter(
    ({ part }) => isSleeve(part) !== isSleeve(zone.part) && (side === null || getPartSide(part) === side),
  );
  return Math.max(0, ...adjoiningZones.map(({ count }) => count));
}

/** With `isSymmetric`, both sides get the same random values. */
export function createSpans(wiring: Wiring, isSymmetric: boolean): Span[] {
  const litZones = wiring.zones.filter(({ lit }) => lit);
  return litZones.map((zone) => {
    const isOnSleeve = isSleeve(zone.part);
    const adjoiningLedCount = getAdjoiningLedCount(zone, litZones);
    const runOffset = isOnSleeve ? adjoiningLedCount : 0;
    return {
      pixels: new Int32Array(zone.count),
      part: getSpanPart(zone.part),
      side: getPartSide(zone.part),
      runOffset,
      runLedCount: zone.count + adjoiningLedCount,
      noiseSeed: isSymmetric ? runOffset : zone.start,
      firstLedIndex: getLedIndex(zone, isOnSleeve ? 0 : zone.count - 1),
      ledIndexStep: isOnSleeve === zone.reversed ? -1 : 1,
    };
  });
}

export function getAxis({ pixels, part, runOffset, runLedCount }: Span, unit: Unit): Axis {
  if (unit === 'led') return { origin: runOffset, step: 1 };
  if (unit === 'run') return { origin: runOffset / runLedCount, step: 1 / runLedCount };
  const partOrigin = part === 'sleeve' ? 1 : 0;
  // A single LED is in the middle of its part.
  if (pixels.length === 1) return { origin: partOrigin + 0.5, step: 1 };
  return { origin: partOrigin, step: 1 / (pixels.length - 1) };
}

/** Returns the indices of `span.pixels` that lie in `range`. `end` is exclusive. */
export function getPixelBounds(span: Span, [from, to]: RunRange): { start: number; end: number } {
  const getPixelIndex = (fraction: number) =>
    clampValue(Math.round(fraction * span.runLedCount) - span.runOffset, 0, span.pixels.length);
  return { start: getPixelIndex(from), end: getPixelIndex(to) };
}

/** Draws one layer over `span.pixels`. */
export type Painter = (span: Span, timeMs: number) => void;
