import {readdirSync, readFileSync} from 'node:fs';

import {fromWire} from '../../logic/references/wire.js';
import {loadExamples} from './examples.js';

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

/** What is said to someone in danger, by its kind. */
export const loadCare = () =>
  Object.fromEntries(readFolder('care').map((entry) => [entry.id, entry]));

/**
 * Ask's own writing, all of it model-written: `guides` to subjects, the
 * questions on which `traditions` differ with `examples` of asking them, `care`
 * for each kind of danger, the `leadIns` that name passages, and the `wording`
 * by which questions are read.
 */
export function loadLibrary() {
  return {
    guides: readFolder('guides'),
    traditions: readFolder('traditions'),
    examples: loadExamples(),
    care: loadCare(),
    leadIns: readJson(new URL('./leadIns.json', import.meta.url)),
    wording: readJson(new URL('./wording.json', import.meta.url)),
  };
}
