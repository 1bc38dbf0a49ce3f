const PREFIX =
  /^(?:pinaka|nakikipag|makikipag|pakikipag|nakipag|makipag|nakapag|makapag|nangag|mangag|magsi|nagsi|ipinag|ipag|pinag|[mnp]agpa|[mnp]agka|[mn]aka|ipina|ipa|[mnp]ag|[mnp]ang|[mn]ai|[mnp]a|ka|um|ini|in|i)(?=[a-z]{4})/;
const INFIX = /^([^aiu])(?:um|in)(?=[aiu][a-z]{2})/;
const DOUBLED_SYLLABLE = /^([^aiu]?[aiu])\1(?=[a-z]{2})/;
const SUFFIX = /(?<=[a-z]{4})h?[ai]n$/;
const LINKER = /(?<=[a-z]{2}[aiu])ng$/;

/** One spelling for 1905 and today: Dios and Diyos, Cristo and Kristo. */
const respell = (word) =>
  word
    .replace(/(?<=[tp])h/g, '')
    .replace(/qu|c(?![eih])/g, 'k')
    .replace(/[cz]/g, 's')
    .replace(/j/g, 'h')
    .replace(/v/g, 'b')
    .replace(/f/g, 'p')
    .replace(/r/g, 'd')
    .replace(/e/g, 'i')
    .replace(/o/g, 'u')
    .replace(/(?<=[^aiu])i?y(?=[au])/g, 'i')
    .replace(/(?<=[^aiu])u?w(?=[ai])/g, 'u');

const rootOf = (word) =>
  word
    .replace(INFIX, '$1')
    .replace(PREFIX, '')
    .replace(INFIX, '$1')
    .replace(DOUBLED_SYLLABLE, '$1')
    .replace(SUFFIX, '');

/**
 * The word and a guess at its root. Without a dictionary the guess is
 * sometimes wrong, so the word itself is kept beside it.
 */
export function tagalogTerms(word) {
  // After a vowel the linker is -ng; after n it is only -g.
  const unlinked = respell(word).replace(/(?<=[a-z]{3}[aiu]n)g$/, '');
  const bare = respell(word).replace(LINKER, '');
  return [...new Set([unlinked, rootOf(unlinked), rootOf(bare)])];
}
