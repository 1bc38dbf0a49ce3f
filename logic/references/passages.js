import {chapterCount, kjvVerseCount} from '../bible/books.js';
import {toKjv} from '../bible/numbering.js';
import {
  CHAPTER_END,
  CHAPTER_START,
  splitVerseId,
  verseId,
  verseRange,
} from '../bible/verseIds.js';
import {UNITS} from './everydayWords.js';
import {isOneOf, lex, skip, tokenAt} from './lexer.js';
import {readNames, tablesFor} from './names.js';
import {readPoint} from './points.js';
import {
  AFTER_NAME,
  AFTER_TYPED_NAME,
  DASHES,
  FILIPINO_LIST_WORDS,
  KOREAN_FROM,
  LIST_WORDS,
  RANGE_WORDS,
  TO_CHAPTER_END,
} from './vocabulary.js';

const COMMA_LOCALES = ['es', 'pt'];

/** Text made ready for reading. Prose is read more warily than a search box. */
export const openText = (text, {locales = [], translationId, isProse}) => ({
  tokens: lex(text),
  tables: tablesFor(locales),
  prefersComma: locales.some((locale) => COMMA_LOCALES.includes(locale)),
  listWords: locales.includes('tl') ? FILIPINO_LIST_WORDS : LIST_WORDS,
  translationId,
  isProse,
});

const isInKjv = ({book, chapter, verse = 1}) =>
  verse >= 1 && verse <= kjvVerseCount(book, chapter);

function exists(place, translationId) {
  const {book, chapter, verse} = place;
  if (!translationId || !(verse < CHAPTER_END) || !isInKjv({book, chapter})) {
    return isInKjv(place);
  }
  const own = verseRange(verseId(book, chapter, verse));
  return isInKjv(splitVerseId(toKjv(translationId, own).start));
}

/** The range between two places, or null if there is none. */
export function rangeBetween(from, to, translationId) {
  const firstVerse = to.verse === undefined ? CHAPTER_START : 1;
  const start = verseId(from.book, from.chapter, from.verse ?? firstVerse);
  const end = verseId(to.book, to.chapter, to.verse ?? CHAPTER_END);
  const bothExist = [from, to].every((place) => exists(place, translationId));
  return bothExist && start <= end ? {start, end} : null;
}

/** Fills in what a point leaves unsaid from the place before it. */
function placeOf(point, before) {
  const {book} = before;
  if (point.chapter !== undefined) {
    return {book, chapter: point.chapter, verse: point.verse};
  }
  const isVerse =
    point.verse !== undefined ||
    before.verse !== undefined ||
    chapterCount(book) === 1;
  return isVerse
    ? {book, chapter: before.chapter ?? 1, verse: point.verse ?? point.number}
    : {book, chapter: point.number};
}

export function readPointAfter(source, name) {
  const {tokens, isProse} = source;
  // A name can end in a numeral, and the colon of "요한 1:2" isn't after one.
  const endsInWord = tokens[name.next - 1].type === 'word';
  const marks = endsInWord && !isProse ? AFTER_TYPED_NAME : AFTER_NAME;
  return readPoint(source, skip(marks, tokens, name.next), {
    book: name.book,
    separators: '.,',
  });
}

/** A book with a number at `index`, as the "2" of "Gen 1:1, 2 Sam 3" is. */
function readOtherBook(source, index) {
  const [name] = readNames(source, index);
  const point = name && readPointAfter(source, name);
  return point ? {point, book: name.book} : null;
}

function afterRangeSign(tokens, index) {
  const pair = tokenAt(tokens, index).text + tokenAt(tokens, index + 1).text;
  if (KOREAN_FROM.has(pair) || pair === '--') {
    return index + 2;
  }
  return isOneOf(DASHES, tokens, index)
    ? index + 1
    : skip(RANGE_WORDS, tokens, index);
}

function readRangeEnd(source, from, sign, separators) {
  const {tokens, isProse} = source;
  const index = afterRangeSign(tokens, sign);
  if (index === sign) {
    return null;
  }
  const isTight = isOneOf(DASHES, tokens, sign) && !tokens[sign].isSpaced;
  const other = readOtherBook(source, index);
  const point = other?.point ?? readPoint(source, index, {...from, separators});
  if (!point || (other && isProse)) {
    return null;
  }
  const to = placeOf(point, other ? {book: other.book} : from);
  // In prose, "John 3:16 to 5 friends" is no range.
  const isDoubtful = isProse && !isTight && point.number !== undefined;
  return isDoubtful && !rangeBetween(from, to) ? null : {to, next: point.next};
}

/** One verse, chapter or range: `{range, to, next}`; `range` is null if unreal. */
function readItem(source, point, before, separators) {
  const {tokens, translationId} = source;
  let from = placeOf(point, before);
  let end = readRangeEnd(source, from, point.next, separators);
  if (!end && from.verse && isOneOf(TO_CHAPTER_END, tokens, point.next)) {
    const verse = kjvVerseCount(from.book, from.chapter);
    end = {to: {...from, verse}, next: point.next + 1};
  }
  // "Jude 1" is the whole letter, though "Jude 2" and "Jude 1-3" are verses.
  const isAlone = !end && !isOneOf(source.listWords, tokens, point.next);
  if (isAlone && point.number === 1 && before.chapter === undefined) {
    from = {book: from.book, chapter: 1};
  }
  const {to, next} = end ?? {to: from, next: point.next};
  return {range: rangeBetween(from, to, translationId), to, next};
}

/** In prose, a bare number goes on with a list only where it surely belongs. */
function continuesList({tokens}, item, point, previous, startsChapter) {
  if (point.number === undefined) {
    return true;
  }
  if (point.isSpelled || isOneOf(UNITS, tokens, item.next)) {
    return false;
  }
  const endsClause = ['mark', 'end'].includes(tokenAt(tokens, item.next).type);
  const rises = item.range?.start > previous.range?.end;
  return endsClause || (rises && !startsChapter);
}

function readNextItem(source, previous, separator) {
  const {tokens, isProse} = source;
  const {text} = tokenAt(tokens, previous.next);
  const startsChapter = text === ';';
  // Where a comma leads to the verse, a period lists verses: "Jn 3,16.18".
  const isListed =
    isOneOf(source.listWords, tokens, previous.next) ||
    (text === '.' &&
      separator === ',' &&
      !tokenAt(tokens, previous.next + 1).isSpaced);
  const first = skip(source.listWords, tokens, previous.next + 1);
  if ((!startsChapter && !isListed) || readOtherBook(source, first)) {
    return null;
  }
  const {book} = previous.to;
  const separators = isListed && separator === ',' ? '' : separator;
  const point = readPoint(source, first, {book, separators});
  if (!point) {
    return null;
  }
  const before = startsChapter ? {book} : previous.to;
  const item = {...readItem(source, point, before, separators), first};
  return !isProse || continuesList(source, item, point, previous, startsChapter)
    ? item
    : null;
}

/**
 * Reads the numbers after a name, or gives null if none follow. The result has
 * the first `point`, and `items`, each `{range, first, next}`.
 */
export function readPassage(source, name) {
  const point = readPointAfter(source, name);
  if (!point) {
    return null;
  }
  const separator = point.separator ?? '';
  const items = [];
  let item = readItem(source, point, {book: name.book}, separator);
  for (; item; item = readNextItem(source, item, separator)) {
    items.push(item);
  }
  return {name, point, items, next: items[items.length - 1].next};
}

export const isReal = (passage) => passage.items.every((item) => item.range);
