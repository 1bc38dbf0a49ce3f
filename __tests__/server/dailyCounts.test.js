import assert from 'node:assert/strict';
import {test} from 'node:test';

import fc from 'fast-check';

import {countedDay} from '../../server/usage/countedDay.js';
import {knownTimeZone, localDay} from '../../server/usage/localDay.js';
import {serverFor, startTestServer} from '../support/testServer.js';

const HOUR_MS = 3_600_000;
const EASTMOST = 'Pacific/Kiritimati';
const ZONES = [
  EASTMOST,
  'Asia/Seoul',
  'Asia/Kathmandu',
  'Europe/Berlin',
  'UTC',
  'America/New_York',
  'Etc/GMT+12',
];

async function counterFor(t, now) {
  const server = await serverFor(t, {now});
  const {id: userId} = await server.signUp();
  const counter = {counter: 'ask', limit: 3, userId};
  const counts = server.app.dailyCounts;
  /** Takes all that is left, and says how many that was. */
  async function spend(timeZone, time = now) {
    server.setTime(time);
    let taken = 0;
    while (await counts.tryReserve({...counter, timeZone})) {
      taken++;
    }
    return taken;
  }
  return {server, counts, counter, spend};
}

test('of ten at once through two servers, three are counted', async (t) => {
  const {server, counts, counter} = await counterFor(t);
  const second = await startTestServer({sharing: server});
  const both = server.env.DATABASE_URL
    ? [counts, second.app.dailyCounts]
    : [counts];
  const outcomes = await Promise.allSettled(
    Array.from({length: 10}, (_, n) => both[n % both.length].reserve(counter)),
  );
  const {remaining} = await second.app.dailyCounts.peek(counter);
  await second.close();

  const results = outcomes.map(
    ({value, reason}) => value?.remaining ?? reason.code,
  );
  assert.deepEqual(results.sort(), [0, 1, 2, ...Array(7).fill('daily_limit')]);
  assert.equal(remaining, 0);
});

test('a refund gives back one use, once, and only to its own day', async (t) => {
  const {server, counts, counter, spend} = await counterFor(t, '2026-05-01');
  const first = await counts.reserve(counter);
  const second = await counts.reserve(counter);
  await Promise.all([first.refund(), first.refund()]);
  assert.equal((await counts.peek(counter)).remaining, 2);

  await spend('UTC', '2026-05-02');
  await second.refund();
  assert.equal((await counts.peek(counter)).remaining, 0);
  server.setTime('2026-05-03');
  assert.equal((await counts.peek(counter)).remaining, 3);
});

test('a key counts once a day, even when the count is spent', async (t) => {
  const {counts, counter, spend} = await counterFor(t, '2026-05-01');
  const keyed = {...counter, key: 'grief'};
  await (await counts.reserve(keyed)).refund();
  assert.equal((await counts.reserve(keyed)).repeated, false);
  assert.equal(await spend('UTC'), 2);

  const again = await counts.reserve(keyed);
  await again.refund();
  assert.equal(again.repeated, true);
  assert.deepEqual(await counts.peek(counter), {remaining: 0, keys: ['grief']});
});

test('counters, users and the whole server are counted apart', async (t) => {
  const {server, counts, counter, spend} = await counterFor(t, '2026-05-01');
  await spend('UTC');
  const {id} = await server.signUp();
  for (const change of [{counter: 'x'}, {userId: id}, {userId: undefined}]) {
    assert.equal((await counts.reserve({...counter, ...change})).remaining, 2);
  }
});

test('the 25-hour day in New York has one count', async (t) => {
  const {spend} = await counterFor(t, '2025-11-02T00:30-04:00');
  assert.equal(await spend('America/New_York'), 3);
  assert.equal(await spend('America/New_York', '2025-11-02T23:30-05:00'), 0);
  assert.equal(await spend('America/New_York', '2025-11-03T00:00-05:00'), 3);
});

test('hopping east borrows tomorrow, and hopping back earns nothing', async (t) => {
  const {spend} = await counterFor(t, '2026-05-01T12:00Z');
  assert.equal(await spend('UTC'), 3);
  assert.equal(await spend('Pacific/Pago_Pago'), 0);
  assert.equal(await spend(EASTMOST), 3);
  assert.equal(await spend('UTC'), 0);
  assert.equal(await spend(EASTMOST), 0);
  assert.equal(await spend('UTC', '2026-05-02T01:00Z'), 0);
});

test('flying from Seoul to Los Angeles locks nobody out past a day', async (t) => {
  const {spend} = await counterFor(t, '2026-05-02T00:30+09:00');
  assert.equal(await spend('Asia/Seoul'), 3);
  assert.equal(await spend('America/Los_Angeles', '2026-05-02T00:30-07:00'), 0);
  assert.equal(await spend('America/Los_Angeles', '2026-05-02T08:30-07:00'), 3);
});

test('no route through the zones outruns the calendar or waits past a day', () => {
  const hop = fc.tuple(fc.nat(30), fc.constantFrom(...ZONES));
  const property = fc.property(fc.nat(9000), fc.array(hop), (start, hops) => {
    let now = new Date(Date.UTC(2026, 0, 1, start));
    let count = {day: localDay(now, 'UTC'), startedAt: now};
    for (const [hours, zone] of hops) {
      now = new Date(now.getTime() + hours * HOUR_MS);
      const day = countedDay(count, now, zone);
      assert.ok(day >= count.day && day <= localDay(now, EASTMOST));
      assert.ok(day > count.day || now - count.startedAt < 25 * HOUR_MS);
      count = day > count.day ? {day, startedAt: now} : count;
    }
  });
  fc.assert(property, {seed: 7, numRuns: 300});
});

test('an absent or unknown zone is UTC', () => {
  const zones = [undefined, '', 'Mars/Olympus', 'asia/seoul'];
  assert.deepEqual(zones.map(knownTimeZone), [
    'UTC',
    'UTC',
    'UTC',
    'asia/seoul',
  ]);
});
