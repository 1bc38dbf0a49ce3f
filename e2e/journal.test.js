import assert from 'node:assert/strict';
import {test} from 'node:test';

import {PASSWORD} from '../__tests__/support/testServer.js';
import {appUnderTest} from './support/app.js';

const app = appUnderTest();

const openJournal = (t, user) => app.open(t, {path: '/journal', user});
const field = (phone, name) => phone.byRole('textbox', name);
const entries = (phone) => phone.byId('journalPage.entry');

async function save(phone, title, body) {
  await field(phone, 'Title').fill(title);
  await field(phone, 'Your words').fill(body);
  await phone.press('Save');
  await entries(phone).filter({hasText: body}).waitFor();
}

async function write(phone, title, body) {
  await phone.press('New entry');
  await save(phone, title, body);
}

async function sendPassword(phone, {email}) {
  await field(phone, 'E-mail').fill(email);
  await phone.page.getByLabel('Password', {exact: true}).fill(PASSWORD);
  await phone.byId('signInPage').getByRole('button', {name: 'Sign in'}).click();
}

async function signIn(phone, user) {
  await sendPassword(phone, user);
  await phone.byId('signInPage').waitFor({state: 'detached'});
}

const titlesOf = async (user) =>
  (await user.post('/sync', {})).body.journal.map(({title}) => title).sort();

test('check 7: an entry and its deletion reach the other phone', async (t) => {
  const user = await app.server.signUp();
  const a = await openJournal(t, user);
  await write(a, 'For Inês', 'Give her rest tonight.');
  await a.sees('Up to date');

  const b = await openJournal(t);
  await b.press('Sign in');
  await signIn(b, user);
  await b.byRole('searchbox', 'Search the journal').fill('REST  ines');
  await entries(b).click();
  await b.press('Delete entry');
  await b.press('Delete');
  await b.sees('No entry matches');
  await b.sees('Up to date');

  await a.press('Sync now');
  await a.sees('Nothing here yet');
});

test('of two offline edits the later wins, and the other is kept', async (t) => {
  const user = await app.server.signUp();
  const [a, b] = [await openJournal(t, user), await openJournal(t, user)];
  await b.sees('Up to date');
  await write(a, 'Morning', 'First words');
  await a.sees('Up to date');
  await b.press('Sync now');
  await b.sees('First words');

  for (const [phone, body] of [
    [a, 'Earlier words'],
    [b, 'Later words'],
  ]) {
    await phone.goOffline();
    await entries(phone).click();
    await save(phone, 'Morning', body);
    await phone.sees('1 change is saved on this device only');
  }
  await a.page.reload();
  await a.sees('Earlier words');
  await b.context.setOffline(false);
  await b.sees('Up to date');
  await a.context.setOffline(false);
  await a.sees('Later words');

  await a.press('Recovered text');
  await a.press('Keep as a new entry');
  await a.sees('Nothing is waiting');
  await a.press('Back');
  await entries(a).filter({hasText: 'Earlier words'}).waitFor();
  assert.equal(await entries(a).count(), 2);
});

test('typing survives Back and a restart, and is never cut', async (t) => {
  const phone = await openJournal(t, await app.server.signUp());
  const long = 'amen '.repeat(2001);
  await phone.press('New entry');
  await field(phone, 'Your words').fill(long);
  await phone.press('Save');
  await phone.sees(phone.t('errors.text_too_long'));
  await phone.sees('longer than 10,000 characters');
  await phone.press('Back');
  await phone.byId('journalPage.draft').waitFor();
  await phone.page.reload();
  await phone.byId('journalPage.draft').click();
  assert.equal(await field(phone, 'Your words').inputValue(), long);
});

