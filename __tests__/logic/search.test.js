import assert from 'node:assert/strict';
import {test} from 'node:test';
import Database from 'better-sqlite3';
import fc from 'fast-check';
import {addSearchIndex} from '../../content/bibles/searchIndex.js';
import {verseId} from '../../logic/bible/verseIds.js';
import {MAX_QUERY_LENGTH, isQueryTooLong} from '../../logic/search/query.js';
import {searchBible} from '../../logic/search/search.js';

/** A Bible of these texts, each the first verse of the next book. */
function bibleOf(translationId, texts) {
  const database = new Database();
  database.exec(
    'CREATE TABLE verses (id INTEGER PRIMARY KEY, end_verse, text)',
  );
  const insert = database.prepare('INSERT INTO verses VALUES (?, NULL, ?)');
  texts.forEach((text, index) => insert.run(verseId(index + 1, 1, 1), text));
  addSearchIndex(database, translationId);

  const db = {all: async (sql, params) => database.prepare(sql).all(params)};
  const search = (...rest) => searchBible(db, translationId, ...rest);
  const found = async (...rest) => (await search(...rest)).results;
  return {
    db,
    search,
    books: async (...rest) => (await found(...rest)).map(({book}) => book),
    marked: async (query) =>
      (await found(query)).flatMap(({text, matches}) =>
        matches.map((span) => text.slice(...span)),
      ),
  };
}

const love = bibleOf('bsb', [
  'Lovely is patience',
  'Is love real? Patience',
  'Love, is: patience',
  'Love isle patience',
  'of love',
  'is patience',
]);

test('the phrase comes first, then whole words, then the rest', async () => {
  assert.deepEqual(await love.books('love is patience'), [3, 2, 1]);
  assert.deepEqual(await love.books('love'), [2, 3, 4, 5, 1]);
  assert.deepEqual(await love.books('lo'), []);
});

test('quotes ask for that phrase within one verse, once they are closed', async () => {
  assert.deepEqual(await love.books('«love is» pat'), [3]);
  assert.deepEqual(await love.books('"lov"'), []);
  assert.deepEqual(await love.books('"love is pat'), [1, 2, 3]);
  assert.deepEqual(await love.marked('"love is"'), ['Love, is']);
});

test('single quotes ask for a phrase too, and apostrophes never do', async () => {
  for (const query of ['‘love is’', "'love is' pat", "''love is''"]) {
    assert.deepEqual(await love.books(query), [3], query);
  }
  const bible = bibleOf('kjv', [
    'the LORD’s house',
    'house of the LORD’s sons',
  ]);
  assert.deepEqual(await bible.books("'lord's house'"), [1]);
  assert.deepEqual(await bible.books("lord's sons' house"), [2]);
});

test('Korean typed without its spaces is found where it is printed with them', async () => {
  const bible = bibleOf('krv', ['쉬지 말고 기도하라', '주 예수여']);
  assert.deepEqual(await bible.marked('쉬지말고'), ['쉬지 말고']);
  assert.deepEqual(await bible.marked('주예수'), ['주 예수']);
  assert.deepEqual(await bible.books('고기'), []);
});

test('pages and book filters cut the ranked list, and the total follows the filter', async () => {
  assert.deepEqual(await love.books('love', {offset: 3, limit: 5}), [5, 1]);
  assert.deepEqual(await love.books('love', {books: [1, 3]}), [2, 3, 1]);
  assert.deepEqual(await love.search('love', {books: [2, 3], offset: 9}), {
    total: 2,
    results: [],
  });
});

test('a hyphenated word is found joined, apart and by its parts', async () => {
  const bible = bibleOf('kjv', ['in Beth-lehem of', 'in Bethlehem of']);
  assert.deepEqual(await bible.books('"in bethlehem of"'), [1, 2]);
  assert.deepEqual(await bible.books('"in beth-lehem of"'), [1, 2]);
  assert.deepEqual(await bible.books('"beth lehem"'), [1]);
  assert.deepEqual(await bible.marked('lehem'), ['lehem']);
  assert.deepEqual(await bible.marked('bethl'), ['Beth-lehem', 'Bethlehem']);
});

test('an apostrophe may be left out, unless that makes another word', async () => {
  const bible = bibleOf('web', [
    'God’s',
    'gods, gods',
    'he’ll',
    'hell',
    'don’t',
  ]);
  assert.deepEqual(await bible.books('gods'), [2, 1]);
  assert.deepEqual(await bible.books('God´s'), [1]);
  assert.deepEqual(await bible.books('hell'), [4]);
  assert.deepEqual(await bible.marked('dont'), ['don’t']);
});

test('a number is found with or without its separator', async () => {
  const bible = bibleOf('bsb', ['144,000 sealed']);
  assert.deepEqual(await bible.marked('144000'), ['144,000']);
  assert.deepEqual(await bible.marked('144.000'), ['144,000']);
});

