import {namesIn} from '../../../logic/bible/bookNames.js';
import {splitVerseId} from '../../../logic/bible/verseIds.js';
import {isSpaced} from '../../../logic/localization/locales.js';
import {compileGuides} from './guideTerms.js';

/** Shorter names of a book are abbreviations, and often everyday words. */
const SHORTEST_NAME = {spaced: 5, unspaced: 3};

/** An introduction is to the books that its passages come from. */
function bookNames({ranges, names}, locale) {
  const shortest = SHORTEST_NAME[isSpaced(locale) ? 'spaced' : 'unspaced'];
  const books = new Set(ranges.map(({start}) => splitVerseId(start).book));
  const listed = [...books].flatMap((book) =>
    namesIn(locale).books[book - 1].filter(
      (name, at) => at === 0 || name.length >= shortest,
    ),
  );
  return [...listed, ...(names?.[locale] ?? [])];
}

/**
 * Gives a function from folded words to the introduction that they ask for, as
 * "What is Romans about?" and "Who was David?" do. A question that holds
 * anything more wants a detail, which a search finds better.
 */
export function compileIntroductions({books, people}, wording, locale) {
  function finder(entries, namesOf, fits = () => true) {
    const find = compileGuides(
      entries.map((entry) => ({entry, terms: {[locale]: namesOf(entry)}})),
      locale,
    );
    return (words) =>
      find(words)
        .filter(fits)
        .find(({text}) => wording.asksOnlyAbout(words, text))?.guide.entry;
  }
  const findBook = finder(books, (entry) => bookNames(entry, locale));
  const findPerson = finder(
    [...people, ...books],
    ({terms}) => terms?.[locale] ?? [],
    (name) => !wording.isNumbered(name),
  );

  return (words) => {
    if (wording.asksForOverview(words)) {
      return findBook(words) ?? findPerson(words);
    }
    // "Who were the Romans?" is not about the letter.
    return findPerson(words) ?? (!wording.asksWho(words) && findBook(words));
  };
}
