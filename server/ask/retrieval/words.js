/** Finds the words of a question, and what each may mean in English. */
import {
  contentWords,
  isLatin,
  termsOfWord,
} from '../../../content/ask/index/text/terms.js';

const MOST_WORDS = 40;
const PAIR_BONUS = 0.15;
const LETTER_IN_PAIR = 0.3;

/** How far each kind of meaning stands for a word, where 1 is the word. */
const CHANCES = {learnt: 0.7, synonym: 0.4, inScripture: 0.7, inEnglish: 0.6};

const SHORTEST_COGNATE = 5;
const LONGEST_COGNATE_ENDING = 4;

const certainty = (known) => known?.english[0]?.[1] ?? 0;

const raise = (weights, term, weight) =>
  weights.set(term, Math.max(weights.get(term) ?? 0, weight));

/** Cuts a run of Chinese into the pairs and single letters that mean most. */
function splitChinese(run, index) {
  const best = [{worth: 0, words: []}];
  for (let end = 1; end <= run.length; end++) {
    const options = [1, 2]
      .filter((length) => length <= end)
      .map((length) => {
        const word = run.slice(end - length, end);
        const known = index.term('zh', word);
        const gain = known ? certainty(known) + (length - 1) * PAIR_BONUS : 0;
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

/** The lexicon's meanings, from the terms that are surest of theirs. */
function learntMeanings(knownTerms) {
  const meanings = new Map();
  const surest = Math.max(...knownTerms.map(certainty));
  for (const known of knownTerms) {
    for (const [term, chance] of known.english) {
      raise(meanings, term, ((chance * certainty(known)) / surest) ** 0.8);
    }
  }
  return meanings;
}

/** The English term that a word is, or that it starts with: "tolerancia". */
function findCognate(word, index) {
  const candidates = termsOfWord(word, 'en');
  const shortest = Math.max(
    SHORTEST_COGNATE,
    word.length - LONGEST_COGNATE_ENDING,
  );
  for (let length = word.length; length >= shortest; length--) {
    candidates.push(word.slice(0, length));
  }
  return candidates.find((term) => index.term('en', term));
}

function readEnglishWord(text) {
  return {own: new Map(), english: new Map([[termsOfWord(text, 'en')[0], 1]])};
}

function readForeignWord(text, language, index) {
  const terms = termsOfWord(text, language);
  const known = terms.map((term) => index.term(language, term)).filter(Boolean);
  const whole = known.filter(({term}) => term === text);
  const main = language === 'zh' && whole.length > 0 ? whole : known;
  const own = new Map(
    known.map((one) => [one.term, main.includes(one) ? 1 : LETTER_IN_PAIR]),
  );
  const english = learntMeanings(main);
  const isUnheardOf = known[0]?.term !== terms[0] || english.size === 0;
  const cognate = isLatin(text) && isUnheardOf && findCognate(text, index);
  if (cognate) {
    raise(english, cognate, 1);
  }
  return {own, english};
}

/** The glossary knows today's sense, so it adds to the learnt ones. */
function withEntry(words, entry, language) {
  const {glossary, name, synonyms, inScripture} = entry;
  if (glossary === 'elsewhere') {
    return words.map((word) => ({...word, glossary}));
  }
  const isEnglish = language === 'en';
  const scale = isEnglish ? CHANCES.inEnglish : 1;
  const learnt = words.flatMap((word) => [...word.english]);
  const mainTerms = isEnglish ? learnt.map(([term]) => term) : [];
  const heads = mainTerms.length > 0 ? mainTerms : name;
  return heads.map((head, at) => {
    const english = new Map();
    learnt.forEach(([term, chance]) =>
      raise(english, term, chance * CHANCES.learnt),
    );
    name.forEach((term) => raise(english, term, scale));
    synonyms.forEach((term) => raise(english, term, CHANCES.synonym * scale));
    inScripture.forEach((term) =>
      raise(english, term, CHANCES.inScripture * scale),
    );
    heads.forEach((term) => english.delete(term));
    english.set(head, 1);
    const spelt = words.length === heads.length ? [words[at]] : words;
    const own = new Map(spelt.flatMap((word) => [...word.own]));
    return {own, english, glossary};
  });
}

/**
 * Each word as `{own, english, glossary?}`: the chances of its terms in its
 * own language and in English, and the glossary that has it.
 */
export function readWords({index, cutByGlossary}, question, language) {
  const read = (text) =>
    language === 'en'
      ? readEnglishWord(text)
      : readForeignWord(text, language, index);
  // Filipino is often written with English words in it.
  const borrowed = (text) =>
    language === 'tl' ? cutByGlossary(text, 'en')[0]?.entry : undefined;

  return cutByGlossary(question, language)
    .slice(0, MOST_WORDS * 5)
    .flatMap(({text, entry = borrowed(text)}) => {
      const words = contentWords(text, language)
        .flatMap((word) =>
          language === 'zh' && !isLatin(word)
            ? splitChinese(word, index)
            : [word],
        )
        .map(read);
      return entry ? withEntry(words, entry, language) : words;
    })
    .slice(0, MOST_WORDS);
}
