import {bookName} from '../../logic/bible/bookNames.js';
import {
  BOOK_COUNT,
  FIRST_NEW_TESTAMENT_BOOK,
  chapterCount,
} from '../../logic/bible/books.js';
import {isOneOf, lex} from '../../logic/references/lexer.js';
import {readNumber} from '../../logic/references/numbers.js';
import {CHAPTER_WORDS} from '../../logic/references/vocabulary.js';
import {booksNamed} from './booksNamed.js';

// Larger numbers in a name are years or bit rates, never chapters or verses.
const LARGEST_VERSE = 176;
// Faith Comes By Hearing puts the chapter first: B04___03_John_____ENGWEBN2DA.
const CHAPTER_FIRST = /^[AB]\d\d_+(\d+)_+(\d?[^_]+)_.*$/i;
const BOOK_AND_CHAPTER = /(?<!\d)(\d\d)(\d\d\d)(?!\d)/;
const BIT_RATE = /(?<!\d)\d\d+ ?k(?:bps|bit|b|hz)?(?![a-z])/gi;
// Without the word, "Psalm 119 part 2" has two numbers and is refused.
const PART_WORD = /(?<=\d[^a-z]*)(?:parte?|pt)(?=[^a-z]*\d)/i;
const NEW_TESTAMENT = /(?<![a-z])(nt|(new|nuevo|novo)[^a-z]*testament)/i;

const wordsOf = (text) => lex(text).filter(({type}) => type !== 'mark');
const splitCamelCase = (text) =>
  text.replace(/(?<=\p{Ll})(?=\p{Lu})|(?<=\p{Lu})(?=\p{Lu}\p{Ll})/gu, ' ');
const unpadded = (text) => text.replace(/(?<!\d)0+(?=\d)/g, '');

function numbersFrom(tokens, index) {
  const start = isOneOf(CHAPTER_WORDS, tokens, index) ? index + 1 : index;
  const number = readNumber(tokens, start);
  return number && number.value <= LARGEST_VERSE
    ? [number.value, ...numbersFrom(tokens, number.next)]
    : [];
}

/** Each way to read a name, as `{book, key, numbers}`; numbers follow a book. */
function readingsOf(name, locale) {
  const read = (text) => {
    const tokens = wordsOf(text);
    return booksNamed(tokens, locale).map((found) => ({
      ...found,
      numbers: numbersFrom(tokens, found.next),
    }));
  };
  const spelled = read(name).length > 0 ? name : splitCamelCase(name);
  // "01 John" may be the first track of John, or 1 John.
  return [...read(spelled), ...read(unpadded(spelled))];
}

const isNumber = (folder) => /^\d\d?$/.test(folder);

/**
 * The books that the nearest folder with a book's name could hold, and the one
 * numbered below it: in "John/2", the 2 may be Exodus or a second disc.
 */
function booksOfFolders(folders, locale) {
  const books = [];
  for (const folder of [...folders].reverse()) {
    if (isNumber(folder)) {
      books[0] ??= Number(folder);
      continue;
    }
    const named = readingsOf(folder, locale).filter(({isClear}) => isClear);
    if (named.length > 0) {
      return [...new Set([...books, ...named.map(({book}) => book)])];
    }
  }
  return books;
}

function readNumbersAlone(stem, folderBooks) {
  const numbers = wordsOf(stem.replace(BOOK_AND_CHAPTER, '$1 $2'))
    .filter(({type}) => type === 'number')
    .map(({text}) => Number(text))
    .filter((number) => number <= LARGEST_VERSE);
  const [first, ...rest] = numbers;
  if (rest.length > 0 && [first, undefined].includes(folderBooks[0])) {
    return [{book: first, numbers: rest, isNumbered: true}];
  }
  return folderBooks.map((book) => ({book, numbers}));
}

function toPlace({book, key, numbers}) {
  if (!(book >= 1 && book <= BOOK_COUNT)) {
    return {problem: 'it names none of the 66 books'};
  }
  const name = bookName(book, 'en');
  const [chapter = chapterCount(book) === 1 ? 1 : undefined] = numbers;
  if (chapter === undefined) {
    return {problem: `it names no chapter of ${name}`};
  }
  if (numbers.length > 1) {
    return {problem: `it has more than one number for a chapter of ${name}`};
  }
  return chapter >= 1 && chapter <= chapterCount(book)
    ? {book, chapter, key}
    : {problem: `${name} has no chapter ${chapter}`, book, key};
}

const couldBe = (books) => ({
  problem: `it could be ${[...new Set(books)].map((book) => bookName(book, 'en')).join(' or ')}`,
});

/**
 * The chapter that a file holds, from its name without the extension and the
 * folders above it: `{book, chapter}`, or `{problem}` saying why not. `key` is
 * the book's name as the file spells it.
 */
export function placeFile(folders, name, locale) {
  const stem = name.replace(BIT_RATE, '').replace(PART_WORD, ' ');
  const folderBooks = booksOfFolders(folders, locale);
  const named = readingsOf(stem.replace(CHAPTER_FIRST, '$2 $1'), locale);
  const readings =
    named.length > 0 ? named : readNumbersAlone(stem, folderBooks);
  const [first = {}] = readings;
  if (
    first.isNumbered &&
    first.book < FIRST_NEW_TESTAMENT_BOOK &&
    NEW_TESTAMENT.test([...folders, stem].join('/'))
  ) {
    return {problem: 'its book number may count from Genesis or from Matthew'};
  }

  const inFolder = readings.filter(({book}) => folderBooks.includes(book));
  const outcomes = (inFolder.length > 0 ? inFolder : readings).map(toPlace);
  const places = outcomes.filter(({problem}) => !problem);
  const [place] = places;
  if (!place) {
    return outcomes[0] ?? toPlace({});
  }
  if (places.some(({book}) => book !== place.book)) {
    return couldBe(places.map(({book}) => book));
  }
  // In the folder "John", "1 John 1" may be a track number and John 1.
  const namesake = folderBooks.find((book) =>
    bookName(place.book, 'en').endsWith(` ${bookName(book, 'en')}`),
  );
  return namesake && inFolder.length === 0
    ? couldBe([namesake, place.book])
    : place;
}
