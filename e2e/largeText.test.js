import assert from 'node:assert/strict';
import {test} from 'node:test';

import {LOCALES} from '../logic/localization/locales.js';
import {appUnderTest} from './support/app.js';
import {WALKS, walk} from './support/tour.js';

const WIDTH = 320;

const app = appUnderTest({env: {BILLING: 'local', NARRATION: 'off'}});

const NARROW = {viewport: {width: WIDTH, height: 568}};

async function doubleText({context, page}) {
  const devtools = await context.newCDPSession(page);
  await devtools.send('Page.setFontSizes', {fontSizes: {standard: 32}});
}

/** The shown texts that reach past either side of the screen. */
const clippedTexts = ({page}) =>
  page.evaluate((width) => {
    const walker = document.createTreeWalker(
      document.body,
      NodeFilter.SHOW_TEXT,
    );
    const clipped = [];
    while (walker.nextNode()) {
      const {parentElement, textContent} = walker.currentNode;
      const {left, right} = parentElement.getBoundingClientRect();
      if (left < -1 || right > width + 1) {
        clipped.push(textContent);
      }
    }
    return clipped;
  }, WIDTH);

for (const uiLanguage of LOCALES) {
  test(`200% text on a narrow screen in ${uiLanguage}`, async (t) => {
    const phone = await app.open(t, {
      uiLanguage,
      path: '/more',
      user: await app.server.signUp(),
      ...NARROW,
    });
    await doubleText(phone);

    await phone.page.goto('/bible');
    const title = phone.byId('readerPage.title');
    assert.equal(
      await title.evaluate((text) => getComputedStyle(text).fontSize),
      '52px',
    );
    assert.deepEqual(await clippedTexts(phone), []);

    await phone.page.goto('/questions');
    await phone.byRole('textbox').fill(phone.t('askPage.examples.worry'));
    for (const choice of ['notNow', 'allow']) {
      await phone.press(phone.t('askPage.ask'));
      await phone.byId('consent').waitFor();
      assert.deepEqual(await clippedTexts(phone), []);
      await phone.press(phone.t(`consent.${choice}`));
      await phone.byId('consent').waitFor({state: 'detached'});
    }
    await phone.byId('answerPage').waitFor();
  });
}

// Filipino has the longest words.
for (const [person, {options, stops}] of Object.entries(WALKS)) {
  test(`200% text on every screen of a ${person}'s walk, in tl`, async (t) => {
    const phone = await app.open(t, {
      ...(await options(app.server)),
      ...NARROW,
      locale: 'fil-PH',
      uiLanguage: 'tl',
    });
    await doubleText(phone);
    await phone.page.reload();
    const clipped = [];
    await walk(phone, stops, async (stop) => {
      const texts = await clippedTexts(phone);
      clipped.push(...texts.map((text) => `${stop}: ${text}`));
    });
    assert.deepEqual(clipped, []);
  });
}
