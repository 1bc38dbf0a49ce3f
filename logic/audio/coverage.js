import {BOOK_COUNT, chapterCount} from '../bible/books.js';
import {chapterRange, rangesOverlap} from '../bible/verseIds.js';

// A translation's coverage is {recorded, narrated}: the ranges of whole
// chapters that have a recording, and whether a synthetic voice reads the rest.

export const chaptersOf = (book) =>
  Array.from({length: chapterCount(book)}, (_, index) => ({
    book,
    chapter: index + 1,
  }));

let chapters;
export const everyChapter = () =>
  (chapters ??= Array.from({length: BOOK_COUNT}, (_, index) =>
    chaptersOf(index + 1),
  ).flat());

/** The unbroken runs of the chapters that pass `isRecorded`. */
export function recordedRanges(isRecorded) {
  const ranges = [];
  let run = null;
  for (const place of everyChapter()) {
    const range = isRecorded(place) && chapterRange(place.book, place.chapter);
    if (!range) {
      run = null;
    } else if (run) {
      run.end = range.end;
    } else {
      run = range;
      ranges.push(run);
    }
  }
  return ranges;
}

export function covers({recorded, narrated}, {book, chapter}) {
  const wanted = chapterRange(book, chapter);
  return narrated || recorded.some((range) => rangesOverlap(range, wanted));
}

/** A translation's `hasAudio`. */
export function extentOf(coverage) {
  if (everyChapter().every((place) => covers(coverage, place))) {
    return 'full';
  }
  return coverage.recorded.length > 0 ? 'partial' : 'none';
}
