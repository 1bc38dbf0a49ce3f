import {statSync} from 'node:fs';
import {Worker} from 'node:worker_threads';

import {INDEX_FILE} from '../../content/ask/index/indexFile.js';

const WORKER = new URL('./understandingWorker.js', import.meta.url);

/** One thread serves all the servers of a process that read the same content. */
const threads = new Map();

const modifiedAt = (path) => statSync(path).mtimeMs;

function startThread(contentDir) {
  const worker = new Worker(WORKER, {workerData: {contentDir}, execArgv: []});
  const waiting = new Map();
  let lastId = 0;

  worker.on('message', ({id, evidence, error}) => {
    const {resolve, reject} = waiting.get(id);
    waiting.delete(id);
    if (waiting.size === 0) {
      worker.unref();
    }
    return error ? reject(error) : resolve(evidence);
  });
  // The next question starts a new thread.
  worker.on('error', (error) => {
    threads.delete(contentDir);
    waiting.forEach(({reject}) => reject(error));
  });

  return (job) =>
    new Promise((resolve, reject) => {
      lastId += 1;
      waiting.set(lastId, {resolve, reject});
      worker.ref();
      worker.postMessage({id: lastId, ...job});
    });
}

/**
 * `understand` of understand.js, run off the event loop, so that loading the
 * indexes and searching them holds up no other request.
 */
export function understandInThread(content, question, preferred) {
  const indexVersion = content.require(INDEX_FILE, modifiedAt);
  if (!threads.has(content.dir)) {
    threads.set(content.dir, startThread(content.dir));
  }
  return threads.get(content.dir)({indexVersion, question, preferred});
}

/** Loads the thread ahead of the first question, once the index is built. */
export async function warmThread(content) {
  if (content.find(INDEX_FILE, modifiedAt)) {
    await understandInThread(content, '爱', ['en']);
  }
}
