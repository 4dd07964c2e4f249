const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const { dirname, join } = require('node:path');

const rootDirectory = dirname(__dirname);
const config = { ...getDefaultConfig(__dirname), watchFolders: [rootDirectory] };

// NativeWind applies no native style unless the working directory is the project root, so the
// npm scripts change to this directory.
module.exports = withNativeWind(config, {
  input: join(rootDirectory, 'src/theme/global.css'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
