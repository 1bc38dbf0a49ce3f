import {exec} from 'node:child_process';
import {existsSync, readdirSync, statSync} from 'node:fs';
import {join} from 'node:path';
import {promisify} from 'node:util';

const ROOT = join(import.meta.dirname, '../..');
const OUTPUT = join(ROOT, 'web/dist');
const NEEDED_TO_BUILD = ['web/vite.config.js', 'node_modules/vite'];
const SOURCES = [
  'App.jsx',
  'assets',
  'components',
  'data',
  'logic',
  'navigation',
  'package-lock.json',
  'pages',
  'styles',
  'web',
];

function lastChange(path) {
  const stats = path !== OUTPUT && statSync(path, {throwIfNoEntry: false});
  if (!stats) {
    return 0;
  }
  const names = stats.isDirectory() ? readdirSync(path) : [];
  return Math.max(
    stats.mtimeMs,
    ...names.map((name) => lastChange(join(path, name))),
  );
}

export const canBuildWebApp = () =>
  NEEDED_TO_BUILD.every((path) => existsSync(join(ROOT, path)));

/**
 * In a checkout, builds the browser app if it is absent or out of date.
 * Resolves whether there is one to serve.
 */
export async function buildWebAppIfStale(say = console.log) {
  const builtAt = lastChange(join(OUTPUT, 'index.html'));
  if (!canBuildWebApp()) {
    if (!builtAt) {
      say(
        'Missing the browser app: web/dist is absent, and only a checkout with its development packages (npm ci) can build it. The API works without it.',
      );
    }
    return builtAt > 0;
  }
  if (SOURCES.every((path) => lastChange(join(ROOT, path)) < builtAt)) {
    return true;
  }
  say('Building the browser app');
  try {
    await promisify(exec)('npm run build:web', {
      cwd: ROOT,
      env: {...process.env, NODE_ENV: 'production'},
      maxBuffer: Infinity,
    });
    say('Built the browser app');
    return true;
  } catch (error) {
    say(
      `The browser app failed to build. The API works without it.\n${error.stderr}`,
    );
    return false;
  }
}
