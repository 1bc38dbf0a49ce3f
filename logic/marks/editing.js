import {kjvVerseCount} from '../bible/books.js';
import {toKjv} from '../bible/numbering.js';
import {
  rangesOverlap,
  splitVerseId,
  verseId,
  verseRange,
} from '../bible/verseIds.js';
import {fromWire, toWire} from '../references/wire.js';

// Each function gives the changes to save: whole marks, or new ones without
// an id. `ranges` are verses of one chapter, in the translation's own numbering.

function nextKjvId(id) {
  const {book, chapter, verse} = splitVerseId(id);
  return verse < kjvVerseCount(book, chapter)
    ? id + 1
    : verseId(book, chapter + 1, 1);
}

function idsIn({start, end}, nextId) {
  const ids = [];
  for (let id = start; id <= end; id = nextId(id)) {
    ids.push(id);
  }
  return ids;
}

/** Verse by verse, since neighbours here may stand apart in the KJV. */
function kjvIdsOf(translationId, ranges) {
  const ids = ranges
    .flatMap((range) => idsIn(range, (id) => id + 1))
    .flatMap((id) => idsIn(toKjv(translationId, verseRange(id)), nextKjvId));
  return [...new Set(ids)].sort((a, b) => a - b);
}

function inKjv(translationId, ranges) {
  const runs = [];
  for (const id of kjvIdsOf(translationId, ranges)) {
    const run = runs.at(-1);
    if (run && nextKjvId(run.end) === id) {
      run.end = id;
    } else {
      runs.push(verseRange(id));
    }
  }
  return runs;
}

const newMark = (translationId, verseRef, fields) => ({
  translationId,
  verseRef,
  color: null,
  noteText: null,
  deleted: false,
  ...fields,
});

export const removed = (mark) => ({...mark, noteText: null, deleted: true});

export function marksOn(marks, translationId, ranges) {
  const kjvRanges = inKjv(translationId, ranges);
  return marks.filter(({verseRef}) => {
    const marked = fromWire(verseRef);
    return kjvRanges.some((range) => rangesOverlap(range, marked));
  });
}

/** One highlight per KJV verse, so that any part can be recoloured later. */
export function highlightChanges(marks, translationId, ranges, color) {
  const old = marksOn(marks, translationId, ranges).filter(
    ({kind}) => kind === 'highlight',
  );
  if (color === null) {
    return old.map(removed);
  }
  const verses = new Set(
    kjvIdsOf(translationId, ranges).map((id) => toWire(verseRange(id))),
  );
  const changed = old.map((mark) =>
    verses.delete(mark.verseRef) ? {...mark, color} : removed(mark),
  );
  const added = [...verses].map((verseRef) =>
    newMark(translationId, verseRef, {kind: 'highlight', color}),
  );
  return [...changed, ...added];
}

export function bookmarkChanges(marks, translationId, ranges) {
  const old = marksOn(marks, translationId, ranges).filter(
    ({kind}) => kind === 'bookmark',
  );
  return old.length > 0
    ? old.map(removed)
    : inKjv(translationId, ranges).map((range) =>
        newMark(translationId, toWire(range), {kind: 'bookmark'}),
      );
}

/** One note covers a whole selection, gaps included. */
export const noteReference = (translationId, ranges) =>
  toWire(toKjv(translationId, verseRange(ranges[0].start, ranges.at(-1).end)));

export const newNote = (translationId, verseRef) =>
  newMark(translationId, verseRef, {kind: 'note', noteText: ''});
