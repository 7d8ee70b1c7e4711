import { useIsFocused } from '@react-navigation/native';
import { useLifecycle, useTouchLock } from '~/store/context';

/** Whether the user can see this screen, and so whether its animations are worth computing. */
export function useIsVisible(): boolean {
  const isFocused = useIsFocused();
  const isActive = useLifecycle(({ appState }) => appState === 'active');
  const isTouchLocked = useTouchLock((state) => state.isTouchLocked);
  return isFocused && isActive && !isTouchLocked;
}
