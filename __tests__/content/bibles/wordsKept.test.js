/**
 * Each source is stripped of markup here by plain patterns, apart from the
 * readers, and must have the same letters in the same order as the built file.
 */
import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {test} from 'node:test';
import steps from '../../../content/bibles/steps.js';
import {openSource} from '../../../content/sources/openSource.js';
import {readPin} from '../../../content/sources/pins.js';
import {createSourceStore} from '../../../content/sources/sourceStore.js';
import {
  contentPath,
  mirrorDir,
  needsBibles,
} from '../../support/builtContent.js';
import {allChapters} from '../../support/wholeBible.js';

const letters = (text) => text.replace(/[^\p{L}\p{N}]+/gu, '');
const without = (pattern) => (file) => file.replace(pattern, '');

const USFM_NOTE = /\\([fx]) [^]*?\\\1\*/g;

const withoutMarkers = (usfm) =>
  usfm
    .replace(/^\\(id|ide|usfm|h|toc\d|mt\d?|cl) .*|\|[^\\]*|vvv/gm, '')
    .replace(/\\(fr|xo) [^\\]*|\\[cv] +\d+|\\\+?[a-z]+\d?/g, '')
    .replace(/&#(\d+);/g, (_, code) => String.fromCodePoint(code));

const usfm = (file) => withoutMarkers(file.replace(USFM_NOTE, ''));
const usfmNotes = (file) =>
  withoutMarkers(file.match(USFM_NOTE)?.join('') ?? '');

const f4 = (file) =>
  file.replace(/^[^]*\\\*ubs-code|\\v \S+|\\\S+/g, '').replace('b~em', 'bém');

const records = (file) =>
  JSON.parse(file).chapters.flatMap(({verses}) => verses);
const bookJson = (file) => records(file).map(({text}) => text.normalize('NFC'));
const bookJsonNotes = (file) =>
  records(file).flatMap(({footnotes = []}) => footnotes.map(({text}) => text));

const korean = (file) =>
  bookJson(file.replace('사0람', '사람'))
    .map(letters)
    .filter((text, index, all) => text !== all[index - 1])
    .filter((text) => !/^(없음|상동|\d+절과(상동|같음))$/.test(text))
    .join('');

const osisJson = (file) =>
  [...file.split('"div"')[1].matchAll(/"text": *"(.*)"/g)]
    .map(([, text]) => text.replace('Not available', ''))
    .join('');

const usfx = without(/<h>.*?<\/h>|<[^>]*>|并于上节|併於上節/g);

const PLAIN_TEXT = {
  bsb: usfm,
  web: usfm,
  kjv: usfm,
  asv: usfm,
  ylt: osisJson,
  darby: osisJson,
  rv1909: usfm,
  vbl: bookJson,
  blivre: f4,
  alm1911: bookJson,
  adb1905: without(/<header>[^]*<\/header>|<[^>]*>/g),
  krv: korean,
  'krv-hanja': korean,
  cuvs: usfx,
  cuvt: usfx,
};

/** Where a note's sign may move by a word, notes are compared on their own. */
const NOTES_APART = {
  web: usfmNotes,
  asv: usfmNotes,
  bsb: usfmNotes,
  kjv: usfmNotes,
  vbl: bookJsonNotes,
};

function assertSameLetters(...both) {
  const [built, source] = both.map((parts) => letters(parts.join('')));
  if (built !== source) {
    let at = 0;
    while (built[at] === source[at]) {
      at += 1;
    }
    const around = (text) => text.slice(Math.max(at - 40, 0), at + 40);
    assert.equal(around(built), around(source));
  }
}

const locate = createSourceStore({cacheDir: contentPath('sources'), mirrorDir});

for (const {id, sourceId} of steps.map(({options}) => options)) {
  test(
    `${id} has every word of its source and no other`,
    needsBibles(id),
    async (t) => {
      const {isFallback} = JSON.parse(
        readFileSync(contentPath(`bibles/${id}.json`)),
      );
      if (isFallback && process.env.CI !== 'true') {
        return t.skip('built from a fallback');
      }
      const pin = readPin(sourceId);
      const source = openSource({pin, locations: await locate(pin)});
      const files = source.paths.filter(
        (file) => sourceId === id || file.includes(id),
      );
      const originals = files.map(source.text);
      const spans = (await allChapters(id))
        .flatMap(({blocks}) => blocks)
        .flatMap((block) => block.spans);
      const notesOf = NOTES_APART[id];
      assertSameLetters(
        spans.map(({text, note}) => (notesOf ? text : (text ?? note))),
        originals.flatMap(PLAIN_TEXT[id]),
      );
      if (notesOf) {
        assertSameLetters(
          spans.map(({note}) => note),
          originals.flatMap(notesOf),
        );
      }
    },
  );
}
