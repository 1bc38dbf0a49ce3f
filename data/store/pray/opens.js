import {createSlice} from '@reduxjs/toolkit';
import {z} from 'zod';

import {AppError} from '../../../logic/AppError';
import {mayOpenFree} from '../../../logic/pray/rules';
import {fetchOpenedPrayers} from '../../api/prayers';
import {selectIsPaid, userLeft} from '../session';
import {fetchItem, selectKept} from './library';

const PATIENCE_MS = 1500;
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

/** The server's word if it comes soon. A late request is still counted there. */
const orKept = (fetching, kept) =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, PATIENCE_MS, kept);
    fetching
      .then(resolve, (error) =>
        isOutage(error) ? resolve(kept) : reject(error),
      )
      .finally(() => clearTimeout(timer));
  });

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
  const fetching = dispatch(fetchItem(item));
  const prayer = await (kept?.freeTier ? orKept(fetching, kept) : fetching);
  if (isCounted && prayer.freeTier) {
    dispatch(opensCounted({date, ids: [item.id]}));
  }
  return prayer;
};

const stored = z.object({date: z.string(), ids: z.array(z.string())});

export default {slice, stored};
