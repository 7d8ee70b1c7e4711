import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { createContext, useEffect, useRef, useState, type RefObject } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSheetScrollProps } from './use-sheet-scroll-props';

/** The keys of the rows on screen. The set is mutated, so scrolling causes no render. Null outside a list. */
export const VisibleKeysContext = createContext<ReadonlySet<string> | null>(null);

const VIEWABILITY_CONFIG = { minimumViewTime: 0, itemVisiblePercentThreshold: 1 };

type Props<Item extends { id: string }> = FlashListProps<Item> & {
  ref?: RefObject<FlashListRef<Item> | null>;
};

export function SheetList<Item extends { id: string }>({
  ref,
  contentContainerStyle,
  ...listProps
}: Props<Item>) {
  const ownRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? ownRef;
  const scrollProps = useSheetScrollProps();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const [visibleKeys] = useState(() => new Set<string>());
  const paddingBottom = Math.max(scrollProps.contentContainerStyle.paddingBottom, keyboardHeight);

  // The list reports a change of visible indices only, and new data puts other keys at the same indices.
  useEffect(() => listRef.current?.recomputeViewableItems(), [listRef, listProps.data]);

  return (
    <VisibleKeysContext value={visibleKeys}>
      <FlashList
        ref={listRef}
        {...scrollProps}
        keyExtractor={({ id }) => id}
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={[contentContainerStyle, { paddingBottom }]}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={({ viewableItems }) => {
          visibleKeys.clear();
          for (const { key } of viewableItems) visibleKeys.add(key);
        }}
        {...listProps}
      />
    </VisibleKeysContext>
  );
}
