import { View } from 'react-native';
import { OutlinedPressable } from '~/components/OutlinedPressable';
import { Text } from '~/components/Text';
import { JacketOutline } from '~/features/preview/JacketOutline';

export function AddLayoutCard({ onPress }: { onPress: () => void }) {
  return (
    <OutlinedPressable className="flex-row items-center gap-3.5 bg-tintBlue p-2.5" onPress={onPress}>
      <View aria-hidden className="h-[84px] w-[108px] rounded-xl bg-previewBackground p-1">
        <JacketOutline />
      </View>
      <View className="flex-1">
        <Text variant="heading">Add your jacket layout</Text>
        <Text variant="caption" color="mutedForeground">
          Tell the app where your strips run.
        </Text>
      </View>
    </OutlinedPressable>
  );
}
