import {readdirSync, readFileSync} from 'node:fs';

import {fromWire} from '../../logic/references/wire.js';
import {loadExamples, readExamples} from './examples.js';

const readJson = (url) => JSON.parse(readFileSync(url, 'utf8'));

const withRanges = (entry) => ({
  ...entry,
  ranges: entry.references.map(fromWire),
});

function readFolder(name) {
  const folder = new URL(`./${name}/`, import.meta.url);
  return readdirSync(folder)
    .sort()
    .map((file) => ({
      id: file.replace('.json', ''),
      ...withRanges(readJson(new URL(file, folder))),
    }));
}

/** Each as `{ranges, terms}`, with its terms by locale. */
function readOccasions() {
  const cells = readExamples(new URL('./occasions.txt', import.meta.url));
  const occasions = [];
  for (const {label, locale, text} of cells) {
    if (locale === 'en') {
      occasions.push({ranges: label.split('; ').map(fromWire), terms: {}});
    }
    occasions.at(-1).terms[locale] = text.split(', ');
  }
  return occasions;
}

/**
 * Ask's own writing, all of it model-written: `guides` to subjects,
 * introductions to `books` and `people`, the questions on which `traditions`
 * differ, `examples` of asking, `care` for each kind of danger, passages for
 * `occasions`, the `leadIns` that name passages, and the `wording` by which
 * questions are read.
 */
export function loadLibrary() {
  return {
    guides: readFolder('guides'),
    books: readFolder('books'),
    people: readFolder('people'),
    traditions: readFolder('traditions'),
    examples: loadExamples(),
    care: readFolder('care'),
    occasions: readOccasions(),
    leadIns: readJson(new URL('./leadIns.json', import.meta.url)),
    wording: readJson(new URL('./wording.json', import.meta.url)),
  };
}
