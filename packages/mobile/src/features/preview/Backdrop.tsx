import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

/** A radial gradient behind the jacket. It extends under the header and the caption. */
export function Backdrop({ colorHex }: { colorHex: string }) {
  const gradientId = useId();
  return (
    <View aria-hidden className="pointer-events-none absolute -bottom-24 -left-28 -right-28 -top-24">
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={colorHex} stopOpacity={0.24} />
            <Stop offset={0.55} stopColor={colorHex} stopOpacity={0.1} />
            <Stop offset={1} stopColor={colorHex} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
