import {languageOf} from '../../../content/ask/index/text/terms.js';
import {foldWords} from './foldWords.js';
import {featuresOf, shareOf} from './likenessFeatures.js';

/** What a guide's further examples add to its nearest one. */
const FURTHER_SHARE = 0.3;
const NEAREST = 3;
/** How much of an example, and of a term, the question must hold. */
const LEAST_HELD = {example: 0.3, term: 0.6};

/**
 * For troubles told in words that no term foresaw. Gives a function from a
 * question to the guide of the examples that are most like it, as `{guide,
 * score}`, by their cosine. It gives null if one of another kind is nearer.
 */
export function compileGuideLikeness({examples, guides}, wording, locale) {
  const language = languageOf(locale);
  // "My mother" is in every kind of trouble.
  const read = (text) =>
    featuresOf(
      wording.withoutKin(wording.withoutIdioms(foldWords(text))),
      language,
    );
  const texts = [
    ...examples.filter((one) => one.locale === locale),
    ...guides.flatMap(({id, terms}) =>
      (terms?.[locale] ?? []).map((text) => ({label: id, text, kind: 'term'})),
    ),
  ].map(({label, text, kind = 'example'}) => ({
    label,
    kind,
    isSacred: kind === 'term' && wording.namesTheSacred(foldWords(text)),
    features: read(text),
  }));

  const holders = new Map();
  for (const one of texts) {
    for (const feature of one.features) {
      holders.set(feature, holders.get(feature) ?? []);
      holders.get(feature).push(one);
    }
  }
  const weightOf = (feature) =>
    shareOf(feature) *
    Math.log(texts.length / ((holders.get(feature)?.length ?? 0) + 1));
  const lengthOf = (features) => Math.hypot(...[...features].map(weightOf));
  texts.forEach((one) => (one.length = lengthOf(one.features)));

  return (question) => {
    const features = read(question);
    const length = lengthOf(features);
    const cosines = new Map();
    for (const feature of features) {
      const shared = weightOf(feature) ** 2 / length;
      for (const one of holders.get(feature) ?? []) {
        cosines.set(one, (cosines.get(one) ?? 0) + shared / one.length);
      }
    }
    // A jealous husband is most of "a jealous God", and nothing to do with it.
    const isSacred = wording.namesTheSacred(foldWords(question));
    const nearest = [...cosines]
      .filter(([one]) => isSacred || !one.isSacred)
      .filter(
        ([one, cosine]) =>
          (cosine * length) / one.length >= LEAST_HELD[one.kind],
      )
      .sort((a, b) => b[1] - a[1])
      .slice(0, NEAREST);
    const guide = guides.find(({id}) => id === nearest[0]?.[0].label);
    const score = nearest
      .filter(([{label}]) => label === guide?.id)
      .reduce(
        (sum, [, cosine], at) => sum + cosine * (at ? FURTHER_SHARE : 1),
        0,
      );
    return guide ? {guide, score} : null;
  };
}
