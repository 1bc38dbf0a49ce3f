import {fromKjv, toKjv} from '../../logic/bible/numbering.js';
import {readVerses} from '../../logic/bible/reading.js';
import {
  DEFAULT_TRANSLATION_IDS,
  findTranslation,
  TRANSLATION_IDS,
} from '../../logic/bible/translations.js';
import {rangesOverlap, verseId} from '../../logic/bible/verseIds.js';
import {formatReference} from '../../logic/references/format.js';
import {toWire} from '../../logic/references/wire.js';

const MAX_PASSAGE_VERSES = 40;
/** Enough to fill a passage, however many chapters a range names. */
const MAX_SPAN = verseId(0, 4, 0);

/** The user's translation if it is in this locale, or else the best that is built. */
export function chooseTranslation(bibles, locale, wanted) {
  const inLocale = [
    wanted,
    DEFAULT_TRANSLATION_IDS[locale],
    ...TRANSLATION_IDS,
  ].filter((id) => findTranslation(id)?.locale === locale);
  return (
    [...inLocale, wanted, ...TRANSLATION_IDS].find((id) => bibles.has(id)) ??
    inLocale[0]
  );
}

/** The only source of verse text and of links in an answer. Ranges are KJV. */
export function openScripture(bibles, translationId, locale) {
  const bible = bibles.open(translationId);
  const {script} = findTranslation(translationId);
  const space = script.startsWith('han') && script !== 'hangul' ? '' : ' ';

  /** `{range, reference, text, verses}`, or null where the text has no verse. */
  async function read(wanted) {
    const {start, end} = fromKjv(translationId, wanted);
    const span = {start, end: Math.min(end, start + MAX_SPAN)};
    const all = await readVerses(bible, span);
    const rows = all.slice(0, MAX_PASSAGE_VERSES);
    if (rows.length === 0) {
      return null;
    }
    const {book, chapter, verse} = rows.at(-1);
    const range =
      rows.length < all.length || span.end < end
        ? toKjv(translationId, {start, end: verseId(book, chapter, verse)})
        : wanted;
    const verses = rows.map(({text}) => text);
    return {range, reference: toWire(range), text: verses.join(space), verses};
  }

  return {
    locale,
    read,

    /** The first `limit` ranges that have text and overlap no earlier one. */
    async readDistinct(ranges, limit) {
      const passages = [];
      for (const range of ranges) {
        const isNew = !passages.some((one) => rangesOverlap(one.range, range));
        const passage = isNew && passages.length < limit && (await read(range));
        if (passage) {
          passages.push(passage);
        }
      }
      return passages;
    },

    /** A part of an answer, numbered as the reader will find it on the page. */
    link: (range) => ({
      text: formatReference([fromKjv(translationId, range)], locale),
      reference: toWire(range),
    }),
  };
}
