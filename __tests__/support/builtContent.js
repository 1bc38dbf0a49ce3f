import {existsSync} from 'node:fs';
import path from 'node:path';
import {openBibleFile} from '../../content/bibles/openBibleFile.js';
import {contentFolders} from '../../content/folders.js';

export const {contentDir, mirrorDir} = contentFolders(process.env);

export const contentPath = (file) => path.join(contentDir, file);

/**
 * Options for a test that reads these built files: it is skipped where one is
 * missing, except in CI, where it runs and fails.
 */
export function needsContent(...files) {
  const absent = files.filter((file) => !existsSync(contentPath(file)));
  const skipped = absent.length > 0 && process.env.CI !== 'true';
  return {skip: skipped && `not built: ${absent.join(', ')}`};
}

export const needsBibles = (...ids) =>
  needsContent(...ids.map((id) => `bibles/${id}.db`));

const opened = new Map();

/** A shared handle on a built Bible; do not close it. */
export function builtBible(id) {
  if (!opened.has(id)) {
    opened.set(id, openBibleFile(contentPath(`bibles/${id}.db`)));
  }
  return opened.get(id);
}
