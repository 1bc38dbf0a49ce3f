// Does what a release build does to the JavaScript, without Xcode or Gradle:
// Metro, then hermesc, then codegen. It also fails if a bundle uses what Hermes
// lacks. Arguments are passed on to Metro.
import {spawnSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';

import {findHermesGaps} from './findHermesGaps.js';

const MAX_BYTECODE_MB = 8;
// These bundles are never installed, so a reserved name will do.
const PLACEHOLDER_SERVER = 'https://bible.example.org';
const HERMESC = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const root = path.join(import.meta.dirname, '..');
const output = path.join(root, 'build', 'phones');
const installed = (...parts) => path.join(root, 'node_modules', ...parts);

function run(step, command, args) {
  console.log(`${step}…`);
  const {status, error, stdout, stderr} = spawnSync(command, args, {
    cwd: root,
    encoding: 'utf8',
    env: {BIBLE_SERVER_URL: PLACEHOLDER_SERVER, ...process.env},
    maxBuffer: Infinity,
  });
  if (status !== 0) {
    console.error(`${step} failed:\n${error?.message ?? stdout + stderr}`);
    process.exit(1);
  }
}

const reactNative = (step, args) =>
  run(step, process.execPath, [installed('react-native', 'cli.js'), ...args]);

function refuseGaps(script) {
  const gaps = findHermesGaps(
    readFileSync(script, 'utf8'),
    JSON.parse(readFileSync(`${script}.map`, 'utf8')),
  );
  if (gaps.length > 0) {
    console.error(`Phones lack what these files use:\n${gaps.join('\n')}`);
    process.exit(1);
  }
}

/** Bundles and compiles one platform, and returns its bytecode's size in MB. */
function compile(platform) {
  const folder = path.join(output, platform);
  const script = path.join(folder, 'index.bundle');
  const bytecode = path.join(folder, 'index.hbc');
  mkdirSync(folder, {recursive: true});

  reactNative(`Bundling for ${platform}`, [
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${script}`,
    `--sourcemap-output=${script}.map`,
    `--assets-dest=${folder}`,
    ...process.argv.slice(2),
  ]);
  refuseGaps(script);
  run(
    `Compiling for ${platform}`,
    installed('hermes-compiler', 'hermesc', HERMESC[process.platform]),
    [
      '-O',
      '-w',
      '-emit-binary',
      '-output-source-map',
      '-out',
      bytecode,
      script,
    ],
  );
  return statSync(bytecode).size / 1e6;
}

rmSync(output, {recursive: true, force: true});
const sizes = ['android', 'ios'].map((name) => [name, compile(name)]);
reactNative('Generating native interfaces', [
  'codegen',
  `--outputPath=${path.join(output, 'codegen')}`,
]);

for (const [platform, megabytes] of sizes) {
  const verdict = megabytes < MAX_BYTECODE_MB ? 'under' : 'OVER';
  console.log(
    `${platform}: ${megabytes.toFixed(2)} MB of bytecode, ${verdict} the target of ${MAX_BYTECODE_MB} MB`,
  );
}
