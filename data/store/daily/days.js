import {createAction, createSlice} from '@reduxjs/toolkit';
import {z} from 'zod';

import {daySchema} from '../../../logic/api/daily';

export const daysRequested = createAction('daily/daysRequested');

const stored = z.object({days: z.record(z.iso.date(), daySchema)});

const slice = createSlice({
  name: 'daily',
  initialState: {days: {}, errorCode: null},
  reducers: {
    /** The payload is `{date: day}`. */
    daysLoaded(state, {payload}) {
      Object.assign(state.days, payload);
    },
    /** The payload lists the dates to keep. */
    refreshStarted(state, {payload: kept}) {
      state.errorCode = null;
      Object.keys(state.days)
        .filter((date) => !kept.includes(date))
        .forEach((date) => delete state.days[date]);
    },
    refreshFailed(state, {payload: code}) {
      state.errorCode = code;
    },
  },
  selectors: {
    selectDays: (state) => state.days,
    selectDailyErrorCode: (state) => state.errorCode,
  },
});

export const {daysLoaded, refreshStarted, refreshFailed} = slice.actions;
export const {selectDays, selectDailyErrorCode} = slice.selectors;

export const days = {slice, stored};
