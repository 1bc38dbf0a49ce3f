import {ownedByUser, primaryKey, required} from '../database/columns.js';

const ofChurch = (column) =>
  column.notNull().references('churches.id').onDelete('cascade');

export async function up({schema}) {
  await schema
    .createTable('subscriptions')
    .addColumn('userId', 'text', (column) => ownedByUser(column).primaryKey())
    .addColumn('expiresAt', 'text', required)
    .execute();

  await schema
    .createTable('churches')
    .addColumn('id', 'text', primaryKey)
    .addColumn('name', 'text', required)
    .addColumn('code', 'text', (column) => column.notNull().unique())
    .addColumn('seatLimit', 'integer', required)
    .addColumn('activeUntil', 'text', required)
    .execute();

  await schema
    .createTable('churchAdmins')
    .addColumn('userId', 'text', ownedByUser)
    .addColumn('churchId', 'text', ofChurch)
    .addPrimaryKeyConstraint('churchAdminsKey', ['userId', 'churchId'])
    .execute();

  await schema
    .createTable('churchMembers')
    .addColumn('userId', 'text', (column) => ownedByUser(column).primaryKey())
    .addColumn('churchId', 'text', ofChurch)
    .addColumn('joinedAt', 'text', required)
    .execute();
  await schema
    .createIndex('membersByChurch')
    .on('churchMembers')
    .column('churchId')
    .execute();
}
