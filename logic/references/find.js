import {
  CHINESE_LEAD_INS,
  DETERMINERS,
  EVERYDAY_ABBREVIATIONS,
  EVERYDAY_NAMES,
  UNITS,
} from './everydayWords.js';
import {readInventedCitation} from './invented.js';
import {isOneOf, tokenAt} from './lexer.js';
import {readNames} from './names.js';
import {isReal, openText, readPassage} from './passages.js';

const HIGHEST_NUMBER = 176;

function isWordCitation({tokens}, passage, start) {
  const {name, point} = passage;
  const {isCapitalised} = tokens[name.first];
  const hasVerse = point.verse !== undefined;
  if (EVERYDAY_ABBREVIATIONS.has(name.key) && !name.isFull) {
    const isLabelled = hasVerse || tokens[name.next].text === '.';
    return isCapitalised && isLabelled && isReal(passage);
  }
  if (name.isPrefix) {
    return isCapitalised && hasVerse;
  }
  if (EVERYDAY_NAMES.has(name.key) && !isCapitalised) {
    return isReal(passage) && !isOneOf(DETERMINERS, tokens, start - 1);
  }
  // "I read Job. 3 friends came" is two sentences.
  const endsSentence = name.isFull && tokens[name.next].text === '.';
  return hasVerse || (!endsSentence && (isCapitalised || isReal(passage)));
}

function isCharacterCitation({tokens}, passage, start) {
  const {name, point} = passage;
  const isBare = point.number !== undefined;
  if (isBare && (point.isSpelled || name.isPrefix || name.key.length === 1)) {
    return false;
  }
  const beginsWord =
    tokens[start].isSpaced ||
    tokenAt(tokens, start - 1).type !== 'character' ||
    isOneOf(CHINESE_LEAD_INS, tokens, start - 1);
  if (name.key.length === 1) {
    const isEveryday = EVERYDAY_ABBREVIATIONS.has(name.key);
    return beginsWord && (!isEveryday || (point.verse > 0 && isReal(passage)));
  }
  return beginsWord || name.isFull || name.key.length > 2 || isReal(passage);
}

/** Whether a name and its numbers are meant as a citation, real or not. */
function isCitation(source, passage, start) {
  const {tokens} = source;
  const {name, point} = passage;
  const isAmount =
    point.number > HIGHEST_NUMBER ||
    (isOneOf(UNITS, tokens, passage.items[0].next) &&
      (point.number !== undefined || EVERYDAY_ABBREVIATIONS.has(name.key)));
  if (isAmount || tokens[name.next].startsLine) {
    return false;
  }
  return tokens[name.first].type === 'word'
    ? isWordCitation(source, passage, start)
    : isCharacterCitation(source, passage, start);
}

/** The real start of a list is one citation, and the rest of it another. */
function citationsOf({name, items, next}, first) {
  if (name.outsideCanon) {
    return [{first, next, ranges: [], outsideCanon: true}];
  }
  const unreal = items.findIndex((item) => !item.range);
  const real = unreal < 0 ? items : items.slice(0, unreal);
  const ranges = real.map((item) => item.range);
  if (unreal <= 0) {
    return [{first, next, ranges}];
  }
  return [
    {first, next: items[unreal - 1].next, ranges},
    {first: items[unreal].first, next, ranges: []},
  ];
}

function readCitations(source, index, floor) {
  const passages = readNames(source, index)
    .map((name) => readPassage(source, name))
    .filter(Boolean);
  const meant = passages.filter((each) => isCitation(source, each, index));
  if (meant.length > 0) {
    return citationsOf(meant.find(isReal) ?? meant[0], index);
  }
  const isKnownWord =
    passages.length > 0 && source.tokens[index].type === 'word';
  const invented = !isKnownWord && readInventedCitation(source, index, floor);
  return invented ? [{...invented, ranges: []}] : [];
}

/**
 * The citations in prose, each `{index, length, ranges}` in KJV numbering.
 * `ranges` is empty for one that doesn't exist, and such a citation has
 * `outsideCanon: true` if it names a book that these Bibles don't include.
 */
export function findReferences(prose, {locales} = {}) {
  const source = openText(prose, {locales, isProse: true});
  const {tokens} = source;
  const found = [];
  let floor = 0;
  for (let at = 0; at < tokens.length; at = Math.max(at + 1, floor)) {
    for (const {first, next, ...meaning} of readCitations(source, at, floor)) {
      const index = tokens[first].start;
      found.push({index, length: tokens[next - 1].end - index, ...meaning});
      floor = next;
    }
  }
  return found;
}
