import {findTranslation} from '../../../logic/bible/translations.js';
import {foldLetters} from '../../../logic/search/fold.js';
import {characterVariants} from './chinese.js';
import {ALSO} from './entries.js';
import {modernSpellings} from './spellings.js';

// Without their apostrophes, he'll and we're are unrelated words.
const ENGLISH_CONTRACTION = /'(ll|re|d)$/;

const exactTerms = (spellings) =>
  new Map(spellings.map((spelling) => [foldLetters(spelling), true]));

function wordTerms(form, {id, language}, countOf) {
  const unhyphenated = form.replaceAll('-', '');
  const joined = unhyphenated.replaceAll("'", '');
  if (language === 'en' && ENGLISH_CONTRACTION.test(form) && countOf(joined)) {
    return new Map();
  }
  const terms = exactTerms(joined === unhyphenated ? [joined] : []);
  for (const spelling of modernSpellings(joined, id)) {
    const term = foldLetters(spelling);
    // Where "gods" is the commoner word, "God's" is found by it but ranks last.
    terms.set(term, terms.get(term) || countOf(spelling) < countOf(form));
  }
  return terms;
}

/**
 * Gives a function from a printed form to the terms that find it, as a map
 * from each term to whether it counts as that very word.
 */
export function termFinder(translationId, countOf) {
  const translation = findTranslation(translationId);
  if (translation.language === 'zh') {
    const variantsOf = characterVariants(countOf);
    return (form) => exactTerms(form.split(ALSO).flatMap(variantsOf));
  }
  if (translation.language === 'ko') {
    return (form) => exactTerms(form.split(ALSO));
  }
  return (form) => wordTerms(form, translation, countOf);
}
