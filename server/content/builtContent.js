import {statSync} from 'node:fs';
import {join} from 'node:path';

import {ApiError} from '../errors.js';

export const stillBuilding = () =>
  new ApiError(
    503,
    'content_building',
    'The server is still preparing its content. Try again shortly.',
    {retryAfterSeconds: 5},
  );

/** The files that the content build writes, which may change while we serve. */
export function createBuiltContent(contentDir) {
  const opened = new Map();

  const content = {
    dir: contentDir,
    /** The start command keeps these two up to date. */
    building: false,
    missing: [],

    /**
     * What `open(path)` gave for the file, or null while there is no file. It
     * is opened on first use, and again once rebuilt. The old one is left to
     * the garbage collector, since a request may still be reading it.
     */
    find(name, open) {
      const path = join(contentDir, name);
      const stats = statSync(path, {throwIfNoEntry: false});
      if (!stats) {
        opened.delete(name);
        return null;
      }
      const version = `${stats.ino} ${stats.size} ${stats.mtimeMs}`;
      if (opened.get(name)?.version !== version) {
        opened.set(name, {version, value: open(path)});
      }
      return opened.get(name).value;
    },

    /** Like `find`, but a missing file is a 503 that says why. */
    require(name, open) {
      const value = content.find(name, open);
      if (value !== null) {
        return value;
      }
      throw content.building
        ? stillBuilding()
        : new ApiError(
            503,
            'content_missing',
            "This server couldn't fetch the source of this content.",
          );
    },

    close() {
      opened.forEach(({value}) => value.close?.());
      opened.clear();
    },
  };
  return content;
}
