import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {test} from 'node:test';
import startSqliteWasm from '@sqlite.org/sqlite-wasm';
import {TRANSLATION_IDS} from '../../logic/bible/translations.js';
import {verseId, verseRange} from '../../logic/bible/verseIds.js';
import {toWire} from '../../logic/references/wire.js';
import {searchBible} from '../../logic/search/search.js';
import {builtBible, contentPath, needsBibles} from '../support/builtContent.js';

const resultsOf = async (id, query) =>
  (await searchBible(builtBible(id), id, query, {limit: Infinity})).results;

const placesOf = async (id, query) =>
  (await resultsOf(id, query)).map(({book, chapter, verse}) =>
    toWire(verseRange(verseId(book, chapter, verse))),
  );

const markedIn = ({text, matches}) =>
  matches.map((span) => text.slice(...span));

const KOREAN_SHEPHERD = ['목자', '목자'.normalize('NFD')];

// prettier-ignore
const FOUND = [
  ['kjv', ['shepherd', 'SHEPHERD ', 'ｓｈｅｐｈｅｒｄ'], 'Luke 2:8', 74],
  ['kjv', ["earth is the LORD's", 'earth is the LORD’s', 'earth is the lords'], 'Psalm 24:1'],
  ['kjv', ['Bethlehem', 'Beth-lehem'], 'Micah 5:2', 51],
  ['kjv', ['Caesar', 'Cæsar'], 'Luke 2:1', 41],
  ['rv1909', ['corazón', 'corazon', 'corazo\u0301n'], 'Psalm 51:10', 873],
  ['adb1905', ['pag-ibig', 'pagibig'], '1 Corinthians 13:4'],
  ['cuvs', ['牧者'], 'Psalm 23:1', 7],
  ['cuvs', ['爱', '愛'], 'John 3:16'],
  ['cuvs', ['耶和华是我的牧者我必不致缺乏'], 'Psalm 23:1', 1],
  ['krv', KOREAN_SHEPHERD, 'Psalm 23:1', 99],
  ['krv-hanja', KOREAN_SHEPHERD, 'Psalm 23:1', 99],
  ['krv-hanja', ['"세상을 이처럼 사랑하사"'], 'John 3:16', 1],
];

for (const [id, queries, place, total] of FOUND) {
  test(`${id}: ${queries[0]} finds ${place}`, needsBibles(id), async () => {
    for (const query of queries) {
      const places = await placesOf(id, query);
      assert.ok(places.includes(place), query);
      assert.equal(places.length, total ?? places.length, query);
    }
  });
}

/** Each word as it is typed today, then as it is printed. */
const RESPELLED = {
  adb1905: `Diyos=Dios Hesus=Jesus Kristo=Cristo Hudyo=Judio ebanghelyo=evangelio
    sanlibutan=sanglibutan kanyang=kaniyang sinuman=sinoman sapagkat=sapagka't`,
  alm1911: `Cristo=Christo profeta=propheta abismo=abysmo criou=creou ele=elle
    fruto=fructo batismo=baptismo contigo=comtigo ouro=oiro Davi=David
    santo=sancto Judá=Judah animais=animaes Isaque=Isaac Belém=Beth-lehem`,
  rv1909:
    'Jerusalén=Jerusalem oscuridad=obscuridad Josafat=Josaphat Belén=Beth-lehem',
  kjv: 'Judea=Judæa savior=saviour neighbor=neighbour show=shew forever=for-ever',
  krv: '있을지어다=있을찌어다 일꾼=일군 파수꾼=파숫군 셋째=세째 일찍이=일찌기',
  cuvs: '什么=甚么 够=彀 约旦河=约但河 為什麼=为甚么 阿门=阿们 上帝=神',
  cuvt: '怜悯=憐憫 什麼=甚麼 什么=甚麼 仿佛=彷彿 紀念=記念 阿門=阿們 上帝愛世人=神愛世人',
};

for (const [id, pairs] of Object.entries(RESPELLED)) {
  test(`${id}: today's spelling finds the old`, needsBibles(id), async () => {
    for (const pair of pairs.split(/\s+/)) {
      const [typed, printed] = pair.split('=');
      const found = new Set(await placesOf(id, typed));
      const wanted = await placesOf(id, `"${printed}"`);
      assert.ok(wanted.length > 0, pair);
      assert.ok(
        wanted.every((place) => found.has(place)),
        pair,
      );
    }
  });
}

