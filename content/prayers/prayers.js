import {readFileSync} from 'node:fs';

import {inLocale} from '../writing.js';

const read = (name) =>
  JSON.parse(readFileSync(new URL(name, import.meta.url), 'utf8'));

const WRITTEN = read('./written.json');
const BY_FEELING = read('./feelings.json');

export const writtenPrayersIn = (locale) =>
  WRITTEN.map((prayer) => ({
    ...prayer,
    theme: inLocale(prayer.theme, locale),
    text: inLocale(prayer.text, locale),
  }));

/** `{text, psalm}`: what Create a prayer offers where there is no model. */
export function setPrayerFor(feeling, locale) {
  const {psalm, text} = BY_FEELING[feeling];
  return {psalm, text: inLocale(text, locale)};
}
