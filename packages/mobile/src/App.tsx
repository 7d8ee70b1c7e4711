import './theme/global.css';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { showToast } from '~/components/toast';
import { ToastHost } from '~/components/ToastHost';
import type { Devices } from '~/devices/devices';
import { ConnectionSheetProvider } from '~/features/connection/ConnectionSheetProvider';
import { ErrorScreen } from '~/features/errors/ErrorScreen';
import { useStorageErrorToast } from '~/features/errors/use-storage-error-toast';
import { TouchLock } from '~/features/touch-lock/TouchLock';
import { RootNavigator } from '~/navigation/RootNavigator';
import { StoresProvider } from '~/store/context';
import { ThemeScope, useSystemAppearance } from '~/theme/ThemeScope';
import { useAppFonts } from '~/theme/use-app-fonts';

void SplashScreen.preventAutoHideAsync();

function Content() {
  useStorageErrorToast();
  return (
    <ConnectionSheetProvider>
      <RootNavigator onReady={SplashScreen.hide} />
      <TouchLock />
    </ConnectionSheetProvider>
  );
}

export function App({ devices }: { devices: Devices }) {
  const appearance = useSystemAppearance();
  if (!useAppFonts()) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeScope appearance={appearance} className="flex-1 bg-previewBackground">
            <StatusBar style="light" />
            <ErrorBoundary FallbackComponent={ErrorScreen} onError={SplashScreen.hide}>
              <StoresProvider devices={devices} showToast={showToast}>
                <Content />
              </StoresProvider>
            </ErrorBoundary>
            <ToastHost />
          </ThemeScope>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
