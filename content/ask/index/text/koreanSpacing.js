/**
 * Korean is often typed without its spaces. A logistic regression on the
 * syllables around each gap puts them back.
 */
import {namesIn} from '../../../../logic/bible/bookNames.js';

const BOOK_NAMES = namesIn('ko').books.map(([name]) => name);

const HANGUL_TEXT = /[가-힣]+(?: [가-힣]+)*/g;

/** Few words are this long. */
const UNSPACED_RUN = /[가-힣]{6,}/g;

const LEARNING_RATE = 0.15;
const LEAST_WEIGHT = 0.1;

/** The stretches before and after a gap, in syllables, that are its clues. */
const REACHES = [
  [1, 0],
  [0, 1],
  [2, 0],
  [0, 2],
  [1, 1],
  [2, 1],
  [1, 2],
];

const cluesAt = (run, gap) =>
  REACHES.filter(
    ([before, after]) => gap >= before && gap + after <= run.length,
  ).map(
    ([before, after]) =>
      `${run.slice(gap - before, gap)}|${run.slice(gap, gap + after)}`,
  );

const oddsOf = (clues, weightOf) =>
  clues.reduce((odds, clue) => odds + (weightOf(clue) ?? 0), 0);

/** `[clue, weight]` pairs. The later texts have the greater say. */
export function learnSpacing(texts) {
  const weights = new Map();
  const weightOf = (clue) => weights.get(clue) ?? 0;
  for (const spaced of texts.flatMap((text) => text.match(HANGUL_TEXT) ?? [])) {
    const run = spaced.replaceAll(' ', '');
    for (let gap = 1, at = 1; gap < run.length; gap++, at++) {
      const isSpace = spaced[at] === ' ';
      at += isSpace;
      const clues = cluesAt(run, gap);
      const error = isSpace - 1 / (1 + Math.exp(-oddsOf(clues, weightOf)));
      clues.forEach((clue) =>
        weights.set(clue, weightOf(clue) + LEARNING_RATE * error),
      );
    }
  }
  return [...weights].filter(([, weight]) => Math.abs(weight) >= LEAST_WEIGHT);
}

/** A book's name is one word, though Scripture has its parts as words too. */
function gapsInBookNames(run) {
  return BOOK_NAMES.flatMap((name) => {
    const start = run.indexOf(name);
    return start < 0 ? [] : [...name].map((_, at) => start + at).slice(1);
  });
}

function spaceRun(run, weightOf) {
  const closed = gapsInBookNames(run);
  const isSpace = (gap) =>
    gap > 0 && !closed.includes(gap) && oddsOf(cluesAt(run, gap), weightOf) > 0;
  return [...run]
    .map((syllable, gap) => (isSpace(gap) ? ` ${syllable}` : syllable))
    .join('');
}

export const restoreSpacing = (text, weightOf) =>
  text.normalize('NFC').replace(UNSPACED_RUN, (run) => spaceRun(run, weightOf));
