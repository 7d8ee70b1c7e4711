import { useIsFocused } from '@react-navigation/native';
import { useLifecycle } from '~/store/context';

/** Whether the user can see this screen, and so whether its animations are worth computing. */
export function useIsVisible(): boolean {
  const isFocused = useIsFocused();
  return useLifecycle(({ appState, isTouchLocked }) => isFocused && appState === 'active' && !isTouchLocked);
}
