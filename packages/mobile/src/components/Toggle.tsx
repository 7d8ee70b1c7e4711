import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { useDevices } from '~/store/context';
import { SPRING } from '~/theme/tokens';

const THUMB_TRAVEL = 20;

type Props = { label: string; isOn: boolean; onChange: (isOn: boolean) => void };

export function Toggle({ label, isOn, onChange }: Props) {
  const { haptics } = useDevices();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, SPRING) }],
  }));

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      className="h-11 justify-center active:opacity-70"
      onPress={() => {
        haptics.play('selection');
        onChange(!isOn);
      }}
    >
      <View className={`w-[52px] items-start rounded-full p-[3px] ${isOn ? 'bg-success' : 'bg-inactive'}`}>
        <Animated.View style={thumbStyle}>
          <View className="h-[26px] w-[26px] rounded-full bg-white" />
        </Animated.View>
      </View>
    </Pressable>
  );
}
