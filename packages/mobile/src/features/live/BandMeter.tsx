import { SILENT_AUDIO_FRAME } from '@seamlight/core';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { Text } from '~/components/Text';
import { useIsVisible } from '~/features/preview/use-is-visible';
import { useMusic } from '~/store/context';
import { ThemeScope } from '~/theme/ThemeScope';

/** From the top of a column to its bottom. */
const SEGMENT_COLORS = ['#FF5CA8', '#8B5CFF', '#4F8DFF', '#28B8F0', '#16D6D2', '#14E8B0', '#18F59A'];
const SEGMENT_PITCH = 11;

type ColumnProps = { bands: SharedValue<readonly number[]>; bandIndex: number };

function BandColumn({ bands, bandIndex }: ColumnProps) {
  const coverStyle = useAnimatedStyle(() => ({
    position: 'absolute',
    width: '100%',
    overflow: 'hidden',
    height: Math.round((1 - bands.get()[bandIndex]) * SEGMENT_COLORS.length) * SEGMENT_PITCH,
  }));
  return (
    <View className="flex-1">
      {SEGMENT_COLORS.map((color) => (
        <View key={color} className="mb-1 h-[7px] rounded-full" style={{ backgroundColor: color }} />
      ))}
      <Animated.View style={coverStyle}>
        {SEGMENT_COLORS.map((color) => (
          <View key={color} className="h-[11px] bg-previewBackground">
            <View className="h-[7px] rounded-full bg-surface" />
          </View>
        ))}
      </Animated.View>
    </View>
  );
}

/** Levels reach the views through a shared value, so audio frames cause no render. */
export function BandMeter({ status }: { status: string }) {
  const watchAudioFrames = useMusic((state) => state.watchAudioFrames);
  const isVisible = useIsVisible();
  const bands = useSharedValue(SILENT_AUDIO_FRAME.bands);

  useEffect(() => {
    bands.set(SILENT_AUDIO_FRAME.bands);
    return isVisible ? watchAudioFrames((frame) => bands.set([...frame.bands])) : undefined;
  }, [bands, isVisible, watchAudioFrames]);

  return (
    <ThemeScope appearance="dark" className="rounded-control bg-previewBackground px-4 pb-2 pt-3.5">
      <View accessible role="img" aria-label="Sound level meter" className="flex-row gap-2">
        {SILENT_AUDIO_FRAME.bands.map((_, index) => (
          <BandColumn key={index} bands={bands} bandIndex={index} />
        ))}
      </View>
      <Text variant="chip" color="mutedForeground" aria-live="polite" className="text-center">
        {status}
      </Text>
    </ThemeScope>
  );
}
