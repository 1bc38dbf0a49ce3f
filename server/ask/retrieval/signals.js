/**
 * The signs that a question is one for the Bible. All but one rest on the
 * Bibles and our own writing, so they hold whichever sources the index has.
 */
import {surpriseAt} from './surprise.js';

const NAMES_THE_BIBLE = /b[ií]bl[eií]|성경|[圣聖][经經]/i;

/** A word in fewer documents than this may be there by accident. */
const LEAST_USES = 4;

/** The closeness at which a Translation Question is the one being asked. */
const SAME_QUESTION = 0.4;

const LONGEST_WHO_IS = 4;

/** The collections whose words are those of people who ask. */
const OWN_WRITING = ['library', 'keyPassages'];

const mean = (numbers) =>
  numbers.reduce((a, b) => a + b, 0) / (numbers.length || 1);

function most(scores) {
  let best = 0;
  for (let at = 0; at < scores.length; at++) {
    best = Math.max(best, scores[at]);
  }
  return best;
}

const isKnown = ({glossary, uses, isName}) =>
  glossary ? glossary !== 'elsewhere' : isName || uses >= LEAST_USES;

/** "Forgive" and "oven" are both in the Bible, but people ask about only one. */
function familiarity({english, postings}) {
  const likeliest = english.find(({fit}) => fit === 1);
  return Math.log1p(
    postings
      .filter(({isOwn, term}) => !isOwn && term === likeliest?.term)
      .filter(({collection}) => OWN_WRITING.includes(collection))
      .reduce((count, {documents}) => count + documents.length, 0),
  );
}

/** "David Beckham": a Bible name, and then a word that nothing has. */
const hasSurname = (asked) =>
  asked.some(({isUnheardOf}, at) => asked[at - 1]?.isName && isUnheardOf);

/** Each sign by name, as a number. `asked` has a concept for each word. */
export function readSignals({question, asked, hints, evidence}) {
  const has = (name) => asked.some(({glossary}) => glossary === name);
  const known = mean(asked.map(isKnown));
  const names = asked.filter(({isName}) => isName).length;
  // The fewer the words, the likelier a text is to have them all by chance.
  const reach = known * Math.log1p(Math.min(asked.length, 4));
  const letters = question.toLowerCase().replace(/\P{L}/gu, '');
  return {
    familiarity: mean(asked.map(familiarity)),
    hasUnknownWord: known < 1,
    namesFaith: has('faith') || has('passages'),
    repeatsItself: letters.length >= 4 && /^(.+)\1+$/u.test(letters),
    namesTheBible: NAMES_THE_BIBLE.test(question),
    bibleNames: Math.min(names, 2),
    hasSurname: asked.length <= LONGEST_WHO_IS && hasSurname(asked),
    mentionsGuide: hints.length > 0,
    isOnGuide: hints.some(({weight}) => weight >= 1),
    fitsVerse: reach * most(evidence.verses) ** 3,
    surprise: surpriseAt(asked, evidence.nearby),
    isStudyQuestion:
      asked.length > 2 &&
      known * most(evidence.questionsClose ?? []) >= SAME_QUESTION,
    fitsKeyPassage: reach * Math.min(1, most(evidence.keyPassagesClose)),
  };
}
