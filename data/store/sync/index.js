import {onReplicaChange, replica} from '../../database/replica';
import {selectUser} from '../session';
import {replicaChanged, slice} from './records';
import {saga} from './saga';

export {saveJournalEntry} from './journal';
export {
  recordActiveDay,
  recordPlanDay,
  selectActiveDays,
  selectPlanProgress,
  selectStreakHidden,
  selectUnsyncedCount,
  setStreakHidden,
} from './records';

async function prepare({dispatch, getState}) {
  onReplicaChange((change) => dispatch(replicaChanged(change)));
  // Without storage the app still opens; reads and saves then say why they fail.
  await replica.open(selectUser(getState())?.id).catch(() => {});
}

export default [{slice, saga, prepare}];
