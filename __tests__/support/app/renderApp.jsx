import {spawn} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {createInterface} from 'node:readline';

import {act, render, screen} from '@testing-library/react-native';
import axios from 'axios';
import {Linking} from 'react-native';

export const PATIENCE = {timeout: 20_000};

const mockServer = {address: 'http://127.0.0.1:1'};
jest.mock('../../../data/device/serverAddress', () => ({
  get serverAddress() {
    return mockServer.address;
  },
}));

export function serveFrom(address) {
  mockServer.address = address;
}

/** Runs the real server beside this test file: Jest can't load it in process. */
export function withServer() {
  let child;
  beforeAll(async () => {
    child = spawn(process.execPath, [require.resolve('./serve.js')], {
      stdio: ['pipe', 'pipe', 'inherit'],
    });
    [mockServer.address] = await once(createInterface(child.stdout), 'line');
  });
  afterAll(async () => {
    child.stdin.end();
    await once(child, 'exit');
  });
  return mockServer;
}

const stores = [];
afterEach(() => stores.splice(0).forEach((store) => store.stop()));

/** The real store, as it would be at the start of the app. */
export async function startStore() {
  stores.push(await require('../../../data/store/createStore').createStore());
  return stores.at(-1);
}

/** Signs the store in as a new reader with a subscription. */
export async function subscribe({dispatch}) {
  const {
    entitlementLoaded,
    openSession,
  } = require('../../../data/store/session');
  const {data: session} = await axios.post(
    `${mockServer.address}/auth/sign-up`,
    {
      email: `${randomUUID()}@example.org`,
      password: 'green pastures, still waters',
    },
  );
  const {data: entitlement} = await axios.post(
    `${mockServer.address}/billing/purchase`,
    {productId: 'weekly'},
    {headers: {authorization: `Bearer ${session.token}`}},
  );
  await dispatch(openSession(session));
  dispatch(entitlementLoaded(entitlement));
  return session;
}

/** The whole app past onboarding, opened by a link to `path`. */
export async function renderApp(path = '', {prepare, settings} = {}) {
  const {default: App} = require('../../../App');
  const {settingsChanged} = require('../../../data/store/settings');
  const store = await startStore();
  store.dispatch(settingsChanged({onboarded: true, ...settings}));
  await prepare?.(store);
  Linking.getInitialURL.mockResolvedValue(`biblereadingprayer://${path}`);
  render(<App store={store} />);
  await act(() => new Promise((resolve) => setTimeout(resolve, 50)));
  return {store, screen};
}
