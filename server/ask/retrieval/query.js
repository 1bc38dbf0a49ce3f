import {termsOf} from '../../../content/ask/index/text/terms.js';
import {withWhoInPassing} from './kin.js';

const HINT_CHANCE = 0.3;
const TITLE_SHARE = 0.55;
const FIT_EXPONENT = 0.7;

/** The part of a word's weight that its own language decides. */
const OWN_SAY = 0.35;

const sum = (numbers) => numbers.reduce((total, value) => total + value, 0);

/** A word's terms in one language, and what is usual among the likely ones. */
function lookUp(index, language, chances) {
  const known = [...chances]
    .map(([term, chance]) => ({...index.term(language, term), chance}))
    .filter(({term}) => term);
  const best = Math.max(0, ...known.map(({chance}) => chance));
  const usual = (name) =>
    sum(known.map((one) => one[name] * one.chance ** 2)) /
    (sum(known.map((one) => one.chance ** 2)) || 1);
  return {
    best,
    rarity: usual('rarity'),
    echo: usual('echo'),
    uses: usual('uses'),
    isName: usual('isName') * best > 0.5,
    terms: known.map(({term, chance}) => ({
      term,
      fit: (chance / best) ** FIT_EXPONENT,
    })),
  };
}

const postingsOf = (index, language, terms, {isOwn}) =>
  terms.flatMap(({term, fit}) =>
    index.postings(language, term).map((posting) => ({...posting, fit, isOwn})),
  );

/** A word weighs more for being rare, surely translated and apt to recur. */
function toConcept(index, language, word) {
  const english = lookUp(index, 'en', word.english);
  const own = lookUp(index, language, word.own);
  const ownSay = own.best > 0 ? OWN_SAY : 0;
  const rarity =
    ownSay * own.rarity + (1 - ownSay) * english.rarity * english.best;
  return {
    weight: rarity * (english.best > 0 ? Math.sqrt(english.echo) : 1),
    english: english.terms,
    postings: [
      ...postingsOf(index, language, own.terms, {isOwn: true}),
      ...postingsOf(index, 'en', english.terms, {isOwn: false}),
    ],
    isUnheardOf: own.terms.length + english.terms.length === 0,
    uses: english.uses,
    isName: english.isName,
    glossary: word.glossary,
    ranges: word.ranges ?? [],
  };
}

/** The terms of a hint's first heading that the question doesn't have yet. */
function hintedWord({topics: [heading = ''], weight}, words) {
  const terms = termsOf(heading, 'en').filter(
    (term) => !words.some(({english}) => english.has(term)),
  );
  return {
    own: new Map(),
    english: new Map(terms.map((term) => [term, weight * HINT_CHANCE])),
  };
}

/**
 * A concept is a word with the `english` terms, `{term, fit}`, that may stand
 * for it, and the `postings` of its own language's terms and then of those.
 * `asked` has one for each word of the question; `concepts` are the searchable
 * ones and the hints', with weights that sum to 1.
 */
export function buildQuery(index, words, {language, hints, isPersonal}) {
  const conceptOf = (word) => toConcept(index, language, word);
  const asked = words.map(conceptOf);
  const hinted = hints.map((hint) => conceptOf(hintedWord(hint, words)));
  const searchable = [...withWhoInPassing(asked, isPersonal), ...hinted].filter(
    ({weight}) => weight > 0,
  );
  const total = sum(searchable.map(({weight}) => weight));
  return {
    asked,
    concepts: searchable.map((one) => ({...one, weight: one.weight / total})),
  };
}

/** The passages whose name is most of what the question says. */
export function titledRanges(concepts) {
  const {ranges = []} = concepts.find((one) => one.ranges.length > 0) ?? {};
  const title = concepts.filter((one) => one.ranges === ranges);
  return sum(title.map(({weight}) => weight)) >= TITLE_SHARE ? ranges : [];
}
