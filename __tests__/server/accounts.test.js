import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {test} from 'node:test';

import {sql} from 'kysely';

import {signUpSchema} from '../../logic/api/accounts.js';
import {fieldErrors} from '../../logic/api/common.js';
import {createPasswords} from '../../server/accounts/passwords.js';
import {PASSWORD, serverFor} from '../support/testServer.js';

const NEW_PASSWORD = 'a lamp unto my feet';

const signIn = (server, email, password = PASSWORD) =>
  server.post('/auth/sign-in', {email, password});

async function dumpTables(db) {
  const tables = await db.introspection.getTables();
  const rows = tables.map(({name}) =>
    db.selectFrom(name).selectAll().execute(),
  );
  return JSON.stringify(await Promise.all(rows));
}

test('an address is trimmed and case-blind, and has one account', async (t) => {
  const server = await serverFor(t);
  const ruth = await server.signUp({email: ' Ruth@Example.org '});
  const {body} = await signIn(server, 'ＲＵＴＨ@example.ORG\n');
  assert.deepEqual(body.user, {id: ruth.id, email: 'ruth@example.org'});

  const again = {email: 'RUTH@example.org', password: NEW_PASSWORD};
  const refusal = await server.post('/auth/sign-up', again);
  assert.deepEqual([refusal.status, refusal.body.code], [409, 'email_taken']);
});

test('the form and the server name the same fault', async (t) => {
  const server = await serverFor(t);
  for (const [field, value, code] of [
    ['email', 'ruth', 'invalid_email'],
    ['email', 'a@example.org,b@example.org', 'invalid_email'],
    ['email', 'a@example.org\r\nBcc: b@example.org', 'invalid_email'],
    ['email', 'a\0@example.org', 'invalid_email'],
    ['password', 'seven77', 'password_too_short'],
    ['password', '🙏🕊🌿🍞🍷🐑⛪', 'password_too_short'],
    ['password', 'x'.repeat(129), 'password_too_long'],
  ]) {
    const form = {email: 'a@example.org', password: PASSWORD, [field]: value};
    assert.deepEqual(fieldErrors(signUpSchema, form), {[field]: code});
    const {status, body} = await server.post('/auth/sign-up', form);
    assert.deepEqual([status, body.code, body.field], [400, code, field]);
  }
});

test('the commonest passwords are refused in any case', async (t) => {
  const server = await serverFor(t);
  for (const password of ['password', 'PassWord1', '12345678', 'zzzzzzzzz']) {
    const form = {email: 'a@example.org', password};
    const {body} = await server.post('/auth/sign-up', form);
    assert.equal(body.code, 'password_too_common', password);
  }
});

test('a password matches however its accents are composed', async (t) => {
  const server = await serverFor(t);
  const password = 'corazón 목자 limpio';
  await server.post('/auth/sign-up', {email: 'a@example.org', password});
  const reply = await signIn(
    server,
    'a@example.org',
    password.normalize('NFD'),
  );
  assert.equal(reply.status, 200);
});

test('a wrong password and an unknown address look alike', async (t) => {
  const server = await serverFor(t);
  const {email} = await server.signUp();
  const wrong = await signIn(server, email, NEW_PASSWORD);
  assert.deepEqual([wrong.status, wrong.body.code], [401, 'wrong_credentials']);
  assert.deepEqual((await signIn(server, 'no@example.org')).body, wrong.body);
});

test('real hashes use scrypt at N = 2^17', async () => {
  const stored = await createPasswords().hash(PASSWORD);
  assert.match(stored, /^scrypt\$131072\$/);
});

test('neither a token nor a password is stored', async (t) => {
  const server = await serverFor(t);
  const {token, email} = await server.signUp();
  const stored = await dumpTables(server.app.db);
  assert.ok(stored.includes(email));
  assert.ok(!stored.includes(token) && !stored.includes(PASSWORD));
});

test('signing out ends only that session', async (t) => {
  const server = await serverFor(t);
  const phone = await server.signUp();
  const {token} = (await signIn(server, phone.email)).body;
  assert.equal((await phone.post('/auth/sign-out')).status, 204);
  assert.equal((await phone.get('/account')).status, 401);
  assert.equal((await server.withToken(token).get('/account')).status, 200);
});

