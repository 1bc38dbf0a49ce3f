import assert from 'node:assert/strict';
import {test} from 'node:test';

import {createChurch} from '../../server/church/churches.js';
import {PASSWORD, serverFor, startTestServer} from '../support/testServer.js';

const now = '2026-06-01T12:00Z';

async function addChurch(server, plan) {
  const admin = await server.signUp();
  const church = await createChurch(server.app.db, {
    name: 'Grace Chapel',
    seatLimit: 5,
    activeUntil: '2026-12-31',
    adminId: admin.id,
    ...plan,
  });
  const view = async () => (await admin.get('/church')).body.administered[0];
  return {...church, admin, view};
}

const join = (reader, code) => reader.post('/church/join', {code});

test('a code works however it is typed, and takes one seat', async (t) => {
  const server = await serverFor(t, {now});
  const {view} = await addChurch(server, {code: 'ABCD2345', seatLimit: 1});
  const reader = await server.signUp();
  for (const typed of [
    'abcd-2345',
    ' ABCD 2345\n',
    'ａｂｃｄ–2345',
    '“ABCD.2345”.',
  ]) {
    assert.deepEqual((await join(reader, typed)).body, {
      source: 'church',
      expiresAt: '2026-12-31T23:59:59.999Z',
    });
  }
  assert.equal((await view()).memberCount, 1);
  assert.deepEqual((await reader.get('/church')).body, {
    membership: {name: 'Grace Chapel', activeUntil: '2026-12-31'},
    administered: [],
  });
});

test('unknown, full and lapsed each have their refusal', async (t) => {
  const server = await serverFor(t, {now});
  const {code} = await addChurch(server, {seatLimit: 1});
  const [member, late] = [await server.signUp(), await server.signUp()];
  await join(member, code);
  for (const unknown of ['OOOO0000', 'short', '', 'ABCD\0EFG']) {
    assert.equal((await join(late, unknown)).body.code, 'unknown_code');
  }
  assert.deepEqual((await join(late, code)).body, {
    code: 'church_full',
    message: 'This church has no free places',
  });
  server.setTime('2027-01-01T00:00Z');
  assert.equal((await join(late, code)).body.code, 'church_lapsed');
  assert.equal((await member.get('/entitlement')).body.source, 'none');
});

test('leaving, moving and deleting the account each free the seat', async (t) => {
  const server = await serverFor(t, {now});
  const {code, view} = await addChurch(server, {seatLimit: 1});
  const other = await addChurch(server);
  for (const goAway of [
    (reader) => reader.post('/church/leave'),
    (reader) => join(reader, other.code),
    (reader) => reader.delete('/account', {password: PASSWORD}),
  ]) {
    const reader = await server.signUp();
    assert.equal((await join(reader, code)).status, 200);
    await goAway(reader);
    assert.equal((await view()).memberCount, 0);
  }
});

test('50 people racing for 5 seats get exactly 5', async (t) => {
  const server = await serverFor(t, {now});
  const {code, view} = await addChurch(server);
  // Two servers share only PostgreSQL.
  const second =
    server.env.DATABASE_URL && (await startTestServer({now, sharing: server}));
  const readers = await Promise.all(
    Array.from({length: 50}, () => server.signUp()),
  );
  const replies = await Promise.all(
    readers.map(({token}, n) =>
      join(((n % 2 && second) || server).withToken(token), code),
    ),
  );
  await second?.close();

  const outcomes = replies.map(({body}) => body.source ?? body.code).sort();
  assert.deepEqual(outcomes, [
    ...Array(5).fill('church'),
    ...Array(45).fill('church_full'),
  ]);
  assert.equal((await view()).memberCount, 5);
});

test('the later of the personal and the church expiry holds', async (t) => {
  const server = await serverFor(t, {now, env: {BILLING: 'local'}});
  const {code} = await addChurch(server);
  const reader = await server.signUp();
  const buy = (productId) => reader.post('/billing/purchase', {productId});
  await join(reader, code);
  assert.equal((await buy('monthly')).body.source, 'church');
  assert.equal((await buy('yearly')).body.source, 'personal');
  assert.equal((await reader.post('/church/leave')).body.source, 'personal');
});

test('only its administrator can replace a code, and members stay', async (t) => {
  const server = await serverFor(t, {now});
  const {id, code, admin} = await addChurch(server);
  const [member, late] = [await server.signUp(), await server.signUp()];
  await join(member, code);
  for (const outsider of [member, (await addChurch(server)).admin]) {
    assert.equal((await outsider.post(`/church/${id}/code`)).status, 403);
  }

  const {code: newCode, ...seen} = (await admin.post(`/church/${id}/code`))
    .body;
  assert.deepEqual(seen, {
    id,
    name: 'Grace Chapel',
    activeUntil: '2026-12-31',
    memberCount: 1,
    seatLimit: 5,
  });
  assert.equal((await join(late, code)).body.code, 'unknown_code');
  assert.equal((await join(late, newCode)).status, 200);
});

test('guessing codes is limited for the guesser alone', async (t) => {
  const server = await serverFor(t, {now});
  const {code} = await addChurch(server);
  const guesser = await server.signUp();
  for (let guess = 0; guess < 10; guess++) {
    assert.equal((await join(guesser, `OOOOOOO${guess}`)).status, 404);
  }
  assert.equal((await join(guesser, code)).body.code, 'too_many_attempts');
  assert.equal((await join(await server.signUp(), code)).status, 200);
});

test('the operator creates, renews and hands over a church', async (t) => {
  const server = await serverFor(t, {now});
  const admin = await server.signUp({email: 'office@example.org'});
  const reader = await server.signUp();
  const create = (until, email) =>
    server.run(
      ...['church', 'create', '--name', 'Grace Chapel', '--seats', '2'],
      ...['--until', until, '--admin', email],
    );
  const [noAccount, noDate, created] = await Promise.all([
    create('2026-05-31', 'nobody@example.org'),
    create('2026-02-30', admin.email),
    create('2026-05-31', 'Office@Example.org'),
  ]);
  assert.match(noAccount.stderr, /^No account has the address/);
  assert.match(noDate.stderr, /real date/);
  assert.deepEqual([noAccount.status, noDate.status], [1, 1]);

  const [, code] = /\n([2-9A-HJKMNP-Z]{8})\n$/.exec(created.stdout);
  assert.match(created.stderr, /2026-05-31 has passed/);
  assert.equal((await join(reader, code)).body.code, 'church_lapsed');
  await server.run('church', 'renew', code, '--until', ' 2027-05-31 ');
  assert.equal((await join(reader, code)).status, 200);

  const [list] = await Promise.all([
    server.run('church', 'list'),
    server.run('church', 'admin', code, reader.email),
    server.run('church', 'admin', code, admin.email, '--remove'),
  ]);
  assert.match(list.stdout, /^Grace Chapel: 1 of 2 seats taken, until 2027-05/);
  assert.equal((await reader.get('/church')).body.administered[0].code, code);
  assert.deepEqual((await admin.get('/church')).body.administered, []);
});
