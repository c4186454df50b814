const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = mergeConfig(getDefaultConfig(__dirname), {
  // npm hoists dependencies, and links packages/, at the repository root.
  watchFolders: [path.resolve(__dirname, '../..')],
});

// NativeWind's default rem is 14; Tailwind's spacing scale assumes 16.
module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
