import {CHINESE_LEAD_INS, NOT_BOOKS, UNITS} from './everydayWords.js';
import {isOneOf, skip, tokenAt} from './lexer.js';
import {readPassage, readPointAfter} from './passages.js';
import {AFTER_NAME, COLONS} from './vocabulary.js';

const MAX_NAME_CHARACTERS = 7;
const BOOK_ENDING = /..([书書记記传傳录錄篇]|福音|[^에]서|기|록|복음)$/;
const KOREAN_PARTICLE = /([은는이가을를에의도와과로]|에서|부터|까지)$/;

const looksLikeTime = ({tokens}, point) =>
  point.chapter <= 24 &&
  isOneOf(COLONS, tokens, point.next - 2) &&
  /^[0-5]\d$/.test(tokens[point.next - 1].text);

function startOfWordName({tokens}, last, floor) {
  const word = tokens[last];
  if (!word.isCapitalised || word.text.length < 3) {
    return null;
  }
  const isNumbered = last > floor && /^[1-4]$/.test(tokens[last - 1].text);
  return NOT_BOOKS.has(word.folded) ? null : last - Number(isNumbered);
}

function startOfCharacterName(source, last, floor, point) {
  const {tokens} = source;
  let first = last;
  while (
    first > Math.max(floor, last - MAX_NAME_CHARACTERS) &&
    !tokens[first].isSpaced &&
    tokens[first - 1].type === 'character' &&
    !isOneOf(CHINESE_LEAD_INS, tokens, first - 1)
  ) {
    first--;
  }
  const name = tokens
    .slice(first, last + 1)
    .map((token) => token.text)
    .join('');
  const isName =
    name.length >= 3 &&
    name.length <= 5 &&
    !KOREAN_PARTICLE.test(name) &&
    !looksLikeTime(source, point);
  return isName || BOOK_ENDING.test(name) ? first : null;
}

/**
 * A citation of an unknown book whose name ends at `last`, such as
 * "Hezekiah 3:1", as `{first, next}` or null. It starts at `floor` or later.
 */
export function readInventedCitation(source, last, floor) {
  const {tokens} = source;
  const {type} = tokens[last];
  const number = tokenAt(tokens, skip(AFTER_NAME, tokens, last + 1));
  if (type === 'mark' || type === 'number' || number.startsLine) {
    return null;
  }
  const name = {next: last + 1};
  const point = readPointAfter(source, name);
  const {chapter, verse, separator, next} = point ?? {};
  const isCitation =
    chapter !== undefined &&
    verse !== undefined &&
    (separator === ':' || type === 'character') &&
    !isOneOf(UNITS, tokens, next);
  if (!isCitation) {
    return null;
  }
  const first =
    type === 'word'
      ? startOfWordName(source, last, floor)
      : startOfCharacterName(source, last, floor, point);
  return first === null ? null : {first, next: readPassage(source, name).next};
}
