import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useColors } from '~/theme/ThemeScope';
import type { ColorName } from '~/theme/tokens';

type Props = { icon: LucideIcon; size?: number; color?: ColorName; isFilled?: boolean };

/** Decorative: the control around it carries the label. */
export function Icon({ icon: Glyph, size = 22, color = 'foreground', isFilled }: Props) {
  const colorValue = useColors()[color];
  return (
    <View aria-hidden>
      <Glyph size={size} color={colorValue} fill={isFilled ? colorValue : 'none'} strokeWidth={2.25} />
    </View>
  );
}
