import {exists, unlink} from '@dr.pogodin/react-native-fs';
import {open} from '@op-engineering/op-sqlite';

import {AppError} from '../../logic/AppError';
import {localFolder} from './phone/localFolder';

// op-sqlite's own folder is backed up, and would take the journal to iCloud.
const DATABASES = localFolder('databases');

async function stored(work) {
  try {
    return await work();
  } catch ({message}) {
    throw new AppError('storage_failed', {message});
  }
}

/** A handle: `all(sql, params)`, `batch([[sql, params]])` and `close()`. */
export async function openDatabase(name, options = {}) {
  const {folder = DATABASES, readOnly = false} = options;
  const database = await stored(async () => {
    await folder.make();
    return open({name, location: folder.path, readOnly});
  });
  return {
    all: (sql, params) =>
      stored(async () => (await database.execute(sql, params)).rows),
    batch: (statements) =>
      stored(async () => {
        await database.executeBatch(statements);
      }),
    close: async () => database.close(),
  };
}

export const removeDatabase = (name) =>
  stored(async () => {
    const path = `${DATABASES.path}/${name}`;
    if (await exists(path)) {
      await unlink(path);
    }
  });
