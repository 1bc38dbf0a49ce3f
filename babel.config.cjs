module.exports = {
  // React Native's own preset can't read zod 4, and leaves EXPO_OS unset.
  // Without the Hermes profile, the bytecode is a third larger.
  presets: [
    ['babel-preset-expo', {unstable_transformProfile: 'hermes-stable'}],
  ],
  plugins: ['./scripts/inlineServerAddress.cjs'],
};
