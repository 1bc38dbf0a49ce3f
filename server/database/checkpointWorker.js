import {parentPort, workerData as file} from 'node:worker_threads';

import Database from 'better-sqlite3';

const database = new Database(file, {fileMustExist: true, timeout: 0});
database.pragma('synchronous = NORMAL');

function checkpoint(mode) {
  const [{busy}] = database.pragma(`wal_checkpoint(${mode})`);
  if (mode === 'truncate' && !busy) {
    // The first write to an empty log waits for the disk, so this thread makes it.
    const version = database.pragma('user_version', {simple: true});
    database.pragma(`user_version = ${version}`);
  }
  return !busy;
}

parentPort.on('message', (mode) => {
  try {
    parentPort.postMessage(checkpoint(mode));
  } catch {
    // The request that next meets the same fault reports it.
    parentPort.postMessage(false);
  }
});
