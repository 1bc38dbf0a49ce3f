import {isOneOf, tokenAt} from './lexer.js';
import {CHAPTER_MARKS, VERSE_MARKS} from './vocabulary.js';

const MAX_NUMERALS = 5;

const valuesOf = (numerals) =>
  [...numerals].map((numeral, value) => [numeral, value]);

const CHINESE = new Map([
  ...valuesOf('零一二三四五六七八九十'),
  ...Object.entries({〇: 0, 廿: 20, 卅: 30, 百: 100}),
]);
const KOREAN = new Map([...valuesOf('영일이삼사오육칠팔구십'), ['백', 100]]);

/** Reads both 一百一十九 and 一一九. */
function addUp(values) {
  let total = 0;
  let digits = 0;
  for (const value of values) {
    if (value < 10) {
      digits = digits * 10 + value;
    } else {
      total += (digits || 1) * value;
      digits = 0;
    }
  }
  return total + digits;
}

function readNumerals(numerals, tokens, index) {
  const values = [];
  let next = index;
  while (
    values.length < MAX_NUMERALS &&
    numerals.has(tokenAt(tokens, next).text) &&
    (next === index || !tokens[next].isSpaced)
  ) {
    values.push(numerals.get(tokens[next++].text));
  }
  return next > index ? {value: addUp(values), next, isSpelled: true} : null;
}

/** `{value, next, isSpelled}` for digits or numerals at `index`, or null. */
export function readNumber(tokens, index) {
  const {type, text} = tokenAt(tokens, index);
  if (type !== 'character') {
    return type === 'number' ? {value: Number(text), next: index + 1} : null;
  }
  // Korean numerals are everyday syllables too, so they need their counter.
  const korean = readNumerals(KOREAN, tokens, index);
  const isCounted = (marks) => isOneOf(marks, tokens, korean.next);
  return korean && [CHAPTER_MARKS, VERSE_MARKS].some(isCounted)
    ? korean
    : readNumerals(CHINESE, tokens, index);
}
