import type { Effect } from '@seamlight/core';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon } from '~/components/Icon';
import { OutlinedPressable } from '~/components/OutlinedPressable';
import { Text } from '~/components/Text';
import { getCardTint, TINT_CLASSES } from '~/theme/tints';
import { Thumbnail } from './Thumbnail';
import { useEffectChoice } from './use-effect-choice';

type Props = { effect: Effect; cardIndex: number; isSmall?: boolean };

export function EffectCard({ effect, cardIndex, isSmall }: Props) {
  const { isSelected, colorHex, chooseEffect } = useEffectChoice(effect);
  return (
    <OutlinedPressable
      role="radio"
      aria-checked={isSelected}
      isOutlined={isSelected}
      className={`${isSmall ? 'gap-1 p-1' : 'gap-1.5 p-1.5'} ${TINT_CLASSES[getCardTint(cardIndex)]}`}
      onPress={chooseEffect}
    >
      <Thumbnail effectId={effect.id} colorHex={colorHex} size={isSmall ? 'small' : 'card'} />
      {isSmall ? (
        <Text variant="chip" isScaleCapped numberOfLines={1} adjustsFontSizeToFit className="text-center">
          {effect.name}
        </Text>
      ) : (
        <Text variant="label" className="px-1.5 py-0.5">
          {effect.name}
        </Text>
      )}
      {isSelected && !isSmall && (
        <View className="absolute right-0 top-0 rounded-full border-2 border-foreground bg-accent p-[3px]">
          <Icon icon={Check} size={14} color="onAccent" />
        </View>
      )}
    </OutlinedPressable>
  );
}
