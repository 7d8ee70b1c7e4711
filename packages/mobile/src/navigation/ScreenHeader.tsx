import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '~/components/IconButton';
import { Text } from '~/components/Text';

export function ScreenHeader({ title, action }: { title: string; action?: ReactNode }) {
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-2">
      <View className="min-w-[68px]">
        <IconButton icon={ChevronLeft} label="Back" variant="glass" onPress={() => navigation.goBack()} />
      </View>
      <Text role="heading" variant="heading" isScaleCapped numberOfLines={1} className="flex-1 text-center">
        {title}
      </Text>
      <View className="min-w-[68px] items-end">{action}</View>
    </View>
  );
}
