import {createSlice} from '@reduxjs/toolkit';
import {z} from 'zod';

import {userLeft} from '../session';
import {recordActiveDay} from '../sync';
import {currentDate} from './calendar';

const stored = z.object({
  streakHidden: z.boolean(),
  devotionalDoneOn: z.iso.date().nullable(),
});

const slice = createSlice({
  name: 'habit',
  initialState: {streakHidden: false, devotionalDoneOn: null},
  reducers: {
    streakHiddenChanged(state, {payload}) {
      state.streakHidden = payload;
    },
    devotionalDone(state, {payload: date}) {
      state.devotionalDoneOn = date;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(userLeft, (state) => {
      state.devotionalDoneOn = null;
    }),
  selectors: {
    selectStreakHidden: (state) => state.streakHidden,
    selectDevotionalDoneOn: (state) => state.devotionalDoneOn,
  },
});

export const {streakHiddenChanged} = slice.actions;
export const {selectStreakHidden, selectDevotionalDoneOn} = slice.selectors;

export const countToday = () => recordActiveDay(currentDate());

/** Counts the day on which it is finished, whichever day's it is. */
export const finishDevotional = (date) => async (dispatch) => {
  await dispatch(countToday());
  dispatch(slice.actions.devotionalDone(date));
};

export const habit = {slice, stored};
