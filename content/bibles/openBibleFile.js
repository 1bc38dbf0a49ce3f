import Database from 'better-sqlite3';

const MAX_CACHED_STATEMENTS = 100;

/** A read-only Bible file as the `{all}` handle that `logic/` works with. */
export function openBibleFile(path) {
  const database = new Database(path, {readonly: true, fileMustExist: true});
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
