import {buffers, eventChannel} from 'redux-saga';
import {call, put, select, takeEvery, takeLatest} from 'redux-saga/effects';

import {AppError} from '../../../logic/AppError';
import {
  SKIP_SECONDS,
  chapterBeside,
  chapterTitle,
} from '../../../logic/audio/playback';
import {chapterKey} from '../../../logic/bible/places';
import {findTranslation} from '../../../logic/bible/translations';
import {stringsFor} from '../../../logic/localization/strings';
import {fetchAudioChapter, mediaRequest} from '../../api/audio';
import {remoteSource, storedSource} from '../../device/audioFiles';
import player from '../../device/audioPlayer';
import {selectLastPlace, selectTabPlace, tabMoved} from '../reading';
import {selectIsPaid, userLeft} from '../session';
import {selectLocale} from '../settings';
import {callAbortable} from './abortable';
import {selectHasAudio} from './coverage';
import {chaptersDropped, selectSaved} from './downloads';
import {
  paused,
  played,
  playingReported,
  positionReported,
  selectPlayback,
  skipAsked,
  sought,
  speedChosen,
  stepAsked,
  stopped,
  trackChosen,
  trackLoaded,
} from './playback';

/** The download if there is one, else the server's file. */
function* open(track) {
  const saved = yield select(selectSaved, track);
  const stored = saved && (yield call(storedSource, saved.fileName));
  if (stored) {
    return {source: stored, synthetic: saved.synthetic, isStored: true};
  }
  if (saved) {
    yield put(chaptersDropped([track]));
  }
  const audio = yield call(fetchAudioChapter, track);
  const source = yield callAbortable(remoteSource, mediaRequest(audio));
  return {source, synthetic: audio.synthetic, isStored: false};
}

function* load(track) {
  player.pause();
  const {source, synthetic, isStored} = yield call(open, track);
  const t = stringsFor(yield select(selectLocale));
  const {name} = findTranslation(track.translationId);
  const duration = yield call(player.load, source, {
    startAt: (yield select(selectPlayback)).resumeAt,
    title: chapterTitle(track),
    artist: synthetic ? `${name} · ${t('audioPage.synthetic')}` : name,
  });
  yield put(trackLoaded({duration, synthetic, isStored}));
}

/** Has the server narrate the next chapter now, so that no silence falls. */
function* prepareNext(track) {
  const next = chapterBeside(track, 1);
  const isWanted =
    next &&
    (yield select(selectHasAudio, next)) &&
    !(yield select(selectSaved, next));
  if (isWanted) {
    fetchAudioChapter(next).catch(() => {});
  }
}

function* followState(action) {
  if (stopped.match(action) || userLeft.match(action)) {
    player.stop();
    return;
  }
  try {
    if (!(yield select(selectIsPaid))) {
      throw new AppError('paid_tier_required');
    }
    const {track, loaded} = yield select(selectPlayback);
    if (!loaded) {
      yield call(load, track);
    }
    const {playing, speed} = yield select(selectPlayback);
    player.setSpeed(speed);
    if (playing) {
      player.play();
      yield call(prepareNext, track);
    }
  } catch (error) {
    yield put(stopped(error.code ?? 'playback_failed'));
  }
}

/** The Bible tab turns the page with the voice, if it shows the same chapter. */
function* turnReader(from, to) {
  const shown =
    (yield select(selectTabPlace)) ?? (yield select(selectLastPlace));
  if (shown && chapterKey(shown) === chapterKey(from)) {
    yield put(tabMoved(to));
  }
}

function* step({payload: direction}) {
  const {track} = yield select(selectPlayback);
  const next = track && chapterBeside(track, direction);
  if (next) {
    yield put(trackChosen(next));
    yield call(turnReader, track, next);
  }
}

function* skip({payload: direction}) {
  const {loaded, position} = yield select(selectPlayback);
  if (loaded) {
    const wanted = position + direction * SKIP_SECONDS;
    yield put(sought(Math.min(Math.max(wanted, 0), loaded.duration)));
  }
}

function* finishTrack() {
  const {track} = yield select(selectPlayback);
  const next = chapterBeside(track, 1);
  if (next && (yield select(selectHasAudio, next)) !== false) {
    yield put(played(next));
    yield call(turnReader, track, next);
  } else {
    yield put(stopped());
    yield put(sought(0));
  }
}

function* advance(seconds) {
  const {position} = yield select(selectPlayback);
  if (!(yield select(selectIsPaid))) {
    yield put(stopped('paid_tier_required'));
  } else if (Math.floor(seconds) !== Math.floor(position)) {
    yield put(positionReported(seconds));
  }
}

const EFFECT_OF_EVENT = {
  ended: () => call(finishTrack),
  failed: () => put(stopped('playback_failed')),
  playing: (playing) => put(playingReported(playing)),
  position: (seconds) => call(advance, seconds),
  seek: (seconds) => put(sought(seconds)),
  skip: (direction) => put(skipAsked(direction)),
  step: (direction) => put(stepAsked(direction)),
};

function* hearPlayer({type, value}) {
  const {loaded} = yield select(selectPlayback);
  // Until a track has loaded, the player still speaks of the one before.
  if (loaded || type === 'step') {
    yield EFFECT_OF_EVENT[type](value);
  }
}

const onceLoaded = (command) =>
  function* pass({payload}) {
    if ((yield select(selectPlayback)).loaded) {
      command(payload);
    }
  };

export default function* playbackSaga() {
  yield takeLatest([played, trackChosen, stopped, userLeft], followState);
  yield takeEvery(paused, onceLoaded(player.pause));
  yield takeEvery(sought, onceLoaded(player.seek));
  yield takeEvery(speedChosen, onceLoaded(player.setSpeed));
  yield takeEvery(skipAsked, skip);
  yield takeEvery(stepAsked, step);
  const events = eventChannel(player.listen, buffers.expanding());
  yield takeEvery(events, hearPlayer);
}
