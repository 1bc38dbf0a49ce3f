import {BOOK_COUNT, FIRST_NEW_TESTAMENT_BOOK} from './books.js';

/** The first and last book of each. */
export const TESTAMENTS = {
  old: [1, FIRST_NEW_TESTAMENT_BOOK - 1],
  new: [FIRST_NEW_TESTAMENT_BOOK, BOOK_COUNT],
};
