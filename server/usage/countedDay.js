import {localDay} from './localDay.js';

const DAY_MS = 24 * 60 * 60 * 1000;

const dayAfter = (day) => localDay(Date.parse(day) + DAY_MS, 'UTC');

/**
 * The day that is counted now, given the last one and when its count started.
 * It never moves backward, so changing zones earns nothing lasting. Someone
 * who flew west would then wait up to two days, so it also moves on once a
 * whole day has passed.
 */
export function countedDay({day, startedAt}, now, timeZone) {
  const today = localDay(now, timeZone);
  if (today > day) {
    return today;
  }
  const started = new Date(startedAt);
  // The day that clocks go back is longer than 24 hours.
  const dayHasPassed =
    now - started >= DAY_MS && localDay(started, timeZone) !== today;
  return dayHasPassed ? dayAfter(day) : day;
}
