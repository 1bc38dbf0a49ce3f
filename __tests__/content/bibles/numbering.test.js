import assert from 'node:assert/strict';
import {test} from 'node:test';
import {fromKjv, toKjv} from '../../../logic/bible/numbering.js';
import {readVerses} from '../../../logic/bible/reading.js';
import {TRANSLATION_IDS} from '../../../logic/bible/translations.js';
import {
  splitVerseId,
  verseId,
  verseRange,
} from '../../../logic/bible/verseIds.js';
import {builtBible, needsBibles} from '../../support/builtContent.js';

const MOST_OMITTED = 16;
const WINDOW = 8;

const rowsOf = (id) =>
  builtBible(id).all('SELECT id, end_verse, length(text) AS size FROM verses');

function idsOf({id, end_verse: endVerse}) {
  const count = endVerse ? endVerse - splitVerseId(id).verse + 1 : 1;
  return Array.from({length: count}, (_, step) => id + step);
}

/** How far the rise and fall of two runs of verse lengths are from agreeing. */
function mismatch(sizes, kjvSizes) {
  const ratios = sizes.map((size, index) => Math.log(size / kjvSizes[index]));
  const mean = ratios.reduce((sum, ratio) => sum + ratio) / ratios.length;
  return Math.hypot(...ratios.map((ratio) => ratio - mean));
}

for (const id of TRANSLATION_IDS) {
  test(
    `${id} and the KJV have a place for each other's verses`,
    needsBibles(id, 'kjv'),
    async () => {
      const own = new Set((await rowsOf(id)).flatMap(idsOf));
      const kjv = new Set((await rowsOf('kjv')).flatMap(idsOf));
      const omitted = new Set();
      for (const row of await builtBible(id).all(
        'SELECT book, chapter, omitted FROM chapters',
      )) {
        JSON.parse(row.omitted).forEach((verse) =>
          omitted.add(verseId(row.book, row.chapter, verse)),
        );
      }
      assert.ok(omitted.size <= MOST_OMITTED);
      for (const verse of kjv) {
        const ends = Object.values(fromKjv(id, verseRange(verse)));
        assert.ok(
          ends.every((end) => own.has(end) || omitted.has(end)),
          `${verse}`,
        );
      }
      for (const verse of own) {
        const ends = Object.values(toKjv(id, verseRange(verse)));
        assert.ok(
          ends.every((end) => kjv.has(end)),
          `${verse}`,
        );
      }
    },
  );

  test(
    `no run of ${id} fits its neighbours in the KJV far better`,
    needsBibles(id, 'kjv'),
    async () => {
      const kjv = await rowsOf('kjv');
      const indexOf = new Map(kjv.map((row, index) => [row.id, index]));
      const rows = (await rowsOf(id)).filter((row) => !row.end_verse);
      const places = rows.map((row) =>
        indexOf.get(toKjv(id, verseRange(row.id)).start),
      );
      const shifted = [];
      for (let at = 1; at + WINDOW < rows.length; at++) {
        const sizes = rows.slice(at, at + WINDOW).map(({size}) => size);
        const [before, mapped, after] = [-1, 0, 1].map((shift) =>
          mismatch(
            sizes,
            places
              .slice(at, at + WINDOW)
              .map((place) => kjv[place + shift].size),
          ),
        );
        if (mapped > 1 && Math.min(before, after) * 3 < mapped) {
          shifted.push(rows[at].id);
        }
      }
      assert.deepEqual(shifted, []);
    },
  );
}

for (const [id, kjvPlace, words] of [
  ['rv1909', [32, 1, 17], 'un gran pez'],
  ['rv1909', [18, 40, 15], 'behemoth'],
  ['rv1909', [13, 21, 24], 'no tomaré para Jehová lo que es tuyo'],
  ['alm1911', [11, 22, 48], 'navios'],
  ['cuvs', [13, 22, 1], '这就是耶和华神的殿'],
  ['cuvs', [43, 7, 53], '各人都回家去了'],
  ['krv', [47, 13, 14], '주 예수 그리스도의 은혜'],
  ['web', [45, 16, 25], 'able to establish you'],
  ['web', [40, 23, 14], 'widows'],
  ['bsb', [50, 1, 17], 'in love'],
]) {
  test(
    `${id} holds the words of KJV ${kjvPlace.join('.')}`,
    needsBibles(id),
    async () => {
      const range = fromKjv(id, verseRange(verseId(...kjvPlace)));
      const [{text}] = await readVerses(builtBible(id), range);
      assert.ok(text.includes(words), text);
    },
  );
}
