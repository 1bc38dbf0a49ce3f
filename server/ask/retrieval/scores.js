import {VERSE_COUNT} from '../../../content/ask/index/verseOrder.js';

// A question needs megabytes of scores. Made anew each time, they would set off
// a full garbage collection every few questions.
const pools = new Map();

/** Zeros, which are the caller's until `recycleScores`. */
export function newScores(size = VERSE_COUNT) {
  const pool = pools.get(size) ?? {arrays: [], used: 0};
  pools.set(size, pool);
  return (pool.arrays[pool.used++] ??= new Float32Array(size)).fill(0);
}

/** A score for each of `values`. */
export function mapScores(values, scoreOf) {
  const scores = newScores(values.length);
  for (let at = 0; at < values.length; at++) {
    scores[at] = scoreOf(values[at], at);
  }
  return scores;
}

/** Takes back the scores of the question before. */
export function recycleScores() {
  pools.forEach((pool) => (pool.used = 0));
}

/** The places of the highest scores above 0, best first. */
export function highest(scores, count) {
  const best = [];
  let least = 0;
  for (let at = 0; at < scores.length; at++) {
    if (scores[at] > least) {
      const below = best.findIndex((other) => scores[other] < scores[at]);
      best.splice(below < 0 ? best.length : below, 0, at);
      if (best.length > count) {
        best.pop();
        least = scores[best[count - 1]];
      }
    }
  }
  return best;
}
