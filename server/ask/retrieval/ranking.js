/** Gives every verse one score, a weighted sum of the kinds of evidence. */
import {newScores} from './scores.js';

/**
 * The weights for a question of life or faith, and for one that names someone
 * or somewhere in the Bible. Fitted on labelled questions, then rounded.
 */
const WEIGHTS = {
  verses: [3.5, 3.7],
  nearby: [6, 7.3],
  chapter: [2.2, 4.8],
  subjects: [4.3, 3.5],
  topics: [0.9, 0.3],
  topicsClose: [0.7, 0.4],
  naves: [1.3, 0.9],
  sections: [2.3, 2.8],
  questions: [0.7, 0.4],
  questionsClose: [3.7, 6.6],
  proofs: [0.7, 0.6],
  proofsClose: [1, 0.4],
  commentary: [1.2, 2.5],
  library: [0.4, 0],
  keyPassages: [5, 3.1],
  keyPassagesClose: [3.7, 4.1],
  hinted: [2.9, 2.5],
  titled: [6, 6],
  quoted: [4, 4],
  popularity: [1.6, 0.4],
  citedness: [0.5, 0],
};

/** Added for someone who speaks of their own life: loved verses, no threats. */
const GENTLENESS = {popularity: 1.5, keyPassages: 1.5, severity: -6};

function weightsFor(concepts, isPersonal) {
  const isStory = concepts.some(({isName}) => isName);
  return [
    ...Object.entries(WEIGHTS).map(([name, [ofLife, ofStory]]) => [
      name,
      isStory ? ofStory : ofLife,
    ]),
    ...(isPersonal && !isStory ? Object.entries(GENTLENESS) : []),
  ];
}

export function rankVerses(evidence, concepts, isPersonal) {
  const scores = newScores();
  for (const [name, weight] of weightsFor(concepts, isPersonal)) {
    // A source that couldn't be had gives no evidence.
    const values = evidence[name] ?? [];
    for (let place = 0; place < values.length; place++) {
      scores[place] += weight * values[place];
    }
  }
  return scores;
}
