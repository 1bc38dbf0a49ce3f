import assert from 'node:assert/strict';
import {test} from 'node:test';

import {appUnderTest} from './support/app.js';
import {
  switchTranslation,
  tapVerse,
  verseText,
  waitForChapter,
  waitForVerseInView,
} from './support/reading.js';

const app = appUnderTest();

for (const textScale of [1, 2]) {
  test(`Psalm 119:176 is in view at text size ${textScale * 100}%`, async (t) => {
    const phone = await app.open(t, {
      path: '/bible/bsb/19/119?verse=176',
      settings: {textScale},
    });
    await waitForVerseInView(phone, 176);
  });
}

test('a chapter that loads late does not replace the one asked for next', async (t) => {
  const phone = await app.open(t, {path: '/bible', serviceWorkers: 'block'});
  const john = new Promise((resolve) =>
    phone.page.route('**/bsb/43/10?*', resolve),
  );
  for (const [book, chapter] of [
    ['John', '10'],
    ['Psalms', '23'],
  ]) {
    await phone.press(/choose a book and chapter/);
    await phone.press(book);
    await phone.press(chapter);
  }
  await waitForChapter(phone, 'Psalm 23');
  const answered = phone.page.waitForResponse('**/bsb/43/10?*');
  await (await john).continue();
  await (await answered).finished();
  await phone.page.evaluate(() => new Promise(requestIdleCallback));
  assert.equal(await phone.byId('readerPage.title').innerText(), 'Psalm 23');
  assert.match(await verseText(phone, 1).innerText(), /my shepherd/);
});

test('turns by button and by swipe, across books', async (t) => {
  const phone = await app.open(t, {path: '/bible/kjv/39/4'});
  await phone.press('Next chapter');
  await waitForChapter(phone, 'Matthew 1');

  const devtools = await phone.context.newCDPSession(phone.page);
  const touch = (type, x) =>
    devtools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: x ? [{x, y: 400}] : [],
    });
  await touch('touchStart', 80);
  for (const x of [110, 160, 220, 300]) {
    await touch('touchMove', x);
  }
  await touch('touchEnd');
  await waitForChapter(phone, 'Malachi 4');
  await phone.page.waitForURL(/\/bible\/kjv\/39\/4$/);
});

test('reopens at the verse where the reader left off', async (t) => {
  const phone = await app.open(t, {path: '/bible/kjv/40/26'});
  await verseText(phone, 75).waitFor();
  await verseText(phone, 40).evaluate((text) => text.scrollIntoView());
  await phone.page.waitForFunction(
    () => JSON.parse(localStorage['state.reading.v1']).lastPlace.verse >= 40,
  );
  await phone.page.reload();
  await waitForVerseInView(phone, 42);
  await phone.page.goto('/bible');
  await waitForChapter(phone, 'Matthew 26');
  await waitForVerseInView(phone, 42);
});

test('the picker leads to the Bible tab when a link opened it', async (t) => {
  const phone = await app.open(t, {path: '/books/tab/unknown/1/1'});
  await phone.press('Ruth');
  await phone.press('2');
  await waitForChapter(phone, 'Ruth 2');
  await phone.page.waitForURL(/\/bible$/);
});

const RENUMBERED = [
  {from: '32/1?verse=17', id: 'rv1909', title: 'Jonás 2', verse: 1},
  {from: '13/22?verse=1', id: 'cuvs', title: '历代志上 21', verse: 31},
  {from: '45/16?verse=25', id: 'web', title: 'Romans 14', verse: 24},
];

test('switching translation keeps the same words in view', async (t) => {
  const phone = await app.open(t);
  for (const {from, id, title, verse} of RENUMBERED) {
    await phone.page.goto(`/bible/kjv/${from}`);
    await phone.byId('readerPage.title').waitFor();
    await switchTranslation(phone, id);
    await waitForChapter(phone, `${title}.?`);
    await waitForVerseInView(phone, verse);
  }
});

test('switching script keeps the verse in view', async (t) => {
  const phone = await app.open(t, {path: '/bible/cuvs/43/3?verse=16'});
  await phone.sees('神爱世人');
  await phone.press('Text and theme');
  await phone.press('Traditional', 'radio');
  await phone.sees('神愛世人');
  await waitForVerseInView(phone, 16);
});

test('a link to an omitted verse lands beside it with a note', async (t) => {
  const phone = await app.open(t, {path: '/bible/web/44/8?verse=37'});
  await phone.sees('leaves out verse 37');
  await waitForVerseInView(phone, 38);
  assert.equal(await phone.byId('readerPage.number.37').count(), 0);
});

