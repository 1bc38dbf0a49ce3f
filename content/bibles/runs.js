/**
 * A run is the text of one verse within one block, or of a heading:
 * `{verse?, text, marks}`. Marks are in order, and are `{at, flags}` (the style
 * from there on) or `{at, note}`. Keeping them beside the text lets a clean-up
 * pattern see whole words, whatever markup divided them.
 */

const COLLAPSE_SPACES = [
  [/\s{2,}|[^\S ]/g, ' '],
  [/^ | $/g, ''],
];

function replaceInRun(run, pattern, replacement) {
  if (run.marks.length > 0) {
    // Last match first, so that earlier offsets still hold.
    for (const match of [...run.text.matchAll(pattern)].reverse()) {
      const end = match.index + match[0].length;
      for (const mark of run.marks) {
        if (mark.at > match.index) {
          mark.at =
            match.index + replacement.length + Math.max(mark.at - end, 0);
        }
      }
    }
  }
  run.text = run.text.replace(pattern, replacement);
}

/** Applies `[global pattern, literal replacement]` rules, and trims. */
export function tidyRun(run, rules = []) {
  const allRules = [...COLLAPSE_SPACES, ...rules, ...COLLAPSE_SPACES];
  for (const [pattern, replacement] of allRules) {
    if (run.text.search(pattern) >= 0) {
      replaceInRun(run, pattern, replacement);
    }
  }
  return run;
}

export const tidyText = (text, rules) => tidyRun({text, marks: []}, rules).text;

/** The part of a run from `start` to `end`; a note stays with the text before it. */
export function sliceRun(run, start, end = run.text.length) {
  const marks = run.marks
    .filter(({at, note}) => at <= end && (!note || at > start || start === 0))
    .map((mark) => ({...mark, at: Math.max(mark.at - start, 0)}));
  return {...run, text: run.text.slice(start, end), marks};
}

/** Where a note's sign is drawn: on a word, never after a space or a number. */
function notePosition(text, at) {
  if (at === 0) {
    return text.search(/ |$/);
  }
  return text[at - 1] === ' ' ? at - 1 : at;
}

/** A run as `{flags, text}` and `{note}` pieces; `trailer` follows its notes. */
export function piecesOf(run, trailer = '') {
  const marks = run.marks
    .map((mark) =>
      mark.note ? {...mark, at: notePosition(run.text, mark.at)} : mark,
    )
    .sort((a, b) => a.at - b.at);
  const text = run.text + trailer;
  const pieces = [];
  let flags = '';
  let from = 0;
  for (const mark of [...marks, {at: text.length}]) {
    const piece = text.slice(from, mark.at);
    const last = pieces.at(-1);
    if (last?.text && (last.flags === flags || piece === ' ')) {
      last.text += piece;
    } else if (piece) {
      pieces.push({flags, text: piece});
    }
    if (mark.note) {
      pieces.push({note: mark.note});
    }
    flags = mark.flags ?? flags;
    from = mark.at;
  }
  return pieces;
}
