import {createSlice} from '@reduxjs/toolkit';
import {putResolve, select} from 'redux-saga/effects';
import {z} from 'zod';

import {isValidPlace, samePlaceIn} from '../../logic/bible/places';
import {inScript} from '../../logic/bible/translations';
import {selectInstalled} from './downloads';
import {loadChapter} from './scripture';
import {
  defaultTranslationChosen,
  scriptChosen,
  selectDefaultTranslationId,
} from './settings';

const stored = z.object({
  lastPlace: z
    .object({
      translationId: z.string(),
      book: z.int(),
      chapter: z.int(),
      verse: z.int().optional(),
    })
    .refine(isValidPlace),
});

function switchTranslation(state, translationIdFor) {
  if (state.lastPlace) {
    const id = translationIdFor(state.lastPlace.translationId);
    state.lastPlace = samePlaceIn(id, state.lastPlace);
    state.tabPlace = state.lastPlace;
  }
}

const slice = createSlice({
  name: 'reading',
  // lastPlace follows the top verse of whichever reader is in view.
  // tabPlace is where the Bible tab was last sent.
  initialState: {lastPlace: null, tabPlace: null},
  reducers: {
    placeSeen(state, {payload}) {
      state.lastPlace = payload;
    },
    tabMoved(state, {payload}) {
      state.tabPlace = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(defaultTranslationChosen, (state, {payload: id}) =>
        switchTranslation(state, () => id),
      )
      .addCase(scriptChosen, (state, {payload: script}) =>
        switchTranslation(state, (id) => inScript(id, script)),
      ),
  selectors: {
    selectLastPlace: (state) => state.lastPlace,
    selectTabPlace: (state) => state.tabPlace,
  },
});

export const {placeSeen, tabMoved} = slice.actions;
export const {selectLastPlace, selectTabPlace} = slice.selectors;

export const whereLeftOff = (state) =>
  selectLastPlace(state) ?? {
    translationId: selectDefaultTranslationId(state),
    book: 1,
    chapter: 1,
  };

/** The Bible's file opens while the first screen is being drawn. */
function* saga() {
  const place = yield select(whereLeftOff);
  if ((yield select(selectInstalled))[place.translationId]) {
    try {
      yield putResolve(loadChapter(place));
    } catch {
      // The reader tries again, and says why it fails.
    }
  }
}

export default {slice, saga, stored};
