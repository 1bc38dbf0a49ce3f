import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {test} from 'node:test';
import sharp from 'sharp';
import {
  paintingCatalogue,
  pairings,
  writtenDays,
} from '../../content/daily/tables.js';
import {readPin} from '../../content/sources/pins.js';
import {inLocale} from '../../content/writing.js';
import {readVerses} from '../../logic/bible/reading.js';
import {TRANSLATION_IDS} from '../../logic/bible/translations.js';
import {rangesOverlap} from '../../logic/bible/verseIds.js';
import {datesFrom, monthDayOf} from '../../logic/daily/dates.js';
import {readingMinutes} from '../../logic/daily/reading.js';
import {scriptureOfDay} from '../../logic/daily/scripture.js';
import {LOCALES} from '../../logic/localization/locales.js';
import {fromWire} from '../../logic/references/wire.js';
import {
  builtBible,
  contentPath,
  needsBibles,
  needsContent,
} from '../support/builtContent.js';

const YEAR = datesFrom('2028-01-01', 366).map(monthDayOf);
const FOUR_MONTHS = 122;
const SCRIPTS = {ko: /\p{Script=Hangul}/u, zh: /\p{Script=Han}/u};

const written = writtenDays();
const paired = pairings();
const catalogue = paintingCatalogue();

const readBuilt = (name) =>
  JSON.parse(readFileSync(contentPath(`daily/${name}.json`), 'utf8'));

// Where the readings' and paintings' host can't be reached, nor can this Bible's.
const needsGitHub = needsContent('daily/days.json', 'bibles/bsb.db');

function assertAllDiffer(values) {
  const repeated = values.filter((value, at) => values.indexOf(value) !== at);
  assert.deepEqual(repeated, []);
}

test('every day has a verse of its own and a closing prayer of its own', () => {
  assert.deepEqual(Object.keys(written), YEAR);
  const days = Object.values(written);
  assertAllDiffer(days.map(({verse}) => fromWire(verse).start));
  assertAllDiffer(days.map(({closingPrayer}) => closingPrayer));
  days.forEach(({closingPrayer}) =>
    assert.match(closingPrayer, /.{80} Amen\.$/),
  );
});

for (const locale of LOCALES) {
  test(`every day has a short prayer of its own in ${locale}`, () => {
    const prayers = YEAR.map((day) => inLocale(written[day].prayer, locale));
    assertAllDiffer(prayers);
    prayers.forEach((prayer, at) => {
      assert.match(prayer, /.{15}(Am[eé][nm]\.|아멘\.|阿[们們]。)$/, YEAR[at]);
      assert.match(prayer, SCRIPTS[locale.slice(0, 2)] ?? /[a-z]/);
      assert.equal(prayer === written[YEAR[at]].prayer.en, locale === 'en');
    });
  });
}

for (const id of TRANSLATION_IDS) {
  test(
    `every verse lies within its passage in ${id}`,
    needsBibles(id),
    async () => {
      for (const [monthDay, day] of Object.entries(readBuilt('days'))) {
        const {verseText, passage} = await scriptureOfDay(day, id, (range) =>
          readVerses(builtBible(id), range),
        );
        assert.ok(verseText.length > 4, monthDay);
        assert.ok(
          passage.some(({text}) => verseText.startsWith(text)),
          monthDay,
        );
      }
    },
  );
}

test("every day has two readings, the verse's own first", needsGitHub, () => {
  const days = Object.entries(readBuilt('days'));
  for (const [monthDay, {readings, verse}] of days) {
    assert.equal(readings.length, 2, monthDay);
    assert.ok(rangesOverlap(fromWire(readings[0].verseRef), verse), monthDay);
    assert.ok([2, 3, 4, 5].includes(readingMinutes(readings)), monthDay);
    for (const {credit, epigraph, paragraphs, verseRef} of readings) {
      assert.ok(fromWire(verseRef), monthDay);
      assert.match(epigraph, /^“./, monthDay);
      assert.match(credit, /Spurgeon|Daily Light/);
      assert.doesNotMatch(paragraphs.join(' '), /--|<|&\w+;|\d:\d+$/, monthDay);
    }
  }
  assertAllDiffer(
    days.flatMap(([, {readings}]) =>
      readings.map(({paragraphs}) => paragraphs.join()),
    ),
  );
});

test('280 or more paintings are used, none again within four months', () => {
  assert.deepEqual(Object.keys(paired), YEAR);
  assert.deepEqual(
    new Set(Object.values(paired)),
    new Set(Object.keys(catalogue)),
  );
  assert.ok(Object.keys(catalogue).length >= 280);
  YEAR.forEach((monthDay, at) => {
    const soon = [...YEAR, ...YEAR].slice(at + 1, at + FOUR_MONTHS);
    assert.ok(
      soon.every((day) => paired[day] !== paired[monthDay]),
      monthDay,
    );
  });
});

test('every painting is pinned and credited, and Christmas has the Nativity', () => {
  for (const {artist, museum, path, source, title} of Object.values(
    catalogue,
  )) {
    assert.ok(title && artist && museum, path);
    assert.match(readPin(source).files[path], /^[0-9a-f]{64}$/);
  }
  assert.match(catalogue[paired['12-25']].title, /Nativity/);
});

test(
  'a scene of the Passion stands only beside the cross',
  needsBibles('kjv'),
  async () => {
    const cross =
      /cross|crucif|blood|died|dead|death|suffer|wounded|thorns|reproach|sin for us|laid on him|veil|bones|commit my spirit/;
    for (const day of YEAR) {
      if (catalogue[paired[day]].caution === 'passion') {
        const [{text}] = await readVerses(
          builtBible('kjv'),
          fromWire(written[day].verse),
        );
        assert.match(text, cross, day);
      }
    }
  },
);

test('every painting is built, in at most 200 KB', needsGitHub, async () => {
  const built = readBuilt('paintings');
  assert.deepEqual(Object.keys(built), Object.keys(catalogue));
  for (const {file, shape, title} of Object.values(built)) {
    const bytes = readFileSync(contentPath(`daily/paintings/${file}`));
    const {width, height} = await sharp(bytes).metadata();
    assert.ok(bytes.length <= 200_000, title);
    assert.deepEqual([width, height], [shape.width, shape.height]);
    assert.match(shape.color, /^#[0-9a-f]{6}$/);
  }
});
