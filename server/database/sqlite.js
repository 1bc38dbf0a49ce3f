import {closeSync, existsSync, mkdirSync, openSync} from 'node:fs';
import {join} from 'node:path';

import Database from 'better-sqlite3';
import {Kysely, SqliteAdapter, SqliteDialect} from 'kysely';

import {DurableDriver} from './sqliteDriver.js';

export const SQLITE_FILE = 'accounts.db';

const drivers = new WeakMap();

/** Makes a migration all or nothing, which Kysely leaves off for SQLite. */
class AtomicMigrationAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

function openFile(dataDir) {
  const file = join(dataDir, SQLITE_FILE);
  mkdirSync(dataDir, {recursive: true, mode: 0o700});
  createPrivately(file);
  const database = new Database(file);
  database.pragma('journal_mode = WAL');
  // The driver flushes commits and empties the log, both off the event loop.
  database.pragma('synchronous = NORMAL');
  database.pragma('wal_autocheckpoint = 0');
  database.pragma('foreign_keys = ON');
  database.pragma('secure_delete = ON');
  return database;
}

/** SQLite would create the file readable by every user of the machine. */
export function createPrivately(file) {
  if (!existsSync(file)) {
    closeSync(openSync(file, 'a', 0o600));
  }
}

export function openSqlite(dataDir) {
  const database = openFile(dataDir);
  const driver = new DurableDriver(database);
  const db = new Kysely({
    dialect: Object.assign(new SqliteDialect({database}), {
      createDriver: () => driver,
      createAdapter: () => new AtomicMigrationAdapter(),
    }),
  });
  drivers.set(db, driver);
  return db;
}

/**
 * SQLite's log keeps old copies of pages, deleted text included, until it is
 * emptied. On PostgreSQL this does nothing.
 */
export const emptyWriteAheadLog = async (db) => drivers.get(db)?.emptyLog();
