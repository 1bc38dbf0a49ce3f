import {memoize} from '../../memoize.js';
import {TERMS} from './kinds.js';

const TOKEN = /[A-Za-z]+(?:-[a-z]+)*|[.,;:!?]/g;
const wordsOf = (list) => new Set(list.split(/\s+/));
const DETERMINERS = wordsOf(`the a an this that these those my your his her its
  our their own s`);
const LINKS = wordsOf(`of to in into on at by for from with without against
  before after over under upon through among like as than and or is are was were
  be will shall has have had not who which up down out`);
// After these, "love", "name" or "water" is a verb.
const BEFORE_VERB = wordsOf('i you we they he who to will shall not t may');
// Seen this often, "city of refuge" or "all your heart" is a set phrase.
const SET_PHRASE = 8;

/**
 * What stands to one side of a word: the `link`, such as a preposition, and the
 * `phrase` up to the first word with a meaning, if the clause has one.
 */
function sideOf(tokens, index, step) {
  let link;
  for (let at = index + step; /^\w/.test(tokens[at] ?? ''); at += step) {
    const token = tokens[at].toLowerCase();
    if (LINKS.has(token)) {
      link ??= `${step} ${token}`;
    } else if (!DETERMINERS.has(token)) {
      return {link, phrase: `${link ?? step} ${token}`};
    }
  }
  return {link};
}

/**
 * Reads the English verses for the listed words. Gives `uses`, a map from a
 * verse's KJV id to its `{term}`s, and `rivalsOf(use)`: the `{term, fit}`s that
 * would make sense in its place, judged by the company that each keeps in the
 * whole Bible. `fit` counts the sides on which the rival is seen, 0 to 2.
 */
export function studyEnglish(verses) {
  const terms = new Map(TERMS.map((term) => [term.word, term]));
  // For each link and phrase, how often each term is seen beside it.
  const companyOf = memoize(() => new Map());

  function meet(term, words) {
    const company = companyOf(words);
    return company.set(term, (company.get(term) ?? 0) + 1);
  }

  function useAt(tokens, index) {
    const term = terms.get(tokens[index]);
    if (term.fitsAnywhere) {
      return {term};
    }
    const sides = [-1, 1].map((step) => {
      const {link, phrase} = sideOf(tokens, index, step);
      return {
        link: link && meet(term, link),
        phrase: phrase && meet(term, phrase),
      };
    });
    const isVerb = BEFORE_VERB.has(tokens[index - 1]?.toLowerCase());
    return {term, sides, isVerb};
  }

  const uses = new Map();
  for (const {kjv, text} of verses) {
    const tokens = text.match(TOKEN) ?? [];
    const found = [];
    tokens.forEach((token, index) => {
      if (terms.has(token)) {
        found.push(useAt(tokens, index));
      }
    });
    uses.set(kjv.start, found);
  }

  /** -1 where the rival would read oddly. */
  function fitOf(rival, {term, sides}) {
    let fit = 0;
    for (const {link, phrase} of sides) {
      if (phrase?.has(rival)) {
        fit += 1;
      } else if (
        link?.has(rival) === false ||
        phrase?.get(term) >= SET_PHRASE
      ) {
        return -1;
      }
    }
    return term.isLoose && fit === 0 ? -1 : fit;
  }

  function rivalsOf(use) {
    const {term, sides, isVerb} = use;
    use.rivals ??= (isVerb ? [] : term.kind)
      .filter(({sense}) => sense !== term.sense)
      .map((rival) => ({term: rival, fit: sides ? fitOf(rival, use) : 1}))
      .filter(({fit}) => fit >= 0);
    return use.rivals;
  }

  return {uses, rivalsOf};
}
