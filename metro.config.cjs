const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the address, and Metro's cache can't see that it changed.
  cacheVersion: `server:${process.env.BIBLE_SERVER_URL ?? ''}`,
  transformer: {
    babelTransformerPath: require.resolve('./scripts/metroTransformer.cjs'),
  },
});
