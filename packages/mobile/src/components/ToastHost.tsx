import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { Toaster } from 'sonner-native';

/** The library's own overlay is modal, which hides the rest of the app from VoiceOver while a toast shows. */
function NonModalOverlay({ children }: { children: ReactNode }) {
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{children}</FullWindowOverlay>;
}

/** Toasts appear at the top, where they never cover the brake. */
export function ToastHost() {
  return (
    <Toaster
      position="top-center"
      visibleToasts={2}
      ToasterOverlayWrapper={Platform.OS === 'ios' ? NonModalOverlay : undefined}
    />
  );
}
