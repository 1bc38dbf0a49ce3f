import {nextChapter} from '../../logic/bible/books.js';
import {readChapter} from '../../logic/bible/reading.js';
import {builtBible} from './builtContent.js';

/** Every chapter of a built Bible, as the reader gets it. */
export async function allChapters(id) {
  const chapters = [];
  for (let at = {book: 1, chapter: 1}; at; at = nextChapter(at)) {
    chapters.push(await readChapter(builtBible(id), at.book, at.chapter));
  }
  return chapters;
}
