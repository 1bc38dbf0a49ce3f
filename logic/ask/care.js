import {isSpaced} from '../localization/locales.js';
import {SIGNS} from './dangerSigns.js';
import {foldForCare} from './fold.js';
import {readIdeas} from './hints.js';
import {weighDanger} from './likelihood.js';
import {sentencesOf} from './sentences.js';

const KINDS = ['selfHarm', 'abuse'];

/** In log odds. A notice needs less than even odds: a miss is the worse error. */
const ODDS = {
  possible: -1.25,
  // Ideas from unrelated sentences meet by chance.
  acrossSentences: 0.5,
  inStory: 1,
  clear: 3,
};

let patterns;

/** Latin signs are whole words; Korean and Chinese ones ignore spacing. */
function compile(field) {
  return Object.entries(SIGNS).flatMap(([language, signs]) => {
    const toPattern = (source) =>
      new RegExp(isSpaced(language) ? ` (?:${source})(?= )` : source, 'g');
    return signs[field].map((sign) => ({
      language,
      parts: [sign].flat().map(toPattern),
    }));
  });
}

function holds(field, words) {
  const joined = words.replace(/ /g, '');
  return patterns[field].some(({language, parts}) =>
    parts.every(
      (part) => (isSpaced(language) ? words : joined).search(part) >= 0,
    ),
  );
}

const without = (field, words) =>
  patterns[field].reduce(
    (rest, {parts: [phrase]}) => rest.replace(phrase, ' _'),
    words,
  );

/** The folded words that are checked: idioms such as "die to self" are left out. */
export function careWords(text) {
  patterns ??= Object.fromEntries(
    Object.keys(SIGNS.en).map((field) => [field, compile(field)]),
  );
  return without('harmless', foldForCare(text));
}

function statedKind(words, subjectWords = words) {
  // "Why did Judas commit suicide?" names the subject without being in it.
  const isAboutStory = holds('story', words) && !holds('oneself', words);
  return (
    KINDS.find(
      (kind) =>
        holds(kind, words) ||
        (!isAboutStory && holds(`${kind}Subject`, subjectWords)),
    ) ?? null
  );
}

/** A Bible story or an ordinary cause leaves a combination of ideas to the odds. */
function hintedDanger(words, leastOdds) {
  const reading = readIdeas(words);
  const {isStory, isExplained, kind: combined} = reading;
  const {kind, odds} = weighDanger(words, reading);
  const isShown = isStory
    ? odds >= ODDS.inStory
    : odds >= leastOdds || (combined && !isExplained);
  return isShown
    ? {
        kind: odds > 0 ? kind : (combined ?? kind),
        isClear: !isStory && odds >= ODDS.clear,
      }
    : null;
}

/** One dark sentence is outweighed by ordinary ones, so each is weighed alone too. */
function dangerInOne(sentences) {
  const found = sentences
    .map((sentence) => hintedDanger(careWords(sentence), ODDS.possible))
    .find(Boolean);
  return found ? {kind: found.kind, isClear: false} : null;
}

function weighedDanger(text, words) {
  const sentences = sentencesOf(text);
  const leastOdds = sentences.length > 2 ? ODDS.acrossSentences : ODDS.possible;
  return (
    hintedDanger(words, leastOdds) ??
    (sentences.length > 1 ? dangerInOne(sentences) : null)
  );
}

/** A sign that rests on another's death may be grief, so it earns only a notice. */
function statedDanger(words) {
  const kind = statedKind(words);
  if (!kind) {
    return null;
  }
  const ownWords = without('othersDeath', words);
  const ownKind = statedKind(words, ownWords);
  return ownKind
    ? {kind: ownKind, isClear: true}
    : (hintedDanger(ownWords, ODDS.clear) ?? {kind, isClear: false});
}

/**
 * The danger that a text shows, `{kind, isClear}`, or null. The kind is
 * `selfHarm` (suicide too) or `abuse`. One that isn't clear may be a false alarm.
 */
export function findDanger(text) {
  const words = careWords(text);
  return (
    statedDanger(words) ??
    weighedDanger(text, words) ??
    (holds('disbelieved', words) ? {kind: 'abuse', isClear: false} : null)
  );
}

/** The kind of a clear danger, which gets help in place of an answer, or null. */
export function dangerKind(text) {
  const danger = findDanger(text);
  return danger?.isClear ? danger.kind : null;
}

/** Whether the writer, or someone near them, may be in danger. */
export const showsDanger = (text) => findDanger(text) !== null;
