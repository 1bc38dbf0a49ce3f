import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  kjvVerseCount,
  nextChapter,
  previousChapter,
} from '../../logic/bible/books.js';

test('turning pages visits 1,189 chapters and 31,102 verses, and can be undone', () => {
  let [chapters, verses, last] = [0, 0, null];
  for (let at = {book: 1, chapter: 1}; at; at = nextChapter(at)) {
    assert.deepEqual(previousChapter(at), last);
    chapters += 1;
    verses += kjvVerseCount(at.book, at.chapter);
    last = at;
  }
  assert.deepEqual([chapters, verses], [1189, 31102]);
  assert.deepEqual(last, {book: 66, chapter: 22});
});
