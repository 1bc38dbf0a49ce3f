import {OSIS_CODES, USFM_CODES} from '../../logic/bible/books.js';
import {LOCALES} from '../../logic/localization/locales.js';
import {readNames, tablesFor, weightOf} from '../../logic/references/names.js';
import {BEREAN_CODES} from './publicRecordings.js';

const BOOKS_BY_CODE = new Map(
  [USFM_CODES, OSIS_CODES, BEREAN_CODES].flatMap((codes) =>
    codes.map((code, index) => [code.toLowerCase(), index + 1]),
  ),
);

function codesAt(tokens, index) {
  const {type, text} = tokens[index];
  const length = type === 'number' ? 2 : 1;
  const key = type === 'number' ? text + tokens[index + 1]?.text : text;
  const book = BOOKS_BY_CODE.get(key);
  return book ? [{book, key, next: index + length}] : [];
}

const isInside = (name, other) =>
  other.start <= name.start &&
  name.next <= other.next &&
  other.next - other.start > name.next - name.start;

/** Short forms such as "Am" and "Da" turn up in the rest of a name by chance. */
const isDistinct = ({isFull, isPrefix, key}) =>
  isFull || (!isPrefix && weightOf(key) >= 3);

/**
 * The books that lexed words could name, each as `{book, key, next, isClear}`.
 * The translation's language, English and the codes outrank other languages.
 */
export function booksNamed(tokens, locale) {
  const readIn = (language, index) =>
    readNames({tokens, tables: tablesFor([language]), isProse: false}, index);
  const names = tokens
    .flatMap((_, start) => {
      const own = [...codesAt(tokens, start), ...readIn(locale, start)];
      const foreign = LOCALES.flatMap((other) => readIn(other, start));
      return [
        ...own.map((name) => ({...name, start, isOwn: true})),
        ...foreign.map((name) => ({...name, start})),
      ];
    })
    .filter(({book}) => book !== 0);
  const whole = names.filter(
    (name) => !names.some((other) => isInside(name, other)),
  );
  const fillsName = ({start, next}) =>
    tokens.every(
      ({type}, index) => type === 'number' || (index >= start && index < next),
    );
  const rankOf = (name) =>
    (isDistinct(name) ? 0 : 4) + (name.isPrefix ? 2 : 0) + (name.isOwn ? 0 : 1);
  const best = Math.min(...whole.map(rankOf));
  return whole
    .filter((name) => rankOf(name) === best)
    .map((name) => ({...name, isClear: isDistinct(name) || fillsName(name)}));
}
