import {inOwnNumbers} from '../bible/numbering.js';
import {NAMES_IN_THE_TEXT} from './everydayWords.js';
import {isOneOf} from './lexer.js';
import {readNames, weightOf} from './names.js';
import {isReal, openText, readPassage} from './passages.js';
import {CITATION_ENDING} from './vocabulary.js';

const MAX_ENDING_TOKENS = 12;
const QUOTED = /^\s*["“„«「『]/;

function skipMarks(tokens, index) {
  let next = index;
  while (tokens[next]?.type === 'mark') {
    next++;
  }
  return next;
}

const endsText = (tokens, index) => skipMarks(tokens, index) === tokens.length;

const endsCitation = (tokens, index) =>
  endsText(tokens, index) ||
  (tokens.length - index <= MAX_ENDING_TOKENS &&
    CITATION_ENDING.test(
      tokens
        .slice(index)
        .filter((token) => token.type !== 'mark')
        .map((token) => token.folded)
        .join(''),
    ));

/** A name with no number is also a word to search for, so it must be distinct. */
function meaningOfName({book, outsideCanon, key, isFull, isPrefix}) {
  if (outsideCanon) {
    const isDistinct = weightOf(key) > 4 && !NAMES_IN_THE_TEXT.has(key);
    return isDistinct ? {kind: 'outsideCanon', name: outsideCanon} : null;
  }
  const isDistinct = isFull || weightOf(key) >= (isPrefix ? 4 : 3);
  return isDistinct ? {kind: 'book', book} : null;
}

function readPassages(source, start) {
  const {tokens, translationId} = source;
  const ranges = [];
  let index = start;
  while (true) {
    const passages = readNames(source, index)
      .map((name) => readPassage(source, name))
      .filter(Boolean);
    const [longest] = passages;
    if (longest?.name.outsideCanon && endsCitation(tokens, longest.next)) {
      return {kind: 'outsideCanon', name: longest.name.outsideCanon};
    }
    const passage = passages.find(isReal);
    if (!passage) {
      return null;
    }
    for (const {range} of passage.items) {
      ranges.push(translationId ? inOwnNumbers(translationId, range) : range);
    }
    if (endsCitation(tokens, passage.next)) {
      return {kind: 'passage', ranges};
    }
    index = skipMarks(tokens, passage.next);
    if (
      isOneOf(source.listWords, tokens, index) &&
      readNames(source, index).length === 0
    ) {
      index++;
    }
  }
}

/**
 * What the whole of a typed text means as a reference: null,
 * `{kind: 'passage', ranges}`, `{kind: 'book', book}` or
 * `{kind: 'outsideCanon', name}`. Ranges are in the numbering of
 * `translationId`, or in the KJV's without one.
 */
export function parseReference(text, {locales, translationId} = {}) {
  const source = openText(text, {locales, translationId, isProse: false});
  const start = skipMarks(source.tokens, 0);
  const [name] = readNames(source, start);
  if (name && endsText(source.tokens, name.next)) {
    return QUOTED.test(text) ? null : meaningOfName(name);
  }
  return readPassages(source, start);
}
