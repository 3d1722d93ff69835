const { withNativeWind } = require('nativewind/metro');

/** Adds the theme's styles to a Metro configuration, whichever folder its project is in. */
exports.withTheme = function withTheme(config) {
  return withNativeWind(config, {
    input: require.resolve('./global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
