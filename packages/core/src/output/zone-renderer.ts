import { parseColor } from '../effects/color';
import type { FrameRenderer } from '../effects/effect';
import { createFrame, fillLeds } from '../effects/frame';
import type { Wiring } from '../layout/layout';

const ZONE_COLORS_HEX = [
  '#22C3F7',
  '#FF5CA8',
  '#FFB020',
  '#3DDC84',
  '#A879FF',
  '#FF6B3D',
  '#D4F03C',
  '#4D7CFF',
];

/** `zoneIndex` is the position in `wiring.zones`. The colors repeat. */
export function getZoneColorHex(zoneIndex: number): string {
  return ZONE_COLORS_HEX[zoneIndex % ZONE_COLORS_HEX.length];
}

/** A still frame with each lit zone in its color. Zones may overlap or exceed `totalLeds`, as in a draft. */
export function createZoneRenderer({ totalLeds, zones }: Wiring): FrameRenderer {
  const frame = createFrame(totalLeds);
  zones.forEach(({ start, count, lit }, zoneIndex) => {
    if (lit) fillLeds(frame, start, count, parseColor(getZoneColorHex(zoneIndex)));
  });
  return { renderFrame: () => frame };
}
