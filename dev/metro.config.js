const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { withTheme } = require('../src/theme/metro');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.join(__dirname, '..')];
config.resolver.assetExts.push('wasm');

module.exports = withTheme(config);
