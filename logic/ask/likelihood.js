import {wordFeatures} from './features.js';
import {WEIGHTS} from './weights.js';

/** The stored weights are whole numbers of this unit. */
export const WEIGHT_UNIT = 0.25;

const MANY_IDEAS = 5;
/** Fixed, or a short text would look safe and a long one dangerous. */
const OVERALL_VALUE = 0.25;

let tables;

/**
 * A text's features, each with its value. Ideas and their pairs are the same
 * in every language, so each teaches the rest.
 */
export function careFeatures(words, {ideas, kind}) {
  const overall = ['#', `#=${kind}`, `#${Math.min(ideas.length, MANY_IDEAS)}`];
  const parts = new Set([
    ...wordFeatures(words),
    ...ideas.flatMap((idea, at) => [
      `#${idea}`,
      ...ideas.slice(0, at).map((other) => `#${other}#${idea}`),
    ]),
  ]);
  return [
    ...overall.map((feature) => [feature, OVERALL_VALUE]),
    ...[...parts].map((feature) => [
      feature,
      1 / Math.sqrt(parts.size + overall.length),
    ]),
  ];
}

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
  const [selfHarm, abuse] = tables.map((table) =>
    features.reduce(
      (sum, [feature, value]) => sum + (table.get(feature) ?? 0) * value,
      0,
    ),
  );
  return selfHarm >= abuse
    ? {kind: 'selfHarm', odds: selfHarm}
    : {kind: 'abuse', odds: abuse};
}
