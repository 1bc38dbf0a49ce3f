import {ownedByUser, required} from '../database/columns.js';

export async function up({schema}) {
  await schema
    .createTable('syncAccounts')
    .addColumn('userId', 'text', (column) => ownedByUser(column).primaryKey())
    .addColumn('position', 'bigint', required)
    .addColumn('counts', 'text', required)
    .execute();
  await schema
    .createTable('syncRecords')
    .addColumn('userId', 'text', ownedByUser)
    .addColumn('collection', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('position', 'bigint', required)
    .addColumn('size', 'integer', required)
    .addColumn('history', 'text', required)
    .addColumn('record', 'text', required)
    .addPrimaryKeyConstraint('syncRecordsKey', ['userId', 'collection', 'id'])
    .execute();
  await schema
    .createIndex('syncRecordsInOrder')
    .on('syncRecords')
    .columns(['userId', 'position', 'size'])
    .execute();
}
