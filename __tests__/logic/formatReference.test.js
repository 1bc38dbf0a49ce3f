import assert from 'node:assert/strict';
import {test} from 'node:test';
import {chapterRange, verseId, verseRange} from '../../logic/bible/verseIds.js';
import {formatReference} from '../../logic/references/format.js';
import {fromOsis, fromWire, toWire} from '../../logic/references/wire.js';

const inJohn3 = (...verses) =>
  verses.map((verse) => verseRange(verseId(43, 3, verse)));

test('selected verses go in order, and neighbours become a range', () => {
  assert.equal(formatReference(inJohn3(18, 16, 17), 'en'), 'John 3:16-18');
  assert.equal(formatReference(inJohn3(16, 18), 'en'), 'John 3:16, 18');
  assert.equal(formatReference(inJohn3(16, 16), 'pt'), 'João 3:16');
});

test('chapters are written as each language writes them', () => {
  const written = (locale) =>
    formatReference([chapterRange(19, 23), chapterRange(45, 8)], locale);
  assert.equal(written('en'), 'Psalm 23; Romans 8');
  assert.equal(written('tl'), 'Awit 23; Mga Taga-Roma 8');
  assert.equal(written('ko'), '시편 23편; 로마서 8장');
  assert.equal(written('zh-Hant'), '詩篇 23篇; 羅馬書 8章');
  assert.equal(formatReference([chapterRange(19, 1, 2)], 'es'), 'Salmos 1-2');
});

test('a range that is open at one end gets its verse numbers', () => {
  assert.equal(toWire({start: 43003034, end: 43003999}), 'John 3:34-36');
  assert.equal(toWire({start: 43003000, end: 43004002}), 'John 3:1-4:2');
});

test('the wire holds exactly one real range', () => {
  assert.deepEqual(fromWire('Psalm 23:1-3'), {start: 19023001, end: 19023003});
  for (const text of ['John', 'John 3:99', 'John 3:16, 18', 'Tobit 4', '']) {
    assert.equal(fromWire(text), null, text);
  }
});

test('OSIS ids are read', () => {
  assert.equal(toWire(fromOsis('1John.1.9')), '1 John 1:9');
  assert.equal(toWire(fromOsis('Gen.1.1-Gen.2.3')), 'Genesis 1:1-2:3');
  assert.deepEqual(fromOsis('Ruth'), chapterRange(8, 1, 4));
  for (const text of ['Tob.1.1', 'John.3.99', 'John.3.0', 'Ps.2-Ps.1', '']) {
    assert.equal(fromOsis(text), null, text);
  }
});
