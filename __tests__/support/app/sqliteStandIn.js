import {mkdirSync} from 'node:fs';
import {join} from 'node:path';

import Database from 'better-sqlite3';

import {DocumentDirectoryPath} from './filesStandIn';

/** op-sqlite's `open`, as far as the app uses it, on real SQLite. */
export function open({name, location = DocumentDirectoryPath, readOnly}) {
  mkdirSync(location, {recursive: true});
  const database = new Database(join(location, name), {
    readonly: Boolean(readOnly),
  });

  function run(sql, params = []) {
    const statement = database.prepare(sql);
    return statement.reader
      ? statement.all(...params)
      : statement.run(...params) && [];
  }

  return {
    execute: async (sql, params) => ({rows: run(sql, params)}),
    executeBatch: async (commands) =>
      database.transaction(() => commands.forEach((each) => run(...each)))(),
    close: () => database.close(),
  };
}
