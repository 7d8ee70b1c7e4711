import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 62;
const MIN_BOTTOM_MARGIN = 8;

export function useTabBarMargin(): number {
  return Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_MARGIN);
}

/** The height at the bottom of a screen that the home indicator and, on a tab, the floating tab bar cover. */
export function useBottomInset(): number {
  const isOnTab = use(BottomTabBarHeightContext) !== undefined;
  return useTabBarMargin() + (isOnTab ? TAB_BAR_HEIGHT : 0);
}
