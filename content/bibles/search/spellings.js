/*
 * How the spelling of each old text differs from today's, as rewrites of a
 * lower-case word. None holds for every word, so each is tried both ways; a
 * result that is no word is never typed, and costs only its row.
 */

/** Marks a rewrite that can make another word, as "voz" makes "vos". */
const GUESS = true;

const GREEK_DIGRAPHS = [
  [/ph/g, 'f'],
  [/([tr])h/g, '$1'],
];

/** Rewrites of whole words that follow no rule, from `old=new` pairs. */
const wholeWords = (pairs) =>
  pairs
    .trim()
    .split(/\s+/)
    .map((pair) => pair.split('='))
    .map(([old, modern]) => [new RegExp(`^${old}$`), modern]);

const ENGLISH = [
  [/^shew/, 'show'],
  [/(?:æ|ae)(?=a|us)/, 'e'],
  [
    /(hon|lab|fav|savi?|neighb|col|val|arm|od|rum|vap|havi|end|rig|arl|lam|ucc|eav)our/,
    '$1or',
  ],
  [/^(sepulch|scept|mit|theat)re/, '$1er'],
  [/^(defen|offen|recompen|preten|licen)ce/, '$1se'],
  [/^(mus|publ|traff|garl|heret|lunat)ick$/, '$1ic'],
  [/^in(?=treat)/, 'en'],
  [/^en(?=quir)/, 'in'],
  [/^ful(?=ness)/, 'full'],
];

const SPANISH = [
  ...wholeWords('bethlehem=belén absalom=absalón samsón=sansón'),
  ...GREEK_DIGRAPHS,
  [/ch(?=[râôû]|$)/g, 'c'],
  [/ch(?=[êî])/g, 'qu'],
  [/([bdfmpstz])\1/g, '$1'],
  [/(?<=..[aeiíé])(?<!^abra)m$/, 'n', GUESS],
  [/^(o|su)bs(?=[ct])/, '$1s'],
  [/^tras(?=[fgp])/, 'trans'],
  [/^ye(?=rb|dr|rr)/, 'hie', GUESS],
  [/^(re|pre)e/, '$1', GUESS],
];

const PORTUGUESE = [
  ...wholeWords(`
    aarão=arão isaac=isaque lot=ló leah=lia goliath=golias jonathan=jônatas
    gideon=gideão gibeon=gibeão bethlehem=belém ishmael=ismael
    quasi=quase cincoenta=cinquenta calix=cálice mezes=meses p[oô]z=pôs dae=dai`),
  [/^ch(?=ald)/, 'c'],
  [/k(?=[eií])/g, 'qu'],
  ...GREEK_DIGRAPHS,
  [/ch(?=[rl]|$)|(?<=[rs])ch(?=[aoã])|(?<=..)ch(?=[aáo].)/g, 'c'],
  [/ch(?=[eéií])/g, 'qu', GUESS],
  [/y/g, 'i'],
  [/([bcdfglmnpt])\1/g, '$1'],
  [/(?<=.)[cp](?=[tç])/g, '', GUESS],
  [/mp(?=[tç])/g, 'n'],
  [/(?<=.)[mg]n/g, 'n'],
  [/^sc(?=[ei])/, 'c'],
  [/^ps(?=a)/, 's'],
  [/(?<=[aeiouáx])h|(?<=^in)h|(?<=^des)h/g, '', GUESS],
  [/^h(?=erv|ombr|ontem|[uú]mid)/, ''],
  [/(?<=[aáoóu])e(?=s?$)/, 'i', GUESS],
  [/[eé]o(?=s?$)/, 'eu'],
  [/(?<=.)z(?!es$)(?=$|[aeiouáã])/g, 's', GUESS],
  [/(?<=..[aeiou])s(?=[aeiouáã])/g, 'z', GUESS],
  [/^e(?=gr|gu|dad)/, 'i'],
  [/(?<=^cr)e(?=[aoá])/, 'i'],
  [/e(?=[aá]s?$)/, 'ei', GUESS],
  [/(?<=.)ou(?=[sdt])/, 'oi'],
  [/(?<=^|[^aeiou])oi(?=[rt])/, 'ou', GUESS],
  [/m(?=[cdfgqstv])/g, 'n'],
  [/(?<=..[eit])u(?=s?$)|(?<=..b)u(?=s?$)/, 'o', GUESS],
  [/(?<=..[dlt])e(?=os?$)/, 'i', GUESS],
  [/(?<=..[bg])o(?=a)/, 'u', GUESS],
  [/(?<=^p?re)s(?=[aeou])/, 'ss', GUESS],
  [/(?<=n)ç/, 's'],
  [/(?<=[aou])g(?=e[is])/, 'j'],
  [/^simi/, 'seme'],
  [/^log(?=ar)/, 'lug'],
  [/^qu(?=atorze|oci)/, 'c'],
  [/an(?=s?$)/, 'ã', GUESS],
  // Hebrew names have lost their last consonant or gained a vowel after it.
  [/(?<=.[aeiouáéó])[bdt]$/, '', GUESS],
  [/(?<=.[aeiou][bdfgt])$/, 'e', GUESS],
  [/(?<=.[aeiou])[ck]$/, 'que', GUESS],
  [/(?<=.[eio])n$/, 'm', GUESS],
];

