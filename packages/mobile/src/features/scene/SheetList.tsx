import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { createContext, useCallback, useEffect, useRef, useState, type Ref } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSheetScrollProps } from './use-sheet-scroll-props';

/** The keys of the rows on screen. The set is mutated, so scrolling causes no render. Null outside a list. */
export const VisibleKeysContext = createContext<ReadonlySet<string> | null>(null);

const VIEWABILITY_CONFIG = { minimumViewTime: 0, itemVisiblePercentThreshold: 1 };

type Props<Item extends { id: string }> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

export function SheetList<Item extends { id: string }>({ contentContainerStyle, ...listProps }: Props<Item>) {
  const { data } = listProps;
  const scrollProps = useSheetScrollProps();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const [visibleKeys] = useState(() => new Set<string>());
  const visibleIndices = useRef<number[]>([]);
  const paddingBottom = Math.max(scrollProps.contentContainerStyle.paddingBottom, keyboardHeight);

  const updateVisibleKeys = useCallback(() => {
    visibleKeys.clear();
    for (const index of visibleIndices.current) if (data?.[index]) visibleKeys.add(data[index].id);
  }, [data, visibleKeys]);

  // The list reports a change of visible indices only, and new data puts other keys at the same indices.
  // Its `recomputeViewableItems` cannot be used: it throws once the data has become shorter.
  useEffect(updateVisibleKeys, [updateVisibleKeys]);

  return (
    <VisibleKeysContext value={visibleKeys}>
      <FlashList
        {...scrollProps}
        keyExtractor={({ id }) => id}
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={[contentContainerStyle, { paddingBottom }]}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={({ viewableItems }) => {
          visibleIndices.current = viewableItems.flatMap(({ index }) => index ?? []);
          updateVisibleKeys();
        }}
        {...listProps}
      />
    </VisibleKeysContext>
  );
}
