import {createSlice} from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'downloads',
  // Each is keyed by translation id. `offered` is what the server last listed;
  // `wanted` outlives a restart, so that an interrupted download is retried.
  initialState: {offered: {}, installed: {}, wanted: {}, transfers: {}},
  reducers: {
    offersLoaded(state, {payload: translations}) {
      state.offered = Object.fromEntries(
        translations.map(({id, sizeBytes, sha256, hasAudio}) => [
          id,
          {id, sizeBytes, sha256, hasAudio},
        ]),
      );
    },
    downloadAsked(state, {payload: id}) {
      state.wanted[id] = true;
      if (state.transfers[id]?.progress === undefined) {
        state.transfers[id] = {progress: 0};
      }
    },
    downloadProgressed(state, {payload: {id, progress}}) {
      if (state.wanted[id]) {
        state.transfers[id] = {progress};
      }
    },
    downloadFinished(state, {payload: download}) {
      state.installed[download.id] = download;
      delete state.wanted[download.id];
      delete state.transfers[download.id];
    },
    downloadFailed(state, {payload: {id, code}}) {
      state.transfers[id] = {error: code};
      if (code !== 'offline') {
        delete state.wanted[id];
      }
    },
    downloadCancelled(state, {payload: id}) {
      delete state.wanted[id];
      delete state.transfers[id];
    },
    downloadRemoved(state, {payload: id}) {
      delete state.installed[id];
    },
    downloadLost(state, {payload: id}) {
      delete state.installed[id];
      state.transfers[id] = {error: 'bible_lost'};
    },
  },
  selectors: {
    selectDownloads: (state) => state,
    selectInstalled: (state) => state.installed,
  },
});

export const {
  offersLoaded,
  downloadAsked,
  downloadProgressed,
  downloadFinished,
  downloadFailed,
  downloadCancelled,
  downloadRemoved,
  downloadLost,
} = slice.actions;
export const {selectDownloads, selectInstalled} = slice.selectors;

export default slice;
