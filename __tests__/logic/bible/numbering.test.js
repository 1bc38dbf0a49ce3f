import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {chapterCount, kjvVerseCount} from '../../../logic/bible/books.js';
import {fromKjv, toKjv} from '../../../logic/bible/numbering.js';
import {RENUMBERED} from '../../../logic/bible/numberingTables.js';
import {
  chapterRange,
  verseId,
  verseRange,
} from '../../../logic/bible/verseIds.js';

const [MATTHEW, ROMANS, PHILIPPIANS] = [40, 45, 50];
const [CHRONICLES, JOB, JONAH] = [13, 18, 32];

/** `'1:17'`, `'1:17-2:3'`, or a whole chapter's number. */
function range(book, reference) {
  if (typeof reference === 'number') {
    return chapterRange(book, reference);
  }
  return verseRange(
    ...reference
      .split('-')
      .map((end) => verseId(book, ...end.split(':').map(Number))),
  );
}

for (const [id, book, kjv, own] of [
  ['kjv', JONAH, '1:17', '1:17'],
  ['rv1909', JONAH, '1:17', '2:1'],
  ['rv1909', JONAH, '1:15-2:2', '1:15-2:3'],
  ['rv1909', JONAH, 3, 3],
  ['rv1909', CHRONICLES, 21, 21],
  ['rv1909', JOB, '39:27-40:5', '39:30'],
  ['cuvs', CHRONICLES, '22:1', '21:31'],
  ['web', ROMANS, '16:25', '14:24'],
  ['web', ROMANS, '16:25-16:27', '14:24-14:26'],
  ['web', ROMANS, 14, 14],
  ['web', ROMANS, 16, 16],
  ['web', MATTHEW, 23, 23],
  ['bsb', PHILIPPIANS, '1:16', '1:17'],
  ['bsb', PHILIPPIANS, '1:15-1:18', '1:15-1:18'],
]) {
  test(`KJV book ${book}, ${kjv} is ${own} in ${id}, and back`, () => {
    assert.deepEqual(fromKjv(id, range(book, kjv)), range(book, own));
    assert.deepEqual(toKjv(id, range(book, own)), range(book, kjv));
  });
}

test('a whole chapter maps to verses where the chapters divide elsewhere', () => {
  assert.deepEqual(fromKjv('rv1909', range(JONAH, 1)), range(JONAH, '1:1-2:1'));
  assert.deepEqual(
    fromKjv('rv1909', range(JONAH, 2)),
    range(JONAH, '2:2-2:10'),
  );
  assert.deepEqual(toKjv('rv1909', range(JONAH, 1)), range(JONAH, 1));
  assert.deepEqual(toKjv('rv1909', range(JONAH, 2)), range(JONAH, '1:17-2:10'));
  assert.deepEqual(
    toKjv('cuvt', range(CHRONICLES, 22)),
    range(CHRONICLES, '22:2-22:19'),
  );
  const both = chapterRange(JONAH, 1, 2);
  assert.deepEqual(fromKjv('rv1909', both), both);
});

test('a range that only ends in a far-moved passage keeps its own chapter', () => {
  assert.deepEqual(
    fromKjv('web', range(ROMANS, '16:20-16:27')),
    range(ROMANS, '16:20-16:24'),
  );
  assert.deepEqual(
    toKjv('web', range(ROMANS, '14:25-15:3')),
    range(ROMANS, '15:1-15:3'),
  );
});

const contains = (outer, inner) =>
  outer.start <= inner.start && inner.end <= outer.end;

/** A translation, and three KJV verses in order around one of its differences. */
const nearDifference = fc
  .constantFrom(
    ...Object.entries(RENUMBERED).flatMap(([id, rows]) =>
      rows.map((row) => [id, ...row]),
    ),
  )
  .chain(([id, book, reference]) => {
    const chapter = Number(reference.split(':')[0]);
    const verse = fc
      .integer({min: chapter, max: Math.min(chapter + 1, chapterCount(book))})
      .chain((at) =>
        fc
          .integer({min: 1, max: kjvVerseCount(book, at)})
          .map((number) => verseId(book, at, number)),
      );
    return fc.tuple(
      fc.constant(id),
      fc.tuple(verse, verse, verse).map((ids) => ids.sort((a, b) => a - b)),
    );
  });

test('a range holds each of its verses, and a round trip loses none', () => {
  const property = fc.property(nearDifference, ([id, [start, middle, end]]) => {
    const own = fromKjv(id, {start, end});
    assert.ok(contains(own, fromKjv(id, verseRange(middle))));
    assert.ok(contains(toKjv(id, own), {start, end}));
  });
  fc.assert(property, {seed: 1, numRuns: 3000});
});
