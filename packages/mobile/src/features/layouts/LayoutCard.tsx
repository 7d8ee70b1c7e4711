import type { Layout } from '@seamlight/core';
import { View } from 'react-native';
import { OutlinedPressable } from '~/components/OutlinedPressable';
import { SelectionMark } from '~/components/SelectionMark';
import { Text } from '~/components/Text';
import { describeWiring } from './layout-text';
import { StripBar } from './StripBar';

export function LayoutCard({ layout, onPress }: { layout: Layout; onPress: () => void }) {
  const { name, isActive } = layout;
  return (
    <OutlinedPressable
      isOutlined={isActive}
      className={`gap-2 p-3 ${isActive ? 'bg-tintBlue' : 'bg-surface'}`}
      onPress={onPress}
    >
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="label">{name}</Text>
          <Text variant="caption" color="mutedForeground">
            {describeWiring(layout)}
          </Text>
        </View>
        {isActive && <Text variant="chip">Active</Text>}
        {isActive && <SelectionMark />}
      </View>
      <StripBar wiring={layout} isThin />
    </OutlinedPressable>
  );
}
