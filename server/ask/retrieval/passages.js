/** Grows the best verses into passages that can be read alone. */
import {CHAPTER_AT, VERSE_IDS} from '../../../content/ask/index/verseOrder.js';
import {verseRange} from '../../../logic/bible/verseIds.js';
import {highest} from './scores.js';

const MOST_PASSAGES = 12;
const CANDIDATES = 120;
const USUAL_VERSES = 3;
const MOST_VERSES = 6;
const MOST_VERSES_BEFORE = 2;
const LEAST_BOND = 0.4;
const SAME_CHAPTER = 0.96;

/** The share of the best verse's score at which a neighbour joins it. */
const RIVAL_BEFORE = 0.9;
const RIVAL_AFTER = 0.7;

function grow(place, {scores, bonds, taken}) {
  const isFree = (other, bond) => bonds[bond] > 0 && !taken.has(other);
  const isStrong = (other, share) => scores[other] >= scores[place] * share;

  let first = place;
  while (
    place - first < MOST_VERSES_BEFORE &&
    isFree(first - 1, first - 1) &&
    (isStrong(first - 1, RIVAL_BEFORE) ||
      (first === place && bonds[first - 1] === 1))
  ) {
    first -= 1;
  }
  let last = place;
  while (last - first + 1 < MOST_VERSES && isFree(last + 1, last)) {
    const isShort = last - first + 1 < USUAL_VERSES;
    const belongs =
      bonds[last] >= LEAST_BOND || isStrong(last + 1, RIVAL_AFTER);
    if (bonds[last] < 1 && !(isShort && belongs)) {
      break;
    }
    last += 1;
  }
  return {first, last};
}

/** A lone verse beside a passage reads better as part of it. */
const adjoins = (place, {first, last}, bonds) =>
  last - first + 1 < MOST_VERSES &&
  ((place === first - 1 && bonds[place] > 0) ||
    (place === last + 1 && bonds[last] > 0));

/** Passages `{range, score, place}`, best first, favouring different chapters. */
export function choosePassages(scores, bonds) {
  let candidates = highest(scores, CANDIDATES).map((place) => ({
    place,
    score: scores[place],
  }));
  const taken = new Set();
  const passages = [];
  while (candidates.length > 0 && passages.length < MOST_PASSAGES) {
    const {place, score} = candidates.reduce((a, b) =>
      b.score > a.score ? b : a,
    );
    const {first, last} = grow(place, {scores, bonds, taken});
    for (let within = first; within <= last; within++) {
      taken.add(within);
    }
    const joined =
      first === last && passages.find((other) => adjoins(place, other, bonds));
    if (joined) {
      joined.first = Math.min(joined.first, place);
      joined.last = Math.max(joined.last, place);
    } else {
      passages.push({first, last, score, place});
    }
    candidates = candidates
      .filter((other) => !taken.has(other.place))
      .map((other) =>
        CHAPTER_AT[other.place] === CHAPTER_AT[place]
          ? {...other, score: other.score * SAME_CHAPTER}
          : other,
      );
  }
  return passages.map(({first, last, score, place}) => ({
    range: verseRange(VERSE_IDS[first], VERSE_IDS[last]),
    score,
    place,
  }));
}
