import {FIRST_NEW_TESTAMENT_BOOK} from '../../../logic/bible/books.js';
import {splitVerseId} from '../../../logic/bible/verseIds.js';
import {shuffled} from './options.js';
import {chapterIdOf} from './verses.js';

const WRONG_LINES = 5;
const TRIES = 400;
const REACH_IN_VERSES = 500;
// A wrong line may share this much of its wording with the chapter.
const MOST_SHARED = 0.34;
const MOST_LENGTH_GAP = 0.3;
const HASH_BITS = 2 ** 30 - 1;

const tidy = (clause) =>
  clause
    .replace(/[“”‘«»"「」『』()（）[\]¿¡]|’(?!\p{Ll})/gu, '')
    .replace(/^[\s—–-]+|[\s.,;:!?—–。，；：！？、-]+$/g, '')
    .replace(/^\p{Ll}/u, (letter) => letter.toUpperCase());

/** Clauses that read whole: no questions, and no "and he said:". */
function linesOf(verse, {clauseEnd, unfinished, lineLength: [least, most]}) {
  verse.lines ??= verse.text
    .split(clauseEnd)
    .filter((clause) => clause.length >= least && !unfinished.test(clause))
    .map(tidy)
    .filter(({length}) => length >= least && length <= most);
  return verse.lines;
}

/** The verse cut at every mark, for a chapter that has too few whole clauses. */
export const inPhrases = (verse, {lineLength: [least, most]}) => ({
  ...verse,
  lines: verse.text
    .split(/[,;:.!?，；：。！？]/)
    .map(tidy)
    .filter(({length}) => length >= least * 0.7 && length <= most * 1.3),
});

// Numbers compare quickly, and a rare clash only makes a line seem less foreign.
function hashOf(word) {
  let hash = 0;
  for (let at = 0; at < word.length; at++) {
    hash = (hash * 31 + word.charCodeAt(at)) & HASH_BITS;
  }
  return hash;
}

/** Neighbouring words, or characters where a script is written in syllables. */
function pairsOf(text) {
  const parts = text.toLowerCase().match(/[가-힣一-鿿]|[a-zà-ÿ]+/g) ?? [];
  const hashes = parts.map(hashOf);
  return hashes
    .slice(1)
    .map((hash, at) => (hashes[at] * 8191 + hash) & HASH_BITS);
}

/**
 * Yields drafts that ask which of four lines is in the chapter, from its verses
 * in a random order. The wrong ones are from chapters nearby, are about as
 * long, and share little wording with it.
 */
export function* lineDrafts(verses, isFree, {allVerses, script, random}) {
  const chapterId = chapterIdOf(verses[0].kjv.start);
  const wording = new Set(pairsOf(verses.map(({text}) => text).join(' ')));
  const isForeign = (line) => {
    const pairs = pairsOf(line);
    const shared = pairs.filter((pair) => wording.has(pair));
    return shared.length <= pairs.length * MOST_SHARED;
  };
  const isNewTestament = ({kjv}) =>
    splitVerseId(kjv.start).book >= FIRST_NEW_TESTAMENT_BOOK;

  function wrongLines(answer, verse) {
    const wrong = new Set();
    for (let tries = 1; tries <= TRIES && wrong.size < WRONG_LINES; tries++) {
      const reach = verses.length + (REACH_IN_VERSES * tries) / 100;
      const other =
        allVerses[verse.index + Math.round((random() * 2 - 1) * reach)];
      const line =
        other &&
        chapterIdOf(other.kjv.start) !== chapterId &&
        isNewTestament(other) === isNewTestament(verse) &&
        linesOf(other, script).find(
          ({length}) =>
            Math.abs(length - answer.length) <= answer.length * MOST_LENGTH_GAP,
        );
      if (line && isForeign(line)) {
        wrong.add(line);
      }
    }
    return [...wrong];
  }

  for (const verse of shuffled(verses, random)) {
    for (const answer of shuffled(linesOf(verse, script), random)) {
      const wrong = isFree(verse) ? wrongLines(answer, verse) : [];
      if (wrong.length >= 3) {
        yield {verse, answer, wrong};
      }
    }
  }
}
