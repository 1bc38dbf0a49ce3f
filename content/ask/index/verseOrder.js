/** The KJV's verses counted from 0, so that scores fit in flat arrays. */
import {
  BOOK_COUNT,
  chapterCount,
  kjvVerseCount,
} from '../../../logic/bible/books.js';
import {splitVerseId, verseId} from '../../../logic/bible/verseIds.js';

export const VERSE_IDS = [];

/** For each place, the number of its chapter through the whole Bible. */
export const CHAPTER_AT = [];

const chapterStarts = new Map();

for (let book = 1; book <= BOOK_COUNT; book++) {
  for (let chapter = 1; chapter <= chapterCount(book); chapter++) {
    chapterStarts.set(verseId(book, chapter, 0), VERSE_IDS.length);
    for (let verse = 1; verse <= kjvVerseCount(book, chapter); verse++) {
      VERSE_IDS.push(verseId(book, chapter, verse));
      CHAPTER_AT.push(chapterStarts.size - 1);
    }
  }
}

export const VERSE_COUNT = VERSE_IDS.length;

/** The place of a verse, or of the nearest one in its chapter; else NaN. */
export function placeOf(id) {
  const {book, chapter, verse} = splitVerseId(id);
  const nearest = Math.max(1, Math.min(verse, kjvVerseCount(book, chapter)));
  return chapterStarts.get(id - verse) + nearest - 1;
}

/** A range as `{first, last, weight}` in places, or null if it names none. */
export function linkTo(range, weight = 1) {
  const first = range && placeOf(range.start);
  const last = range && placeOf(range.end);
  return range && first <= last ? {first, last, weight} : null;
}
