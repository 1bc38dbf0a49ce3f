import uuid from 'react-native-uuid';

import {AppError} from '../../../logic/AppError';
import {isTooLong} from '../../../logic/journal/entry';
import {selectUser} from '../session';
import {saveRecords} from './records';

/** Saves a new entry, or with an `id` an edit of one. */
export const saveJournalEntry = (entry) => async (dispatch, getState) => {
  const {kind, title = '', body = '', answered = false} = entry;
  if (!selectUser(getState())) {
    throw new AppError('sign_in_required');
  }
  if (isTooLong('title', title) || isTooLong('body', body)) {
    throw new AppError('text_too_long');
  }
  await dispatch(
    saveRecords('journal', [
      {
        id: entry.id ?? uuid.v4(),
        kind,
        title,
        body,
        answered: kind === 'prayer' && answered,
        createdAt: entry.createdAt ?? new Date().toISOString(),
        version: entry.version,
        deleted: false,
      },
    ]),
  );
};

export const deleteJournalEntry = (entry) =>
  saveRecords('journal', [{...entry, deleted: true}]);

export const discardRecovered = (text) =>
  saveRecords('recovered', [{...text, deleted: true}]);

/** Its id is the text's own, so two devices that keep it make one entry. */
export const keepRecovered = (text) => async (dispatch) => {
  const {id, title, body, kind = 'reflection'} = text;
  await dispatch(saveJournalEntry({id, kind, title, body}));
  await dispatch(discardRecovered(text));
};
