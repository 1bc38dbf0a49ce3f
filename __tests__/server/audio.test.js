import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {createHash} from 'node:crypto';
import {readdir, stat} from 'node:fs/promises';
import {join} from 'node:path';
import {test} from 'node:test';

import {covers, everyChapter} from '../../logic/audio/coverage.js';
import {stemOf} from '../../server/audio/recordings.js';
import {addRecordings, sampleMp3} from '../support/audioSample.js';
import {needsBibles} from '../support/builtContent.js';
import {serverFor} from '../support/testServer.js';

const SILENT = {env: {NARRATION: 'off'}};
const JOHN_10 = '/media/audio/bsb/43/10';
const needsVoice = {
  skip:
    needsBibles('bsb', 'rv1909', 'ylt').skip ||
    (spawnSync('espeak-ng', ['--version']).error &&
      process.env.CI !== 'true' &&
      'espeak-ng is not on PATH'),
};

async function hasAudio(server, translationId) {
  const {body} = await server.get('/translations');
  return body.find(({id}) => id === translationId).hasAudio;
}

test('serves a recording to subscribers, whole and in ranges', async (t) => {
  const server = await serverFor(t, SILENT);
  const mp3 = sampleMp3(5);
  await addRecordings(server, {'bsb/43_010.mp3': mp3});
  const subscriber = await server.signUp({paid: true});

  const whole = await subscriber.get(JOHN_10);
  assert.deepEqual(whole.body, mp3);
  assert.equal(whole.headers['content-type'], 'audio/mpeg');
  assert.equal(whole.headers['cache-control'], 'no-store');
  const piece = await subscriber.get(JOHN_10, {range: 'bytes=100-299'});
  assert.equal(piece.status, 206);
  assert.deepEqual(piece.body, mp3.subarray(100, 300));
  const beyond = await subscriber.get(JOHN_10, {range: 'bytes=999999-'});
  assert.equal(beyond.status, 416);

  assert.deepEqual((await subscriber.get('/audio/bsb/43/10')).body, {
    translationId: 'bsb',
    book: 43,
    chapter: 10,
    url: JOHN_10,
    format: 'mp3',
    durationSec: 5,
    sizeBytes: mp3.length,
    sha256: createHash('sha256').update(mp3).digest('hex'),
    synthetic: false,
  });
});

test('refuses guests, free readers and chapters without audio', async (t) => {
  const server = await serverFor(t, SILENT);
  await addRecordings(server, {'bsb/43_010.mp3': sampleMp3()});
  const free = await server.signUp();
  const subscriber = await server.signUp({paid: true});
  for (const root of ['/audio', '/media/audio']) {
    const codeOf = async (client, path) =>
      (await client.get(root + path)).body.code;
    const withToken = `/bsb/43/10?token=${subscriber.token}`;
    assert.equal(await codeOf(server, withToken), 'sign_in_required');
    assert.equal(await codeOf(free, '/bsb/43/10'), 'paid_tier_required');
    assert.equal(await codeOf(subscriber, '/bsb/43/11'), 'audio_unavailable');
    assert.equal(await codeOf(subscriber, '/bsb/43/22'), 'unknown_chapter');
    assert.equal(await codeOf(subscriber, '/niv/43/10'), 'invalid_request');
  }
});

test('hasAudio follows the media folder', needsBibles('kjv'), async (t) => {
  const server = await serverFor(t, SILENT);
  const record = (places) =>
    addRecordings(
      server,
      Object.fromEntries(
        places.map((place) => [`kjv/${stemOf(place)}.mp3`, sampleMp3(0.1)]),
      ),
    );
  await addRecordings(server, {'kjv/01_001.souer.part': sampleMp3()});
  assert.equal(await hasAudio(server, 'kjv'), 'none');

  const some = everyChapter().filter((_, index) => index % 50 > 46 || !index);
  await record(some);
  assert.equal(await hasAudio(server, 'kjv'), 'partial');
  const {body: coverage} = await server.get('/audio/kjv');
  assert.deepEqual(
    everyChapter().filter((place) => covers(coverage, place)),
    some,
  );

  await record(everyChapter());
  assert.equal(await hasAudio(server, 'kjv'), 'full');
});

test('narrates a chapter once, until it is recorded', needsVoice, async (t) => {
  const server = await serverFor(t);
  const subscriber = await server.signUp({paid: true});
  const describe = async (id) =>
    (await subscriber.get(`/audio/${id}/19/117`)).body;
  assert.equal(await hasAudio(server, 'bsb'), 'full');
  assert.equal(await hasAudio(server, 'ylt'), 'none');
  assert.equal((await describe('ylt')).code, 'audio_unavailable');

  const [english, again, spanish] = await Promise.all(
    ['bsb', 'bsb', 'rv1909'].map(describe),
  );
  assert.deepEqual(again, english);
  for (const {synthetic, durationSec} of [english, spanish]) {
    assert.ok(synthetic && durationSec > 8 && durationSec < 25);
  }
  const folder = join(server.env.DATA_DIR, 'media/narration/bsb');
  const [name, ...others] = await readdir(folder);
  assert.deepEqual(others, []);
  const made = await stat(join(folder, name));
  const {body} = await subscriber.get(english.url);
  assert.equal(body.length, english.sizeBytes);
  assert.equal((await stat(join(folder, name))).mtimeMs, made.mtimeMs);

  await addRecordings(server, {'bsb/19_117.mp3': sampleMp3()});
  assert.equal((await describe('bsb')).synthetic, false);
});

test(
  'joins the parts of a long chapter into one whole',
  needsVoice,
  async (t) => {
    const subscriber = await (await serverFor(t)).signUp({paid: true});
    const {durationSec} = (await subscriber.get('/audio/bsb/19/119')).body;
    // It has about 2,200 words, and each of its four parts lasts three minutes.
    assert.ok(durationSec > 680 && durationSec < 860, `${durationSec} s`);
  },
);

test('refuses more narration than it can queue', needsVoice, async (t) => {
  const server = await serverFor(t);
  const subscriber = await server.signUp({paid: true});
  const psalms = [117, 120, 121, 123, 125, 127, 128, 131, 133, 134, 100, 150];
  const replies = await Promise.all(
    psalms.map((psalm) => subscriber.get(`/audio/bsb/19/${psalm}`)),
  );
  const outcomes = new Set(replies.map(({body}) => body.code ?? 'narrated'));
  assert.deepEqual(outcomes, new Set(['narrated', 'server_busy']));
});
