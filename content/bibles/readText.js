import {BOOK_COUNT, chapterCount, USFM_CODES} from '../../logic/bible/books.js';
import {composeChapter} from './composeChapter.js';
import Draft from './Draft.js';
import {RECIPES} from './recipes.js';
import {tidyRun, tidyText} from './runs.js';

const NOTE_RULES = [[/ (?=[,;:)]|\.(?: |$))|(?<=\() /g, '']];

/** The composed chapters of one source file; `book` is its place in the pin. */
export function readChapters(recipeId, file, book) {
  const {read, tidy, mends = [], separator} = RECIPES[recipeId];
  const draft = new Draft();
  read(draft, file, {book});
  return draft.chapters.map((chapter) => {
    for (const run of chapter.blocks.flatMap(({runs}) => runs)) {
      tidyRun(run, tidy);
      for (const mark of run.marks.filter(({note}) => note)) {
        mark.note = tidyText(mark.note, NOTE_RULES);
      }
    }
    mends.forEach((mend) => mend(chapter));
    return composeChapter(chapter, separator);
  });
}

function assertWholeBible(chapters) {
  let index = 0;
  for (let book = 1; book <= BOOK_COUNT; book++) {
    for (let chapter = 1; chapter <= chapterCount(book); chapter++) {
      const found = chapters[index++];
      if (
        found?.book !== book ||
        found.chapter !== chapter ||
        !found.verses[0]
      ) {
        throw new Error(`the text lacks ${USFM_CODES[book - 1]} ${chapter}`);
      }
    }
  }
  if (chapters.length > index) {
    throw new Error('the text has chapters after Revelation 22');
  }
}

/** Every chapter of a source, in order; throws if one is lacking. */
export function readText(recipeId, source) {
  const {file} = RECIPES[recipeId];
  const chapters = (file ? [file] : source.paths).flatMap((path, index) =>
    readChapters(recipeId, source.text(path), index + 1),
  );
  assertWholeBible(chapters);
  return chapters;
}
