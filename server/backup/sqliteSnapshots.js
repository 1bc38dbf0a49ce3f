import {existsSync} from 'node:fs';
import {rename, rm} from 'node:fs/promises';
import {join} from 'node:path';

import Database from 'better-sqlite3';

import {createPrivately, SQLITE_FILE} from '../database/sqlite.js';
import {OperatorError} from '../errors.js';

/** Reads every row in one transaction, so it also notices a damaged source. */
function copyDatabase(source, target) {
  let database;
  try {
    database = new Database(source, {fileMustExist: true});
    createPrivately(target);
    database.prepare('vacuum into ?').run(target);
  } catch (error) {
    throw new OperatorError(`Can't copy ${source}: ${error.message}.`);
  } finally {
    database?.close();
  }
}

export function sqliteSnapshots(dataDir) {
  const live = join(dataDir, SQLITE_FILE);
  return {
    fileName: SQLITE_FILE,

    save: (file) => copyDatabase(live, file),

    async load(file) {
      if (existsSync(live) || existsSync(`${live}-wal`)) {
        throw new OperatorError(
          `${dataDir} already has a database. Stop the server and move the folder aside, or set DATA_DIR to a new one.`,
        );
      }
      const partial = `${live}.partial`;
      await rm(partial, {force: true});
      copyDatabase(file, partial);
      await rename(partial, live);
    },
  };
}
