import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';

import fc from 'fast-check';

import {progressByPlan} from '../../logic/sync/sets.js';
import {entryOf, markOf, startDevice} from '../support/syncDevice.js';
import {startTestServer} from '../support/testServer.js';

const RUNS = Number(process.env.SYNC_RUNS ?? 40);
const HOUR = 3_600_000;
const YEAR = 365 * 24 * HOUR;

let server;
let time = Date.parse('2026-03-28T10:00:00Z');
before(async () => {
  server = await startTestServer({now: time});
});
after(() => server.close());

const pass = (ms) => server.setTime((time += ms));
const clock = (skew) => () => new Date(time + skew);
const loseReply = () => Promise.reject(new Error('lost'));

async function syncAll(...devices) {
  for (const device of [...devices, ...devices]) {
    await device.sync();
  }
}

/** Two devices that hold one synced entry. */
async function twoDevices(skewOfA = 0) {
  const user = await server.signUp();
  const a = await startDevice(user, clock(skewOfA));
  const b = await startDevice(user, clock(0));
  await a.save(entryOf({body: 'first'}));
  await syncAll(a, b);
  pass(HOUR);
  return [a, b];
}

test('a save outlasts a killed app and a lost reply, and syncs once', async () => {
  const [a, b] = await twoDevices();
  await a.edit({body: 'second'});
  await a.restart();
  a.inFlight = loseReply;
  await assert.rejects(a.sync());
  await a.restart();
  assert.equal(a.unsyncedCount, 1);
  await syncAll(a, b);
  assert.deepEqual([b.bodies(), b.bodies('recovered')], [['second'], []]);
  assert.equal(a.unsyncedCount, 0);
});

test('an edit during a push stays queued and in view', async () => {
  const [a, b] = await twoDevices();
  await a.edit({body: 'second'});
  a.inFlight = async () => {
    a.inFlight = loseReply;
    await a.edit({body: 'third'});
  };
  await assert.rejects(a.sync());
  assert.deepEqual([a.bodies(), a.unsyncedCount], [['third'], 1]);
  await a.restart();
  await syncAll(a, b);
  assert.deepEqual([b.bodies(), b.bodies('recovered')], [['third'], []]);
});

test('an offline edit survives an earlier delete', async () => {
  const [a, b] = await twoDevices();
  await a.edit({deleted: true});
  await a.sync();
  pass(HOUR);
  await b.edit({body: 'kept'});
  await syncAll(b, a);
  assert.deepEqual([a.bodies(), b.bodies()], [['kept'], ['kept']]);
});

test('a clock that is a year fast wins nothing', async () => {
  const [a, b] = await twoDevices(YEAR);
  await a.edit({body: 'from the future'});
  await a.sync();
  pass(HOUR);
  await b.edit({body: 'later'});
  await syncAll(b, a);
  assert.deepEqual(a.bodies(), ['later']);
});

test('the losing text is kept until the entry is deleted', async () => {
  const [a, b] = await twoDevices();
  await a.edit({body: 'earlier'});
  pass(HOUR);
  await b.edit({body: 'later'});
  await syncAll(b, a);
  assert.deepEqual(
    [a.bodies(), b.bodies('recovered')],
    [['later'], ['earlier']],
  );
  await a.edit({deleted: true});
  await syncAll(a, b);
  const {body} = await a.user.post('/sync', {});
  assert.doesNotMatch(JSON.stringify(body), /earlier|later/);
  assert.deepEqual(b.list('recovered'), []);
});

test('a refused record stays on the device and holds up no other', async () => {
  const [a, b] = await twoDevices();
  await a.save(markOf({verseRef: 'Nowhere 1:1'}), 'marks');
  await a.edit({body: 'second'});
  assert.deepEqual(await a.sync(), ['invalid_record']);
  await b.sync();
  assert.deepEqual([a.unsyncedCount, b.bodies()], [1, ['second']]);
});

test("a guest's marks and days join the account as a union", async () => {
  const [a] = await twoDevices();
  await a.replica.addToSet('planDays', 'worry/2');
  const guest = await startDevice(null, clock(0));
  await guest.save(markOf(), 'marks');
  await guest.replica.addToSet('planDays', 'worry/1');
  await guest.signIn(a.user);
  await syncAll(guest, a);
  assert.equal(a.list('marks').length, 1);
  assert.deepEqual(guest.sets, a.sets);
  assert.deepEqual(progressByPlan(a.sets.planDays).worry.completedDays, [1, 2]);
});

