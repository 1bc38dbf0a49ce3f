const PARTICLES =
  '들|께서|에게서|에게|에서|으로|부터|까지|처럼|보다|이란|이라|이나|은|는|이|가|을|를|의|에|께|와|과|로|도|만|란';
const VERB_ENDINGS =
  '(?:으?[시셨신실]|[었았였겠])*(?:으?(?:면|며|니|니라|리라|리니|려면|라|매|사)|[어아](?:요|야|서|도)?|[습읍]니[다까]|나요|[을는은]까요|는데|고|지|게|기|다|던|음)';
const LIGHT_VERB = /(?<=..)[하한할함합해했되된될됩됐입인였].*$/;
const PARTICLES_AT_END = new RegExp(`(?<=..)(?:${PARTICLES})+$`);
const VERB_ENDING_AT_END = new RegExp(`(?<=..)(?:${VERB_ENDINGS})$`);
const ONE_SYLLABLE_STEM = new RegExp(
  `^.(?:(?:${PARTICLES})*|${VERB_ENDINGS})$`,
);

export const pairsOf = (letters) =>
  Array.from({length: letters.length - 1}, (_, at) =>
    letters.slice(at, at + 2),
  );

/** The syllable pairs of a word's stem, and the stem if it may be just one. */
export function koreanTerms(word) {
  const stem = word
    .replace(LIGHT_VERB, '')
    .replace(PARTICLES_AT_END, '')
    .replace(VERB_ENDING_AT_END, '');
  return ONE_SYLLABLE_STEM.test(word)
    ? [word[0], ...pairsOf(word.slice(0, 2))]
    : pairsOf(stem);
}

/** Vowels that an ending has merged with, as jamo: 바꾸 + 었 is 바꿨. */
const UNMERGED = {'\u116a': '\u1169', '\u116f': '\u116e', '\u1167': '\u1175'};
const LAST_VOWEL = /([\u1161-\u1175])[\u11a8-\u11c2]?$/;

/**
 * What the stem of an unknown word may be, longest first: each of its
 * beginnings, less what an ending has left in the last syllable.
 */
export const koreanStems = (word) =>
  [...word]
    .map((_, at) =>
      word
        .slice(0, at + 1)
        .normalize('NFD')
        .replace(LAST_VOWEL, (__, vowel) => UNMERGED[vowel] ?? vowel)
        .normalize('NFC'),
    )
    .slice(1)
    .reverse();
