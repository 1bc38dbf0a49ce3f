import {resolve} from 'node:path';

import {backUp, restore} from './backups.js';

export default function backupCommands(program, {readSettings}) {
  program
    .command('backup <folder>')
    .description(
      'copy the database and media to a new folder, even while serving',
    )
    .action(async (folder) => {
      await backUp(await readSettings(), resolve(folder));
      console.log(`Backed up to ${resolve(folder)}`);
    });

  program
    .command('restore <folder>')
    .description('fill a new DATA_DIR, and an empty database, from a backup')
    .action(async (folder) => {
      await restore(await readSettings(), resolve(folder));
      console.log(`Restored from ${resolve(folder)}`);
    });
}
