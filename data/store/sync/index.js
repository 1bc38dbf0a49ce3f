import {onReplicaChange, replica} from '../../database/replica';
import {onUserDatabaseDamage} from '../../database/userDatabase';
import {toastShown} from '../appStatus';
import {selectUser} from '../session';
import {replicaChanged, slice} from './records';
import {saga, syncRequested} from './saga';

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

async function repair(dispatch) {
  // Once a run: a disk that keeps damaging files must not keep us busy.
  onUserDatabaseDamage(null);
  try {
    await replica.recopy();
    dispatch(toastShown('syncStatus.repaired'));
    dispatch(syncRequested());
  } catch {
    dispatch(toastShown('errors.storage_failed'));
  }
}

async function prepare({dispatch, getState}) {
  onReplicaChange((change) => dispatch(replicaChanged(change)));
  onUserDatabaseDamage(() => repair(dispatch));
  // Without storage the app still opens; reads and saves then say why they fail.
  await replica.open(selectUser(getState())?.id).catch(() => {});
}

export default [{slice, saga, prepare}];
