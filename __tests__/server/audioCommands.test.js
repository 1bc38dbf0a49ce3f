import assert from 'node:assert/strict';
import {once} from 'node:events';
import {readdir, readFile} from 'node:fs/promises';
import {createServer} from 'node:http';
import {join} from 'node:path';
import {test} from 'node:test';

import {sampleMp3, writeFiles} from '../support/audioSample.js';
import {startSourceServer, temporaryFolder} from '../support/sourceServer.js';
import {runCommand} from '../support/testServer.js';

async function operator(t) {
  const DATA_DIR = await temporaryFolder(t);
  const media = (path) => join(DATA_DIR, 'media/audio', path);
  return {
    audio: (...args) => runCommand({DATA_DIR}, 'audio', ...args),
    list: (id) => readdir(media(id)),
    read: (path) => readFile(media(path)),
  };
}

/** Serves `host.file` with ranges, breaking off after `host.limit` bytes. */
async function startFlakyHost(t, file) {
  const host = {file, limit: 1000, ranges: []};
  const server = createServer(({headers}, response) => {
    const etag = `"${host.file.length}"`;
    const resumes = headers['if-range'] === etag;
    const start = resumes ? Number(/\d+/.exec(headers.range)) : 0;
    const rest = host.file.subarray(start);
    host.ranges.push(headers.range);
    response.writeHead(resumes ? 206 : 200, {
      etag,
      'content-length': rest.length,
    });
    response.write(rest.subarray(0, host.limit));
    setTimeout(() => response.destroy(), 150);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close());
  return Object.assign(host, {
    url: `http://127.0.0.1:${server.address().port}`,
  });
}

test('fetch copies chapters, and later only those that failed', async (t) => {
  const {audio, list} = await operator(t);
  const berean = (chapter) => `/audio/souer/BSB_56_Tts_00${chapter}.mp3`;
  const williams = (chapter) =>
    `/cubancorona/bibletext-audio/releases/download/web-williams-nt-v1/WEB_56_00${chapter}.mp3`;
  const host = await startSourceServer(t, {
    [berean(1)]: sampleMp3(),
    [berean(2)]: '<html>Moved</html>',
    ...Object.fromEntries([1, 2, 3].map((one) => [williams(one), sampleMp3()])),
  });
  const fetchTitus = () =>
    audio('fetch', '--book', 'titus', '--from', host.url);

  const first = await fetchTitus();
  assert.match(first.stdout, /\[1\/3] Titus 1/);
  assert.match(first.stdout, /Titus 2 failed: .* not MP3/);
  assert.match(first.stdout, /Titus 3 failed: .* 404/);
  assert.match(first.stderr, /still missing: 2/);
  assert.equal(first.status, 1);
  assert.deepEqual(await list('bsb'), ['56_001.mp3']);
  assert.equal((await list('web')).length, 3);

  host.bodies[berean(2)] = host.bodies[berean(3)] = sampleMp3();
  host.requests.length = 0;
  assert.equal((await fetchTitus()).status, 0);
  assert.deepEqual(host.requests.map(({url}) => url).sort(), [
    berean(2),
    berean(3),
  ]);
});

for (const [outcome, seconds] of [
  ['continues a broken transfer', 3],
  ['starts again if the original changed', 4],
]) {
  test(`fetch ${outcome}`, async (t) => {
    const {audio, list, read} = await operator(t);
    const host = await startFlakyHost(t, sampleMp3(3));
    const fetchJude = () =>
      audio('fetch', 'BSB', '--book', '65', '--from', host.url);
    assert.equal((await fetchJude()).status, 1);

    Object.assign(host, {file: sampleMp3(seconds), limit: Infinity});
    assert.equal((await fetchJude()).status, 0);
    assert.match(host.ranges.at(-1), /^bytes=[123]000-$/);
    assert.deepEqual(await read('bsb/65_001.mp3'), host.file);
    assert.deepEqual(await list('bsb'), ['65_001.mp3']);
  });
}

test('fetch gives up on a host that has nothing', async (t) => {
  const {audio} = await operator(t);
  const host = await startSourceServer(t);
  const {stderr} = await audio('fetch', 'web', '--from', host.url);
  assert.match(stderr, /still missing: 1189/);
  assert.ok(host.requests.length < 20);
  const other = await audio('fetch', 'kjv', '--from', host.url);
  assert.match(other.stderr, /"audio import" takes any other/);
});

test('import copies what it can place and reports the rest', async (t) => {
  const {audio, list, read} = await operator(t);
  const folder = join(await temporaryFolder(t), 'audio');
  await writeFiles(folder, {
    'Nuevo Testamento/Juan/03.MP3': sampleMp3(2),
    'génesis-1.mp3': sampleMp3(),
    'Rut 1.mp3': sampleMp3(),
    'copia/08_001.mp3': sampleMp3(),
    'JUD01.mp3': sampleMp3(),
    'JUD02.mp3': sampleMp3(),
    'Salmo 23.mp3': 'not audio',
    'portada.jpg': 'a picture',
    '.DS_Store': 'hidden',
  });

  const {status, stdout} = await audio('import', 'rv1909', folder);
  assert.equal(status, 0);
  assert.match(stdout, /Rut 1.mp3: copia.08_001.mp3 names the same chapter/);
  assert.match(stdout, /JUD01.mp3: beside JUD02.mp3/);
  assert.match(stdout, /Salmo 23.mp3: it can't be read/);
  assert.match(stdout, /portada.jpg: it is none of/);
  assert.match(stdout, /Imported 2 of 8 files/);
  assert.deepEqual(await list('rv1909'), ['01_001.mp3', '43_003.mp3']);
  assert.deepEqual(await read('rv1909/43_003.mp3'), sampleMp3(2));
});

test('import overwrites a recording only when told to', async (t) => {
  const {audio, read} = await operator(t);
  const folder = join(await temporaryFolder(t), 'audio');
  const importAs = async (seconds, ...options) => {
    await writeFiles(folder, {'John 3.mp3': sampleMp3(seconds)});
    await audio('import', 'kjv', folder, ...options);
    return read('kjv/43_003.mp3');
  };
  assert.deepEqual(await importAs(1), sampleMp3(1));
  assert.deepEqual(await importAs(2), sampleMp3(1));
  assert.deepEqual(await importAs(2, '--replace', '--dry-run'), sampleMp3(1));
  assert.deepEqual(await importAs(2, '--replace'), sampleMp3(2));
});
