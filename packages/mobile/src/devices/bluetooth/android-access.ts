import { hasServicesEnabledAsync } from 'expo-location';
import { PermissionsAndroid, Platform, type Permission } from 'react-native';

const ANDROID_12_API_LEVEL = 31;

export type AndroidAccess = 'granted' | 'permissionDenied' | 'locationOff';

/** Before Android 12, a scan needs the location permission and location services. */
function isLocationRequired(): boolean {
  return Number(Platform.Version) < ANDROID_12_API_LEVEL;
}

function getRequiredPermissions(): Permission[] {
  const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } = PermissionsAndroid.PERMISSIONS;
  return isLocationRequired() ? [ACCESS_FINE_LOCATION] : [BLUETOOTH_SCAN, BLUETOOTH_CONNECT];
}

/** Resolves when the dialog closes. Never rejects: `checkAndroidAccess` reports the outcome. */
export async function requestAndroidPermissions(): Promise<void> {
  await PermissionsAndroid.requestMultiple(getRequiredPermissions()).catch(() => null);
}

/** Shows no dialog, and never rejects. */
export async function checkAndroidAccess(): Promise<AndroidAccess> {
  const grants = await Promise.all(
    getRequiredPermissions().map((permission) => PermissionsAndroid.check(permission).catch(() => false)),
  );
  if (grants.includes(false)) return 'permissionDenied';
  if (!isLocationRequired()) return 'granted';

  // If the state is unknown, let the scan find out.
  const areServicesEnabled = await hasServicesEnabledAsync().catch(() => true);
  return areServicesEnabled ? 'granted' : 'locationOff';
}
