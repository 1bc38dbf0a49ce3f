import {findTranslation} from '../../../logic/bible/translations.js';
import {foldLetters} from '../../../logic/search/fold.js';
import {characterVariants} from './chinese.js';
import {ALSO} from './entries.js';
import {modernSpellings} from './spellings.js';

// Without their apostrophes, he'll and we're are unrelated words.
const ENGLISH_CONTRACTION = /'(ll|re|d)$/;

const exactTerms = (spellings) =>
  new Map(spellings.map((spelling) => [foldLetters(spelling), true]));

function wordTerms(form, {id, language}, countOf, timesPrinted) {
  const joined = form.replace(/['-]/g, '');
  const terms = exactTerms(modernSpellings(joined, id, timesPrinted));
  if (language === 'en' && form.includes("'") && countOf(joined) > 0) {
    if (ENGLISH_CONTRACTION.test(form)) {
      return new Map();
    }
    // Where "gods" is the commoner word, it finds "God's" but ranks it last.
    terms.set(foldLetters(joined), countOf(joined) < countOf(form));
  }
  return terms;
}

/**
 * Gives a function from a printed form to the terms that find it, as a map
 * from each term to whether it counts as that very word.
 */
export function termFinder(translationId, lists) {
  const countOf = (form) => lists.get(form)?.positions.length ?? 0;
  const translation = findTranslation(translationId);
  if (translation.language === 'zh') {
    const variantsOf = characterVariants(countOf);
    return (form) => exactTerms(form.split(ALSO).flatMap(variantsOf));
  }
  if (translation.language === 'ko') {
    return (form) => exactTerms(form.split(ALSO));
  }
  const printed = new Map();
  const timesPrinted = (word) => printed.get(foldLetters(word)) ?? 0;
  for (const form of lists.keys()) {
    printed.set(foldLetters(form), timesPrinted(form) + countOf(form));
  }
  return (form) => wordTerms(form, translation, countOf, timesPrinted);
}
