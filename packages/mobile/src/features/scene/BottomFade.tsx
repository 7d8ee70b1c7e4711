import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useBottomInset } from '~/navigation/use-bottom-inset';
import { useColors } from '~/theme/ThemeScope';

/** Fades out whatever scrolls behind the tab bar or the home indicator. */
export function BottomFade() {
  const gradientId = useId();
  const { background } = useColors();
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute bottom-0 left-0 right-0"
      style={{ height: useBottomInset() }}
    >
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={background} stopOpacity={0} />
            <Stop offset={0.4} stopColor={background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
