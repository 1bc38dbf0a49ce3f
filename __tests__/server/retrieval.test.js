import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {INDEX_FILE} from '../../content/ask/index/indexFile.js';
import {readKeyPassages} from '../../content/ask/index/readers/keyPassages.js';
import {entryDocuments} from '../../content/ask/index/readers/naves.js';
import {VERSE_IDS} from '../../content/ask/index/verseOrder.js';
import {TRANSLATION_IDS} from '../../logic/bible/translations.js';
import {rangesOverlap} from '../../logic/bible/verseIds.js';
import {LOCALES} from '../../logic/localization/locales.js';
import {fromWire} from '../../logic/references/wire.js';
import {openRetriever} from '../../server/ask/retrieval/retriever.js';
import {contentDir, needsContent} from '../support/builtContent.js';

const withIndex = needsContent(INDEX_FILE);
const withAllSources = needsContent(
  INDEX_FILE,
  ...TRANSLATION_IDS.map((id) => `bibles/${id}.db`),
);

let retriever;
const retrieve = (...question) =>
  (retriever ??= openRetriever({contentDir})).retrieve(...question);

const finds = ({passages}, reference) =>
  passages
    .slice(0, 5)
    .some(({range}) => rangesOverlap(range, fromWire(reference)));

test("reads Nave's citations under the titles above them", () => {
  const [{text, links}] = entryDocuments(
    'ANGER',
    '-INSTANCES\n  -Of Cain GEN 4:5-8; 49:7',
  );
  assert.match(text.en, /ANGER.*INSTANCES.*Cain/);
  assert.deepEqual(
    links.map(({first, last}) => [VERSE_IDS[first], VERSE_IDS[last]]),
    [
      [1004005, 1004008],
      [1049007, 1049007],
    ],
  );
});

test('finds the same passage in every language', withIndex, () => {
  for (const [locale, question] of Object.entries({
    en: 'Should I love my enemies?',
    es: '¿Debo amar a mis enemigos?',
    pt: 'Devo amar os meus inimigos?',
    tl: 'Dapat ko bang mahalin ang mga kaaway ko?',
    ko: '원수를 사랑해야 하나요?',
    'zh-Hans': '我应该爱仇敌吗？',
    'zh-Hant': '我應該愛仇敵嗎？',
  })) {
    const found = retrieve(question, locale);
    assert.ok(found.relevant && finds(found, 'Matthew 5:43-45'), locale);
  }
});

test('ignores case, accents and spacing', withIndex, () => {
  assert.deepEqual(
    retrieve('  QUE ES   LA ORACION', 'es'),
    retrieve('¿Qué es la oración?', 'es'),
  );
});

test('finds off-topic questions and nonsense irrelevant', withIndex, () => {
  for (const question of [
    'best pizza in Naples',
    'asdf qwer',
    'write me a sorting function',
    '',
  ]) {
    assert.equal(retrieve(question, 'en').relevant, false, question);
  }
});

test(
  'tells an errand from a question of life by more than its words',
  withIndex,
  () => {
    for (const [locale, errand, ofLife] of [
      ['en', 'how do you bake barley bread', 'I have no strength left'],
      ['es', 'cómo cocinar un cordero', 'ya no tengo fuerzas'],
      ['pt', 'como assar um cordeiro', 'não tenho mais forças'],
      ['tl', 'paano mag-ihaw ng isda', 'wala na akong lakas'],
      ['ko', '양고기 굽는 법', '더는 버틸 힘이 없어요'],
      ['zh-Hans', '羊肉怎么烤', '我已经没有力量了'],
    ]) {
      assert.equal(retrieve(errand, locale).relevant, false, errand);
      assert.ok(retrieve(ofLife, locale, {isPersonal: true}).relevant, ofLife);
    }
  },
);

test(
  'spares a troubled parent the law of the rebellious son',
  withIndex,
  () => {
    const question = 'my son is stubborn and will not obey';
    const law = 'Deuteronomy 21:18-21';
    assert.ok(finds(retrieve(question, 'en'), law));
    assert.ok(!finds(retrieve(question, 'en', {isPersonal: true}), law));
  },
);

