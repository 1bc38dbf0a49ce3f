import {BOOK_TABLE} from './bookTable.js';

export const BOOK_COUNT = 66;
export const FIRST_NEW_TESTAMENT_BOOK = 40;

/** Books are numbered from 1, so a book's codes are at `book - 1`. */
export const USFM_CODES = BOOK_TABLE.map(([usfm]) => usfm);
export const OSIS_CODES = BOOK_TABLE.map(([, osis]) => osis);

const verseCounts = (book) => BOOK_TABLE[book - 1]?.[2] ?? [];

/** 0 for a book that doesn't exist. */
export const chapterCount = (book) => verseCounts(book).length;

/** 0 for a chapter that doesn't exist. */
export const kjvVerseCount = (book, chapter) =>
  verseCounts(book)[chapter - 1] ?? 0;

export function nextChapter({book, chapter}) {
  if (chapter < chapterCount(book)) {
    return {book, chapter: chapter + 1};
  }
  return book < BOOK_COUNT ? {book: book + 1, chapter: 1} : null;
}

export function previousChapter({book, chapter}) {
  if (chapter > 1) {
    return {book, chapter: chapter - 1};
  }
  return book > 1 ? {book: book - 1, chapter: chapterCount(book - 1)} : null;
}
