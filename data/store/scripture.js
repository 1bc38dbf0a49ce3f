import {AppError} from '../../logic/AppError';
import {chapterKey} from '../../logic/bible/places';
import {readChapter, readVerses} from '../../logic/bible/reading';
import {fetchChapter, fetchSearch, fetchVerses} from '../api/bibles';
import {storedBible} from '../database/bibles';
import {isDamage} from '../database/damage';
import {searchBible} from '../device/bibleSearch';
import {downloadLost, selectInstalled} from './downloads';

const MISSING_FILE = /unable to open|CANTOPEN/i;

/** Reads the device's copy where there is one, and else asks the server. */
const fromBible =
  (translationId, onDevice, onServer) => async (dispatch, getState) => {
    const download = selectInstalled(getState())[translationId];
    if (download) {
      try {
        return await onDevice(await storedBible(download));
      } catch (error) {
        if (isDamage(error) || MISSING_FILE.test(error.message)) {
          dispatch(downloadLost(translationId));
        }
      }
    }
    return onServer();
  };

// Holds the chapter in view and its neighbours, so that a turn needs no wait.
const CHAPTERS_KEPT = 12;
const recentChapters = new Map();

const cacheKey = (state, place) =>
  `${chapterKey(place)}/${selectInstalled(state)[place.translationId]?.sha256}`;

export const selectLoadedChapter = (state, place) =>
  recentChapters.get(cacheKey(state, place));

export const loadChapter = (place) => async (dispatch, getState) => {
  const {translationId, book, chapter} = place;
  const key = cacheKey(getState(), place);
  const loaded =
    recentChapters.get(key) ??
    (await dispatch(
      fromBible(
        translationId,
        (bible) => readChapter(bible, book, chapter),
        () => fetchChapter(place),
      ),
    ));
  if (!loaded) {
    throw new AppError('not_found');
  }
  recentChapters.delete(key);
  recentChapters.set(key, loaded);
  if (recentChapters.size > CHAPTERS_KEPT) {
    recentChapters.delete(recentChapters.keys().next().value);
  }
  return loaded;
};

/** The verses of a range in the translation's own numbering. */
export const loadVerses = (translationId, range) =>
  fromBible(
    translationId,
    (bible) => readVerses(bible, range),
    () => fetchVerses(translationId, range),
  );

export const searchScripture = (translationId, query, options) =>
  fromBible(
    translationId,
    (bible) => searchBible(bible, translationId, query, options),
    () => fetchSearch(translationId, query, options),
  );
