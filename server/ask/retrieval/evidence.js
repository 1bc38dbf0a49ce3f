/** Scores every verse once for each kind of evidence that a question finds. */
import {FULL} from '../../../content/ask/index/postings.js';
import {
  CHAPTER_AT,
  linkTo,
  VERSE_COUNT,
} from '../../../content/ask/index/verseOrder.js';
import {P} from './P.js';

const newScores = (size = VERSE_COUNT) => new Float32Array(size);

/** The places of the highest scores above 0, best first. */
export function highest(scores, count) {
  const best = [];
  let least = 0;
  for (let at = 0; at < scores.length; at++) {
    if (scores[at] > least) {
      const below = best.findIndex((other) => scores[other] < scores[at]);
      best.splice(below < 0 ? best.length : below, 0, at);
      if (best.length > count) {
        best.pop();
        least = scores[best[count - 1]];
      }
    }
  }
  return best;
}

/** Lets a term count, more faintly, in the verses around those that have it. */
function addNearby(nearby, {documents, strengths}, weight) {
  const reach = newScores();
  documents.forEach((place, at) => {
    for (let step = -3; step <= 3; step++) {
      if (CHAPTER_AT[place + step] === CHAPTER_AT[place]) {
        const strength =
          strengths[at] *
          (step === 0 ? 1 : P.near ** Math.sqrt(Math.abs(step)));
        if (strength > reach[place + step]) {
          nearby[place + step] += (strength - reach[place + step]) * weight;
          reach[place + step] = strength;
        }
      }
    }
  });
}

/**
 * By collection: `matched`, how much of the question each document has, and
 * `covered`, how much of each document the question has.
 */
function matchTerms(index, language, terms) {
  const found = {};
  const scoresOf = (name) => {
    const size = index.links[name]?.offsets.length;
    found[name] ??= {matched: newScores(size), covered: newScores(size)};
    return found[name];
  };
  for (const {term, weight, certainty} of terms) {
    for (const posting of index.postings(language, term)) {
      const {collection, documents, strengths, shares} = posting;
      const {matched, covered} = scoresOf(collection);
      for (let at = 0; at < documents.length; at++) {
        matched[documents[at]] += (weight * strengths[at]) / FULL;
        covered[documents[at]] += (certainty * shares[at]) / FULL;
      }
      if (collection === 'verses') {
        addNearby(scoresOf('nearby').matched, posting, weight / FULL);
      }
    }
  }
  return found;
}

/** Collections of titles, where a title is better for having no other words. */
const TITLES = ['topics', 'naves', 'sections', 'questions'];

function documentScores(name, found) {
  if (!found[name]) {
    return null;
  }
  const {matched, covered} = found[name];
  return TITLES.includes(name)
    ? matched.map(
        (score, at) =>
          score &&
          score *
            covered[at] **
              (name === 'questions' ? (P.qcover ?? 0.25) : P.cover),
      )
    : matched;
}

function blend(own, english) {
  if (!own || !english) {
    return own ?? english ?? newScores();
  }
  return english.map((score, at) => P.own * own[at] + (1 - P.own) * score);
}

/** A long passage says less about each verse, and most about its opening. */
function addToPassage(squares, {first, last}, score) {
  const length = last - first + 1;
  const share = score / length ** P.len;
  for (let place = first; place <= last; place++) {
    squares[place] +=
      (place === first ? share : share * (P.rest ?? 0.8)) ** P.norm;
  }
}

/** Hands the best documents' scores to the verses that they point at. */
export function followLinks(links, scores, count) {
  const squares = newScores();
  if (!links) {
    return squares;
  }
  const {offsets, firsts, lasts, weights} = links;
  const best = highest(scores, count);
  for (const document of best) {
    const score =
      scores[document] * (scores[document] / scores[best[0]]) ** (P.sharp - 1);
    for (let at = offsets[document]; at < offsets[document + 1]; at++) {
      const passage = {first: firsts[at], last: lasts[at]};
      addToPassage(squares, passage, score * weights[at]);
    }
  }
  return squares.map((square) => square && square ** (1 / P.norm));
}

function hintedVerses(hints) {
  const squares = newScores();
  for (const {ranges, weight} of hints) {
    ranges.forEach((range, rank) => {
      const link = linkTo(range);
      if (link) {
        addToPassage(squares, link, weight * 0.95 ** rank);
      }
    });
  }
  return squares.map((square) => square && square ** (1 / P.norm));
}

const BY_VERSE = ['verses', 'nearby', 'subjects'];
const BY_LINK = [...TITLES, 'proofs', 'commentary', 'library'];

export function gatherEvidence(index, query, language, hints) {
  const own = matchTerms(index, language, query.own);
  const english = matchTerms(index, 'en', query.english);
  const scoresOf = (name) =>
    blend(documentScores(name, own), documentScores(name, english));
  return Object.fromEntries([
    ...BY_VERSE.map((name) => [name, scoresOf(name)]),
    ...BY_LINK.map((name) => [
      name,
      followLinks(index.links[name], scoresOf(name), P.docs),
    ]),
    ['hinted', hintedVerses(hints)],
  ]);
}
