import {decodeLayout} from './layout.js';
import {chapterRange, splitVerseId} from './verseIds.js';

/** The `PRAGMA user_version` of the Bible files that this code reads. */
export const BIBLE_FORMAT_VERSION = 1;

// Starts from the row at or before the range, which may be joined into it.
const VERSES_IN_RANGE = `
  SELECT id, end_verse, text FROM verses
  WHERE id BETWEEN coalesce((SELECT max(id) FROM verses WHERE id <= ?), 0) AND ?
    AND coalesce(id / 1000 * 1000 + end_verse, id) >= ?
  ORDER BY id`;

const verseFields = ({id, end_verse: endVerse, text}) => ({
  verse: splitVerseId(id).verse,
  ...(endVerse ? {endVerse} : {}),
  text,
});

const rowsIn = (db, {start, end}) =>
  db.all(VERSES_IN_RANGE, [start, end, start]);

/** The verses of a range in the file's own numbering; joined ones come once. */
export async function readVerses(db, range) {
  return (await rowsIn(db, range)).map((row) => {
    const {book, chapter} = splitVerseId(row.id);
    return {book, chapter, ...verseFields(row)};
  });
}

/** A chapter's verses and blocks, or null if there is no such chapter. */
export async function readChapter(db, book, chapter) {
  const [rows, [stored]] = await Promise.all([
    rowsIn(db, chapterRange(book, chapter)),
    db.all(
      'SELECT omitted, layout FROM chapters WHERE book = ? AND chapter = ?',
      [book, chapter],
    ),
  ]);
  if (!stored) {
    return null;
  }
  const verses = rows.map(verseFields);
  return {
    book,
    chapter,
    verses,
    omitted: JSON.parse(stored.omitted),
    blocks: decodeLayout(stored.layout, verses),
  };
}
