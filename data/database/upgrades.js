/**
 * Step n takes the user database from version n - 1 to n. A released step is
 * never changed: add another.
 */
export const UPGRADES = [
  [
    `CREATE TABLE marks (
      id TEXT PRIMARY KEY,
      userId TEXT,
      translationId TEXT NOT NULL,
      verseRef TEXT NOT NULL,
      kind TEXT NOT NULL,
      color TEXT,
      noteText TEXT,
      updatedAt TEXT NOT NULL,
      deleted INTEGER NOT NULL,
      startId INTEGER NOT NULL,
      endId INTEGER NOT NULL
    )`,
    'CREATE INDEX marks_by_place ON marks (startId, endId) WHERE NOT deleted',
  ],
];
