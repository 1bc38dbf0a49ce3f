import assert from 'node:assert/strict';
import {copyFileSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';

import Database from 'better-sqlite3';

import {openBibleFile} from '../../content/bibles/openBibleFile.js';
import {BIBLE_FORMAT_VERSION, readChapter} from '../../logic/bible/reading.js';
import {searchBible} from '../../logic/search/search.js';
import {RELEASES} from '../support/formatFixtures.js';
import {temporaryFolder} from '../support/sourceServer.js';
import {PASSWORD, runCommand, serverFor} from '../support/testServer.js';

async function copyOf(t, {pathOf}, name) {
  const folder = await temporaryFolder(t);
  copyFileSync(pathOf(name), join(folder, name));
  return {folder, file: join(folder, name)};
}

function inDatabase(file, work) {
  const database = new Database(file);
  try {
    return work(database);
  } finally {
    database.close();
  }
}

const rowCounts = (database) =>
  database
    .prepare("SELECT name FROM sqlite_schema WHERE type = 'table'")
    .pluck()
    .all()
    .map((table) => [
      table,
      database.prepare(`SELECT count(*) FROM "${table}"`).pluck().get(),
    ]);

for (const stored of RELEASES) {
  test(`the server's database of ${stored.release} opens whole`, async (t) => {
    const {folder, file} = await copyOf(t, stored, 'accounts.db');
    const before = inDatabase(file, rowCounts);
    const server = await serverFor(t, {
      sharing: {env: {DATA_DIR: folder, LOG_LEVEL: 'silent'}},
    });
    const after = Object.fromEntries(inDatabase(file, rowCounts));
    for (const [table, count] of before) {
      assert.ok(count > 0 && after[table] >= count, table);
    }

    const form = {email: 'reader@example.org', password: PASSWORD};
    const {token} = (await server.post('/auth/sign-in', form)).body;
    const reader = server.withToken(token);
    const {journal, marks, recovered, activeDays} = (
      await reader.post('/sync', {cursor: null})
    ).body;
    assert.deepEqual(
      [journal[0].body, marks[0].verseRef, recovered[0].body, activeDays[0].id],
      [
        'Thank you for this day. 감사합니다',
        'John 10:11',
        'An earlier wording',
        '2027-01-05',
      ],
    );
    assert.match((await reader.get('/entitlement')).body.expiresAt, /^2999/);
    const exported = JSON.stringify((await reader.get('/account/export')).body);
    for (const text of ['good shepherd?', 'a safe journey', 'Sample church']) {
      assert.ok(exported.includes(text), text);
    }
    assert.match((await server.run('reports')).stdout, /Reason: Too short/);
  });

  test(`a Bible file of ${stored.release} is read and searched`, async (t) => {
    const bible = openBibleFile(stored.pathOf('web.db'));
    t.after(bible.close);
    for (const expected of stored.json('chapters.json')) {
      const read = await readChapter(bible, expected.book, expected.chapter);
      assert.deepEqual(JSON.parse(JSON.stringify(read)), expected);
    }
    const found = async (query) =>
      (await searchBible(bible, 'web', query)).results.map(({book}) => book);
    assert.deepEqual((await found('shepherd')).sort(), [19, 43]);
    assert.deepEqual(await found('"good shepherd"'), [43]);
  });
}

test("a newer release's database is refused, and left as it is", async (t) => {
  const {folder, file} = await copyOf(t, RELEASES[0], 'accounts.db');
  inDatabase(file, (database) => {
    database.pragma('journal_mode = WAL');
    database.exec("INSERT INTO kysely_migration VALUES ('999-later', '2999')");
  });
  const bytes = readFileSync(file);
  const {status, stderr} = await runCommand(
    {DATA_DIR: folder, PORT: '0'},
    'start',
  );
  assert.equal(status, 1);
  assert.match(stderr, /^The database was last used by a newer release/);
  assert.ok(readFileSync(file).equals(bytes));
});

test("a newer release's Bible file is refused", async (t) => {
  const {file} = await copyOf(t, RELEASES[0], 'web.db');
  inDatabase(file, (database) =>
    database.pragma(`user_version = ${BIBLE_FORMAT_VERSION + 1}`),
  );
  assert.throws(() => openBibleFile(file), /built by a newer release/);
});
