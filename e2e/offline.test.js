import assert from 'node:assert/strict';
import {test} from 'node:test';

import {stringsFor} from '../logic/localization/strings.js';
import {appUnderTest} from './support/app.js';
import {
  downloadBible,
  waitForChapter,
  waitForVerseInView,
} from './support/reading.js';

const app = appUnderTest();

const NEWCOMERS = [
  {locale: 'en-GB', language: 'en', word: 'shepherd', psalm: 'Psalm 23'},
  {locale: 'ko-KR', language: 'ko', word: '목자', psalm: '시편 23'},
  {locale: 'zh-TW', language: 'zh-Hant', word: '牧者', psalm: '詩篇 23'},
];

for (const {locale, language, word, psalm} of NEWCOMERS) {
  test(`check 6: a newcomer in ${locale} searches with the network off`, async (t) => {
    const phone = await app.open(t, {fresh: true, locale});
    const say = stringsFor(language);
    await phone.press(say('common.continue'));
    await phone.sees(say('onboardingPage.translation'));
    await phone.press(say('common.continue'));
    await phone.sees(new RegExp(`· ${say('downloadsPage.installed')}$`));
    await phone.press(say('onboardingPage.guest'));
    await phone.byRole('tab', say('tabs.bible')).waitFor();

    await phone.goOffline();
    await phone.page.reload();
    await phone.press(say('tabs.bible'), 'tab');
    await phone.press(say('searchPage.title'));
    await phone.byRole('searchbox').fill(word);
    assert.match(
      await phone.byId('searchPage.match').first().innerText(),
      new RegExp(word),
    );

    await phone.byId('searchPage.scope').click();
    await phone.press(new RegExp(`^${psalm.split(' ')[0]}s?$`));
    await phone.byId('searchPage.result').filter({hasText: /23:1/}).click();
    await waitForChapter(phone, `${psalm}.?`);
    await waitForVerseInView(phone, 1);

    await phone.press(say('common.back'));
    assert.equal(await phone.byRole('searchbox').inputValue(), word);
  });
}

test('offline, a Bible that is not downloaded gives way to one that is', async (t) => {
  const phone = await app.open(t);
  await downloadBible(phone, 'web');
  await phone.goOffline();
  await phone.page.goto('/bible/kjv/19/23');
  await phone.sees('King James Version isn’t downloaded');
  await phone.press('Use World English Bible');
  await phone.sees('Yahweh is my shepherd');
});

test('a failed update leaves the old Bible, and cancelling spares another download', async (t) => {
  const phone = await app.open(t, {serviceWorkers: 'block'});
  const {page} = phone;
  await downloadBible(phone, 'asv');
  await page.route('**/translations', async (route) => {
    const offers = await (await route.fetch()).json();
    const newer = (offer) => ({...offer, sha256: 'f'.repeat(64)});
    await route.fulfill({
      json: offers.map((offer) => (offer.id === 'asv' ? newer(offer) : offer)),
    });
  });
  await page.reload();
  await phone.press('Update American Standard Version');
  await phone.sees('arrived damaged');

  await page.route('**/bibles/ylt', () => {});
  await phone.press("Download Young's Literal Translation");
  await phone.press('Download Darby Translation');
  await phone.press("Cancel the download of Young's Literal Translation");
  await phone.byRole('button', 'Remove Darby Translation').waitFor();
  await phone
    .byRole('button', "Download Young's Literal Translation")
    .waitFor();

  await page.route('**/bibles/**', (route) => route.abort());
  await page.goto('/bible/asv/19/23');
  await phone.sees('Jehovah is my shepherd');
});

test('a full disk gives an error and keeps nothing of the Bible', async (t) => {
  const phone = await app.open(t, {
    path: '/downloads',
    serviceWorkers: 'block',
  });
  const devtools = await phone.context.newCDPSession(phone.page);
  await devtools.send('Storage.overrideQuotaForOrigin', {
    origin: app.address,
    quotaSize: 5_000_000,
  });
  await phone.press('Download King James Version');
  await phone.sees('Not enough storage');
  // The total also counts the week's paintings.
  const usage = await phone.page.evaluate(
    async () => (await navigator.storage.estimate()).usageDetails.fileSystem,
  );
  assert.ok(usage < 200_000, `${usage} bytes are still in use`);
});

test('a second tab says why it waits, and can take over', async (t) => {
  const phone = await app.open(t);
  await downloadBible(phone, 'bsb');
  const second = await phone.context.newPage();
  await second.goto('/downloads');
  await second.getByRole('button', {name: 'Use it here'}).click();
  await phone.sees('open in another tab');
  await second.getByRole('button', {name: 'Remove Berean'}).waitFor();
  await second.route('**/bibles/**', (route) => route.abort());
  await second.goto('/bible');
  await second.getByText('In the beginning God created').waitFor();
});

test('a browser that can store nothing says so, and reads online', async (t) => {
  const phone = await app.open(t, {
    path: '/bible',
    prepare: (context) =>
      context.addInitScript(() => delete Navigator.prototype.locks),
  });
  await phone.sees('This browser won’t store Bibles');
  await phone.sees('In the beginning God created');
});
