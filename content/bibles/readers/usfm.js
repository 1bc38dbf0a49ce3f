import {USFM_CODES} from '../../../logic/bible/books.js';
import {holdsVerses} from '../Draft.js';

const BLOCKS = {
  p: ['paragraph'],
  m: ['paragraph'],
  nb: ['paragraph'],
  mi: ['paragraph', 1],
  pi1: ['paragraph', 1],
  pmo: ['paragraph', 1],
  pc: ['paragraph', 2],
  q: ['poetry', 1],
  q1: ['poetry', 1],
  q2: ['poetry', 2],
  qr: ['poetry', 3],
  li1: ['list', 1],
  li2: ['list', 2],
  s1: ['heading'],
  s2: ['subheading'],
  ms: ['division'],
  ms1: ['division'],
  mr: ['closing'],
  r: ['parallels'],
  d: ['title'],
  qa: ['stanza'],
  sp: ['speaker'],
  b: ['break'],
};

const STYLES = {
  wj: 'jesus',
  add: 'supplied',
  nd: 'smallCaps',
  bk: 'emphasis',
  qs: 'selah',
};

const BOOK_NAME_LINES = /^\\(?:id|ide|usfm|h|toc\d|mt\d?|cl) .*$/gm;
const WORDS_WITH_ATTRIBUTES =
  /\\\+?(?:w|ref) ([^|\\]*)(?:\|[^\\]*)?\\\+?(?:w|ref)\*/g;
const TRANSLITERATION_MARKERS = /\\tl[ *]/g;
const ENTITY = /&#(\d+);/g;
// The space after an opening marker belongs to it; the one after `*` is text.
const TOKEN =
  /\\([fx]) \S+ ([^]*?)\\\1\*|\\([cv]) +(\d+)\s?|\\\+?([a-z]+\d?)(?:(\*)|\s?)|([^\\]+)/g;

const noteText = (content) =>
  content
    .replace(/\\(?:fr|xo) [^\\]*/g, '')
    .replace(/\\fv\*/g, ' ')
    .replace(/\\\+?[a-z]+[ *]/g, '');

function openVerse(draft, verse, flat) {
  const {block} = draft;
  // In `\d \v 1 title` the number waits for the line after the title.
  const opensTitle =
    block?.type === 'title' && block.runs.every(({text}) => !text.trim());
  if (flat) {
    draft.openBlock('line');
  } else if (!opensTitle && !(block && holdsVerses(block))) {
    draft.openBlock('paragraph');
  }
  draft.openVerse(verse);
}

/** Reads one book. An unknown marker is an error, since it may hide words. */
export function readUsfm(draft, usfm, {flat = false} = {}) {
  const book = USFM_CODES.indexOf(/\\id (\w+)/.exec(usfm)[1]) + 1;
  const body = usfm
    .replace(BOOK_NAME_LINES, '')
    .replace(WORDS_WITH_ATTRIBUTES, '$1')
    .replace(TRANSLITERATION_MARKERS, '')
    .replace(ENTITY, (_, code) => String.fromCodePoint(code))
    .trim();

  for (const token of body.matchAll(TOKEN)) {
    const [, , note, counter, number, marker, closes, text] = token;
    if (counter === 'c') {
      draft.inChapter(book, Number(number));
    } else if (counter) {
      openVerse(draft, Number(number), flat);
    } else if (note !== undefined) {
      draft.addNote(noteText(note));
    } else if (text) {
      if (draft.block || text.trim()) {
        draft.addText(text);
      }
    } else if (Object.hasOwn(STYLES, marker)) {
      draft.setStyle(STYLES[marker], !closes);
    } else if (Object.hasOwn(BLOCKS, marker)) {
      draft.openBlock(...BLOCKS[marker]);
    } else {
      throw new Error(`unknown USFM marker \\${marker} in book ${book}`);
    }
  }
}
