/** Reads a question as weighted terms, in its own language and in English. */
import {
  contentWords,
  isLatin,
  termsOf,
  termsOfWord,
} from '../../../content/ask/index/text/terms.js';
import {P} from './P.js';

const MOST_WORDS = 60;

const certainty = (entry) => entry?.english[0]?.[1] ?? 0;

const raise = (weights, term, weight) =>
  weights.set(term, Math.max(weights.get(term) ?? 0, weight));

/** Cuts a run of Chinese into the pairs and single letters that mean most. */
function splitChinese(run, lookUp) {
  const best = [{worth: 0, words: []}];
  for (let end = 1; end <= run.length; end++) {
    const options = [1, 2]
      .filter((length) => length <= end)
      .map((length) => {
        const word = run.slice(end - length, end);
        const entry = lookUp(word);
        const gain = entry ? certainty(entry) + (length - 1) * P.pair : 0;
        const before = best[end - length];
        return {
          worth: before.worth + gain * length,
          words: [...before.words, word],
        };
      });
    best.push(options.reduce((a, b) => (b.worth > a.worth ? b : a)));
  }
  return best[run.length].words;
}

function wordsOf(question, language, lookUp) {
  const words = contentWords(question, language).flatMap((word) =>
    language === 'zh' && !isLatin(word) ? splitChinese(word, lookUp) : [word],
  );
  return [...new Set(words)].slice(0, MOST_WORDS);
}

/** A word's English meanings, from the terms that are surest of theirs. */
function meaningsOf(entries) {
  const meanings = new Map();
  const surest = Math.max(...entries.map(certainty));
  for (const entry of entries) {
    for (const [term, chance] of entry.english) {
      raise(meanings, term, (chance * certainty(entry)) / surest);
    }
  }
  return meanings;
}

/** Terms weighed by their rarity, the whole summing to 1. */
function weigh(index, language, weights) {
  const terms = [...weights]
    .map(([term, weight]) => ({
      term,
      certainty: Math.min(1, weight * P.sure),
      weight: weight * (index.term(language, term)?.rarity ?? 0) ** P.rar,
    }))
    .filter(({weight}) => weight > 0);
  const total = terms.reduce((sum, {weight}) => sum + weight, 0);
  return terms.map((term) => ({...term, weight: term.weight / total}));
}

/**
 * Gives `{own, english, words}`: two lists of `{term, weight, certainty}`, of
 * which `own` is empty for an English question, and what is known of each word.
 */
export function readQuery(index, question, language, hints) {
  const lookUp = (term) => index.term(language, term);
  const own = new Map();
  const english = new Map();
  const words = wordsOf(question, language, lookUp).map((word) => {
    const terms = termsOfWord(word, language);
    const entries = terms.map(lookUp).filter(Boolean);
    if (language === 'en') {
      terms.forEach((term) => raise(english, term, 1));
      return {word, known: entries.length > 0};
    }
    const meant = language === 'zh' && lookUp(word) ? [lookUp(word)] : entries;
    const meanings = meaningsOf(meant);
    entries.forEach(({term}) =>
      raise(
        own,
        term,
        (meant.some((m) => m.term === term) ? 1 : P.part) / meant.length,
      ),
    );
    if (meanings.size === 0 && isLatin(word)) {
      termsOf(word, 'en').forEach((term) => meanings.set(term, 1));
    }
    meanings.forEach((chance, term) => raise(english, term, chance ** P.pow));
    return {word, known: entries.length > 0};
  });
  for (const {topics, weight} of hints) {
    for (const term of termsOf(topics.join(' '), 'en')) {
      raise(english, term, (weight * P.hint) / Math.sqrt(topics.length));
    }
  }
  return {
    own: weigh(index, language, own),
    english: weigh(index, 'en', english),
    words,
  };
}
