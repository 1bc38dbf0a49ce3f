import {open} from 'node:fs/promises';

import {createThread} from '../threads.js';

const WORKER = new URL('./checkpointWorker.js', import.meta.url);
const EMPTY_AFTER_MS = 1000;

const ignore = () => {};

/** Calls that come while `work` runs share one more run, begun after them. */
function sharingRuns(work) {
  let last = Promise.resolve();
  let waiting = null;
  function run() {
    waiting = null;
    return work();
  }
  return () => {
    waiting ??= last.then(run, run);
    last = waiting;
    return waiting;
  };
}

/**
 * Looks after a SQLite file's log without blocking the event loop.
 * `withoutQueries(work)` keeps the server's own connection idle during `work`.
 */
export function createWriteAheadLog(file, withoutQueries) {
  const thread = createThread(WORKER, file);
  let handle;
  let timer;
  let isClosed = false;

  // Whether it is done. A fault is reported by the request that next meets it.
  const checkpoint = (mode) => thread.run(mode).catch(() => false);

  const empty = sharingRuns(async () => {
    clearTimeout(timer);
    timer = null;
    if (isClosed) {
      return;
    }
    // The bulk moves while queries go on, which then wait only for the rest.
    await checkpoint('passive');
    if (!(await withoutQueries(() => checkpoint('truncate')))) {
      // A backup is reading, or the disk is full. The log loses nothing.
      emptySoon();
    }
  });

  function emptySoon() {
    timer ??= setTimeout(empty, EMPTY_AFTER_MS).unref();
  }

  // SQLite locks the database and its index, so closing this file frees no lock.
  const flush = sharingRuns(async () => {
    if (!isClosed) {
      emptySoon();
      handle ??= await open(`${file}-wal`, 'r+');
      await handle.datasync();
    }
  });

  async function close() {
    await flush().catch(ignore);
    isClosed = true;
    await Promise.all([flush(), empty()]);
    await Promise.all([handle?.close(), thread.close()]);
  }

  return {flush, empty, close};
}
