import {
  contentWords,
  termsOfWord,
} from '../../../content/ask/index/text/terms.js';
import {wordFeatures} from '../../../logic/ask/features.js';
import {foldWords} from './foldWords.js';

/** Shared word openings and pairs count for less than whole terms. */
const FRAGMENT_SHARE = 0.4;

/** What two texts may have in common: terms, word openings and pairs. */
export const featuresOf = (text, language) =>
  new Set([
    ...wordFeatures(foldWords(text)),
    ...contentWords(text, language)
      .flatMap((word) => termsOfWord(word, language))
      .map((term) => `=${term}`),
  ]);

export const shareOf = (feature) =>
  feature.startsWith('=') ? 1 : FRAGMENT_SHARE;
