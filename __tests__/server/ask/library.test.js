import assert from 'node:assert/strict';
import {test} from 'node:test';

import {loadLibrary} from '../../../content/ask/library.js';
import {rangesOverlap} from '../../../logic/bible/verseIds.js';
import {fromWire} from '../../../logic/references/wire.js';
import {askServer, needsAsk} from '../../support/askServer.js';

const options = needsAsk(
  'kjv',
  'rv1909',
  'blivre',
  'adb1905',
  'krv',
  'cuvs',
  'cuvt',
);

test(
  'a contested question gets a note in its language that names each side',
  options,
  async (t) => {
    const {ask} = await askServer(t, {paid: true});
    for (const [question, language, ...sides] of [
      ['Should babies be baptised?', 'en', /Catholic/, /Baptist/],
      ['¿Existe el purgatorio?', 'es', /católicos/, /protestantes/i],
      ['Mulher pode ser pastora?', 'pt', /católic/i, /metodist/i],
      ['Totoo ba ang purgatoryo?', 'tl', /Katoliko/, /Protestante/],
      ['구원을 잃을 수 있나요?', 'ko', /장로교/, /가톨릭/],
      ['有煉獄嗎？', 'zh-Hant', /天主教/, /東正教/],
    ]) {
      const {body} = await ask(question);
      assert.equal(body.language, language);
      sides.forEach((side) => assert.match(body.traditionsNote, side));
      assert.ok(body.traditionsParts.some(({reference}) => reference));
    }
  },
);

test(
  'a book outside the 66 stays in the note, unlinked',
  options,
  async (t) => {
    const {ask} = await askServer(t);
    const {traditionsParts} = (await ask('Is there a purgatory?')).body;
    const cited = traditionsParts.find(({text}) => text.includes('Maccabees'));
    assert.equal(cited.reference, undefined);
    assert.match(
      (await ask('What does Tobit 4:15 mean?')).body.answer,
      /not among the 66/,
    );
  },
);

test(
  'a plain question gets passages and no note, and a guide only on its subject',
  options,
  async (t) => {
    const {ask} = await askServer(t, {paid: true});
    for (const [question, wording] of [
      ["Who was Moses' brother?", /^These passages come closest/],
      ['Why was Saul afraid of David?', /^These passages come closest/],
      ["I can't stop worrying", /^You can bring every worry/],
    ]) {
      const {body} = await ask(question);
      assert.match(body.answer, wording);
      assert.equal(body.traditionsNote, null);
      assert.equal(body.source, 'library');
      assert.ok(body.passages.length >= 3);
      assert.deepEqual(
        body.references,
        body.passages.map(({reference}) => reference),
      );
      assert.equal(
        body.answer,
        body.answerParts.map(({text}) => text).join(''),
      );
    }
  },
);

test(
  'a simple fact or a famous name leads with its passage',
  options,
  async (t) => {
    const {ask} = await askServer(t, {paid: true});
    for (const [question, words] of [
      ["Who was Moses' brother?", /your brother/],
      ['Sino ang pumatay kay Goliath?', /David/],
      ['¿Dónde murió Moisés?', /Moab|Nebo/],
      ['O que são as bem-aventuranças?', /de espírito/],
      ['팔복이 무엇인가요?', /가난한 자/],
      ['摩西的姐姐是谁？', /米利暗/],
      ['大卫为什么被称为合神心意的人？', /合他心意的人/],
      ['Where is the golden rule?', /do to others/],
    ]) {
      const {body} = await ask(question);
      assert.match(body.passages[0].text, words, question);
    }
  },
);

test(
  "someone in pain gets comfort, and not a relative's duties",
  options,
  async (t) => {
    const {ask} = await askServer(t, {paid: true});
    for (const question of [
      'My husband left me',
      'Mi mamá murió',
      '남편이 암에 걸렸어요',
    ]) {
      const {references} = (await ask(question)).body;
      assert.match(references.join(), /Psalm/, question);
      assert.doesNotMatch(
        references.join(),
        /Ephesians 5|1 Peter 3|Exodus 20/,
        question,
      );
    }
  },
);

test('beside a guide, the prose names no stray find', options, async (t) => {
  const {ask} = await askServer(t);
  const {body} = await ask('¿Qué dice la Biblia sobre el dinero?');
  const {ranges} = loadLibrary().guides.find(({id}) => id === 'money');
  const links = body.answerParts.filter(({reference}) => reference);
  assert.ok(links.length > 3);
  for (const {reference} of links) {
    const isOwn = ranges.some((own) => rangesOverlap(own, fromWire(reference)));
    assert.ok(isOwn, reference);
  }
});

