import {searchTextOf} from '../../logic/journal/search';
import {fromWire} from '../../logic/references/wire';
import {toLists} from '../../logic/sync/collections';
import {discardUserDatabase, userDatabase} from './userDatabase';

const ROWS_PER_STATEMENT = 200;

/** The columns between `id` and `record`, in the order of each table. */
const COLUMNS = {
  marks({kind, updatedAt, verseRef}) {
    const {start, end} = fromWire(verseRef);
    return [kind, updatedAt, start, end];
  },
  journal: (entry) => [entry.kind, entry.createdAt, searchTextOf(entry)],
  recovered: ({updatedAt}) => [updatedAt],
};
const TABLES = Object.keys(COLUMNS);

const placeholders = (values) => `(${values.map(() => '?')})`;

function* statementsFor(table, records) {
  for (let start = 0; start < records.length; start += ROWS_PER_STATEMENT) {
    const some = records.slice(start, start + ROWS_PER_STATEMENT);
    const gone = some.filter(({deleted}) => deleted).map(({id}) => id);
    const rows = some
      .filter(({deleted}) => !deleted)
      .map((row) => [row.id, ...COLUMNS[table](row), JSON.stringify(row)]);
    if (gone.length > 0) {
      yield [`DELETE FROM ${table} WHERE id IN ${placeholders(gone)}`, gone];
    }
    if (rows.length > 0) {
      const values = rows.map(placeholders);
      yield [`INSERT OR REPLACE INTO ${table} VALUES ${values}`, rows.flat()];
    }
  }
}

/** The device's copies of the synced records, as logic/sync/replica uses them. */
export const copies = {
  discard: discardUserDatabase,

  async readState() {
    const database = await userDatabase();
    const sql = 'SELECT owner, cursor, editCount FROM syncState';
    return (await database.all(sql))[0];
  },

  async readAfter(table, id, limit) {
    const database = await userDatabase();
    const sql = `SELECT record FROM ${table} WHERE id > ? ORDER BY id LIMIT ?`;
    const rows = await database.all(sql, [id, limit]);
    return rows.map(({record}) => JSON.parse(record));
  },

  async write(changes, {owner, cursor, editCount}, {wipe} = {}) {
    const database = await userDatabase();
    const lists = toLists(changes);
    await database.batch([
      ...(wipe ? TABLES.map((table) => [`DELETE FROM ${table}`]) : []),
      ...TABLES.flatMap((table) => [...statementsFor(table, lists[table])]),
      [
        'INSERT OR REPLACE INTO syncState VALUES (1, ?, ?, ?)',
        [owner, cursor, editCount],
      ],
    ]);
  },
};
