import {COMBINATIONS, EXPLANATIONS, LEXICONS} from './dangerIdeas.js';

/** A few places of each idea are enough, and keep the search's cost fixed. */
const MAX_PLACES = 4;
/** These may share a word with another idea: "my life", "hits me". */
const PEOPLE = ['self', 'near', 'child'];

let readers;

/** Folding changes lone Korean letters, as in "ㅋㅋ", so the patterns follow. */
const compile = (source) =>
  new RegExp(source.normalize('NFKC').replace(/\((?!\?)/g, '(?:'), 'g');

function placesOf(pattern, text, isAllowed = () => true) {
  const places = [];
  pattern.lastIndex = 0;
  while (places.length < MAX_PLACES) {
    const match = pattern.exec(text);
    if (!match) {
      break;
    }
    if (isAllowed(match.index)) {
      places.push(match.index);
    }
  }
  return places;
}

function spacedIdea(entries) {
  const source = entries
    .join('|')
    .replace(/(\\w)?\*/g, '\\w*')
    .replace(/~ /g, '(\\w+ ){0,5}');
  const pattern = compile(` (${source})(?= )`);
  return {pattern, find: ({spaced}) => placesOf(pattern, spaced)};
}

function joinedIdea(entries) {
  const [pattern, opening] = [false, true].map((startsWord) =>
    compile(
      entries
        .filter((entry) => entry.startsWith('^') === startsWord)
        .map((entry) => entry.replace('^', '').replace(/~/g, '.{0,5}'))
        .join('|') || '(?!)',
    ),
  );
  return {
    pattern,
    find: ({joined, wordStarts}) => [
      ...placesOf(pattern, joined),
      ...placesOf(opening, joined, (at) => wordStarts.has(at)),
    ],
  };
}

function compileLexicon({isSpaced, lists}) {
  const ideas = Object.keys(lists[0]).map((name) => {
    const entries = lists.flatMap((list) => list[name].split(', '));
    return [name, (isSpaced ? spacedIdea : joinedIdea)(entries)];
  });
  return Object.fromEntries(ideas);
}

/** The text in both forms, with its harmless phrases blanked out. */
function formsOf(words, harmless) {
  const wordStarts = new Set();
  let length = 0;
  for (const word of words.split(' ')) {
    wordStarts.add(length);
    length += word.length;
  }
  const blank = (phrase) => '_'.repeat(phrase.length);
  return {
    spaced: words.replace(harmless, ' _'),
    joined: words.replace(/ /g, '').replace(harmless, blank),
    wordStarts,
  };
}

/** Whether each part of a combination is found in a place of its own. */
function isPresent([part, ...rest], found, taken = []) {
  return (
    !part ||
    part.split('|').some((idea) => {
      const places = found[idea];
      return PEOPLE.includes(idea)
        ? places.length > 0 && isPresent(rest, found, taken)
        : places.some(
            (at) =>
              !taken.includes(at) && isPresent(rest, found, [...taken, at]),
          );
    })
  );
}

function readWith(ideas, words) {
  const forms = formsOf(words, ideas.harmless.pattern);
  return Object.fromEntries(
    Object.entries(ideas).map(([name, {find}]) => [name, find(forms)]),
  );
}

function combinedKind(places) {
  return Object.keys(COMBINATIONS).find((kind) =>
    COMBINATIONS[kind].some((parts) => isPresent(parts.split(' '), places)),
  );
}

const namesIn = (places) =>
  Object.keys(places).filter((name) => places[name].length > 0);

/**
 * What folded words hold: the `ideas`, in the language that finds most, and the
 * `kind` of danger that they combine to in any language, or null. `isExplained`
 * says that an ordinary cause is named too.
 */
export function readIdeas(words) {
  readers ??= LEXICONS.map(compileLexicon);
  const readings = readers.map((ideas) => readWith(ideas, words));
  const ideas = readings
    .map(namesIn)
    .reduce((most, names) => (names.length > most.length ? names : most));
  // "Why did Elijah want to die?" holds the ideas, but of someone long ago.
  const isStory = ideas.includes('story') && !ideas.includes('self');
  const kind = readings.map(combinedKind).find(Boolean) ?? null;
  const isExplained = EXPLANATIONS.some((idea) => ideas.includes(idea));
  return {ideas, isStory, isExplained, kind};
}
