/** Our own guides and notes, whose words are those of today. */
import {fromWire} from '../../../../logic/references/wire.js';
import {loadLibrary} from '../../library.js';
import {languageOf} from '../text/terms.js';
import {linkTo} from '../verseOrder.js';

const CLAIM = /([^[\]]*)\[\[(.*?)\]\]/g;

const byLanguage = (byLocale, textOf) =>
  Object.fromEntries(
    Object.keys(byLocale).map((locale) => [languageOf(locale), textOf(locale)]),
  );

const linksTo = (ranges) =>
  ranges.map((range) => linkTo(range)).filter(Boolean);

/** `[[reference, the words that lead up to it]]`, through a list of citations. */
function claimsIn(prose) {
  let claim = '';
  return [...[prose].flat().join(' ').matchAll(CLAIM)].map(
    ([, words, reference]) => {
      claim = /\p{L}/u.test(words) ? words : claim;
      return [reference, claim];
    },
  );
}

/** Each statement of some prose, in every language, linked to what it cites. */
function claimDocuments(title, prose) {
  const claims = byLanguage(
    prose,
    (locale) => new Map(claimsIn(prose[locale])),
  );
  return [...claims.en.keys()].map((reference) => ({
    text: byLanguage(
      claims,
      (language) => claims[language].get(reference) ?? '',
    ),
    context: byLanguage(title, (locale) => title[locale]),
    links: linksTo([fromWire(reference)]),
  }));
}

const subjectDocument = ({title, terms, ranges}) => ({
  text: byLanguage(title, (locale) =>
    [title[locale], ...(terms?.[locale] ?? [])].join(', '),
  ),
  links: linksTo(ranges),
});

export function readLibrary() {
  const {guides, traditions} = loadLibrary();
  return [...guides, ...traditions].flatMap((entry) => [
    subjectDocument(entry),
    ...[entry.text, entry.common, entry.note]
      .filter(Boolean)
      .flatMap((prose) => claimDocuments(entry.title, prose)),
  ]);
}
