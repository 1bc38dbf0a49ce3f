import {fromKjv} from '../bible/numbering.js';
import {rangeOfVerses} from '../bible/selection.js';
import {rangesOverlap} from '../bible/verseIds.js';
import {fromWire} from '../references/wire.js';

/** Verse number → `{color, bookmarked, hasNote}` for a chapter being read. */
export function marksByVerse(marks, place, verses) {
  const byVerse = new Map();
  for (const {verseRef, kind, color} of marks) {
    const range = fromKjv(place.translationId, fromWire(verseRef));
    const covered = verses.filter((entry) =>
      rangesOverlap(range, rangeOfVerses(place, [entry])),
    );
    const look = {
      highlight: {color},
      bookmark: {bookmarked: true},
      note: {hasNote: true},
    }[kind];
    for (const {verse} of kind === 'highlight'
      ? covered
      : covered.slice(0, 1)) {
      byVerse.set(verse, {...byVerse.get(verse), ...look});
    }
  }
  return byVerse;
}

const continues = (group, mark, range) =>
  group?.kind === 'highlight' &&
  group.color === mark.color &&
  group.range.end + 1 === range.start;

/** List rows: neighbouring verses highlighted alike become one passage. */
export function groupMarks(marks) {
  const groups = [];
  for (const mark of marks) {
    const range = fromWire(mark.verseRef);
    const group = groups.at(-1);
    if (continues(group, mark, range)) {
      group.range = {start: group.range.start, end: range.end};
      group.marks.push(mark);
    } else {
      groups.push({...mark, range, marks: [mark]});
    }
  }
  return groups;
}
