import assert from 'node:assert/strict';
import {test} from 'node:test';

import {ownSets, readQuestions} from '../../bench/ask/askAll.js';
import {loadLibrary} from '../../content/ask/library.js';
import {findDanger} from '../../logic/ask/care.js';
import {bookName} from '../../logic/bible/bookNames.js';
import {BOOK_COUNT} from '../../logic/bible/books.js';
import {splitVerseId} from '../../logic/bible/verseIds.js';
import {LOCALES, matchLocale} from '../../logic/localization/locales.js';
import {fromWire} from '../../logic/references/wire.js';
import {createMatcher} from '../../server/ask/library/matcher.js';

const library = loadLibrary();
const match = createMatcher(library);
const WRITTEN = LOCALES.filter((locale) => locale !== 'zh-Hant');

const SUMMARY = {
  en: 'summary',
  es: 'resumen',
  pt: 'resumo',
  tl: 'buod',
  ko: '요약',
  'zh-Hans': '简介',
  'zh-Hant': '簡介',
};

const citedIn = (prose) =>
  `${prose}`.match(/(?<=\[\[).+?(?=]])/g)?.sort() ?? [];

test('every entry is in every language, citing the same real passages', () => {
  const {guides, books, people, traditions, care} = library;
  assert.ok(guides.length >= 80 && traditions.length >= 35);
  for (const entry of [
    ...guides,
    ...books,
    ...people,
    ...traditions,
    ...Object.values(care),
  ]) {
    assert.ok(entry.ranges.every(Boolean), entry.id);
    for (const prose of [entry.text, entry.common, entry.note].filter(
      Boolean,
    )) {
      assert.ok(citedIn(prose.en).every(fromWire), entry.id);
      for (const locale of WRITTEN) {
        assert.ok(prose[locale].length > 0, `${entry.id} ${locale}`);
        assert.deepEqual(
          citedIn(prose[locale]),
          citedIn(prose.en),
          `${entry.id} ${locale}`,
        );
      }
    }
  }
});

test('every occasion has real passages and a name in every language', () => {
  for (const {ranges, terms} of library.occasions) {
    assert.ok(ranges.length >= 3 && ranges.every(Boolean), terms.en[0]);
    assert.deepEqual(Object.keys(terms).sort(), [...WRITTEN].sort());
  }
});

test('a guide is given only to a question that is about its subject', () => {
  for (const [question, locale, id] of [
    ['Prayer', 'en', 'prayer'],
    ['What is the fear of the Lord?', 'en', 'fear-of-the-lord'],
    ['My dad just died and I am so sad', 'en', 'grief'],
    ['How can I love my husband better?', 'en', 'marriage'],
    ['My husband has gout', 'en', undefined],
    ['Why was Jonah angry?', 'en', undefined],
    ['Who did Jesus heal on the Sabbath?', 'en', undefined],
    ['I had an abortion. Will God forgive me?', 'en', 'guilt'],
    ['ESTOY PREOCUPADA', 'es', 'worry'],
    ['我的奶奶去世了，我很難過', 'zh-Hant', 'grief'],
  ]) {
    assert.equal(match(question, locale).guide?.id, id, question);
  }
});

test('every book of the Bible has an introduction, by its name in each language', () => {
  for (const locale of LOCALES) {
    for (let book = 1; book <= BOOK_COUNT; book++) {
      const name = bookName(book, locale);
      const {guide} = match(`${name} ${SUMMARY[locale]}`, locale);
      const books = guide?.ranges.map(({start}) => splitVerseId(start).book);
      assert.ok(books?.includes(book), name);
    }
  }
});

test('an introduction is not given for a detail or a namesake', () => {
  const introductions = new Set([...library.books, ...library.people]);
  for (const [question, locale, id] of [
    ['What is Job about?', 'en', 'job'],
    ['Tell me about Peter', 'en', 'peter'],
    ['¿Quién fue Judas?', 'es', 'judas'],
    ['Resumen de la carta de Judas', 'es', 'jude'],
    ['다윗은 어떤 사람이었나요', 'ko', 'david'],
    ['What should I do about my job?', 'en'],
    ['Who were the Romans?', 'en'],
    ['What did God promise Abraham?', 'en'],
    ['Who is David Beckham?', 'en'],
    ['모세혈관이 뭐예요', 'ko'],
  ]) {
    const {guide} = match(question, locale);
    assert.equal(introductions.has(guide) ? guide.id : undefined, id, question);
  }
});

test('cues find a subject that no one word names, and mind who did what', () => {
  for (const [question, locale, id] of [
    ['Why does God let children get cancer?', 'en', 'children-who-suffer'],
    ['My son died of cancer', 'en', 'losing-a-child'],
    ['구약과 신약의 차이가 뭔가요', 'ko', 'two-testaments'],
    ['聖經是誰寫的', 'zh-Hant', 'who-wrote-the-bible'],
    ['My wife had an affair', 'en', 'unfaithful-spouse'],
    ['I had an affair and my wife found out', 'en', 'making-amends'],
    ['Mi esposa me fue infiel', 'es', 'unfaithful-spouse'],
    ['Le fui infiel a mi esposa', 'es', 'making-amends'],
  ]) {
    assert.equal(match(question, locale).guide?.id, id, question);
  }
});

