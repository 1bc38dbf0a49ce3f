import assert from 'node:assert/strict';
import {open, readFile, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {test} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';

import Database from 'better-sqlite3';
import {sql} from 'kysely';

import {withDatabase} from '../../server/database/openDatabase.js';
import {emptyWriteAheadLog} from '../../server/database/sqlite.js';
import {entryOf, startDevice} from '../support/syncDevice.js';
import {serverFor} from '../support/testServer.js';

async function onSqlite(t) {
  const server = await serverFor(t, {env: {DATABASE_URL: ''}});
  const file = join(server.env.DATA_DIR, 'accounts.db');
  return {server, file, db: server.app.db, reader: await server.signUp()};
}

test('a write is answered after its flush, which holds up no read', async (t) => {
  const {file, reader} = await onSqlite(t);
  const handle = await open(`${file}-wal`);
  await handle.close();
  let finishFlush;
  const flushing = new Promise((resolve) => (finishFlush = resolve));
  const {mock} = t.mock.method(
    Object.getPrototypeOf(handle),
    'datasync',
    () => flushing,
  );

  let answered = 0;
  const writes = Array.from({length: 10}, () =>
    reader.post('/sync', {journal: [entryOf()]}).then(() => answered++),
  );
  while ((await reader.post('/sync', {})).body.journal.length < 10) {
    await sleep(5);
  }
  assert.equal(answered, 0);
  finishFlush();
  await Promise.all(writes);
  assert.ok(mock.callCount() <= 2);
});

test('a full disk is named, loses no edit, and needs no restart', async (t) => {
  const {db, reader} = await onSqlite(t);
  const limitPages = (pages) =>
    sql`pragma max_page_count = ${sql.lit(pages)}`.execute(db);
  const device = await startDevice(reader);
  await device.save(entryOf());
  await device.sync();

  await limitPages(1);
  await device.save(entryOf({body: 'a'.repeat(10_000)}));
  await assert.rejects(device.sync(), {code: 'storage_full'});
  assert.equal((await reader.post('/sync', {})).body.journal.length, 1);
  await limitPages(100_000);
  await device.sync();
  assert.equal((await reader.post('/sync', {})).body.journal.length, 2);
});

test('a reader can still read on a day when nothing can be written', async (t) => {
  const {server, db, reader} = await onSqlite(t);
  await sql`pragma query_only = on`.execute(db);
  server.setTime(Date.now() + 2 * 24 * 3_600_000);
  assert.equal((await reader.get('/account/export')).status, 200);
});

test('damage while serving is named, and the device keeps its edit', async (t) => {
  const {server, db, file, reader} = await onSqlite(t);
  const device = await startDevice(reader);
  await device.save(entryOf());
  await emptyWriteAheadLog(db);
  const whole = await readFile(file);
  await writeFile(file, Buffer.from(whole).fill(7, 4096));
  await sql`pragma shrink_memory`.execute(db);

  await assert.rejects(device.sync(), {code: 'database_damaged'});
  assert.equal(device.unsyncedCount, 1);
  assert.equal((await server.get('/plans')).status, 200);
  await assert.rejects(
    withDatabase(server.app.settings, () => {}),
    /restore a backup/,
  );
});

test('text deleted during a backup is erased once the backup ends', async (t) => {
  const {file, reader} = await onSqlite(t);
  const entry = entryOf({body: 'for no other eyes'});
  await reader.post('/sync', {journal: [entry]});
  const backup = new Database(file, {readonly: true});
  backup.exec('begin; select * from syncRecords');
  const {status} = await reader.post('/sync', {
    journal: [{...entry, deleted: true}],
  });
  assert.equal(status, 200);

  const isInLog = async () =>
    (await readFile(`${file}-wal`)).includes(entry.body);
  backup.close();
  for (let tries = 0; tries < 200 && (await isInLog()); tries++) {
    await sleep(50);
  }
  assert.equal(await isInLog(), false);
  assert.equal((await readFile(file)).includes(entry.body), false);
});
