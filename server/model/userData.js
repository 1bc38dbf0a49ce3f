import {selectReports} from './reports.js';

export default async function exportReports(db, userId) {
  return {
    reports: await selectReports(db).where('userId', '=', userId).execute(),
  };
}
