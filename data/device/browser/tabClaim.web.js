import {AppError} from '../../../logic/AppError';

// SQLite's file pool can be open in one tab only.
const LOCK = 'bible-reading-prayer';
// A page that is being reloaded lets go of the lock a moment late.
const PATIENCE_MS = 1500;

let claim;

function requestLock(resolve, reject) {
  if (!navigator.locks) {
    reject(new AppError('storage_unavailable'));
    return;
  }
  const patience = new AbortController();
  // On a busy page the timer can overtake the grant; a query's reply can't.
  const timer = setTimeout(
    () => navigator.locks.query().then(() => patience.abort()),
    PATIENCE_MS,
  );
  const lost = navigator.locks
    .request(LOCK, {signal: patience.signal}, () => {
      clearTimeout(timer);
      resolve({lost});
      return new Promise(() => {});
    })
    .catch(({name}) =>
      reject(
        new AppError(
          name === 'AbortError' ? 'other_tab' : 'storage_unavailable',
        ),
      ),
    );
}

/** Gives `{lost}`, a promise that resolves when another tab takes over. */
export const claimTab = () => (claim ??= new Promise(requestLock));

export const stealTab = () =>
  navigator.locks.request(LOCK, {steal: true}, () => location.reload());
