import {isChineseWord, isGrammatical, standsAlone} from './chineseWords.js';

/**
 * How words are found in each script. `units(text, wanted?)` lists what might
 * be a word, with the parts of words if the script `hasPartUnits`, and may skip
 * what is not wanted. `find(text, word)` lists where it stands, each place with
 * its `before` and `after`. `suits(entry, place)` says whether grammar lets
 * another word stand there. `isPhrase`, `isNoun` and `isWhole` weed out what
 * only looks like a word, and `unfinished` the clauses that don't read whole.
 */
const LONGEST_NAME = 6;
const LATIN_WORD = /\p{L}+(?:-\p{L}+)*/gu;
const LATIN_START = /(?<![\p{L}-])(?<=(\p{L}*) ?)/uy;
const LATIN_END = /(?![\p{L}-]|['’](?!s\b)\p{L})/uy;
const ARTICLE = /^(?:the|an?|el|la|los|las|[dn]?[oa]s?|aos?|[kns]i|kay|mga)$/;
const SPEECH =
  '(?:sa(?:id|y|ith)|answer|dij|dic|deci|diss|diz|respond|sinab|sabi)';
const PARTICLES =
  /^들?(?:[이가은는을를의과와도만아야]|에(?:게서|게|서)?[는도]?|께서?|으?로|이?[여요며니라]|이?시[니요라며여]|까지|부터|보다|처럼|같이)?$/;

function indexesOf(text, word) {
  const indexes = [];
  for (let at = -1; (at = text.indexOf(word, at + 1)) >= 0;) {
    indexes.push(at);
  }
  return indexes;
}

/** The start of a wanted unit is always wanted too. */
function addPrefixes(units, run, start, wanted) {
  const last = Math.min(run.length, start + LONGEST_NAME);
  for (let end = start + 1; end <= last; end++) {
    const unit = run.slice(start, end);
    if (wanted?.has(unit) === false) {
      return;
    }
    units.push(unit);
  }
}

const latin = {
  units: (text) => text.match(LATIN_WORD) ?? [],
  find: (text, word) =>
    indexesOf(text, word).flatMap((index) => {
      LATIN_START.lastIndex = index;
      LATIN_END.lastIndex = index + word.length;
      const start = LATIN_END.test(text) && LATIN_START.exec(text);
      return start ? [{index, before: start[1].toLowerCase()}] : [];
    }),
  // The word before settles gender, number and "a" or "an". Once may be a typo.
  suits: ({befores, term}, {before}) =>
    term.isName
      ? befores.has(before) || !ARTICLE.test(before)
      : befores.get(before) > 1,
  unfinished: new RegExp(`[?¿]|,\\P{L}*$|${SPEECH}[^:]*:\\P{L}*$`, 'iu'),
  clauseEnd: /(?<=[.;:?!][”’»"]*)\s+/,
  lineLength: [28, 95],
  longestPrompt: 210,
};

const hangul = {
  units(text, wanted) {
    const units = [];
    for (const word of text.match(/[가-힣]+/g) ?? []) {
      addPrefixes(units, word, 0, wanted);
    }
    return units;
  },
  find: (text, word) =>
    indexesOf(text, word).flatMap((index) => {
      const [after] = /^[가-힣]*/.exec(text.slice(index + word.length));
      return /[가-힣]/.test(text.charAt(index - 1)) || !PARTICLES.test(after)
        ? []
        : [{index, after}];
    }),
  // Unlike a verb's stem, a noun mostly stands alone or with a particle.
  isNoun: ({term, places, sample}) =>
    places.length >= sample.length * 0.6 &&
    (term.isName || places.some(({after}) => /^들?[을를의]$/.test(after))),
  hasPartUnits: true,
  // A particle's form depends on the sound that it follows.
  suits: ({afters}, {after}) => afters.has(after),
  unfinished: /\?|[^라다서]\P{L}*$/u,
  clauseEnd:
    /(?<=(?:[니더지노리이]라|[도로이]다|소서|느냐|리요|지어다|[가로]라사대|가로되)[.?!]?)\s+(?!하|함)/,
  lineLength: [14, 52],
  longestPrompt: 110,
};

const han = {
  units(text, wanted) {
    const units = [];
    for (const run of text.match(/\p{sc=Han}+/gu) ?? []) {
      for (let start = 0; start < run.length; start++) {
        addPrefixes(units, run, start, wanted);
      }
    }
    return units;
  },
  find: (text, word) =>
    indexesOf(text, word).map((index) => ({
      index,
      before: text.charAt(index - 1),
      after: text.charAt(index + word.length),
    })),
  // A single character must often be seen alone, as 油 is and 怜 is not.
  isNoun: ({term, text, places}) =>
    text.length > 1 ||
    term.fitsAnywhere ||
    places.filter(standsAlone).length >= places.length * 0.08,
  hasPartUnits: true,
  suits: ({befores, afters, term}, {before, after}) =>
    term.isName
      ? afters.has(after) || !/[人地王山]/.test(after)
      : afters.has(after) && (befores.has(before) || isGrammatical(before)),
  unfinished: /？|[，：、]\P{L}*$/u,
  clauseEnd: /(?<=[。；：？！][」』”’]*)(?![」』”’])/,
  lineLength: [10, 30],
  longestPrompt: 70,
  isWhole: isChineseWord,
  isPhrase: (unit, {isName}) =>
    /[的在和个個是了]|.[上中王年]|先知./.test(unit) ||
    (isName ? /^.$|人.|[地山]$/ : /.[里裡边邊]$/).test(unit),
};

export const SCRIPTS = {latin, hangul, hans: han, hant: han};
