import {once} from 'node:events';
import {readFile} from 'node:fs/promises';
import {createServer} from 'node:http';
import {basename} from 'node:path';

import {parseSync} from '@babel/core';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import {fireEvent, render, screen} from '@testing-library/react-native';
import axios from 'axios';
import moment from 'moment';
import {NativeModules, Platform, StatusBar} from 'react-native';
import DeviceInfo from 'react-native-device-info';
import Share from 'react-native-share';

import {momentOfTime} from '../../../logic/daily/dates';
import {settle} from '../../support/onPlatform';
import cases from '../../support/contract/cases';
import {offersAt, serveFile} from '../../support/contract/fileServer';
import {filesUnder, readText} from '../../support/projectFiles';

// e2e/contract.test.js runs the same cases on the browser's twins.

const server = createServer(serveFile);
const setBarStyle = jest.spyOn(StatusBar, 'setBarStyle');
DeviceInfo.getVersion.mockReturnValue('0.1.0');

const networkListeners = new Set();
NetInfo.addEventListener.mockImplementation((listener) => {
  networkListeners.add(listener);
  return () => networkListeners.delete(listener);
});

async function pickInDialog(time, open) {
  const dialog = NativeModules.RNCTimePicker.open;
  const timestamp = time.valueOf();
  dialog.mockResolvedValue({action: 'timeSetAction', timestamp});
  open();
  await settle();
  return dialog.mock.lastCall[0].value;
}

function pickOnWheel(time) {
  const wheel = screen.getByTestId('timePicker');
  fireEvent(wheel, 'change', {nativeEvent: {timestamp: time.valueOf()}});
  return wheel.props.date;
}

const world = {
  async show(element) {
    render(element);
    // From here on React draws by itself, as it does on a phone.
    global.IS_REACT_ACT_ENVIRONMENT = false;
  },
  isWindowDark: () => setBarStyle.mock.lastCall[0] === 'light-content',
  setConnected: (isConnected) =>
    networkListeners.forEach((listener) => listener({isConnected})),
  readAddress: async (url) => (await axios(url)).data,
  readClipboard: () => Clipboard.setString.mock.lastCall[0],
  readShared: () => Share.open.mock.lastCall[0].message,
  async readExport() {
    const path = Share.open.mock.lastCall[0].url.replace('file://', '');
    return [basename(path), await readFile(path, 'utf8')];
  },
  async pickTime(time, open) {
    const pick = Platform.OS === 'android' ? pickInDialog : pickOnWheel;
    return moment(await pick(momentOfTime(time), open)).format('HH:mm');
  },
};

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  Object.assign(world, offersAt(`http://127.0.0.1:${server.address().port}`));
});
afterAll(() => server.close().closeAllConnections());

describe.each(Object.entries(cases))('%s', (_adapter, named) => {
  test.each(Object.entries(named))(
    '%s',
    async (_name, {run, gives}) => expect(await run(world)).toEqual(gives),
    30_000,
  );
});

function exportsOf(file) {
  const {program} = parseSync(readText(`data/device/${file}`), {
    configFile: false,
    parserOpts: {plugins: ['jsx']},
  });
  const namesIn = ({type, declaration, specifiers}) =>
    type === 'ExportDefaultDeclaration'
      ? 'default'
      : (declaration
          ? (declaration.declarations ?? [declaration])
          : specifiers
        ).map(({id, exported}) => (id ?? exported).name);
  return program.body
    .filter(({type}) => type.startsWith('Export'))
    .flatMap(namesIn)
    .sort();
}

const browserTwins = filesUnder('data/device').filter((file) =>
  /^\w+\.web\.jsx?$/.test(file),
);

test.each(browserTwins)('%s has cases, and the exports of its twin', (file) => {
  expect(cases).toHaveProperty(file.split('.')[0]);
  expect(exportsOf(file)).toEqual(exportsOf(file.replace('.web', '')));
});
