const { getDefaultConfig } = require('expo/metro-config');

const { withTheme } = require('./src/theme/metro');

module.exports = withTheme(getDefaultConfig(__dirname));
