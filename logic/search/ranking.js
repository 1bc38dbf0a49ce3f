import {verseId} from '../bible/verseIds.js';
import {wholeHits} from './hits.js';
import {blockOf, firstAtLeast} from './positions.js';

/** For each verse, how many of the clauses it holds before the first it lacks. */
function countClauses({ids, verseOfBlock}, clauseHits) {
  const counts = new Uint16Array(ids.length);
  clauseHits.forEach((hits, held) => {
    for (const {positions} of hits) {
      for (let index = 0; index < positions.length; index++) {
        const verse = verseOfBlock[blockOf(positions[index])];
        if (counts[verse] === held) {
          counts[verse] = held + 1;
        }
      }
    }
  });
  return counts;
}

/**
 * The verses that hold every clause, as indexes into the verse map: those with
 * the phrase, then those with whole words, then the rest, each in Bible order.
 */
export function rankVerses(verseMap, clauseHits, phraseHits, books) {
  const needed = clauseHits.length;
  const held = countClauses(verseMap, clauseHits);
  const heldWhole = countClauses(verseMap, clauseHits.map(wholeHits));
  const hasPhrase = countClauses(verseMap, [phraseHits]);
  const first = firstAtLeast(verseMap.ids, verseId(books[0], 0, 0));
  const end = firstAtLeast(verseMap.ids, verseId(books[1] + 1, 0, 0));

  const [withPhrase, withWholeWords, rest] = [[], [], []];
  for (let verse = first; verse < end; verse++) {
    if (held[verse] !== needed) {
      continue;
    }
    if (hasPhrase[verse]) {
      withPhrase.push(verse);
    } else if (heldWhole[verse] === needed) {
      withWholeWords.push(verse);
    } else {
      rest.push(verse);
    }
  }
  return withPhrase.concat(withWholeWords, rest);
}
