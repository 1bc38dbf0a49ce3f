import moment from 'moment';

// A date is 'YYYY-MM-DD' on the reader's own calendar, so dates sort as text.
const DATE_FORMAT = 'YYYY-MM-DD';

export const localDate = (now) => moment(now).format(DATE_FORMAT);

/** Counts in UTC, where no day is longer or shorter than another. */
export const addDays = (date, days) =>
  moment.utc(date).add(days, 'days').format(DATE_FORMAT);

export const datesFrom = (first, count) =>
  Array.from({length: count}, (_, days) => addDays(first, days));

/** The key of a date's daily content: '12-25'. */
export const monthDayOf = (date) => date.slice(5);

export const msUntilTomorrow = (now) =>
  moment(now).add(1, 'day').startOf('day').diff(now);
