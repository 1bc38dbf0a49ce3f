import {combineSlices, configureStore} from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';

import {keepStored, readStoredState} from './persistence';
import {TOPICS} from './topics';

/** The store, filled from the device, with every topic's saga running. */
export async function createStore() {
  const sagas = createSagaMiddleware();
  const store = configureStore({
    reducer: combineSlices(...TOPICS.map(({slice}) => slice)),
    preloadedState: await readStoredState(TOPICS),
    middleware: (defaults) => defaults().concat(sagas),
    // The state holds private text.
    devTools: false,
  });
  const keeping = sagas.run(keepStored, TOPICS);
  await Promise.all(TOPICS.map(({prepare}) => prepare?.(store)));
  const tasks = [
    keeping,
    ...TOPICS.filter(({saga}) => saga).map(({saga}) => sagas.run(saga)),
  ];
  return {...store, stop: () => tasks.forEach((task) => task.cancel())};
}