test('either script finds the same verses', needsBibles('cuvt'), async () => {
  assert.deepEqual(
    await placesOf('cuvt', '怜悯'),
    await placesOf('cuvt', '憐憫'),
  );
});

test(
  'each character finds its twin in the other script',
  needsBibles('cuvs', 'cuvt'),
  async () => {
    const [simplified, traditional] = await Promise.all(
      ['cuvs', 'cuvt'].map((id) =>
        builtBible(id).all(
          'SELECT text FROM verses WHERE id / 1000000 = 43 ORDER BY id',
        ),
      ),
    );
    for (const [id, typed] of [
      ['cuvs', traditional],
      ['cuvt', simplified],
    ]) {
      for (const character of new Set(
        typed.flatMap(({text}) => text.match(/\p{sc=Han}/gu)),
      )) {
        const {total} = await searchBible(builtBible(id), id, character, {
          limit: 0,
          books: [43, 43],
        });
        assert.ok(total > 0, `${character} in ${id}`);
      }
    }
  },
);

test(
  'quotes of either kind ask for the phrase',
  needsBibles('kjv'),
  async () => {
    for (const query of ['"new Jerusalem"', '“new Jerusalem”']) {
      assert.deepEqual(await placesOf('kjv', query), [
        'Revelation 3:12',
        'Revelation 21:2',
      ]);
    }
  },
);

test('"sin" comes before "sing" and "Sinai"', needsBibles('kjv'), async () => {
  const isWhole = (await resultsOf('kjv', 'sin')).map(({text}) =>
    /\bsin\b/i.test(text),
  );
  assert.equal(isWhole.lastIndexOf(true) + 1, isWhole.indexOf(false));
});

test('the phrase comes first', needsBibles('bsb'), async () => {
  const [first] = await placesOf('bsb', 'love is patient');
  assert.equal(first, '1 Corinthians 13:4');
});

test('the mark is the word as printed', needsBibles('rv1909'), async () => {
  const [first] = await resultsOf('rv1909', 'CORAZON');
  assert.deepEqual(markedIn(first), ['corazón']);
});

test('하 never matches inside 한', needsBibles('krv'), async () => {
  for (const result of await resultsOf('krv', '하')) {
    assert.match(markedIn(result).join(''), /^하+$/);
  }
});

test('joined verses are found once', needsBibles('krv'), async () => {
  const results = await resultsOf('krv', '십현금');
  const inPsalm92 = results.filter(
    ({book, chapter}) => book === 19 && chapter === 92,
  );
  assert.deepEqual(
    inPsalm92.map(({verse, endVerse}) => [verse, endVerse]),
    [[1, 3]],
  );
});

test('no sign is an operator', needsBibles(...TRANSLATION_IDS), async () => {
  for (const id of TRANSLATION_IDS) {
    const totalOf = async (query) =>
      (await searchBible(builtBible(id), id, query)).total;
    for (const query of ['"', '*', '(', '%', '🙏', '   ', '""', "';--"]) {
      assert.equal(await totalOf(query), 0, query);
    }
    for (const query of ['AND', 'a OR', 'NEAR(']) {
      assert.equal(
        await totalOf(query),
        await totalOf(query.toLowerCase().replace('(', '')),
      );
    }
  }
});

test(
  "the browser's SQLite gives the same results",
  needsBibles('kjv'),
  async () => {
    const {capi, oo1, wasm} = await startSqliteWasm();
    const file = new Uint8Array(readFileSync(contentPath('bibles/kjv.db')));
    const database = new oo1.DB();
    capi.sqlite3_deserialize(
      database,
      'main',
      wasm.allocFromTypedArray(file),
      file.length,
      file.length,
      capi.SQLITE_DESERIALIZE_READONLY,
    );
    const all = async (sql, params) => database.selectObjects(sql, params);
    for (const query of ['con', 'of the', '"in bethlehem"']) {
      assert.deepEqual(
        await searchBible({all}, 'kjv', query),
        await searchBible(builtBible('kjv'), 'kjv', query),
      );
    }
  },
);
