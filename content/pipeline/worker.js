import {parentPort, workerData} from 'node:worker_threads';
import {openSource} from '../sources/openSource.js';

const {builder, located, ...context} = workerData;
const sources = Object.fromEntries(
  Object.entries(located).map(([id, source]) => [id, openSource(source)]),
);

try {
  const {default: build} = await import(builder);
  await build({...context, sources});
  parentPort.postMessage(null);
} catch (error) {
  // Errors of native modules lose their text when they cross threads.
  parentPort.postMessage({message: error.message, code: error.code});
}
