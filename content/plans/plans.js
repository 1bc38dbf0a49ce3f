import {readdirSync, readFileSync} from 'node:fs';
import {basename} from 'node:path';

import {inLocale} from '../writing.js';

const FOLDER = new URL('./texts/', import.meta.url);

const PLANS = readdirSync(FOLDER)
  .map((file) => ({
    id: basename(file, '.json'),
    ...JSON.parse(readFileSync(new URL(file, FOLDER), 'utf8')),
  }))
  .sort((a, b) => a.order - b.order);

function planIn(locale, {id, freeTier, title, topic, adaptedFrom, days}) {
  const worded = (fields) =>
    Object.fromEntries(
      Object.entries(fields).map(([name, text]) => [
        name,
        inLocale(text, locale),
      ]),
    );
  return {
    id,
    freeTier,
    ...worded({title, topic, adaptedFrom}),
    days: days.map(({passage, source, ...texts}) => ({
      passage,
      source,
      ...worded(texts),
    })),
  };
}

const byLocale = new Map();

/** Every plan in a locale, in the order that they are listed. */
export function plansIn(locale) {
  if (!byLocale.has(locale)) {
    byLocale.set(
      locale,
      PLANS.map((plan) => planIn(locale, plan)),
    );
  }
  return byLocale.get(locale);
}
