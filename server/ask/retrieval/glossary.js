/**
 * Today's words, which the old Bibles lack. A glossary's line is one subject:
 * `English, synonyms > the Bible's words | es | pt | tl | ko | zh`. In the
 * glossary of passages' names, references stand after the `>`.
 */
import {rangesIn, readTable} from '../../../content/ask/index/tables.js';
import {
  foldText,
  isStopWord,
  LANGUAGES,
  splitWords,
  termsOf,
  termsOfWord,
} from '../../../content/ask/index/text/terms.js';
import {isSpaced} from '../../../logic/localization/locales.js';

const GLOSSARIES = ['passages', 'life', 'faith', 'plain', 'elsewhere'];

/** Shorter stems join unrelated words, such as "casa" and "casarse". */
const SHORTEST_SAFE_STEM = 5;

function readEntries(glossary) {
  return readTable(`glossary/${glossary}.txt`).map(([english, ...others]) => {
    const [names, inScripture = ''] = english.split('>');
    const [name, ...synonyms] = names.split(',');
    const isPassage = glossary === 'passages';
    return {
      glossary,
      name: termsOf(name, 'en'),
      synonyms: termsOf(synonyms.join(), 'en'),
      inScripture: isPassage ? [] : termsOf(inScripture, 'en'),
      ranges: isPassage ? rangesIn(inScripture) : [],
      phrases: [names, ...others],
    };
  });
}

const phrasesOf = (entries, language) =>
  entries.flatMap((entry) =>
    entry.phrases[LANGUAGES.indexOf(language)]
      .split(',')
      .map((phrase) => ({entry, words: splitWords(foldText(phrase, language))}))
      .filter(({words}) => words.length > 0),
  );

function keyOf(word, language) {
  const terms = termsOfWord(word, language);
  const stem = terms.at(-1);
  if (stem.length >= SHORTEST_SAFE_STEM) {
    return stem;
  }
  return language === 'tl' ? terms[0] : word.replace(/(?<=...)s$/, '');
}

/** Function words may stand between the words of a phrase. */
function endOfPhrase(keys, tokens, start) {
  let at = start;
  for (const key of keys) {
    while (at > start && tokens[at]?.isStop && tokens[at].key !== key) {
      at += 1;
    }
    if (tokens[at++]?.key !== key) {
      return null;
    }
  }
  return at;
}

function spacedFinder(phrases, language) {
  const keyed = phrases
    .map(({entry, words}) => ({
      entry,
      spelling: words.join(' '),
      keys: words.map((word) => keyOf(word, language)),
    }))
    .sort((a, b) => b.keys.length - a.keys.length);
  return (folded) => {
    const tokens = splitWords(folded).map((word) => ({
      word,
      key: keyOf(word, language),
      isStop: isStopWord(word, language),
    }));
    const pieces = [];
    for (let at = 0; at < tokens.length;) {
      const fitting = keyed.filter(({keys}) => endOfPhrase(keys, tokens, at));
      const end = fitting[0]
        ? endOfPhrase(fitting[0].keys, tokens, at)
        : at + 1;
      const text = tokens
        .slice(at, end)
        .map(({word}) => word)
        .join(' ');
      // Entries may share a stem, as "kill" and "murder" do in Filipino.
      const found =
        fitting.find(({spelling}) => spelling === text) ?? fitting[0];
      pieces.push({text, entry: found?.entry});
      at = end;
    }
    return pieces;
  };
}

/** A Korean phrase starts a word and takes its ending; spacing is ignored. */
function unspacedFinder(phrases, language) {
  const entries = new Map(
    phrases.map(({entry, words}) => [words.join(''), entry]),
  );
  const choices = [...entries.keys()]
    .sort((a, b) => b.length - a.length)
    .map((phrase) => [...phrase].join(' ?'))
    .join('|');
  const pattern = new RegExp(
    language === 'ko' ? `(?<![가-힣])(${choices})[가-힣]*` : `(${choices})`,
    'g',
  );
  return (folded) => {
    const pieces = [];
    let from = 0;
    for (const {0: text, 1: phrase, index} of folded.matchAll(pattern)) {
      pieces.push(
        {text: folded.slice(from, index)},
        {text, entry: entries.get(phrase.replaceAll(' ', ''))},
      );
      from = index + text.length;
    }
    return [...pieces, {text: folded.slice(from)}];
  };
}

/** Gives a function that cuts a text into pieces `{text, entry?}`. */
export function openGlossary() {
  const entries = GLOSSARIES.flatMap(readEntries);
  const finders = Object.fromEntries(
    LANGUAGES.map((language) => {
      const finder = isSpaced(language) ? spacedFinder : unspacedFinder;
      return [language, finder(phrasesOf(entries, language), language)];
    }),
  );
  return (text, language) => finders[language](foldText(text, language));
}
