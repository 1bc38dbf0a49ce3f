import {COLLECTIONS} from '../../logic/sync/collections.js';
import {compiledQuery} from '../database/compiledQuery.js';
import {spansOf, withSpan} from './spans.js';

const ROWS_PER_STATEMENT = 500;
// Deleted records stay as markers, so the rows have a limit of their own.
const ROWS_PER_LIVE_RECORD = 5;

function* inChunks(items) {
  for (let start = 0; start < items.length; start += ROWS_PER_STATEMENT) {
    yield items.slice(start, start + ROWS_PER_STATEMENT);
  }
}

const isLive = (row) => Number(Boolean(row) && !row.record.deleted);

/** Holds the account's row until the commit, so positions commit in order. */
const lockAccount = compiledQuery((db, {userId}) =>
  db
    .insertInto('syncAccounts')
    .values({userId, position: 0, counts: '{}'})
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({userId}))
    .returning(['position', 'counts', 'spans']),
);

const updateAccount = compiledQuery((db, {userId, ...fields}) =>
  db.updateTable('syncAccounts').set(fields).where('userId', '=', userId),
);

const upsertRows = (trx, rows) =>
  trx
    .insertInto('syncRecords')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['userId', 'collection', 'id']).doUpdateSet(({ref}) => ({
        position: ref('excluded.position'),
        size: ref('excluded.size'),
        history: ref('excluded.history'),
        record: ref('excluded.record'),
      })),
    )
    .execute();

/**
 * One account's rows, `{record, history, position}`, for the length of a
 * transaction: `load` them, `put` the changes, and `save` all at once.
 */
export async function openLedger(db, trx, userId, {now, run}) {
  const [account] = await lockAccount(db, {userId}, trx);
  const counts = JSON.parse(account.counts);
  const rows = new Map();
  const changed = new Map();
  // Positions keep up with the clock, so that after a restored backup they
  // still pass every cursor that was given out before.
  const first = Math.max(account.position, now * 1000);
  let position = first;

  const get = (collection, id) => rows.get(`${collection}/${id}`);

  function countsWith(collection, record) {
    const {live = 0, all = 0} = counts[collection] ?? {};
    const old = get(collection, record.id);
    return {
      live: live + isLive({record}) - isLive(old),
      all: all + (old ? 0 : 1),
    };
  }

  async function load(collection, ids) {
    for (const chunk of inChunks(ids.filter((id) => !get(collection, id)))) {
      const found = await trx
        .selectFrom('syncRecords')
        .select(['id', 'record', 'history', 'position'])
        .where('userId', '=', userId)
        .where('collection', '=', collection)
        .where('id', 'in', chunk)
        .execute();
      for (const row of found) {
        rows.set(`${collection}/${row.id}`, {
          record: JSON.parse(row.record),
          history: JSON.parse(row.history),
          position: row.position,
        });
      }
    }
  }

  function hasRoomFor(collection, record) {
    const {limit} = COLLECTIONS[collection];
    const {live, all} = countsWith(collection, record);
    return live <= limit && all <= limit * ROWS_PER_LIVE_RECORD;
  }

  function put(collection, record, history = {}) {
    const key = `${collection}/${record.id}`;
    const json = JSON.stringify({...record, userId});
    counts[collection] = countsWith(collection, record);
    position += 1;
    rows.set(key, {record, history, position});
    changed.set(key, {
      userId,
      collection,
      id: record.id,
      position,
      size: Buffer.byteLength(json),
      history: JSON.stringify(history),
      record: json,
    });
  }

  async function save() {
    for (const chunk of inChunks([...changed.values()])) {
      await upsertRows(trx, chunk);
    }
    const spans = withSpan(spansOf(account), {run, first, last: position});
    const fields = {
      position,
      counts: JSON.stringify(counts),
      spans: JSON.stringify(spans),
    };
    await updateAccount(db, {userId, ...fields}, trx);
  }

  return {get, load, hasRoomFor, put, save};
}
