import {CANCEL} from 'redux-saga';
import {call} from 'redux-saga/effects';

/** Like `call`, with a last argument that aborts if the saga is cancelled. */
export const callAbortable = (work, ...args) =>
  call(() => {
    const abort = new AbortController();
    const promise = work(...args, abort.signal);
    return Object.assign(promise, {[CANCEL]: () => abort.abort()});
  });
