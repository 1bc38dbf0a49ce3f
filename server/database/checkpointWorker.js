import {workerData as file} from 'node:worker_threads';

import Database from 'better-sqlite3';

import {answerJobs} from '../threads.js';

const database = new Database(file, {fileMustExist: true, timeout: 0});
database.pragma('synchronous = NORMAL');

answerJobs((mode) => {
  const [{busy}] = database.pragma(`wal_checkpoint(${mode})`);
  if (mode === 'truncate' && !busy) {
    // The first write to an empty log waits for the disk, so this thread makes it.
    const version = database.pragma('user_version', {simple: true});
    database.pragma(`user_version = ${version}`);
  }
  return !busy;
});