test('a session lasts while it is used, and ends after an idle year', async (t) => {
  const server = await serverFor(t, {now: '2026-01-01'});
  const reader = await server.signUp();
  for (const [time, status] of [
    ['2026-12-01', 200],
    ['2027-11-01', 200],
    ['2028-11-02', 401],
  ]) {
    server.setTime(time);
    assert.equal((await reader.get('/account')).status, status, time);
  }
});

test('guesses sent all at once are limited, and others can sign in', async (t) => {
  const server = await serverFor(t);
  const [target, other] = [await server.signUp(), await server.signUp()];
  const guesses = await Promise.all(
    Array.from({length: 25}, (_, n) => signIn(server, target.email, `no ${n}`)),
  );
  assert.equal(guesses.filter(({status}) => status === 401).length, 10);
  const locked = await signIn(server, target.email);
  assert.equal(locked.body.code, 'too_many_attempts');
  assert.ok(locked.headers['retry-after'] > 0);

  const elsewhere = await server.app.inject({
    method: 'POST',
    url: '/auth/sign-in',
    remoteAddress: '192.0.2.7',
    payload: {email: target.email, password: PASSWORD},
  });
  assert.equal(elsewhere.statusCode, 200);
  assert.equal((await signIn(server, other.email)).status, 200);
});

test('changing the password ends the other sessions', async (t) => {
  const server = await serverFor(t);
  const phone = await server.signUp();
  const {token} = (await signIn(server, phone.email)).body;
  const change = (currentPassword) =>
    phone.post('/account/password', {
      currentPassword,
      newPassword: NEW_PASSWORD,
    });

  const wrong = await change('not this one');
  assert.deepEqual([wrong.status, wrong.body.code], [403, 'wrong_password']);
  assert.equal((await change(PASSWORD)).status, 204);
  assert.equal((await phone.get('/account')).status, 200);
  assert.equal((await server.withToken(token).get('/account')).status, 401);
  assert.equal((await signIn(server, phone.email)).status, 401);
  assert.equal((await signIn(server, phone.email, NEW_PASSWORD)).status, 200);
});

test("the export holds the user's data and no secret", async (t) => {
  const server = await serverFor(t);
  const other = await server.signUp();
  const reader = await server.signUp({paid: true});
  const {body} = await reader.get('/account/export');
  assert.equal(body.account.email, reader.email);
  assert.ok(body.subscription.expiresAt);
  assert.doesNotMatch(JSON.stringify(body), RegExp(`scrypt|${other.id}`));
});

test('deleting the account leaves no trace of it', async (t) => {
  const server = await serverFor(t);
  const {db, dailyCounts} = server.app;
  const other = await server.signUp();
  const reader = await server.signUp({paid: true});
  await dailyCounts.reserve({counter: 'ask', limit: 3, userId: reader.id});
  const remove = (password) => reader.delete('/account', {password});

  assert.equal((await remove('not this one')).status, 403);
  assert.equal((await remove(PASSWORD)).status, 204);
  assert.equal((await reader.get('/account')).status, 401);
  assert.equal((await other.get('/account')).status, 200);
  assert.ok(!(await dumpTables(db)).includes(reader.id));
  // Another process reads the files: closing them here would drop our locks.
  const search = spawnSync('grep', ['-rl', reader.email, server.env.DATA_DIR]);
  assert.equal(search.status, 1);
});

test('every table with a userId is emptied with its user', async (t) => {
  const {app, env} = await serverFor(t);
  const cascades = env.DATABASE_URL
    ? sql`select relname as name from pg_constraint
          join pg_class on pg_class.oid = conrelid
          where confrelid = 'users'::regclass and confdeltype = 'c'`
    : sql`select tables.name from sqlite_schema as tables,
          pragma_foreign_key_list(tables.name) as keys
          where keys."table" = 'users' and keys.on_delete = 'CASCADE'`;
  const {rows} = await cascades.execute(app.db);
  const owned = (await app.db.introspection.getTables()).filter(({columns}) =>
    columns.some(({name}) => name === 'userId'),
  );
  const names = (tables) => tables.map(({name}) => name).sort();
  assert.deepEqual(names(rows), names(owned));
});
