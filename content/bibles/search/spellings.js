/**
 * How the spelling of each old text differs from today's, as rewrites of a
 * lower-case word. None holds for every word, so each is tried both ways; a
 * result that is no word is never typed, and costs only its row.
 */
const GREEK_DIGRAPHS = [
  [/ph/g, 'f'],
  [/([tr])h/g, '$1'],
];

const SPANISH = [
  ...GREEK_DIGRAPHS,
  [/ch(?=[râôû]|$)/g, 'c'],
  [/ch(?=[êî])/g, 'qu'],
  [/([bdfmpst])\1/g, '$1'],
  [/(?<=..[aeiíé])m$/, 'n'],
  [/^(o|su)bs(?=[ct])/, '$1s'],
  [/^tras(?=[fgp])/, 'trans'],
  [/^ye(?=rb|dr|rr)/, 'hie'],
  [/^(re|pre)e/, '$1'],
];

const PORTUGUESE = [
  ...GREEK_DIGRAPHS,
  [/ch(?=[rl]|$)|(?<=[rs])ch(?=[aoã])|(?<=..)ch(?=[aáo].)/g, 'c'],
  [/ch(?=[eéií])/g, 'qu'],
  [/y/g, 'i'],
  [/([bcdfglmnpt])\1/g, '$1'],
  [/(?<=.)[cp](?=[tç])/g, ''],
  [/mp(?=[tç])/g, 'n'],
  [/(?<=.)[mg]n/g, 'n'],
  [/^sc(?=[ei])/, 'c'],
  [/^ps(?=a)/, 's'],
  [/(?<=[aeiouáx])h|(?<=^in)h|(?<=^des)h/g, ''],
  [/^h(?=erv|ombr|ontem|[uú]mid)/, ''],
  [/(?<=[aáoóu])e(?=s?$)/, 'i'],
  [/[eé]o(?=s?$)/, 'eu'],
  [/(?<=..)z(?=$|[aeiouáã])/g, 's'],
  [/(?<=..[aeiou])s(?=[aeiouáã])/g, 'z'],
  [/^e(?=gr|gu|dad)/, 'i'],
  [/(?<=^cr)e(?=[aoá])/, 'i'],
  [/e(?=[aá]s?$)/, 'ei'],
  [/(?<=..)ou(?=[sdt])/, 'oi'],
  [/^log(?=ar)/, 'lug'],
  [/^qu(?=atorze|oci)/, 'c'],
  [/an(?=s?$)/, 'ã'],
];

const FILIPINO = [
  [/c(?=[ei])|z/g, 's'],
  [/ch|c(?![eih])|qu(?=[ei])/g, 'k'],
  [/j/g, 'h'],
  [/ph|f/g, 'p'],
  [/ph/g, 'f'],
  [/th/g, 't'],
  [/v/g, 'b'],
  [/x/g, 'ks'],
  [/ll/g, 'ly'],
  [/(?<=^|[aeiour])g(?=e)/g, 'h'],
  [/ng(?=el)/g, 'ngh'],
  [/(?<=[^aeiou])gu(?=[ei])|^gu(?=[ei])/g, 'g'],
  [/(?<=[^aeiou])i(?=[aeo])/g, 'iy'],
  [/(?<=..[^aeiou])iy?(?=[aeo])/g, 'y'],
  [/(?<=[^aeiou])u(?=[aei])/g, 'uw'],
  [/(?<=.[^aeiou])uw?(?=[aei])/g, 'w'],
  [/(?<=[^aeiou]a|si)ng(?=[dlrst])/g, 'n'],
  [/(?<=[^aeiou]a|si)ng(?=[bp])/g, 'm'],
  [/(?<=...k)e(?=$|ng$)/, 'i'],
  [/(?<=a)ye(?=$|ng$)/, 'e'],
];

const REWRITES = {rv1909: SPANISH, alm1911: PORTUGUESE, adb1905: FILIPINO};

/** The word itself, and every way in which it may be spelled today. */
export function modernSpellings(word, translationId) {
  const spellings = new Set([word]);
  for (const [pattern, replacement] of REWRITES[translationId] ?? []) {
    for (const spelling of [...spellings]) {
      spellings.add(spelling.replace(pattern, replacement));
    }
  }
  return spellings;
}
