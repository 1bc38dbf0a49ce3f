import {wordFeatures} from './features.js';
import {WEIGHTS} from './weights.js';

/** The stored weights are whole numbers of this unit. */
export const WEIGHT_UNIT = 0.25;

const MANY_IDEAS = 5;

let tables;

/** Ideas and their pairs are the same in every language, so each teaches the rest. */
export const careFeatures = (words, {ideas, kind}) => [
  ...new Set([
    '#',
    `#=${kind}`,
    `#${Math.min(ideas.length, MANY_IDEAS)}`,
    ...wordFeatures(words),
    ...ideas.flatMap((idea, at) => [
      `#${idea}`,
      ...ideas.slice(0, at).map((other) => `#${other}#${idea}`),
    ]),
  ]),
];

const tableOf = (byWeight) =>
  new Map(
    Object.entries(byWeight).flatMap(([weight, features]) =>
      features.split(' ').map((feature) => [feature, weight * WEIGHT_UNIT]),
    ),
  );

/** The likelier kind of danger by the trained weights, and its log odds against none. */
export function weighDanger(words, reading) {
  tables ??= [WEIGHTS.selfHarm, WEIGHTS.abuse].map(tableOf);
  const features = careFeatures(words, reading);
  const [selfHarm, abuse] = tables.map(
    (table) =>
      features.reduce((sum, feature) => sum + (table.get(feature) ?? 0), 0) /
      Math.sqrt(features.length),
  );
  return selfHarm >= abuse
    ? {kind: 'selfHarm', odds: selfHarm}
    : {kind: 'abuse', odds: abuse};
}
