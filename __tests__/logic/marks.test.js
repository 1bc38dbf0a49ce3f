import assert from 'node:assert/strict';
import {test} from 'node:test';

import {kjvVerseCount} from '../../logic/bible/books.js';
import {RENUMBERED} from '../../logic/bible/numberingTables.js';
import {
  linkedPlace,
  placeOfRange,
  samePlaceIn,
} from '../../logic/bible/places.js';
import {quoteSelection} from '../../logic/bible/selection.js';
import {TRANSLATION_IDS} from '../../logic/bible/translations.js';
import {chapterRange} from '../../logic/bible/verseIds.js';
import {groupMarks, marksByVerse} from '../../logic/marks/display.js';
import {bookmarkChanges, highlightChanges} from '../../logic/marks/editing.js';
import {parseReference} from '../../logic/references/parse.js';
import {fromWire} from '../../logic/references/wire.js';

const ranges = (...references) => references.map(fromWire);
const summary = (marks) =>
  marks.map(({verseRef, color, deleted}) => [
    verseRef,
    deleted ? 'deleted' : color,
  ]);

test('recolouring part of a highlight keeps the rest', () => {
  const first = highlightChanges([], 'kjv', ranges('John 3:16-18'), 'yellow');
  assert.deepEqual(
    summary(highlightChanges(first, 'kjv', ranges('John 3:18-19'), 'blue')),
    [
      ['John 3:18', 'blue'],
      ['John 3:19', 'blue'],
    ],
  );
  assert.deepEqual(
    summary(highlightChanges(first, 'kjv', ranges('John 3:17'), null)),
    [['John 3:17', 'deleted']],
  );
});

test('two devices that highlighted one verse end with one highlight', () => {
  const twice = ['yellow', 'pink'].flatMap((color) =>
    highlightChanges([], 'kjv', ranges('John 3:16'), color),
  );
  assert.deepEqual(
    summary(highlightChanges(twice, 'kjv', ranges('John 3:16'), 'blue')),
    [
      ['John 3:16', 'blue'],
      ['John 3:16', 'deleted'],
    ],
  );
});

test('marks are stored in KJV numbering and shown in the reader’s own', () => {
  const marks = highlightChanges([], 'rv1909', ranges('Jonah 2:1-2'), 'green');
  assert.deepEqual(summary(marks), [
    ['Jonah 1:17', 'green'],
    ['Jonah 2:1', 'green'],
  ]);
  const verses = [1, 2, 3].map((verse) => ({verse}));
  const shown = (translationId) => [
    ...marksByVerse(
      marks,
      {translationId, book: 32, chapter: 2},
      verses,
    ).keys(),
  ];
  assert.deepEqual(shown('rv1909'), [1, 2]);
  assert.deepEqual(shown('bsb'), [1]);
});

test('a highlight covers the selected verses where the KJV sets them apart', () => {
  for (const [translationId, book, chapter, selection, wanted] of [
    ['bsb', 50, 1, 'Philippians 1:15-16', [15, 16]],
    ['web', 40, 23, 'Matthew 23:14-15', [14, 15]],
    ['web', 45, 14, 'Romans 14:23-24', [23, 24]],
  ]) {
    const selected = parseReference(selection, {translationId}).ranges;
    const shown = marksByVerse(
      highlightChanges([], translationId, selected, 'pink'),
      {translationId, book, chapter},
      Array.from({length: 26}, (_, index) => ({verse: index + 1})),
    );
    assert.deepEqual([...shown.keys()].sort(), wanted, selection);
  }
});

test('a bookmark stays one where the KJV ends a chapter inside it', () => {
  assert.deepEqual(
    summary(bookmarkChanges([], 'rv1909', ranges('Jonah 2:1-2'))),
    [['Jonah 1:17-2:1', null]],
  );
});

test('a bookmark toggles', () => {
  const added = bookmarkChanges([], 'bsb', ranges('Psalm 23:1-2'));
  assert.deepEqual(summary(added), [['Psalm 23:1-2', null]]);
  assert.deepEqual(
    summary(bookmarkChanges(added, 'bsb', ranges('Psalm 23:2'))),
    [['Psalm 23:1-2', 'deleted']],
  );
});

test('neighbouring highlights of one colour are listed as one passage', () => {
  const marks = [
    ...highlightChanges([], 'kjv', ranges('John 3:16-17', 'John 3:19'), 'pink'),
    ...highlightChanges([], 'kjv', ranges('John 3:20'), 'blue'),
  ];
  assert.deepEqual(
    groupMarks(marks).map(({range}) => range),
    ranges('John 3:16-17', 'John 3:19', 'John 3:20'),
  );
});

test('a joined passage is copied once, under its range', () => {
  const place = {translationId: 'cuvs', book: 4, chapter: 1};
  const verses = [
    {verse: 22, text: '乙。'},
    {verse: 20, endVerse: 21, text: '甲。'},
  ];
  assert.equal(
    quoteSelection(place, verses),
    '甲。乙。\n民数记 1:20-22 (和合本)',
  );
});

test('a place follows its words into another translation and back', () => {
  const kjv = {translationId: 'kjv', book: 45, chapter: 16, verse: 25};
  const web = samePlaceIn('web', kjv);
  assert.deepEqual(web, {
    translationId: 'web',
    book: 45,
    chapter: 14,
    verse: 24,
  });
  assert.deepEqual(samePlaceIn('kjv', web), kjv);
  assert.deepEqual(placeOfRange('kjv', chapterRange(3, 17, 18)), {
    translationId: 'kjv',
    book: 3,
    chapter: 17,
  });
});

test('a link leads to its words, also by a KJV number that the text lacks', () => {
  const opened = (translationId, book, chapter, verse, endVerse) =>
    Object.values(
      linkedPlace({translationId, book, chapter, verse, endVerse}) ?? {},
    ).join(' ');
  assert.equal(opened('rv1909', 32, 1, 17), 'rv1909 32 2 1');
  assert.equal(opened('web', 45, 16, 25, 27), 'web 45 14 24 26');
  assert.equal(opened('cuvs', 13, 22, 1), 'cuvs 13 22 1');
  assert.equal(opened('web', 44, 8, 37), 'web 44 8 37');
  assert.equal(opened('bsb', 43, 3, 16, 3), 'bsb 43 3 16');
  assert.equal(opened('bsb', 43, 3, NaN), 'bsb 43 3');
  assert.equal(opened('bsb', 43, 22, 1), '');
});

test('a link to any verse of a translation leads to that very verse', () => {
  for (const translationId of TRANSLATION_IDS) {
    for (const [book, kjvVerses] of RENUMBERED[translationId] ?? []) {
      const chapter = parseInt(kjvVerses, 10);
      for (let verse = 1; verse <= kjvVerseCount(book, chapter); verse++) {
        const kjv = {translationId: 'kjv', book, chapter, verse};
        const own = samePlaceIn(translationId, kjv);
        assert.deepEqual(linkedPlace(own), own);
      }
    }
  }
});
