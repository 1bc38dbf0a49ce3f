import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

import {OperatorError} from '../errors.js';

async function runTool(tool, databaseUrl, args) {
  const url = new URL(databaseUrl);
  const env = {...process.env};
  // Arguments are visible to every user of the machine.
  if (url.password) {
    env.PGPASSWORD = decodeURIComponent(url.password);
    url.password = '';
  }
  try {
    const connection = ['--no-password', `--dbname=${url}`];
    await promisify(execFile)(tool, [...connection, ...args], {env});
  } catch (error) {
    throw new OperatorError(
      error.code === 'ENOENT'
        ? `${tool} is not on PATH. Install PostgreSQL's client programs.`
        : `${tool} failed, and changed nothing:\n${error.stderr}`,
    );
  }
}

export const postgresSnapshots = (databaseUrl) => ({
  fileName: 'accounts.dump',

  save: (file) =>
    runTool('pg_dump', databaseUrl, ['--format=custom', `--file=${file}`]),

  // In one transaction, a database that already has our tables is left as is.
  load: (file) =>
    runTool('pg_restore', databaseUrl, [
      '--single-transaction',
      '--no-owner',
      '--no-privileges',
      file,
    ]),
});
