import type { Layout } from '@seamlight/core';
import { useLayouts, useSettings } from '~/store/context';
import { getPreviewLayout, selectActiveLayout } from '~/store/layouts-store';

export function usePreviewLayout(): Layout | null {
  const activeLayout = useLayouts(selectActiveLayout);
  return useSettings(({ isSampleJacketShown }) => getPreviewLayout(activeLayout, isSampleJacketShown));
}
