import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSheetScrollProps } from './use-sheet-scroll-props';

/** Leaves room between the keyboard and the focused field for that field's error. */
const KEYBOARD_CLEARANCE = 56;

export function SheetScrollView({ className, children }: { className: string; children: ReactNode }) {
  return (
    <KeyboardAwareScrollView bottomOffset={KEYBOARD_CLEARANCE} {...useSheetScrollProps()}>
      <View className={`px-5 ${className}`}>{children}</View>
    </KeyboardAwareScrollView>
  );
}
