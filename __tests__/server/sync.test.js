import assert from 'node:assert/strict';
import {fork} from 'node:child_process';
import {once} from 'node:events';
import {readFile, readdir} from 'node:fs/promises';
import {join} from 'node:path';
import {test} from 'node:test';

import {COLLECTIONS, MAX_BATCH_RECORDS} from '../../logic/sync/collections.js';
import {entryOf, markOf, pullJournal} from '../support/syncDevice.js';
import {
  createInstallation,
  serverFor,
  startTestServer,
} from '../support/testServer.js';

const KILLS = 20;
const SERVE = new URL('../support/serveInstallation.js', import.meta.url);
const at = (hour) => `2026-03-28T${hour}:00:00.000Z`;
const entries = (count) => Array.from({length: count}, () => entryOf());
const bodiesOf = async (user) =>
  (await pullJournal(user)).journal.map(({body}) => body);

async function signedUp(t) {
  const server = await serverFor(t, {now: at(12)});
  const user = await server.signUp();
  const push = async (...journal) =>
    (await user.post('/sync', {cursor: null, journal, marks: []})).body;
  return {server, user, push};
}

test('a plain client gets its records back, once, and in the export', async (t) => {
  const {user} = await signedUp(t);
  const entry = entryOf({body: "'; -- \u0000 \ud83d 주님"});
  const request = {cursor: null, journal: [entry], marks: [markOf()]};
  const {body} = await user.post('/sync', request);
  assert.deepEqual(body.journal, [{...body.journal[0], ...entry}]);
  const again = await user.post('/sync', {...request, cursor: body.cursor});
  assert.deepEqual(again.body, {...body, journal: [], marks: []});
  const exported = (await user.get('/account/export')).body;
  assert.deepEqual(exported.journal, [{...entry, userId: user.id}]);
  assert.deepEqual(exported.marks, [{...request.marks[0], userId: user.id}]);
});

test('the last write wins, in any zone, also on a pulled record', async (t) => {
  const {user, push} = await signedUp(t);
  const [pulled] = (await push(entryOf({updatedAt: at(10)}))).journal;
  await push({...pulled, body: 'new', updatedAt: at(11)});
  await push({...pulled, body: 'old', updatedAt: '2026-03-28T12:30:00+02:00'});
  assert.deepEqual(await bodiesOf(user), ['new']);
});

test('a future time is clamped, and its repeat wins nothing', async (t) => {
  const {server, user, push} = await signedUp(t);
  const early = entryOf({updatedAt: '2027-03-28T12:00:00Z'});
  assert.equal((await push(early)).journal[0].updatedAt, at(12));
  server.setTime(at(14));
  await push({...early, body: 'later', updatedAt: at(13)});
  await push(early);
  assert.deepEqual(await bodiesOf(user), ['later']);
});

test("a deleted entry's text leaves the replies and the disk", async (t) => {
  const {server, push} = await signedUp(t);
  const entry = entryOf({body: 'a private matter'});
  await push(entry);
  await push({...entry, deleted: true, updatedAt: at(11)});
  assert.doesNotMatch(JSON.stringify(await push(entry)), /private/);
  for (const file of await readdir(server.env.DATA_DIR)) {
    const bytes = await readFile(join(server.env.DATA_DIR, file));
    assert.ok(!bytes.includes(entry.body), file);
  }
});

test('bad records are refused alone, and bad requests whole', async (t) => {
  const {user, push} = await signedUp(t);
  const {journal, refused} = await push(
    null,
    entryOf({updatedAt: 'yesterday'}),
    entryOf({title: 'a'.repeat(121)}),
    entryOf({title: '🙏'.repeat(120)}),
  );
  assert.equal(journal.length, 1);
  assert.deepEqual(
    refused.map(({code}) => code),
    ['invalid_record', 'invalid_record', 'text_too_long'],
  );
  for (const [request, code] of [
    [{journal: entries(MAX_BATCH_RECORDS + 1)}, 'batch_too_large'],
    [{cursor: 'next'}, 'invalid_cursor'],
    [{expectedUserId: 'another'}, 'wrong_account'],
  ]) {
    assert.equal((await user.post('/sync', request)).body.code, code);
  }
});

test('a full account is paged, and refuses more until one is deleted', async (t) => {
  const {user, push} = await signedUp(t);
  const all = entries(COLLECTIONS.journal.limit);
  for (let start = 0; start < all.length; start += MAX_BATCH_RECORDS) {
    await push(...all.slice(start, start + MAX_BATCH_RECORDS));
  }
  assert.equal((await bodiesOf(user)).length, all.length);
  assert.equal((await push(entryOf())).refused[0].code, 'account_full');
  const {refused} = await push({...all[0], deleted: true}, entryOf());
  assert.deepEqual(refused, []);
});

test(`${KILLS} kills under writes lose no acknowledged write`, async (t) => {
  const sharing = await createInstallation();
  t.after(sharing.remove);
  const first = await startTestServer({sharing});
  const {token} = await first.signUp();
  await first.close();

  const acknowledged = [];
  for (let kill = 0; kill < KILLS; kill++) {
    const child = fork(SERVE, {env: sharing.env});
    const [address] = await once(child, 'message');
    const exited = once(child, 'exit');
    const killAt = acknowledged.length + 3 + kill;
    async function keepWriting() {
      while (true) {
        const entry = entryOf();
        const {status} = await fetch(`${address}/sync`, {
          method: 'POST',
          headers: {
            authorization: `Bearer ${token}`,
            'content-type': 'application/json',
          },
          body: JSON.stringify({journal: [entry]}),
        });
        if (status !== 200 || acknowledged.push(entry.id) >= killAt) {
          child.kill('SIGKILL');
        }
      }
    }
    await Promise.allSettled([keepWriting(), keepWriting(), keepWriting()]);
    await exited;
    assert.ok(acknowledged.length >= killAt);
  }

  const last = await startTestServer({sharing});
  const {journal} = await pullJournal(last.withToken(token));
  await last.close();
  const stored = new Set(journal.map(({id}) => id));
  assert.deepEqual(
    acknowledged.filter((id) => !stored.has(id)),
    [],
  );
});

// SQLite serves one server.
if (process.env.TEST_DATABASE_URL) {
  test('pushes through two servers never make a cursor skip', async (t) => {
    const {server, user} = await signedUp(t);
    const second = await serverFor(t, {sharing: server});
    const clients = [user, second.withToken(user.token)];
    const batches = Array.from({length: 80}, (_, n) => entries(n % 7 ? 1 : 99));
    let isPushing = true;
    const pushing = Promise.all(
      batches.map((journal, n) => clients[n % 2].post('/sync', {journal})),
    ).finally(() => (isPushing = false));

    const reader = (await serverFor(t, {sharing: server})).withToken(
      user.token,
    );
    const seen = new Set();
    for (let cursor = null, isLast = false; !isLast;) {
      isLast = !isPushing;
      const pulled = await pullJournal(reader, cursor);
      pulled.journal.forEach(({id}) => seen.add(id));
      cursor = pulled.cursor;
    }
    await pushing;
    assert.equal(seen.size, batches.flat().length);
  });
}
