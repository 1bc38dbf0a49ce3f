import {lettersOf} from './tags.js';

const SECOND_CORINTHIANS = 47;
const THIRD_JOHN = 64;
const REVELATION = 66;

/** Moves the words of the few Greek verses that the KJV divides otherwise. */
export function renumberAsKjv(book, chapters) {
  if (book === SECOND_CORINTHIANS) {
    const verses = chapters[13];
    const {words} = verses[12];
    const greeting = words.findIndex(
      ({text}) => lettersOf(text) === 'ασπαζονται',
    );
    verses[14] = verses[13];
    verses[13] = {words: words.splice(greeting)};
  } else if (book === THIRD_JOHN) {
    chapters[1][14].words.push(...chapters[1][15].words);
    delete chapters[1][15];
  } else if (book === REVELATION) {
    chapters[13][1].words.unshift(...chapters[12][18].words);
    delete chapters[12][18];
  }
}
