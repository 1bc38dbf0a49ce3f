import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import * as files from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, before, describe, test} from 'node:test';
import {brotliDecompressSync} from 'node:zlib';

import {sha256} from '../../content/sources/pins.js';
import {discardDamagedBibles} from '../../server/bibles/discardDamaged.js';
import {contentPath, needsBibles} from '../support/builtContent.js';
import {serverFor, startTestServer} from '../support/testServer.js';

describe(
  'the Bible routes',
  needsBibles('kjv', 'web', 'rv1909', 'cuvs'),
  () => {
    let server;
    before(async () => (server = await startTestServer()));
    after(() => server.close());

    const read = async (url) => (await server.get(url)).body;
    const search = (id, query) =>
      read(`/bibles/${id}/search?${new URLSearchParams(query)}`);

    test('a download matches its listed size and hash', async () => {
      const kjv = (await read('/translations')).find(({id}) => id === 'kjv');
      const packed = await server.get('/bibles/kjv', {'accept-encoding': 'br'});
      const file = brotliDecompressSync(packed.body);
      assert.deepEqual(
        [file.length, sha256(file)],
        [kjv.sizeBytes, kjv.sha256],
      );
    });

    test('a range counts bytes of the file itself', async () => {
      const part = (range) =>
        server.get('/bibles/kjv', {range, 'accept-encoding': 'br'});
      const {status, body} = await part('bytes=0-5');
      assert.deepEqual([status, String(body)], [206, 'SQLite']);
      const beyond = await part('bytes=999999999-');
      assert.equal(beyond.status, 416);
      assert.match(beyond.headers['content-range'], /^bytes \*\/\d+$/);
    });

    test('a chapter leaves out omitted verses and joins joined ones', async () => {
      const plain = await read('/bibles/web/44/8');
      const laidOut = await read('/bibles/web/44/8?layout=true');
      assert.deepEqual(plain.verses, laidOut.verses);
      assert.equal(plain.verses[36].verse, 38);
      assert.deepEqual([plain.blocks, laidOut.omitted], [undefined, [37]]);
      assert.ok(laidOut.blocks[0].spans[0].text);
      const {verses} = await read('/bibles/cuvs/4/1');
      assert.equal(verses.find(({verse}) => verse === 20).endVerse, 21);
    });

    test('a passage may cross chapters', async () => {
      const {verses} = await read(
        '/bibles/kjv/passage?start=40009038&end=40010001',
      );
      const places = verses.map(({chapter, verse}) => `${chapter}:${verse}`);
      assert.deepEqual(places, ['9:38', '10:1']);
    });

    test('search pages, filters by book and marks its matches', async () => {
      const last = await search('kjv', {q: 'shepherd', offset: 70, limit: 100});
      assert.deepEqual([last.total, last.results.length], [74, 4]);
      const {results} = await search('kjv', {
        q: 'shepherd',
        firstBook: 19,
        lastBook: 19,
      });
      assert.ok(results.every(({book}) => book === 19));
      assert.equal(results[0].text.slice(...results[0].matches[0]), 'shepherd');
    });

    test('a reference comes back in English and in KJV numbering', async () => {
      for (const [id, query, references] of [
        ['kjv', {q: 'jn 3.16'}, ['John 3:16']],
        ['kjv', {q: 'Phil 4:12,19'}, ['Philippians 4:12', 'Philippians 4:19']],
        ['kjv', {q: '요한복음 3장 16절', language: 'ko-KR'}, ['John 3:16']],
        ['rv1909', {q: 'Jonás 2:1'}, ['Jonah 1:17']],
        ['kjv', {q: 'mark'}, []],
      ]) {
        assert.deepEqual((await search(id, query)).references, references);
      }
    });

    test('a blank parameter takes its default', async () => {
      const blanks = {offset: '', limit: '', language: ''};
      const {results} = await search('kjv', {q: 'shepherd', ...blanks});
      assert.equal(results.length, 50);
    });

    test('no short query is an error', async () => {
      for (const q of [
        '',
        ' ',
        '"',
        '*',
        '%',
        'NEAR(',
        '🙏'.repeat(200),
        '\0',
      ]) {
        assert.ok(Array.isArray((await search('kjv', {q})).results), q);
      }
    });

    test('each refusal has its code', async () => {
      for (const [path, code] of [
        ['niv', 'unknown_translation'],
        ['..%2fbibles%2fkjv', 'unknown_translation'],
        ['niv/1/1', 'unknown_translation'],
        ['kjv/1/51', 'unknown_chapter'],
        ['kjv/1/51?layout=true', 'unknown_chapter'],
        ['kjv/67/1', 'invalid_request'],
        ['kjv/search?q=a&limit=101', 'invalid_request'],
        [`kjv/search?q=${'a'.repeat(201)}`, 'query_too_long'],
        ['kjv/passage?start=1001001&end=66022021', 'passage_too_long'],
      ]) {
        assert.equal((await read(`/bibles/${path}`)).code, code, path);
      }
    });
  },
);

test(
  'a file is noticed as it arrives, breaks and is rebuilt',
  needsBibles('kjv'),
  async (t) => {
    const CONTENT_DIR = await files.mkdtemp(join(tmpdir(), 'bible-content-'));
    t.after(() => files.rm(CONTENT_DIR, {recursive: true}));
    const file = join(CONTENT_DIR, 'bibles/kjv.db');
    const server = await serverFor(t, {env: {CONTENT_DIR}});
    const chapter = async () => (await server.get('/bibles/kjv/19/117')).body;
    const search = async () =>
      (await server.get('/bibles/kjv/search?q=shepherd')).body;
    async function build() {
      for (const name of ['bibles/kjv.db', 'bibles/kjv.json']) {
        await files.cp(contentPath(name), join(CONTENT_DIR, name));
      }
    }

    assert.equal((await chapter()).code, 'translation_unavailable');
    assert.deepEqual((await server.get('/translations')).body, []);
    await build();
    server.app.bibles.setAudioCoverage(async () => 'partial');
    const [listed, ...others] = (await server.get('/translations')).body;
    assert.deepEqual(
      [listed.id, listed.hasAudio, others],
      ['kjv', 'partial', []],
    );
    await discardDamagedBibles(CONTENT_DIR);
    assert.equal((await chapter()).verses.length, 2);

    await files.writeFile(file, (await files.readFile(file)).fill(7, 4096));
    assert.equal((await chapter()).code, 'bible_damaged');
    assert.equal((await search()).code, 'bible_damaged');
    await discardDamagedBibles(CONTENT_DIR);
    assert.equal(existsSync(file), false);
    await build();
    assert.equal((await chapter()).verses.length, 2);
    assert.equal((await search()).total, 74);
  },
);
