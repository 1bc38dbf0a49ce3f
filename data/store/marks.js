import {createSlice} from '@reduxjs/toolkit';
import uuid from 'react-native-uuid';

import {writeMarks} from '../database/marks';

const slice = createSlice({
  name: 'marks',
  // The marks live in the user database; a new revision tells lists to re-read.
  initialState: {revision: 0},
  reducers: {
    marksChanged(state) {
      state.revision += 1;
    },
  },
  selectors: {selectMarksRevision: (state) => state.revision},
});

export const {selectMarksRevision} = slice.selectors;

/** Resolves once the changes of logic/marks/editing are stored. */
export const saveMarks = (changes) => async (dispatch) => {
  const updatedAt = new Date().toISOString();
  await writeMarks(
    changes.map((mark) => ({id: uuid.v4(), userId: null, ...mark, updatedAt})),
  );
  dispatch(slice.actions.marksChanged());
};

export default {slice};
