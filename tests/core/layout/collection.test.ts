import {
  activateLayout,
  addLayout,
  deleteLayout,
  duplicateLayout,
  ensureOneActiveLayout,
  layoutSchema,
  SAMPLE_LAYOUT,
  updateLayout,
  type Layout,
} from '@seamlight/core';
import { describe, expect, it } from 'vitest';

const NOW = new Date('2027-06-01T12:00:00.000Z');
const { id, isActive, updatedAt, ...CONTENT } = SAMPLE_LAYOUT;

function createLayout(name: string, dayOfMonth: number, changes: Partial<Layout> = {}): Layout {
  return { ...SAMPLE_LAYOUT, id: name, name, updatedAt: `2027-01-0${dayOfMonth}T00:00:00.000Z`, ...changes };
}

const NEWEST = createLayout('Newest', 3);
const ACTIVE = createLayout('Active', 2, { isActive: true });
const OLDEST = createLayout('Oldest', 1);
const LAYOUTS = [NEWEST, ACTIVE, OLDEST];

function getActiveNames(layouts: Layout[]): string[] {
  return layouts.filter((layout) => layout.isActive).map(({ name }) => name);
}

describe('addLayout', () => {
  it('makes the new layout the only active one', () => {
    expect(getActiveNames(addLayout(LAYOUTS, { ...CONTENT, name: 'New' }, NOW))).toEqual(['New']);
  });

  it('lists the new layout first, with the current time', () => {
    expect(addLayout(LAYOUTS, CONTENT, NOW)[0]).toMatchObject({ ...CONTENT, updatedAt: NOW.toISOString() });
  });

  it('gives each layout its own id, also when the content carries one', () => {
    const [second, first] = addLayout(addLayout([], SAMPLE_LAYOUT, NOW), SAMPLE_LAYOUT, NOW);
    expect(second.id).not.toBe(first.id);
  });
});

describe('updateLayout', () => {
  const layouts = updateLayout(LAYOUTS, OLDEST.id, { ...CONTENT, name: 'Edited' }, NOW);

  it('replaces the content and the time, and keeps the id', () => {
    expect(layouts).toContainEqual({ ...OLDEST, name: 'Edited', updatedAt: NOW.toISOString() });
  });

  it('does not change the active layout', () => {
    expect(getActiveNames(layouts)).toEqual(['Active']);
  });

  it('keeps the list newest first, as it is after a restart', () => {
    expect(layouts.map(({ name }) => name)).toEqual(['Edited', 'Newest', 'Active']);
  });
});

describe('duplicateLayout', () => {
  function duplicateWithName(name: string): Layout {
    return duplicateLayout([], { ...ACTIVE, name }, NOW)[0];
  }

  it('adds an inactive copy with its own id', () => {
    const [copy, ...others] = duplicateLayout(LAYOUTS, ACTIVE, NOW);
    expect(copy).toMatchObject({ name: 'Active copy', zones: ACTIVE.zones, isActive: false });
    expect(copy.id).not.toBe(ACTIVE.id);
    expect(others).toEqual(LAYOUTS);
  });

  it.each(['x', '👍🏽'])('shortens a name of 40 × %s by whole characters', (grapheme) => {
    expect(duplicateWithName(grapheme.repeat(40)).name).toBe(`${grapheme.repeat(35)} copy`);
  });

  it('leaves one space when the name is cut after a word', () => {
    expect(duplicateWithName(`${'x'.repeat(34)} yyyyy`).name).toBe(`${'x'.repeat(34)} copy`);
  });

  it('returns a valid layout for a name at the code unit limit', () => {
    const copy = duplicateWithName(`e${'\u0301'.repeat(639)}`);
    expect(layoutSchema.parse(copy)).toEqual(copy);
  });
});

describe('activateLayout', () => {
  it('leaves one layout active', () => {
    expect(getActiveNames(activateLayout(LAYOUTS, OLDEST.id))).toEqual(['Oldest']);
  });

  it('keeps the identity of a layout that does not change', () => {
    expect(activateLayout(LAYOUTS, OLDEST.id)[0]).toBe(NEWEST);
  });
});

describe('deleteLayout', () => {
  it('activates the newest remaining layout in place of the active one', () => {
    expect(getActiveNames(deleteLayout([OLDEST, ACTIVE, NEWEST], ACTIVE.id))).toEqual(['Newest']);
  });

  it('keeps the active layout when another is deleted', () => {
    expect(deleteLayout(LAYOUTS, OLDEST.id)).toEqual([NEWEST, ACTIVE]);
  });

  it('deletes the last layout', () => {
    expect(deleteLayout([ACTIVE], ACTIVE.id)).toEqual([]);
  });
});

describe('ensureOneActiveLayout', () => {
  it('keeps the newest of several active layouts', () => {
    expect(getActiveNames(ensureOneActiveLayout([{ ...OLDEST, isActive: true }, ACTIVE, NEWEST]))).toEqual([
      'Active',
    ]);
  });
});
