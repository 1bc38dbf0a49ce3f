import {BLOCK_SIZE, packPositions} from '../../logic/search/positions.js';
import {BREAK_WIDTH, tokenize} from '../../logic/search/tokens.js';
import {entriesOf} from './search/entries.js';
import {termFinder} from './search/terms.js';

const SCHEMA = `
  CREATE TABLE search_lists (id INTEGER PRIMARY KEY, width, positions);
  CREATE TABLE search_terms (
    term TEXT, list_id INTEGER, is_exact, PRIMARY KEY (term, list_id)
  ) WITHOUT ROWID;
  CREATE TABLE search_verses (ids, blocks);`;

// Wider than any break, so that no phrase runs on into the next verse.
const VERSE_GAP = BREAK_WIDTH + 1;

/** A list of positions for each printed form, and the verse of each block. */
function collectLists(verses, translationId) {
  const lists = new Map();
  const verseOfBlock = [];
  verses.forEach(({text}, verse) => {
    const start = verseOfBlock.length * BLOCK_SIZE;
    const tokens = tokenize(text);
    for (const {form, position, width} of entriesOf(tokens, translationId)) {
      if (!lists.has(form)) {
        lists.set(form, {width, positions: []});
      }
      lists.get(form).positions.push(start + position);
    }
    const {position = 0, width = 0} = tokens.at(-1) ?? {};
    const end = start + position + width + VERSE_GAP;
    while (verseOfBlock.length * BLOCK_SIZE < end) {
      verseOfBlock.push(verse);
    }
  });
  return {lists, verseOfBlock};
}

const asBlob = (numbers) => Buffer.from(numbers.buffer);

function writeLists(database, lists, termsOf) {
  const addList = database.prepare('INSERT INTO search_lists VALUES (?, ?, ?)');
  const addTerm = database.prepare('INSERT INTO search_terms VALUES (?, ?, ?)');
  // In alphabetical order, the lists of one prefix lie on few pages.
  [...lists.keys()].sort().forEach((form, id) => {
    const {width, positions} = lists.get(form);
    addList.run(id, width, asBlob(packPositions(positions)));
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
  const {lists, verseOfBlock} = collectLists(verses, translationId);
  const countOf = (form) => lists.get(form)?.positions.length ?? 0;
  database.transaction(() => {
    database.exec(SCHEMA);
    writeLists(database, lists, termFinder(translationId, countOf));
    database
      .prepare('INSERT INTO search_verses VALUES (?, ?)')
      .run(
        asBlob(Int32Array.from(verses, ({id}) => id)),
        asBlob(Uint16Array.from(verseOfBlock)),
      );
  })();
}
