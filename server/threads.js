import {parentPort, Worker} from 'node:worker_threads';

// On a large machine V8 would let each thread's garbage pile up for minutes.
const resourceLimits = {
  maxYoungGenerationSizeMb: 12,
  maxOldGenerationSizeMb: 256,
};

/**
 * A worker thread that `answerJobs` runs in. It starts at the first `run(job)`,
 * and again after a crash, and keeps the process alive only while it has work.
 */
export function createThread(file, workerData) {
  const jobs = new Map();
  let worker;
  let lastId = 0;

  function settle({id, result, error}) {
    const job = jobs.get(id);
    jobs.delete(id);
    if (jobs.size === 0) {
      worker?.unref();
    }
    return error
      ? job?.reject(Object.assign(new Error(), error))
      : job?.resolve(result);
  }

  function fail(error) {
    worker = null;
    jobs.forEach(({reject}) => reject(error));
    jobs.clear();
  }

  function run(job) {
    worker ??= new Worker(file, {workerData, resourceLimits, execArgv: []})
      .on('message', settle)
      .on('error', fail);
    worker.ref();
    worker.postMessage({id: ++lastId, job});
    const waiting = {};
    jobs.set(lastId, waiting);
    waiting.outcome = new Promise((resolve, reject) => {
      Object.assign(waiting, {resolve, reject});
    });
    return waiting.outcome;
  }

  /** Waits for its jobs: ending a thread inside a native call is not safe. */
  async function close() {
    await Promise.allSettled([...jobs.values()].map(({outcome}) => outcome));
    await worker?.terminate();
  }

  return {run, close};
}

/** The worker's side. An error crosses with its `code`, which cloning drops. */
export function answerJobs(work) {
  parentPort.on('message', async ({id, job}) => {
    try {
      parentPort.postMessage({id, result: await work(job)});
    } catch ({name, code, message, stack}) {
      parentPort.postMessage({id, error: {name, code, message, stack}});
    }
  });
}
