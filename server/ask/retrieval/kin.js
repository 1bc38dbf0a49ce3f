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
const PASSING_SHARE = 0.3;

const isKin = ({english}) =>
  english.some(({term, fit}) => fit === 1 && KIN.has(term));

/** For a personal question, its concepts with the relatives in second place. */
export const withKinInPassing = (concepts) =>
  concepts.map((one) =>
    isKin(one) ? {...one, weight: one.weight * PASSING_SHARE} : one,
  );

/** A hint that comes only from a relative's being mentioned. */
export const isKinHint = ({topics: [heading = ''], weight}) =>
  weight < 1 && termsOf(heading, 'en').some((term) => KIN.has(term));
