import {END, buffers, eventChannel} from 'redux-saga';
import {
  call,
  fork,
  put,
  race,
  select,
  take,
  takeEvery,
} from 'redux-saga/effects';

import {AppError} from '../../../logic/AppError';
import {BIBLE_FORMAT_VERSION} from '../../../logic/bible/reading';
import {bibleFileUrl, fetchTranslations} from '../../api/bibles';
import {bibleFileName, discardBibleFile} from '../../database/bibles';
import {downloadBibleFile, listBibleFiles} from '../../device/bibleFiles';
import {foregrounded, reconnected} from '../appStatus';
import {
  downloadAsked,
  downloadCancelled,
  downloadFailed,
  downloadFinished,
  downloadLost,
  downloadProgressed,
  downloadRemoved,
  offersLoaded,
  selectDownloads,
} from './slice';

/** Progress from 0 to 1, then `{error}` or `{done}`. Closing it aborts. */
const transferEvents = (offer) =>
  eventChannel((emit) => {
    const abort = new AbortController();
    downloadBibleFile(bibleFileName(offer), {
      ...offer,
      url: bibleFileUrl(offer.id),
      signal: abort.signal,
      onProgress: (progress) => emit({progress: Math.min(progress, 1)}),
    })
      .then(
        () => emit({done: true}),
        (error) => emit({error}),
      )
      .finally(() => emit(END));
    return () => abort.abort();
  }, buffers.expanding());

function* transfer(offer) {
  const events = transferEvents(offer);
  try {
    while (true) {
      const {progress, error, done} = yield take(events);
      if (error) {
        throw error;
      }
      if (done) {
        return;
      }
      yield put(downloadProgressed({id: offer.id, progress}));
    }
  } finally {
    events.close();
  }
}

function* download(id) {
  try {
    const offers = yield call(fetchTranslations);
    yield put(offersLoaded(offers));
    const offer = offers.find((translation) => translation.id === id);
    if (!offer) {
      throw new AppError('translation_unavailable');
    }
    const {formatVersion, sizeBytes, sha256} = offer;
    if (formatVersion > BIBLE_FORMAT_VERSION) {
      throw new AppError('bible_too_new');
    }
    yield call(transfer, {id, sizeBytes, sha256});
    const downloadedAt = new Date().toISOString();
    yield put(downloadFinished({id, sizeBytes, sha256, downloadedAt}));
  } catch (error) {
    yield put(downloadFailed({id, code: error.code ?? 'download_failed'}));
  }
}

/** Makes the files and the record of them agree, after a crash too. */
function* tidyFiles(running) {
  try {
    const {installed: before} = yield select(selectDownloads);
    const names = yield call(listBibleFiles);
    for (const entry of Object.values(before)) {
      if (!names.includes(bibleFileName(entry))) {
        yield put(downloadLost(entry.id));
      }
    }
    for (const name of names) {
      const {installed} = yield select(selectDownloads);
      const id = name.slice(0, name.lastIndexOf('-'));
      const inUse = installed[id] && bibleFileName(installed[id]) === name;
      if (!inUse && !running.has(id)) {
        yield call(discardBibleFile, name);
      }
    }
  } catch {
    // Without storage there are no files; appStatus tells the reader why.
  }
}

function* runDownload(running, {payload: id}) {
  if (running.has(id)) {
    return;
  }
  running.add(id);
  yield race([
    call(download, id),
    take((action) => downloadCancelled.match(action) && action.payload === id),
  ]);
  running.delete(id);
  yield call(tidyFiles, running);
}

function* resumeWanted() {
  const {wanted} = yield select(selectDownloads);
  for (const id of Object.keys(wanted)) {
    yield put(downloadAsked(id));
  }
}

export default function* saga() {
  const running = new Set();
  yield takeEvery(downloadAsked, runDownload, running);
  yield takeEvery([downloadRemoved, downloadLost], tidyFiles, running);
  yield takeEvery([reconnected, foregrounded], resumeWanted);
  yield fork(tidyFiles, running);
  yield call(resumeWanted);
}
