import {
  createLayoutDraft,
  createNextZoneDraft,
  EMPTY_LAYOUT_CONTENT,
  parseLayoutDraft,
  SAMPLE_LAYOUT,
  setZonePart,
  type LayoutDraft,
  type ZoneDraft,
} from '@seamlight/core';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { validLayoutArbitrary } from '../support/arbitraries';
import { createZone } from './zones';

const DRAFT = createLayoutDraft({
  ...EMPTY_LAYOUT_CONTENT,
  zones: [createZone('A', 0, 59), createZone('B', 60, 99)],
});

function parseWithChanges(changes: Partial<LayoutDraft>) {
  return parseLayoutDraft({ ...DRAFT, ...changes });
}

function parseWithSecondZone(changes: Partial<ZoneDraft>) {
  return parseWithChanges({ zones: [DRAFT.zones[0], { ...DRAFT.zones[1], ...changes }] });
}

describe('parseLayoutDraft', () => {
  it('returns the content of any valid layout unchanged', () => {
    fc.assert(
      fc.property(validLayoutArbitrary, ({ id, isActive, updatedAt, ...content }) => {
        expect(parseLayoutDraft(createLayoutDraft(content)).content).toEqual(content);
      }),
    );
  });

  it('trims the name of the layout', () => {
    expect(parseWithChanges({ name: ' Denim ' }).content?.name).toBe('Denim');
  });

  it('trims the name of a zone', () => {
    expect(parseWithSecondZone({ name: ' Cuff ' }).content?.zones[1].name).toBe('Cuff');
  });

  it('reports an empty layout name', () => {
    expect(parseWithChanges({ name: '' })).toMatchObject({ nameError: 'Enter a name.', content: null });
  });

  it.each([
    ['0', 'Use 1 or more.'],
    ['1501', 'Use 1500 or less.'],
  ])('reports a total of %s', (totalLeds, totalLedsError) => {
    expect(parseWithChanges({ totalLeds })).toMatchObject({ totalLedsError, content: null });
  });

  it.each([
    ['name', 'x'.repeat(41), 'Use 40 characters or fewer.'],
    ['start', '-1', 'Use 0 or more.'],
    ['start', '1500', 'Use 1499 or less.'],
    ['count', '0', 'Use 1 or more.'],
    ['count', '2.5', 'Use a whole number.'],
  ])('reports the zone %s %j at its field only', (field, text, message) => {
    const { zoneFieldErrors, wiringErrors, content } = parseWithSecondZone({ [field]: text });
    expect({ zoneFieldErrors, wiringErrors, content }).toEqual({
      zoneFieldErrors: [{}, { [field]: message }],
      wiringErrors: [],
      content: null,
    });
  });

  it('withholds the content while zones overlap', () => {
    expect(parseWithSecondZone({ start: '50' })).toMatchObject({
      wiringErrors: [{ message: 'A and B overlap at LEDs 50–59.' }],
      content: null,
    });
  });

  it('names a zone by its part in messages while its name is invalid', () => {
    const [{ message }] = parseWithSecondZone({ name: '', start: '59' }).wiringErrors;
    expect(message).toBe('A and Left sleeve overlap at LED 59.');
  });

  it('draws the strip to the end of the last zone while the total is invalid', () => {
    expect(parseWithChanges({ totalLeds: '' })).toMatchObject({
      wiring: { totalLeds: 100 },
      wiringErrors: [],
    });
  });

  it('draws no LEDs for a zone whose start is invalid', () => {
    expect(parseWithSecondZone({ start: 'x' }).wiring.zones[1].count).toBe(0);
  });
});

describe('createNextZoneDraft', () => {
  it('starts the first zone at LED 0 on the left sleeve', () => {
    expect(createNextZoneDraft(EMPTY_LAYOUT_CONTENT)).toMatchObject({
      name: 'Left sleeve',
      part: 'leftSleeve',
      start: '0',
      count: '30',
      lit: true,
    });
  });

  it('starts after the zone that reaches furthest', () => {
    const zones = [createZone('B', 40, 59), createZone('A', 0, 9)];
    expect(createNextZoneDraft({ totalLeds: 120, zones }).start).toBe('60');
  });

  it('ends with the strip when fewer than 30 LEDs are free', () => {
    expect(createNextZoneDraft({ totalLeds: 120, zones: [createZone('A', 0, 109)] }).count).toBe('10');
  });

  it('has 30 LEDs when none are free', () => {
    expect(createNextZoneDraft(SAMPLE_LAYOUT)).toMatchObject({ start: '120', count: '30' });
  });

  it('suggests the first part without a zone', () => {
    expect(createNextZoneDraft({ totalLeds: 120, zones: [createZone('A', 0, 9)] }).part).toBe('leftFront');
  });

  it('suggests Other once the sleeves and fronts have zones', () => {
    expect(createNextZoneDraft(SAMPLE_LAYOUT).part).toBe('other');
  });
});

describe('setZonePart', () => {
  it('renames a zone that has the name of its part', () => {
    const zone = { ...DRAFT.zones[0], name: 'Left sleeve' };
    expect(setZonePart(zone, 'collar')).toMatchObject({ part: 'collar', name: 'Collar' });
  });

  it('keeps a name that the user typed', () => {
    expect(setZonePart(DRAFT.zones[0], 'collar')).toMatchObject({ part: 'collar', name: 'A' });
  });
});
