import {callWorker} from './browser/storageWorker';

/** Searches beside the file, in the worker, so that typing is never held up. */
export const searchBible = (bible, ...request) =>
  callWorker('search', bible.name, ...request);
