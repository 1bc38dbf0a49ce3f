import {FIRST_NEW_TESTAMENT_BOOK} from '../../logic/bible/books.js';
import {padded, stemOf} from './recordings.js';

/** The book codes in the file names of the Berean recordings. */
export const BEREAN_CODES = `
  Gen Exo Lev Num Deu Jos Jdg Rut 1Sa 2Sa 1Ki 2Ki 1Ch 2Ch Ezr Neh Est Job Psa
  Pro Ecc Sng Isa Jer Lam Ezk Dan Hos Jol Amo Oba Jon Mic Nam Hab Zep Hag Zec
  Mal Mat Mrk Luk Jhn Act Rom 1Co 2Co Gal Eph Php Col 1Th 2Th 1Ti 2Ti Tts Phm
  Heb Jas 1Pe 2Pe 1Jn 2Jn 3Jn Jud Rev`
  .trim()
  .split(/\s+/);

const berean = (id, reader, suffix) => ({
  id,
  reader,
  translationId: 'bsb',
  licence: 'CC0',
  origin: 'https://openbible.com',
  pathOf: ({book, chapter}) =>
    `/audio/${id}/BSB_${padded(book, 2)}_${BEREAN_CODES[book - 1]}_${padded(chapter, 3)}${suffix}.mp3`,
});

/** A translation's first entry is its default. */
export const PUBLIC_RECORDINGS = [
  berean('souer', 'Bob Souer', ''),
  berean('hays', 'Barry Hays', '_H'),
  berean('gilbert', 'Jordan Gilbert', '_G'),
  {
    id: 'williams',
    reader: 'David Williams',
    translationId: 'web',
    licence: 'public domain',
    // A copy of audiotreasure.com's files, whose own names are irregular.
    origin: 'https://github.com',
    pathOf(place) {
      const part = place.book < FIRST_NEW_TESTAMENT_BOOK ? 'ot' : 'nt';
      return `/cubancorona/bibletext-audio/releases/download/web-williams-${part}-v1/WEB_${stemOf(place)}.mp3`;
    },
  },
];
