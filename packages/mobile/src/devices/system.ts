import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { AppState, Linking, type AppStateStatus } from 'react-native';
import type { System } from './devices';

const KEEP_AWAKE_TAG = 'seamlight';

export function createSystem(): System {
  return {
    watchAppState(listener) {
      function reportStatus(status: AppStateStatus) {
        listener(status === 'background' || status === 'inactive' ? status : 'active');
      }
      reportStatus(AppState.currentState);
      const subscription = AppState.addEventListener('change', reportStatus);
      return () => subscription.remove();
    },
    setKeepAwake: (isEnabled) =>
      void (isEnabled ? activateKeepAwakeAsync : deactivateKeepAwake)(KEEP_AWAKE_TAG),
    openSettings: () => void Linking.openSettings(),
    getRegionCode: () => getLocales()[0].regionCode,
  };
}
