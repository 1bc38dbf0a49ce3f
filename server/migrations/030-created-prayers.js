import {ownedByUser, primaryKey, required} from '../database/columns.js';

export async function up({schema}) {
  await schema
    .createTable('createdPrayers')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', ownedByUser)
    .addColumn('feeling', 'text', required)
    .addColumn('note', 'text', required)
    .addColumn('text', 'text', required)
    .addColumn('source', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await schema
    .createIndex('createdPrayersByUser')
    .on('createdPrayers')
    .columns(['userId', 'createdAt'])
    .execute();
}
