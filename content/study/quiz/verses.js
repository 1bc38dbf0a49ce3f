import path from 'node:path';
import {toKjv} from '../../../logic/bible/numbering.js';
import {readVerses} from '../../../logic/bible/reading.js';
import {verseId} from '../../../logic/bible/verseIds.js';
import {openBibleFile} from '../../bibles/openBibleFile.js';

const WHOLE_BIBLE = {start: verseId(1, 1, 1), end: verseId(66, 22, 999)};
// Hanja after a word would give it away.
const HANJA_GLOSS = /(?<=[가-힣])\(\p{sc=Han}+\)/gu;

/** A translation's verses as `{index, own, kjv, text}`, in both numberings. */
export async function readQuizVerses(contentDir, id) {
  const bible = openBibleFile(path.join(contentDir, 'bibles', `${id}.db`));
  const verses = await readVerses(bible, WHOLE_BIBLE);
  bible.close();
  return verses.map(({book, chapter, verse, endVerse = verse, text}, index) => {
    const own = {
      start: verseId(book, chapter, verse),
      end: verseId(book, chapter, endVerse),
    };
    const bare = text.includes('(') ? text.replace(HANJA_GLOSS, '') : text;
    return {index, own, kjv: toKjv(id, own), text: bare};
  });
}

export const chapterIdOf = (id) => Math.floor(id / 1000);
