import {open} from '@op-engineering/op-sqlite';

/** A handle: `all(sql, params)`, `batch([[sql, params]])` and `close()`. */
export async function openDatabase(name, options) {
  const database = open({name, ...options});
  return {
    all: async (sql, params) => (await database.execute(sql, params)).rows,
    batch: async (statements) => {
      await database.executeBatch(statements);
    },
    close: async () => database.close(),
  };
}
