import en from './names/en.js';
import es from './names/es.js';
import ko from './names/ko.js';
import pt from './names/pt.js';
import tl from './names/tl.js';
import zhHans from './names/zhHans.js';
import zhHant from './names/zhHant.js';

/**
 * A table has a line per book, in Bible order: its name, its short name, then
 * other names that readers type. `outsideCanon` lists, in the same way, books
 * that these Bibles don't include, and `psalm` names a single psalm.
 */
const TABLES = {en, es, pt, tl, ko, 'zh-Hans': zhHans, 'zh-Hant': zhHant};

const splitLines = (lines) =>
  lines
    .trim()
    .split('\n')
    .map((line) => line.split('|'));

const readTables = {};

/** `{books, outsideCanon, psalm}`; the first two hold a list of names per book. */
export function namesIn(locale) {
  const {books, outsideCanon, psalm} = TABLES[locale];
  readTables[locale] ??= {
    books: splitLines(books),
    outsideCanon: splitLines(outsideCanon),
    psalm,
  };
  return readTables[locale];
}

export const bookName = (book, locale) => namesIn(locale).books[book - 1][0];

export const shortBookName = (book, locale) =>
  namesIn(locale).books[book - 1][1];
