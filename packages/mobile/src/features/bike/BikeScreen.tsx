import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '~/components/Text';
import { ConnectionBar } from '~/features/connection/ConnectionBar';
import { OutputPreview } from '~/features/preview/OutputPreview';
import { SceneScreen } from '~/features/scene/SceneScreen';
import { useBottomInset } from '~/navigation/use-bottom-inset';
import { useRide, useSignals, useTestPattern } from '~/store/context';
import { AutoBrakeSwitch } from './AutoBrakeSwitch';
import { BikeEffects } from './BikeEffects';
import { BrakeButton } from './BrakeButton';
import { RideWarning } from './RideWarning';
import { SignalButtons } from './SignalButtons';
import { SpeedReadout } from './SpeedReadout';
import { useRideWarning } from './use-ride-warning';

/** The connection bar and the controls at a comfortable size. The jacket gets the height that is left. */
const RESERVED_HEIGHT = 530;
const WARNING_HEIGHT = 56;
const MIN_JACKET_HEIGHT = 72;
const MAX_JACKET_HEIGHT = 190;
const MAX_COMPACT_HEIGHT = 540;

export function BikeScreen() {
  const setBikeTabOpen = useRide((state) => state.setBikeTabOpen);
  const stopTest = useTestPattern((state) => state.stopTest);
  const releaseBrake = useSignals((state) => state.releaseBrake);
  const warning = useRideWarning();
  const bottomInset = useBottomInset();
  const usableHeight = useWindowDimensions().height - useSafeAreaInsets().top - bottomInset;
  const isCompact = usableHeight <= MAX_COMPACT_HEIGHT;
  // A warning takes its height from the jacket, so that the controls stay where the rider's thumb expects them.
  const jacketHeight =
    Math.min(MAX_JACKET_HEIGHT, usableHeight - RESERVED_HEIGHT) - (warning ? WARNING_HEIGHT : 0);

  useFocusEffect(
    useCallback(() => {
      stopTest();
      setBikeTabOpen(true);
      return () => {
        setBikeTabOpen(false);
        // A screen reader can leave the brake held, and no other tab has a control to release it.
        releaseBrake();
      };
    }, [stopTest, setBikeTabOpen, releaseBrake]),
  );

  const scene = (
    <>
      {warning && <RideWarning {...warning} />}
      {jacketHeight >= MIN_JACKET_HEIGHT && <OutputPreview />}
    </>
  );

  return (
    <SceneScreen header={<ConnectionBar />} scene={scene} fixedJacketHeight={jacketHeight} appearance="dark">
      <View
        className={`flex-1 px-5 ${isCompact ? 'gap-1.5 pt-1.5' : 'gap-2.5 pt-3'}`}
        style={{ paddingBottom: bottomInset + 4 }}
      >
        <View className="flex-row items-center gap-2">
          <SpeedReadout isCompact={isCompact} />
          <AutoBrakeSwitch />
        </View>
        <SignalButtons isCompact={isCompact} />
        <BrakeButton />
        <BikeEffects />
        <Text variant="caption" color="mutedForeground" maxFontSizeMultiplier={1} className="text-center">
          Always ride with real bike lights as well.{'\n'}Auto-brake needs the app open.
        </Text>
      </View>
    </SceneScreen>
  );
}
