/** Turns text into index terms, alike for the index and for a question. */
import {foldLetters} from '../../../../logic/search/fold.js';
import {foldChinese, withoutChineseStopWords} from './chinese.js';
import {englishStem} from './english.js';
import {portugueseStem, spanishStem} from './iberian.js';
import {koreanTerms, pairsOf} from './korean.js';
import {KOREAN_STOP_WORD, STOP_WORDS} from './stopWords.js';
import {tagalogTerms} from './tagalog.js';

export const LANGUAGES = ['en', 'es', 'pt', 'tl', 'ko', 'zh'];

export const languageOf = (locale) => locale.split('-')[0];

const WORD = /[a-z0-9]+|[가-힣]+|[\u3400-\u9fff]+|\p{L}+/gu;

export const isLatin = (word) => /^[a-z0-9]/.test(word);

/** One stem may join "María" and "mar", so the form is kept too, marked. */
const formAndStem = (stem) => (word) => [`${word}.`, stem(word)];

const TERMS_OF_WORD = {
  en: (word) => [englishStem(word)],
  es: formAndStem(spanishStem),
  pt: formAndStem(portugueseStem),
  tl: tagalogTerms,
  ko: (word) => (isLatin(word) ? [word] : koreanTerms(word)),
  zh: (word) => (isLatin(word) ? [word] : [...word, ...pairsOf(word)]),
};

export function foldText(text, language) {
  const folded = foldLetters(text);
  return language === 'zh' ? foldChinese(folded) : folded;
}

export const isStopWord = (word, language) =>
  language === 'ko'
    ? KOREAN_STOP_WORD.test(word)
    : Boolean(STOP_WORDS[language]?.has(word));

export const splitWords = (folded) => folded.match(WORD) ?? [];

/** The words that carry meaning. A Chinese "word" is a run of letters. */
export function contentWords(text, language) {
  const folded = foldText(text, language);
  return splitWords(
    language === 'zh' ? withoutChineseStopWords(folded) : folded,
  ).filter((word) => !isStopWord(word, language));
}

export const termsOfWord = (word, language) => TERMS_OF_WORD[language](word);

export const termsOf = (text, language) =>
  contentWords(text, language).flatMap((word) => termsOfWord(word, language));
