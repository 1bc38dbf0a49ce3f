import {createAction, createSlice} from '@reduxjs/toolkit';
import {call, put, takeEvery} from 'redux-saga/effects';
import {z} from 'zod';

import {coverageSchema} from '../../../logic/api/audio';
import {covers} from '../../../logic/audio/coverage';
import {fetchCoverage} from '../../api/audio';
import {foregrounded, reconnected} from '../appStatus';
import {selectSaved} from './downloads';

/** The payload is the id of a translation that is on screen. */
export const coverageNeeded = createAction('audioCoverage/needed');

const slice = createSlice({
  name: 'audioCoverage',
  initialState: {byTranslation: {}},
  reducers: {
    coverageLoaded(state, {payload: {id, coverage}}) {
      state.byTranslation[id] = coverage;
    },
  },
  selectors: {selectCoverage: (state, id) => state.byTranslation[id]},
});

const {selectCoverage} = slice.selectors;

/** Whether a chapter has audio; undefined until the server has said. */
export function selectHasAudio(state, place) {
  const coverage = selectCoverage(state, place.translationId);
  return selectSaved(state, place) ? true : coverage && covers(coverage, place);
}

function* refresh(id) {
  try {
    const coverage = yield call(fetchCoverage, id);
    yield put(slice.actions.coverageLoaded({id, coverage}));
  } catch {
    // What the server said last still holds.
  }
}

function* saga() {
  let latestId;
  yield takeEvery(coverageNeeded, function* follow({payload: id}) {
    latestId = id;
    yield call(refresh, id);
  });
  yield takeEvery([foregrounded, reconnected], function* renew() {
    if (latestId) {
      yield call(refresh, latestId);
    }
  });
}

const stored = z.object({byTranslation: z.record(z.string(), coverageSchema)});

export default {slice, saga, stored};
