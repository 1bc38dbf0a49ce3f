import assert from 'node:assert/strict';
import {test} from 'node:test';
import {needsContent} from '../support/builtContent.js';
import {serverFor} from '../support/testServer.js';

const built = needsContent(
  'study/commentary.db',
  'study/words.db',
  'study/quiz-rv1909.db',
);

test('study is for subscribers, and for chapters that exist', async (t) => {
  const server = await serverFor(t);
  const [free, paid] = [
    await server.signUp(),
    await server.signUp({paid: true}),
  ];
  assert.equal((await server.get('/study/43/3')).status, 401);
  assert.equal((await free.get('/study/43/3')).status, 402);
  assert.equal((await paid.get('/study/43/22')).status, 404);
  assert.equal((await paid.get('/study/43/3?translationId=none')).status, 400);
});

test(
  'serves commentary, words and a quiz in the translation’s language',
  built,
  async (t) => {
    const reader = await (await serverFor(t)).signUp({paid: true});
    const {body} = await reader.get('/study/43/3?translationId=rv1909');
    assert.match(body.commentary, /^Nicodemus was afraid/);
    const word = body.words.find(
      ({verseRef, position}) => verseRef === 'John 3:16' && position === 3,
    );
    assert.deepEqual(
      [word.transliteration, word.gloss, word.grammar],
      [
        'ēgapēsen',
        'loved',
        'verb, aorist active indicative, 3rd person singular',
      ],
    );
    body.quiz.forEach(({q}) => assert.match(q, /^¿.* Juan 3/));
  },
);
