import { SAMPLE_LAYOUT, type Layout } from '@seamlight/core';
import { useLayouts, useSettings } from '~/store/context';
import { selectActiveLayout } from '~/store/layouts-store';

/** Null after the user has deleted the last layout, until they ask for the sample jacket. */
export function usePreviewLayout(): Layout | null {
  const activeLayout = useLayouts(selectActiveLayout);
  const isSampleJacketShown = useSettings((state) => state.isSampleJacketShown);
  return activeLayout ?? (isSampleJacketShown ? SAMPLE_LAYOUT : null);
}
