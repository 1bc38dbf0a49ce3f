import {fromKjv, toKjv} from '../bible/numbering.js';
import {verseRange} from '../bible/verseIds.js';
import {NAMES_IN_THE_TEXT} from './everydayWords.js';
import {isOneOf} from './lexer.js';
import {readNames, weightOf} from './names.js';
import {isReal, openText, readPassage} from './passages.js';

const QUOTED = /^\s*["“„«「『]/;

function skipMarks(tokens, index) {
  let next = index;
  while (tokens[next]?.type === 'mark') {
    next++;
  }
  return next;
}

const endsText = (tokens, index) => {
  const rest = tokens.slice(index, index + 2).map((token) => token.text);
  const next = rest.join('') === '까지' ? index + 2 : index;
  return skipMarks(tokens, next) === tokens.length;
};

/** A name with no number is also a word to search for, so it must be distinct. */
function meaningOfName({book, outsideCanon, key, isFull, isPrefix}) {
  if (outsideCanon) {
    const isDistinct = weightOf(key) > 4 && !NAMES_IN_THE_TEXT.has(key);
    return isDistinct ? {kind: 'outsideCanon', name: outsideCanon} : null;
  }
  const isDistinct = isFull || weightOf(key) >= (isPrefix ? 4 : 3);
  return isDistinct ? {kind: 'book', book} : null;
}

/** A KJV number that the translation doesn't use leads to where its words are. */
function inOwnNumbers(range, translationId) {
  const ownOf = (id) => {
    const verse = verseRange(id);
    const asKjv = toKjv(translationId, verse);
    const isKjvNumber = asKjv.start === id && asKjv.end === id;
    return isKjvNumber ? fromKjv(translationId, verse) : verse;
  };
  const [from, to] = [ownOf(range.start), ownOf(range.end)];
  const isInside = (id, {start, end}) => start <= id && id <= end;
  const start = isInside(range.start, from) ? range.start : from.start;
  const end = isInside(range.end, to) ? range.end : to.end;
  return start <= end ? {start, end} : range;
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
    if (longest?.name.outsideCanon && endsText(tokens, longest.next)) {
      return {kind: 'outsideCanon', name: longest.name.outsideCanon};
    }
    const passage = passages.find(isReal);
    if (!passage) {
      return null;
    }
    for (const {range} of passage.items) {
      ranges.push(translationId ? inOwnNumbers(range, translationId) : range);
    }
    if (endsText(tokens, passage.next)) {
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
