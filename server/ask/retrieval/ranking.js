/** Gives every verse one score, a weighted sum of the kinds of evidence. */
import {CHAPTER_AT, linkTo} from '../../../content/ask/index/verseOrder.js';
import {highest, newScores} from './scores.js';

/** Fitted by logistic regression on labelled questions, then rounded. */
const WEIGHTS = {
  verses: 1,
  nearby: 5.3,
  chapter: 4.8,
  subjects: 7.3,
  topics: 0.4,
  naves: 1.5,
  sections: 4.4,
  questions: 4.5,
  proofs: 2.2,
  commentary: 2,
  library: 0.7,
  hinted: 3.3,
  popularity: 2.5,
  citedness: 2.1,
};

/** Collections of titles, where a title is better for having no other words. */
const TITLES = ['topics', 'naves', 'sections'];
const COVER_EXPONENT = 0.3;
const LENGTH_EXPONENT = 0.2;
const DOCUMENTS_FOLLOWED = 80;
const LATER_HINTED_PASSAGE = 0.95;

/** Links add up as squares, so that many weak ones don't beat a strong one. */
function scoreLinks(links) {
  const squares = newScores();
  for (const {first, last, weight} of links) {
    const square = (weight / (last - first + 1) ** LENGTH_EXPONENT) ** 2;
    for (let place = first; place <= last; place++) {
      squares[place] += square;
    }
  }
  return squares.map(Math.sqrt);
}

/** The links of a collection's best documents, weighed by their scores. */
function* bestLinks(
  name,
  {offsets, firsts, lasts, weights},
  {matched, covered},
) {
  const scores = TITLES.includes(name)
    ? matched.map(
        (score, at) =>
          score && score * Math.min(1, covered[at]) ** COVER_EXPONENT,
      )
    : matched;
  for (const document of highest(scores, DOCUMENTS_FOLLOWED)) {
    for (let at = offsets[document]; at < offsets[document + 1]; at++) {
      yield {
        first: firsts[at],
        last: lasts[at],
        weight: scores[document] * weights[at],
      };
    }
  }
}

const hintedLinks = (hints) =>
  hints
    .flatMap(({ranges, weight}) =>
      ranges.map((range, rank) =>
        linkTo(range, weight * LATER_HINTED_PASSAGE ** rank),
      ),
    )
    .filter(Boolean);

export function rankVerses(index, tallies, hints) {
  const evidence = {
    verses: tallies.verses.matched,
    nearby: tallies.nearby.matched,
    subjects: tallies.subjects.matched,
    chapter: CHAPTER_AT.map((chapter) => tallies.chapter.matched[chapter]),
    hinted: scoreLinks(hintedLinks(hints)),
    popularity: index.facts.popularity,
    citedness: index.facts.citedness,
  };
  for (const [name, links] of Object.entries(index.links)) {
    evidence[name] = scoreLinks(bestLinks(name, links, tallies[name]));
  }
  const scores = newScores();
  for (const [name, values] of Object.entries(evidence)) {
    const weight = WEIGHTS[name];
    for (let place = 0; place < scores.length; place++) {
      scores[place] += weight * values[place];
    }
  }
  return scores;
}
