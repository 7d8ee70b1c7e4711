import { Pressable, type PressableProps } from 'react-native';
import { Text } from './Text';

type Props = PressableProps & {
  label: string;
  /** Given, the chip is one of several options; omitted, it is a button. */
  isSelected?: boolean;
};

export function Chip({ label, isSelected, className = '', ...pressableProps }: Props) {
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      className={`min-h-11 min-w-11 items-center justify-center rounded-full px-3.5 active:opacity-70 ${isSelected ? 'bg-foreground' : 'bg-surface'} ${className}`}
      {...pressableProps}
    >
      <Text variant="control" color={isSelected ? 'background' : 'foreground'} isScaleCapped>
        {label}
      </Text>
    </Pressable>
  );
}
