import assert from 'node:assert/strict';
import {mkdir, mkdtemp, rm, symlink} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {test} from 'node:test';
import buildDays from '../../content/daily/buildDays.js';
import {
  contentPath,
  needsBibles,
  needsContent,
} from '../support/builtContent.js';
import {serverFor} from '../support/testServer.js';

const needsAll = needsContent(
  'daily/paintings.json',
  'bibles/bsb.db',
  'bibles/cuvt.db',
);

test('gives a guest the day, and its painting', needsAll, async (t) => {
  const server = await serverFor(t);
  const {body} = await server.get('/daily/12-25');
  assert.equal(body.date, '12-25');
  assert.equal(body.verseRef, 'Isaiah 7:14');
  assert.match(body.verseText, /Immanuel/);
  assert.match(body.paintingCredit, /Bartolommeo.*Art Institute of Chicago/);
  assert.match(body.devotionalReading, /Spurgeon/);
  assert.match(body.devotionalPrayer, /Amen\.$/);

  const picture = await server.app.inject(body.paintingImageUrl);
  assert.equal(picture.headers['content-type'], 'image/jpeg');
  assert.match(picture.headers['cache-control'], /immutable/);
});

test(
  'follows the language, and a translation of its own',
  needsAll,
  async (t) => {
    const server = await serverFor(t);
    const {body: chinese} = await server.get('/daily/02-29?language=zh-TW');
    assert.equal(chinese.translationId, 'cuvt');
    assert.match(chinese.shortPrayer, /阿們。$/);
    const {body} = await server.get(
      '/daily/02-29?language=es&translationId=kjv',
    );
    assert.match(body.verseText, /everlasting love/);
    assert.match(body.shortPrayer, /Amén\.$/);
  },
);

test('refuses what is no day, no language or no painting', async (t) => {
  const server = await serverFor(t);
  const refusals = {
    '/daily/02-30': 404,
    '/daily/2026-01-01': 400,
    '/daily/01-01?language=xx': 400,
    '/media/paintings/abc.jpg': 404,
    '/media/paintings/..%2Fdays.json': 400,
  };
  for (const [url, status] of Object.entries(refusals)) {
    assert.equal((await server.get(url)).status, status, url);
  }
});

test(
  'with one Bible and no other source, gives the verse and prayers',
  needsBibles('asv'),
  async (t) => {
    const dir = await mkdtemp(join(tmpdir(), 'daily-'));
    t.after(() => rm(dir, {recursive: true}));
    await mkdir(join(dir, 'daily'));
    await mkdir(join(dir, 'bibles'));
    for (const file of ['bibles/asv.db', 'bibles/asv.json']) {
      await symlink(contentPath(file), join(dir, file));
    }
    await buildDays({sources: {}, built: [], contentDir: dir, outDir: dir});
    const server = await serverFor(t, {env: {CONTENT_DIR: dir}});

    const {body} = await server.get('/daily/09-02?language=ko');
    assert.equal(body.translationId, 'asv');
    assert.match(body.verseText, /green pastures/);
    assert.match(body.devotionalReading, /^Jehovah is my shepherd/);
    assert.match(body.shortPrayer, /아멘/);
    assert.equal(body.paintingImageUrl, null);
  },
);
