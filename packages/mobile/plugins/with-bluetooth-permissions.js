const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const SCAN_PERMISSION = 'android.permission.BLUETOOTH_SCAN';
const LOCATION_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
];

/** Adds the element if it is missing, so the result does not depend on the order of the plugins. */
function setPermission(manifest, elementName, name, attributes) {
  const others = (manifest[elementName] ?? []).filter((element) => element.$['android:name'] !== name);
  manifest[elementName] = [...others, { $: { 'android:name': name, ...attributes } }];
}

/**
 * Sets `neverForLocation`, so that scanning on Android 12+ needs no location permission. The option of that
 * name in react-native-ble-plx also declares the location permissions a second time, with a `maxSdkVersion`,
 * which Google Play rejects. Here only the declarations of expo-location remain.
 */
module.exports = function withBluetoothPermissions(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    setPermission(manifest, 'uses-permission', SCAN_PERMISSION, {
      'android:usesPermissionFlags': 'neverForLocation',
      'tools:targetApi': '31',
    });
    for (const name of LOCATION_PERMISSIONS) {
      setPermission(manifest, 'uses-permission-sdk-23', name, { 'tools:node': 'remove' });
    }
    return modConfig;
  });
};
