const EPOCHS = 12;
const RATE = 0.6;
/** A prime stride visits the examples in a mixed but repeatable order. */
const STRIDE = 7919;

function softmax(scores) {
  const top = Math.max(...scores);
  const powers = scores.map((score) => Math.exp(score - top));
  const sum = powers.reduce((a, b) => a + b);
  return powers.map((power) => power / sum);
}

/**
 * Multinomial logistic regression on `{features, label, weight}`, a label being
 * an index below `classCount`. Gives each feature's `weights` by class, and
 * `predict(features)` with each class's probability.
 */
export function trainClassifier(examples, classCount) {
  const weights = new Map();

  function predict(features) {
    const scores = new Array(classCount).fill(0);
    const scale = 1 / Math.sqrt(features.length);
    for (const feature of features) {
      const row = weights.get(feature);
      for (let at = 0; row && at < classCount; at += 1) {
        scores[at] += row[at] * scale;
      }
    }
    return softmax(scores);
  }

  for (let step = 0; step < EPOCHS * examples.length; step += 1) {
    const {
      features,
      label,
      weight = 1,
    } = examples[(step * STRIDE) % examples.length];
    const errors = predict(features);
    errors[label] -= 1;
    const size = (RATE * weight) / Math.sqrt(features.length);
    for (const feature of features) {
      const row = weights.get(feature) ?? new Float32Array(classCount);
      for (let at = 0; at < classCount; at += 1) {
        row[at] -= size * errors[at];
      }
      weights.set(feature, row);
    }
  }
  return {weights, predict};
}
