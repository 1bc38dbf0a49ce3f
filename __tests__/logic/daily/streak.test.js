import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {
  addDays,
  datesFrom,
  localDate,
  msUntilTomorrow,
} from '../../../logic/daily/dates.js';
import {streakOn} from '../../../logic/daily/streak.js';

const HOUR = 3_600_000;
const FOUR_DAYS = datesFrom('2026-12-29', 4);
const SEEDED = {seed: 1, numRuns: 200};

function datesIn(zone, ...instants) {
  process.env.TZ = zone;
  return instants.map((instant) => localDate(new Date(instant)));
}

const someDates = fc.array(
  fc.nat(30).map((days) => addDays('2028-02-10', days)),
  {maxLength: 40},
);

test('the day that Berlin loses an hour is a day like the others', () => {
  const dates = datesIn(
    'Europe/Berlin',
    '2026-03-28T23:50+01:00',
    '2026-03-29T23:50+02:00',
    '2026-03-30T00:10+02:00',
  );
  assert.equal(streakOn('2026-03-30', dates).current, 3);
  assert.equal(msUntilTomorrow(new Date('2026-03-29T00:00+01:00')), 23 * HOUR);
});

test('the 25 hours of 2 November in New York are one day', () => {
  const dates = datesIn(
    'America/New_York',
    '2025-11-02T00:30-04:00',
    '2025-11-02T23:30-05:00',
  );
  assert.deepEqual(dates, ['2025-11-02', '2025-11-02']);
  assert.equal(streakOn('2025-11-02', dates).current, 1);
  assert.equal(msUntilTomorrow(new Date('2025-11-02T00:00-04:00')), 25 * HOUR);
});

test('a streak lasts through the next day, and is not current after it', () => {
  assert.deepEqual(streakOn('2027-01-02', FOUR_DAYS), {current: 4, longest: 4});
  assert.deepEqual(streakOn('2027-01-03', FOUR_DAYS), {current: 0, longest: 4});
});

test('flying west keeps the streak, and a wrong clock adds nothing', () => {
  assert.equal(streakOn('2026-12-31', FOUR_DAYS).current, 4);
  assert.deepEqual(streakOn('2026-01-01', FOUR_DAYS), {current: 0, longest: 0});
});

test('agrees with counting day by day: add one, stay, or begin again', () => {
  fc.assert(
    fc.property(someDates, (dates) => {
      let [current, longest, last] = [0, 0, '2000-01-01'];
      for (const date of [...dates].sort()) {
        if (date !== last) {
          current = addDays(last, 1) === date ? current + 1 : 1;
        }
        longest = Math.max(longest, current);
        last = date;
      }
      assert.deepEqual(streakOn(last, dates), {current, longest});
    }),
    SEEDED,
  );
});

test("another device's days never shorten a streak", () => {
  fc.assert(
    fc.property(someDates, someDates, (own, others) => {
      const before = streakOn('2028-03-01', own);
      const after = streakOn('2028-03-01', [...others, ...own]);
      return after.current >= before.current && after.longest >= before.longest;
    }),
    SEEDED,
  );
});
