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
