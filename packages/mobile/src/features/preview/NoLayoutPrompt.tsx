import { useNavigation } from '@react-navigation/native';
import { EMPTY_LAYOUT_CONTENT } from '@seamlight/core';
import { View } from 'react-native';
import { Button } from '~/components/Button';
import { Text } from '~/components/Text';
import { useSettings } from '~/store/context';

export function NoLayoutPrompt() {
  const navigation = useNavigation();
  const updateSettings = useSettings((state) => state.updateSettings);
  return (
    <View className="absolute inset-0 items-center justify-center gap-1.5 overflow-hidden">
      <Text variant="label" isScaleCapped>
        No layout, so no LEDs to show
      </Text>
      <View className="flex-row gap-2">
        <Button
          label="Add layout"
          isSmall
          onPress={() => navigation.navigate('LayoutEditor', { initialContent: EMPTY_LAYOUT_CONTENT })}
        />
        <Button
          label="Show sample"
          variant="subtle"
          isSmall
          onPress={() => updateSettings({ isSampleJacketShown: true })}
        />
      </View>
    </View>
  );
}
