import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon } from './Icon';

export function SelectionMark() {
  return (
    <View className="h-6 w-6 items-center justify-center rounded-full bg-foreground">
      <Icon icon={Check} size={15} color="background" />
    </View>
  );
}