test('a reply that arrives after sign-out is not stored', async () => {
  const [a, b] = await twoDevices();
  await a.edit({body: 'second'});
  await a.sync();
  b.inFlight = () => b.replica.forget();
  await assert.rejects(b.sync(), {code: 'cancelled'});
  assert.deepEqual(
    [b.list(), [...b.values.keys()]],
    [[], ['sync.guest.device']],
  );
});

test('a new device gets every page, through a lost reply and a delete', async () => {
  const user = await server.signUp();
  const journal = Array.from({length: 300}, () =>
    entryOf({body: 'a'.repeat(10_000)}),
  );
  await user.post('/sync', {journal});
  const device = await startDevice(user);
  const events = [
    () => user.post('/sync', {journal: [{...journal[0], deleted: true}]}),
    null,
    loseReply,
  ];
  device.inFlight = () => events.shift()?.();
  await device.sync();
  assert.equal(device.list().length, journal.length - 1);
});

const stepSchema = fc.record({
  device: fc.nat(2),
  entry: fc.nat(2),
  writesLeft: fc.nat(3),
  action: fc.constantFrom(
    ...['edit', 'edit', 'edit', 'delete', 'sync', 'sync'],
    ...['lostReply', 'editInFlight', 'killedSaving', 'killedSyncing', 'day'],
  ),
});

/** `unseen` holds each text that nobody replaced or deleted while seeing it. */
async function takeStep(device, {action, entry, writesLeft}, unseen) {
  const id = `entry-${entry}`;
  async function write(deleted) {
    const old = device.list().find((each) => each.id === id);
    const body = `text ${time}`;
    unseen.delete(old?.body);
    // A delete takes with it the entry's recovered texts that were in view.
    if (deleted) {
      device
        .list('recovered')
        .filter(({title}) => title === id)
        .forEach((text) => unseen.delete(text.body));
    }
    await device.save({...(old ?? entryOf({id})), title: id, body, deleted});
    if (!deleted) {
      unseen.add(body);
    }
  }
  const syncWith = (fault) => Object.assign(device, fault).sync();
  const actions = {
    edit: () => write(false),
    delete: () => write(true),
    sync: () => device.sync(),
    day: () => device.replica.addToSet('activeDays', `2026-01-0${entry + 1}`),
    editInFlight: () =>
      syncWith({
        inFlight() {
          device.inFlight = null;
          return write(false);
        },
      }),
    lostReply: () => syncWith({inFlight: loseReply}),
    killedSyncing: () => syncWith({writesLeft}),
    killedSaving() {
      device.writesLeft = writesLeft;
      return write(false);
    },
  };
  if (/^(lost|killed)/.test(action)) {
    await actions[action]().catch(() => {});
    await device.restart();
  } else {
    await actions[action]();
  }
}

test('three devices converge and lose no text, whatever happens', async () => {
  const skew = fc.constantFrom(0, -HOUR, HOUR, -YEAR, YEAR);
  const steps = fc.array(stepSchema, {maxLength: 40, size: 'max'});
  const property = fc.asyncProperty(
    fc.tuple(skew, skew, skew),
    steps,
    async (skews, script) => {
      const user = await server.signUp();
      const devices = await Promise.all(
        skews.map((each) => startDevice(user, clock(each))),
      );
      const unseen = new Set();
      for (const step of script) {
        pass(1000);
        await takeStep(devices[step.device], step, unseen);
      }
      await syncAll(...devices);

      const [first, ...others] = devices.map((device) => ({
        journal: device.list(),
        recovered: device.list('recovered'),
        sets: device.sets,
        unsyncedCount: device.unsyncedCount,
      }));
      assert.deepEqual(others, [first, first]);
      assert.equal(first.unsyncedCount, 0);
      const kept = [...first.journal, ...first.recovered].map(({body}) => body);
      assert.deepEqual(
        [...unseen].filter((text) => !kept.includes(text)),
        [],
      );
    },
  );
  await fc.assert(property, {numRuns: RUNS, seed: 7});
});
