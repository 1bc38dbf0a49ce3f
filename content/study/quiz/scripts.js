/**
 * How words are found in each script. `units(text)` lists what might be a
 * word. `find(text, word)` lists where it stands whole, each place with the
 * `before` and `after` that a word put there must be able to take. `fit` says
 * how well another word suits a place, from 0 (not at all) to 2. `phrase` and
 * `isNoun` weed out what only looks like a word.
 */
const LONGEST_NAME = 6;
const LATIN_WORD = /\p{L}+(?:-\p{L}+)*/gu;
const PARTICLES =
  /^들?(?:[이가은는을를의과와도만아야]|에(?:게서|게|서)?[는도]?|께서?|으?로|이?[여요며니라]|이?시[니요라며여]|까지|부터|보다|처럼|같이)?$/;

function indexesOf(text, word) {
  const indexes = [];
  for (let at = -1; (at = text.indexOf(word, at + 1)) >= 0;) {
    indexes.push(at);
  }
  return indexes;
}

function addPrefixes(units, run) {
  for (let end = 1; end <= Math.min(run.length, LONGEST_NAME); end++) {
    units.add(run.slice(0, end));
  }
}

const latin = {
  units: (text) => new Set(text.match(LATIN_WORD)),
  find: (text, word) =>
    indexesOf(text, word).flatMap((index) => {
      const left = text.slice(Math.max(0, index - 20), index);
      const right = text.substr(index + word.length, 20);
      if (
        /[\p{L}-]$/u.test(left) ||
        /^(?:[\p{L}-]|['’](?!s\b)\p{L})/u.test(right)
      ) {
        return [];
      }
      const before = /\p{L}*(?= ?$)/u.exec(left)[0].toLowerCase();
      return [{index, before, after: /^ ?(\p{L}*)/u.exec(right)[1]}];
    }),
  // The word before settles gender, number and "a" or "an".
  fit: (before, after) => before && before + after,
  clauseEnd: /(?<=[.;:?!][”’»"]*)\s+/,
  lineLength: [28, 95],
  longestPrompt: 210,
};

const hangul = {
  units(text) {
    const units = new Set();
    text.match(/[가-힣]+/g)?.forEach((word) => addPrefixes(units, word));
    return units;
  },
  find: (text, word) =>
    indexesOf(text, word).flatMap((index) => {
      const [after] = /^[가-힣]*/.exec(text.slice(index + word.length));
      const left = text.slice(Math.max(0, index - 3), index);
      return /[가-힣]$/.test(left) || !PARTICLES.test(after)
        ? []
        : [{index, before: left, after}];
    }),
  // A noun is seen with several particles, and has none of its own.
  isNoun: ({afters}) => [...afters].filter(Boolean).length >= 2,
  // A particle's form depends on the sound that it follows.
  fit: (before, after) => after && before + after,
  clauseEnd:
    /(?<=(?:[니더지노리이]라|[도로이]다|소서|느냐|리요|지어다|[가로]라사대|가로되)[.?!]?)\s+(?!하|함)/,
  lineLength: [14, 52],
  longestPrompt: 110,
};

const han = {
  units(text) {
    const units = new Set();
    for (const run of text.match(/\p{sc=Han}+/gu) ?? []) {
      for (let start = 0; start < run.length; start++) {
        addPrefixes(units, run.slice(start));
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
  fit: (before, after) => before + after,
  clauseEnd: /(?<=[。；：？！][」』”’]*)(?![」』”’])/,
  lineLength: [10, 30],
  longestPrompt: 70,
  isUnspaced: true,
  phrase: /[的在和个個是了]|.[上里裡中王]$/,
};

export const SCRIPTS = {latin, hangul, hans: han, hant: han};
