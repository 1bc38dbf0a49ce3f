import assert from 'node:assert/strict';
import {test} from 'node:test';

import {appUnderTest} from './support/app.js';

const app = appUnderTest();

test('a guest is led to sign-in, and a free reader to the paywall', async (t) => {
  const path = '/study-bible/bsb/43/3';
  const guest = await app.open(t, {path});
  await guest.press(guest.t('signInPage.signIn'));
  await guest.page.waitForURL(/sign-in/);
  const free = await app.open(t, {path, user: await app.server.signUp()});
  await free.press(free.t('paywallPage.see'));
  await free.page.waitForURL(/subscription/);
});

test('a verse opens at its section and its words, offline too', async (t) => {
  const user = await app.server.signUp({paid: true});
  const phone = await app.open(t, {path: '/bible/bsb/43/3', user});
  await phone.byId('readerPage.verse.30').first().click();
  await phone.press('Study');
  await phone.byId('studyPage.section.22').waitFor();
  await phone.page.waitForFunction(() => {
    const section = document.querySelector(
      '[data-testid="studyPage.section.22"]',
    );
    return section.getBoundingClientRect().top < window.innerHeight / 2;
  });

  await phone.goOffline();
  await phone.page.reload();
  await phone.press('Greek', 'radio');
  assert.match(
    await phone.byId('studyPage.word').first().innerText(),
    /ekeinon/,
  );
});

test('the quiz gives a score and opens the verse behind an answer', async (t) => {
  const user = await app.server.signUp({paid: true});
  const {quiz} = (await user.get('/study/1/22')).body;
  const phone = await app.open(t, {path: '/study-bible/bsb/1/22', user});
  await phone.press('Quiz', 'radio');
  for (const [index, {answerIndex}] of quiz.entries()) {
    const pick = index === 0 ? (answerIndex + 1) % 4 : answerIndex;
    await phone.byId('studyPage.option').nth(pick).click();
    await phone.press(/Next question|See your score/);
  }
  await phone.sees(`${quiz.length - 1} of ${quiz.length} correct`);
  await phone.press(/Missed/);
  await phone.page.waitForURL(
    new RegExp(`bible/bsb/1/22\\?verse=${quiz[0].reference.split(':')[1]}`),
  );
});
