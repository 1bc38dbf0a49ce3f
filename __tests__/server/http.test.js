import assert from 'node:assert/strict';
import {once} from 'node:events';
import {connect} from 'node:net';
import {test} from 'node:test';

import {languageQuerySchema} from '../../logic/api/common.js';
import {accessOf} from '../../server/http/access.js';
import {loadSettings} from '../../server/settings.js';
import {PASSWORD, serverFor} from '../support/testServer.js';

const JSON_TYPE = {'content-type': 'application/json'};

test('every route that is not marked open refuses a guest', async (t) => {
  const routes = [];
  const server = await serverFor(t, {onRoute: (route) => routes.push(route)});
  const guarded = routes.filter(
    (route) => !['public', 'optional'].includes(accessOf(route)),
  );
  assert.ok(guarded.some(({url}) => url === '/entitlement'));
  for (const {method, url} of guarded) {
    for (const caller of [server, server.withToken('made-up')]) {
      const {status} = await caller.send(method, url.replace(/:\w+/g, '1'));
      assert.equal(status, 401, `${method} ${url}`);
    }
  }
});

test('an optional session lets guests in, but not a dead token', async (t) => {
  const server = await serverFor(t, {
    prepare: (app) =>
      app.get('/who', {config: {access: 'optional'}}, async (request) => ({
        id: request.user?.id,
        paid: await request.isPaid(),
      })),
  });
  const reader = await server.signUp({paid: true});
  assert.deepEqual((await server.get('/who')).body, {paid: false});
  const {body, headers} = await reader.get('/who');
  assert.deepEqual(body, {id: reader.id, paid: true});
  assert.equal(headers['cache-control'], 'no-store');
  assert.equal((await server.withToken('dead').get('/who')).status, 401);
});

test('a bad body gets a code that names its fault', async (t) => {
  const server = await serverFor(t);
  const nested = (depth) => '['.repeat(depth) + ']'.repeat(depth);
  for (const [body, status, code, headers = JSON_TYPE] of [
    [JSON.stringify('x'.repeat(70_000)), 413, 'body_too_large'],
    [nested(17), 400, 'body_too_deep'],
    [nested(30_000), 400, 'body_too_deep'],
    [nested(16), 400, 'invalid_request'],
    ['{"email":', 400, 'invalid_request'],
    ['{"__proto__": {"admin": true}}', 400, 'invalid_request'],
    ['', 400, 'invalid_request'],
    ['email=a', 415, 'not_json', {'content-type': 'text/plain'}],
  ]) {
    const reply = await server.post('/auth/sign-in', body, headers);
    assert.deepEqual([reply.status, reply.body.code], [status, code]);
    assert.ok(reply.body.message);
  }
});

test('a large body of tiny values is refused before it is parsed', async (t) => {
  const reader = await (await serverFor(t)).signUp();
  const unclosed = `{"journal": [${'{},'.repeat(150_000)}`;
  const {status, body} = await reader.post('/sync', unclosed, JSON_TYPE);
  assert.deepEqual([status, body.code], [413, 'body_too_large']);
});

test('what Node itself refuses also gets a code and a message', async (t) => {
  const {port} = new URL(await (await serverFor(t)).listen());
  for (const [query, reply] of [
    ['牧者', /400 [^]*"code":"invalid_request","message":"Percent-encode/],
    ['a'.repeat(17_000), /431 [^]*"code":"headers_too_large"/],
  ]) {
    const socket = connect(port, '127.0.0.1');
    socket.write(`GET /bibles/cuvs/search?q=${query} HTTP/1.1\r\n\r\n`);
    assert.match(String(await once(socket, 'data')), reply);
    socket.destroy();
  }
});

test('brackets inside a string are not nesting', async (t) => {
  const server = await serverFor(t);
  const form = {email: 'a@example.org', password: `\\"${'[{'.repeat(20)}`};
  assert.equal((await server.post('/auth/sign-up', form)).status, 200);
});

test('an empty body may carry any content type', async (t) => {
  const server = await serverFor(t);
  const reader = await server.signUp();
  for (const type of [
    'application/json',
    'application/x-www-form-urlencoded',
  ]) {
    const reply = await reader.post('/church/leave', '', {
      'content-type': type,
    });
    assert.equal(reply.status, 200);
  }
});

test('a language may be a regional tag or an alias', () => {
  const read = (language) => languageQuerySchema.safeParse({language});
  assert.deepEqual(
    [undefined, 'fil', 'zh', 'zh-TW', 'pt-BR'].map(
      (tag) => read(tag).data.language,
    ),
    ['en', 'tl', 'zh-Hans', 'zh-Hant', 'pt'],
  );
  assert.equal(read('xx').error.issues[0].params.code, 'unknown_language');
});

test('forwarded addresses count only from a trusted proxy', async (t) => {
  for (const [TRUST_PROXY, expected] of [
    ['', 'rate_limited'],
    ['127.0.0.1', undefined],
  ]) {
    const env = {TRUST_PROXY, REQUESTS_PER_MINUTE: '2'};
    const server = await serverFor(t, {env});
    const from = (ip) => server.get('/health', {'x-forwarded-for': ip});
    await from('192.0.2.1');
    await from('192.0.2.1');
    assert.equal((await from('192.0.2.1')).status, 429);
    assert.equal((await from('192.0.2.2')).body.code, expected);
  }
});

test('sign-in attempts have their own limit', async (t) => {
  const server = await serverFor(t, {env: {AUTH_ATTEMPTS_PER_MINUTE: '1'}});
  const reader = await server.signUp();
  const form = {email: reader.email, password: PASSWORD};
  const {status, body} = await server.post('/auth/sign-in', form);
  assert.deepEqual([status, body.code], [429, 'too_many_attempts']);
  assert.equal((await reader.get('/account')).status, 200);
});

test('neither logs nor a 500 hold queries, bodies or tokens', async (t) => {
  let log = '';
  const server = await serverFor(t, {
    env: {LOG_LEVEL: 'info'},
    logStream: {write: (line) => (log += line)},
    prepare: (app) =>
      app.post('/fail', ({body}) => {
        throw new Error(`Can't save ${body.text}\n    at ${body.text}`);
      }),
  });
  const reader = await server.signUp();
  const failure = await reader.post('/fail?q=private', {text: 'private'});
  await reader.get('/nowhere/private?q=private');
  await reader.post('/fail', '{"private', JSON_TYPE);

  assert.equal(failure.body.code, 'server_error');
  assert.match(log, /"route":"\/fail".*http\.test\.js/);
  const said = log + JSON.stringify(failure.body);
  for (const secret of ['private', reader.token, reader.email, PASSWORD]) {
    assert.ok(!said.includes(secret), secret);
  }
});

test('wrong settings are all named, without their values', async () => {
  const env = {
    PORT: 'eighty',
    BILLING: 'on',
    TRUST_PROXY: 'true',
    DATABASE_URL: 'mysql://user:secret@db/bible',
  };
  const {message} = await loadSettings(env).catch((error) => error);
  for (const name of Object.keys(env)) {
    assert.match(message, RegExp(`^Setting ${name}: must`, 'm'));
  }
  assert.doesNotMatch(message, /secret/);
  assert.equal((await loadSettings({PORT: ' '})).PORT, 3000);
});
