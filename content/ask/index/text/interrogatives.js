/**
 * What a question asks for. Its interrogative is no search term, yet it alone
 * tells "Where did Moses die?" from "How did Moses die?".
 */
import {foldText, LANGUAGES} from './terms.js';

/** Each row is one thing asked for, in the order of `LANGUAGES`. */
const INTERROGATIVES = [
  'how (many|much|long|old|tall|big); cuant[oa]s?|que edad; quant[oa]s?|que idade; ilang?|gaano|magkano; 몇|얼마|며칠; 多少|几|多[久大长高]',
  'why; por ?que|para que; por ?que|para que; bakit; 왜|어째서|이유; 为什么|为何',
  'where; a?donde; a?onde; (na)?saang?; 어디; 哪里|哪儿|何处',
  'who|whom|whose; quien(es)?; quem; sinong?|kanino; 누구|누가; 谁|哪位',
  'how; como; como; paano; 어떻게; 怎[么样]|如何',
].map((row) =>
  Object.fromEntries(
    row
      .split('; ')
      .map((words, at) => [
        LANGUAGES[at],
        new RegExp(`(?<![a-z])(?:${words})(?![a-z])`),
      ]),
  ),
);

/** A number for each thing that can be asked for, and 0 for anything else. */
export function askedFor(text, language) {
  const folded = foldText(text, language);
  return INTERROGATIVES.findIndex((row) => row[language].test(folded)) + 1;
}
