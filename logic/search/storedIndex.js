import {BLOCK_SIZE, firstAtLeast, unpackPositions} from './positions.js';

// CROSS JOIN fixes the order of the loops, so each term is one range of the key.
const LISTS_SQL = `
  SELECT found.lookup, found.is_whole, list.width, list.positions
  FROM (
    SELECT wanted.key AS lookup, list_id,
      max(is_exact AND term = wanted.value ->> 0) AS is_whole
    FROM json_each(?) AS wanted
    CROSS JOIN search_terms
      ON term BETWEEN wanted.value ->> 0 AND wanted.value ->> 1
    GROUP BY 1, 2
  ) AS found
  CROSS JOIN search_lists AS list ON list.id = found.list_id`;

const AFTER_EVERY_LETTER = '\uffff';

const lastTerm = ({term, isPrefix}) =>
  isPrefix ? term + AFTER_EVERY_LETTER : term;

// Drivers give a blob as an ArrayBuffer or as a view; this copy is aligned.
const bytesOf = (blob) => new Uint8Array(blob);

/** Reads all `lookups` at once, and gives a function from each to its hits. */
export async function readHits(db, lookups) {
  const bounds = new Map(
    lookups.map((lookup) => [lastTerm(lookup), lookup.term]),
  );
  const ranges = [...bounds].map(([last, first]) => [first, last]);
  const hits = new Map(ranges.map(([, last]) => [last, []]));
  for (const row of await db.all(LISTS_SQL, [JSON.stringify(ranges)])) {
    hits.get(ranges[row.lookup][1]).push({
      positions: unpackPositions(bytesOf(row.positions)),
      width: row.width,
      isWhole: row.is_whole === 1,
    });
  }
  return (lookup) => hits.get(lastTerm(lookup));
}

/** `ids` holds the verse ids in order, and `verseOfBlock` indexes into it. */
export async function readVerseMap(db) {
  const [row] = await db.all('SELECT ids, blocks FROM search_verses', []);
  return {
    ids: new Int32Array(bytesOf(row.ids).buffer),
    verseOfBlock: new Uint16Array(bytesOf(row.blocks).buffer),
  };
}

export const verseStart = ({verseOfBlock}, verse) =>
  firstAtLeast(verseOfBlock, verse) * BLOCK_SIZE;

export const readVerseRows = (db, ids) =>
  db.all(
    `SELECT id, end_verse, text
     FROM (SELECT value AS wanted FROM json_each(?))
     CROSS JOIN verses ON id = wanted`,
    [JSON.stringify(ids)],
  );
