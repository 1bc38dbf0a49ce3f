import {readdir} from 'node:fs/promises';
import {join} from 'node:path';

import {Kysely, Migrator} from 'kysely';

import {OperatorError} from '../errors.js';
import {postgresDialect} from './postgres.js';
import {openSqlite, SQLITE_FILE} from './sqlite.js';

const MIGRATIONS = new URL('../migrations/', import.meta.url);

async function getMigrations() {
  const files = (await readdir(MIGRATIONS)).filter((file) =>
    /^\d+-.+\.js$/.test(file),
  );
  const migrations = files.map(async (file) => [
    file.replace(/\.js$/, ''),
    await import(new URL(file, MIGRATIONS)),
  ]);
  return Object.fromEntries(await Promise.all(migrations));
}

async function migrate(db) {
  const {error} = await new Migrator({
    db,
    provider: {getMigrations},
    // Each topic numbers its migrations within its own range.
    allowUnorderedMigrations: true,
  }).migrateToLatest();
  if (error) {
    await db.destroy();
    throw error;
  }
}

/** The accounts database as a Kysely instance, migrated to the latest form. */
export async function openDatabase({DATABASE_URL, DATA_DIR}) {
  try {
    const db = DATABASE_URL
      ? new Kysely({dialect: postgresDialect(DATABASE_URL)})
      : openSqlite(DATA_DIR);
    await migrate(db);
    return db;
  } catch (cause) {
    const [place, remedy] = DATABASE_URL
      ? ['at DATABASE_URL', 'Check the address and that PostgreSQL is running.']
      : [
          join(DATA_DIR, SQLITE_FILE),
          'Check that DATA_DIR is writable and has room. If the file is damaged, restore a backup.',
        ];
    throw new OperatorError(
      `Can't open the database ${place}: ${cause.message || cause.code}. ${remedy}`,
      {cause},
    );
  }
}

/** Opens the database for the length of one operator's command. */
export async function withDatabase(settings, work) {
  const db = await openDatabase(settings);
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}
