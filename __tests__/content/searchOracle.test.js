import assert from 'node:assert/strict';
import {test} from 'node:test';
import {seededRandom} from '../../bench/timing.js';
import {verseId} from '../../logic/bible/verseIds.js';
import {searchBible} from '../../logic/search/search.js';
import {builtBible, needsBibles} from '../support/builtContent.js';

const QUERIES_PER_BIBLE = 60;

// The oracle reads every verse with plain string searches, sharing no code with
// the index. It knows no second spellings, so their verses are left out.
const LATIN = {
  hasSecondSpelling: /[\p{L}\d][-‐‑'’][\p{L}\d]|\d[.,]\d/u,
  clean: (text) =>
    text
      .normalize('NFD')
      .replace(/\p{M}/gu, '')
      .toLowerCase()
      .replace(/æ/g, 'ae')
      .replace(/œ/g, 'oe'),
  holds: (text, word) =>
    text.includes(word.length < 3 ? ` ${word} ` : ` ${word}`),
  holdsWhole: (text, word) => text.includes(` ${word} `),
  phrase: (words) => new RegExp(` ${words.join(' ')} `),
};

const CHARACTERS = {
  hasSecondSpelling: /[a-z\d찌군째]/i,
  clean: (text) => text.replace(/(?<=[가-힣])\(\p{sc=Han}+\)/gu, ''),
  holds: (text, word) => text.includes(word),
  holdsWhole: () => true,
  phrase: (words) => new RegExp(words.join(' ?')),
};

function rankByReading(verses, rules, words, isQuoted) {
  const phrase = rules.phrase(words);
  const rankOf = ({text}) => {
    if (phrase.test(text)) {
      return 0;
    }
    return words.every((word) => rules.holdsWhole(text, word)) ? 1 : 2;
  };
  return verses
    .filter(({text}) => words.every((word) => rules.holds(text, word)))
    .map((verse) => ({id: verse.id, rank: rankOf(verse)}))
    .filter(({rank}) => !isQuoted || rank === 0)
    .sort((a, b) => a.rank - b.rank)
    .map(({id}) => id);
}

function drawWords(verses, random) {
  const below = (limit) => Math.floor(random() * limit);
  const words = verses[below(verses.length)].text.trim().split(' ');
  const first = below(words.length);
  return words
    .slice(first, first + 1 + below(3))
    .map((word) => (random() < 0.3 ? word.slice(0, 1 + below(6)) : word));
}

const OLD_ENGLISH =
  'shew|æ|ae[au]|\\w{2}our|(ch|t)re|[fpct]ence|ick\\b|intreat|enquir|fulness|for ever|to (day|morrow|night)';

const BIBLES = {
  bsb: LATIN,
  kjv: {
    ...LATIN,
    hasSecondSpelling: new RegExp(
      `${LATIN.hasSecondSpelling.source}|${OLD_ENGLISH}`,
      'iu',
    ),
  },
  vbl: LATIN,
  blivre: LATIN,
  krv: CHARACTERS,
  'krv-hanja': CHARACTERS,
};

for (const [id, rules] of Object.entries(BIBLES)) {
  test(
    `${id}: the index agrees with reading every verse`,
    needsBibles(id),
    async () => {
      const bible = builtBible(id);
      const verses = (
        await bible.all('SELECT id, text FROM verses ORDER BY id')
      )
        .filter(({text}) => !rules.hasSecondSpelling.test(text))
        .map((verse) => ({
          id: verse.id,
          text: ` ${rules.clean(verse.text)} `.replace(/[^\p{L}\d]+/gu, ' '),
        }));
      const compared = new Set(verses.map((verse) => verse.id));
      const random = seededRandom(2027);

      for (let round = 0; round < QUERIES_PER_BIBLE; round++) {
        const words = drawWords(verses, random);
        const isQuoted = random() < 0.25;
        const query = isQuoted ? `"${words.join(' ')}"` : words.join(' ');
        const {results} = await searchBible(bible, id, query, {
          limit: Infinity,
        });
        assert.deepEqual(
          results
            .map(({book, chapter, verse}) => verseId(book, chapter, verse))
            .filter((each) => compared.has(each)),
          rankByReading(verses, rules, words, isQuoted),
          query,
        );
      }
    },
  );
}
