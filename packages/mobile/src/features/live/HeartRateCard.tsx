import { getPulseIntervalMs, type HeartRateReading } from '@seamlight/core';
import Heart from 'lucide-react-native/icons/heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { Icon } from '~/components/Icon';
import { Text } from '~/components/Text';
import { useIsVisible } from '~/features/preview/use-is-visible';
import { useHeartRate } from '~/store/context';

const SCALE_UP_DURATION_MS = 110;

function PulsingHeart({ bpm }: { bpm: number }) {
  const isVisible = useIsVisible();
  const scale = useSharedValue(1);
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (!isVisible) return;
    const scaleUp = withTiming(1.2, { duration: SCALE_UP_DURATION_MS });
    const scaleDown = withTiming(1, { duration: getPulseIntervalMs(bpm) - SCALE_UP_DURATION_MS });
    scale.set(withRepeat(withSequence(scaleUp, scaleDown), -1));
    return () => scale.set(1);
  }, [bpm, isVisible, scale]);

  return (
    <Animated.View style={style}>
      <Icon icon={Heart} size={44} color="brake" isFilled />
    </Animated.View>
  );
}

function Reading({ reading: { bpm, source, name } }: { reading: HeartRateReading }) {
  return (
    <>
      <PulsingHeart bpm={bpm} />
      <View className="flex-1">
        <View className="flex-row items-baseline gap-1.5">
          <Text variant="display" isScaleCapped>
            {bpm}
          </Text>
          <Text variant="label" color="mutedForeground" isScaleCapped>
            BPM
          </Text>
        </View>
        <Text variant="caption" color="mutedForeground">
          From {source} · {name}
        </Text>
      </View>
    </>
  );
}

export function HeartRateCard() {
  const reading = useHeartRate((state) => state.reading);
  const hasSensor = useHeartRate(({ sensors }) => sensors.some(({ status }) => status !== 'available'));
  const isStale = useHeartRate((state) => state.isStale) || !hasSensor;
  return (
    <View
      className={`min-h-[112px] flex-row items-center gap-4 rounded-control px-5 py-3 ${reading ? 'bg-tintRed' : 'bg-surface'}`}
    >
      {reading ? (
        <Reading reading={reading} />
      ) : (
        <>
          <Icon icon={isStale ? HeartOff : Heart} size={44} color="mutedForeground" />
          <View className="flex-1">
            <Text variant="heading" aria-live="polite">
              {isStale ? 'No heart rate' : 'Waiting for a beat…'}
            </Text>
            <Text variant="caption" color="mutedForeground">
              {hasSensor ? 'Check that the sensor is snug and close by.' : 'Find a sensor below.'} Until then,
              the jacket breathes red.
            </Text>
          </View>
        </>
      )}
    </View>
  );
}
