// Stand-ins for what is native. The app's own code, adapters included, is real.

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-localize', () =>
  require('react-native-localize/mock/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-image', () => ({
  Image: Object.assign(
    (props) =>
      require('react').createElement(require('react-native').Image, props),
    {
      prefetch: jest.fn(async () => true),
    },
  ),
}));
jest.mock('react-native-share', () => ({open: jest.fn(async () => ({}))}));
jest.mock('react-native-video', () => 'Video');
jest.mock('react-native-keychain', () => require('./keychainStandIn'));
jest.mock('@op-engineering/op-sqlite', () => require('./sqliteStandIn'));
jest.mock('@dr.pogodin/react-native-fs', () => require('./filesStandIn'));