test('a guess at today’s spelling never turns one word into another', async () => {
  const bible = bibleOf('alm1911', ['a voz', 'eu vos digo', 'as azas']);
  assert.deepEqual(await bible.books('vos'), [2]);
  assert.deepEqual(await bible.marked('asas'), ['azas']);
});

test('Korean matches within a word, past its Hanja, and by its Hanja', async () => {
  const bible = bibleOf('krv-hanja', [
    '하나님이 세상(世上)을 이처럼',
    '세 상을',
    '세상을또이처럼',
  ]);
  assert.deepEqual(await bible.books('세상을'), [1, 3]);
  assert.deepEqual(await bible.books('"세상을 이처럼"'), [1]);
  assert.deepEqual(await bible.books('하나님이세상을'), [1]);
  assert.deepEqual(await bible.books('세상(世上)을 이처ㄹ'), [1, 3]);
  assert.deepEqual(await bible.marked('世上을'), ['세상(世上)을']);
});

test('Simplified finds each Traditional form, which don’t find each other', async () => {
  const bible = bibleOf('cuvt', ['出發', '頭髮', '裏面', '出，發']);
  assert.deepEqual(await bible.books('发'), [1, 2, 4]);
  assert.deepEqual(await bible.books('出發'), [1]);
  assert.deepEqual(await bible.books('髮'), [2]);
  assert.deepEqual(await bible.books('裡面'), [3]);
});

test('blobs may arrive as ArrayBuffers, as they do on phones', async () => {
  const asOnPhone = ([column, value]) => [
    column,
    Buffer.isBuffer(value) ? new Uint8Array(value).buffer : value,
  ];
  const {db} = bibleOf('kjv', ['a good shepherd']);
  const all = async (...statement) =>
    (await db.all(...statement)).map((row) =>
      Object.fromEntries(Object.entries(row).map(asOnPhone)),
    );
  const {results} = await searchBible({all}, 'kjv', 'shep');
  assert.deepEqual(results[0].matches, [[7, 15]]);
});

test('a query is refused from 201 characters', async () => {
  assert.equal(isQueryTooLong('🙏'.repeat(MAX_QUERY_LENGTH)), false);
  await assert.rejects(love.search('a'.repeat(201)), /at most 200 characters/);
});

test('any text can be indexed and searched for, and marks stay inside it', async () => {
  const pieces = [...'aeé-\'" (),1목자牧甚么\u0301\u0000ﷺﬁ½Σ𠮷'];
  const anyText = fc.oneof(
    fc.string({unit: 'binary', maxLength: 30}),
    fc.string({unit: fc.constantFrom(...pieces), maxLength: 30}),
  );
  const anyBible = fc.constantFrom('kjv', 'alm1911', 'krv-hanja');
  await fc.assert(
    fc.asyncProperty(anyBible, anyText, anyText, async (id, verse, query) => {
      const bible = bibleOf(id, [verse, query]);
      for (const {text, matches} of (await bible.search(query)).results) {
        const edges = [-1, ...matches.flat(), text.length + 1];
        assert.ok(matches.length > 0);
        assert.ok(edges.slice(1).every((edge, index) => edge > edges[index]));
      }
    }),
    {seed: 2027, numRuns: 400},
  );
});

test('a search finds the verses that a plain scan finds, however it is typed', async () => {
  const word = fc.string({
    unit: fc.constantFrom(...'aot'),
    minLength: 1,
    maxLength: 4,
  });
  const words = (maxLength) => fc.array(word, {minLength: 1, maxLength});
  const verses = fc.array(words(8), {minLength: 1, maxLength: 8});
  const typing = fc.constantFrom(
    (text) => text,
    (text) => ` ${text.toUpperCase().replaceAll(' ', ',  ')}?`,
    (text) => text.replaceAll('o', 'o\u0301').replaceAll('a', 'ａ'),
  );
  const starts = (wanted) => (printed) =>
    wanted.length < 3 ? printed === wanted : printed.startsWith(wanted);

  async function agrees(texts, wanted, type) {
    const bible = bibleOf(
      'bsb',
      texts.map((text) => text.join(' ')),
    );
    const scan = (holds) =>
      texts.flatMap((text, at) => (holds(text) ? at + 1 : []));
    const query = wanted.join(' ');
    assert.deepEqual(
      (await bible.books(type(query))).sort(),
      scan((text) => wanted.every((one) => text.some(starts(one)))),
    );
    assert.deepEqual(
      await bible.books(`"${type(query)}"`),
      scan((text) => ` ${text.join(' ')} `.includes(` ${query} `)),
    );
  }
  await fc.assert(fc.asyncProperty(verses, words(2), typing, agrees), {
    seed: 2027,
    numRuns: 300,
  });
});
