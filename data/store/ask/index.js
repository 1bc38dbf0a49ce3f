import {call, put, select, takeLatest} from 'redux-saga/effects';
import {z} from 'zod';

import {savedAnswerSchema} from '../../../logic/api/ask';
import {deleteAnswer, fetchAnswers} from '../../api/ask';
import {foregrounded, reconnected} from '../appStatus';
import {selectIsSignedIn, selectUser, sessionOpened} from '../session';
import slice, {
  answerDeleted,
  deletionSent,
  pageLoaded,
  selectAsk,
} from './slice';

export * from './slice';

/** Fetches the newest answers, or with `before` the page after them. */
export const loadAnswers = (before) => async (dispatch, getState) => {
  const user = selectUser(getState());
  const {answers, olderAnswers} = selectAsk(getState());
  // An answer that arrives meanwhile is not on the page, yet isn't deleted.
  const knownIds = [...answers, ...olderAnswers].map(({id}) => id);
  const page = await fetchAnswers(before);
  if (selectUser(getState())?.id === user.id) {
    dispatch(pageLoaded({...page, knownIds, isFirst: !before}));
  }
};

function* sendDeletions() {
  if (!(yield select(selectIsSignedIn))) {
    return;
  }
  for (const id of (yield select(selectAsk)).deletedIds) {
    try {
      yield call(deleteAnswer, id);
    } catch (error) {
      if (error.status !== 404) {
        return;
      }
    }
    yield put(deletionSent(id));
  }
}

function* saga() {
  yield takeLatest(
    [answerDeleted, foregrounded, reconnected, sessionOpened],
    sendDeletions,
  );
  yield call(sendDeletions);
}

const stored = z.object({
  draft: z.string(),
  answers: z.array(savedAnswerSchema),
  deletedIds: z.array(z.string()),
});

export default [{slice, saga, stored}];
