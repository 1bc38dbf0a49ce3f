import {bookName, namesIn} from '../bible/bookNames.js';
import {kjvVerseCount} from '../bible/books.js';
import {CHAPTER_END, CHAPTER_START, splitVerseId} from '../bible/verseIds.js';

const PSALMS = 19;

/** What follows the number of a whole chapter, and that of a whole psalm. */
const COUNTERS = {ko: '장편', 'zh-Hans': '章篇', 'zh-Hant': '章篇'};

/** Ranges of one book go in order, and those that touch become one. */
function tidy(ranges) {
  const books = new Set(ranges.map(({start}) => splitVerseId(start).book));
  const ordered =
    books.size === 1 ? [...ranges].sort((a, b) => a.start - b.start) : ranges;
  const merged = [];
  for (const {start, end} of ordered) {
    const last = merged[merged.length - 1];
    if (last && start >= last.start && start <= last.end + 1) {
      last.end = Math.max(last.end, end);
    } else {
      merged.push({start, end});
    }
  }
  return merged;
}

/** Both ends of a range; whole chapters have no `verse`. */
function endsOf({start, end}) {
  const from = splitVerseId(start);
  const to = splitVerseId(end);
  if (from.verse === CHAPTER_START && to.verse === CHAPTER_END) {
    return [from, to].map(({book, chapter}) => ({book, chapter}));
  }
  if (to.verse === CHAPTER_END) {
    to.verse = Math.max(kjvVerseCount(to.book, to.chapter), 1);
  }
  return [{...from, verse: Math.max(from.verse, 1)}, to];
}

const inOneChapter = (a, b) => a.book === b.book && a.chapter === b.chapter;

const followsInChapter = (place, before) =>
  Boolean(place.verse && before?.verse) && inOneChapter(place, before);

/** A place, without the book and chapter that the place before it has said. */
function spell(place, before, nameOf) {
  if (followsInChapter(place, before)) {
    return String(place.verse);
  }
  const numbers = place.verse
    ? `${place.chapter}:${place.verse}`
    : String(place.chapter);
  return place.book === before?.book
    ? numbers
    : `${nameOf(place.book)} ${numbers}`;
}

/** "John 3:16-18", "John 3:16, 18", "Psalm 23", "Romans 8:28; 9:1". */
export function formatReference(ranges, locale) {
  const spans = tidy(ranges).map(endsOf);
  const psalms = spans.flat().filter(({book}) => book === PSALMS);
  const isOnePsalm = psalms.every((place) => inOneChapter(place, psalms[0]));
  const nameOf = (book) =>
    book === PSALMS && isOnePsalm
      ? namesIn(locale).psalm
      : bookName(book, locale);

  return spans
    .map(([from, to], index) => {
      const before = spans[index - 1]?.[1];
      const lead = followsInChapter(from, before) ? ', ' : '; ';
      const isSingle = inOneChapter(from, to) && from.verse === to.verse;
      const counter =
        !to.verse && COUNTERS[locale]?.[Number(to.book === PSALMS)];
      return [
        before ? lead : '',
        spell(from, before, nameOf),
        isSingle ? '' : `-${spell(to, from, nameOf)}`,
        counter || '',
      ].join('');
    })
    .join('');
}
