/**
 * Some verse has "king" and "water" by chance, but hardly one has "window",
 * "tie" and "scarlet". A question like that retells the verse.
 */
import {VERSE_COUNT} from '../../../content/ask/index/verseOrder.js';
import {highest, newScores} from './scores.js';

const VERSES_TRIED = 10;
const LEAST_FIT = 0.5;

/** In the same log-odds: the cost of a word that the verse lacks. */
const LACKING = 2;

/** Off-topic questions seldom come above this. */
const BY_CHANCE = -2;

/** Fills `fits` with the word's fit in each verse, and counts those with it. */
function findWord(fits, {postings}) {
  let count = 0;
  fits.fill(0);
  for (const {collection, documents, fit} of postings) {
    if (collection === 'verses' && fit >= LEAST_FIT) {
      for (const place of documents) {
        count += fits[place] === 0;
        fits[place] = Math.max(fits[place], fit);
      }
    }
  }
  return count;
}

/** From 0 up, how unlikely it is that one verse holds so many of these words. */
export function surpriseAt(asked, nearbyScores) {
  const fits = newScores();
  const verses = highest(nearbyScores, VERSES_TRIED).map((place) => ({
    place,
    odds: -Math.log(VERSE_COUNT),
  }));
  for (const word of asked) {
    const rarity = Math.log(VERSE_COUNT / findWord(fits, word));
    for (const verse of verses) {
      const fit = fits[verse.place];
      verse.odds += fit > 0 ? fit * rarity : -LACKING;
    }
  }
  return Math.max(0, ...verses.map(({odds}) => odds - BY_CHANCE));
}
