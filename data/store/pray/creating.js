import {createSlice} from '@reduxjs/toolkit';
import {z} from 'zod';

import {createdPrayerSchema} from '../../../logic/api/prayers';
import {userLeft} from '../session';

const initialState = {wish: {feeling: '', note: ''}, prayer: null};

/** What was typed in Create a prayer, and the last prayer: Back loses neither. */
const slice = createSlice({
  name: 'creatingPrayer',
  initialState,
  reducers: {
    wishChanged(state, {payload}) {
      Object.assign(state.wish, payload);
    },
    prayerCreated(state, {payload}) {
      state.prayer = payload;
    },
    prayerJournalled(state, {payload: id}) {
      if (state.prayer?.id === id) {
        state.prayer.isJournalled = true;
      }
    },
    creatingCleared: () => initialState,
  },
  extraReducers: (builder) => builder.addCase(userLeft, () => initialState),
  selectors: {
    selectWish: (state) => state.wish,
    selectCreatedPrayer: (state) => state.prayer,
  },
});

export const {wishChanged, prayerCreated, prayerJournalled, creatingCleared} =
  slice.actions;
export const {selectWish, selectCreatedPrayer} = slice.selectors;

const stored = z.object({
  wish: z.object({feeling: z.string(), note: z.string()}),
  prayer: createdPrayerSchema
    .extend({isJournalled: z.boolean().optional()})
    .nullable(),
});

export default {slice, stored};
