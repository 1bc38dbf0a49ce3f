import {openBibleFile} from '../../content/bibles/openBibleFile.js';

const PAGE_CACHE_KB = 500;

/** The system caches the files, so a copy of each here would only cost memory. */
export function openForServing(path) {
  const bible = openBibleFile(path);
  bible.database.pragma(`cache_size = -${PAGE_CACHE_KB}`);
  return bible;
}
