import {AppState} from 'react-native';

import {localDate, msUntilTomorrow} from '../../../logic/daily/dates';

// Timers stop while a device sleeps, and the clock or its zone can be changed.
const LONGEST_WAIT_MS = 60_000;

export const currentDate = () => localDate(Date.now());

/** Calls `listener(date)` whenever the local date changes. */
export function watchDate(listener) {
  let date = currentDate();
  let timer;
  function check() {
    clearTimeout(timer);
    const wait = Math.min(msUntilTomorrow(Date.now()), LONGEST_WAIT_MS);
    timer = setTimeout(check, wait);
    if (date !== currentDate()) {
      date = currentDate();
      listener(date);
    }
  }
  check();
  const appState = AppState.addEventListener('change', check);
  return () => {
    clearTimeout(timer);
    appState?.remove();
  };
}