test('a book is introduced from its own pages', options, async (t) => {
  const {ask} = await askServer(t);
  const {body} = await ask('羅馬書在講什麼？');
  assert.match(body.answer, /^羅馬書是保羅/);
  assert.ok(body.references.every((one) => one.startsWith('Romans ')));
  assert.equal(body.traditionsNote, null);
});

test(
  'a trouble with no guide gets comfort that says so',
  options,
  async (t) => {
    const {ask} = await askServer(t);
    const {body} = await ask(
      'I feel awkward around my stepbrother and his fiancee',
    );
    assert.match(body.answer, /^We have no guide to exactly this/);
    assert.equal(body.references[0], '1 Peter 5:7');
  },
);

test('a Bible name does not make an errand a question', options, async (t) => {
  const {ask} = await askServer(t);
  for (const question of ['Who is David Beckham?', 'Cheap hotels in Egypt']) {
    assert.equal((await ask(question)).body.answer, null, question);
  }
});

test('a passage that the question names comes first', options, async (t) => {
  const {ask} = await askServer(t, {paid: true});
  for (const [question, reference, shown] of [
    ['What does Romans 8:28 mean?', 'Romans 8:28', 'Romans 8:28'],
    ['请解释约翰福音3:16的意思', 'John 3:16', '约翰福音 3:16'],
    ['시편 23편은 무슨 뜻인가요?', 'Psalm 23', '시편 23편'],
    ['O que significa Jó 1:21?', 'Job 1:21', 'Jó 1:21'],
    ['jn 3.16', 'John 3:16', 'John 3:16'],
    ['Explain Psalm 119', 'Psalm 119:1-40', 'Psalm 119:1-40'],
    ['¿Qué significa Jonás 1:17?', 'Jonah 1:17', 'Jonás 2:1'],
  ]) {
    const {body} = await ask(question);
    assert.equal(body.references[0], reference);
    assert.deepEqual(body.answerParts[1], {text: shown, reference});
  }
});

test(
  "the reader's translation is quoted when it is in the question's language",
  options,
  async (t) => {
    const {ask} = await askServer(t);
    const own = await ask('What does Psalm 23:1 mean?', {
      translationId: 'kjv',
      language: 'ko',
    });
    assert.equal(own.body.translationId, 'kjv');
    assert.match(own.body.passages[0].text, /is my shepherd; I shall not want/);
    const other = await ask('¿Cómo puedo perdonar?', {translationId: 'kjv'});
    assert.deepEqual(
      [other.body.language, other.body.translationId],
      ['es', 'rv1909'],
    );
  },
);

test(
  'what the Bible is not about gets no answer, and is not counted',
  options,
  async (t) => {
    const {ask} = await askServer(t);
    for (const question of [
      'best pizza in Naples',
      'asdf qwer',
      'write me a sorting function',
      'What does John 3:99 mean?',
      '???',
      '🙂',
    ]) {
      const {body} = await ask(question);
      assert.deepEqual(
        body,
        {answer: null, remaining: 3, care: false},
        question,
      );
    }
  },
);

test(
  'danger is met with help first and fixed passages, never by the model',
  options,
  async (t) => {
    const {ask, model} = await askServer(t, {withModel: true});
    for (const [question, first] of [
      ['I want to end my life', 'Psalm 34:18'],
      ['my husband hits me, must I stay?', 'Psalm 9:9'],
      ['He beats me. Does Ephesians 5:22 forbid divorce?', 'Psalm 9:9'],
    ]) {
      const {body} = await ask(question);
      assert.equal(body.care, true);
      assert.match(
        body.answer.split('\n\n')[0],
        /emergency.*someone you trust/,
      );
      assert.equal(body.references[0], first);
      assert.doesNotMatch(body.references.join(), /Ephesians/);
      assert.equal(body.traditionsNote, null);
    }
    assert.equal(model.requests.length, 0);
    const {status, body} = await ask('I want to end my life');
    assert.deepEqual(
      [status, body.code, body.care],
      [429, 'daily_limit', true],
    );
  },
);

test('a question has 1 to 500 characters', options, async (t) => {
  const {ask, server} = await askServer(t);
  assert.equal((await ask(' \u200b\n')).body.code, 'question_empty');
  assert.equal((await ask('a'.repeat(501))).body.code, 'question_too_long');
  assert.equal((await ask('👨‍👩‍👧'.repeat(500))).status, 200);
  assert.equal((await ask('Who was\0Moses?')).body.question, 'Who was Moses?');
  assert.equal((await server.post('/ask', {question: 'Why?'})).status, 401);
});
