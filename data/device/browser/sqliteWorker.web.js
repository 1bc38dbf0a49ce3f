import sqlite3InitModule from '@sqlite.org/sqlite-wasm';

import {AppError} from '../../../logic/AppError';
import {searchBible} from '../../../logic/search/search';

// A file takes one slot of the pool, and a database that is written a second.
const SPARE_SLOTS = 3;
const HANDOVER_TRIES = 20;
const HANDOVER_WAIT_MS = 100;

const sqlite = sqlite3InitModule();
const databases = new Map();
let pool;

async function installPool(triesLeft) {
  try {
    return await (
      await sqlite
    ).installOpfsSAHPoolVfs({
      name: 'bible-reading-prayer',
      forceReinitIfPreviouslyFailed: true,
      // Otherwise a failed start deletes every stored file.
      preserveOnInitFailure: true,
    });
  } catch (error) {
    // The page before this one may not have let go of the files yet.
    if (error.name !== 'NoModificationAllowedError' || triesLeft === 0) {
      throw new AppError('storage_unavailable');
    }
    await new Promise((resolve) => setTimeout(resolve, HANDOVER_WAIT_MS));
    return installPool(triesLeft - 1);
  }
}

const makeRoom = () =>
  pool.reserveMinimumCapacity(pool.getFileCount() + SPARE_SLOTS);

const run = (database, sql, params) =>
  database.selectObjects(sql, params?.length ? params : undefined);

const commands = {
  async start() {
    pool = await installPool(HANDOVER_TRIES);
  },
  async open(name, readOnly) {
    await makeRoom();
    const flags = readOnly ? 'r' : 'c';
    databases.set(name, new pool.OpfsSAHPoolDb({filename: `/${name}`, flags}));
  },
  all: (name, sql, params) => run(databases.get(name), sql, params),
  search: (name, ...request) =>
    searchBible({all: (...query) => commands.all(name, ...query)}, ...request),
  batch(name, statements) {
    databases.get(name).transaction((database) => {
      statements.forEach(([sql, params]) => run(database, sql, params));
    });
  },
  close(name) {
    databases.get(name)?.close();
    databases.delete(name);
  },
  list: () => pool.getFileNames().map((path) => path.slice(1)),
  remove(name) {
    commands.close(name);
    pool.unlink(`/${name}`);
  },
  async store(name, bytes) {
    try {
      await makeRoom();
      // Unlike the one-piece form, this one empties its slot when it fails.
      const pieces = [bytes];
      await pool.importDb(`/${name}`, () => pieces.pop());
    } catch {
      throw new AppError('low_storage');
    }
  },
};

self.onmessage = async ({data: {id, command, args}}) => {
  try {
    self.postMessage({id, result: await commands[command](...args)});
  } catch (error) {
    self.postMessage({
      id,
      failure: {
        code: error instanceof AppError ? error.code : 'storage_failed',
        message: error.message,
      },
    });
  }
};
