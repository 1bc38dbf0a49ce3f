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

const runningAs = (platform, testMatch) => ({
  displayName: platform,
  testMatch: [`<rootDir>/__tests__/${testMatch}`],
  testPathIgnorePatterns: ['/__tests__/(logic|content|server)/'],
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: [platform, 'native']},
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/__tests__/support/app/setup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/app/eachTest.js'],
  modulePathIgnorePatterns: ['<rootDir>/(build|web/dist)/'],
  moduleNameMapper: {
    // Its build for Node, since Jest has no XMLHttpRequest.
    '^axios$': require.resolve('axios'),
    // The entry that leaves the font file to the native project.
    '/material-design-icons$':
      require.resolve('@react-native-vector-icons/material-design-icons/static'),
  },
  transform: {'\\.(jsx?|mjs|tsx?)$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED.join('|')})/)`],
});

module.exports = {
  testTimeout: 180_000,
  projects: [
    runningAs('ios', '**/*.test.js?(x)'),
    runningAs('android', '**/{screens,contract,audioPlayer}.test.jsx'),
  ],
};
