import {required} from '../database/columns.js';

export async function up({schema}) {
  await schema
    .createTable('dailyCounts')
    .addColumn('owner', 'text', required)
    .addColumn('counter', 'text', required)
    // Null where the owner is the whole server.
    .addColumn('userId', 'text', (column) =>
      column.references('users.id').onDelete('cascade'),
    )
    .addColumn('day', 'text', required)
    .addColumn('startedAt', 'text', required)
    .addColumn('used', 'integer', required)
    .addColumn('keys', 'text', required)
    .addPrimaryKeyConstraint('dailyCountsKey', ['owner', 'counter'])
    .execute();
  await schema
    .createIndex('dailyCountsByUser')
    .on('dailyCounts')
    .column('userId')
    .execute();
}
