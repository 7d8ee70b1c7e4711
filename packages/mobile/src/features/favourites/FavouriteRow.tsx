import { getEffect, isSameSelection, type Favourite } from '@seamlight/core';
import { useRecyclingState } from '@shopify/flash-list';
import type { LucideIcon } from 'lucide-react-native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useLayoutEffect, useRef } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '~/components/Icon';
import { IconButton } from '~/components/IconButton';
import { Text } from '~/components/Text';
import { Thumbnail } from '~/features/effects/Thumbnail';
import { ThumbnailRow } from '~/features/effects/ThumbnailRow';
import { useDevices, useFavourites, useOutput, usePlayback } from '~/store/context';

const ACCESSIBILITY_ACTIONS = [
  { name: 'rename', label: 'Rename' },
  { name: 'delete', label: 'Delete' },
];

type SwipeActionProps = { icon: LucideIcon; label: string; isDestructive?: boolean; onPress: () => void };

function SwipeAction({ icon, label, isDestructive, onPress }: SwipeActionProps) {
  const color = isDestructive ? 'white' : 'foreground';
  return (
    <Pressable
      role="button"
      className={`flex-1 items-center justify-center rounded-card active:opacity-70 ${isDestructive ? 'bg-brake' : 'bg-tintBlue'}`}
      onPress={onPress}
    >
      <Icon icon={icon} size={19} color={color} />
      <Text variant="chip" color={color} isScaleCapped>
        {label}
      </Text>
    </Pressable>
  );
}

export function FavouriteRow({ favourite, onRename }: { favourite: Favourite; onRename: () => void }) {
  const { id, name, effectId, colorHex, brightness } = favourite;
  const { haptics } = useDevices();
  const isSelected = useOutput(({ selection }) => isSameSelection(selection, favourite));
  const applyFavourite = usePlayback((state) => state.applyFavourite);
  const deleteFavourite = useFavourites((state) => state.deleteFavourite);
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [id]);

  // The list recycles this component for other favourites.
  useLayoutEffect(() => swipeableRef.current?.reset(), [id]);

  function handlePress() {
    if (isSwiped) return;
    haptics.play('selection');
    applyFavourite(favourite);
  }

  function revealActions() {
    setIsSwiped(true);
    swipeableRef.current?.openRight();
  }

  function renderActions() {
    return (
      <View className="w-[168px] flex-row gap-2 py-1 pr-5">
        {isSwiped && (
          <>
            <SwipeAction
              icon={Pencil}
              label="Rename"
              onPress={() => {
                swipeableRef.current?.close();
                onRename();
              }}
            />
            <SwipeAction
              icon={Trash}
              label="Delete"
              isDestructive
              onPress={() => deleteFavourite(favourite)}
            />
          </>
        )}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      <View className="flex-row items-center bg-background py-1 pl-5 pr-2">
        <View className="flex-1">
          <ThumbnailRow
            thumbnail={<Thumbnail effectId={effectId} colorHex={colorHex} size="row" rowKey={id} />}
            title={name}
            subtitle={`${getEffect(effectId).name} · ${brightness}%`}
            isSelected={isSelected}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={({ nativeEvent: { actionName } }) => {
              if (actionName === 'rename') onRename();
              if (actionName === 'delete') deleteFavourite(favourite);
            }}
            onPress={handlePress}
          />
        </View>
        <IconButton
          icon={EllipsisVertical}
          label={`Rename or delete ${name}`}
          variant="plain"
          onPress={revealActions}
        />
      </View>
    </Swipeable>
  );
}
