import assert from 'node:assert/strict';
import {test} from 'node:test';

import {localMoment} from '../../logic/localization/formats.js';
import {LOCALES, matchLocale} from '../../logic/localization/locales.js';
import {STRINGS} from '../../logic/localization/strings.js';

const flatten = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`),
  );

/** Each key with the values that its text takes. */
const shapeOf = (strings) =>
  Object.fromEntries(
    flatten(strings).map(([key, text]) => [
      key,
      text && [...new Set(text.match(/%\{\w+\}/g))].sort(),
    ]),
  );

for (const locale of LOCALES.filter((other) => other !== 'en')) {
  test(`${locale} has every string, with the same values`, () => {
    assert.deepEqual(shapeOf(STRINGS[locale]), shapeOf(STRINGS.en));
  });
}

test('dates print in each locale', () => {
  assert.deepEqual(
    LOCALES.map((locale) => localMoment('2027-01-06', locale).format('LL')),
    [
      'January 6, 2027',
      '6 de enero de 2027',
      '6 de janeiro de 2027',
      'Enero 6, 2027',
      '2027년 1월 6일',
      '2027年1月6日',
      '2027年1月6日',
    ],
  );
});

test('regional tags find their locale', () => {
  assert.deepEqual(
    ['pt-BR', 'fil-PH', 'ES_mx', 'zh', 'zh-HK', 'zh-Hans-HK', 'de'].map(
      matchLocale,
    ),
    ['pt', 'tl', 'es', 'zh-Hans', 'zh-Hant', 'zh-Hans', null],
  );
});
