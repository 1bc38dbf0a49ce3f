import {isSpaced} from '../../../logic/localization/locales.js';
import {foldWords} from './foldWords.js';

/** What a word may add or change and stay the same word. */
const INFLECT = {
  en: (word) => `${word}s?`,
  es: (word) => `${word.replace(/(?<=\w[ai]d|\wos)[oa]$/, '[oa]')}(?:e?s)?`,
  pt: (word) => `${word.replace(/(?<=\w[ai]d|\wos)[oa]$/, '[oa]')}s?`,
  tl: (word) => `${word}(?:n?g)?`,
};

/** "Afraid that God will leave" is not the fear of God. */
const GAP = '(?: (?!(?:that|que) (?:god|dios|deus) )\\w+)? ';

/** One word may come between those of a phrase: "dad just died". */
function patternOf(words, locale) {
  const list = words.split(' ');
  return isSpaced(locale)
    ? `(?<= )${list.map(INFLECT[locale]).join(GAP)}(?= )`
    : list.join('[은는이가을를도]? ?');
}

function compileTerm(term, locale) {
  const words = foldWords(term);
  const [longest] = words.split(' ').sort((a, b) => b.length - a.length);
  let pattern;
  return {
    words,
    // Most terms are ruled out without ever compiling their pattern.
    clue: longest.length > 3 ? longest.slice(0, -1) : longest,
    find: (text) =>
      (pattern ??= new RegExp(patternOf(words, locale))).exec(text),
  };
}

const isInside = (a, b) =>
  b.start <= a.start && a.end <= b.end && a.term.length < b.term.length;

/**
 * Gives a function from folded words to the guides' terms in them, as
 * `{guide, term, text, isTitle}` with the words `preceding` and `following`. A
 * term inside a longer one doesn't count: "fear of the Lord" is not about fear.
 */
export function compileGuides(guides, locale) {
  const terms = guides.flatMap((guide) => {
    const listed = (guide.terms?.[locale] ?? []).map((term) =>
      compileTerm(term, locale),
    );
    const title = guide.title && compileTerm(guide.title[locale], locale);
    const isListed = !title || listed.some(({words}) => words === title.words);
    return [...listed, ...(isListed ? [] : [{...title, isTitle: true}])].map(
      (term) => ({guide, ...term}),
    );
  });
  return (words) => {
    const padded = ` ${words} `;
    const found = terms.flatMap(({guide, clue, find, isTitle, words: term}) => {
      const match = padded.includes(clue) && find(padded);
      if (!match) {
        return [];
      }
      const {0: text, index: start} = match;
      const end = start + text.length;
      const [preceding, following] = [
        padded.slice(0, start),
        padded.slice(end),
      ];
      return {guide, term, text, isTitle, start, end, preceding, following};
    });
    return found.filter((one) => !found.some((other) => isInside(one, other)));
  };
}
