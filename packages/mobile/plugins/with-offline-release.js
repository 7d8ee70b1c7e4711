const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');
const path = require('node:path');

/** INTERNET comes from the template and expo-file-system, the others from the player inside expo-audio. */
const UNUSED_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.WAKE_LOCK',
];

const RELEASE_MANIFEST = {
  manifest: {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': UNUSED_PERMISSIONS.map((name) => ({
      $: { 'android:name': name, 'tools:node': 'remove' },
    })),
  },
};

/**
 * Removes network access from Android release builds. `android.blockedPermissions` would remove it from
 * development builds too, which load their JavaScript from Metro.
 */
module.exports = function withOfflineRelease(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const manifestPath = path.join(platformProjectRoot, 'app/src/release/AndroidManifest.xml');
      await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, RELEASE_MANIFEST);
      return modConfig;
    },
  ]);
};
