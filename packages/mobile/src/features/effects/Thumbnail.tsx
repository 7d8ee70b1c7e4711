import { BYTES_PER_LED, createThumbnailRenderer, NORMAL_SPEED } from '@seamlight/core';
import { use, useEffect, useMemo } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { useFrameLoop } from '~/components/use-frame-loop';
import { useIsVisible } from '~/features/preview/use-is-visible';
import { VisibleKeysContext } from '~/features/scene/SheetList';
import { DARK_COLORS } from '~/theme/tokens';
import { ThumbnailMask } from './ThumbnailMask';

const FRAME_RATE_HZ = 15;
/** The time of a still thumbnail's frame. At 0, comet and wipe layers have drawn nothing yet. */
const STILL_TIME_MS = 900;
const MIN_VISIBLE_VALUE = 12;
const SIZES = {
  small: { dotCount: 5, className: 'h-10' },
  row: { dotCount: 7, className: 'h-11 w-[84px]' },
  card: { dotCount: 12, className: 'h-[54px]' },
};

/** As in the preview, dim colors are raised. An LED that is off stays visible as a grey dot. */
function getDotColor([red, green, blue]: Uint8Array): string {
  const peak = Math.max(red, green, blue);
  if (peak < MIN_VISIBLE_VALUE) return DARK_COLORS.surface;
  const gain = Math.sqrt(255 / peak);
  return `rgb(${Math.round(red * gain)},${Math.round(green * gain)},${Math.round(blue * gain)})`;
}

function getDotColors(frame: Uint8Array): string[] {
  return Array.from({ length: frame.length / BYTES_PER_LED }, (_, index) =>
    getDotColor(frame.subarray(index * BYTES_PER_LED)),
  );
}

function Dot({ colors, index }: { colors: SharedValue<string[]>; index: number }) {
  const style = useAnimatedStyle(() => ({ flex: 1, backgroundColor: colors.get()[index] }));
  return <Animated.View style={style} />;
}

type Props = {
  effectId: string;
  colorHex: string | null;
  size: keyof typeof SIZES;
  /** The key of the enclosing list row. No frame is computed while that row is off screen. */
  rowKey?: string;
};

/** A strip of LEDs that plays the effect. Colors reach the views through a shared value, with no render. */
export function Thumbnail({ effectId, colorHex, size, rowKey = effectId }: Props) {
  const { dotCount, className } = SIZES[size];
  const visibleKeys = use(VisibleKeysContext);
  const isVisible = useIsVisible();
  const isMotionReduced = useReducedMotion();
  const renderer = useMemo(
    () => createThumbnailRenderer({ effectId, colorHex, brightness: 100, speed: NORMAL_SPEED }, dotCount),
    [effectId, colorHex, dotCount],
  );
  const stillColors = useMemo(() => getDotColors(renderer.renderFrame(STILL_TIME_MS)), [renderer]);
  const colors = useSharedValue(stillColors);

  useEffect(() => colors.set(stillColors), [colors, stillColors]);
  useFrameLoop(FRAME_RATE_HZ, isVisible && !isMotionReduced, (timeMs) => {
    if (!visibleKeys || visibleKeys.has(rowKey)) colors.set(getDotColors(renderer.renderFrame(timeMs)));
  });

  return (
    <View aria-hidden className={`justify-center rounded-[11px] bg-previewBackground px-2 ${className}`}>
      <View style={{ aspectRatio: dotCount / 2 }}>
        <View className="absolute inset-px flex-row">
          {stillColors.map((_, index) => (
            <Dot key={index} colors={colors} index={index} />
          ))}
        </View>
        <ThumbnailMask dotCount={dotCount} />
      </View>
    </View>
  );
}
