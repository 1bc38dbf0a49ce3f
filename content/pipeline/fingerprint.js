import {readdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {sha256} from '../sources/pins.js';

const RELATIVE_IMPORT = /(?:from|import)\s*\(?\s*'(\.\.?\/[^']+\.js)'/g;

export function filesUnder(location) {
  if (!statSync(location).isDirectory()) {
    return [location];
  }
  return readdirSync(location)
    .sort()
    .flatMap((name) => filesUnder(path.join(location, name)));
}

function addModule(file, modules) {
  if (!modules.has(file)) {
    const code = readFileSync(file, 'utf8');
    modules.set(file, code);
    for (const [, specifier] of code.matchAll(RELATIVE_IMPORT)) {
      addModule(path.resolve(path.dirname(file), specifier), modules);
    }
  }
  return modules;
}

/** A hash of a step's options, data files, builder and all that it imports. */
export function recipeHash({builder, data = [], options}) {
  const code = [...addModule(fileURLToPath(builder), new Map()).values()];
  const dataHashes = data
    .flatMap((url) => filesUnder(fileURLToPath(url)))
    .map((file) => [path.basename(file), sha256(readFileSync(file))]);
  return sha256(JSON.stringify([options, code, dataHashes]));
}
