import {findTranslation} from '../../logic/bible/translations.js';

export const verseText = (phone, verse) =>
  phone.byId(`readerPage.verse.${verse}`).first();

export const tapVerse = (phone, verse) =>
  verseText(phone, verse).evaluate((text) => text.click());

export const waitForChapter = (phone, title) =>
  phone
    .byId('readerPage.title')
    .filter({hasText: new RegExp(`^${title}$`)})
    .waitFor();

/** Waits until the verse begins inside the visible part of the reader. */
export async function waitForVerseInView(phone, verse) {
  const number = await phone.byId(`readerPage.number.${verse}`).elementHandle();
  await phone.page.waitForFunction((element) => {
    const frame = element
      .closest('[data-testid="readerPage.scroll"]')
      .getBoundingClientRect();
    const {top, bottom} = element.getBoundingClientRect();
    return top >= frame.top && bottom <= frame.bottom;
  }, number);
}

export async function switchTranslation(phone, id) {
  await phone.byId('readerPage.translations').click();
  await phone.page.getByRole('radio', {name: findTranslation(id).name}).click();
  await phone.page.getByRole('dialog').waitFor({state: 'detached'});
}

/** Downloads a Bible in the downloads manager, and waits until it is stored. */
export async function downloadBible(phone, id) {
  const {name} = findTranslation(id);
  await phone.page.goto('/downloads');
  await phone.press(phone.t('downloadsPage.download', {name}));
  await phone
    .byRole('button', phone.t('downloadsPage.remove', {name}))
    .waitFor();
}
