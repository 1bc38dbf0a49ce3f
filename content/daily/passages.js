import {kjvVerseCount} from '../../logic/bible/books.js';
import {readChapter} from '../../logic/bible/reading.js';
import {splitVerseId, verseId, verseRange} from '../../logic/bible/verseIds.js';

const SECTION_HEADS = ['heading', 'stanza'];
const FEWEST_VERSES = 8;

/** The verses that come first under a heading. */
function sectionStarts(blocks) {
  const starts = [];
  let isHeaded = false;
  for (const {type, spans} of blocks) {
    isHeaded ||= SECTION_HEADS.includes(type);
    const first = spans.find((span) => span.starts);
    if (isHeaded && first) {
      starts.push(first.verse);
      isHeaded = false;
    }
  }
  return starts;
}

/**
 * The section of its chapter that holds a KJV range, joined to its neighbours
 * while it is short. Without a Bible that has headings, the chapter.
 */
export async function passageAround(range, headedBible) {
  const {book, chapter, verse: first} = splitVerseId(range.start);
  const {verse: last} = splitVerseId(range.end);
  const starts = headedBible
    ? sectionStarts((await readChapter(headedBible, book, chapter)).blocks)
    : [];
  const from = [1, ...starts.filter((verse) => verse > 1 && verse <= first)];
  const until = [
    ...starts.filter((verse) => verse > last),
    kjvVerseCount(book, chapter) + 1,
  ];
  const isShort = () => until[0] - from.at(-1) < FEWEST_VERSES;
  while (isShort() && until.length > 1) {
    until.shift();
  }
  while (isShort() && from.length > 1) {
    from.pop();
  }
  return verseRange(
    verseId(book, chapter, from.at(-1)),
    verseId(book, chapter, until[0] - 1),
  );
}
