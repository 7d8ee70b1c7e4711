import { getLayoutLimitations, SAMPLE_LAYOUT, type Layout, type Part } from '@seamlight/core';
import * as fc from 'fast-check';
import { assert, describe, expect, test } from 'vitest';
import { createFakeJsonController, createFakeLedlinkController } from '../../../dev/fakes/bluetooth';
import { validLayoutArbitrary } from '../support/arbitraries';
import { connectLink, installFakeTimers, waitForResult } from './harness';

installFakeTimers();

const TYPE_AND_SIDE: Record<Part, string> = {
  leftSleeve: '0/-1',
  rightSleeve: '0/1',
  leftFront: '1/-1',
  rightFront: '1/1',
  back: '2/0',
  collar: '1/0',
  other: '1/0',
};

/** Returns `type/side/reversed/offset in the zone` per LED index, in LEDLINK's terms. */
function describeExpectedLeds({ totalLeds, zones }: Pick<Layout, 'totalLeds' | 'zones'>): string[] {
  return Array.from({ length: totalLeds }, (_, index) => {
    const zone = zones.find(({ start, count }) => index >= start && index < start + count);
    return zone?.lit ? `${TYPE_AND_SIDE[zone.part]}/${zone.reversed ? 0 : 1}/${index - zone.start}` : 'dark';
  });
}

/** Connects to a LEDLINK controller whose layout characteristic always reads as `bytes`. */
function connectWithLayoutRead(bytes: number[]) {
  const controller = createFakeLedlinkController();
  const characteristic = controller.radio.profile.characteristics.find(({ uuid }) => uuid.includes('-0004-'));
  assert(characteristic);
  characteristic.read = () => Uint8Array.from(bytes);
  return connectLink(controller);
}

function createLayoutRead(flags: number, totalLeds: number, segments: number[][]): number[] {
  return [0x4c, 1, flags, segments.length, totalLeds, 0, 0xb0, 0x04, 16, 0xd0, 0x07, ...segments.flat()];
}

test('any valid layout reaches the JSON controller unchanged', async () => {
  const { link, controller } = await connectLink(createFakeJsonController());
  await fc.assert(
    fc.asyncProperty(validLayoutArbitrary, async (layout) => {
      expect(await waitForResult(link.sendLayout(layout, () => {}))).toEqual({ isSent: true });
      const { totalLeds, stripType, colorOrder } = layout;
      const zones = layout.zones
        .map(({ part, start, count, reversed, lit }) => ({ part, start, count, reversed, lit }))
        .sort((first, second) => first.start - second.start);
      expect(controller.getState().layout).toEqual({ totalLeds, stripType, colorOrder, zones });
    }),
    { numRuns: 300 },
  );
});

test('any valid layout reaches LEDLINK LED for LED and imports again, or is refused with a reason', async () => {
  const { link, controller, getState } = await connectLink(createFakeLedlinkController());
  await fc.assert(
    fc.asyncProperty(validLayoutArbitrary, async (layout) => {
      const state = getState();
      assert(state.status === 'connected');
      const isBlocked = getLayoutLimitations(layout, state.controller).some(({ isBlocking }) => isBlocking);
      const result = await waitForResult(link.sendLayout(layout, () => {}));
      expect(result).toEqual(isBlocked ? { isSent: false, failure: 'unsupported' } : { isSent: true });
      if (isBlocked) return;

      const storedLeds = controller
        .getState()
        .layout.flatMap(({ type, side, reversed, count }) =>
          Array.from({ length: count }, (_, offset) =>
            type === 4 ? 'dark' : `${type}/${side}/${reversed}/${offset}`,
          ),
        );
      expect(storedLeds).toEqual(describeExpectedLeds(layout));
      const imported = await waitForResult(link.importLayout());
      assert(imported.layout);
      expect(describeExpectedLeds(imported.layout)).toEqual(storedLeds);
    }),
    { numRuns: 300 },
  );
});

describe('LEDLINK read-back', () => {
  test('a sent layout updates the stored LED count', async () => {
    const { link, getState } = await connectLink(createFakeLedlinkController());
    await waitForResult(link.sendLayout(SAMPLE_LAYOUT, () => {}));
    expect(getState()).toMatchObject({ controller: { storedLedCount: 120 } });
  });

  test('a silently dropped layout is a mismatch', async () => {
    const { link } = await connectWithLayoutRead(createLayoutRead(0, 120, [[0, 1, 0, 120, 0]]));
    const result = await waitForResult(link.sendLayout(SAMPLE_LAYOUT, () => {}));
    expect(result).toEqual({ isSent: false, failure: 'readBackMismatch' });
  });

  test('an import requested during a transfer returns the transferred layout', async () => {
    const { link } = await connectLink(createFakeLedlinkController());
    const results = Promise.all([link.sendLayout(SAMPLE_LAYOUT, () => {}), link.importLayout()]);
    expect(await waitForResult(results)).toMatchObject([{ isSent: true }, { layout: { totalLeds: 120 } }]);
  });
});

describe('LEDLINK import', () => {
  async function importFactoryLayout() {
    const { link } = await connectLink(createFakeLedlinkController());
    const { layout } = await waitForResult(link.importLayout());
    assert(layout);
    return layout;
  }

  test('the factory layout has 480 LEDs of which 381 are lit', async () => {
    const { totalLeds, zones } = await importFactoryLayout();
    expect(totalLeds).toBe(480);
    expect(zones.reduce((total, { lit, count }) => total + (lit ? count : 0), 0)).toBe(381);
  });

  test('the factory zones are named by part, and the unwired panel takes no indices', async () => {
    const { zones } = await importFactoryLayout();
    expect(zones.map(({ name, start, reversed }) => [name, start, reversed])).toEqual([
      ['Right front', 0, true],
      ['Left front', 78, false],
      ['Other 1', 155, false],
      ['Other 2', 160, false],
      ['Left sleeve', 163, false],
      ['Other 3', 276, false],
      ['Other 4', 320, false],
      ['Right sleeve', 345, false],
      ['Other 5', 458, false],
    ]);
  });

  test('a wired panel becomes a Dark zone, and trailing text is ignored', async () => {
    const bytes = createLayoutRead(0, 74, [
      [3, 0, 0, 64, 0],
      [2, 0, 1, 10, 0],
    ]);
    const { link } = await connectWithLayoutRead([...bytes, ...new TextEncoder().encode('192.168.1.20')]);
    const { layout } = await waitForResult(link.importLayout());
    expect(layout?.zones).toMatchObject([
      { part: 'other', start: 0, count: 64, lit: false },
      { part: 'back', start: 64, count: 10, lit: true },
    ]);
  });

  test.each([
    ['empty', []],
    ['oversized', Array<number>(512).fill(0xff)],
    ['truncated', createLayoutRead(0, 10, [[0, 1, 0, 10, 0]]).slice(0, -1)],
    ['without segments', createLayoutRead(0, 0, [])],
    ['of an unknown type', createLayoutRead(0, 10, [[9, 1, 0, 10, 0]])],
    ['with a wrong total', createLayoutRead(0, 11, [[0, 1, 0, 10, 0]])],
  ])('a read that is %s connects and imports as invalidReply', async (_description, bytes) => {
    const { link } = await connectWithLayoutRead(bytes);
    expect(await waitForResult(link.importLayout())).toEqual({ layout: null, failure: 'invalidReply' });
  });
});
