import uuid from 'react-native-uuid';

import {saveRecords, selectRevision} from './sync/records';

/** The marks live in the user database; a new revision tells lists to re-read. */
export const selectMarksRevision = (state) => selectRevision(state, 'marks');

/** Resolves once the changes of logic/marks/editing are stored. */
export const saveMarks = (changes) =>
  saveRecords(
    'marks',
    changes.map((mark) => ({id: uuid.v4(), ...mark})),
  );
