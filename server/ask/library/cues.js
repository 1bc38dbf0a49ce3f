import {foldWords, isSpaced} from './foldWords.js';

/** Shorter Korean choices would be found across words: 게이 in 어떻게 이기나요. */
const MIN_JOINED_LENGTH = 3;

/** Gives the length of the choice in `{spaced, joined}` words, or 0. */
function compileChoice(choice, locale) {
  const words = foldWords(choice);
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

/** Gives the length of the longest choice, or of a pair across `>`, or 0. */
function compilePart(part, locale, lists) {
  const [choices, next] = part.split(' > ').map((side) =>
    side
      .split('|')
      .flatMap((choice) => lists[choice]?.split('|') ?? choice)
      .map((choice) => ({
        letters: foldWords(choice).replaceAll(' ', ''),
        lengthIn: compileChoice(choice, locale),
      })),
  );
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

/**
 * Gives a function from folded words to the cues in this `field` that they
 * hold, as `{entry, score}`, the one that accounts for most of them first.
 *
 * A cue is parts joined by ` + `, which must all occur. A part is choices
 * joined by `|`, and after ` > ` come choices that must follow closely. The
 * choice `?` stands for all the ways to ask "may I?", and `<kin>` for that list
 * of wording.json. A choice starts a word, and with `$` it ends one too; Korean
 * and Chinese ones match anywhere.
 */
export function compileCues(entries, field, wording, locale) {
  const lists = {'?': wording.asksLeave};
  for (const [name, choices] of Object.entries(wording.choices)) {
    lists[`<${name}>`] = choices;
  }
  const cues = entries.flatMap((entry) =>
    (entry[field]?.[locale] ?? []).map((cue) => ({
      entry,
      cue: cue.split(' + ').map((part) => compilePart(part, locale, lists)),
    })),
  );
  return (words) => {
    const text = {spaced: ` ${words} `, joined: words.replaceAll(' ', '')};
    return cues
      .map(({entry, cue}) => ({entry, score: strength(cue, text)}))
      .filter(({score}) => score > 0)
      .sort((a, b) => b.score - a.score);
  };
}