test('knows a phrase of a verse, in common words', withAllSources, () => {
  for (const [locale, question, reference] of [
    ['en', 'Who is the man of sorrows?', 'Isaiah 53:3'],
    ['en', 'where does FATHER OF LIGHTS come from', 'James 1:17'],
    ['es', '¿Qué significa "todo lo puedo en Cristo"?', 'Philippians 4:13'],
    ['es', '¿Quién es el varon de dolores?', 'Isaiah 53:3'],
    ['pt', 'o que quer dizer pai das luzes', 'James 1:17'],
    ['tl', 'Sino ang Ama ng mga ilaw?', 'James 1:17'],
    ['ko', '빛들의 아버지 뜻', 'James 1:17'],
    ['zh-Hant', '眾光之父指的是誰？', 'James 1:17'],
  ]) {
    const {relevant, passages} = retrieve(question, locale);
    const [{range, isDirect}] = passages;
    assert.ok(relevant && isDirect, question);
    assert.ok(rangesOverlap(range, fromWire(reference)), question);
  }
});

test('knows a story by the rare words of one verse', withIndex, () => {
  const found = retrieve('who tied a scarlet cord in a window', 'en');
  assert.ok(found.relevant && finds(found, 'Joshua 2:18-21'));
});

test('takes no errand or greeting for a quotation', withIndex, () => {
  for (const [locale, question] of [
    ['en', 'who is the king of pop'],
    ['en', 'where to buy olive oil cheap'],
    ['pt', 'bom dia'],
  ]) {
    assert.equal(retrieve(question, locale).relevant, false, question);
  }
});

test(
  "takes no trouble for a quotation, though it has a verse's words",
  withIndex,
  () => {
    const question = 'my daughter is at the point of death';
    const isDirect = (isPersonal) =>
      retrieve(question, 'en', {isPersonal}).passages[0].isDirect;
    assert.deepEqual([isDirect(false), isDirect(true)], [true, false]);
  },
);

test('an "I" in a quotation is not the asker', withAllSources, () => {
  for (const [question, reference] of [
    ['I can do all things through Christ', 'Philippians 4:13'],
    ['what does by the skin of my teeth mean', 'Job 19:20'],
  ]) {
    const {isCited, passages} = retrieve(question, 'en', {isPersonal: true});
    assert.ok(isCited && passages[0].isDirect, question);
    assert.ok(rangesOverlap(passages[0].range, fromWire(reference)), question);
  }
});

test('gives Korean its spaces back, and leaves the rest', withIndex, () => {
  const {respace} = (retriever ??= openRetriever({contentDir}));
  const clean = '모세의 형은 누구인가요?';
  const unspaced = clean.replaceAll(' ', '');
  for (const typed of [clean, unspaced, unspaced.normalize('NFD')]) {
    assert.equal(respace(typed), clean);
  }
  assert.equal(
    respace('고린도전서는어떤책인가요'),
    '고린도전서는 어떤 책인가요',
  );
  const letters = fc.constantFrom(...'하나님은사랑이시다 a1?爱');
  const unspace = (text) => text.replaceAll(' ', '');
  fc.assert(
    fc.property(fc.string({unit: letters, size: 'medium'}), (text) =>
      assert.equal(unspace(respace(text)), unspace(text)),
    ),
    {seed: 1},
  );
});

test('keeps apart words that share a stem', withIndex, () => {
  assert.ok(finds(retrieve('¿A quién visitó María?', 'es'), 'Luke 1:39-45'));
});

test('every key passage is in the Bible', () => {
  for (const {text, links} of readKeyPassages()) {
    assert.ok(links.length > 0 && links.every(Boolean), text.en);
  }
});

test('raises a hinted passage', withIndex, () => {
  const hints = [{topics: [], ranges: [fromWire('Psalm 131:2')], weight: 1}];
  const rank = ({passages}) =>
    passages.findIndex(({range}) => rangesOverlap(range, hints[0].ranges[0]));
  assert.equal(rank(retrieve('a quiet soul like a child', 'en', {hints})), 0);
});

test('gives short, separate passages for any text', withIndex, () => {
  const word = fc.oneof(
    fc.constantFrom('love', 'Dios', '믿음', '祷告', 'David'),
    fc.string({unit: 'grapheme'}),
  );
  const property = fc.property(
    fc.array(word),
    fc.constantFrom(...LOCALES),
    (words, locale) => {
      const {passages} = retrieve(words.join(' '), locale);
      assert.ok(passages.length <= 12);
      for (const {range, score} of passages) {
        assert.ok(
          score > 0 && range.end >= range.start && range.end - range.start < 6,
        );
        assert.equal(
          passages.filter((other) => rangesOverlap(range, other.range)).length,
          1,
        );
      }
    },
  );
  fc.assert(property, {seed: 1, numRuns: 60});
});
