/**
 * "My husband is ill" is about illness. Searched for in full, "husband" would
 * answer it with a husband's duties.
 */
import {termsOf} from '../../../content/ask/index/text/terms.js';

const KIN = new Set(
  termsOf(
    `husband wife spouse marriage mother father parents mom mum dad son daughter
    children kids brother sister family boyfriend girlfriend dating`,
    'en',
  ),
);
/** "May a Christian borrow?" is not about the verses that have the word. */
const ASKER = new Set(termsOf('christian', 'en'));
const PASSING_SHARE = 0.3;

const isAmong = (terms, {english}) =>
  english.some(({term, fit}) => fit === 1 && terms.has(term));

/** The concepts, with those that only say who is concerned in second place. */
export const withWhoInPassing = (concepts, isPersonal) =>
  concepts.map((one) =>
    isAmong(ASKER, one) || (isPersonal && isAmong(KIN, one))
      ? {...one, weight: one.weight * PASSING_SHARE}
      : one,
  );

/** A hint that comes only from a relative's being mentioned. */
export const isKinHint = ({topics: [heading = ''], weight}) =>
  weight < 1 && termsOf(heading, 'en').some((term) => KIN.has(term));
