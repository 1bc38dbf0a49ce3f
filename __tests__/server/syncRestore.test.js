import assert from 'node:assert/strict';
import {join} from 'node:path';
import {test} from 'node:test';

import {backUp, restore} from '../../server/backup/backups.js';
import {loadSettings} from '../../server/settings.js';
import {spansOf, withSpan} from '../../server/sync/spans.js';
import {entryOf, markOf, startDevice} from '../support/syncDevice.js';
import {
  createInstallation,
  serverFor,
  startTestServer,
} from '../support/testServer.js';

/** Two synced devices and a backup; `rollBack()` moves them to its restore. */
async function backedUp(t) {
  const server = await serverFor(t);
  const user = await server.signUp();
  const [a, b] = [await startDevice(user), await startDevice(user)];
  await a.save(entryOf({id: 'old', body: 'before the backup'}));
  await a.sync();
  await b.sync();
  const fresh = await createInstallation();
  const folder = join(fresh.env.DATA_DIR, 'backup');
  await backUp(server.app.settings, folder);

  async function rollBack() {
    await restore(await loadSettings(fresh.env), folder);
    const restored = await startTestServer({sharing: fresh});
    t.after(() => restored.close().then(fresh.remove));
    a.user = b.user = {id: user.id, ...restored.withToken(user.token)};
    return a.user;
  }
  return {a, b, rollBack};
}

async function newPhone(user) {
  const device = await startDevice(user);
  await device.sync();
  return device;
}

test('a new phone gets what a restored backup lacked', async (t) => {
  const {a, rollBack} = await backedUp(t);
  await a.edit({body: 'edited after the backup'});
  await a.save(entryOf({id: 'young', body: 'written after the backup'}));
  await a.replica.save(
    'marks',
    Array.from({length: 1200}, () => markOf()),
  );
  await a.replica.addToSet('planDays', 'worry/1');
  await a.sync();
  const user = await rollBack();

  let replies = 0;
  a.inFlight = () => ++replies === 3 && Promise.reject(new Error('lost'));
  await assert.rejects(a.sync());
  await a.restart();
  await a.sync();
  const phone = await newPhone(user);
  assert.deepEqual(phone.bodies(), [
    'edited after the backup',
    'written after the backup',
  ]);
  assert.equal(phone.list('marks').length, 1200);
  assert.deepEqual([phone.sets, phone.list('recovered')], [a.sets, []]);

  replies = 0;
  a.inFlight = () => replies++;
  await a.sync();
  assert.equal(replies, 1);
});

test('a lost edit survives one made since on a device that never saw it', async (t) => {
  const {a, b, rollBack} = await backedUp(t);
  await a.edit({body: 'lost with the server'});
  await a.sync();
  await rollBack();
  await b.edit({body: 'made since'});
  for (const device of [b, a, b]) {
    await device.sync();
  }
  for (const device of [a, b]) {
    assert.deepEqual(
      [device.bodies(), device.bodies('recovered')],
      [['made since'], ['lost with the server']],
    );
  }
});

test('an account that the backup lacked is handed over, wherever that stops', async (t) => {
  const [lost, restored] = [await serverFor(t), await serverFor(t)];
  for (let writes = 0, isDone = false; !isDone; writes++) {
    const device = await startDevice(await lost.signUp());
    await device.save(entryOf({id: 'a', body: 'synced'}));
    await device.replica.addToSet('planDays', 'worry/1');
    await device.sync();
    await device.save(entryOf({id: 'b', body: 'queued'}));
    await device.replica.withShelf((shelf) => shelf.write([['draft.c', 'c']]));

    const remade = await restored.signUp();
    const handOver = () =>
      device.replica.handOver(
        remade.id,
        async (request) => (await remade.post('/sync', request)).body,
      );
    device.writesLeft = writes;
    isDone = await handOver().then(
      () => true,
      ({code}) => assert.equal(code, 'killed'),
    );
    await device.restart();
    assert.deepEqual(device.bodies(), ['synced', 'queued']);

    await handOver();
    await device.replica.forget();
    await device.signIn(remade);
    await device.sync();
    for (const each of [device, await newPhone(remade)]) {
      assert.deepEqual(each.bodies(), ['synced', 'queued']);
      assert.deepEqual(each.list('recovered'), []);
      assert.ok(each.sets.planDays['worry/1']);
    }
    assert.deepEqual(
      await device.replica.withShelf((shelf) => shelf.read(['draft.c'])),
      ['c'],
    );
  }
});

test('a restart, or a second server, asks for nothing again', async (t) => {
  const first = await serverFor(t);
  const second = await startTestServer({sharing: first});
  const {token} = await first.signUp();
  const cursors = [];
  for (const server of [first, second, first, second]) {
    const {post} = server.withToken(token);
    cursors.push((await post('/sync', {journal: [entryOf()]})).body.cursor);
  }
  await second.close();
  for (const cursor of cursors) {
    const {body} = await first.withToken(token).post('/sync', {cursor});
    assert.equal(body.resend, undefined);
  }
});

test('spans stay few, and still cover every position given out', () => {
  const positions = Array.from({length: 200}, (_, at) => 10 * (at + 1));
  const spans = positions.reduce(
    (kept, last, at) =>
      withSpan(kept, {run: at % 7 ? at : 0, first: last, last}),
    spansOf({position: 0}),
  );
  assert.equal(spans.length, 32);
  for (const at of positions) {
    assert.ok(spans.some(({first, last}) => first <= at && at <= last));
  }
});
