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

module.exports = {
  testTimeout: 180_000,
  testMatch: ['<rootDir>/__tests__/**/*.test.js?(x)'],
  testPathIgnorePatterns: ['/__tests__/(logic|content|server)/'],
  preset: '@react-native/jest-preset',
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
};
