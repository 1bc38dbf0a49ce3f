import assert from 'node:assert/strict';
import {test} from 'node:test';

import {serverFor} from '../support/testServer.js';

test('three plans are open to guests, and the rest to the paid tier only', async (t) => {
  const server = await serverFor(t);
  const clients = [
    server,
    await server.signUp(),
    await server.signUp({paid: true}),
  ];
  const {body: plans} = await server.get('/plans');
  assert.equal(plans.filter(({freeTier}) => freeTier).length, 3);
  for (const {days, freeTier, id} of plans) {
    assert.equal(days, undefined);
    const replies = await Promise.all(
      clients.map((client) => client.get(`/plans/${id}`)),
    );
    assert.deepEqual(
      replies.map(({status}) => status),
      freeTier ? [200, 200, 200] : [402, 402, 200],
    );
    assert.equal(replies[2].body.days.length, 7);
  }
});

test('a plan comes in the language asked for, and an unknown one is refused', async (t) => {
  const server = await serverFor(t);
  const titleIn = async (language) =>
    (await server.get(`/plans/work?language=${language}`)).body.title;
  assert.match(await titleIn('ko'), /\p{sc=Hangul}/u);
  assert.equal(await titleIn('pt-BR'), await titleIn('pt'));
  assert.notEqual(await titleIn('zh-TW'), await titleIn('zh'));
  assert.equal((await server.get('/plans/constructor')).status, 404);
  assert.equal(
    (await server.get('/plans?language=xx')).body.code,
    'unknown_language',
  );
});
