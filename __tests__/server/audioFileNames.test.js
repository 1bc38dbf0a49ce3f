import assert from 'node:assert/strict';
import {test} from 'node:test';

import fc from 'fast-check';

import {everyChapter} from '../../logic/audio/coverage.js';
import {bookName} from '../../logic/bible/bookNames.js';
import {OSIS_CODES, USFM_CODES} from '../../logic/bible/books.js';
import {LOCALES} from '../../logic/localization/locales.js';
import {placeFile} from '../../server/audio/placeFile.js';
import {PUBLIC_RECORDINGS} from '../../server/audio/publicRecordings.js';

function placed(path, locale = 'en') {
  const folders = path.split('/');
  const stem = folders.pop();
  const {book, chapter, problem} = placeFile(folders, stem, locale);
  return problem ?? `${USFM_CODES[book - 1]} ${chapter}`;
}

const PLACED = [
  ['John 3 64kbps', 'JHN 3'],
  ['John/43/03', 'JHN 3'],
  ['06_Joshua_01', 'JOS 1'],
  ['19_Psalm_001', 'PSA 1'],
  ['25_Lam1', 'LAM 1'],
  ['65_Jude', 'JUD 1'],
  ['40_Matt_01', 'MAT 1'],
  ['62_1John_01', '1JN 1'],
  ['04 John 03', 'JHN 3'],
  ['01 Samuel 3', '1SA 3'],
  ['II Kings - Chapter 4', '2KI 4'],
  ['1stSamuel02', '1SA 2'],
  ['22_SongOfSolomon_08', 'SNG 8'],
  ['KJVGenesis50', 'GEN 50'],
  ['eng-webbe_020_PSA_023', 'PSA 23'],
  ['B04___03_John________ENGWEBN2DA', 'JHN 3'],
  ['A09___03_1Samuel_____ENGWEBO2DA', '1SA 3'],
  ['WEB_43_010', 'JHN 10'],
  ['43010', 'JHN 10'],
  ['mp3/43/10', 'JHN 10'],
  ['Old Testament/01 Genesis/Chapter 07', 'GEN 7'],
  ['1 John/03', '1JN 3'],
  ['John/01 John 01', 'JHN 1'],
  ['Mark/disc 2/Track 9', 'MRK 9'],
  ['Juan 3', 'JHN 3'],
  ['RV1909 ÉXODO capítulo 20', 'EXO 20', 'es'],
  ['Ge\u0301nesis_1', 'GEN 1', 'es'],
  ['Jó 1', 'JOB 1', 'pt'],
  ['Jn 1', 'JON 1', 'pt'],
  ['Mga Awit 23', 'PSA 23', 'tl'],
  ['요한복음 3장'.normalize('NFD'), 'JHN 3', 'ko'],
  ['43 約翰福音第十章', 'JHN 10', 'zh-Hans'],
];

const REFUSED = [
  ['01 John 01', /could be John or 1 John/],
  ['John/1 John 1', /could be John or 1 John/],
  ['Ruth 1 Esther 2', /could be Ruth or Esther/],
  ['John/2/03', /could be Exodus or John/],
  ['Psalm 119 part 2', /more than one number/],
  ['Genesis 01-05', /more than one number/],
  ['Genesis', /no chapter of Genesis/],
  ['John 22', /John has no chapter 22/],
  ['Tobit 4', /none of the 66/],
  ['Tobit/04', /none of the 66/],
  ['67_001', /none of the 66/],
  ['Track 01', /none of the 66/],
  ['This is it/Track 01', /none of the 66/],
  ['NT/01_001', /Genesis or from Matthew/],
];

test('places the file names that recordings come with', () => {
  assert.deepEqual(
    PLACED.map(([path, , locale]) => [path, placed(path, locale)]),
    PLACED.map(([path, chapter]) => [path, chapter]),
  );
});

test('says why a name is unclear, and never guesses', () => {
  for (const [path, reason] of REFUSED) {
    assert.match(placed(path), reason, path);
  }
});

test('places every book of the public recordings by its own name', () => {
  const places = everyChapter().filter(({chapter}) => chapter <= 2);
  for (const {pathOf} of PUBLIC_RECORDINGS) {
    for (const place of places) {
      const stem = /([^/]+)\.mp3$/.exec(pathOf(place))[1];
      const wanted = `${USFM_CODES[place.book - 1]} ${place.chapter}`;
      assert.equal(placed(stem), wanted, stem);
    }
  }
});

test('case, separators and padding make no difference', () => {
  const property = fc.property(
    fc.constantFrom(...everyChapter().filter(({chapter}) => chapter <= 3)),
    fc.constantFrom(...LOCALES),
    fc.nat(2),
    fc.constantFrom(' ', '_', '-', '.', ' - ', '/'),
    fc.constantFrom('toUpperCase', 'toLowerCase', 'toString'),
    fc.nat(3),
    ({book, chapter}, locale, naming, separator, casing, digits) => {
      const code = USFM_CODES[book - 1];
      const name = [bookName(book, locale), code, OSIS_CODES[book - 1]][naming];
      const path = name + separator + String(chapter).padStart(digits, '0');
      assert.equal(placed(path[casing](), locale), `${code} ${chapter}`, path);
    },
  );
  fc.assert(property, {seed: 6, numRuns: 1500});
});
