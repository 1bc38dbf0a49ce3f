import assert from 'node:assert/strict';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';

import {saveAnswer} from '../../../server/ask/answers.js';
import {askServer, needsAsk, SHEPHERD} from '../../support/askServer.js';

const options = needsAsk();

test(
  'answers are listed and exported for their owner alone',
  options,
  async (t) => {
    const {ask, reader, server} = await askServer(t);
    const {body} = await ask(SHEPHERD);
    const {answers} = (await reader.get('/ask/history')).body;
    assert.deepEqual([{...answers[0], remaining: 2}], [body]);
    assert.deepEqual(
      (await reader.get('/account/export')).body.askAnswers,
      answers,
    );

    const other = await server.signUp();
    assert.deepEqual((await other.get('/ask/history')).body.answers, []);
    await other.delete(`/ask/history/${body.id}`);
    assert.equal((await reader.get('/ask/history')).body.answers.length, 1);
  },
);

test(
  'pages hold every answer once, even those of one instant',
  options,
  async (t) => {
    const {ask, reader, server} = await askServer(t);
    const {id, ...content} = (await ask(SHEPHERD)).body;
    for (let count = 0; count < 60; count += 1) {
      const row = {userId: reader.id, requestKey: `${count}`, content};
      await saveAnswer(server.app.db, row, new Date(content.createdAt));
    }
    const first = (await reader.get('/ask/history')).body;
    const second = (await reader.get(`/ask/history?before=${first.next}`)).body;
    const ids = [...first.answers, ...second.answers].map(
      (answer) => answer.id,
    );
    assert.deepEqual(
      [ids.length, new Set(ids).size, second.next],
      [61, 61, null],
    );
    assert.ok(ids.includes(id));
  },
);

test(
  'a deleted question leaves no trace on disk, and stays counted',
  options,
  async (t) => {
    const {ask, reader, server, remaining} = await askServer(t);
    const {body} = await ask('I am worried about my marmalade');
    assert.equal((await reader.delete(`/ask/history/${body.id}`)).status, 204);
    assert.deepEqual((await reader.get('/ask/history')).body.answers, []);
    assert.equal(await remaining(), 2);
    const {DATA_DIR} = server.env;
    for (const file of readdirSync(DATA_DIR).filter((name) =>
      name.includes('.db'),
    )) {
      assert.ok(
        !readFileSync(join(DATA_DIR, file)).includes('marmalade'),
        file,
      );
    }
  },
);

test('the operator sees a report and closes it', options, async (t) => {
  const {ask, reader, server} = await askServer(t);
  const {id} = (await ask(SHEPHERD)).body;
  const report = {kind: 'answer', id, reason: 'Wrong \u001b[2J verse'};
  const other = await server.signUp();
  assert.equal((await other.post('/reports', report)).status, 404);
  assert.equal((await reader.post('/reports', report)).status, 204);
  assert.equal(
    (await reader.post('/reports', {kind: 'answer', id})).status,
    204,
  );

  const {stdout} = await server.run('reports');
  assert.match(
    stdout,
    /Reason: Wrong {2}\[2J verse\n {2}Question: Who is the good/,
  );
  assert.ok(!stdout.includes(reader.email));
  assert.equal((await server.run('reports', 'close', id)).status, 0);
  assert.deepEqual((await reader.get('/account/export')).body.reports, []);
});
