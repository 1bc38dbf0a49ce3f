/** Finds the verses whose own words a question has in a row. */
import {phrasingOf, unitsOf} from '../../../content/ask/index/text/phrasing.js';
import {
  contentWords,
  foldText,
  splitWords,
} from '../../../content/ask/index/text/terms.js';
import {isSpaced} from '../../../logic/localization/locales.js';
import {highest} from './scores.js';

const VERSES_READ = 40;
const LOVED_VERSES = 1000;
const MOST_UNITS = 60;
const LETTERS_IN_WORD = 2;

/** Of the subject's words. One is enough in a phrase beyond the sure length. */
const LEAST_WORDS = 2;
const LEAST_SHARE = 0.8;

/** Of the longest phrase that any verse has. */
const RIVAL_LENGTH = 0.7;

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

/** Quotation marks, or a word that asks about a wording, in any language. */
const CITES =
  /["“«「]|\b(verse|means?|meaning|phrase|versiculo|significa\w*|frase|talata|sabihin\w*|kahulugan)\b|구절|뜻|의미|经文|意思|出[自处]/;

/** The most loved verses, `{place, phrasing}`, read at a language's first use. */
function openLoved(index) {
  const places = highest(index.facts.popularity, LOVED_VERSES);
  const byLanguage = {};
  return (language) =>
    (byLanguage[language] ??= places.map((place) => ({
      place,
      phrasing: index.phrasing(language, place),
    })));
}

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

/** The runs that are a phrase, and hold nearly all of the subject. */
function phrasesIn(verses, units, isSubject, language) {
  const perWord = isSpaced(language) ? 1 : LETTERS_IN_WORD;
  const needed = LEAST_SHARE * isSubject.filter(Boolean).length;
  return verses
    .map(({place, phrasing}) => {
      const {held, length} = bestRun(phrasing, units, isSubject, language);
      return {place, held, words: length / perWord};
    })
    .filter(({held}) => held > 0 && held >= needed)
    .filter(
      ({held, words}) => held >= LEAST_WORDS * perWord || words > SURE_LENGTH,
    );
}

/**
 * Gives `findQuoted`, which has the `places` of the verses that a question
 * quotes, and the phrase's `length` as a share of a sure one's. `isCited` says
 * that the question is about the phrase, or is all from a loved verse, so an
 * "I" in it is not the asker.
 */
export function openQuoting(index) {
  const lovedIn = openLoved(index);

  return function findQuoted(question, language, verseScores) {
    const units = unitsOf(question, language).slice(0, MOST_UNITS);
    const isSubject = markSubject(question, units, language);
    const subject = phrasingOf(
      units.slice(isSubject.indexOf(true), isSubject.lastIndexOf(true) + 1),
      language,
    );
    // A loved verse is often quoted by words that hundreds of others share.
    const loved = lovedIn(language)
      .filter(({phrasing}) => phrasing.includes(subject))
      .slice(0, VERSES_READ);
    const others = highest(verseScores, VERSES_READ)
      .filter((place) => !loved.some((verse) => verse.place === place))
      .map((place) => ({place, phrasing: index.phrasing(language, place)}));
    const phrases = phrasesIn(
      [...loved, ...others],
      units,
      isSubject,
      language,
    );
    const longest = Math.max(0, ...phrases.map(({words}) => words));
    const whole = phrasingOf(units, language);
    const isRecited =
      longest > SURE_LENGTH &&
      loved.some(({phrasing}) => phrasing.includes(whole));
    return {
      places: phrases
        .filter(({words}) => words >= RIVAL_LENGTH * longest)
        .map(({place}) => place),
      length: longest / SURE_LENGTH,
      isCited:
        isRecited || (longest > 0 && CITES.test(foldText(question, language))),
    };
  };
}
