import Database from 'better-sqlite3';
import {BIBLE_FORMAT_VERSION} from '../../logic/bible/reading.js';
import {verseId} from '../../logic/bible/verseIds.js';

const SCHEMA = `
  PRAGMA user_version = ${BIBLE_FORMAT_VERSION};
  CREATE TABLE verses (id INTEGER PRIMARY KEY, end_verse INTEGER, text TEXT NOT NULL);
  CREATE TABLE chapters (book INTEGER, chapter INTEGER, omitted TEXT NOT NULL, layout TEXT NOT NULL, PRIMARY KEY (book, chapter));
  CREATE TABLE about (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;`;

/** A database in memory that holds composed chapters and facts about them. */
export function createBibleDatabase(chapters, about = {}) {
  const database = new Database(':memory:');
  database.exec(SCHEMA);
  const addVerse = database.prepare('INSERT INTO verses VALUES (?, ?, ?)');
  const addChapter = database.prepare(
    'INSERT INTO chapters VALUES (?, ?, ?, ?)',
  );
  const addFact = database.prepare('INSERT INTO about VALUES (?, ?)');
  database.transaction(() => {
    for (const {book, chapter, verses, omitted, layout} of chapters) {
      addChapter.run(book, chapter, JSON.stringify(omitted), layout);
      for (const {verse, endVerse, text} of verses) {
        addVerse.run(verseId(book, chapter, verse), endVerse, text);
      }
    }
    Object.entries(about).forEach((fact) => addFact.run(fact));
  })();
  return database;
}
