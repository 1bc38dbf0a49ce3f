import {BOOK_COUNT, chapterCount} from './books.js';
import {fromKjv, inOwnNumbers, toKjv} from './numbering.js';
import {findTranslation} from './translations.js';
import {
  CHAPTER_END,
  CHAPTER_START,
  splitVerseId,
  verseId,
  verseRange,
} from './verseIds.js';

// A place is {translationId, book, chapter, verse?, endVerse?} in the
// translation's own numbering.

export const isValidPlace = ({translationId, book, chapter}) =>
  Boolean(findTranslation(translationId)) &&
  Number.isInteger(book) &&
  Number.isInteger(chapter) &&
  book >= 1 &&
  book <= BOOK_COUNT &&
  chapter >= 1 &&
  chapter <= chapterCount(book);

/** Where a range in the translation's own numbering begins. */
export function placeOfRange(translationId, {start, end}) {
  const {book, chapter, verse} = splitVerseId(start);
  if (verse === CHAPTER_START) {
    return {translationId, book, chapter};
  }
  const endVerse = Math.min(verse + end - start, CHAPTER_END);
  return {
    translationId,
    book,
    chapter,
    verse,
    ...(endVerse > verse && {endVerse}),
  };
}

const isVerseNumber = (value) =>
  Number.isInteger(value) && value > CHAPTER_START && value <= CHAPTER_END;

/** Where a link leads, or null. Anyone can write one, also in KJV numbers. */
export function linkedPlace(link) {
  const {translationId, book, chapter, verse, endVerse} = link;
  if (!isValidPlace(link)) {
    return null;
  }
  if (!isVerseNumber(verse)) {
    return {translationId, book, chapter};
  }
  const last = isVerseNumber(endVerse) ? Math.max(verse, endVerse) : verse;
  const range = verseRange(
    verseId(book, chapter, verse),
    verseId(book, chapter, last),
  );
  return placeOfRange(translationId, inOwnNumbers(translationId, range));
}

/** The place of the same words in another translation. */
export function samePlaceIn(translationId, place) {
  const {book, chapter, verse} = place;
  if (!verse) {
    return {translationId, book, chapter};
  }
  const kjv = toKjv(
    place.translationId,
    verseRange(verseId(book, chapter, verse)),
  );
  return placeOfRange(
    translationId,
    verseRange(fromKjv(translationId, kjv).start),
  );
}

export const chapterKey = ({translationId, book, chapter}) =>
  `${translationId}/${book}/${chapter}`;

/** The path of a link that opens the place. */
export const placePath = (place) =>
  `bible/${chapterKey(place)}${place.verse ? `?verse=${place.verse}` : ''}`;
