import { getLedPositions, JACKET_VIEW_BOX, type FrameRenderer, type Wiring } from '@seamlight/core';
import { useMemo } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';
import { formatCount } from '~/components/format';
import { useScene } from '~/features/scene/scene-context';
import { SPRING } from '~/theme/tokens';
import { Backdrop } from './Backdrop';
import { JacketOutline } from './JacketOutline';
import { LedCanvas } from './LedCanvas';
import { useIsVisible } from './use-is-visible';

type Props = { wiring: Wiring; renderer: FrameRenderer; backdropHex: string };

export function JacketPreview({ wiring, renderer, backdropHex }: Props) {
  const { fullJacketHeight, jacketHeight } = useScene();
  const isVisible = useIsVisible();
  const positions = useMemo(() => getLedPositions(wiring), [wiring]);
  const width = (fullJacketHeight * JACKET_VIEW_BOX.width) / JACKET_VIEW_BOX.height;

  // The GL buffer has a fixed size, so shrinking scales the view and never resizes it.
  const height = useDerivedValue(() => withSpring(jacketHeight, SPRING));
  const frameStyle = useAnimatedStyle(() => ({
    height: height.get(),
    alignItems: 'center',
    justifyContent: 'center',
  }));
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: height.get() / fullJacketHeight }] }));

  return (
    <Animated.View style={frameStyle}>
      <Animated.View style={scaleStyle}>
        <Backdrop colorHex={backdropHex} />
        <View
          accessible
          role="img"
          aria-label={`Jacket preview, ${formatCount(positions.length, 'LED')}`}
          className="pointer-events-none"
          style={{ width, height: fullJacketHeight }}
        >
          <JacketOutline hasSideLabels hasRearView={wiring.zones.some(({ part }) => part === 'back')} />
          {isVisible && jacketHeight > 0 && positions.length > 0 && (
            <LedCanvas key={fullJacketHeight} positions={positions} renderer={renderer} />
          )}
        </View>
      </Animated.View>
    </Animated.View>
  );
}
