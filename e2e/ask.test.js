import assert from 'node:assert/strict';
import {after, test} from 'node:test';

import {startModelStandIn} from '../__tests__/support/modelStandIn.js';
import {appUnderTest} from './support/app.js';
import {waitForChapter, waitForVerseInView} from './support/reading.js';

const QUESTION = 'Who is the good shepherd?';

const model = await startModelStandIn();
const app = appUnderTest({env: model.env});
after(() => model.close());

async function ask(t, user, question = QUESTION) {
  const phone = await app.open(t, {path: '/questions', user});
  const field = phone.byRole('textbox', 'Your question');
  await field.fill(question);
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
