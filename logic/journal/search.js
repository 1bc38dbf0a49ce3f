import {foldLetters} from '../search/fold.js';

const MAX_WORDS = 20;

export const searchTextOf = ({title, body}) => foldLetters(`${title}\n${body}`);

/** An entry matches when its search text holds each of these. */
export const searchWords = (query) =>
  [...new Set(foldLetters(query).match(/[\p{L}\p{N}\p{S}]+/gu))].slice(
    0,
    MAX_WORDS,
  );
