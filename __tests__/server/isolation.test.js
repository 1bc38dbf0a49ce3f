import assert from 'node:assert/strict';
import {test} from 'node:test';

import {createChurch} from '../../server/church/churches.js';
import {entryOf, markOf} from '../support/syncDevice.js';
import {PASSWORD, serverFor} from '../support/testServer.js';

const SECRET = 'zebulunite';
const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

/** One body with the fields of every route, aimed at the record `id`. */
const bodyNaming = (id, owner, stranger) => ({
  id,
  userId: owner.id,
  journal: [entryOf({id, userId: owner.id, updatedAt: '2099-01-01T00:00:00Z'})],
  marks: [markOf({id, userId: owner.id, deleted: true})],
  email: stranger.email,
  password: PASSWORD,
  currentPassword: PASSWORD,
  newPassword: `${PASSWORD} again`,
  code: 'ABCD2345',
  productId: 'weekly',
  question: 'Who is the good shepherd?',
  kind: 'answer',
  feeling: 'tired',
  note: 'Amen',
});

async function fillAccount(server) {
  const owner = await server.signUp({
    email: `${SECRET}@example.org`,
    paid: true,
  });
  await owner.post('/sync', {
    journal: [entryOf({body: SECRET})],
    marks: [markOf({kind: 'note', noteText: SECRET})],
  });
  await owner.post('/ask', {question: `How do I forgive ${SECRET}?`});
  await owner.post('/prayers/create', {feeling: 'tired', note: SECRET});
  await createChurch(server.app.db, {
    adminId: owner.id,
    name: SECRET,
    seatLimit: 5,
    activeUntil: '2999-01-01',
  });
  return owner;
}

test("no route gives or changes another user's data", async (t) => {
  const routes = [];
  const server = await serverFor(t, {
    now: '2026-03-28T12:00:00Z',
    env: {BILLING: 'local'},
    onRoute: (route) => route.method !== 'HEAD' && routes.push(route),
  });
  const owner = await fillAccount(server);
  const snapshot = async () =>
    JSON.stringify([
      (await owner.get('/account/export')).body,
      (await owner.get('/church')).body,
    ]);
  const before = await snapshot();
  const ids = new Set(before.match(UUID));
  assert.ok(ids.size >= 4 && routes.some(({url}) => url === '/sync'));

  for (const {method, schema, url} of routes) {
    for (const id of ids) {
      const stranger = await server.signUp({paid: true});
      const body = schema?.body && bodyNaming(id, owner, stranger);
      assert.ok(
        !body || schema.body.safeParse(body).success,
        `Add the fields of ${method} ${url} to bodyNaming.`,
      );
      const query = new URLSearchParams({id, before: id, userId: owner.id});
      const path = `${url.replace(/:\w+|\*/g, id)}?${query}`;
      const reply = await stranger.send([method].flat()[0], path, body);
      assert.ok(
        !JSON.stringify(reply.body).includes(SECRET),
        `${method} ${url}`,
      );
      assert.notEqual(reply.status, 500, `${method} ${url}`);
    }
    assert.equal(await snapshot(), before, `${method} ${url}`);
  }
});
