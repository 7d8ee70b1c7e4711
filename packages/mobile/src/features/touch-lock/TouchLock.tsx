import Lock from 'lucide-react-native/icons/lock';
import { useRef } from 'react';
import { Modal, Pressable, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Icon } from '~/components/Icon';
import { Text } from '~/components/Text';
import { useDevices, useTouchLock } from '~/store/context';
import { ThemeScope } from '~/theme/ThemeScope';

const HOLD_DURATION_MS = 2000;
const HOLD_ANIMATION = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

function UnlockButton({ onUnlock }: { onUnlock: () => void }) {
  const holdProgress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({
    position: 'absolute',
    transform: [{ scale: holdProgress.get() }],
  }));
  const holdTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  // `onLongPress` is cancelled once the touch moves by 10 pt, which is likely during a 2 s hold.
  function startHold() {
    holdProgress.set(withTiming(1, HOLD_ANIMATION));
    holdTimer.current = setTimeout(onUnlock, HOLD_DURATION_MS);
  }

  function cancelHold() {
    holdProgress.set(withTiming(0));
    clearTimeout(holdTimer.current);
  }

  return (
    <Pressable
      role="button"
      aria-label="Unlock"
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={onUnlock}
      onAccessibilityTap={onUnlock}
      className="h-24 w-24 items-center justify-center rounded-full border-2 border-border"
      onPressIn={startHold}
      onPressOut={cancelHold}
    >
      <Animated.View style={fillStyle}>
        <View className="h-24 w-24 rounded-full bg-border" />
      </Animated.View>
      <Icon icon={Lock} size={32} color="mutedForeground" />
    </Pressable>
  );
}

/** Blocks every touch but the unlock hold. The modal also intercepts Android's back button. */
export function TouchLock() {
  const { haptics } = useDevices();
  const { isTouchLocked, setTouchLocked } = useTouchLock((state) => state);
  if (!isTouchLocked) return null;

  return (
    <Modal
      aria-label="Touch lock"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => haptics.play('warning')}
    >
      <ThemeScope appearance="dark" className="flex-1 items-center justify-center gap-5 bg-black p-10">
        <UnlockButton
          onUnlock={() => {
            haptics.play('success');
            setTouchLocked(false);
          }}
        />
        <Text variant="label" color="mutedForeground" className="text-center">
          Hold for {HOLD_DURATION_MS / 1000} seconds to unlock
        </Text>
        <Text variant="caption" color="mutedForeground" className="text-center">
          Your jacket keeps playing. Leave the screen on: locking the phone stops it.
        </Text>
      </ThemeScope>
    </Modal>
  );
}
