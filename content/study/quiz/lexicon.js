import {TERMS} from './kinds.js';
import {evenSample} from './verses.js';

const FEWEST_VERSES = 4;
const VERSES_SAMPLED = 40;
const MIN_RECALL = 0.35;
const MIN_PRECISION = 0.45;
// A longer form wins if it is nearly as good: 獅子 over 獅, 예루살렘 over 예루.
const LONGER_FORM_SHARE = 0.9;

function indexBy(verses, keysOf, wanted) {
  const index = new Map([...wanted].map((key) => [key, []]));
  for (const verse of verses) {
    for (const key of keysOf(verse)) {
      index.get(key)?.push(verse);
    }
  }
  return index;
}

/** The units that many of the verses share, with the share that has each. */
function commonUnits(verses, script) {
  const sample = evenSample(verses, VERSES_SAMPLED);
  const counts = new Map();
  for (const {text} of sample) {
    for (const unit of script.units(text)) {
      counts.set(unit, (counts.get(unit) ?? 0) + 1);
    }
  }
  const fewest = Math.max(FEWEST_VERSES, sample.length * MIN_RECALL);
  return [...counts]
    .filter(([unit, count]) => count >= fewest && !script.phrase?.test(unit))
    .map(([unit, count]) => ({unit, recall: count / sample.length}));
}

function bestRendering(candidates, versesByUnit, ofSense) {
  const [best, ...others] = candidates
    .flatMap(({unit, recall}) => {
      const verses = versesByUnit.get(unit);
      if (ofSense.size < verses.length * MIN_PRECISION) {
        return [];
      }
      const shared = verses.filter((verse) => ofSense.has(verse));
      const precision = shared.length / verses.length;
      return precision < MIN_PRECISION
        ? []
        : [{unit, verses, score: recall * precision}];
    })
    .sort((a, b) => b.score - a.score);
  return others.reduce(
    (chosen, other) =>
      other.unit.includes(chosen.unit) &&
      other.score >= best.score * LONGER_FORM_SHARE
        ? other
        : chosen,
    best,
  );
}

/** The term with what the translation's text shows of its word. */
function entryOf(term, {unit: text, verses}, ofSense, script) {
  const places = verses.flatMap((verse) => script.find(verse.text, text));
  return {
    ...term,
    folded: text.toLowerCase(),
    text,
    mentions: Int32Array.from(
      [...verses, ...ofSense],
      ({index}) => index,
    ).sort(),
    befores: new Set(places.map(({before}) => before)),
    afters: new Set(places.map(({after}) => after)),
  };
}

/**
 * Finds each term's word in a translation: the one that comes in the same
 * verses as the English word, and in few others. Gives a map from the English
 * word to its entry, whose `rivals` are the entries of its kind.
 */
export function buildLexicon(verses, script) {
  const versesByEnglish = indexBy(
    verses,
    ({english}) => new Set(english),
    TERMS.map(({word}) => word),
  );
  const candidates = TERMS.map(({word}) =>
    commonUnits(versesByEnglish.get(word), script),
  );
  const versesByUnit = indexBy(
    verses,
    ({text}) => script.units(text),
    new Set(candidates.flat().map(({unit}) => unit)),
  );

  const entries = TERMS.flatMap((term, index) => {
    const ofSense = new Set(
      term.sense.flatMap((word) => versesByEnglish.get(word)),
    );
    const rendering = bestRendering(candidates[index], versesByUnit, ofSense);
    const entry = rendering && entryOf(term, rendering, ofSense, script);
    return entry && (script.isNoun?.(entry) ?? true) ? [entry] : [];
  });
  for (const entry of entries) {
    entry.rivals = entries.filter(({kind}) => kind === entry.kind);
  }
  return new Map(entries.map((entry) => [entry.word, entry]));
}
