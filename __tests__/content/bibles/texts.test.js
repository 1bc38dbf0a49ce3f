import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {describe, test} from 'node:test';
import {brotliDecompressSync, gunzipSync} from 'node:zlib';
import {sha256} from '../../../content/sources/pins.js';
import {readChapter, readVerses} from '../../../logic/bible/reading.js';
import {TRANSLATION_IDS} from '../../../logic/bible/translations.js';
import {verseId, verseRange} from '../../../logic/bible/verseIds.js';
import {
  builtBible,
  contentPath,
  needsBibles,
} from '../../support/builtContent.js';
import {allChapters} from '../../support/wholeBible.js';

const LEFTOVERS = {
  markup: /[\\<>{}|*_¶~=#〔〕［］]|--|vvv|\[’|\[Selah/,
  entity: /&\S+;/,
  placeholder:
    /^\(?없 ?음\)?$|상동\W?$|절과 같음|[并併][于於]上[节節]|Not available/,
  note: /有古卷|原文作|或作：/,
  spacing: /^\s|\s$|\s\s|[^\S ]|\p{Script=Han} \p{Script=Han}/u,
};

const versesAt = (id, ...place) =>
  readVerses(builtBible(id), verseRange(verseId(...place)));
const textAt = async (...where) => (await versesAt(...where))[0].text;
const withoutSpaces = (text) => text.replaceAll(' ', '');

for (const id of TRANSLATION_IDS) {
  describe(id, needsBibles(id), () => {
    test('verses are clean, and their spans hold the same text', async () => {
      for (const {book, chapter, verses, blocks} of await allChapters(id)) {
        const spans = blocks.flatMap((block) => block.spans);
        for (const {verse, text} of verses) {
          const place = `${book} ${chapter}:${verse} ${text}`;
          for (const [kind, pattern] of Object.entries(LEFTOVERS)) {
            assert.ok(!pattern.test(text), `${kind} in ${place}`);
          }
          const own = spans.filter((span) => span.verse === verse);
          const shown = own.map((span) => span.text ?? '').join('');
          assert.equal(withoutSpaces(shown), withoutSpaces(text), place);
          assert.equal(
            own.findLastIndex(({starts}) => starts),
            0,
            place,
          );
        }
        const asides = spans.map(({note, text}) => note ?? text).join('');
        assert.doesNotMatch(asides, /[\\|]|&#/);
      }
    });

    test('the file matches its description and its compressed copies', () => {
      const read = (extension) =>
        readFileSync(contentPath(`bibles/${id}.${extension}`));
      const description = JSON.parse(read('json'));
      const {database} = builtBible(id);
      assert.equal(sha256(read('db')), description.sha256);
      assert.equal(sha256(gunzipSync(read('db.gz'))), description.sha256);
      assert.equal(
        sha256(brotliDecompressSync(read('db.br'))),
        description.sha256,
      );
      assert.ok(description.sizeBytes <= 9e6 && description.brotliBytes <= 4e6);
      assert.equal(database.pragma('user_version', {simple: true}), 1);
      assert.equal(database.pragma('journal_mode', {simple: true}), 'delete');
    });
  });
}

test('kjv keeps notes out and spaces in', needsBibles('kjv'), async () => {
  assert.match(await textAt('kjv', 1, 1, 4), /the darkness\.$/);
  assert.match(await textAt('kjv', 23, 50, 7), /^For the Lord GOD will help/);
});

test(
  'web omits Acts 8:37 and keeps the next number',
  needsBibles('web'),
  async () => {
    const {verses, omitted} = await readChapter(builtBible('web'), 44, 8);
    assert.deepEqual(omitted, [37]);
    assert.deepEqual(
      verses.slice(35, 37).map(({verse}) => verse),
      [36, 38],
    );
    assert.deepEqual(await versesAt('web', 44, 8, 37), []);
  },
);

for (const [id, book, chapter, first, last] of [
  ['cuvs', 4, 1, 20, 21],
  ['krv', 19, 92, 1, 3],
  ['krv-hanja', 45, 9, 1, 2],
]) {
  test(
    `${id} gives a joined passage once, by any of its numbers`,
    needsBibles(id),
    async () => {
      for (let number = first; number <= last; number++) {
        const found = await versesAt(id, book, chapter, number);
        assert.deepEqual(
          found.map(({verse, endVerse}) => [verse, endVerse]),
          [[first, last]],
        );
      }
    },
  );
}

for (const [id, title, opening] of [
  ['bsb', 'A Psalm of David.', 'The LORD is my shepherd'],
  ['ylt', 'A Psalm of David.', 'Jehovah is my shepherd'],
  ['darby', 'A Psalm of David.', 'Jehovah is my shepherd'],
  ['rv1909', 'Salmo de David.', 'JEHOVÁ es mi pastor'],
  ['cuvt', '大衛的詩', '耶和華是我的牧者'],
]) {
  test(`${id} sets 116 psalm titles apart`, needsBibles(id), async () => {
    const titlesOf = ({blocks}) => blocks.filter(({type}) => type === 'title');
    const psalm = await readChapter(builtBible(id), 19, 23);
    assert.equal(titlesOf(psalm)[0].spans[0].text, title);
    assert.ok(psalm.verses[0].text.startsWith(opening));
    assert.equal((await allChapters(id)).flatMap(titlesOf).length, 116);
  });
}

test('bsb has its lost spaces back', needsBibles('bsb'), async () => {
  for (const [words, ...place] of [
    ['sons: This', 4, 6, 23],
    ['web. Then', 7, 16, 14],
    ['Samuel, saying', 9, 1, 20],
    ['even if', 24, 22, 24],
    ['LORD, which', 24, 29, 19],
    ['Hebrew, ‘Saul', 44, 26, 14],
    ['saying, “Write', 66, 1, 11],
    ['This is the burden', 38, 12, 1],
  ]) {
    assert.ok((await textAt('bsb', ...place)).includes(words), words);
  }
});

test(
  'there is no chapter past the end of a book',
  needsBibles('ylt'),
  async () => {
    assert.equal(await readChapter(builtBible('ylt'), 1, 51), null);
  },
);
