import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import pLimit from 'p-limit';
import sharp from 'sharp';
import {sha256} from '../sources/pins.js';
import {paintingCatalogue} from './tables.js';

const MAX_BYTES = 200_000;
const PHONE_SIZE = {width: 1080, height: 1200};
const QUALITIES = [82, 72, 62, 52, 40];
const AT_ONCE = 4;
const WALL_BRIGHTNESS = 0.45;

/** The picture's mean colour, darkened, to hang it on. */
async function wallColor(picture) {
  const mean = await picture
    .clone()
    .resize(1, 1, {fit: 'fill'})
    .raw()
    .toBuffer();
  return `#${Buffer.from(mean.map((level) => level * WALL_BRIGHTNESS)).toString('hex')}`;
}

async function smallEnough(picture, title) {
  for (const quality of QUALITIES) {
    const bytes = await picture.clone().jpeg({quality}).toBuffer();
    if (bytes.length <= MAX_BYTES) {
      return bytes;
    }
  }
  throw new Error(`"${title}" does not fit in ${MAX_BYTES} bytes`);
}

async function forPhones(original, title) {
  const {data, info} = await sharp(original)
    .resize({...PHONE_SIZE, fit: 'inside', withoutEnlargement: true})
    .removeAlpha()
    .toColorspace('srgb')
    .raw()
    .toBuffer({resolveWithObject: true});
  const {width, height, channels} = info;
  const picture = sharp(data, {raw: {width, height, channels}});
  return {
    bytes: await smallEnough(picture, title),
    shape: {width, height, color: await wallColor(picture)},
  };
}

const creditOf = ({artist, date, museum, imageCredit}) =>
  [[artist, date].filter(Boolean).join(', '), museum, imageCredit]
    .filter(Boolean)
    .join(' · ');

export default async function buildPaintings({sources, outDir}) {
  const folder = path.join(outDir, 'daily/paintings');
  await mkdir(folder);
  const available = Object.entries(paintingCatalogue()).filter(
    ([, {source}]) => sources[source],
  );
  const entries = await pLimit(AT_ONCE).map(
    available,
    async ([id, painting]) => {
      const {title, source} = painting;
      const original = sources[source].bytes(painting.path);
      const {bytes, shape} = await forPhones(original, title);
      // Named by its bytes, so that devices may keep it for ever.
      const file = `${sha256(bytes).slice(0, 16)}.jpg`;
      await writeFile(path.join(folder, file), bytes);
      return [id, {title, credit: creditOf(painting), file, shape}];
    },
  );
  await writeFile(
    `${folder}.json`,
    JSON.stringify(Object.fromEntries(entries)),
  );
}
