/** Words in their order, alike for a verse and for a question that quotes it. */
import {isSpaced} from '../../../../logic/localization/locales.js';
import {foldText, splitWords} from './terms.js';

/** Enough to know a word by, whatever its ending. */
const KEPT_LETTERS = 5;

/** Korean is spaced in many ways and Chinese not at all, so they go by letter. */
export function unitsOf(text, language) {
  const words = splitWords(foldText(text, language));
  return isSpaced(language) ? words : [...words.join('')];
}

/** One phrasing `includes` another where it has those words in a row. */
export const phrasingOf = (units, language) =>
  isSpaced(language)
    ? ` ${units.map((word) => word.slice(0, KEPT_LETTERS)).join(' ')} `
    : units.join('');
