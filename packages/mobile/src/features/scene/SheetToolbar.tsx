import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Stays at the top of the sheet while the rest scrolls. */
export function SheetToolbar({ children }: { children: ReactNode }) {
  return <View className="gap-2.5 px-5 pb-2.5 pt-4">{children}</View>;
}
