import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {
  hasDrifted,
  nextFiring,
  weeklySlots,
} from '../../../logic/reminders/firing.js';

const SUNDAY = 0;
const MONDAY = 1;
const HOUR = 3600 * 1000;

const travelTo = (zone) => {
  process.env.TZ = zone;
};
const assertFires = (slot, now, expected) =>
  assert.deepEqual(nextFiring(slot, new Date(now)), new Date(expected));

test('Monday 07:30, set on Monday at 09:00, fires in a week', () => {
  travelTo('Europe/Berlin');
  const slot = {weekday: MONDAY, time: '07:30'};
  assertFires(slot, '2026-06-01T09:00+02:00', '2026-06-08T07:30+02:00');
  assertFires(slot, '2026-06-01T07:30+02:00', '2026-06-08T07:30+02:00');
  assertFires(slot, '2026-06-01T07:29+02:00', '2026-06-01T07:30+02:00');
});

test('07:30, set in Seoul, fires at 07:30 in Los Angeles', () => {
  const slot = {weekday: MONDAY, time: '07:30'};
  const now = new Date('2026-06-06T12:00Z');
  travelTo('Asia/Seoul');
  const inSeoul = nextFiring(slot, now);
  assert.deepEqual(inSeoul, new Date('2026-06-08T07:30+09:00'));
  assert.equal(hasDrifted(slot, inSeoul, now), false);

  travelTo('America/Los_Angeles');
  assert.equal(hasDrifted(slot, inSeoul, now), true);
  assertFires(slot, now, '2026-06-08T07:30-07:00');
});

test('the same time of day across the date line has drifted', () => {
  const slot = {weekday: MONDAY, time: '07:30'};
  const now = new Date('2026-06-06T12:00Z');
  travelTo('Pacific/Kiritimati');
  const setFor = nextFiring(slot, now);
  travelTo('Pacific/Honolulu');
  assert.equal(hasDrifted(slot, setFor, now), true);
});

test('02:30 fires once when clocks go forward, then at 02:30 again', () => {
  travelTo('Europe/Berlin');
  const slot = {weekday: SUNDAY, time: '02:30'};
  const eve = new Date('2026-03-28T20:00+01:00');
  const moved = new Date('2026-03-29T03:30+02:00');
  assertFires(slot, eve, moved);
  assert.equal(hasDrifted(slot, moved, eve), false);

  assert.equal(hasDrifted(slot, moved, moved), true);
  assertFires(slot, moved, '2026-04-05T02:30+02:00');
});

test('01:30 fires once when clocks go back', () => {
  travelTo('America/New_York');
  const slot = {weekday: SUNDAY, time: '01:30'};
  assertFires(slot, '2025-11-02T00:00-04:00', '2025-11-02T01:30-04:00');
  assertFires(slot, '2025-11-02T01:10-05:00', '2025-11-09T01:30-05:00');
});

test('an alarm that is merely late has not drifted', () => {
  travelTo('Asia/Manila');
  const due = new Date('2026-06-01T07:30+08:00');
  const now = new Date('2026-06-01T07:40+08:00');
  assert.equal(hasDrifted({weekday: MONDAY, time: '07:30'}, due, now), false);
});

test('disabled reminders have no slots, and equal ones share theirs', () => {
  assert.deepEqual(
    weeklySlots([
      {time: '07:30', weekdays: [1, 2], enabled: true},
      {time: '07:30', weekdays: [2], enabled: true},
      {time: '21:00', weekdays: [2], enabled: false},
    ]),
    [
      {weekday: 1, time: '07:30'},
      {weekday: 2, time: '07:30'},
    ],
  );
});

test('any slot fires once a week for a year, in any zone', () => {
  const twoDigits = (max) =>
    fc.nat(max).map((number) => String(number).padStart(2, '0'));
  const zones = fc.constantFrom(
    'America/Santiago',
    'America/Nuuk',
    'Australia/Lord_Howe',
    'Europe/Lisbon',
    'Asia/Kathmandu',
  );
  fc.assert(
    fc.property(
      zones,
      fc.nat(6),
      twoDigits(23),
      twoDigits(59),
      (zone, weekday, hour, minute) => {
        travelTo(zone);
        const slot = {weekday, time: `${hour}:${minute}`};
        let last = nextFiring(slot, new Date('2026-01-01T00:00Z'));
        assert.equal(last.getDay(), weekday);
        for (let week = 0; week < 52; week++) {
          const next = nextFiring(slot, last);
          assert.ok(Math.abs(next - last - 7 * 24 * HOUR) <= HOUR);
          assert.equal(hasDrifted(slot, next, last), false);
          last = next;
        }
        assert.equal(last.toTimeString().slice(0, 5), slot.time);
      },
    ),
    {seed: 1, numRuns: 300},
  );
});
