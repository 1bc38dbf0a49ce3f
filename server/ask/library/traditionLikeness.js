import {
  contentWords,
  languageOf,
  termsOfWord,
} from '../../../content/ask/index/text/terms.js';

/** Shared rarity: about two rare words, and much of the question's own. */
const MIN_SCORE = 9;
const MIN_COVERAGE = 0.45;
const MIN_LEAD = 1.2;

/** Each word as the terms that it may be found by; in Chinese, each pair is a word. */
function wordsOf(text, language) {
  const words = contentWords(text.replace(/\d/g, ''), language).map((word) =>
    termsOfWord(word, language),
  );
  return language === 'zh'
    ? words.flat().flatMap((term) => (term.length === 2 ? [[term]] : []))
    : words;
}

function writingOf(entry, locale) {
  const fields = ['title', 'text', 'terms', 'note', 'cues', 'looseCues'];
  return fields
    .flatMap((field) => entry[field]?.[locale] ?? [])
    .join(' ')
    .replace(/\[\[.*?]]/g, ' ');
}

/**
 * For wordings that no cue foresaw. Gives a function from a question to the
 * contested question whose note shares most of its rare words, if that note
 * is clearly nearer than every guide.
 */
export function compileLikeness({guides, traditions}, locale) {
  const language = languageOf(locale);
  const entries = [...guides, ...traditions];
  const holders = new Map();
  for (const entry of entries) {
    const terms = wordsOf(writingOf(entry, locale), language).flat();
    for (const term of new Set(terms)) {
      holders.set(term, [...(holders.get(term) ?? []), entry]);
    }
  }

  return (question) => {
    const scores = new Map();
    let whole = 0;
    for (const terms of wordsOf(question, language)) {
      const found = new Set(terms.flatMap((term) => holders.get(term) ?? []));
      const rarity = Math.log(entries.length / Math.max(found.size, 1));
      // Most unknown Chinese pairs only straddle two words.
      whole += found.size === 0 && language === 'zh' ? rarity / 3 : rarity;
      found.forEach((entry) =>
        scores.set(entry, (scores.get(entry) ?? 0) + rarity),
      );
    }
    const scoreOf = (entry) => scores.get(entry) ?? 0;
    const best = traditions.reduce((a, b) => (scoreOf(b) > scoreOf(a) ? b : a));
    const needed = Math.max(
      MIN_SCORE,
      MIN_COVERAGE * whole,
      MIN_LEAD * Math.max(...guides.map(scoreOf)),
    );
    return scoreOf(best) >= needed ? best : null;
  };
}
