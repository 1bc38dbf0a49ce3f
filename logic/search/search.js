import {BOOK_COUNT} from '../bible/books.js';
import {findTranslation} from '../bible/translations.js';
import {splitVerseId} from '../bible/verseIds.js';
import {inSequence, wholeHits} from './hits.js';
import {findMatches, hitsByVerse} from './matches.js';
import {MAX_QUERY_LENGTH, isQueryTooLong, parseQuery} from './query.js';
import {rankVerses} from './ranking.js';
import {readHits, readVerseMap, readVerseRows} from './storedIndex.js';
import {BREAK_WIDTH} from './tokens.js';

const TOUCHING = [0];
const TOUCHING_OR_APART = [0, BREAK_WIDTH];
// Korean is often typed without its spaces, which are all that parts its words.
const MIN_SENTENCE_CHARACTERS = {hangul: 3, hans: 5, hant: 5};

function hitsOfWord({readings, characterCount}, hitsOf, script) {
  const find = (gaps) =>
    readings.flatMap((lookups) => inSequence(lookups.map(hitsOf), gaps));
  const hits = find(TOUCHING);
  const isSentence = characterCount >= MIN_SENTENCE_CHARACTERS[script];
  // A long run that is printed nowhere is a sentence typed without its breaks.
  return hits.length === 0 && isSentence ? find(TOUCHING_OR_APART) : hits;
}

/** The hits of each distinct clause, and those of the whole query as a phrase. */
function matchClauses(clauses, hitsOf, script) {
  const wordGaps = script === 'latin' ? TOUCHING : TOUCHING_OR_APART;
  const wordHits = new Map();
  for (const word of clauses.flat()) {
    if (!wordHits.has(word.key)) {
      wordHits.set(word.key, hitsOfWord(word, hitsOf, script));
    }
  }
  const asPhrase = (words) =>
    inSequence(
      words.map((word) => wholeHits(wordHits.get(word.key))),
      wordGaps,
    );
  const clauseHits = clauses.map((words) =>
    words.length > 1 ? asPhrase(words) : wordHits.get(words[0].key),
  );
  return {
    clauseHits: [...new Set(clauseHits)],
    phraseHits: clauses.length > 1 ? asPhrase(clauses.flat()) : [],
  };
}

async function readResults(db, verseMap, verses, hits) {
  if (verses.length === 0) {
    return [];
  }
  const verseHits = hitsByVerse(verseMap, verses, hits);
  const ids = verses.map((verse) => verseMap.ids[verse]);
  const rows = await readVerseRows(db, ids);
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return ids.map((id, index) => {
    const {text, end_verse: endVerse} = rowsById.get(id);
    return {
      ...splitVerseId(id),
      ...(endVerse ? {endVerse} : {}),
      text,
      matches: findMatches(text, verseHits.get(verses[index])),
    };
  });
}

/**
 * One page of the verses that match, and their total. `books` is `[first, last]`.
 * Callers refuse a query that `isQueryTooLong`; any other gives a result.
 */
export async function searchBible(
  db,
  translationId,
  query,
  {offset = 0, limit = 50, books} = {},
) {
  if (isQueryTooLong(query)) {
    throw new RangeError(`A search has at most ${MAX_QUERY_LENGTH} characters`);
  }
  const clauses = parseQuery(query);
  if (clauses.length === 0) {
    return {total: 0, results: []};
  }
  const lookups = clauses.flat().flatMap((word) => word.readings.flat());
  const [hitsOf, verseMap] = await Promise.all([
    readHits(db, lookups),
    readVerseMap(db),
  ]);

  const {script} = findTranslation(translationId);
  const {clauseHits, phraseHits} = matchClauses(clauses, hitsOf, script);
  const verses = rankVerses(
    verseMap,
    clauseHits,
    phraseHits,
    books ?? [1, BOOK_COUNT],
  );
  const page = verses.slice(offset, offset + limit);
  return {
    total: verses.length,
    results: await readResults(db, verseMap, page, clauseHits.flat()),
  };
}
