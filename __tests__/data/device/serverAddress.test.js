import {transformFileSync} from '@babel/core';

const FILE = require.resolve('../../../data/device/serverAddress.js');

/** The address in a bundle built with this setting, and loaded from there. */
function bundledAddress({envName, setting, scriptURL}) {
  jest.replaceProperty(process, 'env', {BIBLE_SERVER_URL: setting});
  const {code} = transformFileSync(FILE, {envName});
  jest.restoreAllMocks();

  const NativeModules = {SourceCode: {getConstants: () => ({scriptURL})}};
  const built = {};
  // eslint-disable-next-line no-new-func -- runs the module as Metro would
  new Function('exports', 'require', code)(built, () => ({NativeModules}));
  return built.serverAddress;
}

test.each([
  ['https://bible.example.org', 'https://bible.example.org'],
  [' HTTPS://Example.org:8443/bible/ ', 'https://example.org:8443/bible'],
])('a release takes %j', (setting, address) => {
  expect(bundledAddress({envName: 'production', setting})).toBe(address);
});

test.each([undefined, '', 'http://bible.example.org', 'bible.example.org'])(
  'a release refuses %j',
  (setting) => {
    expect(() => bundledAddress({envName: 'production', setting})).toThrow(
      "Set BIBLE_SERVER_URL to your server's https address",
    );
  },
);

test.each([
  ['http://10.0.2.2:8081/index.bundle?dev=true', 'http://10.0.2.2:3000'],
  ['file:///app/main.jsbundle', 'http://localhost:3000'],
])('a debug build loaded from %s uses %s', (scriptURL, address) => {
  expect(bundledAddress({envName: 'development', scriptURL})).toBe(address);
});

test('a debug build takes a plain HTTP setting', () => {
  const setting = 'http://laptop.example:4000';
  expect(bundledAddress({envName: 'development', setting})).toBe(setting);
});
