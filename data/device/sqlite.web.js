import {callWorker} from './browser/storageWorker';

export async function openDatabase(name, {readOnly} = {}) {
  await callWorker('open', name, readOnly);
  return {
    all: (sql, params) => callWorker('all', name, sql, params),
    batch: (statements) => callWorker('batch', name, statements),
    close: () => callWorker('close', name),
  };
}

export const removeDatabase = (name) => callWorker('remove', name);
