import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

type Props = { icon?: LucideIcon; children: string };

export function Footnote({ icon, children }: Props) {
  return (
    <View className="flex-row items-center justify-center gap-1.5">
      {icon && <Icon icon={icon} size={15} color="mutedForeground" />}
      <Text
        variant="caption"
        color="mutedForeground"

        className="shrink text-center"
      >
        {children}
      </Text>
    </View>
  );
}
