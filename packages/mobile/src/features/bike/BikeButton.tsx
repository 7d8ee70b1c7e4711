import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

type Props = {
  label: string;
  isActive: boolean;
  className: string;
  onPressIn: () => void;
  onPressOut?: () => void;
  children: ReactNode;
};

/**
 * Acts on touch-down. Unlike Pressable, it can be held while another finger uses another button.
 * A screen reader cannot hold, so its activation presses the button and the next one releases it.
 */
export function BikeButton({ label, isActive, className, onPressIn, onPressOut, children }: Props) {
  // A pan lasts from the first finger down to the last one up. A long press would end when a palm joins the thumb.
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(label)
        .runOnJS(true)
        .onBegin(() => onPressIn())
        .onFinalize(() => onPressOut?.()),
    [label, onPressIn, onPressOut],
  );
  const handleActivation = isActive && onPressOut ? onPressOut : onPressIn;

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        role="switch"
        aria-label={label}
        aria-checked={isActive}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => handleActivation()}
        onAccessibilityTap={() => handleActivation()}
        className={`min-h-20 min-w-20 items-center justify-center rounded-control border-2 ${className}`}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
