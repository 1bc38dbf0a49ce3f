import {kjvVerseCount} from './books.js';
import {RELOCATED, RENUMBERED} from './numberingTables.js';
import {
  CHAPTER_END,
  CHAPTER_START,
  splitVerseId,
  verseId,
  verseRange,
} from './verseIds.js';

const verseOf = (id) => splitVerseId(id).verse;
const inChapterOf = (id, verse) => id - verseOf(id) + verse;

function firstOfNextChapter(id) {
  const {book, chapter} = splitVerseId(id);
  return verseId(book, chapter + 1, 1);
}

function idsOf(book, reference) {
  const [chapter, first, last = first] = reference.split(/[:-]/).map(Number);
  return Array.from({length: last - first + 1}, (_, step) =>
    verseId(book, chapter, first + step),
  );
}

function lastKjvId(id) {
  const {book, chapter} = splitVerseId(id);
  return verseId(book, chapter, kjvVerseCount(book, chapter));
}

/**
 * The two sides of a translation's table. On each, `links` gives for a
 * renumbered verse the opposite ids that hold its words, `relocated` lists the
 * ids of a far-moved passage, and `lastId` finds the end of an id's chapter.
 */
function buildSides(translationId) {
  const kjv = {links: new Map(), relocated: [], lastId: lastKjvId};
  const own = {links: new Map(), relocated: []};
  const link = ({links}, from, to) =>
    links.set(from, [...(links.get(from) ?? []), to]);

  for (const [book, kjvVerses, ownVerses] of RENUMBERED[translationId] ?? []) {
    const kjvIds = idsOf(book, kjvVerses);
    const ownIds = idsOf(book, ownVerses);
    for (let i = 0; i < Math.max(kjvIds.length, ownIds.length); i++) {
      link(kjv, kjvIds[i] ?? kjvIds[0], ownIds[i] ?? ownIds[0]);
      link(own, ownIds[i] ?? ownIds[0], kjvIds[i] ?? kjvIds[0]);
    }
  }
  if (RELOCATED[translationId]) {
    const [book, kjvVerses, ownVerses] = RELOCATED[translationId];
    kjv.relocated = idsOf(book, kjvVerses);
    own.relocated = idsOf(book, ownVerses);
  }
  own.lastId = (id) => {
    let last = lastKjvId(id);
    while (kjv.links.has(last) && !own.links.has(last)) {
      last -= 1;
    }
    while (own.links.has(last + 1)) {
      last += 1;
    }
    return last;
  };
  return {kjv, own};
}

const sidesByTranslation = new Map();

function sidesOf(translationId) {
  if (!sidesByTranslation.has(translationId)) {
    sidesByTranslation.set(translationId, buildSides(translationId));
  }
  return sidesByTranslation.get(translationId);
}

function mapRenumbered({start, end}, from, to) {
  const linked = [...from.links].filter(([id]) => id >= start && id <= end);
  if (linked.length === 0) {
    return {start, end};
  }
  const first = Math.max(start, inChapterOf(start, 1));
  const last = Math.max(first, Math.min(end, from.lastId(end)));
  const ids = [
    ...[first, last].filter((id) => !from.links.has(id)),
    ...linked.flatMap(([, opposite]) => opposite),
  ];
  const mapped = {start: Math.min(...ids), end: Math.max(...ids)};

  const staysWholeChapters =
    verseOf(start) === CHAPTER_START &&
    verseOf(end) === CHAPTER_END &&
    verseOf(mapped.start) === 1 &&
    mapped.end === to.lastId(mapped.end);
  return staysWholeChapters
    ? {
        start: inChapterOf(mapped.start, CHAPTER_START),
        end: inChapterOf(mapped.end, CHAPTER_END),
      }
    : mapped;
}

/** One range can't hold both a far-moved passage and its old neighbours. */
function mapRange({start, end}, from, to) {
  const startIndex = from.relocated.indexOf(start);
  const endIndex = from.relocated.indexOf(end);
  if (startIndex >= 0 && end <= inChapterOf(start, CHAPTER_END)) {
    return {
      start: to.relocated[startIndex],
      end: to.relocated[endIndex < 0 ? to.relocated.length - 1 : endIndex],
    };
  }
  const remainder = {
    start: startIndex < 0 ? start : firstOfNextChapter(start),
    end: endIndex < 0 ? end : from.relocated[0] - 1,
  };
  return mapRenumbered(remainder, from, to);
}

/** The KJV range that holds the words of a range in a translation's numbers. */
export function toKjv(translationId, range) {
  const {kjv, own} = sidesOf(translationId);
  return mapRange(range, own, kjv);
}

/** The range in a translation's numbers that holds the words of a KJV range. */
export function fromKjv(translationId, range) {
  const {kjv, own} = sidesOf(translationId);
  return mapRange(range, kjv, own);
}

/** A KJV number that the translation doesn't use leads to where its words are. */
export function inOwnNumbers(translationId, range) {
  const ownOf = (id) => {
    const verse = verseRange(id);
    const asKjv = toKjv(translationId, verse);
    const isKjvNumber = asKjv.start === id && asKjv.end === id;
    return isKjvNumber ? fromKjv(translationId, verse) : verse;
  };
  const [from, to] = [ownOf(range.start), ownOf(range.end)];
  const isInside = (id, {start, end}) => start <= id && id <= end;
  const start = isInside(range.start, from) ? range.start : from.start;
  const end = isInside(range.end, to) ? range.end : to.end;
  return start <= end ? {start, end} : range;
}
