import {createSelector, createSlice} from '@reduxjs/toolkit';
import {z} from 'zod';

import {chapterKey} from '../../../logic/bible/places';
import {userLeft} from '../session';
import {chapterOf, storedChapter} from './chapters';

export const bookKey = ({translationId, book}) => `${translationId}/${book}`;

const withoutChapters = (queue, places) => {
  const keys = new Set(places.map(chapterKey));
  return queue.filter((place) => !keys.has(chapterKey(place)));
};

const slice = createSlice({
  name: 'audioDownloads',
  // `saved` and `progress` are by chapter. A problem holds up its own book's
  // chapters in the queue, and no others.
  initialState: {saved: {}, queue: [], progress: {}, problems: {}},
  reducers: {
    chaptersWanted(state, {payload: places}) {
      const unsaved = places.filter((place) => !state.saved[chapterKey(place)]);
      state.queue.push(...withoutChapters(unsaved, state.queue).map(chapterOf));
      places.forEach((place) => delete state.problems[bookKey(place)]);
    },
    chapterProgressed(state, {payload: {place, fraction}}) {
      state.progress[chapterKey(place)] = fraction;
    },
    chapterSaved(state, {payload: file}) {
      state.saved[chapterKey(file)] = file;
      state.queue = withoutChapters(state.queue, [file]);
      delete state.progress[chapterKey(file)];
    },
    chapterFailed(state, {payload: {place, code}}) {
      state.problems[bookKey(place)] = code;
    },
    problemsForgotten(state) {
      state.problems = {};
    },
    /** Cancels the chapters that are queued, and deletes those that are saved. */
    chaptersDropped(state, {payload: places}) {
      state.queue = withoutChapters(state.queue, places);
      for (const key of places.map(chapterKey)) {
        delete state.saved[key];
        delete state.progress[key];
      }
    },
  },
  // Saved files hold nothing of the user's, and play only for a subscriber.
  extraReducers: (builder) =>
    builder.addCase(userLeft, ({saved}) => ({
      ...slice.getInitialState(),
      saved,
    })),
  selectors: {
    selectAudioDownloads: (state) => state,
    selectSaved: (state, place) => state.saved[chapterKey(place)],
    selectNextQueued: ({queue, problems}) =>
      queue.find((place) => !problems[bookKey(place)]),
  },
});

export const {
  chaptersWanted,
  chapterProgressed,
  chapterSaved,
  chapterFailed,
  problemsForgotten,
  chaptersDropped,
} = slice.actions;
export const {selectAudioDownloads, selectSaved, selectNextQueued} =
  slice.selectors;

/** The books with saved or queued chapters, as `{translationId, book}`. */
export const selectAudioBooks = createSelector(
  (state) => selectAudioDownloads(state).saved,
  (state) => selectAudioDownloads(state).queue,
  (saved, queue) => {
    const books = [...Object.values(saved), ...queue].map(
      ({translationId, book}) => ({translationId, book}),
    );
    return [...new Map(books.map((one) => [bookKey(one), one])).values()].sort(
      (a, b) =>
        a.translationId.localeCompare(b.translationId) || a.book - b.book,
    );
  },
);

const fileSchema = storedChapter({
  fileName: z.string(),
  sizeBytes: z.int(),
  synthetic: z.boolean(),
});

const stored = z.object({
  saved: z.record(z.string(), fileSchema),
  queue: z.array(storedChapter()),
});

export default {slice, stored};
