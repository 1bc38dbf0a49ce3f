import assert from 'node:assert/strict';
import {test} from 'node:test';

import {plansIn} from '../../content/plans/plans.js';
import {setPrayerFor, writtenPrayersIn} from '../../content/prayers/prayers.js';
import {planSchema} from '../../logic/api/plans.js';
import {fromKjv} from '../../logic/bible/numbering.js';
import {readVerses} from '../../logic/bible/reading.js';
import {TRANSLATION_IDS} from '../../logic/bible/translations.js';
import {LOCALES} from '../../logic/localization/locales.js';
import {FEELINGS} from '../../logic/pray/rules.js';
import {fromWire} from '../../logic/references/wire.js';
import {builtBible, needsBibles} from '../support/builtContent.js';

const SCRIPTS = {ko: /\p{sc=Hangul}/u, zh: /\p{sc=Han}/u};
const AMEN = /(Am[eé][nm]|아멘|阿[们們])[.。]$/u;

const daysIn = (locale) => plansIn(locale).flatMap(({days}) => days);
const setPrayersIn = (locale) =>
  FEELINGS.map((feeling) => setPrayerFor(feeling, locale));

const prayersIn = (locale) => [
  ...[...writtenPrayersIn(locale), ...setPrayersIn(locale)].map(
    ({text}) => text,
  ),
  ...daysIn(locale).map(({prayer}) => prayer),
];

const proseIn = (locale) => [
  ...prayersIn(locale),
  ...daysIn(locale).flatMap(({reading, practice}) => [reading, practice]),
];

const labelsIn = (locale) => [
  ...writtenPrayersIn(locale).map(({theme}) => theme),
  ...plansIn(locale).flatMap(({title, topic, adaptedFrom}) => [
    title,
    topic,
    adaptedFrom,
  ]),
  ...daysIn(locale).map(({title}) => title),
];

for (const locale of LOCALES) {
  test(`no prayer or plan lacks anything in ${locale}`, () => {
    assert.equal(writtenPrayersIn(locale).length, 12);
    assert.ok(plansIn(locale).length >= 6);
    for (const plan of plansIn(locale)) {
      assert.equal(planSchema.parse(plan).days.length, 7);
    }
    for (const text of [...proseIn(locale), ...labelsIn(locale)]) {
      assert.match(text, SCRIPTS[locale.slice(0, 2)] ?? /\p{sc=Latin}/u);
      assert.doesNotMatch(text, /\[\[|%\{/);
    }
    prayersIn(locale).forEach((prayer) => assert.match(prayer, AMEN));
  });
}

test('no text is repeated, within a locale or between two', () => {
  const texts = LOCALES.flatMap(proseIn);
  assert.deepEqual(
    texts.filter((text, index) => texts.indexOf(text) !== index),
    [],
  );
});

test('a plan says what it is adapted from, and quotes nobody', () => {
  plansIn('en').forEach(({adaptedFrom}) =>
    assert.match(adaptedFrom, /^Adapted from /),
  );
  for (const {reading} of LOCALES.flatMap(daysIn)) {
    assert.doesNotMatch(reading, /["“«「]/);
  }
});

const REFERENCES = [
  ...writtenPrayersIn('en').map(({reference}) => reference),
  ...setPrayersIn('en').map(({psalm}) => psalm),
  ...daysIn('en').map(({passage}) => passage),
];

for (const id of TRANSLATION_IDS) {
  test(`every passage has words in ${id}`, needsBibles(id), async () => {
    for (const reference of REFERENCES) {
      const verses = await readVerses(
        builtBible(id),
        fromKjv(id, fromWire(reference)),
      );
      assert.ok(verses.length > 0 && verses.every(({text}) => text), reference);
    }
  });
}
