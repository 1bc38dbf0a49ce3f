import {parse} from 'csv-parse/sync';
import {USFM_CODES} from '../../../../logic/bible/books.js';
import {
  chapterRange,
  verseId,
  verseRange,
} from '../../../../logic/bible/verseIds.js';
import {linkTo} from '../verseOrder.js';

const ODD_CODES = {So: 'SNG', Jude: 'JUD', '1JHN': '1JN'};
const BOOK_CODE = [...Object.keys(ODD_CODES), ...USFM_CODES].join('|');
const FIRST_CITATION = new RegExp(`\\b(?:${BOOK_CODE}) \\d`);
const CITATION = new RegExp(
  `(?:\\b(${BOOK_CODE}) )?(\\d+)(?::([\\d,-]+))?`,
  'g',
);
const FILLER = /(general|unclassified) scriptures( concerning| relating to)?/i;

/** The links of a list such as "EXO 6:16-20; JOS 21:4,10; 22". */
function linksIn(citations) {
  const ranges = [];
  let book;
  for (const [, code, chapterDigits, verses] of citations.matchAll(CITATION)) {
    book = code ? USFM_CODES.indexOf(ODD_CODES[code] ?? code) + 1 : book;
    const chapter = Number(chapterDigits);
    if (!verses) {
      ranges.push(chapterRange(book, chapter));
    }
    for (const part of verses?.match(/\d+(-\d+)?/g) ?? []) {
      const ids = part.split('-').map((n) => verseId(book, chapter, Number(n)));
      ranges.push(verseRange(...ids));
    }
  }
  return ranges.map((range) => linkTo(range)).filter(Boolean);
}

/** One document for each line that cites verses, under the titles above it. */
export function entryDocuments(subject, entry) {
  const documents = [];
  let parent = '';
  for (const line of entry.split('\n')) {
    const cited = line.search(FIRST_CITATION);
    const title = (cited < 0 ? line : line.slice(0, cited)).replace(FILLER, '');
    const isIndented = line.startsWith(' ');
    if (!isIndented) {
      parent = title;
    }
    const links = cited < 0 ? [] : linksIn(line.slice(cited));
    if (links.length > 0) {
      const titles = [subject, isIndented ? parent : '', title];
      documents.push({text: {en: titles.join(' ')}, links});
    }
  }
  return documents;
}

export const readNaves = (source) =>
  parse(source.text(source.paths.find((file) => file.endsWith('.csv'))), {
    columns: true,
  }).flatMap(({subject, entry}) => entryDocuments(subject, entry));
