const { getDefaultConfig } = require('expo/metro-config');

const { withTheme } = require('./src/theme/metro');

/** What the phone build and the browser build share. */
exports.createMetroConfig = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // A module runs when it is first used, so a cold start runs only what the first screen needs.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return withTheme(config);
};
