import {chapterCount, kjvVerseCount} from '../bible/books.js';
import {isOneOf, skip, tokenAt} from './lexer.js';
import {readNumber} from './numbers.js';
import {
  CHAPTER_MARKS,
  CHAPTER_WORDS,
  COLONS,
  COMMA,
  NUMBER_PREFIXES,
  PERIOD,
  VERSE_MARKS,
  VERSE_PARTS,
  VERSE_WORDS,
} from './vocabulary.js';

/** The index after one of `words` and its period, or `index` without one. */
const skipLabel = (words, tokens, index) =>
  isOneOf(words, tokens, index) ? skip(PERIOD, tokens, index + 1) : index;

function afterVerse(tokens, index) {
  const isPart = !tokenAt(tokens, index).isSpaced;
  const next = isPart ? skip(VERSE_PARTS, tokens, index) : index;
  return skip(VERSE_MARKS, tokens, next);
}

/** Whether "3,16" is a chapter and its verse rather than two chapters. */
function commaLeadsToVerse({prefersComma}, book, chapter, verse, isTight) {
  const exists = verse <= kjvVerseCount(book, chapter);
  if (chapterCount(book) === 1) {
    return isTight && prefersComma && chapter === 1;
  }
  return isTight ? prefersComma || exists : prefersComma && exists;
}

/** What stands between a chapter and its verse: `{separator, next}` or null. */
function readSeparator(source, chapter, index, {book, separators}) {
  const {tokens, isProse} = source;
  const {text, isSpaced} = tokenAt(tokens, index);
  const isTight = !isSpaced && !tokenAt(tokens, index + 1).isSpaced;
  const label = skip(COMMA, tokens, index);
  if (isOneOf(VERSE_WORDS, tokens, label)) {
    return {separator: ':', next: skipLabel(VERSE_WORDS, tokens, label)};
  }
  if (isOneOf(COLONS, tokens, index)) {
    return {separator: ':', next: index + 1};
  }
  const verse = readNumber(tokens, index + 1)?.value;
  const leadsToVerse =
    text === ','
      ? commaLeadsToVerse(source, book, chapter.value, verse, isTight)
      : isTight || !isProse;
  if (text && separators.includes(text) && leadsToVerse) {
    return {separator: text, next: index + 1};
  }
  const isMarked = index > chapter.next;
  const needsNone = isMarked || chapter.isSpelled || !isProse;
  return needsNone ? {separator: '', next: index} : null;
}

function readVerseOf(source, chapter, index, context) {
  const {tokens, isProse} = source;
  const between = readSeparator(source, chapter, index, context);
  const start = between && skip(NUMBER_PREFIXES, tokens, between.next);
  const verse = between && readNumber(tokens, start);
  if (!verse || (isProse && tokens[start].startsLine)) {
    return null;
  }
  const next = afterVerse(tokens, verse.next);
  // In "3章一开始" and "3장 5번", what follows the chapter is no verse.
  const isDoubtful =
    isProse &&
    between.separator === '' &&
    next === verse.next &&
    (verse.isSpelled || tokenAt(tokens, next).type === 'character');
  return isDoubtful
    ? null
    : {verse: verse.value, separator: between.separator, next};
}

/**
 * Reads "3:16", "3장", "v. 16" or "16". The result has `next`, and what the
 * text itself tells: `chapter`, `verse`, both, or only a bare `number`.
 * `context.separators` lists the marks besides ":" that may lead to a verse.
 */
export function readPoint(source, index, context) {
  const {tokens} = source;
  const verseStart = skipLabel(VERSE_WORDS, tokens, index);
  const start = skipLabel(CHAPTER_WORDS, tokens, verseStart);
  const number = readNumber(tokens, start);
  if (!number) {
    return null;
  }
  if (verseStart > index || isOneOf(VERSE_MARKS, tokens, number.next)) {
    return {verse: number.value, next: afterVerse(tokens, number.next)};
  }
  const next = skip(CHAPTER_MARKS, tokens, number.next);
  const verse = readVerseOf(source, number, next, context);
  if (verse) {
    return {chapter: number.value, ...verse};
  }
  if (next > number.next || (start > index && !number.isSpelled)) {
    return {chapter: number.value, next};
  }
  return {
    number: number.value,
    isSpelled: number.isSpelled,
    next: afterVerse(tokens, next),
  };
}
