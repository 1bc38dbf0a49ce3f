import {termsOf} from './text/terms.js';

const MID_SENTENCE_WORD = /(?<=[a-z,] )[A-Za-z]+/g;
const LEAST_SHARE_IN_CAPITALS = 0.9;

/** These are named as much in questions of life as in questions of story. */
const DIVINE_NAMES =
  'God Lord Jesus Christ Messiah Satan Christian Scripture Sabbath Almighty Savior';

/** The English terms for people and places: those written with a capital. */
export function findNames(wordings) {
  const counts = new Map();
  for (const {en: [text = ''] = []} of wordings) {
    for (const word of text.match(MID_SENTENCE_WORD) ?? []) {
      counts.set(word, (counts.get(word) ?? 0) + 1);
    }
  }
  const tallies = new Map();
  for (const [word, count] of counts) {
    const [term] = termsOf(word, 'en');
    const {all = 0, inCapitals = 0} = tallies.get(term) ?? {};
    tallies.set(term, {
      all: all + count,
      inCapitals: inCapitals + (/^[A-Z]/.test(word) ? count : 0),
    });
  }
  termsOf(DIVINE_NAMES, 'en').forEach((term) => tallies.delete(term));
  return new Set(
    [...tallies]
      .filter(
        ([, {all, inCapitals}]) => inCapitals / all >= LEAST_SHARE_IN_CAPITALS,
      )
      .map(([term]) => term),
  );
}
