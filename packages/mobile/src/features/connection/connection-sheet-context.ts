import { createContext, use } from 'react';

export const OpenConnectionSheetContext = createContext<(() => void) | null>(null);

export function useOpenConnectionSheet(): () => void {
  const openSheet = use(OpenConnectionSheetContext);
  if (!openSheet)
    throw new Error('OpenConnectionSheetContext is null: render inside ConnectionSheetProvider');
  return openSheet;
}
