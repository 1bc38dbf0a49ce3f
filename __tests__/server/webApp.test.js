import assert from 'node:assert/strict';
import {mkdir, mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, before, test} from 'node:test';

import {serverFor, startTestServer} from '../support/testServer.js';

const PAGE = {accept: 'text/html,*/*'};
const FILES = [
  'index.html',
  'sw.js',
  'assets/app-1a.js',
  'assets/app-1a.js.br',
];

let folder, server;

before(async () => {
  folder = await mkdtemp(join(tmpdir(), 'bible-web-'));
  const webDir = join(folder, 'dist');
  await mkdir(join(webDir, 'assets'), {recursive: true});
  for (const name of [...FILES, '../outside.txt']) {
    await writeFile(join(webDir, name), name);
  }
  server = await startTestServer({webDir});
});

after(async () => {
  await server.close();
  await rm(folder, {recursive: true});
});

test('hashed files come precompressed and are kept', async () => {
  const {headers, body} = await server.get('/assets/app-1a.js', {
    'accept-encoding': 'gzip, br',
  });
  assert.equal(String(body), 'assets/app-1a.js.br');
  assert.equal(headers['content-encoding'], 'br');
  assert.match(headers['content-type'], /javascript/);
  assert.match(headers['cache-control'], /max-age=31536000, immutable/);
});

test('the page and the service worker are checked every time', async () => {
  for (const url of ['/', '/index.html', '/sw.js']) {
    const {status, headers} = await server.get(url, {'accept-encoding': 'br'});
    assert.deepEqual([status, headers['cache-control']], [200, 'no-cache']);
  }
});

test("the app's paths get its page", async () => {
  for (const [url, headers] of [
    ['/?from=widget'],
    ['/bible/bsb/43/10?verse=11'],
    ['/journal/new', PAGE],
    ['/more/', PAGE],
    ['/account', PAGE],
  ]) {
    const {status, body} = await server.get(url, headers);
    assert.deepEqual([status, String(body)], [200, 'index.html'], url);
  }
  assert.equal((await server.get('/health', PAGE)).body.status, 'ok');
});

test('anything else is a JSON error', async () => {
  for (const url of ['/nothing', '/assets', '/assets/old-0.js', '/sw.js/x']) {
    const {status, body} = await server.get(url);
    assert.deepEqual([status, body.code], [404, 'not_found'], url);
  }
  assert.equal((await server.post('/nothing', {}, PAGE)).status, 404);
  for (const url of [
    '/..%2foutside.txt',
    '/%00',
    '/%zz',
    `/${'a'.repeat(999)}`,
  ]) {
    const {status, body} = await server.get(url);
    assert.ok(status >= 400 && status < 500 && body.code, url);
  }
});

test('the content policy allows WebAssembly and plain loopback', async () => {
  const policy = (await server.get('/')).headers['content-security-policy'];
  assert.match(policy, /script-src 'self' 'wasm-unsafe-eval';/);
  assert.doesNotMatch(policy, /upgrade-insecure-requests/);
});

test('a browser app that is not built says so', async (t) => {
  const bare = await serverFor(t, {webDir: join(folder, 'absent')});
  assert.equal((await bare.get('/', PAGE)).body.code, 'web_app_missing');
});
