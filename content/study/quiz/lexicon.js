import {evenSample} from '../../evenSample.js';
import {TERMS} from './kinds.js';

const FEWEST_VERSES = 4;
const VERSES_SAMPLED = 24;
const PLACES_SAMPLED = 150;
const MIN_RECALL = 0.35;
const MIN_PRECISION = 0.45;
// A longer form wins if it is nearly as good: 獅子 over 獅, 예루살렘 over 예루.
const LONGER_FORM_SHARE = 0.85;

/** Lists each verse once under each of its keys that is wanted. */
function indexBy(verses, wanted, keysOf) {
  const index = new Map([...wanted].map((key) => [key, []]));
  for (const verse of verses) {
    for (const key of keysOf(verse)) {
      const listed = index.get(key);
      if (listed && listed.at(-1) !== verse) {
        listed.push(verse);
      }
    }
  }
  return index;
}

function countsOf(items) {
  const counts = new Map();
  for (const item of items) {
    counts.set(item, (counts.get(item) ?? 0) + 1);
  }
  return counts;
}

/** The units that many of the verses share, with the share that has each. */
function commonUnits(verses, script) {
  const sample = evenSample(verses, VERSES_SAMPLED);
  const units = [];
  for (const {text} of sample) {
    units.push(...new Set(script.units(text)));
  }
  const fewest = Math.max(FEWEST_VERSES, sample.length * MIN_RECALL);
  const common = [];
  countsOf(units).forEach((count, unit) => {
    if (count >= fewest) {
      common.push({unit, recall: count / sample.length});
    }
  });
  return common;
}

function bestRendering(candidates, versesByUnit, ofSense, script) {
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
      script.hasPartUnits &&
      other.unit.includes(chosen.unit) &&
      other.score >= best.score * LONGER_FORM_SHARE
        ? other
        : chosen,
    best,
  );
}

/** What the translation's text shows of a term's word; null if it is no noun. */
function entryOf(term, {unit: text, verses}, ofSense, script) {
  const sample = evenSample(verses, PLACES_SAMPLED);
  const places = sample.flatMap((verse) => script.find(verse.text, text));
  if (script.isNoun && !script.isNoun({term, text, places, sample})) {
    return null;
  }
  const mentions = [...verses, ...ofSense].map(({index}) => index);
  return {
    term,
    text,
    folded: text.toLowerCase(),
    mentions: Int32Array.from(mentions).sort(),
    befores: countsOf(places.map(({before}) => before)),
    afters: countsOf(places.map(({after}) => after)),
  };
}

/**
 * Finds each term's word in a translation: the one that comes in the same
 * verses as the English word, and in few others. Gives a map from term to entry.
 */
export function buildLexicon(verses, english, script) {
  const versesByEnglish = indexBy(
    verses,
    TERMS.map(({word}) => word),
    ({kjv}) => english.uses.get(kjv.start)?.map(({term}) => term.word) ?? [],
  );
  const candidates = TERMS.map(({word}) =>
    commonUnits(versesByEnglish.get(word), script),
  );
  const wanted = new Set(candidates.flat().map(({unit}) => unit));
  const versesByUnit = indexBy(verses, wanted, ({text}) =>
    script.units(text, wanted),
  );

  const lexicon = new Map();
  TERMS.forEach((term, index) => {
    const ofSense = new Set(
      [].concat(...term.sense.map((word) => versesByEnglish.get(word))),
    );
    const words = candidates[index].filter(
      ({unit}) => !script.isPhrase?.(unit, term),
    );
    const rendering = bestRendering(words, versesByUnit, ofSense, script);
    const entry = rendering && entryOf(term, rendering, ofSense, script);
    if (entry) {
      lexicon.set(term, entry);
    }
  });
  const words = [...lexicon.values()].map(({text}) => text);
  for (const entry of lexicon.values()) {
    entry.longerWords = words.filter(
      (word) => word !== entry.text && word.includes(entry.text),
    );
  }
  return lexicon;
}
