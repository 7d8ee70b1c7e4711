import { SILENT_AUDIO_FRAME } from '@seamlight/core';
import Mic from 'lucide-react-native/icons/mic';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { Button } from '~/components/Button';
import { Text } from '~/components/Text';
import { useIsVisible } from '~/features/preview/use-is-visible';
import { useMusic } from '~/store/context';
import { ThemeScope } from '~/theme/ThemeScope';

/** From the top of a column to its bottom. */
const SEGMENT_COLORS = [
  '#FF5CA8',
  '#C05CF0',
  '#8B5CFF',
  '#4F8DFF',
  '#28B8F0',
  '#16D6D2',
  '#14E8B0',
  '#18F59A',
];
const SEGMENT_PITCH = 11;
/** A column rises at once and falls by at most this fraction per audio frame. */
const MAX_FALL_PER_FRAME = 0.09;

const STATUS_LABELS = {
  off: 'Microphone off',
  listening: 'Listening',
  silent: 'Quiet. Waiting for music…',
  interrupted: 'Microphone busy. Trying again…',
};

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
export function BandMeter() {
  const status = useMusic((state) => state.status);
  const startMusic = useMusic((state) => state.startMusic);
  const isListening = status === 'listening' || status === 'silent';
  const watchAudioFrames = useMusic((state) => state.watchAudioFrames);
  const isVisible = useIsVisible();
  const bands = useSharedValue(SILENT_AUDIO_FRAME.bands);

  useEffect(() => {
    let levels = SILENT_AUDIO_FRAME.bands;
    bands.set(levels);
    if (!isVisible || !isListening) return;
    return watchAudioFrames((frame) => {
      levels = frame.bands.map((level, index) => Math.max(level, levels[index] - MAX_FALL_PER_FRAME));
      bands.set(levels);
    });
  }, [bands, isVisible, isListening, watchAudioFrames]);

  return (
    <ThemeScope appearance="dark" className="rounded-control bg-previewBackground px-4 pb-2 pt-3.5">
      <View accessible role="img" aria-label="Sound level meter" className="flex-row gap-2">
        {SILENT_AUDIO_FRAME.bands.map((_, index) => (
          <BandColumn key={index} bands={bands} bandIndex={index} />
        ))}
      </View>
      <Text variant="chip" color="mutedForeground" aria-live="polite" className="text-center">
        {STATUS_LABELS[status]}
      </Text>
      {status === 'off' && (
        <View className="absolute inset-0 items-center justify-center pb-4">
          <Button label="Start listening" icon={Mic} onPress={startMusic} />
        </View>
      )}
    </ThemeScope>
  );
}
