/** The retrieval index on disk: one SQLite file of typed arrays. */
import path from 'node:path';
import Database from 'better-sqlite3';

export const INDEX_FILE = 'ask/index.db';

const SCHEMA = `
  CREATE TABLE terms (language, term, rarity, uses, echo, isName, english,
    PRIMARY KEY (language, term)) WITHOUT ROWID;
  CREATE TABLE postings (language, term, collection, documents, strengths, shares);
  CREATE INDEX postings_by_term ON postings (language, term);
  CREATE TABLE links (collection PRIMARY KEY, offsets, firsts, lasts, weights, asks);
  CREATE TABLE phrasings (language, place, text);
  CREATE INDEX phrasings_by_place ON phrasings (language, place);
  CREATE TABLE spacing (clue PRIMARY KEY, weight) WITHOUT ROWID;
  CREATE TABLE facts (name PRIMARY KEY, by_place);`;

const pack = (Type, numbers) => Buffer.from(Type.from(numbers).buffer);

/** Copies, since a blob need not be aligned. */
const unpack = (Type, blob) => new Type(new Uint8Array(blob).buffer);

export function createIndexFile(outDir) {
  const database = new Database(path.join(outDir, INDEX_FILE));
  database.exec(`PRAGMA journal_mode = OFF; BEGIN; ${SCHEMA}`);
  const inserter = (table, columns) =>
    database.prepare(
      `INSERT INTO ${table} VALUES (${Array(columns).fill('?').join()})`,
    );
  const terms = inserter('terms', 7);
  const postings = inserter('postings', 6);
  const phrasings = inserter('phrasings', 3);
  const spacing = inserter('spacing', 2);
  return {
    addTerm: (language, term, {rarity, uses, echo, isName, english}) =>
      terms.run(
        language,
        term,
        rarity,
        uses,
        echo,
        Number(isName),
        JSON.stringify(english),
      ),
    addPosting: (language, term, collection, posting) =>
      postings.run(
        language,
        term,
        collection,
        pack(Uint16Array, posting.documents),
        Buffer.from(posting.strengths),
        Buffer.from(posting.shares),
      ),
    addLinks(collection, documents) {
      const lists = documents.map(({links}) => links);
      const links = lists.flat();
      let offset = 0;
      const column = (Type, name) =>
        pack(
          Type,
          links.map((link) => link[name]),
        );
      inserter('links', 6).run(
        collection,
        pack(Uint32Array, [0, ...lists.map(({length}) => (offset += length))]),
        column(Uint16Array, 'first'),
        column(Uint16Array, 'last'),
        column(Float32Array, 'weight'),
        Buffer.from(documents.map(({asks}) => asks)),
      );
    },
    addPhrasing: (language, place, text) =>
      phrasings.run(language, place, text),
    addSpacingClue: (clue, weight) => spacing.run(clue, weight),
    addFact: (name, byPlace) =>
      inserter('facts', 2).run(name, pack(Float32Array, byPlace)),
    close: () => database.exec('COMMIT').close(),
  };
}

const unpackLinks = ({collection, offsets, firsts, lasts, weights, asks}) => [
  collection,
  {
    offsets: unpack(Uint32Array, offsets),
    firsts: unpack(Uint16Array, firsts),
    lasts: unpack(Uint16Array, lasts),
    weights: unpack(Float32Array, weights),
    asks,
  },
];

/** Links and facts are held in memory; terms are read as they are asked for. */
export function openIndexFile(contentDir) {
  const database = new Database(path.join(contentDir, INDEX_FILE), {
    readonly: true,
    fileMustExist: true,
  });
  const byTerm = (table) =>
    database.prepare(`SELECT * FROM ${table} WHERE language = ? AND term = ?`);
  const terms = byTerm('terms');
  const postings = byTerm('postings');
  const phrasings = database
    .prepare('SELECT text FROM phrasings WHERE language = ? AND place = ?')
    .pluck();
  const spacing = database
    .prepare('SELECT weight FROM spacing WHERE clue = ?')
    .pluck();
  const rowsOf = (table) => database.prepare(`SELECT * FROM ${table}`).all();
  return {
    links: Object.fromEntries(rowsOf('links').map(unpackLinks)),
    facts: Object.fromEntries(
      rowsOf('facts').map((row) => [
        row.name,
        unpack(Float32Array, row.by_place),
      ]),
    ),
    term(language, term) {
      const row = terms.get(language, term);
      return row && {...row, english: JSON.parse(row.english)};
    },
    postings: (language, term) =>
      postings.all(language, term).map((row) => ({
        ...row,
        documents: unpack(Uint16Array, row.documents),
      })),
    phrasing: (language, place) => phrasings.get(language, place) ?? '',
    spacingWeight: (clue) => spacing.get(clue),
    close: () => database.close(),
  };
}
