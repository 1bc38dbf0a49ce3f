/** Log-odds, fitted by logistic regression on labelled questions. */
const WEIGHTS = {
  wording: 1.7,
  isPersonal: 1.7,
  familiarity: 0.7,
  hasUnknownWord: -1.2,
  namesFaith: 3.9,
  repeatsItself: -2.8,
  namesTheBible: 2.3,
  bibleNames: 1.9,
  mentionsGuide: 1.8,
  isOnGuide: 2.8,
  fitsVerse: 0.9,
  fitsKeyPassage: 1.6,
  // Not fitted: a published question on a passage is nearly always on topic.
  isStudyQuestion: 4,
};
const PRIOR = -1.8;

export const LEAST_CONFIDENCE = 0.5;

/** From 0 to 1, how surely the Bible speaks to a question with these signs. */
export function confidenceIn(signals) {
  const odds = Object.entries(WEIGHTS).reduce(
    (total, [name, weight]) => total + weight * signals[name],
    PRIOR,
  );
  return 1 / (1 + Math.exp(-odds));
}
