import assert from 'node:assert/strict';
import {test} from 'node:test';

import {appUnderTest} from './support/app.js';

const app = appUnderTest();

const noonOn = (date) => new Date(`${date}T12:00+09:00`);

const openOn = (t, date, options) =>
  app.open(t, {
    timezoneId: 'Asia/Seoul',
    prepare: (context) => context.clock.setSystemTime(noonOn(date)),
    ...options,
  });

async function reopenOn(phone, date) {
  await phone.context.clock.setSystemTime(noonOn(date));
  await phone.page.goto('/');
}

const seesPainting = ({page}, title) =>
  page.waitForFunction(
    (alt) => document.querySelector(`img[alt="${alt}"]`)?.naturalWidth > 0,
    title,
  );

const keepsPictures = ({page}, count) =>
  page.evaluate(async (wanted) => {
    const cache = await caches.open('pictures');
    while ((await cache.keys()).length < wanted) {
      await new Promise((resolve) => setTimeout(resolve, 50));
    }
  }, count);

async function markDone(phone) {
  await phone.byId('todayPage.devotional').click();
  await phone.byId('devotionalPage.markDone').click();
  await phone.byRole('button', 'Done for today').waitFor();
  await phone.press('Back');
}

test("check 1: a new guest sees today's painting, verse and prayer", async (t) => {
  const phone = await openOn(t, '2026-12-25', {fresh: true});
  await phone.press('Continue');
  await phone.press('Continue');
  await phone.press('Continue as guest');
  await phone.sees('Friday, December 25');
  await seesPainting(phone, 'The Nativity');
  await phone.sees('The Art Institute of Chicago');
  await phone.sees((await app.server.get('/daily/12-25')).body.shortPrayer);
  await phone.sees('Begin a streak');

  await phone.byId('todayPage.verseCard').click();
  await phone.page.waitForURL(/bible\/bsb\/23\/7\?verse=14/);
  await phone.press('Back');
  await phone.sees('1-day streak');
});

test('check 8: the devotional makes a streak of 4 into 5, once', async (t) => {
  const phone = await openOn(t, '2026-03-01');
  for (const day of [1, 2, 3, 4]) {
    await markDone(phone);
    await phone.sees(`${day}-day streak`);
    await reopenOn(phone, `2026-03-0${day + 1}`);
  }
  await phone.sees('4-day streak');
  for (let times = 0; times < 2; times += 1) {
    await markDone(phone);
    await phone.sees('5-day streak');
  }

  await reopenOn(phone, '2026-03-07');
  await phone.sees('Begin a streak');
  await phone.press('More', 'tab');
  await phone.press('Hide streak', 'switch');
  await phone.press('Today', 'tab');
  await phone.byId('todayPage.streak').waitFor({state: 'hidden'});
});

test('check 11: with notifications denied, 07:30 is saved under the banner', async (t) => {
  // The browser denies each permission that the test doesn't grant.
  const phone = await app.open(t, {path: '/reminders'});
  await phone.press('Add a reminder');
  await phone.page.getByLabel('Time').fill('');
  await phone.press('Save');
  await phone.sees('Enter the hour and the minutes.');
  await phone.page.getByLabel('Time').fill('07:30');
  await phone.press('Save');
  await phone.byId('remindersPage.reminder').waitFor();
  await phone.page.reload();
  await phone.sees('7:30 AM');
  await phone.sees('Every day · Inactive');
  await phone.byId('remindersPage.permissionBanner').waitFor();
  await phone.sees('A browser can’t send reminders');
});

test('Today turns at midnight, and lasts a week offline with its pictures', async (t) => {
  const phone = await openOn(t, '2026-12-24');
  await seesPainting(phone, 'Adoration of the Shepherds');
  await keepsPictures(phone, 8);
  await phone.goOffline();

  await phone.context.clock.fastForward('12:00:30');
  await phone.sees('Isaiah 7:14');
  await reopenOn(phone, '2026-12-31');
  await phone.sees('John 7:37');
  await seesPainting(phone, 'The Marriage Feast at Cana');

  await reopenOn(phone, '2027-02-01');
  await phone.sees('Needs connection');
  await phone.context.setOffline(false);
  await phone.sees('Psalm 138:5');
});

test('a Korean reader gets the passage first, and Spurgeon on request', async (t) => {
  const phone = await openOn(t, '2027-01-06', {uiLanguage: 'ko'});
  await phone.byId('todayPage.devotional').click();
  await phone.sees('베드로전서 5:5-14');
  assert.match(await phone.byId('devotionalPage.prayer').innerText(), /아멘/);
  assert.equal(await phone.byId('devotionalPage.reading').count(), 0);
  await phone.press(/영어 원문/);
  await phone.sees('C. H. Spurgeon, Morning and Evening');
});

test('a picture that fails leaves the verse on a card of its own', async (t) => {
  const phone = await app.open(t, {
    prepare: (context) =>
      context.route('**/media/paintings/*', (route) => route.abort()),
  });
  await phone.byId('todayPage.ornament').waitFor();
  assert.ok(await phone.byId('todayPage.verse').innerText());
});

test("a day on each of two devices makes one account's streak of 2", async (t) => {
  const user = await app.server.signUp();
  const first = await openOn(t, '2026-03-01', {user});
  await markDone(first);
  const second = await openOn(t, '2026-03-02', {user});
  await markDone(second);
  // Neither device is told when the other has synced.
  const streak = second.byText('2-day streak');
  for (let tries = 0; tries < 20 && !(await streak.isVisible()); tries += 1) {
    await second.page.reload();
    await streak.waitFor({timeout: 2000}).catch(() => {});
  }
  assert.ok(await streak.isVisible());
});

test("hiding the streak reaches the account's other device", async (t) => {
  const user = await app.server.signUp();
  const open = () => app.open(t, {user, path: '/more'});
  const sync = async (phone) => {
    await phone.press('Journal', 'tab');
    await phone.press('Sync now');
    await phone.sees('Up to date');
    await phone.press('More', 'tab');
  };
  const showsSwitch = ({page}, checked) =>
    page.getByRole('switch', {name: 'Hide streak', checked}).waitFor();

  const [first, second] = [await open(), await open()];
  for (const [from, to, hidden] of [
    [first, second, true],
    [second, first, false],
  ]) {
    await from.press('Hide streak', 'switch');
    await showsSwitch(from, hidden);
    await sync(from);
    await sync(to);
    await showsSwitch(to, hidden);
  }
});
