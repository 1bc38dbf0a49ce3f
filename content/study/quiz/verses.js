import path from 'node:path';
import {toKjv} from '../../../logic/bible/numbering.js';
import {readVerses} from '../../../logic/bible/reading.js';
import {verseId} from '../../../logic/bible/verseIds.js';
import {openBibleFile} from '../../bibles/openBibleFile.js';

const WHOLE_BIBLE = {start: verseId(1, 1, 1), end: verseId(66, 22, 999)};
const PIVOT_ID = 'web';
// Hanja after a word would give it away.
const HANJA_GLOSS = /(?<=[가-힣])\(\p{sc=Han}+\)/gu;
// After these, "love", "fear" or "water" is a verb.
const BEFORE_VERB =
  /^(?:I|[Yy]ou|[Ww]e|[Tt]hey|[Hh]e|who|to|will|shall|not|t|may|should|must)$/;

async function readWhole(contentDir, id) {
  const bible = openBibleFile(path.join(contentDir, 'bibles', `${id}.db`));
  const verses = await readVerses(bible, WHOLE_BIBLE);
  bible.close();
  return verses.map(({book, chapter, verse, endVerse = verse, text}) => {
    const own = {
      start: verseId(book, chapter, verse),
      end: verseId(book, chapter, endVerse),
    };
    return {own, kjv: toKjv(id, own), text: text.replace(HANJA_GLOSS, '')};
  });
}

export const chapterIdOf = (id) => Math.floor(id / 1000);

/** At most `count` of the items, spread from the first to the last. */
export const evenSample = (items, count) =>
  items.length <= count
    ? items
    : Array.from(
        {length: count},
        (_, index) => items[Math.floor((index * items.length) / count)],
      );

/** Whether `word` stands where a verb would in an English verse's words. */
export const isVerbIn = (words, word) =>
  word === word.toLowerCase() &&
  BEFORE_VERB.test(words[words.indexOf(word) - 1] ?? '');

/**
 * A translation's verses as `{index, own, kjv, text, english}`: ranges in both
 * numberings, and the words of the same verse in the World English Bible.
 */
export async function readQuizVerses(contentDir, id) {
  const english = new Map();
  for (const {kjv, text} of await readWhole(contentDir, PIVOT_ID)) {
    english.set(kjv.start, text.match(/[A-Za-z]+(?:-[a-z]+)*/g));
  }
  return (await readWhole(contentDir, id)).map((verse, index) => ({
    ...verse,
    index,
    english: english.get(verse.kjv.start) ?? [],
  }));
}
