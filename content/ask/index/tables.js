/** The text tables in this folder: a row a line, with `|` between its cells. */
import {readFileSync} from 'node:fs';
import {parseReference} from '../../../logic/references/parse.js';

export const readTable = (file) =>
  readFileSync(new URL(file, import.meta.url), 'utf8')
    .split('\n')
    .filter((line) => line && !line.startsWith('#'))
    .map((line) => line.split('|'));

/** The KJV ranges of a cell such as "Gen 1:1-3; John 1:1". */
export const rangesIn = (cell) =>
  cell.split(';').flatMap((reference) => {
    const {ranges} = parseReference(reference, {locales: ['en']}) ?? {};
    if (!ranges) {
      throw new Error(`"${reference.trim()}" names no passage`);
    }
    return ranges;
  });
