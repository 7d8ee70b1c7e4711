import { clampValue } from '../effects/math';
import { getLedIndex, type Part, type Wiring, type Zone } from './layout';

type Point = readonly [x: number, y: number];
/** A cubic Bézier curve that starts at the shoulder end of a part. */
type Curve = readonly [Point, Point, Point, Point];

/** A dot of the preview, in the coordinates of `JACKET_VIEW_BOX`. */
export type LedPosition = { ledIndex: number; x: number; y: number; radius: number; isLit: boolean };

/** The jacket spans x = 0-320; the margins hold the glow and the rear view. */
export const JACKET_VIEW_BOX = { x: -24, y: 0, width: 368, height: 256 };
export const JACKET_WIDTH = 320;
export const REAR_VIEW = { x: 260, y: 6, scale: 0.26 };

const MIN_DOT_RADIUS = 1.1;
const MAX_DOT_RADIUS = 2.5;
const DOT_RADIUS_PER_SPACING = 0.44;
const ZONE_SPACING = 7;
const MAX_PART_WIDTH = 21;
const CURVE_STEP_COUNT = 48;

function mapCurve(curve: Curve, mapPoint: (point: Point) => Point): Curve {
  return [mapPoint(curve[0]), mapPoint(curve[1]), mapPoint(curve[2]), mapPoint(curve[3])];
}

const mirrorPoint = ([x, y]: Point): Point => [JACKET_WIDTH - x, y];
const movePointToRearView = ([x, y]: Point): Point => [
  REAR_VIEW.x + x * REAR_VIEW.scale,
  REAR_VIEW.y + y * REAR_VIEW.scale,
];

// prettier-ignore
const CURVES = {
  sleeve: [[101, 52], [72, 66], [56, 140], [40, 208]],
  front: [[141, 66], [144, 110], [144, 160], [144, 212]],
  spine: [[160, 56], [160, 110], [160, 160], [160, 212]],
  collar: [[134, 30], [150, 68], [170, 68], [186, 30]],
  hem: [[110, 232], [143, 233], [177, 233], [210, 232]],
} satisfies Record<string, Curve>;

function getCurvePoint([start, startControl, endControl, end]: Curve, t: number): Point {
  const u = 1 - t;
  const getCoordinate = (axis: 0 | 1) =>
    u ** 3 * start[axis] +
    3 * u * u * t * startControl[axis] +
    3 * u * t * t * endControl[axis] +
    t ** 3 * end[axis];
  return [getCoordinate(0), getCoordinate(1)];
}

/** Approximates `curve` by straight lines, so that LEDs can be spaced evenly by distance. */
function flattenCurve(curve: Curve) {
  let length = 0;
  const lines = Array.from({ length: CURVE_STEP_COUNT }, (_, step) => {
    const [x, y] = getCurvePoint(curve, step / CURVE_STEP_COUNT);
    const [endX, endY] = getCurvePoint(curve, (step + 1) / CURVE_STEP_COUNT);
    const lineLength = Math.hypot(endX - x, endY - y);
    const startDistance = length;
    length += lineLength;
    return { x, y, directionX: (endX - x) / lineLength, directionY: (endY - y) / lineLength, startDistance };
  });
  return { lines, length };
}

const PART_POLYLINES: Record<Part, ReturnType<typeof flattenCurve>> = {
  leftSleeve: flattenCurve(CURVES.sleeve),
  rightSleeve: flattenCurve(mapCurve(CURVES.sleeve, mirrorPoint)),
  leftFront: flattenCurve(CURVES.front),
  rightFront: flattenCurve(mapCurve(CURVES.front, mirrorPoint)),
  back: flattenCurve(mapCurve(CURVES.spine, movePointToRearView)),
  collar: flattenCurve(CURVES.collar),
  other: flattenCurve(CURVES.hem),
};

function getZonePositions(zone: Zone, lateralOffset: number): LedPosition[] {
  const { lines, length } = PART_POLYLINES[zone.part];
  const spacing = length / zone.count;
  const radius = clampValue(spacing * DOT_RADIUS_PER_SPACING, MIN_DOT_RADIUS, MAX_DOT_RADIUS);
  let lineIndex = 0;
  return Array.from({ length: zone.count }, (_, offset) => {
    const distance = (offset + 0.5) * spacing;
    while (lineIndex + 1 < lines.length && lines[lineIndex + 1].startDistance <= distance) lineIndex++;
    const { x, y, directionX, directionY, startDistance } = lines[lineIndex];
    const distanceOnLine = distance - startDistance;
    return {
      ledIndex: getLedIndex(zone, offset),
      x: x + directionX * distanceOnLine + directionY * lateralOffset,
      y: y + directionY * distanceOnLine - directionX * lateralOffset,
      radius,
      isLit: zone.lit,
    };
  });
}

/** Returns one dot per LED that is in a zone. Several zones on one part lie side by side. */
export function getLedPositions({ totalLeds, zones }: Wiring): LedPosition[] {
  return zones
    .flatMap((zone) => {
      const partZones = zones.filter(({ part }) => part === zone.part);
      const spacing = Math.min(ZONE_SPACING, MAX_PART_WIDTH / partZones.length);
      return getZonePositions(zone, (partZones.indexOf(zone) - (partZones.length - 1) / 2) * spacing);
    })
    .filter(({ ledIndex }) => ledIndex < totalLeds);
}
