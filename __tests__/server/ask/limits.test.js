import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';

import {askServer, needsAsk, SHEPHERD} from '../../support/askServer.js';

const options = needsAsk();
const withModel = true;

async function until(isDone) {
  while (!(await isDone())) {
    await sleep(10);
  }
}

test(
  'of ten questions at once with three left, three reach the model',
  options,
  async (t) => {
    const {ask, model} = await askServer(t, {withModel});
    const replies = await Promise.all(
      Array.from({length: 10}, () => ask(SHEPHERD)),
    );
    const refused = replies.filter(({body}) => body.code === 'daily_limit');
    assert.equal(refused.length, 7);
    assert.equal(model.requests.length, 3);
  },
);

test('the count starts again at local midnight', options, async (t) => {
  const {ask, server} = await askServer(t, {now: '2026-03-01T14:30:00Z'});
  const inSeoul = () => ask(SHEPHERD, {}, {'x-time-zone': 'Asia/Seoul'});
  for (const left of [2, 1, 0]) {
    assert.equal((await inSeoul()).body.remaining, left);
  }
  assert.equal((await inSeoul()).status, 429);
  server.setTime('2026-03-01T15:00:00Z');
  assert.equal((await inSeoul()).body.remaining, 2);
});

test('the status gives the count and who answers', options, async (t) => {
  const {server, reader} = await askServer(t, {withModel, paid: true});
  assert.deepEqual((await reader.get('/ask/status')).body, {
    remaining: 30,
    limit: 30,
    source: 'model',
    providerName: 'Stand-in',
  });
  assert.equal((await server.get('/ask/status')).body.limit, 3);
});

test('a retry gets the same answer and is counted once', options, async (t) => {
  const {ask, model, server} = await askServer(t, {withModel});
  const request = {requestId: 'one'};
  const [first, second] = await Promise.all([
    ask(SHEPHERD, request),
    ask(SHEPHERD, request),
  ]);
  assert.deepEqual(second.body, first.body);
  assert.equal(first.body.remaining, 2);
  assert.equal(model.requests.length, 1);

  assert.equal((await ask('Who was Moses?', request)).body.remaining, 1);
  const other = await server.signUp();
  const theirs = await other.post('/ask', {question: SHEPHERD, ...request});
  assert.notEqual(theirs.body.id, first.body.id);

  await ask(SHEPHERD);
  assert.equal((await ask(SHEPHERD, request)).body.id, first.body.id);
});

test(
  'a client that leaves is not charged, and can ask again',
  {...options, timeout: 60_000},
  async (t) => {
    const {ask, model, server, reader, remaining} = await askServer(t, {
      withModel,
    });
    model.setMode('timeout');
    const leaving = new AbortController();
    const asking = fetch(`${await server.listen()}/ask`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${reader.token}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify({question: SHEPHERD, requestId: 'one'}),
      signal: leaving.signal,
    });
    await until(() => model.requests.length === 1);
    assert.equal(await remaining(), 2);
    leaving.abort();
    await assert.rejects(asking);
    model.setMode('answer');
    const {body} = await ask(SHEPHERD, {requestId: 'one'});
    assert.equal(body.remaining, 2);
    assert.equal((await reader.get('/ask/history')).body.answers.length, 1);
  },
);

test(
  "an account's model calls are capped, refunded ones too",
  options,
  async (t) => {
    const env = {AI_CALLS_PER_ACCOUNT: '2'};
    const {ask, model, remaining} = await askServer(t, {withModel, env});
    model.setMode('none');
    await ask(SHEPHERD);
    await ask(SHEPHERD);
    assert.equal((await ask(SHEPHERD)).body.code, 'model_limit');
    assert.equal(model.requests.length, 2);
    assert.equal(await remaining(), 3);
  },
);

test(
  "past the server's cap, the library answers and says so",
  options,
  async (t) => {
    const env = {AI_CALLS_PER_SERVER: '1'};
    const {ask, model, server} = await askServer(t, {withModel, env});
    assert.equal((await ask(SHEPHERD)).body.source, 'model');
    const other = await server.signUp();
    assert.equal(
      (await other.post('/ask', {question: SHEPHERD})).body.source,
      'library',
    );
    assert.equal(model.requests.length, 1);
  },
);
