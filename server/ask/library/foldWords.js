import {Converter} from 'opencc-js/t2cn';

import {foldLetters} from '../../../logic/search/fold.js';

export const toSimplified = Converter({from: 'tw', to: 'cn'});

/** Words in one spelling, between single spaces; "Can't" is "cant". */
export const foldWords = (text) =>
  foldLetters(text)
    .replace(/\p{Script=Han}+/gu, toSimplified)
    .replace(/甚么/g, '什么')
    .replace(/['’`\p{Cf}]/gu, '')
    .replace(/[^\p{L}\p{N}%]+/gu, ' ')
    .trim();

/** The folded words of each stretch between punctuation marks. */
const foldClauses = (text) =>
  text
    .split(/[.,;:!?¿¡，。；：！？\n]/)
    .map(foldWords)
    .filter(Boolean);

export const foldQuestion = (question) => ({
  words: foldWords(question),
  clauses: foldClauses(question),
});
