import {createSlice} from '@reduxjs/toolkit';

import {userLeft} from '../session';

/** The newest answers are stored on the device; older ones are fetched. */
const ANSWERS_STORED = 50;

const initialState = {
  draft: '',
  answers: [],
  olderAnswers: [],
  nextPage: null,
  // Deleted here, and still to be deleted on the server.
  deletedIds: [],
  remaining: null,
};

const allAnswers = (state) => [...state.answers, ...state.olderAnswers];

function keep(state, answers) {
  const byId = new Map(answers.map((answer) => [answer.id, answer]));
  state.deletedIds.forEach((id) => byId.delete(id));
  const sorted = [...byId.values()].sort((a, b) =>
    a.createdAt < b.createdAt ? 1 : -1,
  );
  state.answers = sorted.slice(0, ANSWERS_STORED);
  state.olderAnswers = sorted.slice(ANSWERS_STORED);
}

const slice = createSlice({
  name: 'ask',
  initialState,
  reducers: {
    draftChanged(state, {payload}) {
      state.draft = payload;
    },
    remainingLearnt(state, {payload}) {
      state.remaining = payload;
    },
    answerReceived(state, {payload}) {
      keep(state, [payload, ...allAnswers(state)]);
      state.draft = '';
    },
    /** Within the page's span of time, what it lacks was deleted elsewhere. */
    pageLoaded(state, {payload: {answers, next, knownIds, isFirst}}) {
      const newest = answers[0]?.createdAt;
      const oldest = next ? answers.at(-1).createdAt : '';
      const outside = ({id, createdAt}) =>
        !knownIds.includes(id) ||
        createdAt < oldest ||
        (!isFirst && !(createdAt <= newest));
      keep(state, [...allAnswers(state).filter(outside), ...answers]);
      state.nextPage = next;
    },
    answerDeleted(state, {payload: id}) {
      state.deletedIds.push(id);
      keep(state, allAnswers(state));
    },
    deletionSent(state, {payload: id}) {
      state.deletedIds = state.deletedIds.filter((other) => other !== id);
    },
  },
  extraReducers: (builder) => builder.addCase(userLeft, () => initialState),
  selectors: {
    selectAsk: (state) => state,
    selectAnswer: (state, id) =>
      allAnswers(state).find((answer) => answer.id === id),
  },
});

export const {
  draftChanged,
  remainingLearnt,
  answerReceived,
  pageLoaded,
  answerDeleted,
  deletionSent,
} = slice.actions;
export const {selectAsk, selectAnswer} = slice.selectors;

export default slice;
