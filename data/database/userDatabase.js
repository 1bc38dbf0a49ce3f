import {AppError} from '../../logic/AppError';
import {openDatabase, removeDatabase} from '../device/sqlite';
import {isDamage} from './damage';
import {UPGRADES} from './upgrades';

const NAME = 'user.db';

let opening;
let damageListener;

export function onUserDatabaseDamage(listener) {
  damageListener = listener;
}

function noticeDamage(error) {
  if (isDamage(error)) {
    damageListener?.();
    throw new AppError('storage_damaged');
  }
  throw error;
}

async function openAndUpgrade() {
  const database = await openDatabase(NAME);
  try {
    // Deleted notes and prayers must not linger in free pages.
    await database.all('PRAGMA secure_delete = ON');
    const [{user_version: version}] = await database.all('PRAGMA user_version');
    if (version > UPGRADES.length) {
      throw new AppError('newer_data');
    }
    for (let step = version; step < UPGRADES.length; step++) {
      const statements = [
        ...UPGRADES[step],
        `PRAGMA user_version = ${step + 1}`,
      ];
      await database.batch(statements.map((sql) => [sql]));
    }
  } catch (error) {
    await database.close();
    throw error;
  }
  return {
    all: (sql, params) => database.all(sql, params).catch(noticeDamage),
    batch: (statements) => database.batch(statements).catch(noticeDamage),
    close: database.close,
  };
}

export function userDatabase() {
  opening ??= openAndUpgrade().catch((error) => {
    opening = undefined;
    noticeDamage(error);
  });
  return opening;
}

/** It holds only copies: of the account's records, and of the queued edits. */
export async function discardUserDatabase() {
  await opening?.then((database) => database.close()).catch(() => {});
  await removeDatabase(NAME);
  opening = undefined;
}