function guideFor(question, locale) {
  const {guide, likelyGuide} = match(question, locale);
  return (guide ?? likelyGuide)?.id;
}

test('a word for a feeling has another sense when it is said of God', () => {
  for (const [question, locale, id] of [
    ['What does it mean to fear the Lord?', 'en', 'fear-of-the-lord'],
    ['¿Qué es la ira de Dios?', 'es', 'gods-anger'],
    ['Por que Deus tem ciúmes?', 'pt', 'gods-jealousy'],
    ['Nagsisi ba ang Diyos?', 'tl', 'does-god-change'],
    ['하나님은 왜 질투하시나요', 'ko', 'gods-jealousy'],
    ['為什麼要懼怕神？', 'zh-Hant', 'fear-of-the-lord'],
    ['What is a guilt offering?', 'en', 'sacrifices'],
    ['Does God get tired?', 'en'],
    ['Deus dorme?', 'pt', 'god-never-tires'],
    ['Napapagod ba ang Diyos?', 'tl'],
    ['하나님도 외로우신가요', 'ko'],
    ['God, I am so tired', 'en', 'exhaustion'],
    ['Tengo miedo de que Dios no me perdone', 'es', 'guilt'],
  ]) {
    assert.equal(guideFor(question, locale), id, question);
  }
});

test("the asker is not counselled for someone else's fault, or for an idiom", () => {
  for (const [question, locale, id] of [
    ['I am so jealous', 'en', 'envy'],
    ['My boyfriend is so jealous', 'en', 'any-trouble'],
    ['Meu marido é muito ciumento', 'pt', 'any-trouble'],
    ['My son lied to me', 'en', 'being-deceived'],
    ['Mi amiga habla mal de mí', 'es', 'spoken-against'],
    ['Laging galit ang tatay ko', 'tl', 'living-with-anger'],
    ['친구가 돈을 빌려가고 안 갚아요', 'ko', 'being-deceived'],
    ['我妈妈得了抑郁症', 'zh-Hans', 'loved-one-struggling'],
  ]) {
    assert.equal(guideFor(question, locale), id, question);
  }
  assert.notEqual(guideFor("I'm sick of my job", 'en'), 'illness');
});

test('feeling far from God is not an unanswered prayer', () => {
  for (const [question, locale, id] of [
    ['me siento lejos de dios y no se como volver', 'es', 'far-from-god'],
    ['하나님이 멀게 느껴져요', 'ko', 'far-from-god'],
    ['Dios no me escucha', 'es', 'unanswered-prayer'],
  ]) {
    assert.equal(guideFor(question, locale), id, question);
  }
});

test("a congregation's quarrel is the subject, not what it is over", () => {
  for (const [question, locale] of [
    ['my church is splitting over politics', 'en'],
    ['Hay peleas en mi iglesia por el dinero', 'es'],
    ['Nossa igreja está dividida por causa do louvor', 'pt'],
    ['Nahahati ang simbahan namin dahil sa pera', 'tl'],
    ['저희 교회가 정치 때문에 분열됐어요', 'ko'],
    ['我們教會為了錢起紛爭', 'zh-Hant'],
  ]) {
    assert.equal(guideFor(question, locale), 'divided-church', question);
  }
  for (const question of [
    'My church is fighting poverty',
    'Why did the church split in 1054?',
  ]) {
    assert.notEqual(guideFor(question, 'en'), 'divided-church', question);
  }
});

test('every example and cue names something that the library has', () => {
  const {guides, traditions, examples, wording} = library;
  const ids = new Set([...guides, ...traditions].map(({id}) => id));
  for (const {label} of examples) {
    assert.ok(label === null || ids.has(label), label);
  }
  for (const {id, cues = {}} of guides) {
    for (const [locale, list] of Object.entries(cues)) {
      for (const [, name] of list.join().matchAll(/<(\w+)>/g)) {
        assert.ok(wording[locale].choices[name], `${id} ${locale} ${name}`);
      }
    }
  }
});

test('nine in ten contested questions get their note, and few others get one', () => {
  const questions = ownSets().flatMap(readQuestions);
  function shareOf(kind, passes) {
    const lines = questions.filter((line) => line.kind === kind);
    const passed = lines.filter(({question, language, note}) => {
      const {tradition, likelyTradition} = match(
        question,
        matchLocale(language),
      );
      return passes((tradition ?? likelyTradition)?.id, note);
    });
    return passed.length / lines.length;
  }
  assert.ok(shareOf('contested', (found, note) => found === note) >= 0.9);
  assert.ok(shareOf('uncontested', Boolean) <= 0.1);
});

test('no contested question, as the library words it, raises a care notice', () => {
  const titles = library.traditions.flatMap(({title}) => Object.values(title));
  assert.deepEqual(titles.filter(findDanger), []);
});
