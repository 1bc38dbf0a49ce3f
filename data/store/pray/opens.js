import {createSlice} from '@reduxjs/toolkit';
import {z} from 'zod';

import {AppError} from '../../../logic/AppError';
import {mayOpenFree} from '../../../logic/pray/rules';
import {fetchOpenedPrayers} from '../../api/prayers';
import {selectIsPaid, userLeft} from '../session';
import {fetchItem, selectKept} from './library';

const NONE = [];
const initialState = {date: '', ids: NONE};

/** The written prayers opened on `date`, here or, by the server's count, elsewhere. */
const slice = createSlice({
  name: 'prayerOpens',
  initialState,
  reducers: {
    opensCounted: (state, {payload: {date, ids}}) => ({
      date,
      ids: [...new Set([...(state.date === date ? state.ids : NONE), ...ids])],
    }),
  },
  extraReducers: (builder) => builder.addCase(userLeft, () => initialState),
  selectors: {
    selectOpened: (state, date) => (state.date === date ? state.ids : NONE),
  },
});

const {opensCounted} = slice.actions;
export const {selectOpened} = slice.selectors;

export const learnOpens = (date, signal) => async (dispatch) => {
  const {opened} = await fetchOpenedPrayers(signal);
  dispatch(opensCounted({date, ids: opened}));
};

const isOutage = ({code, status}) => code === 'offline' || status >= 500;

/** Fetches a written prayer, and counts it for a reader without the paid tier. */
export const openPrayer = (item, date) => async (dispatch, getState) => {
  const isCounted = !selectIsPaid(getState());
  const isLocked = selectKept(getState(), {
    shelf: 'prayerList',
    locale: item.locale,
  })?.some(({id, freeTier}) => id === item.id && !freeTier);
  const opened = selectOpened(getState(), date);
  if (isCounted && !isLocked && !mayOpenFree(opened, item.id)) {
    throw new AppError('daily_limit');
  }
  const kept = selectKept(getState(), item);
  const prayer = await dispatch(fetchItem(item)).catch((error) => {
    if (kept?.freeTier && isOutage(error)) {
      return kept;
    }
    throw error;
  });
  if (isCounted && prayer.freeTier) {
    dispatch(opensCounted({date, ids: [item.id]}));
  }
  return prayer;
};

const stored = z.object({date: z.string(), ids: z.array(z.string())});

export default {slice, stored};
