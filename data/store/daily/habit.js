import {createSlice} from '@reduxjs/toolkit';
import {z} from 'zod';

import {userLeft} from '../session';
import {recordActiveDay} from '../sync';
import {currentDate} from './calendar';

const stored = z.object({devotionalDoneOn: z.iso.date().nullable()});

const slice = createSlice({
  name: 'habit',
  initialState: {devotionalDoneOn: null},
  reducers: {
    devotionalDone(state, {payload: date}) {
      state.devotionalDoneOn = date;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(userLeft, (state) => {
      state.devotionalDoneOn = null;
    }),
  selectors: {
    selectDevotionalDoneOn: (state) => state.devotionalDoneOn,
  },
});

export const {selectDevotionalDoneOn} = slice.selectors;

export const countToday = () => recordActiveDay(currentDate());

/** Counts the day on which it is finished, whichever day's it is. */
export const finishDevotional = (date) => async (dispatch) => {
  await dispatch(countToday());
  dispatch(slice.actions.devotionalDone(date));
};

export const habit = {slice, stored};
