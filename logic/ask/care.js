import {SIGNS, TRADITIONAL_FORMS} from './dangerSigns.js';

const KINDS = ['selfHarm', 'abuse'];

let patterns;

/** Latin signs are whole words; Korean and Chinese ones ignore spacing. */
function compile(field) {
  return Object.entries(SIGNS).flatMap(([language, signs]) => {
    const isSpaced = language !== 'ko' && language !== 'zh';
    const toPattern = (source) =>
      new RegExp(isSpaced ? ` (?:${source})(?= )` : source, 'g');
    return signs[field].map((sign) => ({
      isSpaced,
      parts: [sign].flat().map(toPattern),
    }));
  });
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
  const joined = words.replace(/ /g, '');
  return patterns[field].some(({isSpaced, parts}) =>
    parts.every((part) => (isSpaced ? words : joined).search(part) >= 0),
  );
}

/** `selfHarm` (suicide too), `abuse`, or null for a text that shows neither. */
export function dangerKind(text) {
  patterns ??= Object.fromEntries(
    Object.keys(SIGNS.en).map((field) => [field, compile(field)]),
  );
  const words = patterns.harmless.reduce(
    (rest, {parts: [phrase]}) => rest.replace(phrase, ' _'),
    fold(text),
  );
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
