import {readdirSync, readFileSync} from 'node:fs';

const here = (path) => new URL(path, import.meta.url);
const readTable = (path) => JSON.parse(readFileSync(here(path), 'utf8'));

/** `{monthDay: {verse, readings, prayer, closingPrayer}}`, model-written. */
export const writtenDays = () =>
  Object.assign(
    {},
    ...readdirSync(here('./days'))
      .sort()
      .map((month) => readTable(`./days/${month}`)),
  );

/** `{monthDay: paintingId}`, model-labelled by subject and season. */
export const pairings = () => readTable('./pairings.json');

/** `{paintingId: {title, artist, date?, museum, source, path, ...}}` */
export const paintingCatalogue = () => readTable('./paintings.json');
