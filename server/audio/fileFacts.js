import {createHash} from 'node:crypto';
import {createReadStream} from 'node:fs';
import {stat} from 'node:fs/promises';
import {pipeline} from 'node:stream/promises';

import {parseBuffer, parseFile} from 'music-metadata';

const MEASURING = {duration: true, skipCovers: true};

async function secondsIn(parsing) {
  const parsed = await parsing.catch(() => null);
  return Math.ceil(parsed?.format.duration ?? 0);
}

/** Seconds; 0 for a file that isn't the audio that its extension names. */
export const durationOf = (path) => secondsIn(parseFile(path, MEASURING));

export const isMp3 = async (bytes) =>
  (await secondsIn(parseBuffer(bytes, 'audio/mpeg', MEASURING))) > 0;

async function sha256Of(path) {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash);
  return hash.digest('hex');
}

/** Gives a file's size, hash and duration, read again only when it changes. */
export function createFileFacts() {
  const known = new Map();
  return async (path) => {
    const {size, ctimeMs} = await stat(path);
    if (known.get(path)?.ctimeMs !== ctimeMs) {
      const [sha256, durationSec] = await Promise.all([
        sha256Of(path),
        durationOf(path),
      ]);
      known.set(path, {ctimeMs, facts: {sizeBytes: size, sha256, durationSec}});
    }
    return known.get(path).facts;
  };
}
