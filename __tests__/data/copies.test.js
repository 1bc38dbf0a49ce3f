import {copies} from '../../data/database/copies';

const STATE = {owner: 'reader', cursor: '7', editCount: 0};
const TIME = '2026-03-28T12:00:00.000Z';
const FIELDS = {
  journal: {kind: 'prayer', title: '감사', body: "It's well", createdAt: TIME},
  marks: {kind: 'bookmark', translationId: 'kjv', verseRef: 'John 10:11'},
  recovered: {source: 'journal', title: '', body: 'An earlier text'},
};

test.each(Object.keys(FIELDS))(
  'a resend reads every live record of %s once, page by page',
  async (collection) => {
    const record = (id, deleted = false) => ({
      ...FIELDS[collection],
      id,
      updatedAt: TIME,
      version: {phone: 1},
      deleted,
    });
    const write = (records, options) =>
      copies.write(
        records.map((each) => ({collection, record: each})),
        STATE,
        options,
      );
    await write(
      ['b', '9', 'gone', 'a', '10'].map((id) => record(id)),
      {wipe: true},
    );
    await write([record('gone', true)]);

    const pageAfter = (id) => copies.readAfter(collection, id, 3);
    expect(await pageAfter('')).toEqual([
      record('10'),
      record('9'),
      record('a'),
    ]);
    expect(await pageAfter('a')).toEqual([record('b')]);
    expect(await pageAfter('b')).toEqual([]);
  },
);
