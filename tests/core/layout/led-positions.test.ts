import {
  getLedPositions,
  JACKET_VIEW_BOX,
  JACKET_WIDTH,
  REAR_VIEW,
  type LedPosition,
  type Zone,
} from '@seamlight/core';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { validLayoutArbitrary } from '../support/arbitraries';
import { createZone } from './zones';

/** Returns the positions of a zone of 30 LEDs, in index order. */
function getZonePositions(changes: Partial<Zone> = {}): LedPosition[] {
  return getLedPositions({ totalLeds: 1500, zones: [createZone('A', 0, 29, changes)] }).sort(
    (first, second) => first.ledIndex - second.ledIndex,
  );
}

function getDistance(first: LedPosition, second: LedPosition): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

function isInViewBox({ x, y, radius }: LedPosition): boolean {
  const box = JACKET_VIEW_BOX;
  return Math.min(x - box.x, box.x + box.width - x, y - box.y, box.y + box.height - y) >= radius;
}

describe('getLedPositions', () => {
  it('draws only the LEDs that are in a zone and on the strip', () => {
    const positions = getLedPositions({
      totalLeds: 10,
      zones: [createZone('A', 1, 2), createZone('B', 8, 20)],
    });
    expect(positions.map(({ ledIndex }) => ledIndex)).toEqual([1, 2, 8, 9]);
  });

  it('draws nothing for a zone whose count is invalid', () => {
    expect(getZonePositions({ count: 0 })).toEqual([]);
  });

  it('draws the LEDs of a Dark zone as unlit', () => {
    expect(getZonePositions({ count: 2, lit: false }).map(({ isLit }) => isLit)).toEqual([false, false]);
  });

  it.each(['leftSleeve', 'rightFront', 'back'] as const)('runs %s down from the shoulder', (part) => {
    const positions = getZonePositions({ part });
    expect(positions[0].y).toBeLessThan(positions[29].y);
  });

  it.each(['collar', 'other'] as const)('runs %s from left to right', (part) => {
    const positions = getZonePositions({ part });
    expect(positions[0].x).toBeLessThan(positions[29].x);
  });

  it('starts a reversed zone at the other end', () => {
    expect(getZonePositions({ reversed: true })[0]).toEqual({ ...getZonePositions()[29], ledIndex: 0 });
  });

  it.each([
    ['leftSleeve', 'rightSleeve'],
    ['leftFront', 'rightFront'],
  ] as const)('draws %s on the left of the screen, and %s as its mirror image', (leftPart, rightPart) => {
    const left = getZonePositions({ part: leftPart })[15];
    const right = getZonePositions({ part: rightPart })[15];
    expect(left.x).toBeLessThan(JACKET_WIDTH / 2);
    expect(right).toMatchObject({ x: expect.closeTo(JACKET_WIDTH - left.x), y: expect.closeTo(left.y) });
  });

  it('draws a back zone on the rear view', () => {
    expect(getZonePositions({ part: 'back' })[0].x).toBeCloseTo(
      REAR_VIEW.x + (JACKET_WIDTH / 2) * REAR_VIEW.scale,
    );
  });

  it('spaces LEDs evenly along a curve', () => {
    const positions = getZonePositions();
    const spacings = positions.slice(1).map((position, index) => getDistance(position, positions[index]));
    expect(Math.max(...spacings) / Math.min(...spacings)).toBeLessThan(1.01);
  });

  it('draws two zones on one part side by side', () => {
    const positions = getLedPositions({
      totalLeds: 60,
      zones: [createZone('A', 0, 29), createZone('B', 30, 59)],
    });
    expect(getDistance(positions[15], positions[45])).toBeGreaterThan(2 * positions[15].radius);
  });

  it('draws smaller dots for a denser strip', () => {
    expect(getZonePositions({ count: 300 })[0].radius).toBeLessThan(getZonePositions()[0].radius);
  });

  it('keeps every dot of any valid layout inside the view box', () => {
    fc.assert(
      fc.property(validLayoutArbitrary, (layout) => {
        const zonedLedCount = layout.zones.reduce((total, { count }) => total + count, 0);
        expect(getLedPositions(layout).filter(isInViewBox).length).toBe(zonedLedCount);
      }),
    );
  });
});
