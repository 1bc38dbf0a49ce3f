const FIRST_DELAY_MS = 2000;
const LONGEST_DELAY_MS = 5 * 60_000;

/** Doubles with each failure, spread so that devices don't return together. */
export const retryDelay = (failures) =>
  Math.min(FIRST_DELAY_MS * 2 ** (failures - 1), LONGEST_DELAY_MS) *
  (0.5 + Math.random() / 2);
