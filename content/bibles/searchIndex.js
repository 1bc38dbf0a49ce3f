import {createHash} from 'node:crypto';
import {BLOCK_SIZE, packPositions} from '../../logic/search/positions.js';
import {BREAK_WIDTH, tokenize} from '../../logic/search/tokens.js';
import {entriesOf} from './search/entries.js';
import {termFinder} from './search/terms.js';

const SCHEMA = `
  CREATE TABLE search_lists (id INTEGER PRIMARY KEY, width, positions);
  CREATE TABLE search_terms (
    term TEXT, list_id INTEGER, is_exact, PRIMARY KEY (term, list_id)
  ) WITHOUT ROWID;
  CREATE TABLE search_verses (hash, ids, first_blocks);`;

// Wider than any break, so that no phrase runs on into the next verse.
const VERSE_GAP = BREAK_WIDTH + 1;

/** A list of positions for each printed form, and each verse's first block. */
function collectLists(verses, translationId) {
  const lists = new Map();
  // Block 0 stays empty, so that no packed list holds a zero byte.
  const firstBlocks = [1];
  for (const {text} of verses) {
    const start = firstBlocks.at(-1) * BLOCK_SIZE;
    const tokens = tokenize(text);
    for (const {form, position, width} of entriesOf(tokens, translationId)) {
      if (!lists.has(form)) {
        lists.set(form, {width, positions: []});
      }
      lists.get(form).positions.push(start + position);
    }
    const {position = 0, width = 0} = tokens.at(-1) ?? {};
    const end = start + position + width + VERSE_GAP;
    firstBlocks.push(Math.ceil(end / BLOCK_SIZE));
  }
  return {lists, firstBlocks};
}

function writeVerseMap(database, verses, firstBlocks) {
  const blobs = [verses.map(({id}) => id), firstBlocks].map(packPositions);
  const hash = createHash('sha256').update(Buffer.concat(blobs)).digest('hex');
  database
    .prepare('INSERT INTO search_verses VALUES (?, ?, ?)')
    .run(hash, ...blobs);
}

function writeLists(database, lists, termsOf) {
  const addList = database.prepare('INSERT INTO search_lists VALUES (?, ?, ?)');
  const addTerm = database.prepare('INSERT INTO search_terms VALUES (?, ?, ?)');
  // In alphabetical order, the lists of one prefix lie on few pages.
  [...lists.keys()].sort().forEach((form, id) => {
    const {width, positions} = lists.get(form);
    addList.run(id, width, packPositions(positions));
    for (const [term, isExact] of termsOf(form)) {
      addTerm.run(term, id, Number(isExact));
    }
  });
}

/** Adds the search tables to a better-sqlite3 database with filled `verses`. */
export function addSearchIndex(database, translationId) {
  const verses = database
    .prepare('SELECT id, text FROM verses ORDER BY id')
    .all();
  const {lists, firstBlocks} = collectLists(verses, translationId);
  database.transaction(() => {
    database.exec(SCHEMA);
    writeLists(database, lists, termFinder(translationId, lists));
    writeVerseMap(database, verses, firstBlocks);
  })();
}
