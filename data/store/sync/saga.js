import {createAction} from '@reduxjs/toolkit';
import {AppState} from 'react-native';
import {buffers} from 'redux-saga';
import {
  actionChannel,
  call,
  delay,
  flush,
  put,
  race,
  select,
  take,
} from 'redux-saga/effects';

import {retryDelay} from '../../../logic/sync/backoff';
import {replica} from '../../database/replica';
import {foregrounded, reconnected} from '../appStatus';
import {selectIsSignedIn, sessionOpened} from '../session';
import {edited, syncEnded, syncStarted} from './records';

const EDIT_PAUSE_MS = 300;
const REFRESH_MS = 60_000;

export const syncRequested = createAction('sync/requested');

/** Gives false after a failure that another try may mend. */
function* syncOnce() {
  if (!(yield select(selectIsSignedIn))) {
    return true;
  }
  yield put(syncStarted());
  try {
    const [refusal] = yield call(replica.sync);
    yield put(syncEnded(refusal));
    return true;
  } catch (error) {
    yield put(syncEnded(error.code ?? 'unknown'));
    return false;
  }
}

function* waitForReason(reasons, failures) {
  while (true) {
    const {reason} = yield race({
      reason: take(reasons),
      timer: delay(failures > 0 ? retryDelay(failures) : REFRESH_MS),
    });
    if (edited.match(reason)) {
      // Edits come in bursts, which one request can carry.
      yield delay(EDIT_PAUSE_MS);
    }
    if (reason || failures > 0 || AppState.currentState === 'active') {
      return yield flush(reasons);
    }
  }
}

/** One sync at a time; a reason that arises during it starts another. */
export function* saga() {
  const reasons = yield actionChannel(
    [edited, syncRequested, sessionOpened, foregrounded, reconnected],
    buffers.sliding(1),
  );
  let failures = 0;
  while (true) {
    failures = (yield call(syncOnce)) ? 0 : failures + 1;
    yield call(waitForReason, reasons, failures);
  }
}
