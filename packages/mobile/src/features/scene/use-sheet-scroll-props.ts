import { useEffect } from 'react';
import { useBottomInset } from '~/navigation/use-bottom-inset';
import { GUTTER } from '~/theme/tokens';
import { useScene } from './scene-context';

/** The props of whatever scrolls in the sheet: it shrinks the jacket and ends clear of the tab bar. */
export function useSheetScrollProps() {
  const { handleScroll, expandJacket } = useScene();
  useEffect(() => expandJacket, [expandJacket]);
  return {
    onScroll: handleScroll,
    scrollEventThrottle: 32,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: { paddingBottom: useBottomInset() + GUTTER },
  } as const;
}
