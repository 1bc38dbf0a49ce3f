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

test('a reference in the commentary opens the reader, and Back returns', async (t) => {
  const user = await app.server.signUp({paid: true});
  const phone = await app.open(t, {path: '/study-bible/kjv/43/3', user});
  await phone.press('Nu 21:6–9', 'link');
  await phone.page.waitForURL(/bible\/kjv\/4\/21\?verse=6/);
  await phone.sees('sent fiery serpents among the people');
  await phone.press(phone.t('common.back'));
  await phone.byId('studyPage.section.1').waitFor();
});

const OPENED = '/study-bible/bsb/43/3';
const countShown = (phone) => phone.byText('Nicodemus was afraid').count();

async function subscriberWhoStudied(t) {
  const user = await app.server.signUp({paid: true});
  const phone = await app.open(t, {path: OPENED, user});
  await phone.byId('studyPage.section.1').waitFor();
  return phone;
}

test('a stored chapter stays shut to a guest after sign-out', async (t) => {
  const phone = await subscriberWhoStudied(t);
  await phone.page.goto('/my-account');
  await phone.press(/Sign out/);
  await phone
    .byId('signOutPopup')
    .getByRole('button', {name: phone.t('signOutPopup.confirm')})
    .click();
  await phone.page.waitForFunction(
    () => JSON.parse(localStorage['state.session.v1']).user === null,
  );
  await phone.page.goto(OPENED);
  await phone.sees(phone.t('studyPage.offer'));
  assert.equal(await countShown(phone), 0);
});

test('a stored chapter stays shut once the subscription has ended', async (t) => {
  const phone = await subscriberWhoStudied(t);
  await phone.goOffline();
  await phone.page.clock.setFixedTime('3000-01-01');
  await phone.page.reload();
  await phone.sees('Needs connection');
  assert.equal(await countShown(phone), 0);
});
