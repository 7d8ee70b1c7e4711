import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { TINT_CLASSES, type Tint } from '~/theme/tints';
import { Icon } from './Icon';

type Props = { icon: LucideIcon; tint: Tint; isLarge?: boolean };

export function IconTile({ icon, tint, isLarge }: Props) {
  const sizeClasses = isLarge ? 'h-14 w-14 rounded-[18px]' : 'h-10 w-10 rounded-xl';
  return (
    <View className={`items-center justify-center ${sizeClasses} ${TINT_CLASSES[tint]}`}>
      <Icon icon={icon} size={isLarge ? 28 : 20} />
    </View>
  );
}
