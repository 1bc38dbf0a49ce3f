import {createSlice} from '@reduxjs/toolkit';
import {z} from 'zod';

import {userLeft} from '../session';
import {currentDate} from './calendar';

const stored = z.object({
  activeDays: z.array(z.iso.date()),
  streakHidden: z.boolean(),
  devotionalDoneOn: z.iso.date().nullable(),
});

const slice = createSlice({
  name: 'habit',
  initialState: {activeDays: [], streakHidden: false, devotionalDoneOn: null},
  reducers: {
    recordActiveDay(state, {payload: date}) {
      state.activeDays = [...new Set([...state.activeDays, date])];
    },
    streakHiddenChanged(state, {payload}) {
      state.streakHidden = payload;
    },
    devotionalDone(state, {payload: date}) {
      state.devotionalDoneOn = date;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(userLeft, (state) => {
      state.activeDays = [];
      state.devotionalDoneOn = null;
    }),
  selectors: {
    selectActiveDays: (state) => state.activeDays,
    selectStreakHidden: (state) => state.streakHidden,
    selectDevotionalDoneOn: (state) => state.devotionalDoneOn,
  },
});

export const {streakHiddenChanged} = slice.actions;
export const {selectActiveDays, selectStreakHidden, selectDevotionalDoneOn} =
  slice.selectors;

export const countToday = () => slice.actions.recordActiveDay(currentDate());

/** Counts the day on which it is finished, whichever day's it is. */
export const finishDevotional = (date) => async (dispatch) => {
  await dispatch(countToday());
  dispatch(slice.actions.devotionalDone(date));
};

export const habit = {slice, stored};
