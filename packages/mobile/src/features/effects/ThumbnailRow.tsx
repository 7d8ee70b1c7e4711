import type { ReactNode } from 'react';
import { View, type PressableProps } from 'react-native';
import { OutlinedPressable } from '~/components/OutlinedPressable';
import { SelectionMark } from '~/components/SelectionMark';
import { Text } from '~/components/Text';

type Props = PressableProps & { thumbnail: ReactNode; title: string; subtitle: string; isSelected: boolean };

export function ThumbnailRow({ thumbnail, title, subtitle, isSelected, ...pressableProps }: Props) {
  return (
    <OutlinedPressable
      role="radio"
      aria-checked={isSelected}
      isOutlined={isSelected}
      className={`flex-row items-center gap-3 py-1.5 pl-1.5 pr-3 ${isSelected ? 'bg-tintYellow' : 'bg-background'}`}
      {...pressableProps}
    >
      {thumbnail}
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="mutedForeground">
          {subtitle}
        </Text>
      </View>
      {isSelected && <SelectionMark />}
    </OutlinedPressable>
  );
}
