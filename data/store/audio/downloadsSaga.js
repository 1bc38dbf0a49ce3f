import {
  call,
  delay,
  fork,
  put,
  race,
  select,
  take,
  takeEvery,
  takeLatest,
} from 'redux-saga/effects';

import {AppError} from '../../../logic/AppError';
import {chapterKey} from '../../../logic/bible/places';
import {fetchAudioChapter, mediaRequest} from '../../api/audio';
import {
  completeAudioFile,
  listAudioFiles,
  receivePiece,
  receivedBytes,
  removeAudioFile,
} from '../../device/audioFiles';
import {reconnected} from '../appStatus';
import {entitlementLoaded, userLeft} from '../session';
import {callAbortable} from './abortable';
import {
  chapterFailed,
  chapterProgressed,
  chapterSaved,
  chaptersDropped,
  chaptersWanted,
  problemsForgotten,
  selectAudioDownloads,
  selectNextQueued,
} from './downloads';

const PIECE_BYTES = 512 * 1024;
const RETRY_MS = 15_000;
const PASSING_FAULTS = ['offline', 'server_busy', 'rate_limited'];
const SPOILING_FAULTS = ['low_storage', 'download_damaged'];

const prefixOf = (place) => `${chapterKey(place).replaceAll('/', '_')}_`;

// The hash in the name keeps pieces of two recordings from being joined.
const fileNameOf = (audio) =>
  `${prefixOf(audio)}${audio.sha256.slice(0, 16)}.${audio.format}`;

function* receiveFile(place, audio, fileName) {
  const {sizeBytes, sha256} = audio;
  let start = yield call(receivedBytes, fileName);
  while (start < sizeBytes) {
    yield put(chapterProgressed({place, fraction: start / sizeBytes}));
    const end = Math.min(start + PIECE_BYTES, sizeBytes);
    const request = mediaRequest(audio, {Range: `bytes=${start}-${end - 1}`});
    const piece = {request, start, bytesLeft: sizeBytes - start};
    yield callAbortable(receivePiece, fileName, piece);
    const received = yield call(receivedBytes, fileName);
    if (received <= start) {
      throw new AppError('download_failed');
    }
    start = received;
  }
  yield call(completeAudioFile, fileName, sha256);
}

function* download(place) {
  const audio = yield call(fetchAudioChapter, place);
  const fileName = fileNameOf(audio);
  const partial = `${fileName}.part`;
  try {
    yield call(receiveFile, place, audio, fileName);
  } catch (error) {
    if (SPOILING_FAULTS.includes(error.code)) {
      yield call(removeAudioFile, partial);
      yield put(chapterProgressed({place, fraction: 0}));
    }
    throw error;
  }
  yield call(removeAudioFile, partial);
  const {sizeBytes, synthetic} = audio;
  yield put(chapterSaved({...place, fileName, sizeBytes, synthetic}));
}

function* untilUnwanted(place) {
  let queue;
  do {
    yield take([chaptersDropped, userLeft]);
    ({queue} = yield select(selectAudioDownloads));
  } while (queue.some((one) => chapterKey(one) === chapterKey(place)));
}

/** Makes the files and the record of them agree, after a crash too. */
function* tidyFiles() {
  try {
    const before = Object.values((yield select(selectAudioDownloads)).saved);
    const names = new Set(yield call(listAudioFiles));
    const lost = before.filter(({fileName}) => !names.has(fileName));
    if (lost.length > 0) {
      yield put(chaptersDropped(lost));
    }
    const {saved, queue} = yield select(selectAudioDownloads);
    Object.values(saved).forEach(({fileName}) => names.delete(fileName));
    for (const name of names) {
      if (!queue.some((place) => name.startsWith(prefixOf(place)))) {
        yield call(removeAudioFile, name);
      }
    }
  } catch {
    // Without storage there are no files; a download says why.
  }
}

function* workThroughQueue() {
  while (true) {
    const place = yield select(selectNextQueued);
    if (!place) {
      yield take([chaptersWanted, problemsForgotten]);
      continue;
    }
    try {
      yield race([call(download, place), call(untilUnwanted, place)]);
    } catch (error) {
      yield put(
        error.code === 'audio_unavailable'
          ? chaptersDropped([place])
          : chapterFailed({place, code: error.code ?? 'download_failed'}),
      );
    }
  }
}

function* retry() {
  const {problems} = yield select(selectAudioDownloads);
  if (Object.keys(problems).length > 0) {
    yield put(problemsForgotten());
  }
}

// A server that comes back sends no sign, unlike a connection.
function* retryLater() {
  yield delay(RETRY_MS);
  yield call(retry);
}

export default function* downloadsSaga() {
  yield takeEvery([chaptersDropped, userLeft], tidyFiles);
  // The entitlement is loaded at each sign-in and each return to the app.
  yield takeEvery([reconnected, entitlementLoaded], retry);
  yield takeLatest(
    (action) =>
      chapterFailed.match(action) &&
      PASSING_FAULTS.includes(action.payload.code),
    retryLater,
  );
  yield fork(tidyFiles);
  yield call(workThroughQueue);
}
