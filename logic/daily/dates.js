import moment from 'moment';

// A date is 'YYYY-MM-DD' on the reader's own calendar, so dates sort as text.
const DATE_FORMAT = 'YYYY-MM-DD';
const MS_PER_DAY = 86_400_000;

export const localDate = (now) => moment(now).format(DATE_FORMAT);

/** Counts in UTC, where no day is longer or shorter than another. */
export const addDays = (date, days) =>
  moment.utc(date).add(days, 'days').format(DATE_FORMAT);

export const daysBetween = (from, to) =>
  (Date.parse(to) - Date.parse(from)) / MS_PER_DAY;

export const datesFrom = (first, count) =>
  Array.from({length: count}, (_, days) => addDays(first, days));

/** The key of a date's daily content: '12-25'. */
export const monthDayOf = (date) => date.slice(5);

export const msUntilTomorrow = (now) =>
  moment(now).add(1, 'day').startOf('day').diff(now);

export const TIME_FORMAT = 'HH:mm';

/** A time of day, on a date when no clock is put forward or back. */
export const momentOfTime = (time) => moment(`2001-01-15T${time}`);
