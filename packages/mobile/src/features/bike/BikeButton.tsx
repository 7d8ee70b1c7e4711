import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** A gloved thumb slides on a bumpy road; that must not end a hold. */
const MAX_SLIDE_DISTANCE = 10_000;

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
  const gesture = useMemo(
    () =>
      Gesture.LongPress()
        .withTestId(label)
        .minDuration(0)
        .maxDistance(MAX_SLIDE_DISTANCE)
        .shouldCancelWhenOutside(false)
        .runOnJS(true)
        .onBegin(() => onPressIn())
        .onFinalize(() => onPressOut?.()),
    [label, onPressIn, onPressOut],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        role="switch"
        aria-label={label}
        aria-checked={isActive}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => (isActive && onPressOut ? onPressOut() : onPressIn())}
        className={`min-h-20 min-w-20 items-center justify-center rounded-control border-2 ${className}`}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
