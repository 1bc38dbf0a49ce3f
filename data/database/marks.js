import {splitVerseId, verseId} from '../../logic/bible/verseIds';
import {selectRecords} from './replica';

const selectMarks = (condition, params) =>
  selectRecords('marks', `WHERE ${condition}`, params);

/** Marks that touch a KJV range, oldest first, so that the newest wins. */
export function readMarksIn({start, end}) {
  const bookStart = verseId(splitVerseId(start).book, 0, 0);
  return selectMarks(
    'startId BETWEEN ? AND ? AND endId >= ? ORDER BY updatedAt, id',
    [bookStart, end, start],
  );
}

/** The newest marks of the given kind, or of all kinds when it is null. */
export const readLatestMarks = (kind, limit) =>
  selectMarks(
    'kind = coalesce(?, kind) ORDER BY updatedAt DESC, startId LIMIT ?',
    [kind, limit],
  );

export const readMark = async (id) => (await selectMarks('id = ?', [id]))[0];
