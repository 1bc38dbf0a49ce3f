import {createAction, createSelector, createSlice} from '@reduxjs/toolkit';

import {
  NO_SETS,
  isStreakHidden,
  planDayId,
  progressByPlan,
  streakChoiceId,
} from '../../../logic/sync/sets';
import {replica} from '../../database/replica';
import {sessionOpened, userLeft} from '../session';

export const edited = createAction('sync/edited');

// `phase` is idle, syncing, synced or failed; `problem` is an error's code.
const AT_REST = {phase: 'idle', problem: null, hasTried: false};

function markChanged(state, collections) {
  for (const collection of collections) {
    state.revisions[collection] += 1;
  }
}

function changeOwner(state) {
  Object.assign(state, AT_REST);
  markChanged(state, Object.keys(state.revisions));
}

export const slice = createSlice({
  name: 'sync',
  initialState: {
    ...AT_REST,
    unsyncedCount: 0,
    sets: NO_SETS,
    revisions: {journal: 0, marks: 0, recovered: 0},
  },
  reducers: {
    replicaChanged(state, {payload: {unsyncedCount, sets, collections}}) {
      Object.assign(state, {unsyncedCount, sets});
      markChanged(
        state,
        collections.filter((name) => name in state.revisions),
      );
    },
    syncStarted(state) {
      state.phase = 'syncing';
    },
    /** The payload is the code of what went wrong, if anything did. */
    syncEnded(state, {payload: problem = null}) {
      Object.assign(state, {
        phase: problem ? 'failed' : 'synced',
        problem,
        hasTried: true,
      });
    },
  },
  extraReducers: (builder) =>
    builder.addCase(userLeft, changeOwner).addCase(sessionOpened, changeOwner),
  selectors: {
    selectRevision: (state, collection) => state.revisions[collection],
    selectUnsyncedCount: (state) => state.unsyncedCount,
    selectSyncPhase: (state) => state.phase,
    selectHasTriedSync: (state) => state.hasTried,
    selectSyncProblem: (state) => state.problem,
    /** The local days, as YYYY-MM-DD in order, on which the reader was active. */
    selectActiveDays: createSelector(
      (state) => state.sets.activeDays,
      (days) => Object.keys(days).sort(),
    ),
    selectStreakHidden: createSelector(
      (state) => state.sets.streakChoices,
      isStreakHidden,
    ),
    selectPlanProgress: createSelector(
      (state) => state.sets.planDays,
      progressByPlan,
    ),
  },
});

export const {replicaChanged, syncStarted, syncEnded} = slice.actions;
export const {
  selectRevision,
  selectUnsyncedCount,
  selectSyncPhase,
  selectHasTriedSync,
  selectSyncProblem,
  selectActiveDays,
  selectStreakHidden,
  selectPlanProgress,
} = slice.selectors;

/** Each of these resolves once the edit is in the queue. */
const editing = (edit) => async (dispatch) => {
  await edit();
  dispatch(edited());
};

export const saveRecords = (collection, records) =>
  editing(() => replica.save(collection, records));

export const recordActiveDay = (date) =>
  editing(() => replica.addToSet('activeDays', date));

export const setStreakHidden = (hidden) => (dispatch, getState) => {
  const {streakChoices} = slice.selectSlice(getState()).sets;
  const id = streakChoiceId(streakChoices, hidden, Date.now());
  return dispatch(editing(() => replica.addToSet('streakChoices', id)));
};

export const recordPlanDay = (planId, day) =>
  editing(() => replica.addToSet('planDays', planDayId(planId, day)));
