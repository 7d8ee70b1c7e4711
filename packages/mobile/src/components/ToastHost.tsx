import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { Toaster } from 'sonner-native';

const HEADER_HEIGHT = 64;

/** The library's own overlay is modal, which hides the rest of the app from VoiceOver while a toast shows. */
function NonModalOverlay({ children }: { children: ReactNode }) {
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{children}</FullWindowOverlay>;
}

/** Toasts appear just below the header, where they cover neither its buttons nor the brake. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toaster
      position="top-center"
      offset={insets.top + HEADER_HEIGHT}
      visibleToasts={2}
      ToasterOverlayWrapper={Platform.OS === 'ios' ? NonModalOverlay : undefined}
    />
  );
}
