import { JACKET_VIEW_BOX, JACKET_WIDTH, REAR_VIEW } from '@seamlight/core';
import { memo } from 'react';
import Svg, { G, Path, Text } from 'react-native-svg';
import { DARK_COLORS, FONTS } from '~/theme/tokens';

const FABRIC_COLORS = {
  lining: '#0C0B18',
  sleeve: '#211E39',
  body: '#24213E',
  ribbing: '#17152B',
  zip: '#6A659A',
};
const VIEW_BOX = Object.values(JACKET_VIEW_BOX).join(' ');
const MIRROR_TRANSFORM = `translate(${JACKET_WIDTH} 0) scale(-1 1)`;
const LABEL_PROPS = {
  fill: DARK_COLORS.mutedForeground,
  fontFamily: FONTS.extrabold,
  fontSize: 13,
  textAnchor: 'middle',
} as const;

const PATHS = {
  lining: 'M137 19Q160 13 183 19L160 58Z',
  sleeve: 'M112 38C96 42 80 46 70 62C54 90 38 160 22 212L57 223C70 188 84 152 97 120Z',
  cuff: 'M23 214L55 224L51 238Q50 241 47 240L22 232Q19 231 20 228Z',
  front: 'M160 58C148 52 138 42 134 30L110 38C104 62 98 92 96 118C95 156 96 196 99 222L160 224Z',
  hem: 'M100 222L160 224V241H108Q103 241 102 236Z',
  collar: 'M137 19C141 34 150 46 160 56L157 63C144 56 133 44 129 31Z',
  pocket: 'M122 164L112 198',
  zip: 'M160 60V241',
  back: 'M134 24H186L210 38C216 62 222 92 224 118C225 156 224 196 218 241H102C96 196 95 156 96 118C98 92 104 62 110 38Z',
};

function Sleeve() {
  return (
    <>
      <Path d={PATHS.sleeve} fill={FABRIC_COLORS.sleeve} />
      <Path d={PATHS.cuff} fill={FABRIC_COLORS.ribbing} />
    </>
  );
}

function FrontHalf() {
  return (
    <>
      <Sleeve />
      <Path d={PATHS.front} fill={FABRIC_COLORS.body} />
      <Path d={PATHS.hem} fill={FABRIC_COLORS.ribbing} />
      <Path d={PATHS.collar} fill={FABRIC_COLORS.ribbing} />
      <Path d={PATHS.pocket} strokeWidth={3} strokeLinecap="round" />
    </>
  );
}

function RearView() {
  return (
    <>
      <G
        transform={`translate(${REAR_VIEW.x} ${REAR_VIEW.y}) scale(${REAR_VIEW.scale})`}
        stroke={DARK_COLORS.border}
        strokeWidth={4}
      >
        <Sleeve />
        <G transform={MIRROR_TRANSFORM}>
          <Sleeve />
        </G>
        <Path d={PATHS.back} fill={FABRIC_COLORS.body} />
      </G>
      <Text {...LABEL_PROPS} x={REAR_VIEW.x + (JACKET_WIDTH / 2) * REAR_VIEW.scale} y={86}>
        Back
      </Text>
    </>
  );
}

type Props = { hasSideLabels?: boolean; hasRearView?: boolean };

/** The jacket as in a mirror: the wearer's left is on the left. Fills its parent. */
export const JacketOutline = memo(function JacketOutline({ hasSideLabels, hasRearView }: Props) {
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
      <G stroke={DARK_COLORS.border} strokeWidth={1.4} strokeLinejoin="round">
        <Path d={PATHS.lining} fill={FABRIC_COLORS.lining} />
        <FrontHalf />
        <G transform={MIRROR_TRANSFORM}>
          <FrontHalf />
        </G>
        <Path d={PATHS.zip} stroke={FABRIC_COLORS.zip} strokeWidth={2} strokeDasharray="1.5 1.5" />
      </G>
      {hasSideLabels && (
        <>
          <Text {...LABEL_PROPS} x={6} y={190}>
            L
          </Text>
          <Text {...LABEL_PROPS} x={JACKET_WIDTH - 6} y={190}>
            R
          </Text>
        </>
      )}
      {hasRearView && <RearView />}
    </Svg>
  );
});
