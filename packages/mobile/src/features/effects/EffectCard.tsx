import type { Effect } from '@seamlight/core';
import { View } from 'react-native';
import { OutlinedPressable } from '~/components/OutlinedPressable';
import { SelectionMark } from '~/components/SelectionMark';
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
        <View className="min-h-7 flex-row items-center gap-1 pl-1.5">
          <Text variant="label" className="flex-1">
            {effect.name}
          </Text>
          {isSelected && <SelectionMark />}
        </View>
      )}
    </OutlinedPressable>
  );
}
