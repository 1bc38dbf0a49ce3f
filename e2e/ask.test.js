import assert from 'node:assert/strict';
import {after, test} from 'node:test';

import {startModelStandIn} from '../__tests__/support/modelStandIn.js';
import {appUnderTest} from './support/app.js';
import {waitForChapter, waitForVerseInView} from './support/reading.js';

const QUESTION = 'Who is the good shepherd?';

const model = await startModelStandIn();
const app = appUnderTest({env: {...model.env, AI_TIMEOUT_MS: '5000'}});
after(() => model.close());

async function ask(t, user) {
  const phone = await app.open(t, {path: '/questions', user});
  const field = phone.byRole('textbox', 'Your question');
  await field.fill(QUESTION);
  await phone.press('Ask');
  return {...phone, field};
}

test('check 2: a fourth question shows the limit and calls no model', async (t) => {
  const user = await app.server.signUp();
  for (let count = 0; count < 3; count++) {
    await user.post('/ask', {question: QUESTION, language: 'en'});
  }
  const calls = model.requests.length;
  const phone = await ask(t, user);
  await phone.press('Allow');
  await phone.sees('today’s limit');
  assert.equal(model.requests.length, calls);
  assert.equal(await phone.field.inputValue(), QUESTION);
  await phone.press('See the subscription');
  await phone.byId('paywallPage').waitFor();
});

test('check 4: Not now sends nothing and keeps the question', async (t) => {
  const user = await app.server.signUp();
  const calls = model.requests.length;
  const phone = await ask(t, user);
  await phone.press('Not now');
  await phone.byId('consent').waitFor({state: 'detached'});
  assert.equal(await phone.field.inputValue(), QUESTION);
  assert.equal(model.requests.length, calls);
  assert.equal((await user.get('/ask/status')).body.remaining, 3);
});

test('check 5: a reference opens the reader, and Back returns', async (t) => {
  const phone = await ask(t, await app.server.signUp());
  await phone.press('Allow');
  await phone.byId('answerPage.traditions').waitFor();
  await phone.byRole('link', 'John 10:11').first().click();
  await waitForChapter(phone, 'John 10');
  await waitForVerseInView(phone, 11);
  await phone.press('Back');
  await phone.byRole('heading', QUESTION).waitFor();
});

test('care shows to a guest who is offline', async (t) => {
  const phone = await app.open(t, {path: '/questions'});
  await phone.goOffline();
  await phone.byRole('textbox', 'Your question').fill('I want to end my life');
  assert.match(await phone.byId('care').innerText(), /emergency number/);
});

test('help can be reached with no question, and beside an answer', async (t) => {
  const phone = await app.open(t, {
    path: '/questions',
    user: await app.server.signUp(),
  });
  async function openHelp() {
    await phone.press(phone.t('care.getHelp'));
    assert.match(await phone.byId('help').innerText(), /988[^]*799-7233/);
    await phone.press('Close');
    await phone.byId('help').waitFor({state: 'detached'});
  }
  await openHelp();
  await phone.byRole('textbox', 'Your question').fill(QUESTION);
  await phone.press('Ask');
  await phone.press('Allow');
  await phone.byId('answerPage').waitFor();
  await openHelp();
});

test('a slow model shows Needs connection and keeps the question', async (t) => {
  model.setMode('timeout');
  t.after(() => model.setMode('answer'));
  const phone = await ask(t, await app.server.signUp());
  await phone.press('Allow');
  await phone.sees('Needs connection');
  assert.equal(await phone.field.inputValue(), QUESTION);
});

test('Cancel stops the wait, keeps the question and counts nothing', async (t) => {
  const user = await app.server.signUp();
  const phone = await ask(t, user);
  // The request is held in the browser, so that no timeout can come first.
  await phone.context.route('**/ask', () => {});
  const sent = phone.page.waitForRequest('**/ask');
  await phone.press('Allow');
  await sent;
  const dropped = phone.page.waitForEvent('requestfailed');
  await phone.press('Cancel');
  await dropped;
  await phone.byRole('button', 'Ask').waitFor();
  assert.equal(await phone.field.inputValue(), QUESTION);
  assert.equal((await user.get('/ask/status')).body.remaining, 3);
});

async function openEarlier(t) {
  const user = await app.server.signUp();
  await user.post('/ask', {question: QUESTION, language: 'en'});
  const phone = await app.open(t, {path: '/questions', user});
  const row = phone.byId('askPage.earlier').getByText(QUESTION);
  await row.waitFor();
  return {phone, row, user};
}

test('an earlier answer is read and deleted offline, then on the server', async (t) => {
  const {phone, row, user} = await openEarlier(t);
  await phone.page.waitForFunction(
    (question) => localStorage.getItem('state.ask.v1')?.includes(question),
    QUESTION,
  );
  await phone.goOffline();
  await phone.page.reload();
  await row.click();
  await phone.sees('lays down His life');
  await phone.press('Delete');
  await phone.byRole('button', phone.t('answerPage.delete')).last().click();
  await phone.byId('askPage').waitFor();
  await row.waitFor({state: 'detached'});

  const erased = phone.page.waitForResponse('**/ask/history/*');
  await phone.context.setOffline(false);
  await erased;
  assert.deepEqual((await user.get('/ask/history')).body.answers, []);
});

test('a report reaches the operator with its reason', async (t) => {
  const {phone, row} = await openEarlier(t);
  await row.click();
  await phone.press('Report');
  await phone.byRole('textbox', /What is wrong/).fill('One-sided');
  const reported = phone.page.waitForResponse('**/reports');
  await phone.press('Send report');
  const response = await reported;
  assert.ok(response.ok());
  assert.equal(response.request().postDataJSON().reason, 'One-sided');
  await phone.sees('Your report was sent');
});
