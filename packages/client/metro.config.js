const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  // The repository root holds the hoisted node_modules and packages/logic.
  watchFolders: [path.resolve(__dirname, '../..')]
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
