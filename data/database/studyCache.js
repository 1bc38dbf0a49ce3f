import {studyChapterSchema} from '../../logic/api/study';
import {chapterKey} from '../../logic/bible/places';
import {openDatabase} from '../device/sqlite';

/** About 130 chapters of average length. */
const MAX_CACHED_CHARACTERS = 20_000_000;

// The body comes last, so that the other columns are read without it.
const CREATE = `CREATE TABLE IF NOT EXISTS chapters (
  key TEXT PRIMARY KEY, saved_at INTEGER, size INTEGER, body TEXT)`;

const DROP_OLDEST = `DELETE FROM chapters WHERE key IN (
  SELECT key FROM (
    SELECT key, sum(size) OVER (ORDER BY rowid DESC) AS total FROM chapters)
  WHERE total > ?)`;

let opening;

async function open() {
  const database = await openDatabase('study.db');
  await database.all(CREATE);
  return database;
}

function studyDatabase() {
  opening ??= open().catch((error) => {
    opening = undefined;
    throw error;
  });
  return opening;
}

/** `{study, savedAt}`, or null if it is absent or of an older form. */
export async function readCachedStudy(place) {
  const database = await studyDatabase();
  const [row] = await database.all(
    'SELECT saved_at, body FROM chapters WHERE key = ?',
    [chapterKey(place)],
  );
  const study = row && studyChapterSchema.safeParse(JSON.parse(row.body)).data;
  return study ? {study, savedAt: row.saved_at} : null;
}

export async function cacheStudy(study) {
  const body = JSON.stringify(study);
  const database = await studyDatabase();
  await database.batch([
    [
      'INSERT OR REPLACE INTO chapters VALUES (?, ?, ?, ?)',
      [chapterKey(study), Date.now(), body.length, body],
    ],
    [DROP_OLDEST, [MAX_CACHED_CHARACTERS]],
  ]);
}
