import {addDays, daysBetween} from './dates.js';

/** The unbroken runs among the dates, in order, each `{first, last, length}`. */
function runsOf(dates) {
  const runs = [];
  for (const date of [...new Set(dates)].sort()) {
    const run = runs.at(-1);
    if (run && daysBetween(run.last, date) === 1) {
      run.last = date;
      run.length += 1;
    } else {
      runs.push({first: date, last: date, length: 1});
    }
  }
  return runs;
}

const longestOf = (runs) => Math.max(0, ...runs.map(({length}) => length));

/**
 * A run is current until a whole day is missed. It may reach into tomorrow,
 * for a reader who has flown west; a date further ahead is a wrong clock's.
 */
export function streakOn(today, activeDates) {
  const [yesterday, tomorrow] = [addDays(today, -1), addDays(today, 1)];
  const runs = runsOf(activeDates.filter((date) => date <= tomorrow));
  return {
    current: longestOf(runs.filter(({last}) => last >= yesterday)),
    longest: longestOf(runs),
  };
}
