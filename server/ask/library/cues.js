import {isSpaced} from '../../../logic/localization/locales.js';
import {foldWords} from './foldWords.js';

/** Shorter Korean choices would be found across words: 게이 in 어떻게 이기나요. */
const MIN_JOINED_LENGTH = 3;

/** Gives the length of the choice in `{spaced, joined, clauses}` words, or 0. */
function compileChoice(choice, locale) {
  const words = foldWords(choice);
  if (choice.endsWith('.')) {
    return ({clauses}) =>
      clauses.some((clause) => clause.endsWith(words)) ? words.length : 0;
  }
  const isJoined =
    !isSpaced(locale) && (locale !== 'ko' || words.length >= MIN_JOINED_LENGTH);
  if (isJoined) {
    const wanted = words.replaceAll(' ', '');
    return ({joined}) => (joined.includes(wanted) ? wanted.length : 0);
  }
  const wanted = isSpaced(locale)
    ? ` ${words}${choice.endsWith('$') ? ' ' : ''}`
    : words;
  return ({spaced}) => (spaced.includes(wanted) ? wanted.length : 0);
}

/** How many letters may stand between the two sides of `>`. */
const MAX_GAP = {spaced: 10, unspaced: 5};

const compileSides = (part, locale, lists) =>
  part.split(' > ').map((side) =>
    side
      .split('|')
      .flatMap((choice) => lists[choice]?.split('|') ?? choice)
      .map((choice) => ({
        letters: foldWords(choice).replaceAll(' ', ''),
        lengthIn: compileChoice(choice, locale),
      })),
  );

/** Gives the length of the longest choice, or of a pair across `>`, or 0. */
function compilePart([choices, next], locale) {
  if (!next) {
    return (text) => Math.max(...choices.map(({lengthIn}) => lengthIn(text)));
  }
  const gap = MAX_GAP[isSpaced(locale) ? 'spaced' : 'unspaced'];
  return (text) => {
    const [before, after] = [choices, next].map((side) =>
      side.filter(({lengthIn}) => lengthIn(text)).map(({letters}) => letters),
    );
    const pair =
      before.length * after.length > 0 &&
      RegExp(`(${before.join('|')}).{0,${gap}}(${after.join('|')})`).exec(
        text.joined,
      );
    return pair ? pair[1].length + pair[2].length : 0;
  };
}

/** How much of the text a cue accounts for, or 0 if a part is missing. */
function strength(parts, text) {
  let total = 0;
  for (const lengthIn of parts) {
    const length = lengthIn(text);
    if (length === 0) {
      return 0;
    }
    total += length;
  }
  return total;
}

/** The text without the words that hold any of these choices. */
function wordsBeside(choices, text, locale) {
  const [start, end] = locale.startsWith('zh')
    ? ['', '']
    : [isSpaced(locale) ? '(?<!\\S)' : '(?<!\\S)\\S*?', '\\S*'];
  const letters = text.spaced.split('');
  for (const choice of choices.filter(({lengthIn}) => lengthIn(text))) {
    const pattern = RegExp(start + [...choice.letters].join(' ?') + end, 'g');
    for (const {0: found, index} of text.spaced.matchAll(pattern)) {
      letters.fill(' ', index, index + found.length);
    }
  }
  return letters.join('').trim();
}

/**
 * Gives a function from a folded question to the cues in this `field` that it
 * holds, as `{entry, score, rest}`, the one that accounts for most of it first.
 * `rest` is the folded words outside the cue.
 *
 * A cue is parts joined by ` + `, which must all occur. A part is choices
 * joined by `|`, and after ` > ` come choices that must follow closely. The
 * choice `?` stands for all the ways to ask "may I?", and `<kin>` for that list
 * of wording.json. A choice starts a word; with `$` it ends one too, and with
 * `.` a clause. Korean and Chinese ones match anywhere.
 */
export function compileCues(entries, field, wording, locale) {
  const lists = {'?': wording.asksLeave};
  for (const [name, choices] of Object.entries(wording.choices)) {
    lists[`<${name}>`] = choices;
  }
  const cues = entries.flatMap((entry) =>
    (entry[field]?.[locale] ?? []).map((cue) => {
      const parts = cue
        .split(' + ')
        .map((part) => compileSides(part, locale, lists));
      return {
        entry,
        choices: parts.flat(2),
        cue: parts.map((sides) => compilePart(sides, locale)),
      };
    }),
  );
  return ({words, clauses}) => {
    const text = {
      spaced: ` ${words} `,
      joined: words.replaceAll(' ', ''),
      clauses,
    };
    return cues
      .flatMap(({entry, choices, cue}) => {
        const score = strength(cue, text);
        return score > 0
          ? {entry, score, rest: wordsBeside(choices, text, locale)}
          : [];
      })
      .sort((a, b) => b.score - a.score);
  };
}
