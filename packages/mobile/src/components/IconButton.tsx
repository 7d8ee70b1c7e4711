import type { LucideIcon } from 'lucide-react-native';
import { Pressable, type PressableProps } from 'react-native';
import { Icon } from './Icon';

const VARIANT_CLASSES = {
  glass: 'border border-glassBorder bg-glass',
  subtle: 'bg-surface',
  accent: 'bg-accent',
  plain: '',
};

type Props = PressableProps & {
  icon: LucideIcon;
  label: string;
  variant?: keyof typeof VARIANT_CLASSES;
  isFilled?: boolean;
};

export function IconButton({ icon, label, variant = 'subtle', isFilled, ...pressableProps }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${VARIANT_CLASSES[variant]}`}
      {...pressableProps}
    >
      <Icon
        icon={icon}
        size={21}
        isFilled={isFilled}
        color={variant === 'accent' ? 'onAccent' : 'foreground'}
      />
    </Pressable>
  );
}
