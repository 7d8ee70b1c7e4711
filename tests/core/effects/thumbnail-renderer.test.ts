import { createThumbnailRenderer, EFFECTS, type EffectSelection } from '@seamlight/core';
import { describe, expect, it } from 'vitest';
import { createSelection, findBrightestIndex, getColors, getLevel, listTimes } from './frames';

const FRAME_INTERVAL_MS = 1000 / 15;
const EFFECT_IDS = EFFECTS.map(({ id }) => id);

/** Returns four seconds of frames. */
function recordThumbnail(selection: EffectSelection, dotCount: number): string[][] {
  const renderer = createThumbnailRenderer(selection, dotCount);
  return listTimes(60, FRAME_INTERVAL_MS).map((timeMs) => getColors(renderer.renderFrame(timeMs)));
}

describe.each([7, 14])('a thumbnail of %i dots', (dotCount) => {
  const recordEffect = (effectId: string) => recordThumbnail(createSelection(effectId), dotCount);

  it('has exactly that many LEDs', () => {
    expect(new Set(EFFECT_IDS.map((id) => recordEffect(id)[0].length))).toEqual(new Set([dotCount]));
  });

  it('moves for every effect but Solid', () => {
    const stillIds = EFFECT_IDS.filter((id) => new Set(recordEffect(id).map(String)).size === 1);
    expect(stillIds).toEqual(['basic.solid']);
  });

  it('shows a bright color for every effect', () => {
    expect(EFFECT_IDS.filter((id) => Math.max(...recordEffect(id).flat().map(getLevel)) < 120)).toEqual([]);
  });

  it('shows every color of a block pattern', () => {
    expect(new Set(recordEffect('console.n64').flat())).toEqual(
      new Set(['#FFDC00', '#005AFF', '#00C83C', '#E6001E']),
    );
  });

  it('never loses a sprite of one LED between two dots', () => {
    const frames = recordEffect('console.pc-engine-cd');
    expect(frames.filter((colors) => !colors.includes('#FF8C00') || !colors.includes('#FFFFFF'))).toEqual([]);
  });

  it('moves a fast sprite by at most one dot per frame, also at full speed', () => {
    const positions = recordThumbnail(createSelection('console.psp', { speed: 100 }), dotCount).map(
      findBrightestIndex,
    );
    const steps = positions.slice(1).map((position, index) => Math.abs(position - positions[index]));
    expect(Math.max(...steps)).toBe(1);
  });

  it('shows the selected color', () => {
    const [colors] = recordThumbnail(createSelection('basic.solid', { colorHex: '#123456' }), dotCount);
    expect(new Set(colors)).toEqual(new Set(['#123456']));
  });
});
