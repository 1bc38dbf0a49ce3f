import assert from 'node:assert/strict';
import {test} from 'node:test';

import {countCharacters, isLongerThan} from '../../logic/characters.js';

test('characters are counted as Intl.Segmenter counts them', () => {
  for (const text of [
    'e\u0301',
    '한글'.normalize('NFD'),
    '🇰🇷🇧🇷',
    '👨‍👩‍👧‍👦!',
    '🙏🏽',
    '1️⃣',
    '𠮷a\r\n',
  ]) {
    const segments = [...new Intl.Segmenter().segment(text)];
    assert.equal(countCharacters(text), segments.length, text);
  }
});

test('a limit counts characters, and bounds stacked accents', () => {
  assert.equal(isLongerThan('👨‍👩‍👧‍👦'.repeat(500), 500), false);
  assert.equal(isLongerThan('👨‍👩‍👧‍👦'.repeat(501), 500), true);
  assert.equal(
    isLongerThan('한'.normalize('NFD').repeat(10_000), 10_000),
    false,
  );
  assert.equal(isLongerThan(`a${'\u0301'.repeat(8000)}`, 500), true);
});
