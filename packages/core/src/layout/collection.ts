import { nanoid } from 'nanoid/non-secure';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { getNameError } from '../input';
import type { LayoutContent } from './draft';
import type { Layout } from './layout';
import { layoutNameSchema } from './schema';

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
  return sortLayoutsByNewest(
    layouts.map((layout) =>
      layout.id === id ? { ...layout, ...content, updatedAt: now.toISOString() } : layout,
    ),
  );
}

/** Drops graphemes from the end of `name` until the suffix fits. */
function createCopyName(name: string): string {
  const copyName = (name.trimEnd() + COPY_SUFFIX).trimStart();
  if (!getNameError(layoutNameSchema, copyName)) return copyName;
  return createCopyName([...splitGraphemes(name)].slice(0, -1).join(''));
}

export function duplicateLayout(layouts: Layout[], original: Layout, now: Date): Layout[] {
  const name = createCopyName(original.name);
  return [{ ...original, id: nanoid(), name, isActive: false, updatedAt: now.toISOString() }, ...layouts];
}

export function deleteLayout(layouts: Layout[], id: string): Layout[] {
  return ensureOneActiveLayout(layouts.filter((layout) => layout.id !== id));
}
