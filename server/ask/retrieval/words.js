/** Finds the words of a question, and what each may mean in English. */
import {koreanStems} from '../../../content/ask/index/text/korean.js';
import {
  contentWords,
  isLatin,
  termsOfWord,
} from '../../../content/ask/index/text/terms.js';
import {splitChinese} from './chineseWords.js';

const MOST_WORDS = 40;
const LETTER_IN_PAIR = 0.3;

/** How far each kind of meaning stands for a word, where 1 is the word. */
const CHANCES = {learnt: 0.7, synonym: 0.4, inScripture: 0.7, inEnglish: 0.6};

const SHORTEST_NAME = 4;
const FAMILIAR_NAME_USES = 15;
const SHORTEST_COGNATE = 5;
const LONGEST_COGNATE_ENDING = 4;

const certainty = (known) => known?.english[0]?.[1] ?? 0;

const raise = (weights, term, weight) =>
  weights.set(term, Math.max(weights.get(term) ?? 0, weight));

/** The lexicon's meanings, from the terms that are surest of theirs. */
function learntMeanings(terms) {
  const meanings = new Map();
  const surest = Math.max(...terms.map(certainty));
  for (const known of terms) {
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

/** A Bible name in its English spelling, which Filipino keeps: "Cain". */
function englishName(word, index) {
  const known = index.term('en', termsOfWord(word, 'en')[0]);
  const isFamiliar = known?.isName && known.uses >= FAMILIAR_NAME_USES;
  return isFamiliar && word.length >= SHORTEST_NAME ? known.term : null;
}

function knownTerms(text, language, index) {
  const lookUp = (terms) =>
    terms.map((term) => index.term(language, term)).filter(Boolean);
  const known = lookUp(termsOfWord(text, language));
  return language === 'ko' && !known.some(certainty)
    ? [...known, ...lookUp(koreanStems(text)).slice(0, 1)]
    : known;
}

function readForeignWord(text, language, index) {
  const known = knownTerms(text, language, index);
  const whole = known.filter(({term}) => term === text);
  const main = language === 'zh' && whole.length > 0 ? whole : known;
  const own = new Map(
    known.map((one) => [one.term, main.includes(one) ? 1 : LETTER_IN_PAIR]),
  );
  const name = language === 'tl' && englishName(text, index);
  if (name) {
    return {own, english: new Map([[name, 1]])};
  }
  const english = learntMeanings(main);
  // A Filipino root is a guess, and says little if the word itself is unknown.
  const isGuessed =
    language === 'tl' && known[0]?.term !== termsOfWord(text, language)[0];
  const isUnheardOf = isGuessed || english.size === 0;
  const cognate = isLatin(text) && isUnheardOf && findCognate(text, index);
  if (cognate) {
    raise(english, cognate, 1);
  }
  return {own, english};
}

/** The glossary knows today's sense, so it adds to the learnt ones. */
function withEntry(words, entry, language) {
  const {glossary, name, synonyms, inScripture, ranges} = entry;
  if (glossary === 'elsewhere') {
    return words.map((word) => ({...word, glossary}));
  }
  const isEnglish = language === 'en';
  const scale = isEnglish ? CHANCES.inEnglish : 1;
  // The words of a passage's name don't have their usual senses.
  const isTitle = ranges.length > 0 && !isEnglish;
  const learnt = isTitle ? [] : words.flatMap((word) => [...word.english]);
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
    return {own, english, glossary, ranges};
  });
}

/**
 * Each word as `{own, english, glossary?, ranges?}`: the chances of its terms
 * in its own language and in English, the glossary that has it, and the
 * passages whose name it is part of.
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
