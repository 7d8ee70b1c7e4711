import { createLiveInput, createOutputRenderer, getZoneColorHex, type Output } from '@seamlight/core';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createSelection, createWiring, createZone, findIndices, getColors, OFF } from '../effects/frames';
import { validLayoutArbitrary } from '../support/arbitraries';

const AMBER = '#FF8C00';
const BLUE = '#0000FF';
const DIM_BLUE = '#000033';
const WHITE = '#FFFFFF';

/** LED 14 is in no zone. */
const WIRING = createWiring(
  createZone('leftSleeve', 0, 4),
  createZone('leftFront', 4, 4, { reversed: true }),
  createZone('rightSleeve', 8, 4),
  createZone('back', 12, 2),
  createZone('leftFront', 15, 2, { lit: false }),
);
const LIT_INDICES = Array.from({ length: 14 }, (_, index) => index);
const LEFT_INDICES = LIT_INDICES.slice(0, 8);
const SWEEP_END_MS = 600;

const EFFECT_OUTPUT: Output = {
  selection: createSelection('basic.solid', { colorHex: BLUE }),
  isPowerOn: true,
  turnSignal: 'off',
  isBraking: false,
  test: null,
  heartRateBpm: null,
};
const DIM_AND_SLOW = { ...EFFECT_OUTPUT.selection, brightness: 1, speed: 1 };

/** Returns the colors `elapsedMs` after the renderer's first frame. */
function renderOutput(overrides: Partial<Output>, elapsedMs = 0, wiring = WIRING): string[] {
  const startMs = 12_345;
  const renderer = createOutputRenderer(wiring, { ...EFFECT_OUTPUT, ...overrides });
  renderer.renderFrame(startMs);
  return getColors(renderer.renderFrame(startMs + elapsedMs));
}

describe('the effect', () => {
  it('lights the lit zones', () => {
    expect(findIndices(renderOutput({}), BLUE)).toEqual(LIT_INDICES);
  });

  it('is black while the power is off', () => {
    expect(new Set(renderOutput({ isPowerOn: false }))).toEqual(new Set([OFF]));
  });

  it('reads the live input', () => {
    const liveInput = createLiveInput();
    liveInput.setHeartRate(170);
    const output = { ...EFFECT_OUTPUT, selection: createSelection('live.heartbeat'), heartRateBpm: 170 };
    expect(getColors(createOutputRenderer(WIRING, output, liveInput).renderFrame(0))[0]).toBe('#1E0000');
  });
});

describe('the brake', () => {
  it('turns every lit LED full red, over a turn signal', () => {
    expect(findIndices(renderOutput({ isBraking: true, turnSignal: 'left' }), '#FF0000')).toEqual(
      LIT_INDICES,
    );
  });

  it('ignores the sliders and the power button', () => {
    expect(renderOutput({ isBraking: true, isPowerOn: false, selection: DIM_AND_SLOW })).toEqual(
      renderOutput({ isBraking: true }),
    );
  });
});

describe('a turn signal', () => {
  it("starts at the shoulder on the renderer's first frame", () => {
    expect(findIndices(renderOutput({ turnSignal: 'left' }), AMBER)).toEqual([0, 7]);
  });

  it('sweeps down the sleeve and the front over black', () => {
    expect(renderOutput({ turnSignal: 'left' }, 200).slice(0, 8)).toEqual([
      AMBER,
      AMBER,
      OFF,
      OFF,
      OFF,
      OFF,
      AMBER,
      AMBER,
    ]);
  });

  it('sweeps 1.5 times a second', () => {
    const amberCounts = [666, 667].map(
      (elapsedMs) => findIndices(renderOutput({ turnSignal: 'left' }, elapsedMs), AMBER).length,
    );
    expect(amberCounts).toEqual([8, 2]);
  });

  it.each([
    ['left', LEFT_INDICES],
    ['right', [8, 9, 10, 11]],
    ['hazard', LIT_INDICES],
  ] as const)('lights the matching zones for %s', (turnSignal, expectedIndices) => {
    expect(findIndices(renderOutput({ turnSignal }, SWEEP_END_MS), AMBER)).toEqual(expectedIndices);
  });

  it('shows the effect at 20% on the other zones', () => {
    expect(findIndices(renderOutput({ turnSignal: 'left' }), DIM_BLUE)).toEqual([8, 9, 10, 11, 12, 13]);
  });

  it('leaves the other zones black while the power is off', () => {
    expect(new Set(renderOutput({ turnSignal: 'left', isPowerOn: false }).slice(8))).toEqual(new Set([OFF]));
  });

  it('ignores the sliders and the power button', () => {
    const colors = renderOutput(
      { turnSignal: 'left', isPowerOn: false, selection: DIM_AND_SLOW },
      SWEEP_END_MS,
    );
    expect(findIndices(colors, AMBER)).toEqual(LEFT_INDICES);
  });
});

describe('on any valid layout', () => {
  it.each<Partial<Output>>([{ isBraking: true }, { turnSignal: 'hazard' }, { test: { pattern: 'white' } }])(
    '%j lights exactly the lit zones',
    (overrides) => {
      fc.assert(
        fc.property(validLayoutArbitrary, (layout) => {
          const expected = Array.from({ length: layout.totalLeds }, () => false);
          for (const { start, count, lit } of layout.zones) expected.fill(lit, start, start + count);
          expect(renderOutput(overrides, SWEEP_END_MS, layout).map((color) => color !== OFF)).toEqual(
            expected,
          );
        }),
      );
    },
  );
});

describe('a test pattern', () => {
  it('shows white at 20%, also while the power is off', () => {
    expect(findIndices(renderOutput({ test: { pattern: 'white' }, isPowerOn: false }), '#333333')).toEqual(
      LIT_INDICES,
    );
  });

  it("shows a zone alone in that zone's color", () => {
    const colors = renderOutput({ test: { pattern: 'zones', range: { first: 8, last: 11 } } });
    expect(findIndices(colors, getZoneColorHex(2))).toEqual([8, 9, 10, 11]);
    expect(findIndices(colors, OFF)).toHaveLength(WIRING.totalLeds - 4);
  });

  it('shows one white LED for a step of the chase', () => {
    expect(
      findIndices(renderOutput({ test: { pattern: 'chase', range: { first: 5, last: 5 } } }), WHITE),
    ).toEqual([5]);
  });

  it('shows a range with a green first LED, through gaps and Dark zones', () => {
    const colors = renderOutput({ test: { pattern: 'range', range: { first: 13, last: 15 } } });
    expect(colors.slice(12)).toEqual([OFF, '#00FF00', WHITE, WHITE, OFF]);
  });

  it('clips a range to the wiring', () => {
    const colors = renderOutput({ test: { pattern: 'range', range: { first: 15, last: 99 } } });
    expect(colors.slice(15)).toEqual(['#00FF00', WHITE]);
  });
});
