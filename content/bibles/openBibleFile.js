import Database from 'better-sqlite3';
import {BIBLE_FORMAT_VERSION} from '../../logic/bible/reading.js';

const MAX_CACHED_STATEMENTS = 100;

/** A read-only Bible file as the `{all}` handle that `logic/` works with. */
export function openBibleFile(path) {
  const database = new Database(path, {readonly: true, fileMustExist: true});
  const version = database.pragma('user_version', {simple: true});
  if (version > BIBLE_FORMAT_VERSION) {
    database.close();
    throw new Error(
      `${path} was built by a newer release (format ${version}). Update, or build the content again.`,
    );
  }
  const statements = new Map();
  const prepared = (sql) => {
    if (!statements.has(sql)) {
      if (statements.size >= MAX_CACHED_STATEMENTS) {
        statements.clear();
      }
      statements.set(sql, database.prepare(sql));
    }
    return statements.get(sql);
  };
  return {
    database,
    all: async (sql, params = []) => prepared(sql).all(params),
    close: () => database.close(),
  };
}
