import { memo, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { DARK_COLORS } from '~/theme/tokens';

const CELL_WIDTH = 10;
const CELL_HEIGHT = 20;
/** Pairs of a distance from a dot's centre (0-1) and how much of the background covers it there. */
const COVERAGE_STOPS = [
  [0, 0],
  [0.5, 0],
  [0.58, 0.72],
  [0.8, 0.94],
  [1, 1],
];

/** Turns the colored cells beneath it into round dots with a glow, so that a frame changes nothing but colors. */
export const ThumbnailMask = memo(function ThumbnailMask({ dotCount }: { dotCount: number }) {
  const idPrefix = useId();
  const cells = Array.from({ length: dotCount }, (_, index) => ({
    id: idPrefix + index,
    x: index * CELL_WIDTH,
  }));
  return (
    <View className="absolute inset-0">
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${dotCount * CELL_WIDTH} ${CELL_HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Defs>
          {cells.map(({ id, x }) => (
            <RadialGradient
              key={id}
              id={id}
              gradientUnits="userSpaceOnUse"
              cx={x + CELL_WIDTH / 2}
              cy={CELL_HEIGHT / 2}
              r={6.2}
            >
              {COVERAGE_STOPS.map(([offset, opacity]) => (
                <Stop
                  key={offset}
                  offset={offset}
                  stopColor={DARK_COLORS.previewBackground}
                  stopOpacity={opacity}
                />
              ))}
            </RadialGradient>
          ))}
        </Defs>
        {cells.map(({ id, x }) => (
          <Rect key={id} x={x} width={CELL_WIDTH} height={CELL_HEIGHT} fill={`url(#${id})`} />
        ))}
      </Svg>
    </View>
  );
});
