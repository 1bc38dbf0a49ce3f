import path from 'node:path';
import {BOOK_COUNT, chapterCount} from '../../../../logic/bible/books.js';
import {toKjv} from '../../../../logic/bible/numbering.js';
import {readChapter, readVerses} from '../../../../logic/bible/reading.js';
import {TRANSLATIONS} from '../../../../logic/bible/translations.js';
import {verseId, verseRange} from '../../../../logic/bible/verseIds.js';
import {openBibleFile} from '../../../bibles/openBibleFile.js';
import {linkTo, placeOf, VERSE_COUNT, VERSE_IDS} from '../verseOrder.js';

const WHOLE_BIBLE = verseRange(0, verseId(BOOK_COUNT + 1, 0, 0));

async function withBible(contentDir, id, read) {
  const bible = openBibleFile(path.join(contentDir, 'bibles', `${id}.db`));
  try {
    return await read(bible);
  } finally {
    bible.close();
  }
}

/** For each KJV verse, `{language: [its wording in each translation]}`. */
export async function readWordings(contentDir, built) {
  const wordings = VERSE_IDS.map(() => ({}));
  for (const {id, language} of TRANSLATIONS) {
    if (!built.includes(`bibles/${id}`)) {
      continue;
    }
    const verses = await withBible(contentDir, id, (bible) =>
      readVerses(bible, WHOLE_BIBLE),
    );
    for (const {book, chapter, verse, text} of verses) {
      const {start} = toKjv(id, verseRange(verseId(book, chapter, verse)));
      (wordings[placeOf(start)][language] ??= []).push(text);
    }
  }
  return wordings;
}

async function findHeadings(bible) {
  const headings = [];
  let waiting = [];
  for (let book = 1; book <= BOOK_COUNT; book++) {
    for (let chapter = 1; chapter <= chapterCount(book); chapter++) {
      const {blocks} = await readChapter(bible, book, chapter);
      for (const {type, spans = []} of blocks) {
        const opening = spans.find(({starts}) => starts);
        if (type === 'heading' || type === 'subheading') {
          waiting.push(spans.map(({text}) => text ?? '').join(''));
        } else if (opening && waiting.length > 0) {
          const id = verseId(book, chapter, opening.verse);
          const {first} = linkTo(toKjv('bsb', verseRange(id)));
          headings.push({title: waiting.join('. '), first});
          waiting = [];
        }
      }
    }
  }
  return headings;
}

/** The sections of the Berean Standard Bible, each under its heading. */
export async function readSections(contentDir) {
  const headings = await withBible(contentDir, 'bsb', findHeadings);
  return headings.map(({title, first}, at) => {
    const next = headings[at + 1]?.first ?? VERSE_COUNT;
    return {
      text: {en: title},
      links: [{first, last: Math.max(first, next - 1), weight: 1}],
    };
  });
}
