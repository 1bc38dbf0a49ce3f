import {languageOf} from '../../../content/ask/index/text/terms.js';
import {featuresOf, shareOf} from './likenessFeatures.js';

/** A question says more about how people ask than a line of a note does. */
const WEIGHTS = {example: 3, cue: 2, prose: 1};
/** The count at which a word has half the weight that it can have. */
const SATURATION = 2;
/** How much the nearest subject that needs no note counts against. */
const RIVAL_SHARE = 0.75;
/** Keeps one shared word from deciding a very short question. */
const PRIOR = 15;

function writingOf(entry, locale) {
  const inFields = (fields, weight) =>
    fields
      .flatMap((field) => entry[field]?.[locale] ?? [])
      .map((text) => [text.replace(/\[\[.*?]]/g, ' '), weight]);
  return [
    ...inFields(['title'], WEIGHTS.example),
    ...inFields(['cues', 'looseCues', 'terms'], WEIGHTS.cue),
    ...inFields(['text', 'note', 'common'], WEIGHTS.prose),
  ];
}

/** For each feature, how much each subject's writing holds of it. */
function countFeatures(subjects, language) {
  const counts = new Map();
  subjects.forEach((writing, subject) => {
    for (const [text, weight] of writing) {
      for (const feature of featuresOf(text, language)) {
        const row = counts.get(feature) ?? new Map();
        counts.set(feature, row.set(subject, (row.get(subject) ?? 0) + weight));
      }
    }
  });
  return counts;
}

/**
 * For wordings that no cue foresaw. Gives a function from a question to the
 * nearest contested question, by the rare words that it shares with its note
 * and examples: `{tradition, score}`.
 */
export function compileLikeness({examples, guides, traditions}, locale) {
  const language = languageOf(locale);
  const examplesOf = (id) =>
    examples
      .filter((one) => one.locale === locale && one.label === id)
      .map(({text}) => [text, WEIGHTS.example]);
  const subjects = [
    ...traditions.map((entry) => [
      ...writingOf(entry, locale),
      ...examplesOf(entry.id),
    ]),
    ...guides.map((guide) => writingOf(guide, locale)),
    ...[null, ...guides.map(({id}) => id)]
      .flatMap(examplesOf)
      .map((example) => [example]),
  ];
  const counts = countFeatures(subjects, language);

  return (question) => {
    const scores = subjects.map(() => 0);
    let whole = 0;
    for (const feature of featuresOf(question, language)) {
      const row = counts.get(feature) ?? new Map();
      const rarity =
        shareOf(feature) * Math.log(subjects.length / (row.size + 1));
      whole += rarity;
      row.forEach((count, subject) => {
        scores[subject] += (rarity * count) / (count + SATURATION);
      });
    }
    const best = Math.max(...scores.slice(0, traditions.length));
    const rival = Math.max(...scores.slice(traditions.length));
    return {
      tradition: traditions[scores.indexOf(best)],
      score: (best - RIVAL_SHARE * rival) / Math.sqrt(whole + PRIOR),
    };
  };
}
