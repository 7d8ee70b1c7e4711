import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSheetScrollProps } from './use-sheet-scroll-props';

/** Leaves room between the keyboard and the focused field for that field's error. */
const KEYBOARD_CLEARANCE = 56;

type Props = {
  className: string;
  /** Each change of this value scrolls to the top. */
  resetKey?: string | number | boolean;
  children: ReactNode;
};

export function SheetScrollView({ className, resetKey, children }: Props) {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [resetKey]);

  return (
    <KeyboardAwareScrollView ref={scrollViewRef} bottomOffset={KEYBOARD_CLEARANCE} {...useSheetScrollProps()}>
      <View className={`px-5 ${className}`}>{children}</View>
    </KeyboardAwareScrollView>
  );
}
