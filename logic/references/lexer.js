import {foldLetters} from '../search/fold.js';

const CHARACTER =
  '[\\u3007\\u3400-\\u9fff\\uf900-\\ufaff\\uac00-\\ud7a3]|' +
  '[\\u1100-\\u115f][\\u1160-\\u11ff]{0,2}';
const TOKEN = new RegExp(
  `([0-9０-９]+)|(${CHARACTER})|` +
    `((?:(?!${CHARACTER})[\\p{L}\\p{Nl}]\\p{M}*)+)|[^\\s\\p{Cf}]`,
  'gu',
);
const ASCII = /^[ -~]*$/;
const END = {type: 'end', text: '', folded: '', isSpaced: true};

function typeOf([, digits, character, word]) {
  if (digits) {
    return 'number';
  }
  if (character) {
    return 'character';
  }
  return word ? 'word' : 'mark';
}

/**
 * Splits text into numbers, words, single Chinese or Korean characters and
 * marks. `text` is in lower case and normal width, `folded` has no accents
 * either, and `start` and `end` are places in the original.
 */
export function lex(source) {
  const tokens = [];
  let consumed = 0;
  for (const match of source.matchAll(TOKEN)) {
    const [printed] = match;
    const isPlain = ASCII.test(printed);
    const normal = isPlain ? printed : printed.normalize('NFKC');
    const text = normal.toLowerCase();
    tokens.push({
      type: typeOf(match),
      text,
      folded: isPlain ? text : foldLetters(text),
      isCapitalised: normal[0] !== text[0],
      isSpaced: match.index > consumed,
      startsLine: source.slice(consumed, match.index).includes('\n'),
      start: match.index,
      end: match.index + printed.length,
    });
    consumed = match.index + printed.length;
  }
  return tokens;
}

/** The token at `index`, or one that matches nothing beyond either end. */
export const tokenAt = (tokens, index) => tokens[index] ?? END;

export const wordSet = (words) => new Set(words.trim().split(/\s+/));

export const isOneOf = (words, tokens, index) =>
  words.has(tokenAt(tokens, index).folded);

/** The index after the token at `index` if it is one of `words`, else `index`. */
export const skip = (words, tokens, index) =>
  isOneOf(words, tokens, index) ? index + 1 : index;
