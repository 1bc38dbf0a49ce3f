import {ownedByUser, primaryKey, required} from '../database/columns.js';

export async function up({schema}) {
  await schema
    .createTable('askAnswers')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', ownedByUser)
    .addColumn('requestKey', 'text', (column) => column.notNull().unique())
    .addColumn('createdAt', 'text', required)
    // The question and its answer as they were shown, in JSON.
    .addColumn('content', 'text', required)
    .execute();
  await schema
    .createIndex('askAnswersByUser')
    .on('askAnswers')
    .columns(['userId', 'createdAt', 'id'])
    .execute();

  await schema
    .createTable('reports')
    .addColumn('userId', 'text', ownedByUser)
    .addColumn('kind', 'text', required)
    .addColumn('subjectId', 'text', required)
    .addColumn('reason', 'text')
    .addColumn('createdAt', 'text', required)
    .addPrimaryKeyConstraint('reportsKey', ['userId', 'kind', 'subjectId'])
    .execute();
}
