import {MARKER} from './markers.js';
import {hasWords} from './quotations.js';

const NOT_IN_WORD = '(?<![\\p{sc=Latin}\\p{N}])';
const WORD_ENDS = '(?!\\p{sc=Latin})';
const STOPS = '.!?。！？';
const CITED = `(?=[ .,。(（—–-]{0,4}${MARKER})`;

const PAIRS = [
  '“”',
  '«»',
  '‹›',
  '「」',
  '『』',
  '｢｣',
  '﹁﹂',
  '﹃﹄',
  '〝〞',
  '„“',
];
const SAME_AT_BOTH_ENDS = ['"', '＂', '”'];
/** These mostly hold a title, and quote only where a citation follows. */
const TITLE_PAIRS = ['《》', '〈〉', '【】'];

const nesting = ([open, close]) => {
  const plain = `[^${open}${close}]`;
  return `${open}((?:${plain}|${open}${plain}*${close})*)${close}`;
};

/** A quotation that is never closed runs to the end of its line. */
const QUOTATION = new RegExp(
  [
    ...PAIRS.flatMap((pair) => [nesting(pair), `${pair[0]}([^"〟\\n]*)["〟]?`]),
    ...SAME_AT_BOTH_ENDS.flatMap((mark) => [
      `${mark}([^${mark}]*)${mark}`,
      `${mark}([^”\\n]*)”?`,
    ]),
    ...TITLE_PAIRS.map((pair) => nesting(pair) + CITED),
    '<<([^<>]+)>>',
    '<(?:q|blockquote|i|em)>([^<]+)</\\w+>',
    `${NOT_IN_WORD}(?:\`\`|['‘])(?=\\S)([^\\n]{1,600}?)['’]{1,2}${WORD_ENDS}`,
    '\\*{1,2}(?=\\S)([^*\\n]+)\\*{1,2}',
    `${NOT_IN_WORD}[_\`]{1,2}(?=\\S)([^_\`\\n]+)[_\`]{1,2}`,
    '^> ?(.+)',
  ].join('|'),
  'gmu',
);

const SAYS = `(?:${NOT_IN_WORD}(?:says?|said|reads|states|declare[sd]|writes|wrote|written|tells us|promise[sd]|dicen?|dijo|declara|escribe|escrito|diz|disse|escreve|promete|[Ss]abi|[Ss]inasabi|[Ss]inabi|[Nn]asusulat)${WORD_ENDS}|[说說曰]|写道|寫道|记着|記著|告[诉訴]我[们們])`;
/** Before a colon, these lead into quoted words too. */
const TEACHES = `(?:${SAYS}|${NOT_IN_WORD}(?:teaches|reminds|enseña|afirma|ensina|itinuturo)${WORD_ENDS}|教[导導]|말씀|말합|기록)`;
const IN_SENTENCE = `[^${STOPS}:：(（\\n\\uE000-\\uF8FF]`;

const SCRIPTURE =
  '(?:B[ií]bl|Scripture|Escritura|Kasulatan|[Jj]es[uú]s|성경|예수|[圣聖][经經]|耶[稣穌])';
const SPOKEN = `[—–]?([¡¿]?\\p{L}[^${STOPS}(（\\n\\uE000-\\uF8FF]*[\\p{L}\\p{N}])`;

/** Words that are quoted without quotation marks, after a verse or `speaker`. */
function unmarkedAfter(speaker) {
  const leadIns = [
    `(?:${MARKER}${IN_SENTENCE}{0,8}|${speaker})${TEACHES}${IN_SENTENCE}{0,16}[:：] ?`,
    `${speaker}${SAYS}, (?=[\\p{Lu}¡¿])`,
    `${MARKER} ?(?:[:：]|${SAYS} ?[,，]) ?`,
    `${SAYS} (?:sa |en |em )?${MARKER}, `,
    `(?<=^|[.!?] |[。！？])${MARKER} ?[—–] ?`,
  ];
  const end = `(?=[${STOPS}]| ?[(（]|$)`;
  return new RegExp(`(${leadIns.join('|')})\\n*${SPOKEN}${end}`, 'gmu');
}

const UNMARKED = unmarkedAfter('');
// In a note, "Catholics say: ..." is a tradition's view and quotes nothing.
const UNMARKED_IN_NOTE = unmarkedAfter(`${SCRIPTURE}${IN_SENTENCE}{0,8}`);
/** "Words. — Proverbs 6:6" signs them as the verse's own. */
const SIGNED = new RegExp(
  `(^|[.!?] |[。！？])${SPOKEN}(?=[${STOPS}] ?[—–]{1,2} ?${MARKER})`,
  'gmu',
);

const ATTRIBUTES = new RegExp(`${SAYS}[ :,：，]*$`, 'u');
const LOOK_BACK = 16;
const ENDS_SENTENCE = new RegExp(`[${STOPS}]$`);
const STARTS_SENTENCE = /^(?:\s+[\p{Lu}¡¿]|\p{sc=Han})/u;

/** Puts a marker in place of each quotation; citations in one follow it. */
export function markQuotations(prose, {isNote}, markers) {
  const anyMarker = new RegExp(` ?[(（]?(${MARKER})[)）]?`, 'g');

  function mark(inside, details) {
    const cited = [...inside.matchAll(anyMarker)]
      .map(([, one]) => one)
      .join('');
    const quoted = inside.replace(anyMarker, '').trim();
    if (!hasWords(quoted)) {
      return inside;
    }
    return markers.mark({quoted, ...details}) + (cited && ` (${cited})`);
  }

  function markQuoted(whole, ...rest) {
    const inside = rest.find((group) => typeof group === 'string');
    const at = rest.at(-2);
    const details = {
      isEmphasis: /^[*_`]/.test(whole),
      isAttributed: ATTRIBUTES.test(
        prose.slice(Math.max(0, at - LOOK_BACK), at),
      ),
    };
    // The next sentence's citation is not this quotation's.
    const isLast =
      ENDS_SENTENCE.test(inside) &&
      STARTS_SENTENCE.test(prose.slice(at + whole.length));
    return isLast
      ? mark(inside.slice(0, -1), details) + inside.at(-1)
      : mark(inside, details);
  }

  const markUnmarked = (whole, before, inside) =>
    before + mark(inside, {isAttributed: true});
  return prose
    .replace(QUOTATION, markQuoted)
    .replace(isNote ? UNMARKED_IN_NOTE : UNMARKED, markUnmarked)
    .replace(SIGNED, markUnmarked);
}
