import {readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import Database from 'better-sqlite3';

const FAULTS = {
  none() {},
  hang: () => sleep(60_000),
  fullDisk() {
    const database = new Database(':memory:');
    database.pragma('max_page_count = 1');
    database.exec('CREATE TABLE filler (bytes)');
  },
};

/**
 * A step that writes `sample/<name>.txt`. The `fault` named in `faultFile`
 * strikes halfway, and is no part of the step's fingerprint.
 */
export const sampleStep = (name, {text = name, faultFile, ...rest} = {}) => ({
  id: `sample/${name}`,
  topic: 'sample',
  builder: import.meta.url,
  options: {name, text, faultFile},
  ...rest,
});

export default async function buildSample({options, sources, outDir}) {
  const {name, text, faultFile} = options;
  const file = path.join(outDir, 'sample', `${name}.txt`);
  const [source] = Object.values(sources);
  writeFileSync(file, 'half');
  await FAULTS[faultFile ? readFileSync(faultFile, 'utf8') : 'none']();
  writeFileSync(file, source?.text(source.paths[0]) ?? text);
}
