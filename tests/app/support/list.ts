import { fireEvent, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { LIST_ROW_HEIGHT, LIST_SIZE } from './display';
import { actAndSettle, collectSamples } from './time';

type Element = ReturnType<typeof screen.getByRole>;

const MAX_ROW_COUNT = 150;

/** FlashList recycles its cells, so only a cell's `top` gives its position. Null outside a list. */
function getCellTop(element: Element | null): number | null {
  if (!element) return null;
  const isCell = typeof element.type === 'string' && typeof element.props.index === 'number';
  return isCell ? StyleSheet.flatten(element.props.style).top : getCellTop(element.parent);
}

export function getFirstText(element: Element): string {
  return [within(element).getAllByText(/./)[0].props.children].flat().join('');
}

function getCells(role: string) {
  return screen
    .queryAllByRole(role)
    .flatMap((element) => {
      const top = getCellTop(element);
      return top === null ? [] : [{ top, element }];
    })
    .sort((first, second) => first.top - second.top);
}

/** Returns the mounted rows of the list from top to bottom. The last ones are beyond the viewport. */
export function getRows(): Element[] {
  return getCells('radio').map(({ element }) => element);
}

export function getRowTitles(): string[] {
  return getRows().map(getFirstText);
}

/** Scrolls to the end, and returns the title of each row and the first heading of each section, in order. */
export async function readWholeList() {
  const entriesByTop = new Map<number, { role: string; text: string }>();
  const contentSize = { ...LIST_SIZE, height: MAX_ROW_COUNT * LIST_ROW_HEIGHT };
  for (let y = 0; y < contentSize.height; y += LIST_SIZE.height) {
    const nativeEvent = { contentOffset: { x: 0, y }, contentSize, layoutMeasurement: LIST_SIZE };
    const [row] = getRows();
    await actAndSettle(() => fireEvent.scroll(row, { nativeEvent }));
    for (const role of ['heading', 'radio']) {
      for (const { top, element } of getCells(role)) {
        if (!entriesByTop.has(top)) entriesByTop.set(top, { role, text: getFirstText(element) });
      }
    }
  }
  return [...entriesByTop].sort(([first], [second]) => first - second).map(([, entry]) => entry);
}

function getThumbnailColors(row: Element): string {
  const dots = row.findAll(({ type, props }) => typeof type === 'string' && props.jestAnimatedStyle);
  if (dots.length === 0) throw new Error(`The row with title=${getFirstText(row)} has no animated view`);
  return dots.map((dot) => getAnimatedStyle(dot).backgroundColor).join();
}

/** Returns whether the colors of the thumbnail in `row` change within 2 s. */
export async function isThumbnailAnimating(row: Element): Promise<boolean> {
  return new Set(await collectSamples(10, 200, () => getThumbnailColors(row))).size > 1;
}
