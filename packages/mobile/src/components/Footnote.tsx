import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

type Props = { icon?: LucideIcon; isScaleCapped?: boolean; children: string };

export function Footnote({ icon, isScaleCapped, children }: Props) {
  return (
    <View className="flex-row items-center justify-center gap-1.5">
      {icon && <Icon icon={icon} size={15} color="mutedForeground" />}
      <Text
        variant="caption"
        color="mutedForeground"
        isScaleCapped={isScaleCapped}
        className="shrink text-center"
      >
        {children}
      </Text>
    </View>
  );
}