test('a link to any verse of a joined passage marks it for a moment', async (t) => {
  const phone = await app.open(t, {path: '/bible/krv/19/92?verse=3'});
  const marked = phone.page.locator('[aria-current=location]');
  assert.equal((await marked.innerText()).trim(), '1-3');
  await marked.waitFor({state: 'detached'});
});

test('a chapter’s last verse rises clear of the verse actions', async (t) => {
  const phone = await app.open(t, {path: '/bible/web/43/3?verse=36'});
  await waitForVerseInView(phone, 36);
  await tapVerse(phone, 36);
  const sheet = await phone.byId('verseActions').elementHandle();
  const verse = await phone.byId('readerPage.number.36').elementHandle();
  await phone.page.waitForFunction(
    ([text, {offsetHeight}]) =>
      text.getBoundingClientRect().bottom + offsetHeight <
      text.closest('[role=main]').getBoundingClientRect().bottom,
    [verse, sheet],
  );
});

test('Escape closes the verse actions', async (t) => {
  const phone = await app.open(t, {path: '/bible/bsb/19/23'});
  await tapVerse(phone, 1);
  await phone.byId('verseActions').waitFor();
  await phone.page.keyboard.press('Escape');
  await phone.byId('verseActions').waitFor({state: 'detached'});
});

test('a chapter that needed the server opens once the connection returns', async (t) => {
  const phone = await app.open(t, {path: '/bible/bsb/19/23'});
  await waitForChapter(phone, 'Psalm 23');
  await phone.goOffline();
  await phone.press(/choose a book and chapter/);
  await phone.press('John');
  await phone.press('10');
  await phone.byRole('button', phone.t('common.retry')).waitFor();
  await phone.context.setOffline(false);
  await waitForChapter(phone, 'John 10');
});

test('a footnote opens on a tap', async (t) => {
  const phone = await app.open(t, {path: '/bible/bsb/19/23'});
  await phone.byRole('link', 'Footnote').first().click();
  await phone.sees('Revelation 7:17');
});

test('a broken link says so and leads back', async (t) => {
  const phone = await app.open(t, {path: '/bible/bsb/43/99'});
  await phone.sees('doesn’t lead to a passage');
  await phone.press('Back');
  await phone.byRole('tab', 'Today').waitFor();
});

test('a result opens in the translation that was searched', async (t) => {
  const phone = await app.open(t, {
    path: '/search',
    settings: {defaultTranslationId: 'kjv'},
  });
  await phone.byId('searchPage.translation').click();
  await phone.press(/World English Bible/, 'radio');
  await phone.byRole('searchbox').fill('"Yahweh is my shepherd"');
  await phone.byId('searchPage.result').click();
  await waitForVerseInView(phone, 1);
  await phone.page.waitForURL(/\/bible\/web\/19\/23\?verse=1$/);
});

test('the search box takes references, book names and too much', async (t) => {
  const phone = await app.open(t, {path: '/search', uiLanguage: 'pt'});
  const box = phone.byRole('searchbox');
  await box.fill('Tobias 4');
  await phone.sees('não o incluem');
  await box.fill('a'.repeat(201));
  await phone.sees('até 200 caracteres');
  await box.fill('João 3:99');
  await phone.sees('Essa passagem não existe');
  await box.fill('marcos');
  await phone.byRole('button', 'Abrir Marcos').waitFor();
  await phone.byId('searchPage.result').first().waitFor();
  await box.fill('Jn 1:1');
  await box.press('Enter');
  await waitForChapter(phone, 'Jonas 1');
});

/** The texts of all that the server finds, best first. */
async function searchOnServer(query, offset = 0) {
  const {body} = await app.server.get(
    `/bibles/bsb/search?q=${query}&offset=${offset}`,
  );
  const texts = body.results.map(({text}) => text);
  const next = offset + texts.length;
  return next < body.total
    ? [...texts, ...(await searchOnServer(query, next))]
    : texts;
}

test('scrolling reaches every result once', {timeout: 90_000}, async (t) => {
  const expected = await searchOnServer('shepherd');
  assert.ok(expected.length > 100);
  const phone = await app.open(t, {path: '/search'});
  await phone.byRole('searchbox').fill('shepherd');
  await phone.sees(`${expected.length} verses`);

  const seen = new Map();
  while (seen.size < expected.length && !t.signal.aborted) {
    // In one step, since the list drops rows between any two.
    const shown = await phone.page.evaluate(() => {
      const rows = [
        ...document.querySelectorAll('[data-testid="searchPage.result"]'),
      ];
      rows.at(-1).scrollIntoView({block: 'end'});
      return rows.map((row) => [...row.children].map((el) => el.textContent));
    });
    assert.equal(new Map(shown).size, shown.length);
    shown.forEach(([reference, text]) => seen.set(reference, text));
  }
  assert.deepEqual([...seen.values()], expected);
});
