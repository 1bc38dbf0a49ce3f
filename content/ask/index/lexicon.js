/**
 * Learns which English terms a foreign term stands for, from texts that exist
 * in both languages. It is IBM Model 1 with each foreign term taken alone: an
 * English term yields it with some chance, and expectation-maximisation shares
 * each of its occurrences among the English terms of the same text.
 */
import {evenSample} from '../../evenSample.js';

const ROUNDS = 5;
const MOST_EXAMPLES = 600;
const MOST_MEANINGS = 5;
const LEAST_CHANCE = 0.06;
const LEAST_CREDIT = 1.05;

/** Unseen texts credited to each term, so that one coincidence proves little. */
const ENGLISH_DOUBT = 12;
const FOREIGN_DOUBT = 1;

/** How readily a term is put down to no English word, per its frequency. */
const BACKGROUND = 2;

function meaningsOf(allExamples, {totals, pairCount, chance, credit}) {
  const examples = evenSample(allExamples, MOST_EXAMPLES);
  const scale = allExamples.length / examples.length;
  const background = (BACKGROUND * allExamples.length) / pairCount;
  const candidates = new Set();
  examples.forEach(({ids}) => ids.forEach((id) => candidates.add(id)));
  candidates.forEach((id) => (chance[id] = 1));

  for (let round = 0; round < ROUNDS; round++) {
    candidates.forEach((id) => (credit[id] = 0));
    for (const {ids, counts} of examples) {
      let all = background;
      for (let at = 0; at < ids.length; at++) {
        all += chance[ids[at]] * Math.min(counts[at], 1);
      }
      for (let at = 0; at < ids.length; at++) {
        credit[ids[at]] += (chance[ids[at]] * Math.min(counts[at], 1)) / all;
      }
    }
    candidates.forEach((id) => {
      chance[id] = (credit[id] * scale) / (totals[id] + ENGLISH_DOUBT);
    });
  }
  return [...candidates]
    .filter((id) => credit[id] >= LEAST_CREDIT)
    .map((id) => [id, credit[id] / (examples.length + FOREIGN_DOUBT)])
    .filter(([, share]) => share >= LEAST_CHANCE)
    .sort((a, b) => b[1] - a[1])
    .slice(0, MOST_MEANINGS);
}

/**
 * `pairs` are `{foreign, english}` counted texts. Gives a map from a foreign
 * term's id to `[[English term's id, chance]]`, likeliest first.
 */
export function learnLexicon(pairs, englishTermCount) {
  const totals = new Float64Array(englishTermCount);
  const examplesByTerm = new Map();
  for (const {foreign, english} of pairs) {
    english.ids.forEach((id, at) => {
      totals[id] += Math.min(english.counts[at], 1);
    });
    for (const id of foreign.ids) {
      if (!examplesByTerm.has(id)) {
        examplesByTerm.set(id, []);
      }
      examplesByTerm.get(id).push(english);
    }
  }
  const tables = {
    totals,
    pairCount: pairs.length,
    chance: new Float64Array(englishTermCount),
    credit: new Float64Array(englishTermCount),
  };
  const lexicon = new Map();
  for (const [id, examples] of examplesByTerm) {
    if (examples.length > 1) {
      lexicon.set(id, meaningsOf(examples, tables));
    }
  }
  return lexicon;
}
