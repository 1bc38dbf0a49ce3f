import assert from 'node:assert/strict';
import {execSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {isBuiltin} from 'node:module';
import {join, posix, relative} from 'node:path';
import {test} from 'node:test';

import {filesUnder} from '../../content/pipeline/fingerprint.js';

const ROOT = join(import.meta.dirname, '../..');
const SERVER_FOLDERS = ['server', 'content', 'logic'];
// Neither is in a checkout before it is built, nor needed to serve the API.
const MAY_BE_ABSENT = ['web/dist', '../shared/sources'];
const IMPORT =
  /(?:^import |^(?:import|export|\}) .*from |\bimport\(|createRequire\(import\.meta\.url\)\()'([^']+)'/gm;
const FILE_ADDRESS = /^[^*\n]*new URL\('(\.[^']*)', import\.meta\.url/gm;

const read = (file) => readFileSync(join(ROOT, file), 'utf8');
const manifest = JSON.parse(read('package.json'));
const [{files}] = JSON.parse(
  execSync('npm pack --dry-run --json --ignore-scripts', {cwd: ROOT}),
);
const packed = files.map(({path}) => path);

const mentions = (pattern) =>
  packed
    .filter((file) => file.endsWith('.js') && !file.startsWith('web/'))
    .flatMap((file) =>
      [...read(file).matchAll(pattern)].map(([, name]) => ({file, name})),
    );

test("the package holds the server's folders whole, and the browser app", () => {
  const left = SERVER_FOLDERS.flatMap((name) => filesUnder(join(ROOT, name)))
    .map((file) => relative(ROOT, file))
    .filter((file) => !packed.includes(file) && !file.endsWith('.DS_Store'));
  assert.deepEqual(left, []);
  assert.ok(manifest.files.includes('web/dist'));
});

test('packed code reaches for no file outside the package', () => {
  const targets = [...mentions(IMPORT), ...mentions(FILE_ADDRESS)]
    .filter(({name}) => name.startsWith('.'))
    .map(({file, name}) => posix.join(posix.dirname(file), name));
  const outside = targets.filter(
    (target) =>
      !MAY_BE_ABSENT.includes(target) &&
      !packed.some((file) => file.startsWith(target)),
  );
  assert.ok(targets.includes('package.json'));
  assert.deepEqual(outside, []);
});

test('an install brings the libraries that packed code imports, and no other', () => {
  const imported = mentions(IMPORT)
    .filter(({name}) => !name.startsWith('.') && !isBuiltin(name))
    .map(({name}) => /^(@[^/]+\/)?[^/]+/.exec(name)[0]);
  assert.deepEqual(
    [...new Set(imported)].sort(),
    Object.keys(manifest.dependencies).sort(),
  );
});
