import {BLOCK_SIZE, unpackPositions} from './positions.js';

// CROSS JOIN fixes the order of the loops, so each term is one range of the key.
// A prefix can have a thousand lists, and every row is slow to leave WebAssembly
// or native code, so lists of one kind come joined. None holds a zero byte.
const LISTS_SQL = `
  SELECT found.lookup, found.is_whole, list.width,
    group_concat(length(list.positions)) AS lengths,
    CAST(group_concat(list.positions, '') AS BLOB) AS lists
  FROM (
    SELECT wanted.key AS lookup, list_id,
      max(is_exact AND term = wanted.value ->> 0) AS is_whole
    FROM json_each(?) AS wanted
    CROSS JOIN search_terms
      ON term BETWEEN wanted.value ->> 0 AND wanted.value ->> 1
    GROUP BY 1, 2
  ) AS found
  CROSS JOIN search_lists AS list ON list.id = found.list_id
  GROUP BY 1, 2, 3`;

const AFTER_EVERY_LETTER = '\uffff';

const lastTerm = ({term, isPrefix}) =>
  isPrefix ? term + AFTER_EVERY_LETTER : term;

// Drivers give a blob as an ArrayBuffer or as a view of one.
const bytesOf = (blob) => new Uint8Array(blob);

/** Reads all `lookups` at once, and gives a function from each to its hits. */
export async function readHits(db, lookups) {
  const bounds = new Map(
    lookups.map((lookup) => [lastTerm(lookup), lookup.term]),
  );
  const ranges = [...bounds].map(([last, first]) => [first, last]);
  const hits = new Map(ranges.map(([, last]) => [last, []]));
  for (const row of await db.all(LISTS_SQL, [JSON.stringify(ranges)])) {
    const bytes = bytesOf(row.lists);
    let start = 0;
    for (const length of row.lengths.split(',').map(Number)) {
      hits.get(ranges[row.lookup][1]).push({
        positions: unpackPositions(bytes.subarray(start, start + length)),
        width: row.width,
        isWhole: row.is_whole === 1,
      });
      start += length;
    }
  }
  return (lookup) => hits.get(lastTerm(lookup));
}

function unpackVerseMap(row) {
  const firstBlocks = unpackPositions(bytesOf(row.first_blocks));
  const verseOfBlock = new Uint16Array(firstBlocks[firstBlocks.length - 1]);
  for (let verse = 0; verse < firstBlocks.length - 1; verse++) {
    verseOfBlock.fill(verse, firstBlocks[verse], firstBlocks[verse + 1]);
  }
  const starts = firstBlocks.map((block) => block * BLOCK_SIZE);
  return {ids: unpackPositions(bytesOf(row.ids)), starts, verseOfBlock};
}

// Kept by hash and not by handle, since an update swaps the file behind one.
const verseMaps = new Map();

/**
 * Verses are counted from 0 in Bible order. `ids` and `starts` give a verse's
 * id and first position, and `verseOfBlock` leads back from a position.
 */
export async function readVerseMap(db) {
  const [{hash}] = await db.all('SELECT hash FROM search_verses', []);
  if (verseMaps.has(hash)) {
    return verseMaps.get(hash);
  }
  const [row] = await db.all('SELECT * FROM search_verses', []);
  verseMaps.set(row.hash, unpackVerseMap(row));
  return verseMaps.get(row.hash);
}

export const readVerseRows = (db, ids) =>
  db.all(
    `SELECT id, end_verse, text
     FROM (SELECT value AS wanted FROM json_each(?))
     CROSS JOIN verses ON id = wanted`,
    [JSON.stringify(ids)],
  );
