import {wordSet} from './lexer.js';

// The small words of a reference in all seven locales, without their accents.

export const ORDINALS = [
  '1 i first primera primero primer primeira primeiro una unang',
  '2 ii second segunda segundo ikalawa ikalawang pangalawang',
  '3 iii third tercera tercero tercer terceira terceiro ikatlo ikatlong',
  '4 iv fourth cuarto quarto',
].map(wordSet);

export const ORDINAL_ENDINGS = wordSet(
  '. ° st nd rd th a o ra ro da do er era ero',
);

/** What may stand before a name: "the Gospel according to St. John". */
export const TITLE_WORDS = wordSet(`
  . the book gospel letter epistle of to according st saint paul
  el la los libro evangelio carta epistola de del segun a san s
  o livro evangelho segundo do dos aos sao
  ang aklat ebanghelyo mabuting balita sulat ayon ng ni kay sa`);

export const CHAPTER_WORDS = wordSet(`
  chapter chapters chap ch capitulo capitulos cap kabanata kab 第 제`);
export const CHAPTER_MARKS = wordSet('章 篇 장 편');

export const VERSE_WORDS = wordSet(`
  v vv vs ver verse verses versiculo versiculos verso versos vers
  talata bersikulo`);
export const VERSE_MARKS = wordSet('节 節 절');
export const NUMBER_PREFIXES = wordSet('第 제');
export const VERSE_PARTS = wordSet('a b c');
export const TO_CHAPTER_END = wordSet('ff ss');

export const COLONS = wordSet(': ∶');
export const PERIOD = wordSet('.');
export const COMMA = wordSet(',');
export const AFTER_NAME = wordSet('. 》 〉 」 』');
// In prose, "John, 3 of us came" is no citation.
export const AFTER_TYPED_NAME = new Set([...AFTER_NAME, ',', ':']);
export const DASHES = wordSet('- ‐ ‒ – — ― − ~ 〜 ∼ 至 到');
export const RANGE_WORDS = wordSet(
  'to through thru a al hasta ao ate hanggang',
);
export const KOREAN_FROM = wordSet('부터 에서');
export const LIST_WORDS = wordSet(', 、 & and y e 和 与 與 及 와 과');
// Filipino for "and" is an English word, and Acts in Portuguese.
export const FILIPINO_LIST_WORDS = new Set([...LIST_WORDS, 'at']);

const VERSIONS = wordSet(`
  bsb web kjv asv ylt darby niv esv nlt nkjv nasb nrsv nrsvue rsv csb hcsb net
  amp msg nab nabre gnt cev lsb
  rv rvr rva rvc vbl nvi ntv lbla nbla dhh tla
  blivre alm arc ara acf naa nvt ntlh adb mbb mbbtag asnd
  개역한글 국한문 개역개정 개역 새번역 공동번역 krv nkrv
  和合本 新译本 新譯本 cuv cuvs cuvt cunp`);

/** What may follow a pasted citation, without spaces or marks: "(RVR1960)". */
export const CITATION_ENDING = new RegExp(
  `^(까지)?(말씀)?((${[...VERSIONS].join('|')})(60|95|\\d{4})?)?$`,
);
