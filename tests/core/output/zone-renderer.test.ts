import { createZoneRenderer, getZoneColorHex, type Zone } from '@seamlight/core';
import { describe, expect, it } from 'vitest';
import { createZone, getColors, OFF } from '../effects/frames';

const [BLUE, PINK, AMBER] = ['#22C3F7', '#FF5CA8', '#FFB020'];

function renderZones(totalLeds: number, ...zones: Zone[]): string[] {
  return getColors(createZoneRenderer({ totalLeds, zones }).renderFrame(0));
}

describe('getZoneColorHex', () => {
  it('gives eight zones distinct colors', () => {
    expect(new Set(Array.from({ length: 8 }, (_, zoneIndex) => getZoneColorHex(zoneIndex))).size).toBe(8);
  });

  it('repeats after the last color', () => {
    expect(getZoneColorHex(8)).toBe(BLUE);
  });
});

describe('createZoneRenderer', () => {
  it('colors each lit zone by its position in the list, counting Dark zones', () => {
    const colors = renderZones(
      3,
      createZone('back', 2, 1),
      createZone('collar', 1, 1, { lit: false }),
      createZone('other', 0, 1),
    );
    expect(colors).toEqual([AMBER, OFF, BLUE]);
  });

  it('draws the later of two overlapping zones on top', () => {
    expect(renderZones(3, createZone('back', 0, 2), createZone('collar', 1, 2))).toEqual([BLUE, PINK, PINK]);
  });

  it('clips zones that exceed totalLeds', () => {
    expect(renderZones(2, createZone('back', 1, 5), createZone('collar', 10, 5))).toEqual([OFF, BLUE]);
  });
});
