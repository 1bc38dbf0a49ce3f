import {ownedByUser, primaryKey, required} from '../database/columns.js';

export async function up({schema}) {
  await schema
    .createTable('users')
    .addColumn('id', 'text', primaryKey)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('passwordHash', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();

  await schema
    .createTable('sessions')
    .addColumn('tokenHash', 'text', primaryKey)
    .addColumn('userId', 'text', ownedByUser)
    .addColumn('lastUsedAt', 'text', required)
    .execute();
  await schema
    .createIndex('sessionsByUser')
    .on('sessions')
    .column('userId')
    .execute();

  await schema
    .createTable('resetCodes')
    .addColumn('userId', 'text', (column) => ownedByUser(column).primaryKey())
    .addColumn('codeHash', 'text', required)
    .addColumn('expiresAt', 'text', required)
    .execute();
}
