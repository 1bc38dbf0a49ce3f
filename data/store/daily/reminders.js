import {createSlice} from '@reduxjs/toolkit';
import uuid from 'react-native-uuid';
import {call, fork, put, select, take, takeLatest} from 'redux-saga/effects';
import {z} from 'zod';

import {stringsFor} from '../../../logic/localization/strings';
import {
  reminderSchema,
  remindersSchema,
} from '../../../logic/reminders/reminder';
import {
  askNotificationPermission,
  notificationPermission,
  scheduleReminders,
} from '../../device/notifications';
import {foregrounded, toastShown} from '../appStatus';
import {selectLocale} from '../settings';

const stored = z.object({list: remindersSchema});

const without = (list, id) => list.filter((reminder) => reminder.id !== id);

const slice = createSlice({
  name: 'reminders',
  initialState: {list: [], permission: 'undecided'},
  reducers: {
    reminderSaved: {
      prepare: (draft) => ({
        payload: reminderSchema.parse({...draft, id: draft.id ?? uuid.v4()}),
      }),
      reducer(state, {payload}) {
        state.list = [...without(state.list, payload.id), payload].sort(
          (a, b) => a.time.localeCompare(b.time) || a.id.localeCompare(b.id),
        );
      },
    },
    reminderRemoved(state, {payload: id}) {
      state.list = without(state.list, id);
    },
    permissionFound(state, {payload}) {
      state.permission = payload;
    },
  },
  selectors: {
    selectReminders: (state) => state.list,
    selectNotificationPermission: (state) => state.permission,
  },
});

export const {reminderSaved, reminderRemoved} = slice.actions;
export const {selectReminders, selectNotificationPermission} = slice.selectors;

function* sayingFailure(...work) {
  try {
    yield call(...work);
  } catch {
    yield put(toastShown('remindersPage.failed'));
  }
}

function* findPermission(find) {
  yield put(slice.actions.permissionFound(yield call(find)));
}

function* schedule(list, locale) {
  const t = stringsFor(locale);
  yield call(scheduleReminders, list, {
    channelName: t('remindersPage.title'),
    title: t('remindersPage.notificationTitle'),
    body: t('remindersPage.notificationBody'),
  });
}

/** Also at each start, since a phone restored from a backup has none pending. */
function* keepScheduled() {
  let scheduled = {};
  while (true) {
    const list = yield select(selectReminders);
    const locale = yield select(selectLocale);
    if (list === scheduled.list && locale === scheduled.locale) {
      yield take('*');
    } else {
      scheduled = {list, locale};
      yield call(sayingFailure, schedule, list, locale);
    }
  }
}

function* saga() {
  const check = [sayingFailure, findPermission, notificationPermission];
  yield fork(...check);
  yield takeLatest(foregrounded.type, ...check);
  yield takeLatest(
    (action) => reminderSaved.match(action) && action.payload.enabled,
    sayingFailure,
    findPermission,
    askNotificationPermission,
  );
  yield call(keepScheduled);
}

export const reminders = {slice, stored, saga};
