import {shallowEqual} from 'react-redux';
import {call, cancel, fork, race, select, take} from 'redux-saga/effects';

import {foregrounded, reconnected} from './appStatus';
import {selectSettings} from './settings';

function* changeFrom(before, selectInputs) {
  do {
    yield take('*');
  } while (shallowEqual(before, yield select(selectInputs)));
}

/**
 * Runs `task(inputs)` once onboarding is over, and afresh whenever the inputs
 * change, on foreground, on reconnecting and at any of the `reasons`' effects.
 */
export function* keepRestarting(task, selectInputs, reasons) {
  const selectAll = (state) => ({
    ...selectInputs(state),
    onboarded: selectSettings(state).onboarded,
  });
  while (true) {
    const inputs = yield select(selectAll);
    const running = inputs.onboarded && (yield fork(task, inputs));
    yield race([
      call(changeFrom, inputs, selectAll),
      take([foregrounded.type, reconnected.type]),
      ...reasons,
    ]);
    if (running) {
      yield cancel(running);
    }
  }
}
