import {OSIS_CODES, chapterCount} from '../bible/books.js';
import {formatReference} from './format.js';
import {parseReference} from './parse.js';
import {rangeBetween} from './passages.js';

const OSIS_PLACE = /^(\w+)(?:\.(\d+)(?:\.(\d+))?)?$/;

/** A range in KJV numbering as it crosses the network: "John 10:11". */
export const toWire = (range) => formatReference([range], 'en');

/** The one range that an English reference names, or null. */
export function fromWire(text) {
  const ranges = parseReference(text)?.ranges;
  return ranges?.length === 1 ? ranges[0] : null;
}

function readOsisPlace(text, isEnd) {
  const [, code, chapter, verse] = OSIS_PLACE.exec(text) ?? [];
  const book = OSIS_CODES.indexOf(code) + 1;
  return {
    book,
    chapter: Number(chapter ?? (isEnd ? chapterCount(book) : 1)),
    verse: verse && Number(verse),
  };
}

/** The range of "John.3.16", "Ps.23" or "Gen.1.1-Gen.2.3", or null. */
export function fromOsis(text) {
  const [from, to = from, ...rest] = text.split('-');
  return rest.length === 0
    ? rangeBetween(readOsisPlace(from, false), readOsisPlace(to, true))
    : null;
}
