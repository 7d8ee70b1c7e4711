const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// The project root is the working directory, so that another entry point can reuse this configuration.
module.exports = withNativeWind(getDefaultConfig(process.cwd()), {
  input: path.join(__dirname, 'src/theme/global.css'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
