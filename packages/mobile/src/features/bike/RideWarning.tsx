import { getUnlitSides, SIGNAL_TIMEOUT_MS } from '@seamlight/core';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { Icon } from '~/components/Icon';
import { Text } from '~/components/Text';
import { useAnnouncement } from '~/components/use-announcement';
import { useConnection, useLayouts } from '~/store/context';
import { selectActiveLayout } from '~/store/layouts-store';

type Warning = { message: string; isCritical: boolean };

/** The most important reason why the jacket may not show what the rider presses. */
export function useRideWarning(): Warning | null {
  const isJacketLost = useConnection((state) => state.isJacketLost);
  const isConnected = useConnection(
    ({ connection }) => connection.status === 'connected' && connection.isResponding,
  );
  const activeLayout = useLayouts(selectActiveLayout);
  const unlitSides = activeLayout ? getUnlitSides(activeLayout).join(' or ') : '';

  if (isJacketLost) {
    const message = `The jacket isn’t following these buttons. A signal may stay on for up to ${SIGNAL_TIMEOUT_MS / 1000} s.`;
    return { message, isCritical: true };
  }
  if (!isConnected)
    return { message: 'Jacket not connected. These buttons only change the preview.', isCritical: false };
  if (unlitSides)
    return {
      message: `Your layout has no lit zone on the ${unlitSides}, so no signal shows there.`,
      isCritical: false,
    };
  return null;
}

export function RideWarning({ message, isCritical }: Warning) {
  useAnnouncement(message);
  const color = isCritical ? 'white' : 'foreground';
  return (
    <View
      className={`z-10 mx-5 mt-2 flex-row items-center gap-2.5 rounded-card px-3 py-1.5 ${isCritical ? 'bg-brake' : 'bg-tintYellow'}`}
    >
      <Icon icon={TriangleAlert} color={isCritical ? 'white' : 'accent'} />
      <Text
        role="alert"
        aria-live="assertive"
        variant="chip"
        color={color}
        maxFontSizeMultiplier={1}
        className="flex-1"
      >
        {message}
      </Text>
    </View>
  );
}
