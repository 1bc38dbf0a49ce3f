import {TRADITIONAL_FORMS} from './traditionalForms.js';

/** Longer runs are cut, so that no pattern's cost grows with a word's square. */
const LONG_RUN = /[a-z0-9]{40}/g;

const DIGITS = {0: 'o', 1: 'i', 3: 'e', 4: 'a'};

/** Chat spellings, in all the Latin languages at once. */
const SHORT_FORMS = new Map(
  (
    'u:you,ur:your,wnt:want,wana:wanna,dnt:dont,dun:dont,cnt:cant,kil:kill,meself:myself,hurtin:hurting,livin:living,cuttin:cutting,hittin:hitting,endin:ending,thinkin:thinking,evry1:everyone,no1:nobody,tonite:tonight,4ever:forever,w:with,abt:about,' +
    'q:que,k:que,ke:que,kiero:quiero,qiero:quiero,kisiera:quisiera,bivir:vivir,vibir:vivir,pa:para,' +
    'vc:voce,n:nao,naum:nao,qro:quero,kero:quero,qria:queria,mto:muito,td:tudo,tds:todos,ngm:ninguem,cmg:comigo,hj:hoje,' +
    'aq:ako,aqo:ako,aku:ako,qo:ko,kng:kung,gsto:gusto,gus2:gusto,ayuko:ayoko,ayoq:ayoko,nlng:na lang,nalang:na lang,nlang:na lang,lng:lang,hnd:hindi,hndi:hindi,wla:wala,wlang:walang,nya:niya,mamaty:mamatay'
  )
    .split(',')
    .map((pair) => pair.split(':')),
);

/** Words that matter enough to be read through one slip of the thumb. */
const KEY_WORDS = (
  'suicide suicidal myself anymore disappear overdose husband boyfriend stepdad abusive molested bruises threatens strangled ' +
  'suicidio suicidarme matarme desaparecer pastillas padrastro amenaza golpea padrasto namorado remedios ' +
  'magpakamatay mamatay mabuhay sinasaktan binubugbog'
).split(' ');

function isOneSlipFrom(word, key) {
  let at = 0;
  while (at < word.length && word[at] === key[at]) {
    at += 1;
  }
  const swapped = key.slice(0, at) + key[at + 1] + key[at] + key.slice(at + 2);
  // A changed last letter is more often another form of the word.
  return (
    at > 0 &&
    at < key.length - 1 &&
    (word === swapped ||
      word.slice(at) === key.slice(at + 1) ||
      word.slice(at + 1) === key.slice(at) ||
      word.slice(at + 1) === key.slice(at + 1))
  );
}

function respell(typed) {
  const word = typed
    .replace(/[a-z][0134](?=[a-z])/g, ([a, digit]) => a + DIGITS[digit])
    .replace(/([a-z])\1{2,}/g, '$1');
  return (
    SHORT_FORMS.get(word) ??
    (KEY_WORDS.includes(word)
      ? word
      : (KEY_WORDS.find((key) => isOneSlipFrom(word, key)) ?? word))
  );
}

function simplify(character) {
  const at = TRADITIONAL_FORMS.indexOf(character);
  return at % 2 === 0 ? TRADITIONAL_FORMS[at + 1] : character;
}

/** Lower-case words without accents or punctuation, a space on each side. */
export function foldForCare(text) {
  const words = text
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}'’`]/gu, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[\u4e00-\u9fff]/g, simplify)
    .replace(LONG_RUN, '$& ')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .replace(/[a-z0-9]+/g, respell);
  return ` ${words.trim()} `;
}
