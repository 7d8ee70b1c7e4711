import { clampValue } from '@seamlight/core';
import { useCallback, useMemo, useState } from 'react';
import { useWindowDimensions, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MAX_JACKET_HEIGHT = 216;
const MIN_COMPACT_JACKET_HEIGHT = 74;
const MAX_COMPACT_JACKET_HEIGHT = 96;
/** The header and the caption, which share the upper half of the screen with the jacket. */
const SCENE_CHROME_HEIGHT = 160;
const MIN_WINDOW_HEIGHT_FOR_JACKET_WITH_KEYBOARD = 800;
const SHRINK_SCROLL_OFFSET = 24;

/** Sizes the jacket so that the sheet keeps at least half of the screen. */
export function useSceneLayout(fixedJacketHeight?: number) {
  const windowHeight = useWindowDimensions().height;
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const [isScrolled, setIsScrolled] = useState(false);

  const availableHeight = Math.round(windowHeight / 2 - insets.top - SCENE_CHROME_HEIGHT);
  const fullJacketHeight =
    fixedJacketHeight ?? clampValue(availableHeight, MAX_COMPACT_JACKET_HEIGHT, MAX_JACKET_HEIGHT);
  const compactHeight = clampValue(
    fullJacketHeight / 2,
    MIN_COMPACT_JACKET_HEIGHT,
    MAX_COMPACT_JACKET_HEIGHT,
  );
  const keyboardJacketHeight = windowHeight >= MIN_WINDOW_HEIGHT_FOR_JACKET_WITH_KEYBOARD ? compactHeight : 0;
  const scrollJacketHeight = isScrolled ? compactHeight : fullJacketHeight;
  const jacketHeight = isKeyboardVisible ? keyboardJacketHeight : scrollJacketHeight;

  const handleScroll = useCallback(
    ({
      nativeEvent: { contentOffset, contentSize, layoutMeasurement },
    }: NativeSyntheticEvent<NativeScrollEvent>) => {
      // Content that would fit in the taller sheet would scroll back to the top and expand the jacket again.
      const overflow = contentSize.height - layoutMeasurement.height;
      const canShrink = overflow > fullJacketHeight - compactHeight + SHRINK_SCROLL_OFFSET;
      if (contentOffset.y <= 0) setIsScrolled(false);
      else if (contentOffset.y > SHRINK_SCROLL_OFFSET && canShrink) setIsScrolled(true);
    },
    [fullJacketHeight, compactHeight],
  );
  const expandJacket = useCallback(() => setIsScrolled(false), []);

  return useMemo(
    () => ({ fullJacketHeight, jacketHeight, handleScroll, expandJacket }),
    [fullJacketHeight, jacketHeight, handleScroll, expandJacket],
  );
}
