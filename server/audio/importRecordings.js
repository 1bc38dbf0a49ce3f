import {constants} from 'node:fs';
import {copyFile, readdir, rm} from 'node:fs/promises';
import {basename, join, parse, relative, sep} from 'node:path';

import {AUDIO_FORMATS} from '../../logic/api/audio.js';
import {chapterCount} from '../../logic/bible/books.js';
import {durationOf} from './fileFacts.js';
import {placeFile} from './placeFile.js';
import {stemOf} from './recordings.js';

const isHidden = (file) => file.split(sep).some((name) => name[0] === '.');

async function filesUnder(folder) {
  const entries = await readdir(folder, {recursive: true, withFileTypes: true});
  return entries
    .filter((entry) => !entry.isDirectory())
    .map(({parentPath, name}) => relative(folder, join(parentPath, name)))
    .filter((file) => !isHidden(file))
    .sort();
}

async function examine(folder, file, locale) {
  const {dir, name, ext} = parse(file);
  const format = ext.slice(1).toLowerCase();
  if (!AUDIO_FORMATS.includes(format)) {
    return {file, problem: `it is none of ${AUDIO_FORMATS.join(', ')}`};
  }
  if ((await durationOf(join(folder, file))) === 0) {
    return {file, problem: `it can't be read as ${format} audio`};
  }
  const folders = [basename(folder), ...dir.split(sep)];
  return {file, format, ...placeFile(folders, name, locale)};
}

/** What the other files show to be wrong with one that looks right alone. */
function doubtAbout(entry, entries) {
  const others = entries.filter((other) => other !== entry);
  const rival = others.find(
    (other) => other.chapter && stemOf(other) === stemOf(entry),
  );
  if (rival) {
    return `${rival.file} names the same chapter`;
  }
  // Beside "Jud 2", "Jud 1" is no more likely Jude than Judges.
  const overrun =
    entry.key &&
    chapterCount(entry.book) === 1 &&
    others.find(({key, problem}) => problem && key === entry.key);
  return overrun ? `beside ${overrun.file}, its book is unclear` : undefined;
}

/**
 * Copies a folder of one file per chapter. Each file comes back as
 * `{file, book, chapter}`, with `isKept` where the chapter had a recording
 * already, or as `{file, problem}`.
 */
export async function importRecordings(recordings, folder, options) {
  const {locale, replace, dryRun} = options;
  const examined = [];
  for (const file of await filesUnder(folder)) {
    examined.push(await examine(folder, file, locale));
  }
  const isRecorded = await recordings.scan();
  const entries = examined.map((entry) => {
    const problem = entry.problem ?? doubtAbout(entry, examined);
    return problem
      ? {file: entry.file, problem}
      : {...entry, isKept: !replace && isRecorded(entry)};
  });

  const toCopy = entries.filter(({problem, isKept}) => !problem && !isKept);
  for (const entry of dryRun ? [] : toCopy) {
    const partial = await recordings.partialPath(entry, 'import');
    try {
      const original = join(folder, entry.file);
      await copyFile(original, partial, constants.COPYFILE_FICLONE);
      await recordings.adopt(partial, entry, entry.format);
    } finally {
      await rm(partial, {force: true});
    }
  }
  return entries;
}
