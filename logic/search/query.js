import {foldLetters} from './fold.js';
import {
  followsApostrophe,
  groupWords,
  isCharacter,
  tokenize,
} from './tokens.js';

export const MAX_QUERY_LENGTH = 200;

const MIN_PREFIX_LENGTH = 3;
const QUOTE = /["“”„‟«»「」『』〝〞]/;
// Single quotes count where they enclose words, as an apostrophe never does.
const SINGLE_QUOTED = /(^|\s)['‚‹]+([^\s'’].*?)['’›]+(?![\p{L}\p{N}'’])/gu;
// Invisible characters, and the lone letters of a Korean syllable being typed.
const IGNORED = /[\p{Cf}\u1100-\u11ff]/gu;

/** Whether a query must be refused. An emoji counts as one character. */
export const isQueryTooLong = (query) =>
  query.length > 2 * MAX_QUERY_LENGTH || [...query].length > MAX_QUERY_LENGTH;

/** The terms of a word's other printed form, if it has one. */
function otherForm(tokens) {
  const joined = tokens.map((token) => token.text).join('');
  if (isCharacter(tokens[0])) {
    // The Union Version is printed with either word for God, and ours has 神.
    return joined.includes('上帝') && [...joined.replaceAll('上帝', '神')];
  }
  return (
    tokens.length > 1 && !tokens.slice(1).some(followsApostrophe) && [joined]
  );
}

/** The ways in which a typed word may be printed, each a row of terms. */
function readingsOf(tokens, isQuoted) {
  const parts = tokens.map((token) => token.text);
  return [parts, otherForm(tokens)].filter(Boolean).map((reading) =>
    reading.map((term, index) => ({
      term,
      isPrefix:
        !isQuoted &&
        index === reading.length - 1 &&
        term.length >= MIN_PREFIX_LENGTH,
    })),
  );
}

const readWords = (text, isQuoted) =>
  groupWords(tokenize(text)).map((tokens) => ({
    key: JSON.stringify([isQuoted, tokens.map((token) => token.text)]),
    characterCount: tokens.filter(isCharacter).length,
    readings: readingsOf(tokens, isQuoted),
  }));

/**
 * The clauses that a verse must all hold. A clause is a row of words: those of
 * a quoted phrase, or just one. A quote that is still open counts for nothing.
 */
export function parseQuery(query) {
  const text = foldLetters(query.replace(/[‘ʼ′´`]/g, "'")).replace(IGNORED, '');
  const pieces = (
    QUOTE.test(text) ? text : text.replace(SINGLE_QUOTED, '$1"$2"')
  ).split(QUOTE);
  return pieces
    .flatMap((piece, index) =>
      index % 2 === 1 && index < pieces.length - 1
        ? [readWords(piece, true)]
        : readWords(piece, false).map((word) => [word]),
    )
    .filter((clause) => clause.length > 0);
}
