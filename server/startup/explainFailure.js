import {OperatorError} from '../errors.js';

// Kysely gives this fault no code, and calls it corruption.
const UNKNOWN_MIGRATION = /previously executed migration (\S+) is missing/;

/** What to print when a command fails: a stack only for a fault of ours. */
export function explainFailure(error) {
  const migration = UNKNOWN_MIGRATION.exec(error.message)?.[1];
  if (migration) {
    return `The database was last used by a newer release, which added ${migration}. Nothing was changed. Install that release, or restore an earlier backup.`;
  }
  return error instanceof OperatorError || error.syscall
    ? error.message
    : error;
}
