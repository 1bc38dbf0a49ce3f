import {createAction, createSlice} from '@reduxjs/toolkit';
import {z} from 'zod';

import {SPEEDS} from '../../../logic/audio/playback';
import {chapterKey} from '../../../logic/bible/places';
import {userLeft} from '../session';
import {chapterOf, storedChapter} from './chapters';

const REMEMBER_EVERY_SECONDS = 5;

/** The payload of each is 1 for forward and -1 for back. */
export const skipAsked = createAction('playback/skipAsked');
export const stepAsked = createAction('playback/stepAsked');

// `loaded` is {duration, synthetic, isStored} while the player holds `track`.
// `resumeAt` trails `position`, so that storage isn't written every second.
const initialState = {
  track: null,
  loaded: null,
  playing: false,
  error: null,
  position: 0,
  resumeAt: 0,
  speed: 1,
};

const positionOf = ({loaded, position, resumeAt}) =>
  loaded ? position : resumeAt;

function moveTo(state, seconds) {
  state.position = seconds;
  state.resumeAt = seconds;
}

function choose(state, place) {
  state.error = null;
  if (!state.track || chapterKey(state.track) !== chapterKey(place)) {
    state.track = chapterOf(place);
    state.loaded = null;
    moveTo(state, 0);
  }
}

function halt(state) {
  state.playing = false;
  moveTo(state, positionOf(state));
}

const slice = createSlice({
  name: 'playback',
  initialState,
  reducers: {
    played(state, {payload: place}) {
      choose(state, place);
      state.playing = true;
    },
    paused: halt,
    /** Another chapter, which plays only if the last one was playing. */
    trackChosen: (state, {payload: place}) => choose(state, place),
    sought: (state, {payload: seconds}) => moveTo(state, seconds),
    speedChosen(state, {payload: speed}) {
      state.speed = speed;
    },
    trackLoaded(state, {payload}) {
      state.position = state.resumeAt;
      state.loaded = payload;
    },
    /** The player lets go of the track; the payload is an error's code, if any. */
    stopped(state, {payload: code = null}) {
      halt(state);
      state.loaded = null;
      state.error = code;
    },
    /** The lock screen, a call or a headset has started or paused the player. */
    playingReported(state, {payload: playing}) {
      halt(state);
      state.playing = playing;
    },
    positionReported(state, {payload: seconds}) {
      state.position = seconds;
      if (Math.abs(seconds - state.resumeAt) >= REMEMBER_EVERY_SECONDS) {
        state.resumeAt = seconds;
      }
    },
  },
  extraReducers: (builder) =>
    builder.addCase(userLeft, ({speed}) => ({...initialState, speed})),
  selectors: {
    selectPlayback: (state) => state,
    selectTrack: (state) => state.track,
    selectLoaded: (state) => state.loaded,
    selectIsPlaying: (state) => state.playing,
    selectPosition: positionOf,
  },
});

export const {
  played,
  paused,
  trackChosen,
  sought,
  speedChosen,
  trackLoaded,
  stopped,
  playingReported,
  positionReported,
} = slice.actions;
export const {
  selectPlayback,
  selectTrack,
  selectLoaded,
  selectIsPlaying,
  selectPosition,
} = slice.selectors;

const stored = z.object({
  track: storedChapter(),
  resumeAt: z.number().min(0),
  speed: z.literal(SPEEDS),
});

export default {slice, stored};
