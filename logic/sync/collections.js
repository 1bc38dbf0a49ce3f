export const MAX_BATCH_RECORDS = 1000;
export const MAX_BATCH_BYTES = 4 * 1024 * 1024;

/**
 * What is synced, with the most live records that an account may hold.
 * `erased` overwrites the text of a deleted record, and `textOf` gives what to
 * keep of one that loses a conflict. A set only grows: its members are ids.
 */
export const COLLECTIONS = {
  journal: {
    limit: 20_000,
    erased: {title: '', body: ''},
    textOf: ({kind, title, body}) => ({kind, title, body}),
  },
  marks: {
    limit: 100_000,
    erased: {noteText: null},
    textOf: ({verseRef, noteText}) =>
      noteText ? {title: verseRef, body: noteText} : null,
  },
  recovered: {limit: 5000, erased: {title: '', body: ''}},
  activeDays: {limit: 40_000, isSet: true},
  planDays: {limit: 10_000, isSet: true},
  streakChoices: {limit: 10_000, isSet: true},
};

export const COLLECTION_NAMES = Object.keys(COLLECTIONS);

export const eraseIfDeleted = (collection, record) =>
  record?.deleted ? {...record, ...COLLECTIONS[collection].erased} : record;

/** `[{collection, record}]` as the lists of a request or a reply. */
export function toLists(changes) {
  const lists = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, []]));
  changes.forEach(({collection, record}) => lists[collection].push(record));
  return lists;
}

export const fromLists = (lists) =>
  COLLECTION_NAMES.flatMap((collection) =>
    lists[collection].map((record) => ({collection, record})),
  );

export const lastOfEach = (changes) => [
  ...new Map(
    changes.map((change) => [
      `${change.collection}/${change.record.id}`,
      change,
    ]),
  ).values(),
];
