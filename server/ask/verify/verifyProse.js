import {inBrackets, listLinks, mergeParts} from '../parts.js';
import {markCitations} from './citations.js';
import {createMarkers, MARKER} from './markers.js';
import {markQuotations} from './markQuotations.js';
import {exactWords, isTerm, likestVerse} from './quotations.js';

const MAX_PROSE_LENGTH = 4000;

const OPEN = '[(（[]';
const CLOSE = '[)）\\]]';
/** "(see John 3:16, KJV)": brackets that hold citations and little else. */
const ASIDE = `${OPEN}[^()（）[\\]\\uE000-\\uF8FF]{0,16}(${MARKER})[^()（）[\\]\\uE000-\\uF8FF]{0,16}${CLOSE}`;
const SENTENCE = new RegExp(
  `(?:\\([^()\\n]*\\)|[^\\n])*?(?:(?:[.!?]+(?=\\s|$)|[。！？]+)(?: ?${ASIDE}[.。]?| ?[—–-]{1,2} ?${MARKER})?|$) *\\n*`,
  'gm',
);
const CITED_STRAIGHT_AFTER = new RegExp(
  `^(?:[^\\uE000-\\uF8FF]*?${OPEN}[^\\uE000-\\uF8FF]{0,16}|[ .,—–-]*)(?=${MARKER})`,
);

const QUOTE_MARKS = {es: '«»', 'zh-Hant': '「」'};

function tidy(prose) {
  const plain = prose
    .replace(new RegExp(MARKER, 'g'), '')
    .replace(/\[\[|]]|^#+ +/gm, '')
    .replaceAll('&quot;', '"')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n\s*/g, '\n\n')
    .trim();
  // A cut may fall inside a citation, so it takes the whole last sentence.
  return plain.length > MAX_PROSE_LENGTH
    ? plain.slice(0, MAX_PROSE_LENGTH).replace(/[^.!?。！？]*$/, '')
    : plain;
}

/** The citations that a reader would take a quotation to be from. */
function citedFor(sentence, index, {atomAt}) {
  const lead = CITED_STRAIGHT_AFTER.exec(sentence.slice(index + 1))?.[0];
  const atoms = [...sentence.matchAll(new RegExp(MARKER, 'g'))]
    .map((marker) => ({at: marker.index, atom: atomAt(sentence, marker.index)}))
    .filter(({atom}) => atom.passages);
  const straightAfter = atoms.find(({at}) => at === index + 1 + lead?.length);
  return (straightAfter ?? atoms.findLast(({at}) => at < index) ?? atoms[0])
    ?.atom;
}

/** A quotation in the passage's own words, or null if it is not Scripture. */
function checkQuotation(quotation, cited, {scripture, known}) {
  const {quoted, isEmphasis, isAttributed} = quotation;
  if (isTerm(quoted) && !isAttributed) {
    return {parts: [{text: quoted}]};
  }
  const passages = cited?.passages ?? known;
  const holder = passages.find(({text}) => exactWords(quoted, text));
  const like = holder ? null : likestVerse(quoted, passages);
  if (!holder && !like) {
    return isEmphasis && !cited && !isAttributed
      ? {parts: [{text: quoted}]}
      : null;
  }
  const [open, close] = QUOTE_MARKS[scripture.locale] ?? '“”';
  const stop = /[.!?,。！？，]$/.exec(quoted)?.[0] ?? '';
  const words = holder
    ? exactWords(quoted, holder.text)
    : like.verse.replace(
        /^[\p{Pi}\p{Ps}"\s]+|[\p{Pf}\p{Pe}".,;:。，；：\s]+$/gu,
        '',
      );
  const source = [scripture.link((holder ?? like.passage).range)];
  return {
    isChanged: !holder,
    parts: [
      {text: open + words + close},
      ...(cited ? [] : inBrackets(source, scripture.locale)),
      {text: stop},
    ],
  };
}

/** `{parts, isChanged}`; a sentence that rests on something false has no parts. */
function checkSentence(marked, markers, context) {
  const dropped = {parts: [], isChanged: true};
  const atomOf = (marker) => markers.atomAt(marker, 0);
  const checked = new Map();
  for (const {0: marker, index} of marked.matchAll(new RegExp(MARKER, 'g'))) {
    const atom = atomOf(marker);
    checked.set(
      marker,
      atom.quoted
        ? checkQuotation(atom, citedFor(marked, index, markers), context)
        : {
            parts: listLinks(atom.ranges, context.scripture),
            isChanged: atom.hasLost,
          },
    );
  }
  const results = [...checked.values()];
  if (results.includes(null)) {
    return dropped;
  }
  const isEmpty = (marker) => checked.get(marker)?.parts.length === 0;
  const pieces = marked
    .replace(new RegExp(` ?${ASIDE}`, 'g'), (aside, marker) =>
      isEmpty(marker) ? '' : aside,
    )
    .split(new RegExp(`(${MARKER})`));
  if (pieces.some(isEmpty)) {
    return dropped;
  }
  return {
    parts: pieces.flatMap((text) => checked.get(text)?.parts ?? {text}),
    isChanged: results.some(({isChanged}) => isChanged),
  };
}

/**
 * A model's prose as parts, in which every reference has text in the reader's
 * translation and every quotation is that text. `known` are the passages that
 * a quotation with no citation may be from.
 */
export async function verifyProse(prose, context) {
  const markers = createMarkers();
  const cited = await markCitations(tidy(prose), context, markers);
  const sentences = markQuotations(cited, context, markers)
    .match(SENTENCE)
    .map((sentence) => checkSentence(sentence, markers, context));
  const parts = mergeParts(sentences.flatMap((sentence) => sentence.parts));
  if (parts.length > 0) {
    parts.at(-1).text = parts.at(-1).text.trimEnd();
  }
  return {
    parts: mergeParts(parts),
    isChanged: sentences.some(({isChanged}) => isChanged),
  };
}
