import {eventChannel} from 'redux-saga';
import {call, delay, put, putResolve, select, take} from 'redux-saga/effects';

import {addDays, datesFrom} from '../../../logic/daily/dates';
import {scriptureOfDay} from '../../../logic/daily/scripture';
import {widgetDays} from '../../../logic/daily/widgetDays';
import {fromWire} from '../../../logic/references/wire';
import {fetchDay, paintingUrl} from '../../api/daily';
import {keepPictures} from '../../device/pictures';
import {publishWidgetDays} from '../../device/widgets';
import {selectInstalled} from '../downloads';
import {keepRestarting} from '../restarting';
import {loadVerses} from '../scripture';
import {selectSettings} from '../settings';
import {currentDate, watchDate} from './calendar';
import {
  daysLoaded,
  daysRequested,
  refreshFailed,
  refreshStarted,
  selectDailyErrorCode,
  selectDays,
} from './days';

// Today, with two weeks ahead for the widgets and one week of pictures.
const DAYS_KEPT = 15;
const PICTURES_KEPT = 8;
const RETRY_MS = 5000;

/** Puts the kept days into a downloaded Bible's words, with no server. */
const retranslate = (translationId) => async (dispatch, getState) => {
  if (!selectInstalled(getState())[translationId]) {
    return {};
  }
  const read = (range) => dispatch(loadVerses(translationId, range));
  const changed = {};
  for (const [date, day] of Object.entries(selectDays(getState()))) {
    if (day.translationId !== translationId) {
      const verse = fromWire(day.verseRef);
      const passage = fromWire(day.passageRef);
      changed[date] = {
        ...day,
        ...(await scriptureOfDay({verse, passage}, translationId, read)),
      };
    }
  }
  return changed;
};

function* fetchDays(dates, translationId) {
  const fetched = yield Promise.all(
    dates.map(async (date) => [date, await fetchDay(date, translationId)]),
  );
  yield put(daysLoaded(Object.fromEntries(fetched)));
}

function* refreshDays([today, ...ahead], translationId) {
  try {
    yield put(daysLoaded(yield putResolve(retranslate(translationId))));
    yield call(fetchDays, [today], translationId);
    const days = yield select(selectDays);
    // The server may have had no pictures yet, or have lacked this Bible.
    const isStale = (day) =>
      day?.translationId !== days[today].translationId ||
      (days[today].paintingImageUrl && !day.paintingImageUrl);
    const stale = ahead.filter((date) => isStale(days[date]));
    yield call(fetchDays, stale, translationId);
  } catch (error) {
    yield put(refreshFailed(error.code ?? 'unknown'));
  }
}

function* refresh({defaultTranslationId, uiLanguage}) {
  const dates = datesFrom(currentDate(), DAYS_KEPT);
  // Yesterday is kept for a reader who flies west, or reads past midnight.
  const yesterday = addDays(dates[0], -1);
  yield put(refreshStarted([yesterday, ...dates]));
  yield call(refreshDays, dates, defaultTranslationId);

  const days = yield select(selectDays);
  const pictures = dates
    .slice(0, PICTURES_KEPT)
    .filter((date) => days[date]?.paintingImageUrl)
    .map((date) => paintingUrl(days[date]));
  // Today needs neither, and both are tried again at the next refresh.
  yield Promise.allSettled([
    Object.keys(days).length > 0 &&
      publishWidgetDays(widgetDays(days, uiLanguage)),
    pictures.length > 0 && keepPictures(pictures),
  ]);
}

function* refreshUntilBuilt(settings) {
  yield call(refresh, settings);
  while ((yield select(selectDailyErrorCode)) === 'content_building') {
    yield delay(RETRY_MS);
    yield call(refresh, settings);
  }
}

function selectEdition(state) {
  const {defaultTranslationId, uiLanguage} = selectSettings(state);
  return {defaultTranslationId, uiLanguage};
}

export function* daysSaga() {
  const newDates = eventChannel(watchDate);
  try {
    yield call(keepRestarting, refreshUntilBuilt, selectEdition, [
      take(newDates),
      take(daysRequested.type),
    ]);
  } finally {
    newDates.close();
  }
}
