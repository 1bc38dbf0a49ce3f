// Stand-ins for what is native. The app's own code, adapters included, is real.
import {NativeModules} from 'react-native';

import {createNotifyKitStandIn} from '../notifyKitStandIn';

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
// Its user closes the sheet, which the library by default counts as a failure.
jest.mock('react-native-share', () => ({
  open: jest.fn(async ({failOnCancel = true}) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return {dismissedAction: true, success: false};
  }),
}));
jest.mock('react-native-video', () => require('./videoStandIn'));
jest.mock('react-native-keychain', () => require('./keychainStandIn'));
jest.mock('@op-engineering/op-sqlite', () => require('./sqliteStandIn'));
jest.mock('@dr.pogodin/react-native-fs', () => require('./filesStandIn'));

// These libraries' own JavaScript runs, above their native modules.
Object.assign(NativeModules, {
  AndroidWidget: {getWidgetInfo: async () => []},
  NotifeeApiModule: createNotifyKitStandIn().native,
  RNCDatePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCTimePicker: {open: jest.fn(), dismiss: jest.fn()},
});

// Compiling the app can block a test for longer than a server keeps a socket.
require('node:http').globalAgent.keepAlive = false;