test('edits and drafts outlast a 401, unseen by the next user', async (t) => {
  const [first, second] = [
    await app.server.signUp(),
    await app.server.signUp(),
  ];
  const phone = await openJournal(t, first);
  await phone.goOffline();
  for (const title of ['1', '2', '3']) {
    await write(phone, title, `Private ${title}`);
  }
  await phone.press('New entry');
  await field(phone, 'Your words').fill('Half a thought');
  await first.post('/auth/sign-out');
  await phone.context.setOffline(false);

  await signIn(phone, second);
  assert.equal(await field(phone, 'Your words').inputValue(), '');
  await phone.press('Back');
  await phone.sees('Up to date');
  await phone.sees('Nothing here yet');
  assert.equal(await phone.byText(/Private|Half a/).count(), 0);
  assert.deepEqual(await titlesOf(second), []);

  const token = await phone.page.evaluate(() => localStorage.sessionToken);
  await app.server.withToken(token).post('/auth/sign-out');
  await phone.press('Sync now');
  await signIn(phone, first);
  await phone.sees('Half a thought');
  await phone.sees('Up to date');
  const {body} = await app.server.post('/auth/sign-in', {
    email: first.email,
    password: PASSWORD,
  });
  const firstAgain = app.server.withToken(body.token);
  assert.deepEqual(await titlesOf(firstAgain), ['1', '2', '3']);
});

/** A phone with an entry and a draft, whose account is gone and made again. */
async function signInToRemade(t) {
  const earlier = await app.server.signUp();
  const phone = await openJournal(t, earlier);
  await write(phone, 'Synced', 'Only here now');
  await phone.sees('Up to date');
  await phone.press('New entry');
  await field(phone, 'Your words').fill('Half a thought');
  await phone.press('Back');
  await phone.sees('Half a thought');
  await earlier.delete('/account', {password: PASSWORD});
  const remade = await app.server.signUp({email: earlier.email});
  await phone.page.reload();
  await sendPassword(phone, remade);
  await phone.sees('may be the only copy');
  return {phone, remade};
}

test('an account that is made again can take what the device holds', async (t) => {
  const {phone, remade} = await signInToRemade(t);
  await phone.goOffline();
  await phone.press('Add them to this account');
  await phone.byId('remadeAccount').getByText('Needs connection').waitFor();
  await phone.context.setOffline(false);
  await phone.press('Add them to this account');
  await phone.sees('Up to date');
  await phone.sees('Only here now');
  await phone.sees('Half a thought');
  assert.deepEqual(await titlesOf(remade), ['Synced']);
});

test('an account that is made again can start empty', async (t) => {
  const {phone, remade} = await signInToRemade(t);
  await phone.press('Erase them from this device');
  await phone.press('Delete');
  await phone.sees('Nothing here yet');
  const stored = await phone.page.evaluate(() => JSON.stringify(localStorage));
  assert.doesNotMatch(stored, /Half a thought/);
  assert.deepEqual(await titlesOf(remade), []);
});

test('signing out warns of unsynced edits, then clears the device', async (t) => {
  const user = await app.server.signUp();
  const phone = await openJournal(t, user);
  await phone.goOffline();
  await write(phone, 'Unsent', 'Only here');
  await phone.page.goto('/my-account');
  await phone.byText('Sign out').click();
  await phone.sees('1 change or draft');
  await phone.press('Sign out anyway');
  await phone.byId('signOutPopup').waitFor({state: 'detached'});
  const stored = await phone.page.evaluate(() => JSON.stringify(localStorage));
  assert.doesNotMatch(stored, /Only here/);

  await phone.context.setOffline(false);
  await phone.page.goto('/journal');
  await phone.press('Sign in');
  await signIn(phone, user);
  await phone.sees('Up to date');
  await phone.sees('Nothing here yet');
});

test('a new device does not call the journal empty before its first sync', async (t) => {
  let letThrough;
  const opened = new Promise((resolve) => (letThrough = resolve));
  const phone = await app.open(t, {
    path: '/journal',
    user: await app.server.signUp(),
    prepare: (context) =>
      context.route('**/sync', (route) => opened.then(() => route.continue())),
  });
  await phone.sees('Syncing');
  assert.equal(await phone.byText('Nothing here yet').count(), 0);
  letThrough();
  await phone.sees('Nothing here yet');
});
