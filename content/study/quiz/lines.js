import {FIRST_NEW_TESTAMENT_BOOK} from '../../../logic/bible/books.js';
import {splitVerseId} from '../../../logic/bible/verseIds.js';
import {chapterIdOf} from './verses.js';

const WRONG_LINES = 6;
const DRAFTS = 5;
const TRIES = 400;
const REACH_IN_VERSES = 500;
// A wrong line may share this much of its wording with the chapter.
const MOST_SHARED = 0.34;
const MOST_LENGTH_GAP = 0.3;

const tidy = (clause) =>
  clause
    .replace(/[“”‘«»"「」『』()（）[\]¿¡]|’(?!\p{Ll})/gu, '')
    .replace(/^[\s—–-]+|[\s.,;:!?—–。，；：！？、-]+$/g, '')
    .replace(/^\p{Ll}/u, (letter) => letter.toUpperCase());

/** Clauses that read whole: no questions, and no "and he said:". */
function linesOf(verse, {clauseEnd, lineLength: [shortest, longest]}) {
  verse.lines ??= verse.text
    .split(clauseEnd)
    .filter((clause) => !/[?？¿]|[,，：、]\P{L}*$|가로되$|사대$/u.test(clause))
    .map(tidy)
    .filter(({length}) => length >= shortest && length <= longest);
  return verse.lines;
}

/** Neighbouring words, or characters where a script is written in syllables. */
function pairsOf(text) {
  const parts = text.toLowerCase().match(/[가-힣\p{sc=Han}]|\p{L}+/gu) ?? [];
  return parts.slice(1).map((part, index) => `${parts[index]} ${part}`);
}

/**
 * Drafts that ask which of four lines is in the chapter. The wrong ones are
 * from chapters nearby, are about as long, and share little wording with it.
 */
export function lineDrafts(verses, isFree, {allVerses, script, random}) {
  const chapterId = chapterIdOf(verses[0].kjv.start);
  const wording = new Set(verses.flatMap(({text}) => pairsOf(text)));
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

  return verses
    .filter(isFree)
    .flatMap((verse) =>
      linesOf(verse, script).map((answer) => ({
        verse,
        answer,
        merit: random(),
      })),
    )
    .sort((a, b) => b.merit - a.merit)
    .slice(0, DRAFTS)
    .map((draft) => ({...draft, wrong: wrongLines(draft.answer, draft.verse)}))
    .filter(({wrong}) => wrong.length >= 3);
}
