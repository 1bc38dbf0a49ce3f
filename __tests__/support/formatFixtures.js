import {readdirSync, readFileSync} from 'node:fs';
import {join, resolve} from 'node:path';

// From the project's root, since Node and Jest both load this module.
const FOLDER = resolve('__tests__/fixtures/formats');

/** What each release stored: `{release, pathOf(file), json(file)}`. */
export const RELEASES = readdirSync(FOLDER)
  .filter((name) => /^\d/.test(name))
  .map((release) => {
    const pathOf = (file) => join(FOLDER, release, file);
    const json = (file) => JSON.parse(readFileSync(pathOf(file), 'utf8'));
    return {release, pathOf, json};
  });
