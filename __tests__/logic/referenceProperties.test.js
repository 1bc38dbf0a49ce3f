import assert from 'node:assert/strict';
import {createRequire} from 'node:module';
import {test} from 'node:test';
import fc from 'fast-check';
import {bookName, namesIn, shortBookName} from '../../logic/bible/bookNames.js';
import {
  BOOK_COUNT,
  chapterCount,
  kjvVerseCount,
} from '../../logic/bible/books.js';
import {chapterRange, verseId} from '../../logic/bible/verseIds.js';
import {LOCALES} from '../../logic/localization/locales.js';
import {findReferences} from '../../logic/references/find.js';
import {formatReference} from '../../logic/references/format.js';
import {parseReference} from '../../logic/references/parse.js';
import {fromOsis, fromWire, toWire} from '../../logic/references/wire.js';

const require = createRequire(import.meta.url);

const holds = (...parts) =>
  fc.assert(fc.property(...parts), {seed: 2027, numRuns: 1500});

const upTo = (max) => fc.integer({min: 1, max});
const anyLocale = fc.constantFrom(...LOCALES);
const anyBook = upTo(BOOK_COUNT);
const verseIn = (book) =>
  upTo(chapterCount(book)).chain((chapter) =>
    upTo(kjvVerseCount(book, chapter)).map((verse) =>
      verseId(book, chapter, verse),
    ),
  );
const risingPair = (values) =>
  fc.tuple(values, values).map((pair) => pair.sort((a, b) => a - b));
const rangeIn = (book) =>
  fc.oneof(
    verseIn(book).map((id) => ({start: id, end: id})),
    risingPair(verseIn(book)).map(([start, end]) => ({start, end})),
    risingPair(upTo(chapterCount(book))).map((pair) =>
      chapterRange(book, ...pair),
    ),
  );
const anyRange = anyBook.chain(rangeIn);

test('a written range is read back, alone and in a sentence, in every locale', () => {
  holds(anyRange, anyLocale, (range, locale) => {
    const text = formatReference([range], locale);
    const options = {locales: [locale]};
    assert.deepEqual(parseReference(text, options).ranges, [range]);
    assert.deepEqual(findReferences(`… (${text}).`, options), [
      {index: 3, length: text.length, ranges: [range]},
    ]);
    assert.deepEqual(fromWire(toWire(range)), range);
  });
});

test('a written list is read back in every locale', () => {
  const listOf = (ranges) => fc.array(ranges, {minLength: 2, maxLength: 4});
  const anyList = fc.oneof(
    listOf(anyRange),
    anyBook.chain((book) => listOf(rangeIn(book))),
  );
  holds(anyList, anyLocale, (ranges, locale) => {
    const text = formatReference(ranges, locale);
    const parsed = parseReference(text, {locales: [locale]});
    assert.equal(formatReference(parsed.ranges, locale), text);
  });
});

test('every listed name means its own book', () => {
  for (const locale of LOCALES) {
    const {books} = namesIn(locale);
    assert.equal(books.length, BOOK_COUNT);
    books.forEach((names, index) => {
      for (const name of names) {
        const {ranges} = parseReference(`${name} 1:2`, {locales: [locale]});
        assert.equal(ranges[0].start, verseId(index + 1, 1, 2), name);
      }
    });
  }
});

test('bible-passage-reference-parser reads our names and numbers alike', () => {
  const oracles = {};
  holds(anyRange, anyLocale, fc.boolean(), (range, locale, isShort) => {
    const language = locale.slice(0, 2);
    const {bcv_parser: Oracle} = require(
      `bible-passage-reference-parser/cjs/${language}_bcv_parser.js`,
    );
    oracles[language] ??= new Oracle().set_options({
      osis_compaction_strategy: 'bcv',
      versification_system: 'kjv',
    });
    const book = Math.floor(range.start / 1_000_000);
    const [, numbers] = /(\d+:[\d:-]+)$/.exec(toWire(range)) ?? [];
    fc.pre(Boolean(numbers));
    const text = `${(isShort ? shortBookName : bookName)(book, locale)} ${numbers}`;
    const osis = oracles[language].parse(text).osis();
    // It lacks a few abbreviations, such as the Reina-Valera's "1 S".
    fc.pre(!isShort || osis !== '');
    assert.deepEqual(parseReference(text, {locales: [locale]}).ranges, [
      fromOsis(osis),
    ]);
  });
});

test('any text gives an answer, with citations in order and inside it', () => {
  const pieces =
    'John|1|3|16|0|999|Jude|Ro|at|I|de|v|ff|:|.|,|;|-| | |\n|约|三|十|章|节|요|장|절|Tobit|Hezekiah|\u0301|\ud83d';
  const anyText = fc.oneof(
    fc.string({unit: 'binary'}),
    fc.string({unit: fc.constantFrom(...pieces.split('|')), maxLength: 20}),
  );
  holds(anyText, fc.array(anyLocale, {maxLength: 3}), (text, locales) => {
    const parsed = parseReference(text, {locales, translationId: 'web'});
    for (const {start, end} of parsed?.ranges ?? []) {
      assert.ok(start <= end);
    }
    let reached = 0;
    for (const {index, length} of findReferences(text, {locales})) {
      assert.ok(index >= reached && length > 0);
      reached = index + length;
    }
    assert.ok(reached <= text.length);
  });
});

const toFullWidth = (text) =>
  text.replace(/[!-~]/g, (one) =>
    String.fromCharCode(one.charCodeAt(0) + 0xfee0),
  );

const SLIPS = [
  (text) => text.toUpperCase(),
  (text) => text.toLowerCase(),
  (text) => text.normalize('NFD'),
  (text) => ` ${text.replaceAll(' ', '  ')}\t`,
  (text) => text.replaceAll(' ', '\u00a0'),
  (text) => text.replace(/-(?=\d)/, '–'),
  (text) => text.replace(/ (?=\d)/, ''),
  toFullWidth,
];

test('case, width, spacing and dashes change no reference', () => {
  holds(anyRange, anyLocale, fc.subarray(SLIPS), (range, locale, slips) => {
    const clean = formatReference([range], locale);
    const typed = slips.reduce((text, slip) => slip(text), clean);
    assert.deepEqual(
      parseReference(typed, {locales: [locale]})?.ranges,
      [range],
      typed,
    );
  });
});
