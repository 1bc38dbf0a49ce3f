import path from 'node:path';
import {gunzipSync, gzipSync} from 'node:zlib';
import Database from 'better-sqlite3';

const QUICKLY = {level: 2};

/** Where a part of the study Bible lies in the content folder. */
export const studyFile = (part) => path.join('study', `${part}.db`);

/** Stores `{book, chapter, ...body}` records, each body as gzipped JSON. */
export function writeChapterFile(outDir, part, chapters) {
  const database = new Database(path.join(outDir, studyFile(part)));
  database.exec(`CREATE TABLE chapters (
    book INTEGER, chapter INTEGER, body BLOB, PRIMARY KEY (book, chapter))`);
  const insert = database.prepare('INSERT INTO chapters VALUES (?, ?, ?)');
  database.transaction(() => {
    for (const {book, chapter, ...body} of chapters) {
      insert.run(book, chapter, gzipSync(JSON.stringify(body), QUICKLY));
    }
  })();
  database.close();
}

/** `read(book, chapter)` gives a stored body, or null. */
export function openChapterFile(file) {
  const database = new Database(file, {readonly: true, fileMustExist: true});
  const select = database
    .prepare('SELECT body FROM chapters WHERE book = ? AND chapter = ?')
    .pluck();
  return {
    read(book, chapter) {
      const body = select.get(book, chapter);
      return body ? JSON.parse(gunzipSync(body)) : null;
    },
    close: () => database.close(),
  };
}
