import {AppError} from '../../logic/AppError';
import {openDatabase} from '../device/sqlite';
import {UPGRADES} from './upgrades';

let opening;

async function openAndUpgrade() {
  const database = await openDatabase('user.db');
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
    return database;
  } catch (error) {
    await database.close();
    throw error.code === 'newer_data' ? error : new AppError('storage_failed');
  }
}

export function userDatabase() {
  opening ??= openAndUpgrade().catch((error) => {
    opening = undefined;
    throw error;
  });
  return opening;
}
