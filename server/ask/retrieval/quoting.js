/** Finds the verses whose own words a question has in a row. */
import {
  goesByLetter,
  phrasingOf,
  unitsOf,
} from '../../../content/ask/index/text/phrasing.js';
import {
  contentWords,
  foldText,
  splitWords,
} from '../../../content/ask/index/text/terms.js';
import {highest} from './scores.js';

const VERSES_READ = 40;
const MOST_UNITS = 60;
const LETTERS_IN_WORD = 2;

/** Of the subject's words. */
const LEAST_WORDS = 2;
const LEAST_SHARE = 0.8;

/** In words of any kind. A shorter phrase, as "good day", may be anyone's. */
const SURE_LENGTH = 4;

/** Besides function words, the ways to ask what a phrase means or is from. */
const FRAMES = {
  en: /\b(comes?|means|phrase|expression|called)\b/g,
  es: /\b(viene|sale|quiere|significado|frase|expresion)\b/g,
  pt: /\b(vem|quer|significado|frase|expressao)\b/g,
  tl: /\b(kahulugan|(nang)?galing|kasabihan|sabihing|tinatawag|tinutukoy)\b/g,
  ko: /(?<!\S)(뜻|말|나[온오와]|표현|유래|출처|가리)\S*/g,
  zh: /指|出[自处]|来[自源]?|句话|含义/g,
};

/** Whether each unit is one of those that say what the question is about. */
function markSubject(question, units, language) {
  const unframed = splitWords(foldText(question, language))
    .join(' ')
    .replace(FRAMES[language], ' ');
  const subject = unitsOf(contentWords(unframed, language).join(' '), language);
  let next = 0;
  return units.map((unit) => unit === subject[next] && ++next > 0);
}

/** The run in `phrasing` with most of the subject, and then the longest. */
function bestRun(phrasing, units, isSubject, language) {
  let best = {length: 0, held: 0};
  for (let start = 0; start < units.length; start++) {
    let [end, held] = [start, 0];
    while (
      end < units.length &&
      phrasing.includes(phrasingOf(units.slice(start, end + 1), language))
    ) {
      held += isSubject[end++];
    }
    const length = end - start;
    if ((held - best.held || length - best.length) > 0) {
      best = {length, held};
    }
  }
  return best;
}

/**
 * The `places` of the verses that hold nearly all of the question's subject as
 * one phrase, and the `strength` of that sign, from 0 to 1.
 */
export function findQuoted(index, question, language, verseScores) {
  const units = unitsOf(question, language).slice(0, MOST_UNITS);
  const isSubject = markSubject(question, units, language);
  const perWord = goesByLetter(language) ? LETTERS_IN_WORD : 1;
  const needed = Math.max(
    LEAST_WORDS * perWord,
    LEAST_SHARE * isSubject.filter(Boolean).length,
  );
  const runs = highest(verseScores, VERSES_READ)
    .map((place) => ({
      place,
      ...bestRun(index.phrasing(language, place), units, isSubject, language),
    }))
    .filter(({held}) => held >= needed);
  const longest = Math.max(0, ...runs.map(({length}) => length));
  return {
    places: runs.map(({place}) => place),
    strength: Math.min(1, longest / (SURE_LENGTH * perWord)),
  };
}
