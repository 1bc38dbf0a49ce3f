import {existsSync, readdirSync} from 'node:fs';
import {cp, mkdir, mkdtemp, readdir, rename, rm} from 'node:fs/promises';
import {dirname, join, sep} from 'node:path';

import {SQLITE_FILE} from '../database/sqlite.js';
import {OperatorError} from '../errors.js';
import {postgresSnapshots} from './postgresSnapshots.js';
import {sqliteSnapshots} from './sqliteSnapshots.js';

const snapshotsFor = ({DATABASE_URL, DATA_DIR}) =>
  DATABASE_URL ? postgresSnapshots(DATABASE_URL) : sqliteSnapshots(DATA_DIR);

/** Copies all but the database, whose files only a snapshot reads safely. */
async function copyMedia(from, to, snapshotName) {
  const names = existsSync(from) ? await readdir(from) : [];
  for (const name of names) {
    if (!name.startsWith(SQLITE_FILE) && name !== snapshotName) {
      await cp(join(from, name), join(to, name), {
        recursive: true,
        preserveTimestamps: true,
      });
    }
  }
}

/** The folder gets its name last, so one that has it is a whole backup. */
export async function backUp(settings, folder) {
  if (existsSync(folder) && readdirSync(folder).length > 0) {
    throw new OperatorError(`${folder} is not empty. Name a new folder.`);
  }
  if ((folder + sep).startsWith(settings.DATA_DIR + sep)) {
    throw new OperatorError('Name a folder outside DATA_DIR.');
  }
  const snapshots = snapshotsFor(settings);
  await mkdir(dirname(folder), {recursive: true});
  const partial = await mkdtemp(`${folder}.partial-`);
  try {
    await snapshots.save(join(partial, snapshots.fileName));
    await copyMedia(settings.DATA_DIR, partial, snapshots.fileName);
    await rename(partial, folder);
  } finally {
    await rm(partial, {recursive: true, force: true});
  }
}

/** Never writes over a database: a mistaken restore must lose nothing. */
export async function restore(settings, folder) {
  const snapshots = snapshotsFor(settings);
  const snapshot = join(folder, snapshots.fileName);
  if (!existsSync(snapshot)) {
    throw new OperatorError(
      `${folder} has no ${snapshots.fileName}. A backup restores only to the kind of database that it came from.`,
    );
  }
  await mkdir(settings.DATA_DIR, {recursive: true, mode: 0o700});
  await snapshots.load(snapshot);
  await copyMedia(folder, settings.DATA_DIR, snapshots.fileName);
}
