import {AppError} from '../../../logic/AppError';
import {claimTab} from './tabClaim';

const waiting = new Map();
let lastId = 0;
let worker;
let started;

const send = (command, args) =>
  new Promise((resolve, reject) => {
    waiting.set(++lastId, {resolve, reject});
    worker.postMessage({id: lastId, command, args});
  });

function settle({data: {id, result, failure}}) {
  const {resolve, reject} = waiting.get(id);
  waiting.delete(id);
  if (failure) {
    reject(new AppError(failure.code, failure));
  } else {
    resolve(result);
  }
}

async function start() {
  worker = new Worker(new URL('./sqliteWorker.web.js', import.meta.url), {
    type: 'module',
  });
  worker.onmessage = settle;
  const crashed = new Promise((_resolve, reject) => {
    worker.onerror = () => reject(new AppError('storage_unavailable'));
  });
  const {lost} = await Promise.race([claimTab(), crashed]);
  lost.then(() => worker.terminate());
  await Promise.race([send('start', []), crashed]);
}

/** Resolves once the files are this tab's; rejects with the reason if not. */
export const startWorker = () => (started ??= start());

export async function callWorker(command, ...args) {
  await startWorker();
  return send(command, args);
}
