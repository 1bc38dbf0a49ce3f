import {compiledQuery} from '../database/compiledQuery.js';

const PAGE_RECORDS = 2000;
const PAGE_BYTES = 500_000;

const rowsAfter = (db, userId, cursor) =>
  db
    .selectFrom('syncRecords')
    .where('userId', '=', userId)
    .where('position', '>', cursor)
    .orderBy('position');

const selectSizes = compiledQuery((db, {userId, cursor}) =>
  rowsAfter(db, userId, cursor)
    .select(['position', 'size'])
    .limit(PAGE_RECORDS + 1),
);

const selectRecords = compiledQuery((db, {userId, cursor, end}) =>
  rowsAfter(db, userId, cursor)
    .select(['collection', 'record'])
    .where('position', '<=', end),
);

const readChanges = async (db, bounds) =>
  (await selectRecords(db, bounds)).map(({collection, record}) => ({
    collection,
    record: JSON.parse(record),
  }));

export const readAllChanges = (db, userId) =>
  readChanges(db, {userId, cursor: 0, end: Number.MAX_SAFE_INTEGER});

/**
 * The next page of changes. Its end is found from the index alone. A record
 * that changes between the two queries moves past that end, to the next page.
 */
export async function pullPage(db, userId, cursor) {
  const ahead = await selectSizes(db, {userId, cursor});
  if (ahead.length === 0) {
    return {changes: [], cursor, more: false};
  }
  let bytes = 0;
  const page = ahead
    .slice(0, PAGE_RECORDS)
    .filter(({size}) => (bytes += size) <= PAGE_BYTES);
  const end = page.at(-1).position;
  return {
    changes: await readChanges(db, {userId, cursor, end}),
    cursor: end,
    more: page.length < ahead.length,
  };
}
