// op-sqlite's `open` on real SQLite, with the conversions of its OPUtils.cpp.
import {mkdirSync} from 'node:fs';
import {join} from 'node:path';

import Database from 'better-sqlite3';

// better-sqlite3 would bind every number as a real one, and refuse a boolean.
const toBound = (value) =>
  typeof value === 'boolean' || (value | 0) === value
    ? BigInt(value)
    : (value ?? null);

const toRead = (value) =>
  Buffer.isBuffer(value) ? new Uint8Array(value).buffer : value;

const toRow = (row) =>
  Object.fromEntries(
    Object.entries(row).map(([column, value]) => [column, toRead(value)]),
  );

export function open({name, location, readOnly = false}) {
  mkdirSync(location, {recursive: true});
  const database = new Database(join(location, name), {readonly: readOnly});

  function run(sql, params = []) {
    const statement = database.prepare(sql).bind(params.map(toBound));
    return statement.reader
      ? statement.all().map(toRow)
      : statement.run() && [];
  }

  return {
    execute: async (sql, params) => ({rows: run(sql, params)}),
    executeBatch: async (commands) =>
      database.transaction(() => commands.forEach((each) => run(...each)))(),
    close: () => database.close(),
  };
}
