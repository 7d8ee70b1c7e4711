import { ActivityIndicator, View } from 'react-native';
import { useColors } from '~/theme/ThemeScope';
import { Text } from './Text';

export function Spinner({ label }: { label: string }) {
  return (
    <View className="min-h-11 flex-row items-center justify-center gap-2.5">
      <ActivityIndicator aria-hidden color={useColors().foreground} />
      <Text aria-live="polite" color="mutedForeground" className="shrink">
        {label}
      </Text>
    </View>
  );
}
