import { Pressable, View, type PressableProps } from 'react-native';

type Props = PressableProps & {
  /** Without the outline the size stays the same, so selecting a card moves nothing. */
  isOutlined?: boolean;
  radiusClass?: 'rounded-card' | 'rounded-full';
};

/** A surface with a 2 px outline and a hard 2 px shadow, which it presses into. */
export function OutlinedPressable({
  isOutlined = true,
  radiusClass = 'rounded-card',
  className,
  ...props
}: Props) {
  const borderClass = isOutlined ? 'border-foreground' : 'border-transparent';
  return (
    <View className="grow">
      {isOutlined && (
        <View className={`absolute -bottom-0.5 -right-0.5 left-0.5 top-0.5 bg-foreground ${radiusClass}`} />
      )}
      <Pressable
        role="button"
        className={`grow border-2 active:left-0.5 active:top-0.5 ${borderClass} ${radiusClass} ${className}`}
        {...props}
      />
    </View>
  );
}
