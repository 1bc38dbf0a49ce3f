import {foldLetters} from '../../../logic/search/fold.js';

const WORD = /\p{sc=Han}|\p{sc=Hangul}|[\p{sc=Latin}\p{N}\p{M}]+|\p{L}+/gu;
const ELLIPSIS = /\.{3}|…+|\[[^\]]*]/;

const wordsOf = (text) =>
  [...text.matchAll(WORD)].map(({0: word, index}) => ({
    key: foldLetters(word),
    start: index,
    end: index + word.length,
  }));

export const hasWords = (text) => wordsOf(text).length > 0;

/** A word or two in quotation marks names a term; it doesn't quote a verse. */
export function isTerm(quoted) {
  const isSyllabic = /[\p{sc=Han}\p{sc=Hangul}]/u.test(quoted);
  return wordsOf(quoted).length <= (isSyllabic ? 4 : 2);
}

/** The quoted words as the passage prints them, or null if it hasn't them. */
export function exactWords(quoted, text) {
  const words = wordsOf(text);
  const pieces = [];
  let from = 0;
  for (const piece of quoted.split(ELLIPSIS).map(wordsOf)) {
    if (piece.length > 0) {
      const at = words.findIndex(
        (word, index) =>
          index >= from &&
          piece.every(({key}, step) => key === words[index + step]?.key),
      );
      if (at < 0) {
        return null;
      }
      from = at + piece.length;
      pieces.push(text.slice(words[at].start, words[from - 1].end));
    }
  }
  return pieces.join(' … ') || null;
}

/** Neighbouring letters, which another translation's wording mostly shares. */
function shinglesOf(text) {
  const letters = wordsOf(text)
    .map(({key}) => key)
    .join('');
  const size = /^\p{sc=Latin}/u.test(letters) ? 4 : 2;
  return Array.from({length: letters.length - size + 1}, (_, at) =>
    letters.slice(at, at + size),
  );
}

const MIN_LIKENESS = 0.4;

/** `{passage, verse}` for the verse that a quotation misremembers, or null. */
export function likestVerse(quoted, passages) {
  const wanted = shinglesOf(quoted);
  let best = {likeness: MIN_LIKENESS, found: null};
  for (const passage of passages) {
    for (const verse of passage.verses) {
      const held = new Set(shinglesOf(verse));
      const likeness =
        wanted.filter((one) => held.has(one)).length / wanted.length;
      if (likeness > best.likeness) {
        best = {likeness, found: {passage, verse}};
      }
    }
  }
  return best.found;
}
