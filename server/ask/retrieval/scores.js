import {VERSE_COUNT} from '../../../content/ask/index/verseOrder.js';

export const newScores = (size = VERSE_COUNT) => new Float32Array(size);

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
