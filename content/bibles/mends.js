/** Changes to a drafted chapter's structure; each takes and alters a chapter. */
import {chapterCount} from '../../logic/bible/books.js';
import {holdsVerses} from './Draft.js';
import {sliceRun, tidyRun} from './runs.js';

const PSALMS = 19;
const ROMANS = 45;
const HEBREWS = 58;

export const isPsalm119 = ({book, chapter}) =>
  book === PSALMS && chapter === 119;

const unspaced = ({text}) => text.replaceAll(' ', '');

const textOf = (block) => block.runs.map(({text}) => text).join(' ');

/** Gives a block the type that `choose(type, chapter, text)` names, if any. */
export const retype = (choose) => (chapter) => {
  for (const block of chapter.blocks) {
    block.type = choose(block.type, chapter, textOf(block)) || block.type;
  }
};

function splitAround(block, type, pattern) {
  const [run] = block.runs;
  const match = run && new RegExp(pattern, 'du').exec(run.text);
  if (!match) {
    return [block];
  }
  const [start, end] = match.indices[1];
  const words = (from, to) => tidyRun(sliceRun(run, from, to));
  const lifted = {...words(start, end), verse: undefined};
  const before = words(0, match.index);
  const after = words(match.index + match[0].length);
  if (!after.text && before.text) {
    // A note on the whole verse stays with the verse.
    const notes = lifted.marks.filter(({note}) => note);
    before.marks.push(
      ...notes.map(({note}) => ({at: before.text.length, note})),
    );
    lifted.marks = [];
  }
  return [
    {...block, runs: [before]},
    {type, indent: 0, runs: [lifted]},
    ...(pattern.global
      ? splitAround({...block, runs: [after]}, type, pattern)
      : [{...block, runs: [after]}]),
  ];
}

/**
 * In a flat text, moves the first group of `pattern` into a block of its own,
 * in the verses where `applies(chapter, verse)`: once, unless it is global.
 */
export const lift = (type, pattern, applies) => (chapter) => {
  chapter.blocks = chapter.blocks.flatMap((block) =>
    holdsVerses(block) && applies(chapter, block.runs[0]?.verse)
      ? splitAround(block, type, pattern)
      : [block],
  );
};

export const liftPsalmTitle = (pattern) =>
  lift('title', pattern, ({book}, verse) => book === PSALMS && verse === 1);

/** The stanzas of Psalm 119 have eight verses, and are named at one end. */
export const liftStanzaName = (pattern, placeInStanza = 1) =>
  lift(
    'stanza',
    pattern,
    (chapter, verse) =>
      isPsalm119(chapter) && (verse - placeInStanza) % 8 === 0,
  );

/** The note on where an epistle was written, which follows its last Amen. */
export const liftSubscription = lift(
  'closing',
  /(?<=Amé[nm][.!]) (.+)$/,
  ({book, chapter, blocks}, verse) =>
    book >= ROMANS &&
    book <= HEBREWS &&
    chapter === chapterCount(book) &&
    verse === blocks.findLast(({runs}) => runs[0]?.text).runs[0].verse,
);

/** Joins a Hebrew letter and its name, which come as two lines. */
export function joinStanzaLines({blocks}) {
  blocks.forEach((block, index) => {
    const next = blocks[index + 1];
    if (block.type === 'stanza' && next?.type === 'stanza') {
      next.runs = [{text: `${textOf(block)} ${textOf(next)}`, marks: []}];
      block.runs = [];
    }
  });
}

/**
 * Empties the records of a flat text that only stand in for a verse. A verse is
 * joined to the one before if it matches `joined`, or with `repeats` has the
 * same words. One that matches `omitted` is left out, unless it ends the
 * chapter, where it means that its words were taken into the verse before.
 */
export const resolvePlaceholders =
  ({joined, omitted, repeats = false}) =>
  ({blocks, lastOfJoined}) => {
    const runs = blocks.filter(holdsVerses).flatMap((block) => block.runs);
    let previous;
    for (const run of runs) {
      const isOmitted = omitted?.test(run.text);
      const isJoined =
        joined?.test(run.text) ||
        (repeats && previous && unspaced(run) === unspaced(previous)) ||
        (isOmitted && run === runs.at(-1));
      if (isJoined) {
        lastOfJoined.set(previous.verse, run.verse);
      }
      if (isJoined || isOmitted) {
        run.text = '';
      } else {
        previous = run;
      }
    }
  };
