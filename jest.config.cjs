const UNCOMPILED = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@dr.pogodin',
  'expo[^/]*',
  '@reduxjs',
  'react-redux',
  'immer',
];

const project = (platform) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/__tests__/support/app/setup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/app/eachTest.js'],
  modulePathIgnorePatterns: ['<rootDir>/(build|web/dist)/'],
  // Both have builds for Node that these tests need, or that Jest can read.
  moduleNameMapper: {'^axios$': require.resolve('axios')},
  transform: {'\\.(jsx?|mjs|tsx?)$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED.join('|')})/)`],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...project('ios'),
      testMatch: ['<rootDir>/__tests__/**/*.test.js?(x)'],
      testPathIgnorePatterns: ['/__tests__/(logic|content|server)/'],
    },
    {
      ...project('android'),
      testMatch: ['<rootDir>/__tests__/pages/everyScreen.test.jsx'],
    },
  ],
};
