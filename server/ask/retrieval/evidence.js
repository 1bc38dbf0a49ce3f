/** Turns the documents that match a question into evidence for each verse. */
import {CHAPTER_AT, linkTo} from '../../../content/ask/index/verseOrder.js';
import {highest, mapScores, newScores} from './scores.js';

/** Collections of short texts, where one is better for having no other words. */
const COVER_EXPONENTS = {
  topics: 0.3,
  naves: 0.3,
  sections: 0.3,
  questions: 0.15,
  keyPassages: 0.4,
};

/** What a document scores when it has each word of the question once. */
const FULL_MATCH = 0.65;
const CLOSENESS_EXPONENT = 4;
const DIRECT_CLOSENESS = 0.5;
/** A short phrase that at most three verses have. */
const DIRECT_QUOTATION = 0.55;
/** A phrase that is long, or asked about, counts this many times. */
const MEANT_QUOTATION = 3;
const ASKS_THE_SAME = 1.08;
const LENGTH_EXPONENT = 0.2;
const DOCUMENTS_FOLLOWED = 80;
const LATER_PASSAGE = 0.95;

const worthOf = ({first, last, weight}) =>
  weight / (last - first + 1) ** LENGTH_EXPONENT;

/** Links add up as squares, so that many weak ones don't beat a strong one. */
function addLinks(links) {
  const squares = newScores();
  for (const link of links) {
    const square = worthOf(link) ** 2;
    for (let place = link.first; place <= link.last; place++) {
      squares[place] += square;
    }
  }
  return mapScores(squares, Math.sqrt);
}

/** Near 0 unless one document by itself says nearly what the question says. */
function closestLinks(links) {
  const closest = newScores();
  for (const {first, last, share, score} of links) {
    const closeness = share * (score / FULL_MATCH) ** CLOSENESS_EXPONENT;
    for (let place = first; place <= last; place++) {
      closest[place] = Math.max(closest[place], closeness);
    }
  }
  return closest;
}

function scoreDocuments(name, {matched, covered}, asksOf, asks) {
  const exponent = COVER_EXPONENTS[name] ?? 0;
  return mapScores(
    matched,
    (score, at) =>
      score &&
      score *
        Math.min(1, covered[at]) ** exponent *
        (asks && asksOf[at] === asks ? ASKS_THE_SAME : 1),
  );
}

/** The links of a collection's best documents, weighed by their scores. */
function bestLinks({offsets, firsts, lasts, weights}, scores) {
  const links = [];
  for (const document of highest(scores, DOCUMENTS_FOLLOWED)) {
    const score = scores[document];
    for (let at = offsets[document]; at < offsets[document + 1]; at++) {
      const share = weights[at];
      const weight = score * share;
      links.push({first: firsts[at], last: lasts[at], weight, share, score});
    }
  }
  return links;
}

const hintedLinks = (hints) =>
  hints
    .flatMap(({ranges, weight}) =>
      ranges.map((range, rank) =>
        linkTo(range, weight * LATER_PASSAGE ** rank),
      ),
    )
    .filter(Boolean);

/** A phrase that many verses have says little for any one of them. */
function quotedLinks({places, length, isCited}) {
  const isMeant = length > 1 || (isCited && places.length === 1);
  const weight = (isMeant ? MEANT_QUOTATION : 1) / Math.sqrt(places.length);
  return places.map((place) => ({first: place, last: place, weight}));
}

/** Each kind of evidence by name, as a score for every verse. */
export function gatherEvidence(
  index,
  tallies,
  {hints, concepts, asks, quoted},
) {
  const {popularity, citedness, severity} = index.facts;
  const evidence = {
    verses: tallies.verses.matched,
    nearby: tallies.nearby.matched,
    subjects: tallies.subjects.matched,
    chapter: mapScores(
      CHAPTER_AT,
      (chapter) => tallies.chapter.matched[chapter],
    ),
    hinted: addLinks(hintedLinks(hints)),
    titled: addLinks(hintedLinks(concepts)),
    quoted: addLinks(quotedLinks(quoted)),
    popularity,
    citedness,
    severity,
  };
  for (const [name, table] of Object.entries(index.links)) {
    const scores = scoreDocuments(name, tallies[name], table.asks, asks);
    const links = bestLinks(table, scores);
    evidence[name] = addLinks(links);
    evidence[`${name}Close`] = closestLinks(links);
  }
  return evidence;
}

/**
 * Whether a key passage at this verse is described in the question's words, or
 * the question quotes it. A trouble that is told in a verse's words is no quotation.
 */
export const isDirect = (evidence, place, isPersonal) =>
  evidence.keyPassagesClose[place] >= DIRECT_CLOSENESS ||
  (!isPersonal && evidence.quoted[place] >= DIRECT_QUOTATION);
