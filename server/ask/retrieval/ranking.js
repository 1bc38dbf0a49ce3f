import {VERSE_COUNT} from '../../../content/ask/index/verseOrder.js';
import {followLinks} from './evidence.js';
import {P} from './P.js';

export const WEIGHTS = {
  verses: 3,
  nearby: 5,
  subjects: 3,
  topics: 2,
  naves: 1.5,
  sections: 2,
  questions: 4,
  proofs: 2,
  commentary: 2,
  library: 1.5,
  hinted: 1.5,
  popularity: 1,
  citedness: 1,
  related: 1,
};

function addWeighted(scores, values, weight) {
  for (let place = 0; place < VERSE_COUNT; place++) {
    scores[place] += weight * values[place];
  }
}

/** One score for each verse: its evidence, its renown and its neighbours'. */
export function rankVerses(index, evidence) {
  const scores = new Float32Array(VERSE_COUNT);
  const {popularity, citedness} = index.facts;
  const all = {...evidence, popularity, citedness};
  for (const [name, values] of Object.entries(all)) {
    addWeighted(scores, values, WEIGHTS[name]);
  }
  const best = scores.reduce((a, b) => Math.max(a, b));
  const related = followLinks(
    index.links.crossReferences,
    scores.map((score) => score / best),
    P.seeds,
  );
  addWeighted(scores, related, WEIGHTS.related);
  P.spy?.({...all, related}, scores);
  return scores;
}
