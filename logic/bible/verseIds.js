/**
 * A verse id is the integer bbcccvvv, so ids sort in Bible order.
 * A range is `{start, end}`, both included. Whole chapters run from verse 0
 * to verse 999, which holds in every translation's numbering.
 */
export const CHAPTER_START = 0;
export const CHAPTER_END = 999;

export const verseId = (book, chapter, verse) =>
  book * 1_000_000 + chapter * 1000 + verse;

export const splitVerseId = (id) => ({
  book: Math.floor(id / 1_000_000),
  chapter: Math.floor(id / 1000) % 1000,
  verse: id % 1000,
});

export const verseRange = (start, end = start) => ({start, end});

export const chapterRange = (book, chapter, endChapter = chapter) => ({
  start: verseId(book, chapter, CHAPTER_START),
  end: verseId(book, endChapter, CHAPTER_END),
});

export const rangesOverlap = (a, b) => a.start <= b.end && b.start <= a.end;
