import type { LucideIcon } from 'lucide-react-native';
import { Pressable, View } from 'react-native';
import { Icon } from './Icon';
import { OutlinedPressable } from './OutlinedPressable';
import { Text, type TextColor } from './Text';

const VARIANTS = {
  primary: { className: 'bg-foreground', color: 'background' },
  outlined: { className: 'bg-background', color: 'foreground' },
  subtle: { className: 'bg-surface', color: 'foreground' },
  danger: { className: 'bg-brake', color: 'white' },
} satisfies Record<string, { className: string; color: TextColor }>;

type Props = {
  label: string;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANTS;
  /** A 44 pt pill for bars and rows, in place of the full-size button. */
  isSmall?: boolean;
  onPress: () => void;
};

export function Button({ label, icon, variant = 'primary', isSmall, onPress }: Props) {
  const { className, color } = VARIANTS[variant];
  const sizeClasses = isSmall ? 'min-h-11 px-4' : 'min-h-[52px] px-5 py-2';
  const classes = `flex-row items-center justify-center gap-2 ${sizeClasses} ${className}`;
  const content = (
    <>
      {icon && <Icon icon={icon} color={color} size={isSmall ? 18 : 20} />}
      <Text
        variant={isSmall ? 'control' : 'label'}
        color={color}
        isScaleCapped={isSmall}
        className="shrink text-center"
      >
        {label}
      </Text>
    </>
  );

  if (variant === 'outlined') {
    return (
      <View>
        <OutlinedPressable radiusClass="rounded-full" className={classes} onPress={onPress}>
          {content}
        </OutlinedPressable>
      </View>
    );
  }
  return (
    <Pressable role="button" className={`rounded-full active:opacity-70 ${classes}`} onPress={onPress}>
      {content}
    </Pressable>
  );
}
