import assert from 'node:assert/strict';
import {test} from 'node:test';

import {askServer, needsAsk, SHEPHERD} from '../support/askServer.js';
import {PASSWORD, startTestServer} from '../support/testServer.js';

/** Runs `work` with a second server on the first one's database. */
async function withSecond(first, work) {
  const second = await startTestServer({sharing: first});
  await work(second).finally(() => second.close());
}

/** Asks ten questions at once, through each server in turn. */
const askTen = (clients) =>
  Promise.all(
    Array.from({length: 10}, (_, turn) =>
      clients[turn % clients.length].post('/ask', {question: SHEPHERD}),
    ),
  );

const count = (replies, isWanted) =>
  replies.filter(({body}) => isWanted(body)).length;

test('three free questions are three in all', needsAsk(), async (t) => {
  const {server, reader, model} = await askServer(t, {withModel: true});
  await withSecond(server, async (second) => {
    const replies = await askTen([reader, second.withToken(reader.token)]);
    assert.equal(
      count(replies, ({code}) => code === 'daily_limit'),
      7,
    );
    assert.equal(model.requests.length, 3);
  });
});

test("the model's caps hold across servers", needsAsk(), async (t) => {
  const env = {AI_CALLS_PER_ACCOUNT: '4', AI_CALLS_PER_SERVER: '6'};
  const {server, model} = await askServer(t, {withModel: true, env});
  await withSecond(server, async (second) => {
    for (const callsSoFar of [4, 6]) {
      const reader = await server.signUp({paid: true});
      await askTen([reader, second.withToken(reader.token)]);
      assert.equal(model.requests.length, callsSoFar);
    }
  });
});

test('a new password ends sessions on the other server at once', async (t) => {
  const {server, reader} = await askServer(t);
  await withSecond(server, async (second) => {
    const credentials = {email: reader.email, password: PASSWORD};
    const {body} = await second.post('/auth/sign-in', credentials);
    const elsewhere = second.withToken(body.token);
    assert.equal((await elsewhere.get('/account')).status, 200);
    await reader.post('/account/password', {
      currentPassword: PASSWORD,
      newPassword: `${PASSWORD}, again`,
    });
    assert.equal((await elsewhere.get('/account')).status, 401);
  });
});
