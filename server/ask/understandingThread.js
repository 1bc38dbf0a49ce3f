import {Worker} from 'node:worker_threads';

const WORKER = new URL('./understandingWorker.js', import.meta.url);

/** One thread serves all the servers of a process that read the same content. */
const threads = new Map();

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

  return (question, preferred) =>
    new Promise((resolve, reject) => {
      lastId += 1;
      waiting.set(lastId, {resolve, reject});
      worker.ref();
      worker.postMessage({id: lastId, question, preferred});
    });
}

/**
 * `understand` of understand.js, run off the event loop, so that loading the
 * indexes and searching them holds up no other request.
 */
export function understandInThread(contentDir, question, preferred) {
  if (!threads.has(contentDir)) {
    threads.set(contentDir, startThread(contentDir));
  }
  return threads.get(contentDir)(question, preferred);
}
