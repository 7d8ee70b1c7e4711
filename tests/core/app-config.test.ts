import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { AndroidConfig, compileModsAsync } from 'expo/config-plugins.js';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import withOfflineRelease from '../../packages/mobile/plugins/with-offline-release.js';

type Manifest = AndroidConfig.Manifest.AndroidManifest['manifest'];
type Permission = { $: Record<string, string | undefined> };

type IntrospectedConfig = {
  icon: string;
  android: { adaptiveIcon: { foregroundImage: string; monochromeImage: string } };
  _internal: {
    modResults: {
      ios: { infoPlist: Record<string, unknown>; entitlements: object; expoPlist: Record<string, unknown> };
      android: { manifest: { manifest: Manifest & { 'uses-permission-sdk-23': Permission[] } } };
    };
  };
};

function introspectConfig(projectRoot: string): IntrospectedConfig {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: projectRoot,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
  return JSON.parse(output);
}

const isRemoved = ({ $ }: Permission) => $['tools:node'] === 'remove';

function listPermissionNames(permissions: Permission[]) {
  return permissions.map(({ $ }) => $['android:name']?.replace('android.permission.', '')).sort();
}

describe.each(['packages/mobile', 'dev'])('the config of %s', (projectRoot) => {
  let config: IntrospectedConfig;
  const getIos = () => config._internal.modResults.ios;
  const getManifest = () => config._internal.modResults.android.manifest.manifest;
  const getPermissions = (): Permission[] => getManifest()['uses-permission'] ?? [];

  beforeAll(() => {
    config = introspectConfig(projectRoot);
  }, 60_000);

  it('refers to icons that exist', () => {
    const { foregroundImage, monochromeImage } = config.android.adaptiveIcon;
    const icons = [config.icon, foregroundImage, monochromeImage];
    expect(icons.filter((icon) => !existsSync(path.join(projectRoot, icon)))).toEqual([]);
  });

  it('has no background mode and no entitlement on iOS', () => {
    expect(getIos().infoPlist).not.toHaveProperty('UIBackgroundModes');
    expect(getIos().entitlements).toEqual({});
  });

  it('has only the expected usage descriptions on iOS', () => {
    const descriptions = Object.entries(getIos().infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    const ownText = expect.stringMatching(/^Seamlight /);
    expect(Object.fromEntries(descriptions)).toEqual({
      NSBluetoothAlwaysUsageDescription: ownText,
      NSLocationWhenInUseUsageDescription: ownText,
      NSMicrophoneUsageDescription: ownText,
      NSMotionUsageDescription: ownText,
      // A build phase of expo-dev-launcher removes this from release builds.
      NSLocalNetworkUsageDescription: expect.stringMatching(/^Expo Dev Launcher /),
    });
  });

  it('disables over-the-air updates', () => {
    expect(getIos().expoPlist.EXUpdatesEnabled).toBe(false);
  });

  it('has no backup and no service on Android', () => {
    const [application] = getManifest().application ?? [];
    expect(application.$['android:allowBackup']).toBe('false');
    expect(application.service ?? []).toEqual([]);
  });

  it('requests only the expected permissions on Android', () => {
    expect(listPermissionNames(getPermissions().filter((permission) => !isRemoved(permission)))).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      // For Metro. The release manifest removes it.
      'INTERNET',
      'RECORD_AUDIO',
      'VIBRATE',
    ]);
  });

  it('removes the unused permissions that libraries add', () => {
    expect(listPermissionNames(getPermissions().filter(isRemoved))).toEqual([
      'MODIFY_AUDIO_SETTINGS',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('declares that scanning is never for location', () => {
    const scanPermission = getPermissions().find(({ $ }) => $['android:name']?.endsWith('BLUETOOTH_SCAN'));
    expect(scanPermission?.$['android:usesPermissionFlags']).toBe('neverForLocation');
  });

  it('removes the second declaration of each location permission', () => {
    expect(getManifest()['uses-permission-sdk-23'].map(isRemoved)).toEqual([true, true]);
  });
});

// Introspection skips plugins that write files, so this one runs on an empty project.
it('removes network access from Android release builds', async () => {
  const projectRoot = mkdtempSync(path.join(tmpdir(), 'seamlight-'));
  onTestFinished(() => rmSync(projectRoot, { recursive: true }));
  const config = withOfflineRelease({ name: 'Seamlight', slug: 'seamlight' });

  await compileModsAsync(config, { projectRoot, platforms: ['android'] });

  const manifestPath = path.join(projectRoot, 'android/app/src/release/AndroidManifest.xml');
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const removedPermissions = (manifest['uses-permission'] ?? []).filter(isRemoved);
  expect(listPermissionNames(removedPermissions)).toEqual(['ACCESS_NETWORK_STATE', 'INTERNET', 'WAKE_LOCK']);
});
