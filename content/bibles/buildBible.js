import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';
import zlib from 'node:zlib';
import {BIBLE_FORMAT_VERSION} from '../../logic/bible/reading.js';
import {findTranslation} from '../../logic/bible/translations.js';
import {sha256} from '../sources/pins.js';
import {createBibleDatabase} from './bibleDatabase.js';
import {readText} from './readText.js';
import {addSearchIndex} from './searchIndex.js';

// Brotli's higher qualities take many times as long to save a few per cent.
const BROTLI = {
  params: {
    [zlib.constants.BROTLI_PARAM_QUALITY]: 5,
    [zlib.constants.BROTLI_PARAM_LGWIN]: 23,
  },
};

/** Writes `bibles/<id>.db`, its compressed copies and its description. */
export default async function buildBible({options, sources, outDir}) {
  const {id, sourceId} = options;
  const isFallback = !(sourceId in sources);
  const [source] = Object.values(sources);
  const {licence, attribution} = findTranslation(id);

  const chapters = readText(isFallback ? `${id}-npm` : id, source);
  const database = createBibleDatabase(chapters, {id, licence, attribution});
  addSearchIndex(database, id);
  database.exec('VACUUM');
  const bytes = database.serialize();
  database.close();

  const [gzipped, brotli] = await Promise.all([
    promisify(zlib.gzip)(bytes),
    promisify(zlib.brotliCompress)(bytes, BROTLI),
  ]);
  const description = {
    id,
    formatVersion: BIBLE_FORMAT_VERSION,
    sizeBytes: bytes.length,
    sha256: sha256(bytes),
    gzipBytes: gzipped.length,
    brotliBytes: brotli.length,
    isFallback,
  };
  const write = (extension, content) =>
    writeFile(path.join(outDir, 'bibles', id + extension), content);
  await write('.db', bytes);
  await write('.db.gz', gzipped);
  await write('.db.br', brotli);
  await write('.json', JSON.stringify(description));
}
