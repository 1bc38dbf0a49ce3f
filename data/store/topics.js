import appStatus from './appStatus';
import ask from './ask';
import audio from './audio';
import daily from './daily';
import downloads from './downloads';
import pray from './pray';
import reading from './reading';
import session from './session';
import settings from './settings';
import sync from './sync';

/**
 * A topic is `{slice, saga?, stored?, prepare?}`. `stored` is a zod object
 * naming the fields of the slice that survive a restart; `prepare(store)` is
 * awaited before the sagas start and the first screen shows.
 */
export const TOPICS = [
  appStatus,
  settings,
  reading,
  downloads,
  session,
  ...sync,
  ...ask,
  ...daily,
  ...pray,
  ...audio,
];
