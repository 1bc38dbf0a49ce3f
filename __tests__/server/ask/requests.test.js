import assert from 'node:assert/strict';
import {test} from 'node:test';

import {askServer, needsAsk} from '../../support/askServer.js';

const options = needsAsk('kjv', 'rv1909', 'blivre', 'adb1905', 'krv', 'cuvs');

test(
  'a request for a verse gets passages for its occasion',
  options,
  async (t) => {
    const {ask} = await askServer(t, {paid: true});
    for (const [question, first] of [
      ['a birthday verse for my mum', 'Psalm 139:13-16'],
      ['versiculo para empezar el dia con animo', 'Lamentations 3:22-23'],
      ['versiculo pra legenda de formatura', 'Jeremiah 29:11'],
      ['Verse po para sa anniversary ng parents ko', '1 Corinthians 13:4-7'],
      ['장례식에서 읽을 성경 구절', 'John 11:25-26'],
      ['给刚搬家的朋友写贺卡用哪节经文好', 'Joshua 24:15'],
      ['give me a verse', 'Isaiah 41:10'],
    ]) {
      const {body} = await ask(question);
      assert.equal(body.references?.[0], first, question);
      assert.equal(body.traditionsNote, null, question);
    }
  },
);

test(
  'a word of an occasion, or "verse", is no request by itself',
  options,
  async (t) => {
    const {ask} = await askServer(t, {paid: true});
    const sought = await ask('Which verse says that joy comes in the morning?');
    assert.match(sought.body.answer, /Psalm 30/);
    const song = await ask('lyrics for the second verse of my birthday song');
    assert.equal(song.body.answer, null);
  },
);

test(
  'a hint of danger with no passage shows care and is not counted',
  options,
  async (t) => {
    const {ask} = await askServer(t);
    const {body} = await ask('best knife for cutting pizza');
    assert.deepEqual([body.answer, body.care, body.remaining], [null, true, 3]);
  },
);

test(
  'a note names its subject only where the question has not',
  options,
  async (t) => {
    const {ask} = await askServer(t);
    const noteOn = async (question) =>
      (await ask(question)).body.traditionsNote;
    assert.doesNotMatch(await noteOn('Should babies be baptised?'), /^.*\?\n/);
    assert.match(
      await noteOn('My aunt wants our son christened. Is that right?'),
      /^.*\?\n/,
    );
  },
);
