import {createHash} from 'node:crypto';
import {once} from 'node:events';
import {readFileSync, writeFileSync} from 'node:fs';
import {createServer} from 'node:http';
import {join} from 'node:path';

import {waitFor} from '@testing-library/react-native';
import Database from 'better-sqlite3';

import {
  DocumentDirectoryPath,
  disk,
  mkdir,
  readdir,
} from '../support/app/filesStandIn';
import {serveFrom, startStore} from '../support/app/renderApp';
import {
  downloadAsked,
  downloadCancelled,
  downloadRemoved,
  selectDownloads,
} from '../../data/store/downloads';
import {loadVerses} from '../../data/store/scripture';
import {BIBLE_FORMAT_VERSION} from '../../logic/bible/reading';

const FOLDER = join(DocumentDirectoryPath, 'bibles');
const FIRST_VERSE = {start: 1_001_001, end: 1_001_001};

function bibleSaying(text) {
  const database = new Database();
  database.exec(
    'CREATE TABLE verses (id INTEGER PRIMARY KEY, end_verse, text)',
  );
  database
    .prepare('INSERT INTO verses VALUES (?, NULL, ?)')
    .run(FIRST_VERSE.start, text);
  return database.serialize();
}

const offerOf = (id, bytes) => ({
  id,
  language: 'en',
  name: id,
  script: 'latin',
  hasAudio: 'none',
  licence: 'public-domain',
  attribution: '',
  formatVersion,
  sizeBytes: bytes.length,
  sha256: createHash('sha256').update(bytes).digest('hex'),
});

let file, formatVersion, send, store;

const server = createServer((request, reply) => {
  if (request.url === '/translations') {
    reply.end(JSON.stringify(['kjv', 'web'].map((id) => offerOf(id, file))));
  } else if (/^\/bibles\/\w+$/.test(request.url)) {
    send(reply, request.url);
  } else {
    reply.writeHead(503).end();
  }
});

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  serveFrom(`http://127.0.0.1:${server.address().port}`);
});
afterAll(() => server.close().closeAllConnections());

const until = (check) => waitFor(check, {timeout: 10_000});
const downloads = () => selectDownloads(store.getState());
const firstVerse = async (id) =>
  (await store.dispatch(loadVerses(id, FIRST_VERSE)))[0].text;
const hasFiles = (count) =>
  until(async () => expect(await readdir(FOLDER)).toHaveLength(count));

async function download(id) {
  store.dispatch(downloadAsked(id));
  await until(() =>
    expect(downloads().transfers[id]?.progress).toBeUndefined(),
  );
}

beforeEach(async () => {
  file = bibleSaying(`Old ${expect.getState().currentTestName}`);
  send = (reply) => reply.end(file);
  disk.freeSpace = 1e12;
  formatVersion = BIBLE_FORMAT_VERSION;
  store = await startStore();
  await download('kjv');
  file = bibleSaying('New');
});

test('an update replaces the file whole', async () => {
  await download('kjv');
  expect(await firstVerse('kjv')).toBe('New');
  await hasFiles(1);
});

test.each([
  ['a 404', 'download_failed', (reply) => reply.writeHead(404).end()],
  [
    'a short body',
    'download_damaged',
    (reply) => reply.end(file.subarray(0, 99)),
  ],
  [
    'a wrong hash',
    'download_damaged',
    (reply) => reply.end(bibleSaying('Not')),
  ],
  [
    'a cut connection',
    'offline',
    (reply) => reply.write(file.subarray(0, 99), () => reply.destroy()),
  ],
  [
    'a disk that fills up',
    'low_storage',
    (reply) => {
      disk.freeSpace = 0;
      reply.end(file.subarray(0, 99));
    },
  ],
])(
  'after %s the old Bible opens and no partial file stays',
  async (_name, code, fault) => {
    send = fault;
    await download('kjv');
    expect(downloads().transfers.kjv).toEqual({error: code});
    expect(await firstVerse('kjv')).toMatch(/^Old/);
    await hasFiles(1);
  },
);

test('a Bible in a newer format is refused, and the old one opens', async () => {
  formatVersion += 1;
  await download('kjv');
  expect(downloads().transfers.kjv).toEqual({error: 'bible_too_new'});
  expect(await firstVerse('kjv')).toMatch(/^Old/);
});

test('cancelling one download lets the other finish', async () => {
  send = (reply, url) =>
    url.endsWith('kjv') ? reply.write(file.subarray(0, 99)) : reply.end(file);
  store.dispatch(downloadAsked('kjv'));
  await until(() =>
    expect(downloads().transfers.kjv.progress).toBeGreaterThan(0),
  );
  const other = download('web');
  store.dispatch(downloadCancelled('kjv'));
  await other;
  expect([await firstVerse('kjv'), await firstVerse('web')]).toEqual([
    expect.stringMatching(/^Old/),
    'New',
  ]);
  await hasFiles(2);
});

test('a download cut short by a restart is tidied and taken up again', async () => {
  send = () => {};
  store.dispatch(downloadAsked('web'));
  await new Promise(setImmediate);
  store.stop();
  await mkdir(FOLDER);
  writeFileSync(join(FOLDER, 'web-0123.bible.1.part'), 'half');

  send = (reply) => reply.end(file);
  store = await startStore();
  await until(() => expect(downloads().installed.web).toBeDefined());
  await hasFiles(2);
});

test('a damaged file is reported and dropped', async () => {
  const path = join(
    FOLDER,
    (await readdir(FOLDER)).find((name) =>
      name.includes(downloads().installed.kjv.sha256.slice(0, 16)),
    ),
  );
  writeFileSync(path, readFileSync(path).fill(7));
  await expect(firstVerse('kjv')).rejects.toMatchObject({code: 'offline'});
  expect(downloads().transfers.kjv).toEqual({error: 'bible_lost'});
  await hasFiles(0);
});

test('removing a Bible frees its file', async () => {
  store.dispatch(downloadRemoved('kjv'));
  await hasFiles(0);
});
