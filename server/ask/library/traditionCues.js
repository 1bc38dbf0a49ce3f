import {foldWords, isSpaced} from './foldWords.js';

function compileChoice(choice, locale) {
  const words = foldWords(choice);
  return isSpaced(locale)
    ? ` ${words}${choice.endsWith('$') ? ' ' : ''}`
    : words.replaceAll(' ', '');
}

/**
 * A cue is parts joined by ` + `, which must all occur. A part is choices
 * joined by `|`, and the choice `?` stands for all the ways to ask "may I?".
 * A choice starts a word, and with `$` it ends one too; Korean and Chinese
 * ones match anywhere, however the question is spaced.
 */
const compileCue = (cue, locale, asksLeave) =>
  cue.split(' + ').map((part) =>
    part
      .split('|')
      .flatMap((choice) => (choice === '?' ? asksLeave.split('|') : choice))
      .map((choice) => compileChoice(choice, locale)),
  );

/** How much of the text a cue accounts for, or 0 if a part is missing. */
function strength(cue, text) {
  let total = 0;
  for (const choices of cue) {
    const found = choices.filter((choice) => text.includes(choice));
    if (found.length === 0) {
      return 0;
    }
    total += Math.max(...found.map((choice) => choice.length));
  }
  return total;
}

/**
 * Gives a function from folded words to the contested question that they raise,
 * by the entries' `cues` or their `looseCues`.
 */
export function compileTraditions({traditions, wording}, field, locale) {
  const {asksLeave} = wording[locale];
  const cues = traditions.flatMap((entry) =>
    (entry[field]?.[locale] ?? []).map((cue) => ({
      entry,
      cue: compileCue(cue, locale, asksLeave),
    })),
  );
  return (words) => {
    const text = isSpaced(locale) ? ` ${words} ` : words.replaceAll(' ', '');
    let best = {entry: null, score: 0};
    for (const {entry, cue} of cues) {
      const score = strength(cue, text);
      best = score > best.score ? {entry, score} : best;
    }
    return best.entry;
  };
}
