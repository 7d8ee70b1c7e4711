import { getUnlitSides, SIGNAL_TIMEOUT_MS } from '@seamlight/core';
import { Platform } from 'react-native';
import { isResponding, selectController } from '~/store/connection-store';
import { useConnection, useLayouts, usePlayback } from '~/store/context';
import { selectActiveLayout } from '~/store/layouts-store';
import { selectIsMusicSelected } from '~/store/music-store';

export type Warning = { message: string; isCritical: boolean };

/** The layout on the controller can differ from the active one, so both are checked. */
function useUnlitSides() {
  const reportedSides = useConnection((state) => selectController(state)?.unlitSides);
  const activeLayout = useLayouts(selectActiveLayout);
  if (reportedSides?.length) return reportedSides;
  return activeLayout ? getUnlitSides(activeLayout) : [];
}

/** The most important reason why the jacket may not show what the rider presses, or the rider not notice. */
export function useRideWarning(): Warning | null {
  const isLinkInterrupted = useConnection((state) => state.isLinkInterrupted);
  const isConnected = useConnection(({ connection }) => isResponding(connection));
  const isMusicSelected = usePlayback(selectIsMusicSelected);
  const unlitSides = useUnlitSides().join(' or ');
  const createNotice = (message: string) => ({ message, isCritical: false });

  if (isLinkInterrupted) {
    const message = `The jacket isn’t following these buttons. A signal may stay on for up to ${SIGNAL_TIMEOUT_MS / 1000} s.`;
    return { message, isCritical: true };
  }
  if (!isConnected) return createNotice('Jacket not connected. These buttons only change the preview.');
  if (unlitSides)
    return createNotice(`Your layout has no lit zone on the ${unlitSides}, so no signal shows there.`);
  // iOS mutes haptics while the microphone is open.
  if (isMusicSelected && Platform.OS === 'ios')
    return createNotice('While Music runs, this iPhone can’t vibrate to warn you.');
  return null;
}
