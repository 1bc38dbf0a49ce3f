import {closeSync, existsSync, mkdirSync, openSync} from 'node:fs';
import {join} from 'node:path';

import Database from 'better-sqlite3';
import {
  CompiledQuery,
  sql,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
} from 'kysely';

export const SQLITE_FILE = 'accounts.db';

class WriteFirstDriver extends SqliteDriver {
  // A plain `begin` that reads and then writes fails at once, without
  // waiting, when an operator's command has written in between.
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }

  // SQLite rolls back by itself on a full disk; a second rollback would fail
  // and hide that cause.
  async rollbackTransaction(connection) {
    await super.rollbackTransaction(connection).catch(() => {});
  }
}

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
  database.pragma('synchronous = FULL');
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

export function sqliteDialect(dataDir) {
  const config = {database: openFile(dataDir)};
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new WriteFirstDriver(config),
    createAdapter: () => new AtomicMigrationAdapter(),
  });
}

/** The log keeps old copies of pages, deleted text included, until emptied. */
export const emptyWriteAheadLog = (db) =>
  sql`pragma wal_checkpoint(truncate)`.execute(db);
