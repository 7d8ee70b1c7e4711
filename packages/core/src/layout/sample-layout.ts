import { PART_NAMES, type Layout, type Part, type Zone } from './layout';

function createSampleZone(part: Part, start: number, count: number): Zone {
  return { id: part, name: PART_NAMES[part], part, start, count, reversed: false, lit: true };
}

/** Previewed until the user has a layout. It is never stored. */
export const SAMPLE_LAYOUT: Layout = {
  id: 'sample',
  name: 'Sample jacket',
  stripType: 'WS2812B',
  colorOrder: 'GRB',
  totalLeds: 120,
  zones: [
    createSampleZone('leftSleeve', 0, 33),
    createSampleZone('leftFront', 33, 27),
    createSampleZone('rightFront', 60, 27),
    createSampleZone('rightSleeve', 87, 33),
  ],
  isActive: false,
  updatedAt: '2027-01-01T00:00:00.000Z',
};
