import {BLOCK_TYPES, FLAG_LETTERS} from '../../logic/bible/layout.js';
import {holdsVerses} from './Draft.js';
import {piecesOf} from './runs.js';

const CLINGS_TO_NEXT = /—$/;
const CLINGS_TO_PREVIOUS = /^[—”’)]/;

/** Drops what has no words. An omitted verse leaves its note on the one before. */
function withoutEmpties(blocks) {
  const kept = [];
  let lastRun;
  for (const block of blocks) {
    for (const run of block.runs) {
      if (run.text) {
        lastRun = run;
      } else {
        const notes = run.marks.filter(({note}) => note);
        notes.forEach(({note}) =>
          lastRun.marks.push({at: lastRun.text.length, note}),
        );
      }
    }
    const runs = block.runs.filter(({text}) => text);
    if (runs.length > 0 || block.type === 'break') {
      kept.push({...block, runs});
    }
  }
  // A blank line means something only between two blocks of verses.
  return kept.filter(
    (block, index) =>
      block.type !== 'break' ||
      [kept[index - 1], kept[index + 1]].every(
        (neighbour) => neighbour && holdsVerses(neighbour),
      ),
  );
}

function collectVerses({book, chapter, lastOfJoined}, blocks, separator) {
  const verses = [];
  for (const run of blocks.filter(holdsVerses).flatMap(({runs}) => runs)) {
    const last = verses.at(-1);
    if (last && run.verse === last.verse) {
      const clings =
        CLINGS_TO_NEXT.test(last.text) || CLINGS_TO_PREVIOUS.test(run.text);
      last.text += (clings ? '' : separator) + run.text;
    } else if (run.verse > (last?.verse ?? 0)) {
      const {verse, text} = run;
      verses.push({verse, endVerse: lastOfJoined.get(verse), text});
    } else {
      throw new Error(`book ${book}, chapter ${chapter} has text out of order`);
    }
  }
  return verses;
}

function gapsBetween(verses) {
  const gaps = [];
  let expected = 1;
  for (const {verse, endVerse = verse} of verses) {
    while (expected < verse) {
      gaps.push(expected++);
    }
    expected = endVerse + 1;
  }
  return gaps;
}

/** The stored form that `decodeLayout` reads. */
function encodeLayout(blocks, verses) {
  let openVerse;
  const encodeRun = (run, index, runs) =>
    piecesOf(run, index < runs.length - 1 ? ' ' : '').map((piece) => {
      const {note, flags, text} = piece;
      if (note || !run.verse) {
        return note ?? [flags, text];
      }
      const starts = run.verse === openVerse ? '' : FLAG_LETTERS.starts;
      openVerse = run.verse;
      return [starts + flags, text.length];
    });
  const wholeTexts = new Map(verses.map(({verse, text}) => [verse, text]));
  const isPlainLine = ({type, runs: [run]}) =>
    type === 'line' &&
    run.marks.length === 0 &&
    run.text === wholeTexts.get(run.verse);

  const entries = [];
  for (const block of blocks) {
    if (isPlainLine(block)) {
      entries.push(typeof entries.at(-1) === 'number' ? entries.pop() + 1 : 1);
    } else {
      const {type, indent, runs} = block;
      entries.push([
        BLOCK_TYPES.indexOf(type),
        indent,
        ...runs.flatMap(encodeRun),
      ]);
    }
  }
  return JSON.stringify(entries);
}

/** A drafted chapter as `{book, chapter, verses, omitted, layout}`. */
export function composeChapter(drafted, separator = ' ') {
  const {book, chapter} = drafted;
  const blocks = withoutEmpties(drafted.blocks);
  const verses = collectVerses(drafted, blocks, separator);
  const omitted = gapsBetween(verses);
  return {book, chapter, verses, omitted, layout: encodeLayout(blocks, verses)};
}
