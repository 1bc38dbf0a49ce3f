import {splitVerseId, verseId} from '../../logic/bible/verseIds';
import {fromWire} from '../../logic/references/wire';
import {userDatabase} from './userDatabase';

const FIELDS = [
  'id',
  'userId',
  'translationId',
  'verseRef',
  'kind',
  'color',
  'noteText',
  'updatedAt',
];

async function selectMarks(condition, params) {
  const database = await userDatabase();
  const rows = await database.all(
    `SELECT ${FIELDS} FROM marks WHERE NOT deleted AND ${condition}`,
    params,
  );
  return rows.map((row) => ({...row, deleted: false}));
}

/** Marks that touch a KJV range, oldest first, so that the newest wins. */
export function readMarksIn({start, end}) {
  const bookStart = verseId(splitVerseId(start).book, 0, 0);
  return selectMarks(
    'startId BETWEEN ? AND ? AND endId >= ? ORDER BY updatedAt',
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

export async function writeMarks(marks) {
  const database = await userDatabase();
  const sql = `INSERT OR REPLACE INTO marks (${FIELDS}, deleted, startId, endId)
    VALUES (${FIELDS.map(() => '?')}, ?, ?, ?)`;
  await database.batch(
    marks.map((mark) => {
      const {start, end} = fromWire(mark.verseRef);
      const values = FIELDS.map((field) => mark[field]);
      return [sql, [...values, Number(mark.deleted), start, end]];
    }),
  );
}
