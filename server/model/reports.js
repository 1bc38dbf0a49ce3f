import {loadFromTopics} from '../topics.js';

/**
 * The text of what is reported, or null if this user has no such thing. A topic
 * offers its writing through `reportable.js`: `{kind, find(db, userId, id)}`.
 */
export async function findSubject(db, {userId, kind, subjectId}) {
  const topics = await loadFromTopics('reportable.js');
  const topic = topics.find((one) => one.kind === kind);
  return (await topic?.find(db, userId, subjectId)) ?? null;
}

/** Reporting a thing again changes only the reason, and only if one is given. */
export const saveReport = (db, report) =>
  db
    .insertInto('reports')
    .values(report)
    .onConflict((conflict) => {
      const same = conflict.columns(['userId', 'kind', 'subjectId']);
      const {reason} = report;
      return reason ? same.doUpdateSet({reason}) : same.doNothing();
    })
    .execute();

export const selectReports = (db) =>
  db.selectFrom('reports').selectAll().orderBy('createdAt', 'desc');
