import {toLists} from '../../logic/sync/collections.js';
import {
  NO_SETS,
  addMembers,
  isStreakHidden,
  progressByPlan,
} from '../../logic/sync/sets.js';
import {readAllChanges} from './pull.js';

export default async function exportSyncedRecords(db, userId) {
  const live = (await readAllChanges(db, userId)).filter(
    ({record}) => !record.deleted,
  );
  // Versions mean something only to the devices.
  live.forEach(({record}) => delete record.version);
  const {journal, marks, recovered} = toLists(live);
  const {activeDays, planDays, streakChoices} = addMembers(
    NO_SETS,
    live.filter(({collection}) => collection in NO_SETS),
  );
  return {
    journal,
    marks,
    recovered,
    activeDays: Object.keys(activeDays).sort(),
    streakHidden: isStreakHidden(streakChoices),
    planProgress: progressByPlan(planDays),
  };
}
