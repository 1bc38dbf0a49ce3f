import assert from 'node:assert/strict';
import {createHash} from 'node:crypto';
import {readdirSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import {gzipSync} from 'node:zlib';
import {create as createTar} from 'tar';
import {openSource} from '../../../content/sources/openSource.js';
import {createSourceStore} from '../../../content/sources/sourceStore.js';
import {writeFiles} from '../../support/audioSample.js';
import {
  pinOf,
  startSourceServer,
  temporaryFolder,
} from '../../support/sourceServer.js';

const TEXT = 'Jesus wept.';
const PIN = pinOf({'john.txt': TEXT});
const ADDRESS = '/owner/repo/abc/john.txt';
const STORED = 'owner/repo/john.txt.gz';

/** An empty cache and mirror, and a loopback host for GitHub and npm alike. */
async function emptyStore(t, bodies) {
  const host = await startSourceServer(t, bodies);
  const [cacheDir, mirrorDir, HOME] = await Promise.all(
    [1, 2, 3].map(() => temporaryFolder(t)),
  );
  const open = (settings) =>
    createSourceStore({
      cacheDir,
      mirrorDir,
      githubUrl: host.url,
      env: {HOME, npm_config_registry: host.url, npm_config_cache: HOME},
      ...settings,
    });
  const read = async (pin = PIN) =>
    openSource({pin, locations: await open()(pin)}).text('john.txt');
  const cached = () =>
    readdirSync(cacheDir, {recursive: true, withFileTypes: true})
      .filter((entry) => entry.isFile())
      .map(({name}) => name);
  return {host, cacheDir, mirrorDir, open, read, cached};
}

test('a file is downloaded once, and never if the mirror has it', async (t) => {
  const fetching = await emptyStore(t, {[ADDRESS]: TEXT});
  assert.deepEqual(
    [await fetching.read(), await fetching.read()],
    [TEXT, TEXT],
  );
  assert.equal(fetching.host.requests.length, 1);

  const mirrored = await emptyStore(t);
  await writeFiles(mirrored.mirrorDir, {[STORED]: gzipSync(TEXT)});
  assert.equal(await mirrored.read(), TEXT);
  assert.equal(mirrored.host.requests.length, 0);
});

test('a download with the wrong hash is refused and not kept', async (t) => {
  const {host, read, cached} = await emptyStore(t, {[ADDRESS]: 'Jesus slept.'});
  await assert.rejects(read(), {
    message: 'the download of john.txt does not have its pinned SHA-256',
  });
  assert.deepEqual(cached(), []);
  host.bodies[ADDRESS] = TEXT;
  assert.equal(await read(), TEXT);
});

for (const place of ['cacheDir', 'mirrorDir']) {
  test(`a wrong copy in ${place} is named, and passed over`, async (t) => {
    const store = await emptyStore(t);
    const copy = path.join(store[place], STORED);
    for (const bytes of [gzipSync('Jesus slept.'), 'not gzip']) {
      await writeFiles(store[place], {[STORED]: bytes});
      await assert.rejects(store.read(), ({message}) =>
        message.startsWith(`${copy} does not have its pinned SHA-256, and `),
      );
    }
    store.host.bodies[ADDRESS] = TEXT;
    assert.equal(await store.read(), TEXT);
  });
}

test('a silent host is waited for once in a build', async (t) => {
  const {host, open} = await emptyStore(t);
  host.silence();
  const locate = open({firstAnswerTimeoutMs: 200});
  for (const pin of [pinOf({a: 'a', b: 'b', c: 'c'}), PIN]) {
    await assert.rejects(locate(pin), /can't be reached \(no answer\)$/);
  }
  assert.ok(host.requests.length <= 1);
});

test('of a package, only the pinned files are kept', async (t) => {
  const folder = await temporaryFolder(t);
  await writeFiles(folder, {
    'package/john.txt': TEXT,
    'package/other.txt': 'Under copyright',
  });
  const tarball = await createTar({cwd: folder, gzip: true}, [
    'package',
  ]).concat();
  const integrity = `sha512-${createHash('sha512').update(tarball).digest('base64')}`;
  const {host, read, cached} = await emptyStore(t, {'/texts.tgz': tarball});
  const [name, version] = ['texts', '1.0.0'];
  const dist = {tarball: `${host.url}/texts.tgz`, integrity};
  host.bodies['/texts'] = JSON.stringify({
    name,
    versions: {[version]: {name, version, dist}},
  });

  const pin = pinOf({'john.txt': TEXT}, {npm: name, version, integrity});
  assert.equal(await read(pin), TEXT);
  assert.deepEqual(cached(), ['john.txt.gz']);
});
