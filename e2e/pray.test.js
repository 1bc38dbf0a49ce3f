import assert from 'node:assert/strict';
import {after, test} from 'node:test';

import {startModelStandIn} from '../__tests__/support/modelStandIn.js';
import {plansIn} from '../content/plans/plans.js';
import {appUnderTest} from './support/app.js';

const model = await startModelStandIn();
after(() => model.close());
const app = appUnderTest({env: model.env});

const PAID_PLAN = plansIn('en').find(({freeTier}) => !freeTier);
const FREE_PLAN = plansIn('en').find(({freeTier}) => freeTier);

const openAs = async (t, account, path) =>
  app.open(t, {path, user: await app.server.signUp(account)});

async function readPrayer(phone, id) {
  await phone.byId(`prayPage.prayer.${id}`).click();
  await phone.byId('prayerPage.text').waitFor();
  await phone.press('Back');
}

test('check 3: with AI switched off, Pray hides Ask and Create a prayer', async (t) => {
  const phone = await app.open(t, {path: '/pray'});
  await phone.sees('Ask the Bible');
  await phone.sees('Create a prayer');
  await phone.press('More', 'tab');
  await phone.press(/AI features/, 'switch');
  await phone.press('Pray', 'tab');
  await phone.byId('prayPage.prayer.worry').waitFor();
  assert.equal(await phone.byText(/Ask the Bible|Create a prayer/).count(), 0);
});

test('check 9: a paid plan shows a free user the paywall, and a subscriber day 1', async (t) => {
  const card = `plansPage.plan.${PAID_PLAN.id}`;
  const free = await openAs(t, {}, '/reading-plans');
  await free.byId(card).click();
  await free.byId('paywallPage').waitFor();
  await free.page.goto(`/plan/${PAID_PLAN.id}`);
  await free.byId('paywallPage').waitFor();

  const subscriber = await openAs(t, {paid: true}, '/reading-plans');
  await subscriber.byId(card).filter({hasNotText: 'Paid'}).click();
  const [day] = PAID_PLAN.days;
  for (const part of ['reading', 'practice', 'prayer']) {
    await subscriber
      .byId(`planPage.${part}`)
      .getByText(day[part].slice(0, 40))
      .waitFor();
  }
});

test("a guest's plan day shows on Today, and the plan goes on offline", async (t) => {
  const phone = await app.open(t, {path: `/plan/${FREE_PLAN.id}`});
  await phone.byId('passageLink').click();
  await phone.page.waitForURL(/\/bible\/bsb\//);
  await phone.press('Back');
  await phone.press('Mark complete');
  await phone.sees('1 of 7 days done');
  await phone.press('Back');
  await phone.byId('activePlan').getByText('Day 2').waitFor();

  await phone.goOffline();
  await phone.page.reload();
  await phone.byId('activePlan').getByText('Day 2').click();
  await phone.sees(FREE_PLAN.days[1].practice);
});

test('a guest opens three prayers a day, and reads them again offline', async (t) => {
  const phone = await app.open(t, {path: '/pray'});
  for (const id of ['worry', 'worry', 'grief', 'morning']) {
    await readPrayer(phone, id);
  }
  await phone.sees('Free prayers left today: 0');
  await phone.byId('prayPage.prayer.evening').click();
  await phone.sees(phone.t('prayerPage.limit'));
  await phone.press('Back');
  await phone.goOffline();
  await phone.page.reload();
  await readPrayer(phone, 'grief');
  await phone.byId('prayPage.prayer.healing').click();
  await phone.byId('paywallPage').waitFor();
});

test('free prayers and plans that were never opened are there offline, uncounted', async (t) => {
  const user = await app.server.signUp();
  const phone = await app.open(t, {user, timezoneId: 'UTC'});
  await phone.page.waitForFunction(() => {
    const {prayer = {}} = JSON.parse(
      localStorage['state.prayLibrary.v1'] ?? '{}',
    );
    return Object.keys(prayer).length === 6;
  });
  assert.deepEqual((await user.get('/prayers/opened')).body.opened, []);

  // A line that hangs, and then one that is cut.
  await phone.context.route('**/prayers/morning?*', () => {});
  await phone.press('Pray', 'tab');
  await phone.byId('prayPage.prayer.morning').click();
  await phone.byId('prayerPage.text').waitFor({timeout: 15_000});
  await phone.goOffline();
  await phone.page.goto(`/plan/${FREE_PLAN.id}`);
  await phone.sees(FREE_PLAN.days[0].practice);
  await phone.page.goto('/pray');
  await readPrayer(phone, 'grief');
  await phone.sees('Free prayers left today: 1');
});

test('prayers opened on another device count on this one', async (t) => {
  const user = await app.server.signUp();
  await user.get('/prayers/worry');
  await user.get('/prayers/grief');
  const phone = await app.open(t, {path: '/pray', user, timezoneId: 'UTC'});
  await phone.sees('Free prayers left today: 1');
});

test('Create a prayer asks consent, keeps the note, regenerates and saves', async (t) => {
  const phone = await openAs(t, {paid: true}, '/create-prayer');
  const note = phone.byRole('textbox', 'A few words, if you like');
  await note.fill('Night shifts all week');
  await phone.press('Write my prayer');
  await phone.sees('Choose a feeling.');
  await phone.press('Tired', 'radio');
  await phone.press('Write my prayer');
  await phone.press('Not now');
  await phone.byId('consent').waitFor({state: 'hidden'});
  assert.equal(model.requests.length, 0);

  model.replyWith(
    429,
    {text: 'Lord, give me rest. Amen.'},
    {text: 'Lord, watch with me. Amen.'},
  );
  await phone.press('Write my prayer');
  await phone.press('Allow');
  await phone.sees(phone.t('errors.model_busy'));
  assert.equal(await note.inputValue(), 'Night shifts all week');
  await phone.press('Write my prayer');
  await phone.sees('give me rest');
  await phone.byId('disclaimer').waitFor();
  await phone.press('Regenerate');
  await phone.sees('watch with me');
  await phone.press('Save to journal');
  await phone.sees('Saved to your journal');
  await phone.page.goto('/journal');
  await phone.sees('Prayer · Tired');
});

test('a set prayer is called one, and a note that shows danger brings help', async (t) => {
  const phone = await openAs(t, {paid: true}, '/create-prayer');
  model.replyWith({text: ''});
  await phone.press('Lonely', 'radio');
  await phone
    .byRole('textbox', 'A few words, if you like')
    .fill('I want to kill myself');
  await phone.byId('care').waitFor();
  await phone.press('Write my prayer');
  await phone.press('Allow');
  await phone.sees(phone.t('createPrayerPage.setPrayer'));
  await phone.sees('Psalm 25:16-18');
});
