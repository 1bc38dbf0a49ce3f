import assert from 'node:assert/strict';
import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {test} from 'node:test';

import {sql} from 'kysely';

import {
  createInstallation,
  serverFor,
  startTestServer,
} from '../support/testServer.js';

/** A loopback relay to the test database, which can be cut and mended. */
async function relayTo(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = {host: url.hostname, port: url.port || 5432};
  const sockets = [];
  const relay = createServer((near) => {
    const far = connect(target);
    for (const socket of [near, far]) {
      sockets.push(socket.on('error', () => socket.destroy()));
    }
    near.pipe(far).pipe(near);
  });
  const listen = (port) => once(relay.listen(port, '127.0.0.1'), 'listening');
  await listen(0);
  url.host = `127.0.0.1:${relay.address().port}`;
  return {
    url: url.href,
    mend: () => listen(url.port),
    cut() {
      relay.close();
      sockets.forEach((socket) => socket.destroy());
    },
  };
}

// SQLite serves one server, and has no connection to lose.
if (process.env.TEST_DATABASE_URL) {
  test('servers that start together migrate once and share sessions', async (t) => {
    const sharing = await createInstallation();
    const servers = await Promise.all(
      Array.from({length: 3}, () => serverFor(t, {sharing})),
    );
    t.after(sharing.remove);
    const reader = await servers[0].signUp();
    const elsewhere = servers[1].withToken(reader.token);
    assert.equal((await elsewhere.post('/auth/sign-out')).status, 204);
    assert.equal((await reader.get('/account')).status, 401);
  });

  test('PostgreSQL goes away and comes back', async (t) => {
    const owner = await serverFor(t);
    const relay = await relayTo(owner.env.DATABASE_URL);
    const server = await startTestServer({
      sharing: owner,
      env: {DATABASE_URL: relay.url},
      prepare: (app) =>
        app.post('/interrupted', () =>
          app.db.transaction().execute(async (trx) => {
            await trx.deleteFrom('users').execute();
            relay.cut();
            await sql`select 1`.execute(trx);
          }),
        ),
    });
    t.after(() => server.close().then(relay.cut));
    const reader = await server.signUp();

    for (const {status, body} of [
      await reader.post('/interrupted'),
      await reader.get('/account'),
    ]) {
      assert.deepEqual([status, body.code], [503, 'database_unavailable']);
    }
    assert.equal((await server.get('/translations')).status, 200);
    await relay.mend();
    assert.equal((await reader.get('/account')).body.id, reader.id);
  });

  test('a query that hangs leaves no open transaction for other requests', async (t) => {
    const owner = await serverFor(t);
    const server = await startTestServer({
      sharing: owner,
      env: {DATABASE_URL: `${owner.env.DATABASE_URL}?query_timeout=1000`},
      prepare: (app) =>
        app.post('/hanging', () =>
          app.db.transaction().execute(async (trx) => {
            await trx.updateTable('users').set({email: 'undone'}).execute();
            await sql`select pg_sleep(2.3)`.execute(trx);
          }),
        ),
    });
    t.after(() => server.close());
    const reader = await server.signUp();
    const {status, body} = await reader.post('/hanging');
    assert.deepEqual([status, body.code], [503, 'database_unavailable']);
    assert.equal((await reader.get('/account')).body.email, reader.email);
  });
}
