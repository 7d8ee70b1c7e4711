import { parseColor, scaleColor, WHITE, type Color } from '../effects/color';
import { createFrame, fillLeds } from '../effects/frame';
import { getZoneRange, type LedRange, type Wiring } from '../layout/layout';
import type { TestOutput } from './output';
import { getZoneColorHex } from './zone-renderer';

const BRAKE_COLOR = 0xff0000;
const WHITE_TEST_COLOR = scaleColor(WHITE, 0.2);
const RANGE_START_COLOR = 0x00ff00;

function createLitFrame({ totalLeds, zones }: Wiring, color: Color): Uint8Array {
  const frame = createFrame(totalLeds);
  for (const { start, count, lit } of zones) if (lit) fillLeds(frame, start, count, color);
  return frame;
}

function createRangeFrame({ totalLeds }: Wiring, { first, last }: LedRange, color: Color): Uint8Array {
  const frame = createFrame(totalLeds);
  fillLeds(frame, first, last - first + 1, color);
  return frame;
}

/** Returns white for an LED that is in no zone. */
function getZoneColorAt({ zones }: Wiring, ledIndex: number): Color {
  const zoneIndex = zones
    .map(getZoneRange)
    .findIndex(({ first, last }) => first <= ledIndex && ledIndex <= last);
  return zoneIndex === -1 ? WHITE : parseColor(getZoneColorHex(zoneIndex));
}

export function createBrakeFrame(wiring: Wiring): Uint8Array {
  return createLitFrame(wiring, BRAKE_COLOR);
}

/** A pattern with a `range` lights it whether or not its zones are Dark. */
export function createTestFrame(wiring: Wiring, test: TestOutput): Uint8Array {
  switch (test.pattern) {
    case 'white':
      return createLitFrame(wiring, WHITE_TEST_COLOR);
    case 'zones':
      return createRangeFrame(wiring, test.range, getZoneColorAt(wiring, test.range.first));
    case 'chase':
      return createRangeFrame(wiring, test.range, WHITE);
    case 'range': {
      const frame = createRangeFrame(wiring, test.range, WHITE);
      fillLeds(frame, test.range.first, 1, RANGE_START_COLOR);
      return frame;
    }
  }
}
