import {SIGNS, TRADITIONAL_FORMS} from './dangerSigns.js';

const KINDS = ['selfHarm', 'abuse'];

let patterns;

/** Latin signs are whole words; Korean and Chinese ones ignore spacing. */
function compile(field) {
  const of = (...languages) =>
    languages.flatMap((language) => SIGNS[language][field]).join('|');
  const spaced = new RegExp(` (?:${of('en', 'es', 'pt', 'tl')}) `, 'g');
  const unspaced = new RegExp(of('ko', 'zh'), 'g');
  return {spaced, unspaced};
}

const simplify = (character) => {
  const at = TRADITIONAL_FORMS.indexOf(character);
  return at % 2 === 0 ? TRADITIONAL_FORMS[at + 1] : character;
};

function fold(text) {
  const words = text
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}'’`]/gu, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[\u4e00-\u9fff]/g, simplify)
    .replace(/[^\p{L}\p{N}]+/gu, ' ');
  return ` ${words} `;
}

function holds(field, words) {
  const {spaced, unspaced} = patterns[field];
  return (
    words.search(spaced) >= 0 || words.replace(/ /g, '').search(unspaced) >= 0
  );
}

/** `selfHarm` (suicide too), `abuse`, or null for a text that shows neither. */
export function dangerKind(text) {
  patterns ??= Object.fromEntries(
    Object.keys(SIGNS.en).map((field) => [field, compile(field)]),
  );
  const {spaced, unspaced} = patterns.harmless;
  const words = fold(text).replace(spaced, ' ').replace(unspaced, ' ');
  // "Why did Judas commit suicide?" names the subject without being in it.
  const isAboutStory = holds('story', words) && !holds('oneself', words);
  return (
    KINDS.find(
      (kind) =>
        holds(kind, words) || (!isAboutStory && holds(`${kind}Subject`, words)),
    ) ?? null
  );
}

/** Whether the writer, or someone near them, may be in danger. */
export const showsDanger = (text) => dangerKind(text) !== null;
