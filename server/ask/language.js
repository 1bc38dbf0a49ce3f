import {foldWords, toSimplified} from './library/foldWords.js';
import {toTraditional} from '../../content/writing.js';

const LATIN_LOCALES = ['en', 'es', 'pt', 'tl'];

/** Letters and marks that only one of the four languages writes. */
const TELLTALES = {es: /[¿¡ñ]|ción|(?:qué|cómo|quién)/giu, pt: /[ãõçêô]/giu};

// All of these are in nats: the log of how much likelier one language is.
const TELLTALE_EVIDENCE = 3;
const MAX_WORD_EVIDENCE = 4;
const INTERFACE_HEAD_START = 2.5;
const FRAME_WORD_COUNT = 30;
const UNSEEN_COUNT = 0.3;

const count = (text, pattern) => text.match(pattern)?.length ?? 0;

/** Every string of one locale, however deep it lies. */
function stringsIn(value, locale) {
  if (!value || typeof value !== 'object') {
    return [];
  }
  return locale in value
    ? [value[locale]].flat()
    : Object.values(value).flatMap((item) => stringsIn(item, locale));
}

function countWords({guides, traditions, wording}, locale) {
  const counts = new Map();
  const add = (text, times) => {
    for (const word of foldWords(text.replace(/\[\[.*?]]/g, '')).split(' ')) {
      counts.set(word, (counts.get(word) ?? 0) + times);
    }
  };
  const {frame, personal, common, people} = wording[locale];
  add(stringsIn([guides, traditions], locale).join(' '), 1);
  add(people, 1);
  add(`${frame} ${personal} ${common}`, FRAME_WORD_COUNT);
  return counts;
}

function chineseScript(text, preferred) {
  const changed = (other) =>
    [...other].filter((character) => !text.includes(character)).length;
  const lean = changed(toSimplified(text)) - changed(toTraditional(text));
  if (lean === 0) {
    return preferred.find((locale) => locale.startsWith('zh')) ?? 'zh-Hans';
  }
  return lean > 0 ? 'zh-Hant' : 'zh-Hans';
}

/**
 * Gives `detect(text, preferred)`, the locale that a question is written in.
 * Where the words don't say, it is the first fitting one of `preferred`. The
 * Latin languages are told apart by how often the library uses each word.
 */
export function createLanguageDetector(library) {
  const counts = LATIN_LOCALES.map((locale) => countWords(library, locale));

  function latinLanguage(text, preferred) {
    const expected = preferred.find((locale) => LATIN_LOCALES.includes(locale));
    const scores = LATIN_LOCALES.map(
      (locale) =>
        (locale === expected ? INTERFACE_HEAD_START : 0) +
        (TELLTALES[locale] ? count(text, TELLTALES[locale]) : 0) *
          TELLTALE_EVIDENCE,
    );
    let isKnown = false;
    for (const word of foldWords(text).match(/[a-z]+/g) ?? []) {
      const logs = counts.map((of) => Math.log(of.get(word) ?? UNSEEN_COUNT));
      const floor = Math.max(...logs) - MAX_WORD_EVIDENCE;
      logs.forEach((log, at) => (scores[at] += Math.max(log, floor)));
      isKnown ||= counts.some((of) => of.has(word));
    }
    return isKnown
      ? LATIN_LOCALES[scores.indexOf(Math.max(...scores))]
      : preferred[0];
  }

  return function detect(question, preferred) {
    const text = question.normalize('NFKC');
    const hangul = count(text, /\p{sc=Hangul}/gu);
    const han = count(text, /\p{sc=Han}/gu);
    if (
      hangul + han <= count(text, /\p{sc=Latin}+/gu) - 1 ||
      hangul + han === 0
    ) {
      return latinLanguage(text, preferred);
    }
    // Korean may hold Hanja, but Chinese holds no Hangul.
    return hangul > 0 ? 'ko' : chineseScript(text, preferred);
  };
}
