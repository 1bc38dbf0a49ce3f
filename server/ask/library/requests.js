import {fromWire} from '../../../logic/references/wire.js';
import {compileGuides} from './guideTerms.js';

const offerOf = (leadIn, references) => ({
  leadIn,
  ranges: references.map(fromWire),
});

const FAVOURITES = offerOf('chosen', [
  'Isaiah 41:10',
  'Psalm 23:1-3',
  'Proverbs 3:5-6',
  'Romans 8:38-39',
  'Matthew 11:28-30',
]);

const GENERAL_WISDOM = offerOf('general', [
  '1 Corinthians 10:31',
  'Philippians 4:8',
  'James 1:5',
  '1 Corinthians 6:12',
  'Proverbs 3:5-6',
]);

/**
 * Reads folded words that ask for Scripture itself. An offer is `{leadIn,
 * ranges}`. The `offer` takes the place of a search, which would give Herod's
 * feast for a birthday card; the `fallback` is for when a search finds nothing,
 * and `anyVerse` for a request that names no subject.
 */
export function compileRequests(occasions, wording, locales) {
  const finders = locales.map((locale) => compileGuides(occasions, locale));

  function occasionIn(words) {
    const named = finders.flatMap((find) => find(words));
    const first = occasions.find((one) =>
      named.some(({guide}) => guide === one),
    );
    return first && {leadIn: 'chosen', ranges: first.ranges};
  }

  return (words) => {
    if (!wording.asksForVerse(words)) {
      return wording.asksWhatItSays(words) ? {fallback: GENERAL_WISDOM} : {};
    }
    if (!wording.isRequest(words)) {
      return {offer: occasionIn(words)};
    }
    const subject = wording.withoutRequest(words);
    const isBare = wording.countOtherWords(subject, []) === 0;
    return {
      offer: occasionIn(words),
      anyVerse: isBare ? FAVOURITES : null,
      fallback: FAVOURITES,
    };
  };
}
