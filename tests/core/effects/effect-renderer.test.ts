import {
  createEffectRenderer,
  EFFECTS,
  SAMPLE_LAYOUT,
  type EffectSelection,
  type Wiring,
} from '@seamlight/core';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { validLayoutArbitrary } from '../support/arbitraries';
import {
  createSelection,
  createWiring,
  createZone,
  getColors,
  OFF,
  renderColors,
  RUN_WIRING,
} from './frames';

const PROPERTY_OPTIONS = { numRuns: 600 };

const timeArbitrary = fc.double({ min: 0, max: 7 * 24 * 3600 * 1000, noNaN: true });
const selectionArbitrary = fc.record({
  effectId: fc.constantFrom(...EFFECTS.map(({ id }) => id)),
  colorHex: fc.constantFrom('#FF0000', '#00ff88', null),
  brightness: fc.integer({ min: 1, max: 100 }),
  speed: fc.integer({ min: 1, max: 100 }),
});

function renderSelection(wiring: Wiring, selection: EffectSelection, timeMs: number): string[] {
  return getColors(createEffectRenderer(wiring, selection).renderFrame(timeMs));
}

function isLit({ zones }: Wiring, ledIndex: number): boolean {
  return zones.some(({ start, count, lit }) => lit && ledIndex >= start && ledIndex < start + count);
}

describe('for any valid layout, effect and time', () => {
  it('keeps Dark LEDs and LEDs in no zone black', () => {
    const property = fc.property(
      validLayoutArbitrary,
      selectionArbitrary,
      timeArbitrary,
      (layout, selection, timeMs) => {
        const colors = renderSelection(layout, selection, timeMs);
        expect(colors.filter((color, ledIndex) => color !== OFF && !isLit(layout, ledIndex))).toEqual([]);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('gives the same frame for the same inputs, whatever was rendered before', () => {
    const property = fc.property(
      validLayoutArbitrary,
      selectionArbitrary,
      timeArbitrary,
      timeArbitrary,
      (layout, selection, timeMs, otherTimeMs) => {
        const renderer = createEffectRenderer(layout, selection);
        renderer.renderFrame(otherTimeMs);
        expect(getColors(renderer.renderFrame(timeMs))).toEqual(renderSelection(layout, selection, timeMs));
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('mirrors a zone that is reversed', () => {
    const property = fc.property(
      validLayoutArbitrary,
      selectionArbitrary,
      timeArbitrary,
      (layout, selection, timeMs) => {
        const zones = layout.zones.map((zone) => ({ ...zone, reversed: !zone.reversed }));
        const colors = renderSelection(layout, selection, timeMs);
        const reversedColors = renderSelection({ ...layout, zones }, selection, timeMs);
        for (const { start, count } of zones) {
          expect(reversedColors.slice(start, start + count).reverse()).toEqual(
            colors.slice(start, start + count),
          );
        }
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('layouts', () => {
  it('returns four bytes per LED, with opaque alpha', () => {
    const wiring = { totalLeds: 2, zones: [createZone('collar', 1, 1)] };
    const frame = createEffectRenderer(wiring, createSelection('basic.solid')).renderFrame(0);
    expect([...frame]).toEqual([0, 0, 0, 255, 0, 255, 136, 255]);
  });

  it('renders a wiring with no zones black', () => {
    expect(renderColors('theme.rainbow', 0, { totalLeds: 2, zones: [] })).toEqual([OFF, OFF]);
  });

  it('renders every effect on zones of one LED', () => {
    const wiring = createWiring(createZone('leftSleeve', 0, 1), createZone('rightFront', 1, 1));
    expect(new Set(EFFECTS.map(({ id }) => renderColors(id, 1234, wiring).length))).toEqual(new Set([2]));
  });

  it('draws the whole part on each of two zones of that part', () => {
    const wiring = createWiring(createZone('leftSleeve', 0, 10), createZone('leftSleeve', 10, 10));
    const colors = renderColors('theme.rainbow', 500, wiring);
    expect(colors.slice(10)).toEqual(colors.slice(0, 10));
  });

  it.each(['back', 'collar', 'other'] as const)('draws a %s zone like a front', (part) => {
    const expectedColors = renderColors('theme.rainbow', 500, createWiring(createZone('leftFront', 0, 10)));
    expect(renderColors('theme.rainbow', 500, createWiring(createZone(part, 0, 10)))).toEqual(expectedColors);
  });

  it('shows the same random sparkles of an arcade effect on both sides', () => {
    const colors = renderColors(
      'console.gamecube',
      0,
      createWiring(createZone('leftSleeve', 0, 300), createZone('rightSleeve', 300, 300)),
    );
    expect(colors.slice(300)).toEqual(colors.slice(0, 300));
  });

  it('shows different random flicker of a theme on each side', () => {
    const colors = renderColors('theme.fire', 0, SAMPLE_LAYOUT);
    expect(colors.slice(87)).not.toEqual(colors.slice(0, 33));
  });
});

describe('the selection', () => {
  it('scales the channels by brightness', () => {
    const selection = createSelection('basic.solid', { colorHex: '#C86400', brightness: 50 });
    expect(renderSelection(RUN_WIRING, selection, 0)[0]).toBe('#643200');
  });

  it('plays twice as fast at speed 80', () => {
    const selection = createSelection('theme.rainbow', { speed: 80 });
    expect(renderSelection(RUN_WIRING, selection, 500)).toEqual(renderColors('theme.rainbow', 1000));
  });

  it('does not change the speed of Day Flash', () => {
    const selection = createSelection('bike.flash', { speed: 100 });
    expect(renderSelection(RUN_WIRING, selection, 50)).toEqual(renderColors('bike.flash', 50));
  });

  it('shows white when an effect that takes a color has none', () => {
    expect(renderSelection(RUN_WIRING, createSelection('basic.solid', { colorHex: null }), 0)[0]).toBe(
      '#FFFFFF',
    );
  });
});