const FILIPINO = [
  [/c(?=[ei])|z/g, 's', GUESS],
  [/ch|c(?![eih])|qu(?=[ei])/g, 'k'],
  [/j/g, 'h'],
  [/ph|f/g, 'p'],
  [/ph/g, 'f'],
  [/th/g, 't', GUESS],
  [/v/g, 'b'],
  [/x/g, 'ks'],
  [/ll/g, 'ly'],
  [/(?<=^|[aeiour])g(?=e|ip)/g, 'h', GUESS],
  [/ng(?=el)/g, 'ngh'],
  [/(?<=[^aeiou])gu(?=[ei])|^gu(?=[ei])/g, 'g'],
  [/(?<=[^aeiou])i(?=[aeo])/g, 'iy'],
  [/(?<=[^aeiou])iy?(?=[aeo])/g, 'y'],
  [/(?<=[^aeiou])u(?=[aei])/g, 'uw'],
  [/(?<=.[^aeiou])uw?(?=[aei])/g, 'w'],
  [/(?<=.[aio])ng(?=[dlrst])/g, 'n'],
  [/(?<=.[aio])ng(?=[bp])/g, 'm'],
  [/(?<=..)o(?=man|mp|sdi)/, 'u'],
  [/(?<=...k)e(?=$|ng$)/, 'i'],
  [/(?<=a)ye(?=$|ng$)/, 'e'],
];

const REWRITES = {
  kjv: ENGLISH,
  asv: ENGLISH,
  ylt: ENGLISH,
  darby: ENGLISH,
  rv1909: SPANISH,
  alm1911: PORTUGUESE,
  adb1905: FILIPINO,
};

// "from day to day" holds no "today".
const ONE_WORD_TODAY = /(\bfor ever|(?<!day|night) to (day|morrow|night))$/i;

/** Whether the last two `words` are written as one today: "for ever". */
export const endsInOneWord = (translationId, words) =>
  REWRITES[translationId] === ENGLISH && ONE_WORD_TODAY.test(words.join(' '));

// Below these, a guess is as likely another word as the same one respelled.
const LONG_WORD_LETTERS = 5;
const STRAY_RATIO = 3;

function rewrite(word, rewrites) {
  const spellings = new Set([word]);
  for (const [pattern, replacement] of rewrites) {
    for (const spelling of [...spellings]) {
      spellings.add(spelling.replace(pattern, replacement));
    }
  }
  return spellings;
}

/**
 * The word itself, and every way in which it may be spelled today. A guess is
 * dropped if the text prints it as a word of its own, rather than as a stray
 * spelling, like the one "santo" among hundreds of "sancto".
 */
export function modernSpellings(word, translationId, timesPrinted) {
  const rewrites = REWRITES[translationId] ?? [];
  const sure = rewrite(
    word,
    rewrites.filter(([, , isGuess]) => !isGuess),
  );
  const strays =
    word.length >= LONG_WORD_LETTERS ? timesPrinted(word) / STRAY_RATIO : 0;
  return [...rewrite(word, rewrites)].filter(
    (spelling) => sure.has(spelling) || timesPrinted(spelling) <= strays,
  );
}
