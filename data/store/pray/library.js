import {createSlice} from '@reduxjs/toolkit';
import {z} from 'zod';

import {planListSchema, planSchema} from '../../../logic/api/plans';
import {
  prayerListSchema,
  writtenPrayerSchema,
} from '../../../logic/api/prayers';
import {fetchPlan, fetchPlans} from '../../api/plans';
import {fetchPrayer, fetchPrayers} from '../../api/prayers';
import {userLeft} from '../session';

// The device's copies. An item is `{shelf, locale, id?}`; a list has no id.

const FETCHERS = {
  planList: fetchPlans,
  plan: fetchPlan,
  prayerList: fetchPrayers,
  prayer: fetchPrayer,
};

const stored = z.object({
  planList: z.record(z.string(), planListSchema),
  plan: z.record(z.string(), planSchema),
  prayerList: z.record(z.string(), prayerListSchema),
  prayer: z.record(z.string(), writtenPrayerSchema),
});

const keyOf = ({locale, id = ''}) => `${locale}/${id}`;

const slice = createSlice({
  name: 'prayLibrary',
  initialState: {planList: {}, plan: {}, prayerList: {}, prayer: {}},
  reducers: {
    itemFetched(state, {payload: {item, content}}) {
      state[item.shelf][keyOf(item)] = content;
    },
  },
  // What someone chose to open says something about them.
  extraReducers: (builder) =>
    builder.addCase(userLeft, (state) => ({...state, plan: {}, prayer: {}})),
  selectors: {selectKept: (state, item) => state[item.shelf][keyOf(item)]},
});

export const {selectKept} = slice.selectors;

export const fetchItem = (item, options) => async (dispatch) => {
  const content = await FETCHERS[item.shelf](item.locale, item.id, options);
  dispatch(slice.actions.itemFetched({item, content}));
  return content;
};

export default {slice, stored};
