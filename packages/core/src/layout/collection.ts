import { nanoid } from 'nanoid/non-secure';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { LayoutContent } from './draft';
import { MAX_LAYOUT_NAME_LENGTH, type Layout } from './layout';

const COPY_SUFFIX = ' copy';

export function sortLayoutsByNewest(layouts: Layout[]): Layout[] {
  return [...layouts].sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
}

/** Layouts whose flag does not change keep their identity, so they are not written again. */
export function activateLayout(layouts: Layout[], id: string): Layout[] {
  return layouts.map((layout) => {
    const isActive = layout.id === id;
    return layout.isActive === isActive ? layout : { ...layout, isActive };
  });
}

/** Leaves exactly one layout active: the newest active one or, with none active, the newest. */
export function ensureOneActiveLayout(layouts: Layout[]): Layout[] {
  if (layouts.length === 0) return layouts;
  const newestFirst = sortLayoutsByNewest(layouts);
  return activateLayout(layouts, (newestFirst.find(({ isActive }) => isActive) ?? newestFirst[0]).id);
}

export function addLayout(layouts: Layout[], content: LayoutContent, now: Date): Layout[] {
  const layout = { ...content, id: nanoid(), isActive: true, updatedAt: now.toISOString() };
  return activateLayout([layout, ...layouts], layout.id);
}

export function updateLayout(layouts: Layout[], id: string, content: LayoutContent, now: Date): Layout[] {
  return layouts.map((layout) =>
    layout.id === id ? { ...layout, ...content, updatedAt: now.toISOString() } : layout,
  );
}

export function duplicateLayout(layouts: Layout[], original: Layout, now: Date): Layout[] {
  const baseName = [...splitGraphemes(original.name)]
    .slice(0, MAX_LAYOUT_NAME_LENGTH - COPY_SUFFIX.length)
    .join('');
  const name = baseName.trimEnd() + COPY_SUFFIX;
  return [{ ...original, id: nanoid(), name, isActive: false, updatedAt: now.toISOString() }, ...layouts];
}

export function deleteLayout(layouts: Layout[], id: string): Layout[] {
  return ensureOneActiveLayout(layouts.filter((layout) => layout.id !== id));
}
