import {namesIn} from '../bible/bookNames.js';
import {isOneOf, lex, tokenAt} from './lexer.js';
import {ORDINALS, ORDINAL_ENDINGS, TITLE_WORDS} from './vocabulary.js';

const MAX_TITLE_TOKENS = 8;
const AMBIGUOUS = {};
const OTHER_SCRIPT = {'zh-Hans': 'zh-Hant', 'zh-Hant': 'zh-Hans'};

/** Letters in a name; a Chinese or Korean character says as much as two. */
export const weightOf = (key) =>
  key.length + (key.match(/[\u3400-\ud7a3]/g)?.length ?? 0);

const extend = (key, piece) =>
  /[a-zà-ÿ]$/.test(key) && /^[a-zà-ÿ]/.test(piece)
    ? `${key} ${piece}`
    : key + piece;

const keyOf = (tokens, field) =>
  tokens.reduce((key, token) => extend(key, token[field]), '');

function buildTable(locale) {
  const table = {typed: new Map(), folded: new Map(), starts: new Map()};
  const add = (name, meaning) => {
    const tokens = lex(name).filter((token) => token.type !== 'mark');
    const folded = keyOf(tokens, 'folded');
    table.typed.set(keyOf(tokens, 'text'), meaning);
    table.folded.set(folded, meaning).set(folded.replace(/ /g, ''), meaning);
    for (let length = 1; length <= folded.length; length++) {
      const start = folded.slice(0, length);
      const known = table.starts.get(start);
      if (!known) {
        table.starts.set(start, meaning.book ? meaning : AMBIGUOUS);
      } else if (meaning.book && known.book !== meaning.book) {
        table.starts.set(start, AMBIGUOUS);
      }
    }
  };
  const {books, outsideCanon} = namesIn(locale);
  books.forEach((names, index) =>
    names.forEach((name) =>
      add(name, {book: index + 1, isFull: name === names[0], locale}),
    ),
  );
  for (const names of outsideCanon) {
    names.forEach((name) => add(name, {outsideCanon: names[0], locale}));
  }
  return table;
}

const builtTables = {};

/** The name tables to try, in order: the given locales, then English. */
export function tablesFor(locales) {
  const tried = locales.flatMap((locale) => [
    locale,
    OTHER_SCRIPT[locale] ?? locale,
  ]);
  return [...new Set([...tried, 'en'])].map(
    (locale) => (builtTables[locale] ??= buildTable(locale)),
  );
}

function lookUp(tables, typed, folded) {
  const first = (map, key) =>
    tables.find((table) => table[map].has(key))?.[map].get(key);
  const listed = first('typed', typed) ?? first('folded', folded);
  if (listed) {
    return listed;
  }
  const begun = weightOf(folded) >= 3 && first('starts', folded);
  return begun?.book ? {...begun, isFull: false, isPrefix: true} : null;
}

function addNamesFrom(names, {tokens, tables, isProse}, index, ordinal) {
  let typed = ordinal;
  let folded = ordinal;
  for (let next = index; next < tokens.length; next++) {
    const token = tokens[next];
    if (token.text === '-' && tokenAt(tokens, next - 1).type === 'word') {
      continue;
    }
    if (isProse && token.startsLine && folded) {
      return;
    }
    typed = extend(typed, token.text);
    folded = extend(folded, token.folded);
    const key = folded;
    const meaning = lookUp(tables, typed, key);
    if (meaning) {
      names.push({...meaning, key, first: index, next: next + 1});
    }
    if (!tables.some((table) => table.starts.has(key))) {
      return;
    }
  }
}

function addTitledNames(names, source, index, ordinal) {
  const {tokens} = source;
  for (let next = index; next <= index + MAX_TITLE_TOKENS; next++) {
    if (tokenAt(tokens, next).type === 'word') {
      addNamesFrom(names, source, next, ordinal);
    }
    const isEnding =
      ordinal && next < index + 3 && isOneOf(ORDINAL_ENDINGS, tokens, next);
    if (!isEnding && !isOneOf(TITLE_WORDS, tokens, next)) {
      return;
    }
  }
}

/** "1. John" in a list, "verse 1 of John", and "segundo João", "according to John". */
function isFalseOrdinal(tokens, index) {
  const [first, second, third] = [0, 1, 2].map((step) =>
    tokenAt(tokens, index + step),
  );
  if (first.type === 'word') {
    return first.folded === 'segundo' && second.folded === 'joao';
  }
  return (
    (second.text === '.' && third.isSpaced) ||
    ['of', 'to'].includes(second.text)
  );
}

function readNumberedNames(source, index) {
  const {tokens, isProse} = source;
  const {folded} = tokenAt(tokens, index);
  const ordinal = ORDINALS.findIndex((words) => words.has(folded)) + 1;
  if (!ordinal || (isProse && isFalseOrdinal(tokens, index))) {
    return [];
  }
  const names = [];
  addTitledNames(names, source, index + 1, String(ordinal));
  if (names.length > 0 || ordinal < 3) {
    return names;
  }
  // "3 Peter" and "4 John" are read as names too, but of no book.
  addTitledNames(names, source, index + 1, '1');
  return names.map((name) => ({...name, book: 0}));
}

/**
 * Every book name that starts at `index`, longest first, each as
 * `{book | outsideCanon, locale, isFull, isPrefix, key, first, next}`.
 * `first` is the name's own first token, after any ordinal or title.
 */
export function readNames(source, index) {
  const {tokens, isProse} = source;
  const {type} = tokenAt(tokens, index);
  const names = readNumberedNames(source, index);
  if (type === 'word' && !isProse) {
    addTitledNames(names, source, index, '');
  } else if (type === 'word' || type === 'character') {
    addNamesFrom(names, source, index, '');
  }
  return names.sort((a, b) => b.next - a.next);
}
