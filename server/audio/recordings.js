import {existsSync} from 'node:fs';
import {mkdir, readdir, rename, rm} from 'node:fs/promises';
import {join} from 'node:path';

import {AUDIO_FORMATS} from '../../logic/api/audio.js';
import {verseId} from '../../logic/bible/verseIds.js';

export const padded = (number, digits) => String(number).padStart(digits, '0');

/** "43_010" */
export const stemOf = ({book, chapter}) =>
  `${padded(book, 2)}_${padded(chapter, 3)}`;

const RECORDING_NAME = new RegExp(
  `^(\\d{2})_(\\d{3})\\.(${AUDIO_FORMATS.join('|')})$`,
);

const namesOf = (place) =>
  AUDIO_FORMATS.map((format) => `${stemOf(place)}.${format}`);

/** One translation's recordings. The folder is the only record of them. */
export function recordingsOf({DATA_DIR}, translationId) {
  const folder = join(DATA_DIR, 'media', 'audio', translationId);
  const pathsOf = (place) => namesOf(place).map((name) => join(folder, name));

  return {
    folder,

    find: (place) => pathsOf(place).find(existsSync),

    /** Reads the folder once, and gives a test of whether a chapter is in it. */
    async scan() {
      const names = existsSync(folder) ? await readdir(folder) : [];
      const recorded = new Set(
        names
          .map((name) => RECORDING_NAME.exec(name))
          .filter(Boolean)
          .map(([, book, chapter]) =>
            verseId(Number(book), Number(chapter), 0),
          ),
      );
      return ({book, chapter}) => recorded.has(verseId(book, chapter, 0));
    },

    /** Where to write a chapter's file until it is whole. */
    async partialPath(place, writer) {
      await mkdir(folder, {recursive: true});
      return join(folder, `${stemOf(place)}.${writer}.part`);
    },

    /** Makes a whole file the chapter's only recording. */
    async adopt(partialPath, place, format) {
      const path = join(folder, `${stemOf(place)}.${format}`);
      await rename(partialPath, path);
      for (const other of pathsOf(place).filter((one) => one !== path)) {
        await rm(other, {force: true});
      }
    },
  };
}
