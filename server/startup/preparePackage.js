// npm's `prepare` script, which puts the browser app in a package that is
// packed or taken from git. It writes to stderr: stdout is `npm pack`'s result.
import {buildWebAppIfStale, canBuildWebApp} from './webBuild.js';

const {npm_command: command, npm_config_global: isGlobal} = process.env;

function fail(message) {
  console.error(message);
  process.exit(1);
}

if (canBuildWebApp()) {
  // After `npm ci`, the first start builds it beside the content.
  if (command !== 'ci' && !(await buildWebAppIfStale(console.error))) {
    fail('A package needs the browser app.');
  }
} else if (isGlobal === 'true') {
  fail(
    'npm builds no package from source during a global install. Run `npm pack GIT_URL`, and install that tarball.',
  );
} else if (['pack', 'publish'].includes(command)) {
  fail('Run `npm ci` first: the package needs the browser app built.');
}
