import {spawnSync} from 'node:child_process';
import {readdirSync} from 'node:fs';
import {join} from 'node:path';

// `npm run e2e -- reader search` runs only those files.
const asked = process.argv.slice(2);
const files = readdirSync(import.meta.dirname)
  .filter((name) => name.endsWith('.test.js'))
  .filter((name) => asked.length === 0 || asked.includes(name.split('.')[0]))
  .map((name) => join(import.meta.dirname, name));

const steps = [
  ['server/cli.js', 'build'],
  ['node_modules/vite/bin/vite.js', 'build', '-c', 'web/vite.config.js'],
  ['--test', '--test-concurrency=2', '--test-reporter=spec', ...files],
];
for (const args of steps) {
  const {status} = spawnSync(process.execPath, args, {stdio: 'inherit'});
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}
