import AsyncStorage from '@react-native-async-storage/async-storage';
import {all, call, put, select, take} from 'redux-saga/effects';

import {toastShown} from './appStatus';

const FORMAT_VERSION = 1;

const keyOf = ({slice}) => `state.${slice.name}.v${FORMAT_VERSION}`;
const storedTopics = (topics) => topics.filter(({stored}) => stored);

function parseJson(text) {
  try {
    return JSON.parse(text) ?? {};
  } catch {
    return {};
  }
}

/** A field that fails its schema falls back alone to its default. */
function restore({slice, stored}, text) {
  const saved = parseJson(text);
  const valid = Object.entries(stored.shape)
    .map(([field, schema]) => [field, schema.safeParse(saved[field])])
    .filter(([, {success}]) => success)
    .map(([field, {data}]) => [field, data]);
  return {...slice.getInitialState(), ...Object.fromEntries(valid)};
}

export async function readStoredState(topics) {
  const entries = await Promise.all(
    storedTopics(topics).map(async (topic) => {
      // A browser that refuses storage still opens, and says so.
      const text = await AsyncStorage.getItem(keyOf(topic)).catch(() => null);
      return [topic.slice.name, restore(topic, text)];
    }),
  );
  return Object.fromEntries(entries);
}

function* keepTopicStored(topic) {
  const fields = Object.keys(topic.stored.shape);
  const selectState = (state) => state[topic.slice.name];
  let written = yield select(selectState);
  while (true) {
    const state = yield select(selectState);
    if (fields.every((field) => state[field] === written[field])) {
      yield take('*');
      continue;
    }
    written = state;
    const kept = Object.fromEntries(
      fields.map((field) => [field, state[field]]),
    );
    try {
      yield call(AsyncStorage.setItem, keyOf(topic), JSON.stringify(kept));
    } catch {
      yield put(toastShown('errors.storage_failed'));
    }
  }
}

export function* keepStored(topics) {
  yield all(storedTopics(topics).map(keepTopicStored));
}
