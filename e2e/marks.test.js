import assert from 'node:assert/strict';
import {test} from 'node:test';

import {appUnderTest} from './support/app.js';
import {tapVerse, verseText} from './support/reading.js';

const app = appUnderTest();

const YELLOW = 'rgb(247, 232, 160)';

const yellowVerses = (phone) =>
  phone.page
    .waitForFunction((color) => {
      const ids = [
        ...document.querySelectorAll('[data-testid^="readerPage.verse."]'),
      ]
        .filter((text) => getComputedStyle(text).backgroundColor === color)
        .map((text) => Number(text.dataset.testid.split('.').at(-1)));
      return ids.length > 0 && [...new Set(ids)];
    }, YELLOW)
    .then((found) => found.jsonValue());

async function act(phone, verses, action) {
  for (const verse of verses) {
    await tapVerse(phone, verse);
  }
  await phone.press(action);
  await phone.byId('verseActions').waitFor({state: 'detached'});
}

test('copies a broken selection with a visible break, and a last verse', async (t) => {
  const phone = await app.open(t, {path: '/bible/kjv/43/3'});
  const clipboard = () =>
    phone.page.evaluate(() => navigator.clipboard.readText());
  await act(phone, [18, 16], 'Copy');
  assert.match(
    await clipboard(),
    /life\.\n…\nHe that believeth.*\nJohn 3:16, 18 \(KJV\)$/,
  );
  await act(phone, [36], 'Copy');
  assert.match(
    await clipboard(),
    /^He that believeth on the Son.*\nJohn 3:36 \(KJV\)$/,
  );
});

test('a highlight survives a restart, on that verse alone', async (t) => {
  const phone = await app.open(t, {path: '/bible/web/44/8'});
  await act(phone, [38], 'Highlight in yellow');
  await phone.page.reload();
  await verseText(phone, 40).waitFor();
  assert.deepEqual(await yellowVerses(phone), [38]);
});

test('a highlight shows on the same words where the numbers differ', async (t) => {
  const phone = await app.open(t, {path: '/bible/kjv/32/1'});
  await act(phone, [17], 'Highlight in yellow');
  await phone.page.goto('/bible/rv1909/32/2');
  assert.deepEqual(await yellowVerses(phone), [1]);
});

test('bookmarks and notes are listed, edited and deleted', async (t) => {
  const phone = await app.open(t, {path: '/bible/bsb/19/23'});
  await act(phone, [1, 2], 'Bookmark');
  await act(phone, [4], 'Note');
  await phone.byRole('textbox', 'Your note').fill('<b>For</b> the hospital');
  await phone.press('Back');
  await phone.byId('notePage').waitFor({state: 'detached'});

  await phone.page.goto('/marks');
  await phone.sees('Psalm 23:1-2');
  await phone.sees('<b>For</b> the hospital');
  await phone.press('Edit the note on Psalm 23:4');
  await phone.byRole('textbox', 'Your note').fill('Answered');
  await phone.press('Done');
  await phone.byId('marksPage.mark').filter({hasText: 'Answered'}).waitFor();

  await phone.press('Notes', 'radio');
  await phone.press('Remove the mark on Psalm 23:4');
  await phone.press('Delete');
  await phone.sees('Nothing here yet');
});
