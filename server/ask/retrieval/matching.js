/** Matches a question's concepts against the documents of every collection. */
import {FULL} from '../../../content/ask/index/postings.js';
import {CHAPTER_AT} from '../../../content/ask/index/verseOrder.js';
import {newScores} from './scores.js';

/** What a word counts for at 0 to 4 verses from where it stands. */
const FADE = [1, 0.75, 0.67, 0.61, 0.56];

/**
 * `matched` is how much of the question each document has, a word counting
 * once, by its best term. `covered` is how much of the document was asked for.
 */
class Tally {
  constructor(size) {
    this.matched = newScores(size);
    this.covered = newScores(size);
    this.lastScore = newScores(size);
    this.lastWord = newScores(size).fill(-1);
  }

  match(document, word, score) {
    const before =
      this.lastWord[document] === word ? this.lastScore[document] : 0;
    if (score > before) {
      this.matched[document] += score - before;
      this.lastWord[document] = word;
      this.lastScore[document] = score;
    }
  }
}

function matchAround({nearby, chapter}, place, word, score) {
  chapter.match(CHAPTER_AT[place], word, score);
  for (let step = 1 - FADE.length; step < FADE.length; step++) {
    if (CHAPTER_AT[place + step] === CHAPTER_AT[place]) {
      nearby.match(place + step, word, score * FADE[Math.abs(step)]);
    }
  }
}

function addPosting(tallies, posting, {word, weight, share}) {
  const {collection, documents, strengths, shares, fit} = posting;
  const tally = tallies[collection];
  const scale = (share * fit) / FULL;
  for (let at = 0; at < documents.length; at++) {
    const score = weight * scale * strengths[at];
    tally.match(documents[at], word, score);
    tally.covered[documents[at]] += scale * shares[at];
    if (collection === 'verses') {
      matchAround(tallies, documents[at], word, score);
    }
  }
}

/** A tally by name. Where a collection has both languages, each has half. */
export function matchConcepts(index, concepts) {
  const names = [
    'verses',
    'nearby',
    'chapter',
    'subjects',
    ...Object.keys(index.links),
  ];
  const tallies = Object.fromEntries(
    names.map((name) => [name, new Tally(index.links[name]?.offsets.length)]),
  );
  concepts.forEach(({weight, postings}, at) => {
    const inBoth = new Set();
    for (const posting of postings) {
      if (posting.isOwn) {
        inBoth.add(posting.collection);
      }
      const share = inBoth.has(posting.collection) ? 0.5 : 1;
      const word = posting.isOwn ? 2 * at : 2 * at + 1;
      addPosting(tallies, posting, {word, weight, share});
    }
  });
  return tallies;
}
