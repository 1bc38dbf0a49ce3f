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

/**
 * A cue is parts joined by ` + `, which must all occur. A part is choices
 * joined by `|`. The choice `?` stands for all the ways to ask "may I?", and
 * `<kin>` for that list of wording.json. A choice starts a word, and with `$`
 * it ends one too; Korean and Chinese ones match anywhere.
 */
const compileCue = (cue, locale, lists) =>
  cue.split(' + ').map((part) =>
    part
      .split('|')
      .flatMap((choice) => lists[choice]?.split('|') ?? choice)
      .map((choice) => compileChoice(choice, locale)),
  );

/** How much of the text a cue accounts for, or 0 if a part is missing. */
function strength(cue, text) {
  let total = 0;
  for (const choices of cue) {
    const longest = Math.max(...choices.map((lengthIn) => lengthIn(text)));
    if (longest === 0) {
      return 0;
    }
    total += longest;
  }
  return total;
}

/**
 * Gives a function from folded words to the entry whose cues in this `field`
 * account for most of them, as `{entry, score}`, or null.
 */
export function compileCues(entries, field, wording, locale) {
  const lists = {'?': wording.asksLeave};
  for (const [name, choices] of Object.entries(wording.choices)) {
    lists[`<${name}>`] = choices;
  }
  const cues = entries.flatMap((entry) =>
    (entry[field]?.[locale] ?? []).map((cue) => ({
      entry,
      cue: compileCue(cue, locale, lists),
    })),
  );
  return (words) => {
    const text = {spaced: ` ${words} `, joined: words.replaceAll(' ', '')};
    let best = null;
    for (const {entry, cue} of cues) {
      const score = strength(cue, text);
      best = score > (best?.score ?? 0) ? {entry, score} : best;
    }
    return best;
  };
}
