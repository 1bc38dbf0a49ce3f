import {Converter} from 'opencc-js/t2cn';
import {CHINESE_STOP_WORDS} from './stopWords.js';

const toSimplified = Converter({from: 'tw', to: 'cn'});
const simplified = new Map();

/** Letter by letter, so that a word folds alike whatever stands beside it. */
function simplify(letter) {
  if (!simplified.has(letter)) {
    simplified.set(letter, toSimplified(letter));
  }
  return simplified.get(letter);
}

/** Other words for God, and letters that OpenCC leaves or takes too far. */
const VARIANTS = {
  上帝: '神',
  天主: '神',
  甚幺: '什么',
  幺: '么',
  祂: '他',
  祢: '你',
  妳: '你',
  著: '着',
};
const VARIANT = new RegExp(`(?:${Object.keys(VARIANTS).join('|')})(?!教)`, 'g');

export const foldChinese = (text) =>
  text
    .replace(/\p{Script=Han}/gu, simplify)
    .replace(VARIANT, (variant) => VARIANTS[variant]);

export const withoutChineseStopWords = (text) =>
  text.replace(CHINESE_STOP_WORDS, ' ');
