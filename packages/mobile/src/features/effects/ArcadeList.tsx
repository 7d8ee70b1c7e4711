import { describeMotion, type Effect } from '@seamlight/core';
import type { FlashListRef } from '@shopify/flash-list';
import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { Button } from '~/components/Button';
import { EmptyState } from '~/components/EmptyState';
import { IconButton } from '~/components/IconButton';
import { SearchField } from '~/components/SearchField';
import { Text } from '~/components/Text';
import { SheetList } from '~/features/scene/SheetList';
import { SheetScrollView } from '~/features/scene/SheetScrollView';
import { ARCADE_EFFECT_COUNT, getArcadeItems, type ArcadeItem, type SectionItem } from './arcade-items';
import { JumpSheet } from './JumpSheet';
import { Thumbnail } from './Thumbnail';
import { ThumbnailRow } from './ThumbnailRow';
import { useEffectChoice } from './use-effect-choice';

function EffectRow({ effect }: { effect: Effect }) {
  const { isSelected, chooseEffect } = useEffectChoice(effect);
  return (
    <View className="px-5 pb-1">
      <ThumbnailRow
        thumbnail={<Thumbnail effectId={effect.id} colorHex={null} size="row" />}
        title={effect.name}
        subtitle={describeMotion(effect)}
        isSelected={isSelected}
        onPress={chooseEffect}
      />
    </View>
  );
}

function SectionHeader({ section, isPinned }: { section: SectionItem; isPinned: boolean }) {
  return (
    <View aria-hidden={isPinned} className="flex-row items-center gap-2.5 bg-background px-6 py-1">
      {(isPinned || section.isFirstInGroup) && (
        <Text role="heading" variant="overline" color="mutedForeground">
          {section.groupName} · {section.groupSize}
        </Text>
      )}
      <View className="h-px flex-1 bg-surface" />
      <Text role="heading" variant="overline" color="mutedForeground">
        {section.letter}
      </Text>
    </View>
  );
}

export function ArcadeList() {
  const listRef = useRef<FlashListRef<ArcadeItem>>(null);
  const [query, setQuery] = useState('');
  const [isJumpSheetOpen, setIsJumpSheetOpen] = useState(false);
  const items = useMemo(() => getArcadeItems(query), [query]);
  const sections = useMemo(() => items.filter((item) => item.type === 'section'), [items]);
  const sectionIndices = useMemo(() => sections.map((section) => items.indexOf(section)), [items, sections]);

  function changeQuery(nextQuery: string) {
    setQuery(nextQuery);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      <View className="flex-row items-center gap-2 px-5 pb-1.5">
        <SearchField
          placeholder={`Search ${ARCADE_EFFECT_COUNT} effects`}
          query={query}
          onChangeQuery={changeQuery}
        />
        {items.length > 0 && (
          <IconButton icon={ArrowDownAZ} label="Jump to a letter" onPress={() => setIsJumpSheetOpen(true)} />
        )}
      </View>
      {items.length > 0 ? (
        <SheetList
          ref={listRef}
          data={items}
          getItemType={({ type }) => type}
          stickyHeaderIndices={sectionIndices}
          renderItem={({ item, target }) =>
            item.type === 'effect' ? (
              <EffectRow effect={item.effect} />
            ) : (
              <SectionHeader section={item} isPinned={target === 'StickyHeader'} />
            )
          }
        />
      ) : (
        <SheetScrollView className="pt-2">
          <EmptyState
            icon={SearchX}
            tint="purple"
            title="No effects match"
            message="Try a console, or a game you remember."
          >
            <Button label="Clear" onPress={() => changeQuery('')} />
          </EmptyState>
        </SheetScrollView>
      )}
      {isJumpSheetOpen && (
        <JumpSheet
          sections={sections}
          onJump={(section) =>
            void listRef.current?.scrollToIndex({ index: items.indexOf(section), animated: false })
          }
          onClose={() => setIsJumpSheetOpen(false)}
        />
      )}
    </>
  );
}
