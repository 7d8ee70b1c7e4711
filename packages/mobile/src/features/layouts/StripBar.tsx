import {
  formatRange,
  getStripSegments,
  getZoneColorHex,
  type StripSegment,
  type Wiring,
} from '@seamlight/core';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '~/theme/ThemeScope';

const STRIPE_PITCH = 9;
/** Enough diagonal stripes for the widest phone. */
const STRIPES_PATH = Array.from({ length: 60 }, (_, index) => `M${(index - 3) * STRIPE_PITCH} -2l28 28`).join(
  '',
);

const KIND_NAMES = { gap: 'unused', overlap: 'overlapping', overflow: 'past the end' };

function describeSegment(segment: StripSegment, { zones }: Wiring): string {
  const name = segment.kind === 'zone' ? zones[segment.zoneIndex].name : KIND_NAMES[segment.kind];
  return `${formatRange(segment.range)} ${name}`;
}

export function useZoneColor(): (zoneIndex: number, isLit: boolean) => string {
  const colors = useColors();
  return (zoneIndex, isLit) => (isLit ? getZoneColorHex(zoneIndex) : colors.inactive);
}

/** The whole strip in wiring order. Overlaps and LEDs past its end are striped; unused LEDs are a thin line. */
export function StripBar({ wiring, isThin }: { wiring: Wiring; isThin?: boolean }) {
  const colors = useColors();
  const getZoneColor = useZoneColor();
  const segments = getStripSegments(wiring);

  function renderSegment(segment: StripSegment) {
    if (segment.kind === 'gap') return <View className="h-1 bg-border" />;
    if (segment.kind === 'zone') {
      const backgroundColor = getZoneColor(segment.zoneIndex, wiring.zones[segment.zoneIndex].lit);
      return <View className="flex-1" style={{ backgroundColor }} />;
    }
    return (
      <View className="absolute inset-0 bg-white">
        <Svg width="100%" height="100%">
          <Path d={STRIPES_PATH} stroke={colors.brake} strokeWidth={3} />
        </Svg>
      </View>
    );
  }

  return (
    <View
      accessible={!isThin}
      aria-hidden={isThin}
      role="img"
      aria-label={`Strip: ${segments.map((segment) => describeSegment(segment, wiring)).join(', ')}`}
      className={`flex-row gap-px overflow-hidden rounded-full ${isThin ? 'h-2' : 'h-[22px]'}`}
    >
      {segments.map((segment) => (
        <View
          key={segment.range.first}
          className="min-w-[3px] justify-center"
          style={{ flex: segment.range.last - segment.range.first + 1 }}
        >
          {renderSegment(segment)}
        </View>
      ))}
    </View>
  );
}
