import {call, delay, putResolve, select, take} from 'redux-saga/effects';

import {keepRestarting} from '../restarting';
import {selectIsPaid, selectIsSignedIn, userLeft} from '../session';
import {selectLocale} from '../settings';
import {fetchItem, selectKept} from './library';

// Today's verse and picture go first on a slow line.
const START_PAUSE_MS = 2000;

const selectWanted = (state) => ({
  locale: selectLocale(state),
  mayHavePaid: selectIsSignedIn(state) && selectIsPaid(state),
});

function* keptOrFetched(item, options) {
  const kept = yield select(selectKept, item);
  return kept ?? (yield putResolve(fetchItem(item, options)));
}

function* stock({locale, mayHavePaid}) {
  yield delay(START_PAUSE_MS);
  try {
    for (const shelf of ['plan', 'prayer']) {
      const list = yield call(keptOrFetched, {shelf: `${shelf}List`, locale});
      for (const {freeTier, id} of list) {
        if (freeTier || mayHavePaid) {
          // With the session, the server would count a free prayer as opened.
          yield call(keptOrFetched, {shelf, locale, id}, {asGuest: freeTier});
        }
      }
    }
  } catch {
    // The rest is fetched at the next foreground or reconnection.
  }
}

/** Keeps on the device each plan and prayer that the reader may open. */
export function* stockingSaga() {
  yield call(keepRestarting, stock, selectWanted, [take(userLeft.type)]);
}
