const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { readApiUrl } = require('./buildSettings.cjs');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.resolve(__dirname, '..')],
  // Babel inlines API_URL, so a cached transform is valid for only one value.
  cacheVersion: readApiUrl(),
});
