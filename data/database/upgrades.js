/**
 * Step n takes the user database from version n - 1 to n. A released step is
 * never changed: add another.
 */
export const UPGRADES = [
  [
    // `record` is the synced JSON; the other columns are for finding it.
    `CREATE TABLE marks (
      id TEXT PRIMARY KEY,
      kind TEXT NOT NULL,
      updatedAt TEXT NOT NULL,
      startId INTEGER NOT NULL,
      endId INTEGER NOT NULL,
      record TEXT NOT NULL
    )`,
    'CREATE INDEX marks_by_place ON marks (startId, endId)',
    `CREATE TABLE journal (
      id TEXT PRIMARY KEY,
      kind TEXT NOT NULL,
      createdAt TEXT NOT NULL,
      searchText TEXT NOT NULL,
      record TEXT NOT NULL
    )`,
    'CREATE INDEX journal_by_date ON journal (createdAt, id, kind)',
    `CREATE TABLE recovered (
      id TEXT PRIMARY KEY,
      updatedAt TEXT NOT NULL,
      record TEXT NOT NULL
    )`,
    `CREATE TABLE syncState (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      owner TEXT NOT NULL,
      cursor TEXT,
      editCount INTEGER NOT NULL
    )`,
  ],
];
