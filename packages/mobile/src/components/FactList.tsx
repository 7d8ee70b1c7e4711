import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

export type Fact = { icon: LucideIcon; text: string };

export function FactList({ facts }: { facts: Fact[] }) {
  return (
    <View className="gap-2">
      {facts.map(({ icon, text }) => (
        <View key={text} className="flex-row items-center gap-3">
          <View className="h-8 w-8 items-center justify-center rounded-full bg-surface">
            <Icon icon={icon} size={17} />
          </View>
          <Text className="flex-1">{text}</Text>
        </View>
      ))}
    </View>
  );
}
