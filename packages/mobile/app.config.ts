/// <reference types="node" />
import type { ConfigContext, ExpoConfig } from 'expo/config';
import path from 'node:path';
import { version } from './package.json';

const APP_ID = 'app.seamlight.mobile';
const NIGHT_COLOR = '#0B0A18';

export default function createConfig({ projectRoot }: ConfigContext): ExpoConfig {
  /** Expo resolves paths from the project root, which is another directory when this config is reused. */
  const resolvePath = (file: string) => `./${path.relative(projectRoot, path.join(__dirname, file))}`;

  return {
    name: 'Seamlight',
    slug: 'seamlight',
    scheme: 'seamlight',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    backgroundColor: NIGHT_COLOR,
    icon: resolvePath('assets/icon.png'),
    updates: { enabled: false },
    ios: {
      bundleIdentifier: APP_ID,
      supportsTablet: false,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APP_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: resolvePath('assets/adaptive-foreground.png'),
        monochromeImage: resolvePath('assets/adaptive-monochrome.png'),
        backgroundColor: NIGHT_COLOR,
      },
      blockedPermissions: [
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        // expo-audio needs this only for `setAudioModeAsync` and its file recorder, not for the PCM stream.
        'android.permission.MODIFY_AUDIO_SETTINGS',
      ],
    },
    plugins: [
      [
        'expo-splash-screen',
        { image: resolvePath('assets/splash.png'), imageWidth: 200, backgroundColor: NIGHT_COLOR },
      ],
      [
        'react-native-ble-plx',
        {
          bluetoothAlwaysPermission:
            'Seamlight uses Bluetooth to find and control your jacket, and to read your heart-rate sensor.',
        },
      ],
      resolvePath('plugins/with-bluetooth-permissions.js'),
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Seamlight uses your location to show your speed and light the brake when you slow down. It is never saved or shared.',
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          // expo-location links Core Motion, and the App Store rejects an upload that lacks this text.
          motionUsagePermission:
            'Seamlight works out your speed from GPS and does not need your motion or fitness activity.',
        },
      ],
      [
        'expo-audio',
        {
          microphonePermission:
            'Seamlight listens to the music around you so that your jacket can move to the beat. Sound is analysed live and never saved.',
          enableBackgroundPlayback: false,
        },
      ],
      'expo-localization',
      resolvePath('plugins/with-offline-release.js'),
    ],
  };
}
