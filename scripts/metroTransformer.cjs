const transformer = require('@react-native/metro-babel-transformer');

const extendsBabelConfigPath = require.resolve('../babel.config.cjs');

// React Native doesn't look for a Babel config named .cjs. Finding none, it
// adds its own preset to ours, and the two can't run together.
module.exports = {
  ...transformer,
  transform: (file) =>
    transformer.transform({
      ...file,
      options: {...file.options, extendsBabelConfigPath},
    }),
};
