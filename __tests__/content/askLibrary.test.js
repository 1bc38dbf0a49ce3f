import assert from 'node:assert/strict';
import {test} from 'node:test';

import {ownSets, readQuestions} from '../../bench/ask/askAll.js';
import {loadLibrary} from '../../content/ask/library.js';
import {LOCALES, matchLocale} from '../../logic/localization/locales.js';
import {fromWire} from '../../logic/references/wire.js';
import {createMatcher} from '../../server/ask/library/matcher.js';

const library = loadLibrary();
const match = createMatcher(library);
const WRITTEN = LOCALES.filter((locale) => locale !== 'zh-Hant');

const citedIn = (prose) =>
  `${prose}`.match(/(?<=\[\[).+?(?=]])/g)?.sort() ?? [];

test('every entry is in every language, citing the same real passages', () => {
  const {guides, traditions, care} = library;
  assert.ok(guides.length >= 80 && traditions.length >= 35);
  for (const entry of [...guides, ...traditions, ...Object.values(care)]) {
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
    ['What is the fear of the Lord?', 'en', 'wisdom'],
    ['My dad just died and I am so sad', 'en', 'grief'],
    ['How can I love my husband better?', 'en', 'marriage'],
    ['My husband has dementia', 'en', undefined],
    ['Why was Jonah angry?', 'en', undefined],
    ['Who did Jesus heal on the Sabbath?', 'en', undefined],
    ['I had an abortion. Will God forgive me?', 'en', 'guilt'],
    ['ESTOY PREOCUPADA', 'es', 'worry'],
    ['我的奶奶去世了，我很難過', 'zh-Hant', 'grief'],
  ]) {
    assert.equal(match(question, locale).guide?.id, id, question);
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
