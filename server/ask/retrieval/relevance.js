/** Log-odds, fitted by logistic regression on labelled questions. */
const WEIGHTS = {
  wording: 2.5,
  familiarity: 0.2,
  hasUnknownWord: -1.5,
  namesFaith: 4.6,
  repeatsItself: -3.7,
  namesTheBible: 4,
  bibleNames: 2.1,
  isStory: 1.5,
  hasSurname: -5.5,
  mayBeErrand: -4.5,
  mentionsGuide: 2,
  isOnGuide: 3.2,
  fitsVerse: 0.6,
  fitsKeyPassage: 2.5,
  // Chosen with the others fixed.
  surprise: 0.4,
  quotesVerse: 4,
  // Not fitted: turning a trouble away costs more than comforting an errand.
  isPersonal: 0.7,
  // Not fitted: a published question on a passage is nearly always on topic.
  isStudyQuestion: 4,
};
const PRIOR = -1.9;

export const LEAST_CONFIDENCE = 0.5;

/** From 0 to 1, how surely the Bible speaks to a question with these signs. */
export function confidenceIn(signals) {
  const odds = Object.entries(WEIGHTS).reduce(
    (total, [name, weight]) => total + weight * signals[name],
    PRIOR,
  );
  return 1 / (1 + Math.exp(-odds));
}
