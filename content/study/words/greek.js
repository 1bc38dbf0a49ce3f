const LETTERS = new Map(
  `αa βb γg δd εe ζz ηē θth ιi κk λl μm νn ξx οo πp ρr σs ςs τt υy φph χch ψps ωō`
    .split(' ')
    .map((pair) => [pair[0], pair.slice(1)]),
);
const ROUGH_BREATHING = '\u0314';
const DIAERESIS = '\u0308';

/** A Greek word in Latin letters, in the style of the SBL handbook. */
export function transliterateGreek(word) {
  const decomposed = word.normalize('NFD');
  let latin = decomposed
    .toLowerCase()
    .replace(/[᾽’ʼ᾿]/g, '’')
    .replace(new RegExp(`(?!${DIAERESIS})[^α-ω’ ]`, 'g'), '')
    .replace(/γ(?=[γκξχ])/g, 'n')
    .replace(/(?<=[αεηο])υ(?!\u0308)|υ(?=ι)/g, 'u')
    .replace(/[α-ω]/g, (letter) => LETTERS.get(letter))
    .normalize('NFC')
    .trim();
  if (decomposed.includes(ROUGH_BREATHING)) {
    latin = latin.startsWith('r') ? `rh${latin.slice(1)}` : `h${latin}`;
  }
  return /^\P{L}*\p{Lu}/u.test(decomposed)
    ? latin.charAt(0).toUpperCase() + latin.slice(1)
    : latin;
}
