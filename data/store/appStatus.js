import {createAction, createSlice} from '@reduxjs/toolkit';
import {AppState} from 'react-native';
import {eventChannel} from 'redux-saga';
import {put, takeEvery} from 'redux-saga/effects';

import {onReconnect} from '../device/connection';
import {watchStorageAccess} from '../device/storageAccess';

export const foregrounded = createAction('appStatus/foregrounded');
export const reconnected = createAction('appStatus/reconnected');

const slice = createSlice({
  name: 'appStatus',
  initialState: {openSheets: 0, storageProblem: null, toast: null},
  reducers: {
    storageProblemFound(state, {payload}) {
      state.storageProblem = payload;
    },
    sheetOpened(state) {
      state.openSheets += 1;
    },
    sheetClosed(state) {
      state.openSheets -= 1;
    },
    /** The payload is the key of a string. */
    toastShown(state, {payload}) {
      state.toast = {key: payload};
    },
    toastDismissed(state) {
      state.toast = null;
    },
  },
  selectors: {
    selectIsUnderSheet: (state) => state.openSheets > 0,
    selectStorageProblem: (state) => state.storageProblem,
    selectToast: (state) => state.toast,
  },
});

export const {sheetOpened, sheetClosed, toastShown, toastDismissed} =
  slice.actions;
export const {selectIsUnderSheet, selectStorageProblem, selectToast} =
  slice.selectors;

const deviceEvents = () =>
  eventChannel((emit) => {
    const stopNetwork = onReconnect(() => emit(reconnected()));
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        emit(foregrounded());
      }
    });
    watchStorageAccess((code) => emit(slice.actions.storageProblemFound(code)));
    return () => {
      stopNetwork();
      appState?.remove();
    };
  });

function* saga() {
  yield takeEvery(deviceEvents(), function* forward(action) {
    yield put(action);
  });
}

export default {slice, saga};
