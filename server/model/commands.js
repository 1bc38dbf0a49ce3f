import {OperatorError} from '../errors.js';
import {findSubject, selectReports} from './reports.js';

/** Users wrote this text, so none of it may pass for a heading of ours. */
const indented = (text) =>
  text.replace(/[^\P{Cc}\n]/gu, ' ').replace(/^(?=.)/gm, '  ');

async function describe(db, report) {
  const {createdAt, kind, subjectId, reason} = report;
  const subject = await findSubject(db, report);
  return [
    `${createdAt} ${kind} ${subjectId}`,
    indented(`Reason: ${reason ?? 'none given'}`),
    indented(subject ?? 'Its owner has since deleted it.'),
  ].join('\n');
}

export default function reportCommands(program, {withDatabase}) {
  const reports = program
    .command('reports')
    .description('see what users reported of AI answers and prayers');

  reports
    .command('list', {isDefault: true})
    .description('list the reports, newest first')
    .action(() =>
      withDatabase(async (db) => {
        const rows = await selectReports(db).execute();
        for (const report of rows) {
          console.log(`${await describe(db, report)}\n`);
        }
        if (rows.length === 0) {
          console.log('There are no reports.');
        }
      }),
    );

  reports
    .command('close <id>')
    .description('remove a report that has been dealt with')
    .action((id) =>
      withDatabase(async (db) => {
        const {numDeletedRows} = await db
          .deleteFrom('reports')
          .where('subjectId', '=', id)
          .executeTakeFirst();
        if (numDeletedRows === 0n) {
          throw new OperatorError(`No report has the id ${id}.`);
        }
        console.log('Closed the report.');
      }),
    );
}
